import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { Text } from '@/components/ui/Text';

import { Rehearsal } from '../Rehearsal';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('each screen is rendered in its turn, past one that fails, with nothing shown and no effect run', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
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
    await act(async () => void jest.advanceTimersByTime(100));
    expect(screen.queryByText(/first|broken|last/, { includeHiddenElements: true })).toBeNull();
  }
  expect([...new Set(rendered.mock.calls.flat())]).toEqual(['first', 'broken', 'last']);
  expect(effect).not.toHaveBeenCalled();
});
