import { expect, test, type Page } from '@playwright/test';

import { cakeEatenOn, dish, plannedDay, SMALL_CATALOG } from '@/components/meals/__tests__/smallCatalog';
import { datesFrom } from '@/domain/dates/localDate';
import type { Recipe } from '@/domain/recipes/recipe';

import {
  button,
  card,
  dayTile,
  FRIDAY,
  listenToVoice,
  mealsShown,
  MONDAY,
  notice,
  serveRecipes,
  TUESDAY,
  undo,
  visit,
  visitSmallKitchen,
  visitWithStarchyWednesday,
  WEDNESDAY,
} from './mealsKitchen';
import { asUser, goOffline, signInAs, storeRows } from './support/members';

const choices = (page: Page) => page.getByTestId('choice');

async function showEveryChoice(page: Page) {
  const more = page.getByRole('button', { name: /^Show more/ });
  const total = Number(/\d+/.exec((await page.getByText(/^Search \d+ choices/).textContent())!)![0]);
  await expect(async () => {
    if (await more.isVisible()) await more.click({ timeout: 1000 });
    expect(await choices(page).count()).toBe(total);
  }).toPass({ intervals: [50] });
}

test('acceptance 2: with mushrooms disliked, no meal of the week has a recipe tagged mushroom', async ({
  page,
  request,
}) => {
  // Every mushroom recipe is a favorite, so that the planner would choose it if it could.
  const session = await signInAs(request, 'member');
  const { recipes }: { recipes: Recipe[] } = await (await request.get('/api/recipes', asUser(session))).json();
  const withMushroom = recipes.filter(({ tags, ingredients }) =>
    [...tags, ...ingredients.map(({ tag }) => tag)].includes('mushroom'),
  );
  expect(withMushroom.length).toBeGreaterThan(0);
  await visit(page, request, {
    path: '/week',
    at: `${MONDAY}T07:00`,
    profile: { disliked_tags: ['mushroom'] },
    rows: withMushroom.map(({ id }) => ({ kind: 'recipe_mark', id, data: { mark: 'favorite' } })),
  });

  const meals = page.getByRole('button', { name: /^(Breakfast|Lunch|Dinner|Snack): / });
  await expect(meals).toHaveCount(28);
  await expect(page.getByRole('button', { name: /^Fits your targets/ })).toHaveCount(7);
  for (const { title } of withMushroom) await expect(meals.getByText(title, { exact: true })).toHaveCount(0);
});

test('acceptance 3: every recipe offered for lunch keeps the day within its carb and sugar targets', async ({
  page,
  request,
}) => {
  const session = await visit(page, request);
  const { recipes }: { recipes: Recipe[] } = await (await request.get('/api/recipes', asUser(session))).json();
  const servingsIn = (text: string) => {
    const [, whole, part] = /(\d*)([¼½¾]?) serving/.exec(text)!;
    return Number(whole) + (part ? ('¼½¾'.indexOf(part) + 1) / 4 : 0);
  };
  const recipeNamed = (start: string) => recipes.find(({ title }) => start.startsWith(`${title}, `))!;
  const day = Object.fromEntries(
    (await mealsShown(page)).map((sentence) => {
      const [, meal, rest] = /(Breakfast|Lunch|Dinner|Snack): (.*)/.exec(sentence)!;
      return [meal, { recipe: recipeNamed(rest), servings: servingsIn(rest) }];
    }),
  );

  await button(page, 'Swap lunch').click();
  await showEveryChoice(page);
  const offers = await choices(page).evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')!));
  expect(offers.length).toBeGreaterThan(5);
  for (const offer of offers) {
    const swapped: typeof day = { ...day, Lunch: { recipe: recipeNamed(offer), servings: servingsIn(offer) } };
    for (const [, meal, amount] of offer.matchAll(/(\w+) becomes (\S+ serving)/g)) {
      swapped[meal] = { ...day[meal], servings: servingsIn(amount) };
    }
    const total = (key: 'kcal' | 'carbs_g' | 'sugar_g') =>
      Object.values(swapped).reduce((sum, { recipe, servings }) => sum + recipe[key] * servings, 0);
    expect(swapped.Lunch.recipe.meal_type).toBe('lunch');
    expect(total('carbs_g'), offer).toBeLessThanOrEqual(174.001);
    expect(total('sugar_g'), offer).toBeLessThanOrEqual(44.001);
    expect(Math.abs(total('kcal') - 1743), offer).toBeLessThanOrEqual(174.301);
  }

  await choices(page).last().click();
  await expect(card(page, 'lunch')).toContainText(recipeNamed(offers.at(-1)!).title);
  await expect(page.getByText('Fits your targets')).toBeVisible();
  await undo(page);
  await expect(card(page, 'lunch')).toContainText(day.Lunch.recipe.title);
});

test('the next meal is in sight, and a double tap logs it once and moves nothing', async ({ page, request }) => {
  await visitSmallKitchen(page, request, { at: `${TUESDAY}T18:00` });
  for (const part of [
    dayTile(page, 'Sunday'),
    page.getByText('1,700 of 1,743 calories'),
    button(page, 'Swap dinner'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await expect(card(page, 'dinner')).toContainText('Next meal');

  await goOffline(page);
  await button(page, 'Log eaten: dinner').dblclick();
  await expect(button(page, 'Eaten: dinner')).toBeInViewport();
  await expect(button(page, 'Swap dinner')).toBeHidden();
  await expect(button(page, 'Log eaten: snack')).toBeVisible();
  await undo(page);

  await button(page, 'I ate half').click();
  await page.reload();
  await expect(card(page, 'dinner')).toContainText('300 calories');
  await button(page, 'More for dinner').click();
  await button(page, 'Not eaten after all').click();
  await expect(card(page, 'dinner')).toContainText('600 calories');
});

test('servings stop at a limit and name it, and a kept meal survives planning again', async ({ page, request }) => {
  await visitSmallKitchen(page, request);
  await button(page, 'More for lunch').click();
  await button(page, 'Bigger: servings of lunch').click();
  await expect(card(page, 'lunch')).toContainText(
    'With 1½ servings, the day would be 6 g over your carb limit of 174 g.',
  );
  await button(page, 'Smaller: servings of lunch').click();
  await expect(notice(page)).toContainText('Lunch is now 1 serving.');
  await undo(page);

  await page.getByRole('checkbox', { name: /^Keep this meal/ }).click();
  const before = await mealsShown(page);
  await button(page, 'Change the plan').click();
  await button(page, 'Plan this day again').click();
  await expect(notice(page)).toContainText(/meals? changed/);
  const after = await mealsShown(page);
  expect(after).not.toEqual(before);
  expect(after[1]).toBe(before[1]);
  await undo(page);
  expect(await mealsShown(page)).toEqual(before);
});

test('a day is copied, next week is planned, and Cook less brings leftovers', async ({ page, request }) => {
  await visit(page, request, { path: `/meals?date=${WEDNESDAY}`, at: `${MONDAY}T07:00` });
  const wednesday = await mealsShown(page);
  await button(page, 'Change the plan').click();
  await button(page, 'Copy this day').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Friday/ })
    .first()
    .click();
  await expect(notice(page)).toContainText('Copied to Friday');
  await dayTile(page, 'Friday').click();
  await expect(page).toHaveURL(new RegExp(FRIDAY));
  expect(await mealsShown(page)).toEqual(wednesday);

  await page.getByRole('checkbox', { name: /^Cook less/ }).click();
  await button(page, 'Plan next week').click();
  await expect(dayTile(page, 'Monday')).toBeChecked();
  await expect(card(page, 'dinner')).toContainText(/Cook .* more, for the next day/);
  await dayTile(page, 'Tuesday').click();
  await expect(card(page, 'dinner')).toContainText('Leftovers from the day before.');
  await undo(page);
  await expect(button(page, 'Plan this week')).toBeVisible();
  await button(page, 'Go to today').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a day that needs adjusting names its miss, and Get closer mends it', async ({ page, request }) => {
  await visitWithStarchyWednesday(page, request);
  await dayTile(page, 'Wednesday').click();
  await expect(page.getByText('This day is 11 g over your carb limit of 174 g.')).toBeVisible();
  await button(page, 'Get closer').click();
  await expect(choices(page).first()).toContainText('The day would then fit.');
  await choices(page).first().click();
  await expect(page.getByText('Fits your targets')).toBeVisible();
  await undo(page);
  await expect(page.getByText('Adjust this day')).toBeVisible();
});

test('after food off the plan, the rest of today is shown before it is fitted', async ({ page, request }) => {
  await visitSmallKitchen(page, request, { rows: [plannedDay(TUESDAY), cakeEatenOn(TUESDAY)] });
  const before = await mealsShown(page);
  await expect(page.getByText('Birthday cake')).toBeVisible();
  await button(page, 'Fit the rest of today').click();
  await expect(page.getByRole('dialog')).toContainText(/today fits your targets.*In place of/);
  expect(await mealsShown(page)).toEqual(before);
  await button(page, 'Use these meals').click();
  await expect(page.getByText('Fits your targets')).toBeVisible();
  await undo(page);
  expect(await mealsShown(page)).toEqual(before);
});

test('in the evening, fitting changes only the meals ahead, and is not offered twice', async ({ page, request }) => {
  const cake = cakeEatenOn(TUESDAY);
  const feast = { ...cake, data: { ...cake.data, kcal: 700, carbs_g: 120, sugar_g: 80 } } as typeof cake;
  await visitSmallKitchen(page, request, { at: `${TUESDAY}T18:00`, rows: [plannedDay(TUESDAY), feast] });
  await button(page, 'Fit the rest of today').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/These come closest.*counts your planned breakfast and lunch as eaten/);
  await expect(sheet.getByText(/^(Breakfast|Lunch)$/)).toHaveCount(0);
  await button(page, 'Use these meals').click();
  await expect(page.getByText(/already the best fit/)).toBeVisible();
  await expect(button(page, 'Fit the rest of today')).toBeHidden();
});

test('a new weight is followed by a notice of when and why targets and meals changed', async ({ page, request }) => {
  const session = await visit(page, request);
  await mealsShown(page);
  await storeRows(request, session, [{ kind: 'weight_log', id: TUESDAY, data: { date: TUESDAY, kg: 80 } }]);
  await page.reload();
  const news = page.getByText(
    /On \w+ \d+, your calorie target went from 1,743 to 1,298, because your weight is now 80 kg/,
  );
  await expect(news).toContainText(/We changed \d+ meals to fit your new targets/);
  await button(page, 'See what changed').click();
  await expect(page.getByText(/, Sunday, /).first()).toBeVisible();
  await button(page, 'Got it').click();
  await page.reload();
  await expect(page.getByText('Fits your targets')).toBeVisible();
  await expect(news).toBeHidden();
});

test('a list of thousands is drawn a few rows at a time, and can be searched', async ({ page, request }) => {
  const many = Array.from({ length: 2000 }, (_, n) =>
    dish(`bowl-${n}`, `Grain bowl ${n}`, 'lunch', 450 + (n % 90), 30),
  );
  await serveRecipes(page, [...SMALL_CATALOG, ...many, dish('tart', 'Tomatoes à la crème', 'lunch', 380, 30)]);
  await visit(page, request, { rows: [plannedDay(TUESDAY)] });
  await button(page, 'Swap lunch').click();
  const search = page.getByLabel('Search 2,003 choices');
  await expect(search).toBeVisible();
  await expect(search).not.toBeFocused();
  expect(await choices(page).count()).toBeLessThan(20);
  await search.fill('pizza');
  await expect(page.getByText('No choice has those words.')).toBeVisible();
  await search.fill(' CREME tomato');
  await choices(page).click();
  await expect(card(page, 'lunch')).toContainText('Tomatoes à la crème');
});

test('with nothing to swap in, the sheet names the limit and offers a new day', async ({ page, request }) => {
  const others = SMALL_CATALOG.filter(({ id }) => id !== 'soup' && id !== 'salad');
  await serveRecipes(page, [...others, dish('trifle', 'Trifle', 'lunch', 500, 100, { sugar_g: 100 })]);
  await visit(page, request, { rows: [plannedDay(TUESDAY)] });
  await button(page, 'Swap lunch').click();
  await expect(page.getByRole('dialog')).toContainText('over your sugar limit');
  await button(page, 'Plan a new day').click();
  await expect(notice(page)).toContainText(/meals? changed/);
});

test('the keyboard chooses a day and swaps a meal, and the sheet gives the focus back', async ({ page, request }) => {
  await visitSmallKitchen(page, request, { rows: [plannedDay(TUESDAY), plannedDay(WEDNESDAY)] });
  await dayTile(page, 'Tuesday').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(dayTile(page, 'Wednesday')).toBeChecked();
  await expect(dayTile(page, 'Wednesday')).toBeFocused();

  const swap = button(page, 'Swap lunch');
  await swap.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Swap lunch' }).locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(swap).toBeFocused();

  await page.keyboard.press('Enter');
  await choices(page).filter({ hasText: 'Tuna salad' }).press('Enter');
  await expect(card(page, 'lunch')).toContainText('Tuna salad');
  await expect(swap).toBeFocused();
});

test('the text size is remembered, and the day is read aloud until another is chosen', async ({ page, request }) => {
  const heard = await listenToVoice(page);
  await visitSmallKitchen(page, request);
  await button(page, 'Text size').click();
  await page.getByRole('radio', { name: 'Largest' }).click();
  await page.reload();
  await expect(page.getByText('Apple porridge')).toHaveCSS('font-size', '44px');

  await button(page, 'Read aloud').click();
  await expect
    .poll(() => heard)
    .toContain('Lunch: Barley and leek risotto, 1¼ servings, 500 calories and 45 grams of net carbs.');
  await expect(button(page, 'Stop reading')).toBeVisible();
  await button(page, 'Next day').click();
  await expect.poll(() => heard.at(-1)).toBe('(stopped)');
});

test('the week overview prints its 28 meals and leads to a day', async ({ page, request }) => {
  await visitSmallKitchen(page, request, { rows: datesFrom(MONDAY, 7).map((date) => plannedDay(date)) });
  await button(page, 'Week overview').click();
  await button(page, 'Print').click();
  const printed = page.frameLocator('iframe');
  await expect(printed.locator('li')).toHaveCount(28);
  await expect(printed.getByText('1,700 of 1,743 calories planned, 170 of 174 g carbs.')).toHaveCount(7);
  await page.getByRole('button', { name: /Open Friday/ }).click();
  await expect(dayTile(page, 'Friday')).toBeChecked();
});

test('an empty catalog and a missing subscription each say what to do', async ({ page, request }) => {
  await serveRecipes(page, []);
  await visit(page, request);
  await expect(page.getByRole('heading', { name: 'There are no recipes yet' })).toBeVisible();
  await serveRecipes(page, SMALL_CATALOG);
  await button(page, 'Try again').click();
  await expect(card(page, 'lunch')).toBeVisible();

  await visit(page, request, { subscriptions: [] });
  for (const path of ['/meals', '/week', '/recipe/risotto', '/cook/risotto']) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: /^Buy/ })).toBeVisible();
    await expect(page.getByText(/risotto|serving/)).toHaveCount(0);
  }
});

test('recipes that fail to load at first say why, and Try again brings the meals', async ({ page, request }) => {
  await page.route('**/api/recipes', (route) => route.abort('internetdisconnected'));
  await visit(page, request);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await page.route('**/api/recipes', (route) => route.fulfill({ status: 503 }));
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'The recipes did not load' })).toBeVisible();

  await page.unroute('**/api/recipes');
  await button(page, 'Try again').click();
  await expect(page.getByTestId(/^meal-/)).toHaveCount(4);
});

test('in the largest text, arrows step through the days and the week unfolds', async ({ page, request }) => {
  await visit(page, request, { textSize: 'largest' });
  await expect(dayTile(page, 'Tuesday')).toBeHidden();
  await button(page, 'Next day').click();
  await page.getByRole('button', { name: /^Tomorrow, .*Show the week/ }).click();
  await expect(dayTile(page, 'Wednesday')).toBeChecked();
  await button(page, 'Go to today').click();
  await expect(dayTile(page, 'Tuesday')).toBeChecked();
});
