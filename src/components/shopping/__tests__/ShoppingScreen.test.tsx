import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Share } from 'react-native';

import { readRows, writeRows } from '@/db/rows';
import { localDateOf } from '@/domain/dates/localDate';
import { recipeOf } from '@/domain/shopping/__tests__/examples';
import type { RowChange } from '@/domain/sync/rowKinds';
import { dismissNotice } from '@/hooks/undo';
import { signInForTest } from '@/stores/__tests__/signedIn';
import { subscribeForTest } from '@/stores/__tests__/subscribed';
import { recipeCatalog } from '@/stores/catalog';

import { ShoppingScreen } from '../ShoppingScreen';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

// Notes every control that is drawn.
const mockDrawn: string[] = [];
jest.mock('@/components/ui/Tappable', () => {
  const { Tappable } = jest.requireActual('@/components/ui/Tappable');
  return {
    Tappable: (props: { label: string }) => {
      mockDrawn.push(props.label);
      return <Tappable {...props} />;
    },
  };
});

const today = localDateOf(Date.now());
const porridge = recipeOf(
  [
    [200, 'g', 'oats', 'grains'],
    [1.5, '', 'pear'],
    [0, '', 'salt', 'pantry'],
  ],
  { title: 'Pear porridge', meal_type: 'breakfast' },
);
const planOf = (servings: number): RowChange => ({
  kind: 'plan_day',
  id: today,
  data: { date: today, slots: [{ meal_type: 'breakfast', recipe_id: porridge.id, servings }] },
});
const profile: RowChange = {
  kind: 'profile',
  id: 'profile',
  data: {
    ...{ sex: 'female', birth_date: '1955-01-01', height_cm: 163, weight_start_kg: 76, goal_kg: 76, activity: 'light' },
    ...{ units: 'metric', disliked_tags: [], disliked_foods: [], diet_flags: [], health_sync: false, created_at: 1 },
  },
};

const box = (name: string) => screen.getByRole('checkbox', { name });
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

async function addItem(text: string) {
  await press('Add item');
  await fireEvent.changeText(screen.getByLabelText('What do you need?'), text);
  await press('Add');
}

beforeEach(async () => {
  signInForTest({ rows: [profile, planOf(1)], recipes: [porridge] });
  subscribeForTest();
  dismissNotice();
  await render(<ShoppingScreen />);
});

test('lines are checkboxes under headings, with their details beside them', async () => {
  expect(screen.getByRole('heading', { name: 'Grains' })).toBeOnTheScreen();
  expect(box('oats 200 g')).not.toBeChecked();
  expect(box('2 pears')).not.toContainElement(screen.getByRole('button', { name: 'Details: pear' }));
  await press('Details: pear');
  expect(screen.getAllByText('1½')).toHaveLength(2);
  expect(screen.getByText('Pear porridge')).toBeOnTheScreen();
});

test.each(['oats 200 g', 'soap'])('a tick on "%s" redraws only its row, the count and the undo bar', async (line) => {
  await addItem('soap');
  mockDrawn.length = 0;
  await fireEvent.press(box(line));
  const others = mockDrawn.filter((label) => !label.includes(line.split(' ')[0]));
  expect(others.filter((label) => !['Hide checked', 'Undo', 'OK'].includes(label))).toEqual([]);
  expect(mockDrawn).toContain(line);
  expect(screen.getByText('1 of 4 checked')).toBeOnTheScreen();
  await press('Undo');
  expect(box(line)).not.toBeChecked();
});

test('a hidden line comes back, still ticked, when the plan needs more of it', async () => {
  await fireEvent.press(box('oats 200 g'));
  await press('Hide checked');
  await fireEvent.press(box('salt, a little'));
  expect(screen.queryByRole('heading', { name: 'Grains' })).toBeNull();
  expect(box('salt, a little')).toBeChecked();

  await act(() => void writeRows([planOf(1.5)]));
  expect(box('oats 300 g')).toBeChecked();
  expect(screen.getByText('Buy 100 g more')).toBeOnTheScreen();
  await press('Bought it: oats, 100 g more');
  expect(screen.getByText('You have enough now')).toBeOnTheScreen();
});

test('an empty item is refused, and typed text is not dropped without a word', async () => {
  await addItem('  ');
  expect(screen.getByText('Type what you need, such as milk.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('What do you need?'), '2 lb carrots');
  expect(screen.getByRole('radio', { name: 'Fruit and vegetables' })).toBeChecked();
  await press('Close');
  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  await press('Add');
  expect(readRows('shopping_item')).toMatchObject([{ name: 'carrots', qty: 2, unit: 'lb', category: 'produce' }]);
});

test("the phone's share sheet gets what is left to buy", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await fireEvent.press(box('2 pears'));
  await press('Share');
  expect(share.mock.calls[0][0].message).toMatch(/\d\n\nGrains\n- oats 200 g\n\nPantry\n- salt, a little$/);
});

test('the printed list keeps what was typed as text', async () => {
  await addItem('<b>soap');
  await press('Print');
  const [{ html }] = jest.mocked(printAsync).mock.calls[0] as [{ html: string }];
  expect(html).toContain('<li>oats 200 g</li>');
  expect(html).toContain('<li>&#60;b&#62;soap</li>');
});

test('without recipes or a connection, it says so and items still work', async () => {
  await act(() => recipeCatalog.setState({ items: [], byId: new Map(), status: 'offline' }));
  await addItem('soap');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(box('soap')).toBeOnTheScreen();
});
