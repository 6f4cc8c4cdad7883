import { expect, test, type Page } from '@playwright/test';

import { localDateOf, shiftDate } from '@/domain/dates/localDate';
import { articlesOf } from '@/domain/help/article';
import { HELP_LIBRARY } from '@/domain/help/library';
import { MEAL_TYPES, type Recipe } from '@/domain/recipes/recipe';

import { asUser, goOffline, newMember, openAs, storeRows } from './support/members';
import { expectReadable } from './support/readability';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function ask(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await button(page, 'Send').click();
}

test('a first launch with no connection can search and read the articles', async ({ page }) => {
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.goto('/sign-in');
  await button(page, 'Help').click();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Your account');
  await expectReadable(page, 'help-articles');

  await page.getByLabel('Search the articles').fill('forgot my pasword');
  await button(page, 'Signing in, and a forgotten password').click();
  await expectReadable(page, 'help-sign-in');
  await button(page, 'Get a code by email').click();
  await expect(heading(page, 'One-time code')).toBeVisible();
});

test("the server's articles replace the app's, and are kept for reading offline", async ({ page, request }) => {
  const served = await (await request.get('/api/help/articles')).json();
  expect(served).toEqual(HELP_LIBRARY);
  served.shelves[0].articles[0].title = 'A newer title';
  await page.route('**/api/help/articles', (route) => route.fulfill({ json: served }));
  await page.goto('/help');
  await expect(button(page, 'A newer title')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(button(page, 'A newer title')).toBeVisible();
});

test("an answer shows the member's figures, which the thread doesn't hold", async ({ page, request }) => {
  const member = await newMember(request);
  await openAs(page, member, '/');
  await button(page, 'Help').click();
  await ask(page, 'Why do I get so few calories?');
  await expect(page.getByTestId('own-figures')).toContainText('Your target is 1,743 calories a day.');
  await expectReadable(page, 'help-answer');

  const { threads } = await (await request.get('/api/support/threads', asUser(member))).json();
  const { messages } = await (await request.get(`/api/support/threads/${threads[0].id}`, asUser(member))).json();
  expect(messages[1]).toMatchObject({ sender: 'auto', topic: 'targets', text: expect.not.stringMatching(/\d/) });

  await button(page, 'Open your targets').click();
  await expect(heading(page, 'Targets')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Read more/).click();
  await expect(heading(page, 'Your daily targets')).toBeVisible();
  await button(page, 'Write to us').click();
  await ask(page, 'Can I have something else for dinner tonight?');
  await button(page, 'Open Meals').click();
  await expect(page).toHaveURL(/\/meals$/);
  await expect(page.getByTestId('meal-dinner')).toBeVisible();
});

test('the answer on adjusting names the day and the limit that it misses', async ({ page, request }) => {
  const member = await newMember(request);
  const { recipes }: { recipes: Recipe[] } = await (await request.get('/api/recipes', asUser(member))).json();
  const date = shiftDate(localDateOf(Date.now()), 3);
  const slots = MEAL_TYPES.map((meal_type) => ({
    meal_type,
    recipe_id: recipes.find((recipe) => recipe.meal_type === meal_type)!.id,
    servings: 0.5,
    pinned: true,
  }));
  await storeRows(request, member, [{ kind: 'plan_day', id: date, data: { date, slots } }]);
  await openAs(page, member, '/');
  await button(page, 'Help').click();
  await ask(page, 'Why does one of my days say adjust?');
  await expect(page.getByTestId('own-figures')).toContainText(
    /day, \w+ \d+: This day is [\d,]+ calories under your min/,
  );
});

test('an emergency gets its guidance and a call button with no connection', async ({ page, request }) => {
  await openAs(page, await newMember(request), '/support');
  await expect(button(page, 'Send')).toBeVisible();
  await goOffline(page);
  await ask(page, 'my cheast feels tight');
  await expect(page.getByTestId('message-auto')).toContainText('call 911');
  await expect(button(page, 'Call 911')).toBeVisible();
  await expectReadable(page, 'help-urgent');
});

test('every article opens its screen', async ({ page, request }) => {
  await openAs(page, await newMember(request), '/help');
  const byScreen = new Map(articlesOf(HELP_LIBRARY).map(({ screen, topic }) => [screen, topic]));
  for (const [screen, topic] of byScreen) {
    if (screen === null || screen === 'code') continue;
    await page.goto(`/help/${topic}`);
    await button(page, /^Open /).click();
    await expect(page).not.toHaveURL(/\/help/);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  }
});

test('help reads at the largest text size', async ({ page, request }) => {
  await openAs(page, await newMember(request), '/help', { textSize: 'largest' });
  await expect(button(page, 'Swap a meal')).toBeVisible();
  await expectReadable(page, 'help-articles-largest');
  await button(page, 'Cancel a subscription').click();
  await expect(heading(page, 'When should I cancel?')).toBeVisible();
  await expectReadable(page, 'help-cancel-largest');
});
