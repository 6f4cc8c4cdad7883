import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { writeRows } from '@/db/rows';
import { signInForTest } from '@/stores/__tests__/signedIn';

import { AccountChangesContext, useChangesInTurn } from '../accountState';
import { useRows } from '../rows';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a screen in front hears of a change at once, and a hidden one a moment later', async () => {
  signInForTest({ rows: [] });
  let inFront = true;
  const isInFront = () => inFront;
  const Page = ({ children }: { children: ReactNode }) => (
    <AccountChangesContext value={useChangesInTurn(isInFront)}>{children}</AccountChangesContext>
  );
  const { result } = await renderHook(() => useRows('shopping_staple').length, { wrapper: Page });
  const add = (id: string) => act(() => void writeRows([{ kind: 'shopping_staple', id, data: { name: id } }]));

  await add('salt');
  expect(result.current).toBe(1);
  inFront = false;
  await add('oil');
  expect(result.current).toBe(1);
  await act(() => jest.advanceTimersByTime(50));
  expect(result.current).toBe(2);
});
