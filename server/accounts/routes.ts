import { z } from 'zod';

import { accountSchema } from '@/domain/accounts/account';

import type { Routes } from '../http/routes';
import { deleteAccount } from './deletion';

export const accountRoutes: Routes = async (api, { context }) => {
  const config = { access: 'signedIn' } as const;

  api.get(
    '/account',
    { config, schema: { summary: 'The signed-in account', response: { 200: accountSchema } } },
    ({ account }) => account,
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
