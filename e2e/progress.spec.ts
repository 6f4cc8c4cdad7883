import { expect, test, type Page } from '@playwright/test';

import { food, water, weight } from '@/db/__tests__/sampleRows';
import { localDateOf, shiftDate } from '@/domain/dates/localDate';
import type { RowChange } from '@/domain/sync/rowKinds';

import { goOffline, goOnline, newMember, openAs } from './support/members';
import { expectReadable } from './support/readability';

const daysAgo = (days: number) => shiftDate(localDateOf(Date.now()), -days);
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Ninety days of records, with every fifth day missing. */
function history(): RowChange[] {
  return Array.from({ length: 90 }, (_, ago) => ago)
    .filter((ago) => ago % 5 !== 3)
    .flatMap((ago): RowChange[] => {
      const [date, at] = [daysAgo(ago), Date.parse(daysAgo(ago))];
      const steps = { date, kind: 'steps', value: 3000 + ((ago * 2731) % 8000), start: at, end: at } as const;
      const workout = { date, at, title: 'Seated march', minutes: 15, kcal: 50, items: [] };
      return [
        weight(date, 76 + ago / 20),
        water(`water-${ago}`, date, 1000 + (ago % 4) * 250),
        ...Array.from({ length: 4 + (ago % 3) }, (_, n) => food(`food-${ago}-${n}`, date)),
        { kind: 'health_sample', id: `steps:${date}`, data: { ...steps, source_id: `steps:${date}` } },
        ...(ago % 5 === 1 ? [{ kind: 'workout_log', id: `workout-${ago}`, data: workout } as const] : []),
      ];
    });
}

async function logWeight(page: Page, typed: string) {
  await button(page, 'Log weight').click();
  await page.getByLabel('Weight in kilograms').fill(typed);
  await button(page, 'Save weight').click();
}

test('acceptance 7: a weight logged offline is kept, and reaches another device on reconnection', async ({
  page,
  browser,
  request,
}) => {
  const member = await newMember(request);
  const otherProfile = await browser.newContext();
  const other = await otherProfile.newPage();
  await openAs(page, member, '/progress');
  await expect(page.getByText('No weight is logged for these days.')).toBeVisible();

  await goOffline(page);
  await logWeight(page, '79.5');
  await expect(page.getByText(/You weighed 79.5 kg/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/You weighed 79.5 kg/)).toBeVisible();
  await openAs(other, member, '/progress');
  await expect(other.getByText('No weight is logged for these days.')).toBeVisible();

  await goOnline(page);
  await expect(async () => {
    await other.reload();
    await expect(other.getByText(/You weighed 79.5 kg/)).toBeVisible({ timeout: 4000 });
  }).toPass();
  await otherProfile.close();
});

test('a date has one weight, which can be changed, deleted and brought back', async ({ page, request }) => {
  await openAs(page, await newMember(request, { rows: [weight(daysAgo(2), 76)] }), '/progress');
  await logWeight(page, '7');
  await expect(page.getByText('Type a number from 30 to 300.')).toBeVisible();
  await page.getByLabel('Weight in kilograms').fill('74,4');
  await button(page, 'Save weight').click();
  await expect(page.getByTestId('notice')).toContainText('Saved 74.4 kg for today. Your daily targets are now');
  await logWeight(page, '74.6');
  await expect(page.getByText(/^Down 1.4 kg, from 76 kg/)).toBeVisible();

  await button(page, 'Log weight').click();
  await button(page, /^76 kg/).click();
  await expect(page.getByLabel('Weight in kilograms')).toHaveValue('76');
  await expectReadable(page, 'log-weight');
  await button(page, 'Delete this weight').click();
  await expect(button(page, /^76 kg/)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, /^76 kg/)).toBeVisible();
});

test('7 days are free, and longer charts need the general subscription', async ({ page, request }) => {
  await openAs(page, await newMember(request, { subscriptions: [], rows: [weight(daysAgo(20), 77)] }), '/progress');
  await expect(page.getByText('No weight is logged for these days.')).toBeVisible();
  await expectReadable(page, 'progress-empty');
  await page.getByRole('radio', { name: '30 days' }).click();
  await button(page, 'Buy Meal plan').click();
  await expect(page.getByText(/You weighed 77 kg/)).toBeVisible();
});

test('charts are readable over 7 and 90 days, and leave gaps', async ({ page, request }) => {
  const member = await newMember(request, { profile: { goal_kg: 72 }, rows: history() });
  await openAs(page, member, '/progress');
  const dots = page.getByTestId('plot').first().locator('circle');
  await expect(dots).toHaveCount(6);
  await expect(page.getByText(/^1,300 ml a day on average, from 5 days before today/)).toBeVisible();
  await expectReadable(page, 'progress-7');

  await openAs(page, member, '/progress', { textSize: 'largest' });
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(dots).toHaveCount(72);
  await expect(page.getByText('18 workouts: 270 minutes and about 900 calories in all.')).toBeVisible();
  await expectReadable(page, 'progress-90-largest');
  await button(page, 'Log weight').click();
  await expectReadable(page, 'log-weight-largest');
});
