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
