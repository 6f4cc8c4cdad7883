import { fireEvent, render, screen } from '@testing-library/react-native';
import { useNavigation } from 'expo-router';

import { food, PROFILE, water, weight } from '@/db/__tests__/sampleRows';
import { readRow, readRows, writeRows } from '@/db/rows';
import { shiftDate } from '@/domain/dates/localDate';
import type { Profile } from '@/domain/profile/profile';
import type { RowChange } from '@/domain/sync/rowKinds';
import { readTargets } from '@/hooks/profile';
import { todayNow } from '@/hooks/today';
import { dismissNotice } from '@/hooks/undo';
import { signInForTest } from '@/stores/__tests__/signedIn';
import { subscribeForTest } from '@/stores/__tests__/subscribed';

import { LogWeightScreen } from '../LogWeightScreen';
import { ProgressScreen } from '../ProgressScreen';

// Jest has no dynamic import, so the real plot is loaded at once.
jest.mock('../LazyPlot', () => ({ LazyPlot: jest.requireActual('../Plot').Plot }));
jest.mock('@/hooks/support', () => ({ useUnreadReplies: () => 0 }));
jest.useFakeTimers();

const daysAgo = (days: number) => shiftDate(todayNow(), -days);
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const type = (text: string) => fireEvent.changeText(screen.getByLabelText(/^Weight in/), text);

function signIn(rows: RowChange[], profile: Partial<Profile> = {}) {
  signInForTest({ rows: [{ kind: 'profile', id: 'profile', data: { ...PROFILE, ...profile } }, ...rows] });
  subscribeForTest();
  dismissNotice();
  jest.clearAllMocks();
}

test('each chart has its sentence, in the units of the member, and is drawn once it has a width', async () => {
  const foods = [food('a', daysAgo(3)), food('b', daysAgo(3)), food('c', daysAgo(0))];
  signIn([weight(daysAgo(4), 80), weight(daysAgo(0), 79), water('w', daysAgo(0), 500), ...foods], {
    units: 'imperial',
  });
  await render(<ProgressScreen />);
  expect(screen.getByText(/^Down 2.2 lb, from 176.4 lb/)).toBeOnTheScreen();
  expect(screen.getByText('Your goal: 154.3 lb')).toBeOnTheScreen();
  expect(screen.getByText(/^You had 625 calories on one earlier day. Today so far: 312 calories.$/)).toBeOnTheScreen();
  expect(screen.getByText(/^57 of \d+ g$/)).toBeOnTheScreen();
  expect(screen.getByText('Today so far: 17 fl oz.')).toBeOnTheScreen();

  const plots = screen.getAllByTestId('plot', { includeHiddenElements: true });
  expect(plots).toHaveLength(3);
  for (const plot of plots) {
    await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 260 } } });
    expect(plot).not.toBeEmptyElement();
  }
});

test('90 days of bars are drawn as one shape', async () => {
  signIn(Array.from({ length: 90 }, (_, ago) => water(`w${ago}`, daysAgo(ago), 500 + ago)));
  await render(<ProgressScreen />);
  await fireEvent.press(screen.getByRole('radio', { name: '90 days' }));
  const plot = screen.getByTestId('plot', { includeHiddenElements: true });
  await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 270 } } });
  const outlines = plot.queryAll(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d as string);
  expect(outlines.some((outline) => outline.split('L').length > 2 * 90)).toBe(true);
});

test('a saved workout can be deleted and brought back', async () => {
  const data = { date: daysAgo(1), at: 0, minutes: 20, kcal: 70, items: [{ exercise_id: 'withdrawn', amount: 5 }] };
  signIn([{ kind: 'workout_log', id: 'w', data }]);
  await render(<ProgressScreen />);
  await press('See each workout');
  await press(/^Delete the workout/);
  expect(screen.getByText('No workouts are saved for these days.')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('1 workout: 20 minutes and about 70 calories.')).toBeOnTheScreen();
});

test('a weight that moves the targets says so, and Undo restores the very same targets', async () => {
  signIn([]);
  const before = readTargets(PROFILE);
  writeRows([{ kind: 'targets', id: 'targets', data: before }, weight(daysAgo(1), 79.4)]);
  await render(<LogWeightScreen />);
  await type('77,5 kg');
  await press('Save weight');
  expect(useNavigation().dispatch).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/^Saved 77.5 kg for today. Your daily targets are now/)).toBeOnTheScreen();
  writeRows([{ kind: 'targets', id: 'targets', data: readTargets(PROFILE) }]);
  await press('Undo');
  expect(readRow('weight_log', daysAgo(0))).toBeUndefined();
  expect(readTargets(PROFILE)).toMatchObject(before);
});

test('reaching the goal explains why the calorie target goes up', async () => {
  signIn([weight(daysAgo(1), 71)]);
  await render(<LogWeightScreen />);
  await type('69.9');
  await press('Save weight');
  expect(screen.getByText(/You have reached your goal weight.* Your daily targets are now/)).toBeOnTheScreen();
});

test('a weight for an earlier day lands on that day, and a bad one stays in the field', async () => {
  signIn([weight(daysAgo(0), 80)]);
  await render(<LogWeightScreen />);
  await type('8o');
  await press('Save weight');
  expect(screen.getByText(/^Use digits only/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('8o')).toBeOnTheScreen();
  await type('85');
  await press(/earlier|before/i);
  await press('Save weight');
  expect(readRows('weight_log').map(({ kg }) => kg)).toEqual([85, 80]);
  expect(screen.queryByText(/targets are now/)).toBeNull();
});

test('a weight in pounds that is saved again does not drift', async () => {
  signIn([weight(daysAgo(0), 77.56)], { units: 'imperial' });
  await render(<LogWeightScreen />);
  expect(screen.getByDisplayValue('171')).toBeOnTheScreen();
  await press('Save weight');
  expect(readRows('weight_log')).toMatchObject([{ kg: 77.56 }]);
});
