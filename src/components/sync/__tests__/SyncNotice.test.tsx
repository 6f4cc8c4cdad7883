import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { acknowledgeAll, replyWith, TODAY } from '@/db/__tests__/localDevice';
import { food, water } from '@/db/__tests__/sampleRows';
import { readRows, writeRows } from '@/db/rows';
import type { RowChange } from '@/domain/sync/rowKinds';
import { signInForTest } from '@/stores/__tests__/signedIn';

import { SyncNotice } from '../SyncNotice';

const write = (...changes: RowChange[]) => act(async () => void writeRows(changes));
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('says nothing of a change that is sent promptly, and one unchanging line for those that wait', async () => {
  jest.useFakeTimers();
  const { replica } = signInForTest();
  await render(<SyncNotice />);
  await write(water('a', TODAY));
  expect(screen.toJSON()).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(5000));
  const line = JSON.stringify(screen.toJSON());
  expect(line).toContain('waiting to be sent');
  await write(water('b', TODAY));
  expect(JSON.stringify(screen.toJSON())).toBe(line);

  await act(async () => acknowledgeAll(replica));
  expect(screen.toJSON()).toBeNull();
});

it('shows a failed save until one succeeds', async () => {
  const { storage, store } = signInForTest();
  await store.save();
  await render(<SyncNotice />);
  storage.writesLeft = 0;
  await write(water('a', TODAY));
  expect(await screen.findByText(/could not save your latest changes/)).toBeOnTheScreen();

  storage.writesLeft = Infinity;
  await press('Try again');
  await act(() => store.save());
  expect(screen.toJSON()).toBeNull();
});

it('says so when a change breaks its schema', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  signInForTest();
  await render(<SyncNotice />);
  await write(water('a', TODAY, 5));
  expect(screen.getByText(/last change could not be saved/)).toBeOnTheScreen();
  await press('OK');
  expect(screen.toJSON()).toBeNull();
});

it('names a rejected change and lets the member discard it', async () => {
  const { replica } = signInForTest();
  writeRows([food('a', TODAY, 'Lentil soup')]);
  replica.acceptReply(replica.waiting(), replyWith({ results: [{ status: 'rejected', reason: 'invalid' }] }));
  await render(<SyncNotice />);
  expect(screen.getByText('1 change could not be saved to your account.')).toBeOnTheScreen();

  await press('Review');
  expect(screen.getByText('Tuesday, March 10')).toBeOnTheScreen();
  await press('Discard: Lentil soup');
  expect(readRows('food_log')).toEqual([]);
  await press('Close');
  expect(screen.toJSON()).toBeNull();
});
