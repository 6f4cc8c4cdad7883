import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { plannedDay, SMALL_CATALOG } from '@/components/meals/__tests__/smallCatalog';
import { Text } from '@/components/ui/Text';
import { PROFILE } from '@/db/__tests__/sampleRows';
import { todayNow } from '@/hooks/today';
import { signInForTest } from '@/stores/__tests__/signedIn';
import { subscribeForTest } from '@/stores/__tests__/subscribed';

import { DAILY_SCREENS } from '../dailyScreens';
import { Rehearsal } from '../Rehearsal';

jest.mock('expo-speech', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.useFakeTimers();

const failures = jest.spyOn(console, 'error').mockImplementation(() => {});
const nextTurn = () => act(async () => void jest.advanceTimersByTime(100));

beforeEach(() => failures.mockClear());

test('each screen is rendered in its turn, past one that fails, with nothing shown and no effect run', async () => {
  const rendered = jest.fn();
  const effect = jest.fn();
  const screenCalled = (name: string) =>
    function Rehearsed() {
      rendered(name);
      useEffect(effect, []);
      if (name === 'broken') throw new Error('No data');
      return <Text>{name}</Text>;
    };
  await render(<Rehearsal screens={['first', 'broken', 'last'].map(screenCalled)} />);
  expect(rendered).not.toHaveBeenCalled();

  for (let turn = 0; turn < 4; turn += 1) {
    await nextTurn();
    expect(screen.queryByText(/first|broken|last/, { includeHiddenElements: true })).toBeNull();
  }
  expect([...new Set(rendered.mock.calls.flat())]).toEqual(['first', 'broken', 'last']);
  expect(effect).not.toHaveBeenCalled();
  expect(failures).toHaveBeenCalled();
});

test.each(['with', 'without'])('no daily screen fails for a member %s a plan', async (having) => {
  const plan = having === 'with' ? [plannedDay(todayNow())] : [];
  signInForTest({ recipes: SMALL_CATALOG, rows: [{ kind: 'profile', id: 'profile', data: PROFILE }, ...plan] });
  subscribeForTest();
  await render(<Rehearsal screens={DAILY_SCREENS} />);
  for (let turn = 0; turn <= DAILY_SCREENS.length; turn += 1) await nextTurn();
  expect(failures).not.toHaveBeenCalled();
});
