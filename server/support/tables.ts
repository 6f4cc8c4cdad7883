import { sql } from 'drizzle-orm';
import { boolean, customType, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { SENDERS, THREAD_STATUSES } from '@/domain/support/thread';

import { users } from '../accounts/tables';

/** A timestamp that the code sees as milliseconds since 1970, as the app does. */
const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (ms) => new Date(ms).toISOString(),
  fromDriver: (stamp) => new Date(stamp).getTime(),
});

export const supportThreads = pgTable(
  'support_threads',
  {
    id: uuid('id').primaryKey(),
    member_id: uuid('member_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    version: integer('version').notNull().default(0),
    status: text('status', { enum: THREAD_STATUSES }).notNull().default('open'),
    urgent: boolean('urgent').notNull().default(false),
    subject: text('subject').notNull(),
    latest_text: text('latest_text').notNull().default(''),
    app_version: text('app_version'),
    agent_joined: boolean('agent_joined').notNull().default(false),
    last_seq: integer('last_seq').notNull().default(0),
    member_seen_seq: integer('member_seen_seq').notNull().default(0),
    agent_seen_seq: integer('agent_seen_seq').notNull().default(0),
    unread: integer('unread').notNull().default(0),
    waiting_since: instant('waiting_since'),
    /** When a notice falls due. Sending it, or making it needless, clears the time. */
    mail_member_at: instant('mail_member_at'),
    mail_agents_at: instant('mail_agents_at'),
    updated_at: instant('updated_at').notNull(),
  },
  (table) => [
    index('support_threads_by_member').on(table.member_id, table.updated_at, table.id),
    index('support_threads_by_status').on(table.status, table.updated_at, table.id),
    index('support_threads_by_update').on(table.updated_at, table.id),
    index('support_threads_waiting')
      .on(table.waiting_since, table.id)
      .where(sql`status = 'open'`),
    index('support_threads_urgent')
      .on(table.waiting_since, table.id)
      .where(sql`status = 'open' and urgent`),
    index('support_threads_member_mail')
      .on(table.mail_member_at)
      .where(sql`mail_member_at is not null`),
    index('support_threads_agents_mail')
      .on(table.mail_agents_at)
      .where(sql`mail_agents_at is not null`),
  ],
);
export type ThreadRow = typeof supportThreads.$inferSelect;

export const supportMessages = pgTable(
  'support_messages',
  {
    thread_id: uuid('thread_id')
      .notNull()
      .references(() => supportThreads.id, { onDelete: 'cascade' }),
    seq: integer('seq').notNull(),
    id: uuid('id').notNull(),
    sender: text('sender', { enum: SENDERS }).notNull(),
    /** A reply stays in the member's thread when the agent's account is deleted. */
    agent_id: uuid('agent_id').references(() => users.id, { onDelete: 'set null' }),
    text: text('text').notNull(),
    attachment_url: text('attachment_url'),
    topic: text('topic'),
    nearest: text('nearest').array().notNull().default([]),
    /** On a reply that ended a wait: when the wait began. */
    asked_at: instant('asked_at'),
    at: instant('at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.thread_id, table.seq] }),
    unique('support_messages_once').on(table.thread_id, table.id),
    index('support_messages_by_agent')
      .on(table.agent_id)
      .where(sql`agent_id is not null`),
    index('support_messages_waits')
      .on(table.asked_at)
      .where(sql`asked_at is not null`),
    index('support_messages_words')
      .using('gin', sql`to_tsvector('english', "text")`)
      .where(sql`sender <> 'auto'`),
  ],
);

/** A row for each agent's open socket, on any copy of the server. A copy that dies leaves rows that expire. */
export const supportPresence = pgTable('support_presence', {
  socket_id: uuid('socket_id').primaryKey(),
  agent_id: uuid('agent_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  thread_id: uuid('thread_id'),
  expires_at: instant('expires_at').notNull(),
});

/** Shared by all agents. */
export const savedReplies = pgTable('saved_replies', {
  id: uuid('id').primaryKey(),
  title: text('title').notNull(),
  text: text('text').notNull(),
});
