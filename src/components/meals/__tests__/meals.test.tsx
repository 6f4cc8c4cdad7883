import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import { CookScreen } from '@/components/recipe/CookScreen';
import { RecipeScreen } from '@/components/recipe/RecipeScreen';
import { shiftDate } from '@/domain/dates/localDate';
import { todayNow } from '@/hooks/today';
import { dismissNotice } from '@/hooks/undo';
import { signInForTest } from '@/stores/__tests__/signedIn';
import { subscribeForTest } from '@/stores/__tests__/subscribed';
import { useClockStore } from '@/stores/clock';

import { MealsScreen } from '../MealsScreen';
import { plannedDay, SMALL_CATALOG } from './smallCatalog';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const LUNCH = 'Lunch: Barley and leek risotto, 1¼ servings, 500 calories and 45 grams of net carbs.';
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const announced = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockImplementation(() => {});
  jest.mocked(useLocalSearchParams).mockReturnValue({});
  dismissNotice();
  const today = todayNow();
  useClockStore.setState({ today, hour: 12 });
  const body = { sex: 'female', height_cm: 163, weight_start_kg: 76, goal_kg: 76, activity: 'light' } as const;
  const tastes = { disliked_tags: [], disliked_foods: [], diet_flags: [] };
  const birth_date = shiftDate(today, -Math.round(70.5 * 365.25));
  const data = { ...body, ...tastes, birth_date, units: 'metric' as const, health_sync: false, created_at: 1 };
  signInForTest({ recipes: SMALL_CATALOG, rows: [{ kind: 'profile', id: 'profile', data }, plannedDay(today)] });
  subscribeForTest();
});

test('a card reads as one sentence, and its controls name their meal and state', async () => {
  await render(<MealsScreen />);
  expect(screen.getAllByRole('radio')).toHaveLength(7);
  expect(screen.getByRole('radio', { name: /, today$/ })).toBeChecked();
  expect(screen.getByRole('heading', { name: 'Earlier today' })).toBeOnTheScreen();

  await press(`Next meal. ${LUNCH}`);
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/recipe/[id]',
    params: { id: 'risotto', date: todayNow(), meal: 'lunch' },
  });

  await press('More for lunch');
  expect(screen.getByRole('button', { name: 'Hide the options for lunch' })).toBeExpanded();
  expect(screen.getByRole('checkbox', { name: /^Keep this meal/ })).not.toBeChecked();
  await press('Log eaten: lunch');
  expect(screen.getByRole('button', { name: `${LUNCH} Eaten.` })).toBeOnTheScreen();
  expect(announced()).toEqual(['Lunch is logged.']);
});

test('the swap sheet offers labelled buttons, and announces the swap once it has closed', async () => {
  await render(<MealsScreen />);
  await press('Swap lunch');
  expect(screen.getByRole('heading', { name: 'Swap lunch' })).toBeOnTheScreen();
  await press('Tuna salad, 1 serving, Same calories, 29 g less net carbs.');
  expect(await screen.findByRole('button', { name: /Lunch: Tuna salad/ }, { timeout: 30_000 })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Swap lunch' })).toBeNull();
  expect(announced()).toEqual(['Lunch is now Tuna salad.']);
});

test('a device with no voice says so, once', async () => {
  await render(<MealsScreen />);
  await press('Read aloud');
  const { calls } = jest.mocked(Speech.speak).mock;
  expect(calls.map(([line]) => line)).toContain(LUNCH);
  await act(() => calls.forEach(([, options]) => options?.onError?.(new Error('No voice'))));
  expect(announced()).toEqual([expect.stringContaining('could not read aloud')]);
  expect(screen.getByRole('button', { name: 'Read aloud' })).toBeOnTheScreen();
});

test('a recipe has headings, and a refused step in servings is announced', async () => {
  jest.mocked(useLocalSearchParams).mockReturnValue({ id: 'risotto', date: todayNow(), meal: 'lunch' });
  await render(<RecipeScreen />);
  for (const name of ['Barley and leek risotto', 'Ingredients', 'Steps', 'Nutrition for 1¼ servings']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
  await press('Bigger: servings of lunch');
  expect(announced()).toEqual(['With 1½ servings, the day would be 6 g over your carb limit of 174 g.']);
});

test('the cooking view announces each step, and takes the whole recipe when its link has no usable servings', async () => {
  jest.mocked(useLocalSearchParams).mockReturnValue({ id: 'risotto', servings: '-2' });
  await render(<CookScreen />);
  expect(screen.getByText('320 g')).toBeOnTheScreen();
  await press('First step');
  expect(screen.getByRole('heading', { name: 'Step 1 of 2' })).toBeOnTheScreen();
  expect(announced()).toEqual(['Step 1 of 2. Slice the leeks.']);
});

test('Cook less is checked at once, and says that it is planning before what it did', async () => {
  await render(<MealsScreen />);
  await press('Change the plan');
  await fireEvent.press(screen.getByRole('checkbox', { name: /^Cook less/ }));
  expect(screen.getByRole('checkbox', { name: /^Cook less/ })).toBeChecked();
  await screen.findByText(/^Cook less is on/);
  expect(announced()).toEqual(['Planning your meals…', expect.stringMatching(/^Cook less is on/)]);
  await press('Undo');
  expect(screen.getByRole('checkbox', { name: /^Cook less/ })).not.toBeChecked();
});
