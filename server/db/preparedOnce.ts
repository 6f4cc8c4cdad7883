import type { Database } from './connection';

/** For the statements that every call runs: building and planning them costs more than running them. */
export function preparedOnce<Query>(prepare: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
