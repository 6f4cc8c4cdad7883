import { expect, test, type Page } from '@playwright/test';

import { newMember, openAs } from './support/members';
import { expectReadable } from './support/readability';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('acceptance 9: with health permission denied, Today shows "Connect health data"', async ({ page, request }) => {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await openAs(page, await newMember(request));
  await button(page, 'Connect health data').click();
  await page.getByRole('checkbox', { name: /^Read health data/ }).click();
  await expect(page.getByText('Connected.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByLabel(/^Steps: \d,\d00$/)).toBeVisible();
  await expect(page.getByLabel(/^Latest heart rate: 68 beats a minute/)).toBeVisible();
  await expect(page.getByText('Sample figures for the demo')).toBeVisible();
  await expectReadable(page, 'today-health');

  await page.goto('/settings/health');
  await button(page, 'Try it with permission refused').click();
  await expect(page.getByText('does not have permission')).toBeVisible();
  await expectReadable(page, 'health-denied');
  await page.goto('/');
  await expect(page.getByText('See your steps, calories burned and heart rate')).toBeVisible();
  await expect(button(page, 'Connect health data')).toBeVisible();
  await expect(page.getByLabel(/^Steps/)).toHaveCount(0);
  expect(errors).toEqual([]);
});

test('reminders say that a browser gives none, and are readable at the largest text', async ({ page, request }) => {
  await openAs(page, await newMember(request), '/settings/reminders', { textSize: 'largest' });
  await expect(page.getByText('Reminders only come in the phone app')).toBeVisible();
  for (const name of ['Lunch', 'Water', 'Weigh-in']) await page.getByRole('checkbox', { name }).click();
  await expectReadable(page, 'reminders-largest');
});

test('a screen that fails to draw lets the member try again, or go back to the start', async ({ page, request }) => {
  await page.addInitScript(() => {
    const { get } = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format')!;
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        if (sessionStorage.getItem('broken')) throw new Error('Broken for this test.');
        return get!.call(this);
      },
    });
  });
  await openAs(page, await newMember(request), '/settings');
  for (const [way, arrival] of [
    ['Try again', 'Change your profile'],
    ['Go to the start', 'Connect health data'],
  ]) {
    await page.goto('/settings');
    await button(page, /^Targets/).waitFor();
    await page.evaluate(() => sessionStorage.setItem('broken', 'yes'));
    await button(page, /^Targets/).click();
    await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
    await page.evaluate(() => sessionStorage.removeItem('broken'));
    await button(page, way).click();
    await expect(button(page, arrival)).toBeVisible();
  }
});
