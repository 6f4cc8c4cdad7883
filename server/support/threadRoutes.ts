import { z } from 'zod';

import type { Account } from '@/domain/accounts/account';
import {
  newMessageSchema,
  newThreadSchema,
  seqSchema,
  type Thread,
  threadListSchema,
  threadSchema,
  threadSummarySchema,
} from '@/domain/support/thread';

import { forbidden } from '../http/refusals';
import type { Routes } from '../http/routes';
import type { RateLimit } from '../limits/rateLimits';
import { cursorSchema, listMemberThreads } from './lists';
import { closeThread, markSeen } from './marks';
import { postMessage, startThread } from './posting';
import type { ThreadRow } from './tables';
import { findThread, readMessages, sideOf, threadFor } from './threads';

const NEW_THREADS: RateLimit = { name: 'threads', most: 30, mostInDemo: 100_000, perSeconds: 60 * 60 };
const MESSAGES: RateLimit = { name: 'messages', most: 300, mostInDemo: 100_000, perSeconds: 10 * 60 };

const afterSchema = z.object({
  after: z.coerce.number().pipe(seqSchema).default(0).describe('Leave out the messages up to this `seq`'),
});

export const threadRoutes: Routes = async (api, { context }) => {
  const { db } = context;
  const config = { access: 'signedIn' } as const;
  const params = z.object({ id: z.uuid() });

  async function withMessages(account: Account, thread: ThreadRow, after: number): Promise<Thread> {
    return threadFor(sideOf(account), thread, await readMessages(db, thread.id, after));
  }

  api.get(
    '/support/threads',
    {
      config,
      schema: {
        summary: "The caller's own threads, newest first",
        querystring: z.object({ cursor: cursorSchema.optional() }),
        response: { 200: threadListSchema },
      },
    },
    ({ account, query }) => listMemberThreads(db, account.id, query.cursor),
  );

  api.post(
    '/support/threads',
    {
      config: { ...config, limit: NEW_THREADS },
      schema: {
        summary: 'Start a thread, and get the automatic answer',
        body: newThreadSchema,
        response: { 200: threadSchema },
      },
    },
    async ({ account, body }) => {
      if (sideOf(account) === 'agent') throw forbidden();
      const thread = await startThread(context, account, body.id, { ...body, id: body.message_id ?? body.id });
      return withMessages(account, thread, 0);
    },
  );

  api.get(
    '/support/threads/:id',
    {
      config,
      schema: {
        summary: 'A thread and its messages',
        params,
        querystring: afterSchema,
        response: { 200: threadSchema },
      },
    },
    async ({ account, params: { id }, query }) => withMessages(account, await findThread(db, account, id), query.after),
  );

  api.post(
    '/support/threads/:id/messages',
    {
      config: { ...config, limit: MESSAGES },
      schema: {
        summary: 'Write in a thread, as its member or as an agent',
        params,
        querystring: afterSchema,
        body: newMessageSchema,
        response: { 200: threadSchema },
      },
    },
    async ({ account, params: { id }, query, body }) =>
      withMessages(account, await postMessage(context, account, id, body), query.after),
  );

  api.post(
    '/support/threads/:id/seen',
    {
      config,
      schema: {
        summary: 'Mark the messages up to `seq` as seen',
        params,
        body: z.object({ seq: seqSchema }),
        response: { 200: threadSummarySchema },
      },
    },
    ({ account, params: { id }, body }) => markSeen(context, account, id, body.seq),
  );

  api.post(
    '/support/threads/:id/solved',
    { config, schema: { summary: 'Close a thread, as its member', params, response: { 200: threadSummarySchema } } },
    ({ account, params: { id } }) => {
      if (sideOf(account) === 'agent') throw forbidden();
      return closeThread(context, account, id);
    },
  );
};
