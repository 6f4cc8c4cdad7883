import { bigint, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

/** Each user's last sequence number. A write holds this row's lock until it commits, so numbers appear in order. */
export const rowCounters = pgTable('row_counters', {
  user_id: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  seq: bigint('seq', { mode: 'number' }).notNull(),
  /** The room that the user's rows take. Triggers on `member_rows` keep it, since only they see a replaced row. */
  bytes: bigint('bytes', { mode: 'number' }).notNull().default(0),
});

/** Everything a member stores, of every kind in ROW_SCHEMAS. */
export const memberRows = pgTable(
  'member_rows',
  {
    // Through the counter: a write that also had to lock the user's row could deadlock with deleting the account.
    user_id: uuid('user_id')
      .notNull()
      .references(() => rowCounters.user_id, { onDelete: 'cascade' }),
    kind: text('kind').notNull(),
    id: text('id').notNull(),
    /** The member's own calendar day, for kinds that have one. A tombstone keeps it. */
    date: text('date'),
    /** Null once deleted. */
    data: jsonb('data').$type<Record<string, unknown>>(),
    updated_at: bigint('updated_at', { mode: 'number' }).notNull(),
    revision: integer('revision').notNull(),
    device_id: text('device_id').notNull(),
    seq: bigint('seq', { mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.kind, table.id] }),
    index('member_rows_by_seq').on(table.user_id, table.seq),
    index('member_rows_by_date').on(table.user_id, table.kind, table.date),
  ],
);
