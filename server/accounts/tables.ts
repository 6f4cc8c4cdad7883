import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { ROLES } from '@/domain/accounts/account';

/** Every table with a member's data must cascade from here: that is how an account is deleted. */
export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  /** Null for an account that an operator made, until its owner sets a password with a code. */
  password_hash: text('password_hash'),
  role: text('role', { enum: ROLES }).notNull().default('member'),
  created_at: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text('token_hash').primaryKey(),
    user_id: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expires_at: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_by_user').on(table.user_id)],
);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').notNull(),
    purpose: text('purpose', { enum: ['sign_up', 'sign_in'] }).notNull(),
    code_hash: text('code_hash').notNull(),
    tries: integer('tries').notNull().default(0),
    expires_at: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('one_time_codes_by_email').on(table.email)],
);

/** Tokens of deleted accounts, tied to nobody, so that a member's other devices learn to wipe their copy. */
export const deletedSessions = pgTable('deleted_sessions', {
  token_hash: text('token_hash').primaryKey(),
  expires_at: timestamp('expires_at', { withTimezone: true }).notNull(),
});

/** Bare ids, kept for as long as a backup may hold the account, so that a restore can delete it again. */
export const deletedAccounts = pgTable('deleted_accounts', {
  id: uuid('id').primaryKey(),
  expires_at: timestamp('expires_at', { withTimezone: true }).notNull(),
});
