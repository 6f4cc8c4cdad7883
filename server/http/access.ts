import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Account } from '@/domain/accounts/account';
import type { Subscription } from '@/domain/subscriptions/entitlement';

import { authenticate } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { RateLimit } from '../limits/rateLimits';
import { requireSubscription } from '../subscriptions/entitlements';
import { forbidden } from './refusals';

export type Access = 'anyone' | 'signedIn' | 'editor' | 'agent';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The server doesn't start with an API route that leaves it out. */
    access?: Access;
    subscription?: Subscription;
    /** Counted for each account, or for each network address on a route open to anyone. */
    limit?: RateLimit;
  }
  interface FastifyRequest {
    /** Set on every route that isn't open to anyone. */
    account: Account;
  }
}

const ACCOUNT_CALLS: RateLimit = { name: 'calls', most: 1200, mostInDemo: 60_000, perSeconds: 60 };

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Checks each call against its route's `config`, before its body is read. */
export function enforceAccess(api: FastifyInstance, context: ServerContext): void {
  api.decorateRequest('account');

  api.addHook('onRoute', (route) => {
    if (!route.config?.access) throw new Error(`${route.method} ${route.url} must declare config.access`);
  });

  api.addHook('onRequest', async (request) => {
    const { access, subscription, limit } = request.routeOptions.config;
    if (access === 'anyone') return limit && context.limits.spend(limit, request.ip);

    const account = await authenticate(context, bearerToken(request));
    if (access !== 'signedIn' && access !== account.role) throw forbidden();
    await context.limits.spend(limit ?? ACCOUNT_CALLS, account.id);
    if (subscription) await requireSubscription(context, account, subscription);
    request.account = account;
  });
}
