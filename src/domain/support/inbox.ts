import { z } from 'zod';

import { entitlementSchema } from '@/domain/subscriptions/entitlement';

import { LONGEST_MESSAGE, tidyTextSchema } from './messageText';
import { THREAD_STATUSES, threadSummarySchema } from './thread';

/** `urgent` is the urgent part of `open`. */
export const INBOX_LISTS = [...THREAD_STATUSES, 'urgent'] as const;
export type InboxList = (typeof INBOX_LISTS)[number];

export const INBOX_PAGE_SIZE = 30;
export const LONGEST_SEARCH = 200;
export const SAVED_REPLIES = { most: 200, longestTitle: 60 };

export const inboxThreadSchema = threadSummarySchema.extend({
  member_email: z.string(),
  /** The start of what the member or an agent last wrote. */
  latest_text: z.string(),
});
export type InboxThread = z.infer<typeof inboxThreadSchema>;

export const inboxPageSchema = z.object({
  threads: z.array(inboxThreadSchema),
  next: z.string().nullable(),
  counts: z.object({ open: z.int(), urgent: z.int() }),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

/** All that an agent is told about a member. Health data never belongs here. */
export const memberDetailsSchema = z.object({
  email: z.string(),
  entitlement: entitlementSchema,
  app_version: z.string().nullable(),
});
export type MemberDetails = z.infer<typeof memberDetailsSchema>;

/** An agent who has a thread open. */
export const viewerSchema = z.object({ thread_id: z.uuid(), email: z.string() });
export type Viewer = z.infer<typeof viewerSchema>;

export const savedReplyFieldsSchema = z.object({
  title: tidyTextSchema(SAVED_REPLIES.longestTitle).refine(Boolean, 'Give the reply a name.'),
  text: tidyTextSchema(LONGEST_MESSAGE).refine(Boolean, 'Write the reply.'),
});

export const savedReplySchema = z.object({ id: z.uuid(), title: z.string(), text: z.string() });
export type SavedReply = z.infer<typeof savedReplySchema>;

export const savedReplyListSchema = z.object({ replies: z.array(savedReplySchema) });
