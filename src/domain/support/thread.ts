import { z } from 'zod';

import { instantSchema } from '@/domain/dates/localDate';

import { LONGEST_MESSAGE, tidyTextSchema } from './messageText';

export const THREAD_STATUSES = ['open', 'answered', 'closed'] as const;
export type ThreadStatus = (typeof THREAD_STATUSES)[number];

export const SENDERS = ['member', 'agent', 'auto'] as const;
export type Sender = (typeof SENDERS)[number];
/** The two sides of a conversation. */
export type Side = Exclude<Sender, 'auto'>;

export const MOST_MESSAGES_IN_THREAD = 1000;

/** A message's place in its thread, from 1 and without gaps. The server gives it; clocks never order messages. */
export const seqSchema = z.int().min(0).max(1_000_000);

export const messageSchema = z.object({
  id: z.uuid(),
  seq: seqSchema,
  sender: z.enum(SENDERS),
  text: z.string(),
  attachment_url: z.string().nullable(),
  /** The help article behind an automatic answer. Any text, so that an older app can show a newer server's answer. */
  topic: z.string().nullable(),
  /** Articles that an automatic answer offers besides. */
  nearest: z.array(z.string()),
  at: instantSchema,
  /** The email address of the agent who wrote it. Only agents are told. */
  author: z.string().nullish(),
});
export type Message = z.infer<typeof messageSchema>;

export const threadSummarySchema = z.object({
  id: z.uuid(),
  member_id: z.uuid(),
  /** Rises with every change, so that a late copy never replaces a newer one. */
  version: z.int(),
  status: z.enum(THREAD_STATUSES),
  urgent: z.boolean(),
  /** The start of the first message; empty when that was only a photo. */
  subject: z.string(),
  last_seq: seqSchema,
  member_seen_seq: seqSchema,
  agent_seen_seq: seqSchema,
  /** Agents' replies that the member has not seen. */
  unread: z.int(),
  /** When the oldest message that no agent has answered arrived. */
  waiting_since: instantSchema.nullable(),
  updated_at: instantSchema,
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

/** `messages` is oldest first, and holds all of them or only those after a given one. */
export const threadSchema = threadSummarySchema.extend({ messages: z.array(messageSchema) });
export type Thread = z.infer<typeof threadSchema>;

export const threadListSchema = z.object({ threads: z.array(threadSummarySchema), next: z.string().nullable() });
export type ThreadList = z.infer<typeof threadListSchema>;

/** The sender chooses `id`, so a message that is posted twice is stored once. */
export const newMessageSchema = z.object({
  id: z.uuid().toLowerCase(),
  text: tidyTextSchema(LONGEST_MESSAGE).default(''),
  attachment_url: z.string().max(200).nullish(),
  app_version: tidyTextSchema(60).optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

/** Here `id` is the thread's, and the first message's too unless `message_id` is given. */
export const newThreadSchema = newMessageSchema.extend({ message_id: z.uuid().toLowerCase().optional() });

export const availabilitySchema = z.object({
  agent_online: z.boolean(),
  /** Null when there are too few recent replies to promise anything. */
  usual_wait_minutes: z.int().nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;
