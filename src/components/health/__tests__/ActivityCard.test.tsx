import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PROFILE } from '@/db/__tests__/sampleRows';
import { readRows } from '@/db/rows';
import { localDateOf } from '@/domain/dates/localDate';
import { dayTotal } from '@/domain/health/readings';
import { checkHealth } from '@/hooks/health/healthSync';
import { signInForTest } from '@/stores/__tests__/signedIn';

import { ActivityCard } from '../ActivityCard';

jest.mock('@/services/health/deviceHealth', () => ({}));

const date = localDateOf(Date.now());
const store = (access, ...readings) => ({ store: 'healthKit', access: async () => access, read: async () => readings });
const signIn = (...rows) =>
  signInForTest({ rows: [{ kind: 'profile', id: 'profile', data: { ...PROFILE, health_sync: true } }, ...rows] });

test('a total that arrives twice counts once, and is not sent again', async () => {
  const { replica } = signIn();
  const source = store('granted', dayTotal('active_kcal', date, 280));
  await checkHealth(source);
  replica.receive(replica.waiting());
  await checkHealth(source);
  await render(<ActivityCard />);
  expect(screen.getByLabelText('Calories burned: 280')).toBeOnTheScreen();
  expect(replica.waiting()).toEqual([]);
});

test("the store's calories already hold our own workout", async () => {
  signIn({ kind: 'workout_log', id: 'walk', data: { date, at: 1, minutes: 20, kcal: 120, items: [], title: 'Walk' } });
  await checkHealth(store('granted', dayTotal('active_kcal', date, 350)));
  await render(<ActivityCard />);
  expect(screen.getByLabelText('Calories burned: 350. About 120 in workouts')).toBeOnTheScreen();
});

test("a phone left in a drawer doesn't undo the one that was carried", async () => {
  const data = { ...dayTotal('steps', date, 6000), source_id: `steps:${date}`, read_by: 'other phone' };
  signIn({ kind: 'health_sample', id: data.source_id, data });
  await checkHealth(store('granted', dayTotal('steps', date, 40)));
  expect(readRows('health_sample')).toMatchObject([{ value: 6000 }]);
});

test.each(['denied', 'unavailable', 'granted'])('with access %s and no data, it links to Settings', async (access) => {
  signIn();
  await checkHealth(store(access, dayTotal('steps', date, 0)));
  await render(<ActivityCard />);
  await fireEvent.press(screen.getByRole('button', { name: 'Connect health data' }));
  expect(router.push).toHaveBeenLastCalledWith('/settings/health');
});
