import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { instantSchema, localDateSchema } from '@/domain/dates/localDate';
import { profileSchema } from '@/domain/profile/profile';
import { requiredId } from '@/domain/sync/rowChecks';
import { DATED_KINDS } from '@/domain/sync/rowKinds';
import {
  logPageSchema,
  rowIdSchema,
  SYNC_LIMITS,
  syncReplySchema,
  syncRequestSchema,
  syncRowSchema,
  type SyncRow,
} from '@/domain/sync/syncProtocol';

import { notFound } from '../http/refusals';
import type { Routes } from '../http/routes';
import { pullRows } from './pull';
import { findRows, keyText, readLogPage } from './reads';
import { pushRows, saveRow } from './writes';

const PROFILE = { kind: 'profile', id: 'profile' };
const stamped = { updated_at: instantSchema.optional() };
const kindParams = z.object({ kind: z.enum(DATED_KINDS) });
const profileReplySchema = profileSchema.extend({ updated_at: instantSchema });

function profileIn(row: SyncRow | undefined): z.infer<typeof profileReplySchema> {
  if (!row?.data) throw notFound('Your profile');
  return { ...profileSchema.parse(row.data), updated_at: row.updated_at };
}

export const syncRoutes: Routes = async (api, { context }) => {
  const config = { access: 'signedIn' } as const;

  api.post(
    '/sync',
    {
      config,
      bodyLimit: SYNC_LIMITS.bodyBytes,
      schema: {
        summary: 'Push changed rows, and pull a page of those after a cursor',
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
    },
    async ({ account, body }) => {
      const { results, took } = await pushRows(context, account.id, body.rows);
      return { results, ...(await pullRows(context, account.id, body.cursor, took)) };
    },
  );

  api.get(
    '/profile',
    { config, schema: { summary: 'Your profile; 404 before onboarding', response: { 200: profileReplySchema } } },
    async ({ account }) => profileIn((await findRows(context.db, account.id, [PROFILE])).get(keyText(PROFILE))),
  );

  api.put(
    '/profile',
    {
      config,
      schema: {
        summary: 'Replace your profile, unless the stored one is later than updated_at',
        body: profileSchema.extend(stamped),
        response: { 200: profileReplySchema },
      },
    },
    async ({ account, body: { updated_at, ...data } }) =>
      profileIn(await saveRow(context, account.id, { ...PROFILE, data, updated_at })),
  );

  api.get(
    '/logs/:kind',
    {
      config,
      schema: {
        summary: 'A page of your rows of one kind between two dates, tombstones included',
        params: kindParams,
        querystring: z.object({
          from: localDateSchema.default('0001-01-01'),
          to: localDateSchema.default('9999-12-31'),
          after: z.coerce.number().int().min(0).default(0),
        }),
        response: { 200: logPageSchema },
      },
    },
    ({ account, params, query }) => readLogPage(context.db, account.id, { ...params, ...query }),
  );

  api.post(
    '/logs/:kind',
    {
      config,
      schema: {
        summary: "Save one log, given as its kind's fields. Pass id and updated_at to make a retry harmless",
        params: kindParams,
        body: z.looseObject({ id: rowIdSchema.optional(), ...stamped }),
        response: { 200: syncRowSchema },
      },
    },
    ({ account, params: { kind }, body: { id, updated_at, ...data } }) =>
      saveRow(context, account.id, { kind, id: requiredId(kind, data) ?? id ?? randomUUID(), data, updated_at }),
  );
};
