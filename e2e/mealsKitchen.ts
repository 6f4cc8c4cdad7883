import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { plannedDay, SMALL_CATALOG } from '@/components/meals/__tests__/smallCatalog';
import { localDateOf, shiftDate, weekStartOf } from '@/domain/dates/localDate';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import type { TextSize } from '@/theme/textSize';

import { newMember, openAs, storeRows } from './support/members';

// The page's clock is set to last week, so that the tests see the same week on any day and no row is stamped ahead.
export const MONDAY = shiftDate(weekStartOf(localDateOf(Date.now()), 1), -7);
export const [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [1, 2, 3, 4].map((days) => shiftDate(MONDAY, days));

export type Visit = Parameters<typeof newMember>[1] & {
  path?: string;
  /** On the page's own clock, unless it names a zone. */
  at?: string;
  textSize?: TextSize;
};

/** Opens the app on the server's sample catalog, at 7 on Tuesday morning. */
export async function visit(
  page: Page,
  request: APIRequestContext,
  { path = '/meals', at, textSize, profile, rows = [], subscriptions }: Visit = {},
) {
  await page.clock.install({ time: new Date(at ?? `${TUESDAY}T07:00`) });
  const session = await newMember(request, {
    subscriptions,
    profile: { birth_date: shiftDate(MONDAY, -Math.round(70.5 * 365.25)), ...profile },
    rows: [{ kind: 'week_start', id: 'week_start', data: { weekday: 1 } }, ...rows],
  });
  await openAs(page, session, path, { textSize });
  return session;
}

/** The page gets these recipes in place of the server's, from its next load on. */
export async function serveRecipes(page: Page, recipes: Recipe[]) {
  await page.route('**/api/recipes', (route) => route.fulfill({ json: { recipes } }));
}

/** As `visit`, on the small catalog and with Tuesday planned. */
export async function visitSmallKitchen(page: Page, request: APIRequestContext, options: Visit = {}) {
  await serveRecipes(page, SMALL_CATALOG);
  return visit(page, request, { rows: [plannedDay(TUESDAY)], ...options });
}

/** Wednesday, 11 g over the carb limit, arrives once the plan has been checked, as an edit from another device would. */
export async function visitWithStarchyWednesday(page: Page, request: APIRequestContext, options: Visit = {}) {
  const session = await visitSmallKitchen(page, request, options);
  await expect(card(page, 'lunch')).toBeVisible();
  await storeRows(request, session, [plannedDay(WEDNESDAY, { dinner: { servings: 1.25 } })]);
  await page.reload();
}

export const card = (page: Page, meal: MealType) => page.getByTestId(`meal-${meal}`);
export const notice = (page: Page) => page.getByTestId('notice');
export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const dayTile = (page: Page, weekday: string) => page.getByRole('radio', { name: new RegExp(`^${weekday},`) });
export const openRecipe = (page: Page, meal: MealType) => card(page, meal).getByRole('button').first().click();

export async function undo(page: Page) {
  await notice(page).getByRole('button', { name: 'Undo' }).click();
  await expect(notice(page)).toBeHidden();
}

/** What the four cards say, in the order shown. */
export async function mealsShown(page: Page) {
  await expect(page.getByTestId(/^meal-/)).toHaveCount(4);
  return page
    .getByTestId(/^meal-/)
    .evaluateAll((cards) => cards.map((each) => each.querySelector('button')?.getAttribute('aria-label') ?? ''));
}

/** Keeps what the page gives to its voice, which a browser without a sound device lacks. */
export async function listenToVoice(page: Page) {
  const heard: string[] = [];
  await page.exposeFunction('hear', (text: string) => heard.push(text));
  await page.addInitScript(`
    speechSynthesis.speak = ({ text }) => hear(text);
    speechSynthesis.cancel = () => hear('(stopped)');`);
  return heard;
}
