import { expect, test, type Page } from '@playwright/test';

import { localDateOf, shiftDate } from '@/domain/dates/localDate';
import type { FoodLog } from '@/domain/diary/logRows';
import type { RowChange } from '@/domain/sync/rowKinds';

import { asUser, goOffline, newMember, openAs } from './support/members';
import { expectReadable } from './support/readability';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const netCarbs = (page: Page) => page.getByTestId('net-carbs').last();
const today = () => localDateOf(Date.now());

function entry(name: string, figures: Partial<FoodLog>): RowChange {
  const blank = { kcal: 100, carbs_g: 0, protein_g: 0, fat_g: 0, sugar_g: 0, fiber_g: 0, cholesterol_mg: 0 };
  const eaten = { date: today(), eaten_at: Date.now(), meal_type: 'lunch', source: 'lookup', grams: 100 } as const;
  return { kind: 'food_log', id: `${name} ${figures.date}`, data: { ...blank, ...eaten, name, ...figures } };
}

async function lookUp(page: Page, text: string) {
  await page.getByRole('textbox').first().fill(text);
  await button(page, 'Look up').click();
}

test('acceptance 6: three taps on the water card show 750 ml, also after a relaunch', async ({ page, request }) => {
  await openAs(page, await newMember(request));
  const water = page.getByTestId('water-today');
  await expect(water).toHaveText('0 ml');
  for (let tap = 0; tap < 3; tap++) await water.click();
  await expect(water).toHaveText('750 ml');
  await page.reload();
  await expect(water).toHaveText('750 ml');

  await button(page, 'Take back the last drink').click();
  await expect(water).toHaveText('500 ml');
  await button(page, 'Other amount of water').click();
  await page.getByLabel('Amount (ml)').fill('2500');
  await button(page, 'Add').click();
  await expect(page.getByText('Type a number from 50 to 2,000.')).toBeVisible();
  await page.getByLabel('Amount (ml)').fill('1,000');
  await button(page, 'Add').click();
  await expect(water).toHaveText('1,500 ml');
});

test('water added after a night in the background starts the new day', async ({ page, request }) => {
  const evening = new Date(Date.now() - 2 * 86_400_000).setHours(22, 0, 0, 0);
  await page.clock.setFixedTime(evening);
  await openAs(page, await newMember(request));
  const water = page.getByTestId('water-today');
  await water.click();
  await water.click();
  await expect(water).toHaveText('500 ml');
  await page.clock.setFixedTime(evening + 9 * 3_600_000);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await water.click();
  await expect(water).toHaveText('250 ml');
});

test('acceptance 10: "1 apple" is saved with the lookup\'s figures, and Today rises by them', async ({
  page,
  request,
}) => {
  const member = await newMember(request);
  const { items } = await (
    await request.post('/api/nutrition/lookup', { ...asUser(member), data: { text: '1 apple' } })
  ).json();
  const [{ kcal, carbs_g, fiber_g }] = items;
  expect(kcal).toBeGreaterThan(70);

  await openAs(page, member);
  await expect(page.getByTestId('calories-eaten')).toHaveText('0');
  await button(page, 'Add food').click();
  await lookUp(page, '1 apple');
  await button(page, 'Save').click();
  await expect(page.getByTestId('calories-eaten')).toHaveText(String(Math.round(kcal)));
  await expect(netCarbs(page)).toHaveText(`${Math.round(carbs_g - fiber_g)} g`);
  await expect
    .poll(async () =>
      JSON.stringify(await (await request.post('/api/sync', { ...asUser(member), data: { rows: [] } })).json()),
    )
    .toContain(`"kcal":${kcal}`);
});

test('Add food shows what it did not recognize, and questions an absurd amount', async ({ page, request }) => {
  await openAs(page, await newMember(request), '/add-food');
  await lookUp(page, '900 eggs and a zorblax');
  await expect(page.getByText(/We did not recognize: .*zorblax/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByTestId('notice')).toContainText('Check the amount');

  await button(page, /^Other amount of/).click();
  await page.getByLabel(/^Amount/).fill('1,5');
  await button(page, /^More: amount/).click();
  await expect(page.getByText(/^2 .*\(\d+ g\)$/)).toBeVisible();
  await button(page, /^Not this\?/).click();
  await page.getByRole('dialog').getByRole('button').first().click();
  await button(page, 'Back').click();
  await expect(page.getByText('Leave without saving?')).toBeVisible();
});

test("Add food outlasts the browser's Back and a reload, until it is discarded or saved", async ({ page, request }) => {
  await openAs(page, await newMember(request));
  await button(page, 'Add food').click();
  await lookUp(page, '9000 eggs and a zorblax');
  await button(page, /^Remove Egg/i).waitFor();
  await button(page, 'Enter manually').click();
  await page.getByLabel('Carbs (g)').fill('12');
  await page.goBack();
  await button(page, 'Add food').click();
  await page.reload();
  await expect(button(page, /^Remove Egg/i)).toBeVisible();
  await expect(page.getByLabel('Anything else?')).toHaveValue(/zorblax/);
  await expect(page.getByLabel('Carbs (g)')).toHaveValue('12');

  await button(page, 'Back').click();
  await button(page, /^Leave/).click();
  await button(page, 'Add food').click();
  await expect(page.getByLabel('What did you eat or drink?')).toHaveValue('');
  await lookUp(page, '1 apple');
  await button(page, 'Save').click();
  await button(page, 'Add food').click();
  await expect(page.getByLabel('What did you eat or drink?')).toHaveValue('');
});

test('offline, the typed food is kept for a manual entry, and a recent food logs in two taps', async ({
  page,
  request,
}) => {
  await openAs(page, await newMember(request));
  await button(page, 'Add food').waitFor();
  await goOffline(page);
  await button(page, 'Add food').click();
  await lookUp(page, 'oat biscuit');
  await expect(page.getByText('Needs connection – enter manually')).toBeVisible();
  await expect(page.getByLabel('Name of the food')).toHaveValue('oat biscuit');
  await page.getByRole('textbox', { name: 'Calories' }).fill('90');
  await page.getByLabel('Carbs (g)').fill('12');
  await page.getByLabel('Fiber (g)').fill('5');
  await button(page, 'Save this food').click();
  await expect(page.getByText('Choose one, so that we count the carbs right.')).toBeVisible();
  await page.getByRole('radio', { name: /UK or EU/ }).click();
  await button(page, 'Save this food').click();
  await expect(netCarbs(page)).toHaveText('12 g');

  await button(page, 'Add food').click();
  await button(page, /^Log oat biscuit/).click();
  await expect(netCarbs(page)).toHaveText('24 g');
  await button(page, 'Undo').click();
  await expect(netCarbs(page)).toHaveText('12 g');
});

test('an entry can be changed, moved and deleted, each with Undo', async ({ page, request }) => {
  const rows = [entry('Chia', { carbs_g: 2, fiber_g: 9 }), entry('Rice', { carbs_g: 20, fiber_g: 4 })];
  await openAs(page, await newMember(request, { rows }), '/carbs');
  await expect(netCarbs(page)).toHaveText('16 g');
  await expect(page.getByText('22 g carbs − 6 g fiber').last()).toBeVisible();

  const sheet = page.getByRole('dialog');
  await button(page, /^Edit Rice/).click();
  await button(page, /^Other amount of/).click();
  await page.getByLabel('Amount (grams)').fill('50');
  await button(page, 'Save').click();
  await expect(netCarbs(page)).toHaveText('8 g');

  await button(page, /^Edit Rice/).click();
  await button(page, 'Delete').click();
  await expect(netCarbs(page)).toHaveText('0 g');
  await button(page, 'Undo').click();

  await button(page, /^Edit Rice/).click();
  await sheet.getByRole('radio', { name: 'Dinner' }).click();
  await sheet.getByRole('button', { name: 'Day before' }).click();
  await button(page, 'Save').click();
  await expect(netCarbs(page)).toHaveText('0 g');
  await button(page, 'Day before').click();
  await expect(netCarbs(page)).toHaveText('8 g');
  await expect(page.getByRole('heading', { name: 'Dinner' })).toBeVisible();
});

test('food added while an earlier day is shown lands on that day, which stays shown', async ({ page, request }) => {
  await openAs(page, await newMember(request), `/carbs?date=${shiftDate(today(), -1)}`);
  await button(page, 'Add food').click();
  await lookUp(page, '1 banana');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(button(page, /^Edit Banana/i)).toBeVisible();
  await button(page, 'Day after').click();
  await expect(netCarbs(page)).toHaveText('0 g');
});

for (const textSize of ['large', 'largest'] as const) {
  test(`Today, Add food and the carb counter are readable at ${textSize} text`, async ({ page, request }) => {
    const rows = [
      entry('Whole wheat toast with peanut butter', {
        meal_type: 'breakfast',
        kcal: 270,
        carbs_g: 21,
        fiber_g: 4,
        protein_g: 11,
        fat_g: 17,
      }),
      entry('Lentil soup', {
        kcal: 340,
        carbs_g: 48,
        fiber_g: 14,
        protein_g: 19,
        sugar_g: 7,
        portion: { unit: 'bowl', grams: 50 },
      }),
      entry('Spaghetti', { date: shiftDate(today(), -1), carbs_g: 130, fiber_g: 9 }),
    ];
    await openAs(page, await newMember(request, { rows }), '/', { textSize });
    await page.getByTestId('water-today').click();
    await expectReadable(page, `today-${textSize}`);
    await button(page, 'Details and diary').click();
    await button(page, /^Edit Lentil/).waitFor();
    await expectReadable(page, `carbs-${textSize}`);
    await button(page, /^Edit Lentil/).click();
    await expectReadable(page, `entry-${textSize}`);
    await button(page, 'Close').click();
    await button(page, 'Add food').click();
    await lookUp(page, '2 eggs, toast and zorblax');
    await button(page, /^Other amount of/)
      .first()
      .click();
    await expectReadable(page, `add-food-${textSize}`);
    await button(page, 'Enter manually').click();
    await page.getByLabel('Fiber (g)').fill('3');
    await expectReadable(page, `manual-${textSize}`);
  });
}

test('at 320 wide with the largest text and the keyboard up, the field and Save can be reached', async ({
  page,
  request,
}) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await openAs(page, await newMember(request), '/add-food', { textSize: 'largest' });
  await lookUp(page, '1 apple');
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Anything else?').click();
  await expect(page.getByLabel('Anything else?')).toBeInViewport({ ratio: 0.5 });
});
