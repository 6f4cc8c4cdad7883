import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { estimateKcal } from '../effort';
import { afterStep, beginSession, logOf, readTimer, workoutSessionSchema, type SessionStep } from '../session';
import { workoutRowSchemas } from '../workoutRows';
import { MARCHING, SQUATS } from './examples';

const START = Date.UTC(2026, 2, 10, 12);
const MINUTE = 60_000;
const sets = [
  { exercise: MARCHING, amount: 30 },
  { exercise: SQUATS, amount: 10 },
];
const begun = beginSession({ title: 'Test', sets }, 'id', START);
const anyStep = fc.constantFrom<SessionStep>('pause', 'resume', 'countDown', 'previous', 'done', 'skipped');

describe('the timer', () => {
  it('counts the time that it ran, through any taps and relaunches', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(30 * MINUTE), anyStep)), (taps) => {
        let [session, now, ran, running] = [begun, START, 0, true];
        for (const [wait, step] of taps) {
          now += wait;
          if (running) ran += wait;
          expect(readTimer(session, now).elapsedMs).toBe(ran);
          session = workoutSessionSchema.parse(JSON.parse(JSON.stringify(afterStep(session, step, now))));
          running = step !== 'pause';
        }
        const log = logOf(session, 300, now);
        if (log) expect(workoutRowSchemas.workout_log.safeParse(log).success).toBe(true);
      }),
    );
  });

  it('holds a countdown while paused, and stops it at 0', () => {
    const paused = afterStep(afterStep(begun, 'countDown', START + 5000), 'pause', START + 15_000);
    expect(readTimer(paused, START + 90 * MINUTE)).toEqual({ elapsedMs: 15_000, state: 'paused', secondsLeft: 20 });
    expect(readTimer(afterStep(paused, 'resume', START + MINUTE), START + 5 * MINUTE).secondsLeft).toBe(0);
  });

  it('counts only the set itself when it was left running overnight', () => {
    const morning = START + 900 * MINUTE;
    expect(readTimer(begun, morning)).toEqual({ elapsedMs: MINUTE, state: 'forgotten' });
    expect(logOf(afterStep(begun, 'done', morning), 70, morning)).toMatchObject({ minutes: 1, date: begun.date });
  });

  it('never runs backward when the clock is set back', () => {
    expect(readTimer(afterStep(begun, 'done', START + MINUTE), START - 60 * MINUTE).elapsedMs).toBe(MINUTE);
  });
});

describe('the log', () => {
  it('holds the sets that were done, with METs × kg × hours', () => {
    const passed = afterStep(afterStep(begun, 'skipped', START), 'done', START + 30 * MINUTE);
    expect(logOf(passed, 80, START + 30 * MINUTE)).toMatchObject({
      minutes: 30,
      kcal: 152,
      items: [{ exercise_id: 'Squats', amount: 10 }],
    });
  });

  it('is not made when the only set done was taken back', () => {
    expect(logOf(afterStep(afterStep(begun, 'done', START), 'previous', START), 80, START)).toBeUndefined();
  });

  it('weighs each exercise by its length', () => {
    // 60 seconds at 2.8 METs and 70 at 3.8.
    expect(estimateKcal(sets, 3600, 100)).toBe(334);
  });
});
