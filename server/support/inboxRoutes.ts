import { eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';

import {
  INBOX_LISTS,
  inboxPageSchema,
  LONGEST_SEARCH,
  memberDetailsSchema,
  SAVED_REPLIES,
  savedReplyFieldsSchema,
  savedReplyListSchema,
  savedReplySchema,
} from '@/domain/support/inbox';
import { tidyTextSchema } from '@/domain/support/messageText';
import { seqSchema, threadSummarySchema } from '@/domain/support/thread';

import { users } from '../accounts/tables';
import { notFound, Refused } from '../http/refusals';
import type { Routes } from '../http/routes';
import { readEntitlement } from '../subscriptions/entitlements';
import { cursorSchema, listInbox } from './lists';
import { closeThread, markUrgent, reopenThread } from './marks';
import { savedReplies } from './tables';
import { findThread } from './threads';

const inboxQuerySchema = z.object({
  list: z.enum(INBOX_LISTS).default('open'),
  search: tidyTextSchema(LONGEST_SEARCH)
    .optional()
    .describe("Words of a message, or part of a member's address. It searches every list."),
  cursor: cursorSchema.optional(),
});

export const inboxRoutes: Routes = async (api, { context }) => {
  const { db } = context;
  const config = { access: 'agent' } as const;
  const params = z.object({ id: z.uuid() });

  api.get(
    '/support/inbox',
    {
      config,
      schema: { summary: 'A page of the inbox', querystring: inboxQuerySchema, response: { 200: inboxPageSchema } },
    },
    ({ query }) => listInbox(db, query),
  );

  api.get(
    '/support/threads/:id/member',
    {
      config,
      schema: {
        summary: "The address, subscriptions and app version of a thread's member",
        params,
        response: { 200: memberDetailsSchema },
      },
    },
    async ({ account, params: { id } }) => {
      const { member_id, app_version } = await findThread(db, account, id);
      const [member] = await db.select({ email: users.email }).from(users).where(eq(users.id, member_id));
      if (!member) throw notFound('This member');
      return { ...member, app_version, entitlement: await readEntitlement(db, member_id) };
    },
  );

  api.post(
    '/support/threads/:id/close',
    {
      config,
      schema: {
        summary: 'Close a thread, unless the member wrote after message `seq`',
        params,
        body: z.object({ seq: seqSchema.optional() }).nullish(),
        response: { 200: threadSummarySchema },
      },
    },
    ({ account, params: { id }, body }) => closeThread(context, account, id, body?.seq),
  );

  api.post(
    '/support/threads/:id/reopen',
    { config, schema: { summary: 'Undo the closing of a thread', params, response: { 200: threadSummarySchema } } },
    ({ account, params: { id } }) => reopenThread(context, account, id),
  );

  api.post(
    '/support/threads/:id/urgent',
    {
      config,
      schema: {
        summary: 'Mark a thread as urgent, or take the mark off unless the member wrote after message `seq`',
        params,
        body: z.object({ urgent: z.boolean(), seq: seqSchema.optional() }),
        response: { 200: threadSummarySchema },
      },
    },
    ({ account, params: { id }, body }) => markUrgent(context, account, id, body.urgent, body.seq),
  );

  api.get(
    '/support/saved-replies',
    { config, schema: { summary: 'The saved replies, by name', response: { 200: savedReplyListSchema } } },
    async () => ({
      replies: await db
        .select()
        .from(savedReplies)
        .orderBy(sql`lower(${savedReplies.title})`),
    }),
  );

  api.put(
    '/support/saved-replies/:id',
    {
      config,
      schema: {
        summary: 'Add or change a saved reply',
        params,
        body: savedReplyFieldsSchema,
        response: { 200: savedReplySchema },
      },
    },
    async ({ params: { id }, body }) => {
      if ((await db.$count(savedReplies, ne(savedReplies.id, id))) >= SAVED_REPLIES.most)
        throw new Refused(409, 'too_many', `There are already ${SAVED_REPLIES.most} saved replies. Delete one first.`);
      await db
        .insert(savedReplies)
        .values({ id, ...body })
        .onConflictDoUpdate({ target: savedReplies.id, set: body });
      return { id, ...body };
    },
  );

  api.delete(
    '/support/saved-replies/:id',
    { config, schema: { summary: 'Delete a saved reply', params, response: { 204: z.undefined() } } },
    async ({ params: { id } }, reply) => {
      await db.delete(savedReplies).where(eq(savedReplies.id, id));
      return reply.code(204).send();
    },
  );
};
