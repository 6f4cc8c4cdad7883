import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';

import { test as base, expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { recipeOf } from '@/domain/catalog/__tests__/someEntries';

import { asUser, goOffline, goOnline, newMember, openAs, signInAs } from './support/members';
import { expectReadable } from './support/readability';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

// These tests change the catalog, so they have a server of their own, which starts with none.
const test = base.extend<object, { emptyServer: string }>({
  emptyServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const port = await freePort();
      const command = ['--import', 'tsx', 'server/cli.ts', 'demo', '--in-memory', '--empty-catalog'];
      const server = spawn(process.execPath, command, {
        env: { ...process.env, PORT: String(port) },
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      const address = `http://127.0.0.1:${port}`;
      try {
        await expect(async () => expect((await fetch(`${address}/api/health`)).ok).toBe(true)).toPass({
          timeout: 90_000,
          intervals: [250],
        });
        await use(address);
      } finally {
        server.kill();
      }
    },
    { scope: 'worker', timeout: 100_000 },
  ],
  baseURL: ({ emptyServer }, use) => use(emptyServer),
});
test.describe.configure({ mode: 'serial' });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const shown = (page: Page, text: string | RegExp) => page.getByRole('main').getByText(text).first();

async function pickFile(page: Page, buttonName: string, name: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

const importFile = (page: Page, recipes: object[]) =>
  pickFile(
    page,
    'Choose a file',
    'menu.json',
    'application/json',
    Buffer.from(`\ufeff${JSON.stringify({ recipes })}`, 'utf16le'),
  );

async function addIngredient(page: Page, number: number, [qty, unit, name, aisle]: string[]) {
  if (number > 1) await button(page, 'Add an ingredient').click();
  await field(page, `Name, Ingredient ${number}`).fill(name);
  await field(page, `Amount, Ingredient ${number}`).fill(qty);
  await field(page, `Unit, Ingredient ${number}`).fill(unit);
  if (aisle === 'Other') {
    await button(page, `Aisle: Choose, Ingredient ${number}`).click();
    await choose(page, aisle);
  }
  await expect(button(page, `Aisle: ${aisle}, Ingredient ${number}`)).toBeVisible();
}

const OTHER_MEALS = (['breakfast', 'lunch', 'snack'] as const).map((meal_type) =>
  recipeOf({
    id: meal_type,
    title: `House ${meal_type}`,
    meal_type,
    kcal: 250,
    carbs_g: 20,
    protein_g: 20,
    fat_g: 10,
    cholesterol_mg: 10,
  }),
);

test('an editor fills an empty catalog, and a member gets a plan from it', async ({
  page,
  request,
  browser,
  baseURL,
}) => {
  await openAs(page, await signInAs(request, 'editor'));
  await expect(shown(page, 'No recipes yet')).toBeVisible();

  await button(page, 'New recipe').click();
  await field(page, 'Title').fill('Chicken and rice');
  await field(page, 'Author').fill('Test kitchen');
  await choose(page, 'Dinner');
  await field(page, 'Servings').fill('2');
  await addIngredient(page, 1, ['250', 'g', 'chicken breast', 'Meat and fish']);
  await addIngredient(page, 2, ['1/2', 'cup', 'brown rice', 'Grains']);
  await addIngredient(page, 3, ['', '', '2 Tbsp. olive oil', 'Pantry']);
  await addIngredient(page, 4, ['1', 'tsp', 'zzyzx', 'Other']);
  await field(page, 'Steps').fill('1. Simmer the rice.\n2. Fry the chicken in the oil.');
  await button(page, 'Fill in from the ingredients').click();
  await expect(shown(page, /^1 tsp zzyzx\s+Reword/)).toBeVisible();
  await expect(field(page, 'Calories')).toHaveValue(/^4\d\d$/);
  await button(page, 'Remove, Ingredient 4').click();

  await field(page, 'Author').clear();
  await button(page, 'Publish').click();
  await expect(shown(page, /^Author: Name the author/)).toBeVisible();
  await expect(shown(page, /^Publishing adds these/)).toBeVisible();
  await expectReadable(page, 'catalog-recipe');
  await field(page, 'Author').fill('Test kitchen');
  await expect(page.getByText(/Name the author/)).toHaveCount(0);
  await button(page, 'Publish').click();
  await expect(button(page, /^Chicken and rice\. Published/)).toBeVisible();
  await expect(page.getByText('Not saved yet')).toHaveCount(0);

  await button(page, 'New recipe').click();
  await expect(field(page, 'Author')).toHaveValue('Test kitchen');
  await button(page, 'Back').click();

  await button(page, 'Coverage').click();
  await expect(shown(page, 'No week fits in 42 of the 42 cases tried.')).toBeVisible();
  await expect(shown(page, '0 breakfasts · 0 lunches · 1 dinner · 0 snacks')).toBeVisible();
  await expect(shown(page, 'Breakfast: no published recipe suits this diet.')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Import and export').click();
  await importFile(page, [OTHER_MEALS[0], { ...OTHER_MEALS[1], kcal: 25 }]);
  await expect(shown(page, /^Recipe 2, "House lunch", kcal: .* about 250 calories/)).toBeVisible();
  await importFile(page, OTHER_MEALS);
  await expect(shown(page, 'New: 3. Replaced: 0. Unchanged: 0.')).toBeVisible();
  await button(page, 'Import now').click();
  await expect(shown(page, /^Imported$/)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export the catalog').click();
  const { recipes } = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  expect(recipes).toHaveLength(4);
  expect(recipes).toContainEqual(
    expect.objectContaining({ tags: ['poultry'], steps: ['Simmer the rice.', 'Fry the chicken in the oil.'] }),
  );

  const phone = await browser.newPage({ baseURL });
  await openAs(phone, await newMember(request), '/meals');
  for (const title of ['House breakfast', 'House lunch', 'Chicken and rice', 'House snack'])
    await expect(phone.getByText(title).first()).toBeVisible();
  await phone.close();
});

test('typing and a photo outlast a lost connection and a relaunch', async ({ page, request }) => {
  const editor = await signInAs(request, 'editor');
  const photo = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  await openAs(page, editor, '/staff/catalog');
  await choose(page, 'Exercises');
  await button(page, 'New exercise').click();
  await field(page, 'Name').fill('Heel raises');
  await choose(page, 'Legs');
  await field(page, 'Usual amount').fill('12');
  await field(page, 'Description').fill('Hold a counter and rise onto your toes.');

  await goOffline(page);
  await pickFile(page, 'Choose a photo', 'heels.jpg', 'image/jpeg', photo);
  await expect(shown(page, /^Sending/)).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, /no connection.*kept on this device/)).toBeVisible();
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Heel raises');
  await expect(shown(page, /^Sending/)).toBeVisible();

  await goOnline(page);
  await expect(shown(page, /^Sending/)).toBeHidden();
  await button(page, 'Publish').click();
  await expect(page.getByTestId('notice').last()).toContainText('“Heel raises” is published.');
  const { exercises } = await (await request.get('/api/exercises', asUser(editor))).json();
  await expect(await request.get(exercises[0].image_url)).toBeOK();

  await choose(page, 'Challenges');
  await button(page, 'New challenge').click();
  await field(page, 'Title').fill('First week');
  await field(page, 'Days').fill('7');
  await button(page, 'Add a task').click();
  await button(page, 'Exercise: Choose, Task 1').click();
  await choose(page, 'Heel raises');
  await expect(field(page, 'Repetitions, Task 1')).toHaveValue('12');
  await button(page, 'Publish').click();
  await expect(button(page, 'First week. Published · 7 days')).toBeVisible();
  await expect(page.getByText('Not saved yet')).toHaveCount(0);
});

test('an editor searches, meets a change made meanwhile, deletes and restores, in the largest text', async ({
  page,
  request,
}) => {
  const editor = await signInAs(request, 'editor');
  const soup = recipeOf({ id: 'soup', title: 'Crème soup' });
  const put = (changes: object, version: number) =>
    request.put(`/api/catalog/recipes/soup?version=${version}`, { ...asUser(editor), data: { ...soup, ...changes } });
  await put({}, 0);
  await openAs(page, editor, '/staff/catalog', { textSize: 'largest' });
  await page.getByLabel('Search').fill('CREME ');
  await expect(shown(page, /^1 recipe$/)).toBeVisible();
  await expectReadable(page, 'catalog-list-largest');
  await button(page, /^Crème soup/).click();

  await field(page, 'Title').fill('Crème soup, mine');
  await put({ title: 'Crème soup, theirs' }, 1);
  await button(page, 'Save changes').click();
  await expect(shown(page, /was changed after you opened it/)).toBeVisible();
  await expectReadable(page, 'catalog-conflict-largest');
  await button(page, 'Save mine over theirs').click();
  await button(page, /^Crème soup, mine\. Published/).click();

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await choose(page, 'Deleted');
  await button(page, /^Crème soup, mine\. Deleted/).click();
  await button(page, 'Save draft').click();
  await choose(page, 'Drafts');
  await expect(button(page, /^Crème soup, mine\. Draft/)).toBeVisible();
});
