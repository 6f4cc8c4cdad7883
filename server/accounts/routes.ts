import { z } from 'zod';

import { accountSchema } from '@/domain/accounts/account';

import type { Routes } from '../http/routes';
import type { RateLimit } from '../limits/rateLimits';
import { deleteAccount } from './deletion';
import { exportAccount } from './exportData';

const EXPORTS: RateLimit = { name: 'exports', most: 10, mostInDemo: 5000, perSeconds: 60 * 60 };

export const accountRoutes: Routes = async (api, { context }) => {
  const config = { access: 'signedIn' } as const;

  api.get(
    '/account',
    { config, schema: { summary: 'The signed-in account', response: { 200: accountSchema } } },
    ({ account }) => account,
  );

  api.get(
    '/account/export',
    { config: { ...config, limit: EXPORTS }, schema: { summary: "All of the account's data, as a JSON file" } },
    async ({ account }, reply) => {
      const file = await exportAccount(context, account.id);
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="meal-planner-data.json"')
        .send(file);
    },
  );

  api.delete(
    '/account',
    { config, schema: { summary: 'Delete the account and all of its data', response: { 204: z.undefined() } } },
    async ({ account }, reply) => {
      await deleteAccount(context, account.id);
      return reply.code(204).send();
    },
  );
};
