import { fireEvent, render, screen } from '@testing-library/react-native';

import { PROFILE } from '@/db/__tests__/sampleRows';
import { readRows } from '@/db/rows';
import { localDateOf } from '@/domain/dates/localDate';
import { signInForTest } from '@/stores/__tests__/signedIn';
import { subscribeForTest } from '@/stores/__tests__/subscribed';

import { CarbsScreen } from '../../carbs/CarbsScreen';
import { AddFoodScreen } from '../../diary/AddFoodScreen';
import { CalorieCard } from '../CalorieCard';
import { TodayScreen } from '../TodayScreen';

jest.mock('@/hooks/support', () => ({ useUnreadReplies: () => 2 }));

const date = localDateOf(Date.now());
const profile = { ...PROFILE, birth_date: `${new Date().getFullYear() - 35}-01-01` };
const rice = {
  date,
  eaten_at: 1,
  meal_type: 'lunch',
  source: 'lookup',
  name: 'Rice',
  grams: 150,
  kcal: 200,
  carbs_g: 44,
  fiber_g: 2,
  protein_g: 4,
  fat_g: 0,
  sugar_g: 0,
  cholesterol_mg: 0,
};

beforeEach(() => {
  signInForTest({
    rows: [
      { kind: 'profile', id: 'profile', data: profile },
      { kind: 'food_log', id: 'rice', data: rice },
    ],
  });
  subscribeForTest();
});

test('Today reads out its figures, its headings and the unread count', async () => {
  await render(<TodayScreen />);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByLabelText('42 g net carbs. That is 44 g carbs, less 2 g fiber.')).toBeOnTheScreen();
  expect(screen.getByText('138 g of carbs left, out of 182 g')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Help, 2 unread replies' })).toBeOnTheScreen();
});

test.each([
  [1999, '181 over, which is still on target'],
  [2001, '183 over'],
])('%i calories against 1,818 reads "%s"', async (kcal, words) => {
  await render(<CalorieCard eaten={kcal} />);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('water is a row a tap, and Take back removes one', async () => {
  await render(<TodayScreen />);
  const takeBack = () => screen.getByRole('button', { name: 'Take back the last drink' });
  expect(takeBack()).toBeDisabled();
  for (const sofar of ['0', '250']) {
    await fireEvent.press(
      screen.getByRole('button', { name: `Add a glass of water. ${sofar} ml of 2,750 ml so far.` }),
    );
  }
  await fireEvent.press(takeBack());
  expect(readRows('water_log')).toMatchObject([{ ml: 250, date }]);
});

test('a diary entry reads as one button, and opens with its meal checked', async () => {
  await render(<CarbsScreen />);
  await fireEvent.press(screen.getByRole('button', { name: 'Edit Rice. 150 g. 200 calories, 42 g net carbs' }));
  expect(screen.getByRole('radio', { name: 'Lunch' })).toBeChecked();
  await fireEvent.press(screen.getByRole('button', { name: 'More: amount of Rice' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(readRows('food_log')).toMatchObject([{ id: 'rice', grams: 160 }]);
});

test('a recent food is logged once, however often it is tapped', async () => {
  await render(<AddFoodScreen />);
  expect(screen.getByLabelText('What did you eat or drink?')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: /^Log Rice/ }));
  await fireEvent.press(screen.getByRole('button', { name: /^Log Rice/ }));
  expect(readRows('food_log')).toHaveLength(2);
});
