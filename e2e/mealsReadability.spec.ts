import { expect, test } from '@playwright/test';

import { cakeEatenOn, plannedDay } from '@/components/meals/__tests__/smallCatalog';

import {
  button,
  card,
  dayTile,
  openRecipe,
  TUESDAY,
  visit,
  visitSmallKitchen,
  visitWithStarchyWednesday,
} from './mealsKitchen';
import { expectReadable } from './support/readability';

for (const textSize of ['large', 'largest'] as const) {
  test(`Meals, Swap, Recipe, cooking and the week are readable in ${textSize} text`, async ({ page, request }) => {
    await visit(page, request, { textSize, at: `${TUESDAY}T12:00` });
    await button(page, 'Log eaten: breakfast').click();
    await button(page, 'OK').click();
    await button(page, 'More for dinner').click();
    await button(page, 'All figures').click();
    await button(page, 'Change the plan').click();
    await expectReadable(page, `meals-${textSize}`);

    await button(page, 'Swap lunch').click();
    await expectReadable(page, `swap-${textSize}`);
    await button(page, 'Close').click();

    await openRecipe(page, 'lunch');
    await expect(button(page, 'Start cooking')).toBeVisible();
    await expectReadable(page, `recipe-${textSize}`);

    await button(page, 'Start cooking').click();
    await button(page, 'First step').click();
    await button(page, 'Ingredients').click();
    await expectReadable(page, `cook-${textSize}`);

    await page.goto('/week');
    await expect(page.getByTestId(`day-${TUESDAY}`)).toBeVisible();
    await expectReadable(page, `week-${textSize}`);
  });

  test(`a small phone opens on the next dish and the first swap in ${textSize} text`, async ({ page, request }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await visitSmallKitchen(page, request, { textSize, at: `${TUESDAY}T12:00` });
    await expect(card(page, 'lunch').getByText('Barley and leek risotto')).toBeInViewport({ ratio: 0.5 });
    await button(page, 'Swap lunch').click();
    await expect(page.getByTestId('choice').first()).toBeInViewport({ ratio: 0.5 });
  });

  test(`a day that needs attention and its sheets are readable in ${textSize} text`, async ({ page, request }) => {
    await visitWithStarchyWednesday(page, request, { textSize, rows: [plannedDay(TUESDAY), cakeEatenOn(TUESDAY)] });
    await button(page, 'Fit the rest of today').click();
    await expectReadable(page, `rest-${textSize}`);
    await button(page, 'Close').click();

    await button(page, 'Change the plan').click();
    await button(page, 'Copy this day').click();
    await expectReadable(page, `copy-${textSize}`);
    await button(page, 'Close').click();

    await button(page, 'Text size').click();
    await expectReadable(page, `text-size-${textSize}`);
    await button(page, 'Close').click();

    if (textSize === 'largest') await page.getByRole('button', { name: 'Show the week' }).click();
    await dayTile(page, 'Wednesday').click();
    await button(page, 'Get closer').click();
    await expectReadable(page, `closer-${textSize}`);
    await button(page, 'Close').click();
    await expectReadable(page, `adjust-${textSize}`);
  });
}
