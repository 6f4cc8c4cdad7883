import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { asUser, goOffline, newMember, openAs } from './support/members';
import { expectReadable } from './support/readability';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const LOCKED = 'This comes with the Meal plan subscription';
const DAY_MS = 86_400_000;

test('171 lb stays 171 lb, and a profile edit says what the target became', async ({ page, request }) => {
  await openAs(page, await newMember(request, { profile: { units: 'imperial' } }), '/settings');
  for (const typed of ['171', null]) {
    await button(page, /^Profile/).click();
    if (typed) await page.getByLabel('Current weight (lb)').fill(typed);
    await expect(page.getByLabel('Current weight (lb)')).toHaveValue('171');
    await button(page, 'Save').click();
  }
  await button(page, /^Profile/).click();
  await expect(page.getByLabel('Current weight (lb)')).toHaveValue('171');
  await page.getByRole('radio', { name: /^Very active/ }).click();
  await button(page, 'Save').click();
  // (775.6 + 1,018.75 - 350 - 161) x 1.725 - 500
  await expect(page.getByTestId('notice')).toContainText('Your target is now 1,714 calories a day.');
  await expect(button(page, 'Targets. 1,714 calories a day')).toBeVisible();
});

test('Profile asks before it saves a weight that is far from the last', async ({ page, request }) => {
  await openAs(page, await newMember(request), '/settings/profile');
  await page.getByLabel('Current weight (kg)').fill('167');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').last()).toContainText(/Is 167 kg right\?.*last weight of 76 kg/);
  await button(page, 'No, change it').click();
  await page.getByLabel('Current weight (kg)').fill('86');
  await button(page, 'Save').click();
  await button(page, 'Yes, save it').click();
  await expect(button(page, 'Log weight. Now 86 kg')).toBeVisible();
});

test('leaving an edited form asks first', async ({ page, request }) => {
  await openAs(page, await newMember(request), '/settings');
  await button(page, /^Diets and dislikes/).click();
  await page.getByLabel('Other foods').fill('Liver, blue cheese');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, /^Diets and dislikes/).click();
  await expect(page.getByLabel('Other foods')).toHaveValue('liver, blue cheese');
});

test('the text size is remembered', async ({ page, request }) => {
  await openAs(page, await newMember(request), '/settings/text-size');
  await page.getByRole('radio', { name: 'Largest' }).press('Space');
  await page.reload();
  await expect(page.getByText('Largest', { exact: true })).toHaveCSS('font-size', '40px');
});

test('a member exports their data, then deletes the account', async ({ page, request }) => {
  const member = await newMember(request);
  await openAs(page, member, '/settings/account');
  const download = page.waitForEvent('download');
  await button(page, 'Export my data').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('"height_cm": 163');

  await button(page, 'Delete account').click();
  await expect(page.getByText('It does not stop a subscription.')).toBeVisible();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await request.get('/api/account', asUser(member))).status()).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('height_cm');
});

test('deep links are locked without a subscription, and a refused purchase stays on the paywall', async ({
  page,
  request,
}) => {
  await openAs(page, await newMember(request, { subscriptions: [] }), '/shopping');
  for (const path of ['/week', '/recipe/any', '/cook/any', '/meals']) {
    await expect(page.getByText(LOCKED).last()).toBeVisible();
    await page.goto(path);
  }
  await button(page, 'Buy Meal plan').waitFor();
  await page.route('**/api/config', (route) =>
    route.fulfill({ json: { demo: false, terms_url: null, privacy_url: null } }),
  );
  await button(page, 'Buy Meal plan').click();
  await expect(page.getByText('The purchase did not go through')).toBeVisible();
  await expect(page.getByText(LOCKED)).toBeVisible();
});

test('out of reach of the service, a subscription holds for three days past its end', async ({ page, request }) => {
  await openAs(page, await newMember(request, { subscriptions: [] }), '/meals');
  await button(page, 'Buy Meal plan').click();
  const swap = button(page, /^Swap/).first();
  await expect(swap).toBeVisible();
  await goOffline(page);
  await page.clock.setFixedTime(Date.now() + 32.5 * DAY_MS);
  await page.reload();
  await expect(swap).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 33.5 * DAY_MS);
  await page.reload();
  await expect(page.getByText('We could not check that your subscription renewed.')).toBeVisible();
});

test('Settings is readable at the largest text', async ({ page, request }) => {
  await openAs(page, await newMember(request), '/settings', { textSize: 'largest' });
  await button(page, /^Profile/).waitFor();
  await expectReadable(page, 'settings-largest');
  await button(page, /^Profile/).click();
  await expectReadable(page, 'profile-largest');
});
