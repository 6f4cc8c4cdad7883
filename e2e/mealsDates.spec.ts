import { expect, test } from '@playwright/test';

import { plannedDay } from '@/components/meals/__tests__/smallCatalog';
import { shiftDate } from '@/domain/dates/localDate';

import { button, card, dayTile, FRIDAY, MONDAY, TUESDAY, visitSmallKitchen, WEDNESDAY } from './mealsKitchen';

const rows = [
  plannedDay(MONDAY, { lunch: { recipe_id: 'soup', servings: 1 } }),
  plannedDay(TUESDAY),
  plannedDay(WEDNESDAY, { lunch: { recipe_id: 'salad', servings: 1 } }),
];

for (const [timezoneId, at] of [
  ['Asia/Tokyo', `${TUESDAY}T07:00+09:00`],
  ['Pacific/Honolulu', `${TUESDAY}T21:00-10:00`],
  ['Pacific/Auckland', `${TUESDAY}T02:00+13:00`],
]) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`Tuesday in ${timezoneId} shows Tuesday's meals, and a picked day is that day`, async ({ page, request }) => {
      await visitSmallKitchen(page, request, { at, rows });
      await expect(dayTile(page, 'Tuesday')).toBeChecked();
      await expect(card(page, 'lunch')).toContainText('risotto');
      await dayTile(page, 'Wednesday').click();
      await expect(page).toHaveURL(new RegExp(`date=${WEDNESDAY}$`));
      await expect(dayTile(page, 'Wednesday')).toHaveText(`Wed${Number(WEDNESDAY.slice(-2))}`);
      await expect(card(page, 'lunch')).toContainText('Tuna salad');
    });
  });
}

test('left open overnight, Meals moves on to the new day', async ({ page, request }) => {
  await visitSmallKitchen(page, request, { at: `${TUESDAY}T22:00`, rows });
  await dayTile(page, 'Monday').click();
  await button(page, 'Go to today').click();
  await page.clock.fastForward('09:00:00');
  await expect(dayTile(page, 'Wednesday')).toBeChecked();
  await expect(card(page, 'breakfast')).toContainText('Next meal');
});

test('food added while last Friday is shown lands on Friday, and Friday stays shown', async ({ page, request }) => {
  await visitSmallKitchen(page, request);
  await button(page, 'Previous week').click();
  await dayTile(page, 'Friday').click();
  await expect(page.getByRole('heading', { name: 'No meals were planned' })).toBeVisible();
  await button(page, 'Add food').click();
  await page.getByRole('textbox').first().fill('1 apple');
  await page.getByRole('button', { name: /^Look/ }).click();
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page).toHaveURL(new RegExp(`meals\\?date=${shiftDate(FRIDAY, -7)}$`));
  await expect(page.getByRole('heading', { name: 'Also eaten' }).locator('..')).toContainText(/apple/i);
});
