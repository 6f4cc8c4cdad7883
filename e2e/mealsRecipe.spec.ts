import { expect, test, type Page } from '@playwright/test';

import { plannedDay, SMALL_CATALOG } from '@/components/meals/__tests__/smallCatalog';
import type { Recipe } from '@/domain/recipes/recipe';

import {
  button,
  card,
  dayTile,
  listenToVoice,
  notice,
  openRecipe,
  serveRecipes,
  THURSDAY,
  TUESDAY,
  undo,
  visitSmallKitchen,
} from './mealsKitchen';

const ingredient = (page: Page, name: string) =>
  page.getByRole('listitem').filter({ hasText: new RegExp(`^${name}`), visible: true });
const title = (page: Page) => page.getByRole('heading', { level: 1 });

async function editByStaff(page: Page, id: string, edit: Partial<Recipe>) {
  await serveRecipes(
    page,
    SMALL_CATALOG.map((recipe) => (recipe.id === id ? { ...recipe, ...edit } : recipe)),
  );
  await page.reload();
}

test('1¼ servings of a recipe for 4 show amounts and figures for 1¼, while cooking too', async ({ page, request }) => {
  const heard = await listenToVoice(page);
  await page.addInitScript(
    `navigator.wakeLock.request = async () => (hear('(awake)'), { release: () => hear('(may sleep)') });`,
  );
  await visitSmallKitchen(page, request);
  await openRecipe(page, 'lunch');
  await expect(ingredient(page, 'Barley')).toContainText('100 g');
  await expect(page.getByRole('heading', { name: 'Nutrition for 1¼ servings' }).locator('..')).toContainText(
    'Calories500',
  );
  await page.getByRole('radio', { name: 'Whole recipe' }).click();
  await expect(ingredient(page, 'Barley')).toContainText('320 g');
  await page.getByRole('radio', { name: 'My portion' }).click();
  await button(page, 'Print').click();
  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    /Amounts for 1¼ servings.*100 g.*Simmer them/s,
  );

  await button(page, 'Start cooking').click();
  await expect(page.getByRole('heading', { name: 'Get these ready' })).toBeVisible();
  await expect(ingredient(page, 'Barley')).toContainText('100 g');
  await button(page, 'First step').click();
  await button(page, 'Next step').click();
  await button(page, 'Read aloud').click();
  await button(page, 'Finish').click();
  await expect(button(page, 'Start cooking')).toBeVisible();
  await expect
    .poll(() => heard.toSorted())
    .toEqual(['(awake)', '(may sleep)', '(stopped)', 'Simmer them with the barley for 40 minutes.', 'Step 2 of 2']);
});

test('a tripled recipe reads 3 cups and 3 pears, and is logged outside the plan', async ({ page, request }) => {
  await visitSmallKitchen(page, request, { path: '/recipe/pudding' });
  for (let step = 0; step < 8; step += 1) await button(page, 'Bigger: servings').click();
  await expect(ingredient(page, 'Rice')).toContainText('3 cups');
  await expect(ingredient(page, 'Pears')).toContainText('3');
  await button(page, 'Log eaten').dblclick();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Meals' }).click();
  await expect(page.getByRole('heading', { name: 'Also eaten' }).locator('..')).toHaveText(
    'Also eatenPear rice pudding600 caloriesOpen the diary',
  );
});

test('the recipe follows its meal through Swap and Undo, and stays on show when it is marked disliked', async ({
  page,
  request,
}) => {
  await visitSmallKitchen(page, request);
  await openRecipe(page, 'lunch');
  await button(page, 'Swap lunch').click();
  await page.getByTestId('choice').filter({ hasText: 'Tuna salad' }).click();
  await expect(title(page)).toHaveText('Tuna salad');
  await undo(page);
  await expect(title(page)).toHaveText('Barley and leek risotto');

  await button(page, 'Mark disliked').click();
  await expect(notice(page)).toContainText("Barley and leek risotto won't be planned again.");
  await expect(page.getByText('You marked this recipe as disliked')).toBeVisible();
  await expect(title(page)).toHaveText('Barley and leek risotto');
  await expect(button(page, 'Swap lunch')).toBeHidden();
  await undo(page);
  await page.getByRole('checkbox', { name: 'Favorite' }).click();
  await button(page, 'Log eaten: lunch').click();
  await expect(page.getByRole('checkbox', { name: 'Favorite' })).toBeChecked();
  await button(page, 'Back').click();
  await expect(card(page, 'lunch')).toContainText(/Barley and leek risotto.*Eaten/s);
});

test('a logged meal keeps its figures when staff edit the recipe', async ({ page, request }) => {
  await visitSmallKitchen(page, request);
  await button(page, 'Log eaten: dinner').click();
  await editByStaff(page, 'salmon', { title: 'Roast salmon', kcal: 750 });
  await expect(card(page, 'dinner')).toContainText(/Roast salmon.*600 calories/s);
});

test("when staff delete Thursday's dinner, the week loads and that meal offers a swap", async ({ page, request }) => {
  await visitSmallKitchen(page, request, { rows: [plannedDay(TUESDAY), plannedDay(THURSDAY)] });
  await expect(card(page, 'dinner')).toBeVisible();
  await editByStaff(page, 'salmon', { published: false, archived: true });
  await dayTile(page, 'Thursday').click();
  await expect(card(page, 'dinner')).toContainText(/Baked salmon.*taken out of our collection/s);
  await button(page, 'Swap dinner').click();
  await page.getByTestId('choice').click();
  await expect(card(page, 'dinner')).toContainText('Chicken stew');

  await page.goto('/recipe/no-such-dish');
  await expect(page.getByRole('heading', { name: 'Recipe not found' })).toBeVisible();
});
