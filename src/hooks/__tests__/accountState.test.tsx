import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { writeRows } from '@/db/rows';
import { signInForTest } from '@/stores/__tests__/signedIn';

import { AccountChangesContext, useChangesInTurn } from '../accountState';
import { useRows } from '../rows';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a screen in front hears of a change at once, and a hidden one a moment later or on its return', async () => {
  signInForTest({ rows: [] });
  let inFront = true;
  const Page = ({ children }: { children: ReactNode }) => (
    <AccountChangesContext value={useChangesInTurn(inFront)}>{children}</AccountChangesContext>
  );
  const { result, rerender } = await renderHook(() => useRows('shopping_staple').length, { wrapper: Page });
  const add = (id: string) => act(() => void writeRows([{ kind: 'shopping_staple', id, data: { name: id } }]));

  await add('salt');
  expect(result.current).toBe(1);
  inFront = false;
  await rerender(undefined);
  await add('oil');
  expect(result.current).toBe(1);
  await act(() => jest.advanceTimersByTime(200));
  expect(result.current).toBe(2);

  await add('rice');
  inFront = true;
  await rerender(undefined);
  expect(result.current).toBe(3);
});
