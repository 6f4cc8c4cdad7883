import { EventEmitter } from 'node:events';

import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import type { Connection, Database } from '../db/connection';

const CHANNEL = 'meal_planner';
const RESUMED = Symbol('resumed');

/** Messages between all copies of the server, this one included, over LISTEN/NOTIFY. */
export interface LiveBus {
  /** PostgreSQL takes under 8,000 bytes, so send ids. Given a transaction, the message goes when it commits. */
  publish: (topic: string, message: object, tx?: Database) => Promise<void>;
  subscribe: <Message>(topic: string, listener: (message: Message) => unknown) => void;
  /** Called after a break in the link to the database, during which messages were missed. */
  onResume: (listener: () => unknown) => void;
}

export async function publishLive(db: Database, topic: string, message: object): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ topic, message })})`);
}

export async function createLiveBus(connection: Connection, log: FastifyBaseLogger): Promise<LiveBus> {
  const emitter = new EventEmitter();

  async function guarded(work: () => unknown): Promise<void> {
    try {
      await work();
    } catch (err) {
      log.error({ err }, 'A live message was not handled');
    }
  }

  await connection.listen(CHANNEL, {
    onMessage: (payload) =>
      void guarded(() => {
        const { topic, message } = JSON.parse(payload) as { topic: string; message: object };
        emitter.emit(topic, message);
      }),
    onResume: () => emitter.emit(RESUMED),
  });

  return {
    publish: (topic, message, tx = connection.db) => publishLive(tx, topic, message),
    subscribe: (topic, listener) => void emitter.on(topic, (message) => void guarded(() => listener(message))),
    onResume: (listener) => void emitter.on(RESUMED, () => void guarded(listener)),
  };
}
