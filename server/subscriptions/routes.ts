import { entitlementSchema } from '@/domain/subscriptions/entitlement';

import type { Routes } from '../http/routes';
import { readEntitlement } from './entitlements';

export const subscriptionRoutes: Routes = async (api, { context }) => {
  api.get(
    '/entitlement',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'When each subscription ends', response: { 200: entitlementSchema } },
    },
    ({ account }) => readEntitlement(context.db, account.id),
  );
};
