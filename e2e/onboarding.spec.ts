import { expect, test, type Page } from '@playwright/test';

import { asUser, goOffline, mailedCode, newEmail, newMember, openAs, PASSWORD } from './support/members';
import { expectReadable } from './support/readability';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const bornYearsAgo = (age: number) => String(new Date().getFullYear() - age);

async function typeBirthDate(page: Page, age: number) {
  await page.getByLabel('Month').fill('1');
  await page.getByLabel('Day').fill('1');
  await page.getByLabel('Year').fill(bornYearsAgo(age));
}

test('acceptance 1: onboarding gives 1,818 calories, and a first plan within 15 taps', async ({ page }) => {
  let taps = 0;
  const tap = async (name: string | RegExp, role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button') => {
    taps++;
    await page.getByRole(role, { name, exact: true }).click();
  };
  await page.goto('/');
  await tap('Create an account');
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${newEmail().toUpperCase()} `);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await tap('Create account');

  await tap('Female', 'radio');
  await typeBirthDate(page, 35);
  await tap('Next');
  await page.getByLabel('Height (cm)').fill('165');
  await page.getByLabel('Current weight (kg)').fill('80');
  await tap('Next');
  await page.getByLabel('Goal weight (kg)').fill('70');
  await tap(/^Moderately active/, 'radio');
  await tap('Next');
  await expect(page.getByText('Step 4 of 5')).toBeVisible();
  await tap('Next');
  await tap('Mushrooms', 'checkbox');
  await tap('Next');

  // (800 + 1,031.25 - 175 - 161) x 1.55 - 500
  await expect(page.getByText('1,818', { exact: true })).toBeVisible();
  await expect(page.getByText('182 g at most')).toBeVisible();
  await expect(page.getByText('about 2,750 ml')).toBeVisible();
  await tap('Continue');
  await expect(page.getByText('This is a test purchase').first()).toBeVisible();
  await tap('Buy Meal plan');
  await expect(page.getByText('of 1,818 calories eaten')).toBeVisible();
  await tap('Meals', 'tab');
  await expect(page.getByRole('button', { name: /^Swap/ })).toHaveCount(4);
  expect(taps).toBeLessThanOrEqual(15);
});

test('onboarding names each mistake, converts units and keeps answers on Back', async ({ page, request }) => {
  const member = await newMember(request, { profile: null, subscriptions: [] });
  await openAs(page, member);
  await button(page, 'Next').click();
  await expect(page.getByRole('main').getByText('Choose female or male.')).toBeVisible();
  await page.getByRole('radio', { name: 'Female' }).click();
  await typeBirthDate(page, 12);
  await button(page, 'Next').click();
  await expect(page.getByRole('main').getByText('The app is for people aged 16 to 100.')).toBeVisible();
  await typeBirthDate(page, 72);
  await button(page, 'Next').click();

  await page.getByLabel('Height (cm)').fill('1,65');
  await page.getByLabel('Current weight (kg)').fill('68,4');
  await button(page, 'Next').click();
  await expect(page.getByRole('main').getByText('Type a number from 100 to 250.')).toBeVisible();
  await page.getByLabel('Height (cm)').fill('165.1');
  await page.getByRole('radio', { name: /^Imperial/ }).click();
  await expect(page.getByLabel('Inches')).toHaveValue('5');
  await expect(page.getByLabel('Current weight (lb)')).toHaveValue('150.8');
  await page.getByLabel('Current weight (lb)').fill('171');
  await button(page, 'Next').click();

  await expect(page.getByText('Step 3 of 5')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('171');
  await page.reload();
  await page.getByLabel('Goal weight (lb)').fill('100');
  await page.getByRole('radio', { name: /^Lightly active/ }).click();
  await button(page, 'Next').click();
  await expect(page.getByTestId('first-problem')).toContainText('The lowest we can plan for is 111.2 lb.');
  await expect(page.getByTestId('first-problem')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Goal weight (lb)').fill('111.2');
  await button(page, 'Back').click();
  await expect(page.getByLabel('Current weight (lb)')).toHaveValue('171');
  for (const step of [2, 3, 4, 5]) {
    await expect(page.getByText(`Step ${step} of 5`)).toBeVisible();
    await button(page, 'Next').click();
  }
  await expect(page.getByText('check with your doctor')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Not now').click();
  await expect(page.getByText('Now 171 lb')).toBeVisible();
  await page.getByRole('tab', { name: 'Meals' }).click();
  await expect(page.getByText('This comes with the Meal plan subscription')).toBeVisible();
});

for (const textSize of ['large', 'largest'] as const) {
  test(`onboarding is readable at ${textSize} text`, async ({ page, request }) => {
    await openAs(page, await newMember(request, { profile: null, subscriptions: [] }), '/', { textSize });
    await page.getByRole('radio', { name: 'Female' }).click();
    await typeBirthDate(page, 72);
    await expectReadable(page, `onboarding-you-${textSize}`);
    await button(page, 'Next').click();
    await page.getByLabel('Height (cm)').fill('165');
    await page.getByLabel('Current weight (kg)').fill('80');
    await expectReadable(page, `onboarding-body-${textSize}`);
    await button(page, 'Next').click();
    await page.getByLabel('Goal weight (kg)').fill('70');
    await page.getByRole('radio', { name: /^Lightly active/ }).click();
    await button(page, 'Next').click();
    await page.getByRole('checkbox', { name: /^Pescatarian/ }).click();
    await button(page, 'Next').click();
    await page.getByRole('checkbox', { name: 'Beets' }).click();
    await expectReadable(page, `onboarding-dislikes-${textSize}`);
    await button(page, 'Next').click();
    await button(page, 'Continue').waitFor();
    await expectReadable(page, `onboarding-targets-${textSize}`);
    await button(page, 'Continue').click();
    await button(page, 'Buy Meal plan').waitFor();
    await expectReadable(page, `paywall-${textSize}`);
  });
}

test('sign-in says what is wrong, keeps what was typed, and opens Today', async ({ page }) => {
  await page.goto('/meals');
  await page.getByLabel('Email').fill('member@example.com');
  await page.getByLabel('Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That email address and password do not match.')).toBeVisible();
  await expectReadable(page, 'sign-in');
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByLabel('Password').press('Enter');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('sign-in without a connection says so', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByLabel('Email').fill('member@example.com');
  await page.getByLabel('Password').fill(PASSWORD);
  await goOffline(page);
  await button(page, 'Sign in').click();
  await expect(page.getByText('There is no connection.')).toBeVisible();
});

for (const way of ['typed', 'pasted'] as const) {
  test(`a ${way} one-time code signs in and sets a new password`, async ({ page, request }) => {
    const member = await newMember(request);
    const { email } = member.account;
    await page.goto('/sign-in');
    await button(page, 'Use a one-time code').click();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await button(page, 'Send the code').click();
    const code = await mailedCode(email);
    await page.getByTestId('otp_input_0').click();
    if (way === 'typed') await page.keyboard.type(code, { delay: 40 });
    else await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
    await page.getByLabel('New password (optional)').fill('three new words');
    if (way === 'pasted') await expectReadable(page, 'code');
    await button(page, 'Sign in').click();
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await expect(await request.post('/api/auth/login', { data: { email, password: 'three new words' } })).toBeOK();
    expect((await request.get('/api/account', asUser(member))).status()).toBe(401);
  });
}
