import { lookupReplySchema, lookupRequestSchema } from '@/domain/lookup/lookupReply';

import type { Routes } from '../http/routes';
import { lookUp } from './lookUp';

export const LOOKUP_LIMIT = { name: 'lookup', most: 120, mostInDemo: 20_000, perSeconds: 60 };

export const nutritionRoutes: Routes = async (api) => {
  api.post(
    '/nutrition/lookup',
    {
      config: { access: 'signedIn', limit: LOOKUP_LIMIT },
      schema: {
        summary: 'Read free text as foods, with their weights and nutrients',
        body: lookupRequestSchema,
        response: { 200: lookupReplySchema },
      },
    },
    async ({ body }) => lookUp(body.text, body.as),
  );
};
