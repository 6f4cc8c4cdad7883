import { afterAll, beforeAll, expect, it } from 'vitest';

import { LOOKUP_TEXT_LIMIT } from '@/domain/lookup/lookupReply';

import { startTestServer, type TestServer } from '../../__tests__/testServer';
import { LOOKUP_LIMIT } from '../routes';

let server: TestServer;
let token: string;
const lookUp = (body: object, as = token): ReturnType<TestServer['call']> =>
  server.call('POST', '/nutrition/lookup', { token: as, body });

beforeAll(async () => {
  server = await startTestServer();
  ({ token } = await server.signUp());
});
afterAll(() => server.close());

it('answers a member without a subscription', async () => {
  const reply = await lookUp({ text: '1 apple and a flurble' });
  expect(reply.json()).toMatchObject({
    items: [{ name: 'Apple', grams: 182, kcal: 94.64, carbs_g: 25.13, fiber_g: 4.37 }],
    unmatched: ['a flurble'],
  });
});

it('reads ingredients as a recipe when asked to', async () => {
  expect((await lookUp({ text: '100 g rice', as: 'recipe' })).json().items[0].kcal).toBe(365);
});

it('answers an absurd amount as doubtful', async () => {
  expect((await lookUp({ text: '900 eggs' })).json().items).toMatchObject([{ quantity: 900, doubtful: true }]);
});

it('takes text up to the limit, and names the limit past it', async () => {
  const longest = 'egg,'.repeat(LOOKUP_TEXT_LIMIT / 4);
  expect((await lookUp({ text: longest })).json().items).toHaveLength(1000);
  const refusal = await lookUp({ text: `${longest}x` });
  expect(refusal.statusCode).toBe(400);
  expect(refusal.body).toContain('over 4000 characters');
});

it('slows one account down without stopping another', async () => {
  const busy = await server.signUp();
  for (let call = 0; call < LOOKUP_LIMIT.most; call++) await lookUp({ text: 'tea' }, busy.token);
  expect((await lookUp({ text: 'tea' }, busy.token)).statusCode).toBe(429);
  expect((await lookUp({ text: 'tea' })).statusCode).toBe(200);
});
