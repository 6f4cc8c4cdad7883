import { expect, test, type Page } from '@playwright/test';

import { visit } from './mealsKitchen';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).first();

test("at the phone's largest text size, 3.6 times, meals can still be swapped, logged and shopped for", async ({
  page,
  request,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * 3.6) } });
  await visit(page, request);
  await expect(button(page, 'Swap lunch').getByText('Swap')).toHaveCSS('font-size', '60px');

  await button(page, 'Swap lunch').click();
  await page.getByTestId('choice').first().click();
  await button(page, 'Undo').click();
  await button(page, 'Log eaten: breakfast').click();
  await button(page, 'Shopping list').click();
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await button(page, 'Back').click();
  await button(page, 'Help').click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('Hello');
  await button(page, 'Send').click();
  await expect(page.getByText('Sent', { exact: true })).toBeAttached();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('a double tap on Swap opens the list and chooses nothing', async ({ page, request }) => {
  await visit(page, request);
  const swap = button(page, 'Swap breakfast');
  await swap.hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.getByTestId('choice').first().hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('notice')).toHaveCount(0);
});
