import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { setOpenAccount } from '@/db/openAccount';
import { useReminderUpkeep } from '@/hooks/reminders/reminders';
import { signInForTest } from '@/stores/__tests__/signedIn';

import { RemindersScreen } from '../RemindersScreen';

const mockScheduled = new Map();
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  scheduleNotificationAsync: async (request) => mockScheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockScheduled.delete(identifier),
}));

function App() {
  useReminderUpkeep();
  return <RemindersScreen />;
}

const expectTriggers = (triggers) =>
  waitFor(() => expect([...mockScheduled.values()].map(({ trigger }) => trigger)).toMatchObject(triggers), {
    timeout: 20_000,
  });

test('reminders repeat, follow a change of time, and end at sign-out', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  signInForTest();
  await render(<App />);
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Weigh-in' }));
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Lunch' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Later: Lunch' }));
  await expectTriggers([
    { type: 'weekly', weekday: 2, hour: 7, minute: 30 },
    { type: 'daily', hour: 13, minute: 0 },
  ]);
  await act(async () => setOpenAccount(undefined));
  await expectTriggers([]);
});

test('blocked notifications are said plainly', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  signInForTest();
  await render(<App />);
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Water' }));
  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  await expectTriggers([]);
});
