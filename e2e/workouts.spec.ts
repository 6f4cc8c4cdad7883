import { expect, test, type Page } from '@playwright/test';

import { localDateOf } from '@/domain/dates/localDate';
import type { RowChange } from '@/domain/sync/rowKinds';

import { sampleExercises } from '../server/samples/workouts';
import { asUser, goOffline, goOnline, newMember, openAs } from './support/members';
import { expectReadable } from './support/readability';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });

/** Each day of the chair challenge has three exercises, of which the first is timed. */
async function doChairDay(page: Page, day: number) {
  await button(page, `Start day ${day}`).click();
  for (const name of ['Start timer', 'Done, next', 'Done, next', 'Done, finish']) await button(page, name).click();
  await expect(page.getByText(/^Your workout is saved/)).toBeVisible();
  await button(page, /^Done$/).click();
}

test('acceptance 8: with the general subscription only, Workouts shows the paywall for its own', async ({
  page,
  request,
}) => {
  await openAs(page, await newMember(request, { subscriptions: ['general'] }));
  await page.getByRole('tab', { name: 'Workouts' }).click();
  await expect(page.getByText('Workouts have their own subscription')).toBeVisible();
  await expect(button(page, 'Buy Workouts')).toBeVisible();
  await expect(button(page, 'Buy Meal plan')).toBeHidden();
  await expect(heading(page, 'Challenges')).toBeHidden();

  await page.goto('/workout/exercise/squats');
  await expect(button(page, 'Buy Workouts')).toBeVisible();
  await expect(heading(page, 'How to do it')).toBeHidden();
  await button(page, 'Buy Workouts').click();
  await expect(heading(page, 'How to do it')).toBeVisible();
});

test('every sample exercise has a picture, and the list can keep to gentle ones', async ({ page, request }) => {
  const member = await newMember(request);
  const { exercises } = await (await request.get('/api/exercises', asUser(member))).json();
  for (const { id } of sampleExercises()) {
    await expect(await request.get(exercises.find((exercise) => exercise.id === id).image_url)).toBeOK();
  }

  await openAs(page, member, '/workout/exercises');
  await expect(button(page, /^Squats/)).toBeVisible();
  await page.getByRole('checkbox', { name: /^Gentle exercises only/ }).click();
  await expect(button(page, /^Squats/)).toBeHidden();
  await expectReadable(page, 'exercises');
  await button(page, /^Sit to stand/).click();
  await expect(page.getByTestId('exercise-picture').last().locator('img')).toHaveJSProperty('naturalWidth', 768);
  await expectReadable(page, 'exercise');
});

test('a plan gives a workout whose timer outlives a relaunch, and whose log shows in Progress', async ({
  page,
  request,
}) => {
  // Noon yesterday: never ahead of the server's clock, and far from midnight.
  const start = new Date(Date.now() - 86_400_000).setHours(12);
  await page.clock.setFixedTime(start);
  await openAs(page, await newMember(request), '/workouts');
  await button(page, 'Make my plan').click();
  await page.getByRole('radio', { name: '20' }).click();
  await page.getByRole('checkbox', { name: 'Heart and stamina' }).click();
  await expectReadable(page, 'workout-preferences');
  await button(page, 'Save my plan').click();
  await expect(heading(page, 'My plan')).toBeVisible();
  await expect(page.getByText('8 exercises in rounds, about 20 minutes').filter({ visible: true })).toHaveCount(3);
  await expect(page.getByText('Rest day', { exact: true })).toHaveCount(4);
  await expectReadable(page, 'workout-plan');

  await button(page, 'Start workout').click();
  await button(page, 'Start timer').click();
  await page.clock.setFixedTime(start + 10_000);
  await expect(page.getByText('0:20 left')).toBeVisible();
  await expectReadable(page, 'workout-session');

  await page.clock.setFixedTime(start + 12 * 60_000);
  await page.goto('/workouts');
  await button(page, 'Continue workout').click();
  await expect(page.getByText('Time: 12:00')).toBeVisible();
  await expect(page.getByText('Time is up').first()).toBeVisible();
  await button(page, 'Done, next').click();
  await button(page, 'End workout').click();
  await button(page, 'Save and end').click();
  // 2.5 METs × 76 kg × 0.2 hours.
  await expect(page.getByText('Your workout is saved: 12 minutes and about 38 calories.').first()).toBeVisible();
  await button(page, /^Done$/).click();
  await expect(heading(page, 'Done for today')).toBeVisible();
  await expectReadable(page, 'workouts');
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByText('1 workout: 12 minutes and about 38 calories.')).toBeVisible();
});

test('challenge days done on two devices both survive', async ({ page, browser, request }) => {
  const member = await newMember(request);
  const otherProfile = await browser.newContext();
  const other = await otherProfile.newPage();
  await openAs(page, member, '/workouts');
  await button(page, /^A week in your chair/).click();
  await button(page, 'Join this challenge').click();
  await expect(async () => {
    await openAs(other, member, '/workout/challenge/chair-week');
    await expect(button(other, 'Start day 1')).toBeVisible({ timeout: 4000 });
  }).toPass();

  // The device that did less writes last, which would undo day 2 if the days were one list.
  await goOffline(other);
  await doChairDay(page, 1);
  await doChairDay(page, 2);
  await expectReadable(page, 'challenge');
  await doChairDay(other, 1);
  await expect(other.getByText('1 of 6 workouts done')).toBeVisible();
  await goOnline(other);
  await expect(other.getByText('2 of 6 workouts done')).toBeVisible();
  await page.reload();
  await expect(page.getByText('2 of 6 workouts done')).toBeVisible();
  await otherProfile.close();
});

test('workouts are readable at the largest text', async ({ page, request }) => {
  const data = { challenge_id: 'chair-week', attempt: 1, started: localDateOf(Date.now()), status: 'active' } as const;
  const rows: RowChange[] = [{ kind: 'challenge_enrollment', id: 'chair-week', data }];
  await openAs(page, await newMember(request, { rows }), '/workouts', { textSize: 'largest' });
  await expect(heading(page, 'Challenges')).toBeVisible();
  await expectReadable(page, 'workouts-largest');
  await button(page, 'Make my plan').click();
  await expectReadable(page, 'workout-preferences-largest');
  await button(page, 'Save my plan').click();
  await expect(heading(page, /^My plan/)).toBeVisible();
  await expectReadable(page, 'workout-plan-largest');
  await page.goto('/workout/challenge/chair-week');
  await button(page, 'See every day').click();
  await expectReadable(page, 'challenge-largest');
  await button(page, 'Start day 1').click();
  await button(page, 'Start timer').click();
  await expectReadable(page, 'workout-session-largest');
});
