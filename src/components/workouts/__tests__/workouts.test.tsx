import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { Vibration } from 'react-native';

import { PROFILE } from '@/db/__tests__/sampleRows';
import { readRow, readRows } from '@/db/rows';
import { shiftDate, weekdayOf } from '@/domain/dates/localDate';
import { FOUR_DAYS, MARCHING, SQUATS } from '@/domain/workouts/__tests__/examples';
import { todayNow } from '@/hooks/today';
import { dismissNotice } from '@/hooks/undo';
import { joinChallenge } from '@/hooks/workouts/challenges';
import { saveWorkoutPlan } from '@/hooks/workouts/plan';
import { finishWorkout, startWorkout, takeWorkoutStep } from '@/hooks/workouts/session';
import { formatDate } from '@/i18n/format';
import { formatPlanDayTitle } from '@/i18n/workoutsFormat';
import { signInForTest } from '@/stores/__tests__/signedIn';
import { subscribeForTest } from '@/stores/__tests__/subscribed';
import { exerciseCatalog } from '@/stores/catalog';

import { ChallengeScreen } from '../ChallengeScreen';
import { ExerciseScreen } from '../ExerciseScreen';
import { PlanScreen } from '../PlanScreen';
import { PreferencesScreen } from '../PreferencesScreen';
import { SessionScreen } from '../SessionScreen';
import { TodaysWorkout } from '../TodaysWorkout';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.useFakeTimers();

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const toggle = (name: string | RegExp) => fireEvent.press(screen.getByRole('checkbox', { name }));
const openedWith = (id: string) => jest.mocked(useLocalSearchParams).mockReturnValue({ id });
const sets = [
  { exercise: MARCHING, amount: 30 },
  { exercise: SQUATS, amount: 10 },
];

beforeEach(() => {
  const withdrawn = { ...SQUATS, id: 'old', archived: true };
  signInForTest({
    rows: [{ kind: 'profile', id: 'profile', data: PROFILE }],
    exercises: [SQUATS, MARCHING, withdrawn],
    challenges: [FOUR_DAYS],
  });
  subscribeForTest();
  dismissNotice();
  jest.clearAllMocks();
});

test('the timer is right after minutes in which no tick ran, and the workout is saved', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  startWorkout({ title: 'Test', sets });
  await render(<SessionScreen />);
  await press('Start timer');
  jest.setSystemTime(Date.now() + 6 * 60_000);
  await act(() => jest.advanceTimersByTime(250));
  expect(screen.getByText('Time: 6:00')).toBeOnTheScreen();
  expect(vibrate).toHaveBeenCalledTimes(1);
  await press('Done, next');
  await press('Skip this exercise');
  expect(readRows('workout_log')).toMatchObject([
    { minutes: 6, kcal: 22, items: [{ exercise_id: 'Marching', amount: 30 }] },
  ]);
});

test('a challenge day counts only when its workout reaches the end', async () => {
  joinChallenge(FOUR_DAYS.id);
  startWorkout({ title: 'Test', sets, challengeDay: { challenge_id: FOUR_DAYS.id, attempt: 1, day: 1 } });
  await render(<SessionScreen />);
  for (const name of ['Start timer', 'Done, next', 'End workout', 'Save and end']) await press(name);
  expect([readRows('workout_log').length, readRows('challenge_day').length]).toEqual([1, 0]);
});

test('a challenge can be joined, left by mistake, and finished', async () => {
  openedWith(FOUR_DAYS.id);
  await render(<ChallengeScreen />);
  for (const name of ['Join this challenge', 'Leave this challenge', 'Undo']) await press(name);
  for (const start of ['Start day 1', 'Start day 2 early', 'Start day 4 early']) {
    await press(start);
    await screen.rerender(<SessionScreen />);
    if (screen.queryByText('Start timer')) await press('Start timer');
    await press('Done, finish');
    await screen.rerender(<ChallengeScreen />);
  }
  expect(screen.getByText('You finished this challenge')).toBeOnTheScreen();
  expect(readRow('challenge_enrollment', FOUR_DAYS.id)?.status).toBe('done');
});

test('the top card offers the challenge day that is due, and then says when the next one is', async () => {
  joinChallenge(FOUR_DAYS.id);
  await render(<TodaysWorkout />);
  await press('Start day 1');
  await act(() => {
    takeWorkoutStep('done');
    finishWorkout(70);
  });
  expect(screen.getByText('Done for today')).toBeOnTheScreen();
  expect(
    screen.getByText(`Your next workout is on ${formatDate(shiftDate(todayNow(), 1), 'long')}.`),
  ).toBeOnTheScreen();
});

test("another day's workout from the plan counts as today's", async () => {
  saveWorkoutPlan({ days_per_week: 7, minutes: 5, focus: ['cardio'], gentle_only: true });
  startWorkout({ title: formatPlanDayTitle(weekdayOf(shiftDate(todayNow(), 1))), sets });
  takeWorkoutStep('done');
  finishWorkout(70);
  await render(<PlanScreen />);
  expect(screen.getByText('Done for today')).toBeOnTheScreen();
});

test('starting a workout never replaces the one under way', async () => {
  startWorkout({ title: 'Earlier', sets });
  openedWith('Squats');
  await render(<ExerciseScreen />);
  await press('Do this exercise');
  expect(screen.getByText(/^Finish or end "Earlier"/)).toBeOnTheScreen();
  expect(router.navigate).not.toHaveBeenCalled();
});

test('a withdrawn exercise still opens, with an icon for its missing picture', async () => {
  openedWith('old');
  await render(<ExerciseScreen />);
  expect(screen.getByText('This exercise is no longer offered.')).toBeOnTheScreen();
  expect(screen.getByTestId('exercise-picture', { includeHiddenElements: true })).not.toBeEmptyElement();
  await act(() => exerciseCatalog.setState({ status: 'offline' }));
  expect(screen.getByText('The exercises need a connection')).toBeOnTheScreen();
});

test('the plan form says when its choices give no exercise', async () => {
  await render(<PreferencesScreen />);
  for (const area of ['Whole body', 'Legs', 'Arms and shoulders']) await toggle(area);
  await press('Save my plan');
  expect(await screen.findByText('Choose at least one thing to work on.')).toBeOnTheScreen();
  await toggle('Legs');
  await press('Save my plan');
  expect(await screen.findByText(/^We have no exercise for these choices/)).toBeOnTheScreen();
  await toggle(/^Gentle exercises only/);
  await press('Save my plan');
  expect(new Set(readRow('workout_plan', 'workout_plan')?.schedule.map((set) => set.exercise_id))).toEqual(
    new Set(['Squats']),
  );
  expect(router.dismissTo).toHaveBeenCalledWith('/workout/plan');
});
