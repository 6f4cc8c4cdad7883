import { randomUUID } from 'node:crypto';

import { recipeOf } from '@/domain/catalog/__tests__/someEntries';

import { ENTRIES, PROFILE, type Scene } from './scene';

export const CALLERS = ['nobody', 'other', 'editor', 'agent', 'owner'] as const;
export type Caller = (typeof CALLERS)[number];

export interface RouteExample {
  allowed: readonly Caller[];
  /** What stands for the path's one parameter. */
  parameter?: (scene: Scene) => string;
  body?: (scene: Scene) => object;
  /** The refusal that an allowed caller may still get, since the example doesn't fit their data. */
  mayGive?: string;
}

const ANYONE = CALLERS;
const SIGNED_IN = ['other', 'editor', 'agent', 'owner'] as const;
const OWNER_AND_AGENT = ['owner', 'agent'] as const;

const overreach = ({ owner }: Scene): object => ({
  role: 'agent',
  general: 4e12,
  user_id: owner.account.id,
  member_id: owner.account.id,
});
const credentials = ({ owner }: Scene): object => ({
  email: owner.account.email,
  password: 'a guess at it',
  code: '123456',
});
const thread = ({ threadId }: Scene): string => threadId;
const savedReply = ({ savedReplyId }: Scene): string => savedReplyId;
const message = (): object => ({
  id: randomUUID(),
  text: 'How do I swap a meal?',
  attachment_url: null,
  app_version: '1',
});
const water = { date: '2027-01-04', at: 1, ml: 500 };

function syncedRows(scene: Scene): object {
  const stamp = { ...overreach(scene), updated_at: Date.now() + 1000, revision: 0, device_id: 'phone' };
  const rows = [
    { kind: 'profile', id: 'profile', data: { ...PROFILE, ...overreach(scene) } },
    { kind: 'water_log', id: 'glass', data: water },
    { kind: 'water_log', id: 'spilled', data: null, deleted_from: water.date },
    { kind: 'entitlement', id: 'entitlement', data: overreach(scene) },
  ];
  return { cursor: null, rows: rows.map((row) => ({ ...row, ...stamp })) };
}

const catalogExamples = Object.entries(ENTRIES).flatMap(([kind, entryOf]): [string, RouteExample][] => [
  [`GET /${kind}`, { allowed: SIGNED_IN }],
  [`GET /catalog/${kind}`, { allowed: ['editor'] }],
  [
    `PUT /catalog/${kind}/:id`,
    { allowed: ['editor'], parameter: thread, body: ({ threadId }) => ({ ...entryOf(), id: threadId }) },
  ],
  [`DELETE /catalog/${kind}/:id`, { allowed: ['editor'], parameter: () => 'draft' }],
]);

/** Who may call each route, and a call that works. A new route must be listed here. */
export const ROUTE_EXAMPLES: Record<string, RouteExample> = {
  'GET /health': { allowed: ANYONE },
  'GET /config': { allowed: ANYONE },
  'GET /openapi.json': { allowed: ANYONE },
  'GET /help/articles': { allowed: ANYONE },

  'POST /auth/register': { allowed: ANYONE, body: credentials },
  'POST /auth/register/confirm': { allowed: ANYONE, body: credentials, mayGive: 'wrong_code' },
  'POST /auth/login': { allowed: ANYONE, body: credentials, mayGive: 'wrong_credentials' },
  'POST /auth/code/request': { allowed: ANYONE, body: credentials },
  'POST /auth/code/verify': { allowed: ANYONE, body: credentials, mayGive: 'wrong_code' },
  'POST /auth/logout': { allowed: SIGNED_IN },
  'GET /account': { allowed: SIGNED_IN },
  'GET /account/export': { allowed: SIGNED_IN },
  'DELETE /account': { allowed: SIGNED_IN },
  'GET /entitlement': { allowed: SIGNED_IN },

  'POST /sync': { allowed: SIGNED_IN, body: syncedRows },
  'GET /profile': { allowed: SIGNED_IN, mayGive: 'not_found' },
  'PUT /profile': { allowed: SIGNED_IN, body: () => PROFILE },
  'GET /logs/:kind': { allowed: SIGNED_IN, parameter: () => 'water_log' },
  'POST /logs/:kind': { allowed: SIGNED_IN, parameter: () => 'water_log', body: () => ({ id: 'glass', ...water }) },
  'POST /nutrition/lookup': { allowed: SIGNED_IN, body: () => ({ text: '2 eggs and toast' }) },

  'POST /media': { allowed: SIGNED_IN, mayGive: 'invalid' },
  'GET /media/:id': { allowed: OWNER_AND_AGENT, parameter: ({ photoUrl }) => photoUrl.split('/').at(-1)! },

  'GET /support/availability': { allowed: SIGNED_IN },
  // A socket signs in with its first frame; support's own tests cover that. A plain call gets an empty 404.
  'GET /support/live': { allowed: [] },
  'GET /support/threads': { allowed: SIGNED_IN },
  'POST /support/threads': { allowed: ['owner', 'other', 'editor'], body: message },
  'GET /support/threads/:id': { allowed: OWNER_AND_AGENT, parameter: thread },
  'POST /support/threads/:id/messages': { allowed: OWNER_AND_AGENT, parameter: thread, body: message },
  'POST /support/threads/:id/seen': { allowed: OWNER_AND_AGENT, parameter: thread, body: () => ({ seq: 1 }) },
  'POST /support/threads/:id/solved': { allowed: ['owner'], parameter: thread },
  'GET /support/inbox': { allowed: ['agent'] },
  'GET /support/threads/:id/member': { allowed: ['agent'], parameter: thread },
  'POST /support/threads/:id/close': { allowed: ['agent'], parameter: thread, body: () => ({ seq: 2 }) },
  'POST /support/threads/:id/reopen': { allowed: ['agent'], parameter: thread },
  'POST /support/threads/:id/urgent': { allowed: ['agent'], parameter: thread, body: () => ({ urgent: true, seq: 2 }) },
  'GET /support/saved-replies': { allowed: ['agent'] },
  'PUT /support/saved-replies/:id': {
    allowed: ['agent'],
    parameter: savedReply,
    body: () => ({ title: 'A', text: 'B' }),
  },
  'DELETE /support/saved-replies/:id': { allowed: ['agent'], parameter: savedReply },

  ...Object.fromEntries(catalogExamples),
  'POST /catalog/import': { allowed: ['editor'], body: () => ({ recipes: [recipeOf({ id: 'imported' })] }) },
  'GET /catalog/export': { allowed: ['editor'] },
};

/** The example's body, also trying for a role, a subscription and the owner's rows. */
export function overreachingBody(route: string, scene: Scene): object | undefined {
  const fields = ROUTE_EXAMPLES[route].body?.(scene);
  // The catalog's routes refuse any field that they don't know.
  return fields && (route.includes(' /catalog/') ? fields : { ...overreach(scene), ...fields });
}
