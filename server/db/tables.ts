import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, uuid } from 'drizzle-orm/pg-core';

/** One row. */
export const serverState = pgTable(
  'server_state',
  {
    only: boolean('only').primaryKey().default(true),
    /** A restore changes it, which tells each phone to send everything again. */
    epoch: uuid('epoch').notNull().defaultRandom(),
    /** A demo's database has accounts with a published password, so `serve` refuses it. */
    demo: boolean('demo').notNull(),
  },
  (table) => [check('server_state_one_row', sql`${table.only}`)],
);
