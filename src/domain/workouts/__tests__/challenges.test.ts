import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DATED_KINDS } from '@/domain/sync/rowKinds';

import { completedDayId, joined, standingIn } from '../challenges';
import { byIdOf, FOUR_DAYS, MARCHING, SQUATS } from './examples';

const exercises = byIdOf([SQUATS, MARCHING]);
const enrollment = joined(FOUR_DAYS.id, undefined, '2026-03-10');
const done = (day: number, done_on = '2026-03-10') => ({ challenge_id: FOUR_DAYS.id, attempt: 1, day, done_on });

describe('a challenge', () => {
  it.each([
    [[], 1, '2026-03-10'],
    [[done(1)], 2, '2026-03-11'],
    [[done(1), done(2, '2026-03-20')], 4, '2026-03-22'],
    [[done(2)], 1, '2026-03-10'],
  ])('waits for missed days and keeps its rest days (%#)', (completed, day, dueOn) => {
    expect(standingIn(FOUR_DAYS, enrollment, completed, exercises)).toMatchObject({ next: { day }, dueOn });
  });

  it('counts the days of two devices together, and is done when all are', () => {
    const someDays = fc.shuffledSubarray([1, 2, 4]);
    fc.assert(
      fc.property(someDays, someDays, (phone, tablet) => {
        const rows = new Map([...phone, ...tablet].map((day) => [completedDayId(done(day)), done(day)]));
        const count = new Set([...phone, ...tablet]).size;
        expect(standingIn(FOUR_DAYS, enrollment, [...rows.values()], exercises)).toMatchObject({
          workoutsDone: count,
          status: count === 3 ? 'done' : 'active',
        });
      }),
    );
  });

  it('starts from day 1 when it is left and joined again on the same day', () => {
    const left = { ...enrollment, status: 'left' } as const;
    expect(standingIn(FOUR_DAYS, left, [done(1)], exercises)).toMatchObject({ status: 'open', workoutsDone: 0 });
    const again = joined(FOUR_DAYS.id, left, left.started);
    expect(standingIn(FOUR_DAYS, again, [done(1)], exercises)).toMatchObject({ next: { day: 1 }, attempt: 2 });
  });

  it('rests on a day whose exercises were withdrawn', () => {
    const fewer = byIdOf([SQUATS, { ...MARCHING, archived: true }]);
    expect(standingIn(FOUR_DAYS, enrollment, [done(1)], fewer)).toMatchObject({ next: { day: 4 }, workouts: 2 });
  });

  it('has rows that never age off the device', () => {
    expect(DATED_KINDS.filter((kind) => kind.startsWith('challenge'))).toEqual([]);
  });
});
