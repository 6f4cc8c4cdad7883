import { expect, test, vi } from 'vitest';

import { remembering } from '../remembering';

test('works a result out once, and tells arguments apart', () => {
  const join = vi.fn((...parts: unknown[]) => parts.map((part) => typeof part).join());
  const remembered = remembering(join);
  expect([remembered(1), remembered('1'), remembered(1, 1), remembered(1)]).toEqual([
    'number',
    'string',
    'number,number',
    'number',
  ]);
  expect(join).toHaveBeenCalledTimes(3);
});

test('forgets old results, so that it does not grow for ever', () => {
  const double = vi.fn((value: number) => value * 2);
  const remembered = remembering(double);
  for (let value = 0; value < 5000; value += 1) remembered(value);
  expect(remembered(0)).toBe(0);
  expect(double).toHaveBeenCalledTimes(5001);
});
