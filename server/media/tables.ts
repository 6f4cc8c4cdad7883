import { sql } from 'drizzle-orm';
import { customType, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

const bytea = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength),
});

export const media = pgTable(
  'media',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** The member whose support photo it is, whoever uploaded it. Null for a catalog picture, which is public. */
    member_id: uuid('member_id').references(() => users.id, { onDelete: 'cascade' }),
    content_type: text('content_type').notNull(),
    bytes: bytea('bytes').notNull(),
    created_at: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    /** When the sweep deletes it. Null while a message or a catalog entry uses it. */
    expires_at: timestamp('expires_at', { withTimezone: true }),
  },
  (table) => [
    index('media_by_member').on(table.member_id),
    index('media_unused')
      .on(table.expires_at)
      .where(sql`expires_at is not null`),
  ],
);
