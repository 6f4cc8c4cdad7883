import { pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { SUBSCRIPTIONS } from '@/domain/subscriptions/entitlement';

import { users } from '../accounts/tables';

export const entitlements = pgTable(
  'entitlements',
  {
    user_id: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    subscription: text('subscription', { enum: SUBSCRIPTIONS }).notNull(),
    expires_at: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.subscription] })],
);
