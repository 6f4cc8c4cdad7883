import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { serverConfigSchema } from '@/domain/accounts/account';

import type { Routes } from './routes';

/** What the server says about itself. */
export const serverRoutes: Routes = async (api, { context: { db, config } }) => {
  const open = { access: 'anyone' } as const;

  api.get(
    '/health',
    {
      config: open,
      logLevel: 'warn',
      schema: { summary: 'Whether the database answers', response: { 200: z.object({ ready: z.boolean() }) } },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { ready: true };
    },
  );

  api.get(
    '/config',
    {
      config: open,
      schema: { summary: 'What the app must know of this server', response: { 200: serverConfigSchema } },
    },
    () => ({ demo: config.demo, terms_url: config.termsUrl, privacy_url: config.privacyUrl }),
  );

  api.get('/openapi.json', { config: open, schema: { summary: 'This description' } }, () => api.swagger());
};
