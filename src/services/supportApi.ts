import type { z } from 'zod';

import {
  type InboxList,
  type InboxPage,
  inboxPageSchema,
  type MemberDetails,
  memberDetailsSchema,
  type SavedReply,
  savedReplyListSchema,
  savedReplySchema,
} from '@/domain/support/inbox';
import {
  type Availability,
  availabilitySchema,
  type NewMessage,
  type Thread,
  type ThreadList,
  threadListSchema,
  threadSchema,
  type ThreadSummary,
  threadSummarySchema,
} from '@/domain/support/thread';

import { api } from './api';

// Parsing keeps a stray 200, such as a hotel's sign-in page, from passing as a delivery.
async function parsed<Reply>(schema: z.ZodType<Reply>, call: Promise<{ data: unknown }>): Promise<Reply> {
  return schema.parse((await call).data);
}

const THREADS = '/support/threads';
const SAVED = '/support/saved-replies';

export const supportApi = {
  availability: (): Promise<Availability> => parsed(availabilitySchema, api.get('/support/availability')),
  threads: (cursor?: string): Promise<ThreadList> => parsed(threadListSchema, api.get(THREADS, { params: { cursor } })),
  thread: (id: string, after: number): Promise<Thread> =>
    parsed(threadSchema, api.get(`${THREADS}/${id}`, { params: { after } })),
  start: (id: string, message: NewMessage): Promise<Thread> =>
    parsed(threadSchema, api.post(THREADS, { ...message, id, message_id: message.id })),
  write: (id: string, message: NewMessage, after: number): Promise<Thread> =>
    parsed(threadSchema, api.post(`${THREADS}/${id}/messages`, message, { params: { after } })),
  mark: (id: string, mark: 'seen' | 'solved' | 'close' | 'reopen', seq?: number): Promise<ThreadSummary> =>
    parsed(threadSummarySchema, api.post(`${THREADS}/${id}/${mark}`, { seq })),

  inbox: (params: { list: InboxList; search?: string; cursor?: string }): Promise<InboxPage> =>
    parsed(inboxPageSchema, api.get('/support/inbox', { params })),
  member: (threadId: string): Promise<MemberDetails> =>
    parsed(memberDetailsSchema, api.get(`${THREADS}/${threadId}/member`)),
  markUrgent: (id: string, urgent: boolean, seq: number): Promise<ThreadSummary> =>
    parsed(threadSummarySchema, api.post(`${THREADS}/${id}/urgent`, { urgent, seq })),
  savedReplies: async (): Promise<SavedReply[]> => (await parsed(savedReplyListSchema, api.get(SAVED))).replies,
  saveReply: ({ id, ...fields }: SavedReply): Promise<SavedReply> =>
    parsed(savedReplySchema, api.put(`${SAVED}/${id}`, fields)),
  deleteReply: async (id: string): Promise<void> => void (await api.delete(`${SAVED}/${id}`)),
};
