import { z } from 'zod';

import { instantSchema } from '@/domain/dates/localDate';

const queued = z.object({ id: z.uuid(), thread_id: z.uuid(), written_at: instantSchema });

const outgoingMessageSchema = queued.extend({
  kind: z.literal('message'),
  text: z.string(),
  /** A photo in the upload queue. */
  photo_id: z.string().nullable(),
  /** Why the server will not take it. It then stays in sight, and later messages go past it. */
  refusal: z.string().nullable(),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** "That solved it" queues behind the messages, or a late one would reopen the thread. */
export const outgoingSchema = z.discriminatedUnion('kind', [
  outgoingMessageSchema,
  queued.extend({ kind: z.literal('solved') }),
  queued.extend({ kind: z.literal('seen'), seq: z.int() }),
]);
export type Outgoing = z.infer<typeof outgoingSchema>;

export const draftSchema = z.object({ text: z.string(), photo_id: z.string().nullable() });
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', photo_id: null };
