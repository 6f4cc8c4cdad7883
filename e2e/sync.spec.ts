import { expect, test, type APIRequestContext, type Page } from '@playwright/test';

import { shoppingItem } from '@/db/__tests__/sampleRows';
import { localDateOf } from '@/domain/dates/localDate';

import { asUser, goOffline, goOnline, newMember, openAs, PASSWORD, type TestSession } from './support/members';
import { expectReadable } from './support/readability';

const ITEMS = ['candles', 'stamps'];

function shopper(request: APIRequestContext) {
  return newMember(request, { rows: ITEMS.map((name) => shoppingItem(name, localDateOf(Date.now()), name)) });
}

const item = (page: Page, name: string) => page.getByRole('checkbox', { name });
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function ticksOnServer(request: APIRequestContext, member: TestSession) {
  const { rows } = await (await request.get('/api/logs/shopping_item_tick', asUser(member))).json();
  return rows.map(({ id }) => id).sort();
}

async function openOffline(page: Page, member: TestSession) {
  await openAs(page, member, '/shopping');
  await expect(item(page, 'candles')).toBeVisible();
  await goOffline(page);
}

async function signIn(page: Page, { account }: TestSession) {
  await page.getByLabel('Email').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  const reply = page.waitForResponse('**/api/auth/login');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  const session: TestSession = await (await reply).json();
  await expect(page.getByRole('tab', { name: 'Meals' })).toBeVisible();
  return session;
}

test('a change made offline survives a relaunch, and is sent on reconnecting', async ({ page, request }) => {
  const member = await shopper(request);
  await openOffline(page, member);
  await item(page, 'candles').click();
  await page.reload();
  await expect(item(page, 'candles')).toBeChecked();
  await expect(page.getByTestId('sync-waiting')).toBeVisible();
  await expectReadable(page, 'sync-waiting');

  await goOnline(page);
  await expect(page.getByTestId('sync-waiting')).toBeHidden();
  expect(await ticksOnServer(request, member)).toEqual(['candles']);
});

test("after a 401, an unsent change waits out another user's visit", async ({ page, request }) => {
  const [ann, bob] = [await shopper(request), await newMember(request)];
  await openOffline(page, ann);
  await item(page, 'candles').click();
  await request.post('/api/auth/logout', asUser(ann));
  await goOnline(page);
  await expect(page.getByText('Please sign in again')).toBeVisible();

  const bobHere = await signIn(page, bob);
  expect(await stored(page)).not.toContain('stamps');
  await request.post('/api/auth/logout', asUser(bobHere));
  await page.reload();

  const annHere = await signIn(page, ann);
  await expect.poll(() => ticksOnServer(request, annHere)).toEqual(['candles']);
  expect(await ticksOnServer(request, bob)).toEqual([]);
});

test("two offline tabs keep each other's changes, and both follow a deleted account", async ({
  page,
  context,
  request,
}) => {
  const member = await shopper(request);
  await openOffline(page, member);
  const other = await context.newPage();
  await other.goto('/shopping');
  await goOffline(other);
  await item(page, 'candles').click();
  await item(other, 'stamps').click();
  await expect(item(other, 'candles')).toBeChecked();
  await goOnline(other);
  await expect.poll(() => ticksOnServer(request, member)).toEqual(ITEMS);

  await request.delete('/api/account', asUser(member));
  await other.reload();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain(`user:${member.account.id}`);
});

test('a rejected change and a full phone are both shown', async ({ page, request }) => {
  await openAs(page, await shopper(request), '/shopping', { textSize: 'largest' });
  // What a server with stricter rules than this app's would do with the tick.
  await page.route('**/api/sync', (route) =>
    route.continue({ postData: route.request().postData()!.replaceAll('shopping_item_tick', 'shopping_later') }),
  );
  await item(page, 'candles').click();
  await expect(page.getByTestId('sync-problem')).toContainText('1 change could not be saved');
  await expectReadable(page, 'sync-rejected');
  await page.getByRole('button', { name: 'Review' }).click();
  await expectReadable(page, 'sync-review');
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(item(page, 'candles')).not.toBeChecked();

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await item(page, 'stamps').click();
  await expect(page.getByTestId('sync-problem')).toContainText('could not save your latest changes');
});
