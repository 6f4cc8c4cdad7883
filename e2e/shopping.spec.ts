import { expect, test, type Page } from '@playwright/test';

import { datesFrom, localDateOf, shiftDate, weekStartOf } from '@/domain/dates/localDate';
import { recipeOf } from '@/domain/shopping/__tests__/examples';
import type { RowChange } from '@/domain/sync/rowKinds';

import { goOffline, goOnline, newMember, openAs } from './support/members';
import { expectReadable } from './support/readability';

const lines = (page: Page) => page.getByRole('main').getByRole('checkbox');
const line = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const namesOf = (page: Page) => lines(page).evaluateAll((all) => all.map((box) => box.ariaLabel!));

/** The first frame holds only a screenful of lines, so this waits for as many as the count says. */
async function listedNames(page: Page) {
  await expect(lines(page).nth(5)).toBeVisible();
  const count = await page.getByText(/^\d+ of \d+ checked$/).textContent();
  await expect(lines(page)).toHaveCount(Number(count!.split(' ')[2]));
  return namesOf(page);
}

async function addItem(page: Page, text: string) {
  await button(page, 'Add item').click();
  await page.getByLabel('What do you need?').fill(text);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('notice')).toContainText('Added');
}

/** Further ahead than the app plans unasked, whichever day the week starts on. */
const laterWeek = () => datesFrom(shiftDate(weekStartOf(localDateOf(Date.now()), 1), 21), 7);

const OAT_RECIPES = [
  recipeOf(
    [
      [200, 'g', 'oats', 'grains'],
      [1, '', 'lime'],
      [1, 'cup', 'water', 'other'],
    ],
    { id: 'porridge', title: 'Porridge', meal_type: 'breakfast' },
  ),
  recipeOf(
    [
      [200, 'grams', 'Oats ', 'grains'],
      [2, '', 'limes'],
      [0, '', 'salt', 'pantry'],
    ],
    { id: 'oat-bars', title: 'Oat bars', meal_type: 'snack' },
  ),
];

const oatsDay = (date: string, servings: number): RowChange => ({
  kind: 'plan_day',
  id: date,
  data: { date, slots: OAT_RECIPES.map(({ id, meal_type }) => ({ meal_type, recipe_id: id, servings, pinned: true })) },
});

/** Only this page's catalog holds the two recipes, so no other test's plan can pick them. */
async function serveOatRecipes(page: Page) {
  await page.route('**/api/recipes', (route) => route.fulfill({ json: { recipes: OAT_RECIPES } }));
}

test('acceptance 4: shopping sums two recipes with 200 g of oats to "oats 400 g" under grains', async ({
  page,
  request,
}) => {
  const [, , wednesday] = laterWeek();
  await serveOatRecipes(page);
  await openAs(page, await newMember(request, { rows: [oatsDay(wednesday, 1)] }), `/shopping?date=${wednesday}`);

  await expect(page.getByRole('group', { name: 'Grains' }).getByText('oats 400 g', { exact: true })).toBeVisible();
  expect(await namesOf(page)).toEqual(['3 limes', 'oats 400 g', 'salt, a little']);
  await button(page, 'Details: oats').click();
  await expect(page.getByRole('dialog').last()).toContainText(/Wednesday breakfast.*Porridge.*200 g.*Oat bars.*200 g/);
});

test('acceptance 5: a manual shopping item and the ticks remain when the plan is made again', async ({
  page,
  request,
}) => {
  const [monday] = laterWeek();
  await openAs(page, await newMember(request), `/shopping?date=${monday}`);
  await button(page, 'Plan this week').click();
  await addItem(page, 'toilet paper');
  const oil = page.getByRole('checkbox', { name: /^olive oil/ });
  await oil.click();
  const before = await listedNames(page);

  await page.goto(`/meals?date=${monday}`);
  await button(page, 'Change the plan').click();
  await button(page, 'Plan the rest of the week again').click();
  await expect(page.getByTestId('notice')).toBeVisible();
  await button(page, 'Shopping list').click();

  await expect(
    page.getByRole('group', { name: 'Other' }).getByRole('checkbox', { name: 'toilet paper' }),
  ).toBeVisible();
  await expect(oil).toBeChecked();
  expect(await listedNames(page)).not.toEqual(before);
});

test('a shopping trip with no signal outlasts a relaunch, and meets the ticks of a second device', async ({
  page,
  browser,
  request,
}) => {
  const member = await newMember(request);
  await openAs(page, member, '/shopping');
  const names = await listedNames(page);
  await addItem(page, 'leeks');
  const atHome = await browser.newPage();
  await openAs(atHome, member, '/shopping');
  await expect(async () => {
    await atHome.reload();
    await expect(line(atHome, 'leeks')).toBeVisible({ timeout: 5000 });
  }).toPass();

  await goOffline(page);
  await line(page, names[0]).click();
  const place = await line(page, names[2]).boundingBox();
  await line(page, names[1]).evaluate((box: HTMLElement) => box.click());
  await expect(line(page, names[1])).toBeChecked();
  expect(await line(page, names[2]).boundingBox()).toEqual(place);
  await button(page, 'Edit leeks').click();
  await button(page, 'Remove from the list').click();
  await addItem(page, '5 spice powder');
  await page.reload();
  await expect(page.getByText(`2 of ${names.length + 1} checked`)).toBeVisible();

  await line(atHome, names[2]).click();
  await goOnline(page);
  for (const device of [page, atHome]) {
    await expect(async () => {
      await device.reload();
      await expect(device.getByText(`3 of ${names.length + 1} checked`)).toBeVisible({ timeout: 5000 });
    }).toPass();
    await expect(device.getByRole('group', { name: 'Pantry' })).toContainText('5 spice powder');
    await expect(line(device, 'leeks')).toHaveCount(0);
  }
  await atHome.close();
});

test("shopping keeps ticks, items and the cupboard when the week's first day changes", async ({
  page,
  request,
  context,
}) => {
  const [, , wednesday] = laterWeek();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await serveOatRecipes(page);
  await openAs(page, await newMember(request, { rows: [oatsDay(wednesday, 1)] }), `/shopping?date=${wednesday}`);
  await line(page, '3 limes').click();
  await button(page, 'Details: salt').click();
  await button(page, 'I always have this').click();
  await addItem(page, '2 lb carots');
  await button(page, 'Edit carots').click();
  await page.getByLabel('What do you need?').fill('2 lb carrots');
  await button(page, 'Save').click();

  await button(page, 'Options').click();
  await page.getByRole('radio', { name: 'Tuesday' }).click();
  await button(page, 'Close').click();
  await expect(line(page, '3 limes')).toBeChecked();
  expect(await namesOf(page)).toEqual(['carrots 2 lb', '3 limes', 'oats 400 g']);

  await page.evaluate(() => Object.assign(navigator, { share: undefined }));
  await button(page, 'Share').click();
  await expect(page.getByTestId('notice')).toContainText('copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Fruit and vegetables\n- carrots 2 lb\n\nGrains\n- oats 400 g\n\nCheck the cupboard\n- salt, a little',
  );
});

for (const [locale, days] of [
  ['en-GB', 'March 2 to 8'],
  ['en-US', 'March 1 to 7'],
]) {
  test(`the shopping week starts as ${locale} has it`, async ({ browser, request }) => {
    const page = await browser.newPage({ locale });
    await openAs(page, await newMember(request), '/shopping?date=2026-03-04');
    await expect(page.getByText(days)).toBeVisible();
    await page.close();
  });
}

test('shopping is locked without the general subscription', async ({ page, request }) => {
  await openAs(page, await newMember(request, { subscriptions: ['workouts'] }), '/shopping');
  await expect(page.getByRole('button', { name: /^Buy/ })).toBeVisible();
  await expect(lines(page)).toHaveCount(0);
});

test('a small screen at the largest text opens on the list itself', async ({ page, request }) => {
  const [, , wednesday] = laterWeek();
  await page.setViewportSize({ width: 320, height: 640 });
  await serveOatRecipes(page);
  const member = await newMember(request, { rows: [oatsDay(wednesday, 1)] });
  await openAs(page, member, `/shopping?date=${wednesday}`, { textSize: 'largest' });
  await expect(line(page, '3 limes')).toBeInViewport({ ratio: 1 });
  await button(page, 'More').click();
  await expect(button(page, 'Add item')).toBeInViewport();
});

for (const textSize of ['large', 'largest'] as const) {
  test(`shopping is readable at the ${textSize} text size`, async ({ page, request }) => {
    const [, , wednesday] = laterWeek();
    const bought = { date: wednesday, food: 'oat', bought: [{ amount: 250, unit: 'g' }], bought_on: wednesday };
    const text = '2 bottles of unscented dishwashing liquid';
    const item = { date: wednesday, text, name: text.slice(13), qty: 2, unit: 'bottle', category: 'other' as const };
    const rows: RowChange[] = [
      oatsDay(wednesday, 1),
      { kind: 'shopping_tick', id: `${wednesday} oat`, data: bought },
      { kind: 'shopping_item', id: 'soap', data: item },
      { kind: 'shopping_staple', id: 'salt', data: { name: 'salt' } },
    ];
    await serveOatRecipes(page);
    await openAs(page, await newMember(request, { rows }), `/shopping?date=${wednesday}`, { textSize });
    await expect(page.getByText('Buy 150 g more')).toBeVisible();
    await button(page, 'Check the cupboard (1)').click();
    await line(page, '3 limes').click();
    if (textSize === 'largest') await button(page, 'More').click();
    await expectReadable(page, `shopping-${textSize}`);

    for (const [opener, name] of [
      ['Details: oats', 'details'],
      [/^Edit unscented/, 'item'],
      ['Options', 'options'],
    ] as const) {
      await button(page, opener).click();
      await expectReadable(page, `shopping-${name}-${textSize}`);
      await button(page, 'Close').click();
    }
  });
}
