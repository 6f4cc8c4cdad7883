import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { minutesFor } from '../effort';
import { FOCUS_AREAS } from '../exercise';
import { firstPreferences, makeWorkoutPlan, weekOf, workoutWeekdays } from '../schedule';
import { workoutRowSchemas, type WorkoutPreferences } from '../workoutRows';
import { anyExercises, byIdOf, exerciseOf } from './examples';

const anyWeekday = fc.integer({ min: 0, max: 6 });
const anyPreferences = fc.record({
  days_per_week: fc.integer({ min: 1, max: 7 }),
  minutes: fc.integer({ min: 5, max: 60 }),
  focus: fc.subarray([...FOCUS_AREAS], { minLength: 1 }),
  gentle_only: fc.boolean(),
});
const LEGS: WorkoutPreferences = { days_per_week: 3, minutes: 5, focus: ['legs'], gentle_only: true };

describe('a plan', () => {
  it('spreads its rest days evenly around the week', () => {
    for (let count = 1; count <= 7; count += 1) {
      for (let first = 0; first < 7; first += 1) {
        const days = workoutWeekdays(count, first);
        const gaps = days.map((day, turn) => (days[(turn + 1) % count] - day + 7) % 7 || 7);
        expect([days[0], new Set(days).size]).toEqual([first, count]);
        expect(Math.max(...gaps) - Math.min(...gaps)).toBeLessThanOrEqual(1);
      }
    }
  });

  it('holds only suitable exercises, never runs over, and can be stored, whatever the catalog', () => {
    fc.assert(
      fc.property(anyPreferences, anyExercises(3600), anyWeekday, (wanted, exercises, first) => {
        const suitable = exercises.filter(
          (e) => e.published && !e.archived && wanted.focus.includes(e.focus) && (e.gentle || !wanted.gentle_only),
        );
        const plan = makeWorkoutPlan(wanted, exercises, first);
        expect(plan !== undefined).toBe(suitable.length > 0);
        if (!plan) return;
        expect(workoutRowSchemas.workout_plan.safeParse(plan).success).toBe(true);
        expect(plan.schedule.every(({ exercise_id }) => byIdOf(suitable).has(exercise_id))).toBe(true);
        const week = weekOf(plan, byIdOf(exercises));
        expect(week.size).toBe(wanted.days_per_week);
        for (const sets of week.values()) expect(minutesFor(sets)).toBeLessThanOrEqual(wanted.minutes);
        expect(makeWorkoutPlan(wanted, exercises.toReversed(), first)).toEqual(plan);
      }),
    );
  });

  it('fills the minutes to within two, with sets of a usual length', () => {
    fc.assert(
      fc.property(anyPreferences, anyExercises(30), (wanted, exercises) => {
        const plan = makeWorkoutPlan(wanted, exercises, 1);
        fc.pre(plan !== undefined);
        for (const sets of weekOf(plan!, byIdOf(exercises)).values()) {
          expect(Math.abs(minutesFor(sets) - wanted.minutes)).toBeLessThanOrEqual(2);
        }
      }),
    );
  });

  it('has every chosen focus area in its first day', () => {
    const exercises = FOCUS_AREAS.flatMap((focus) => [1, 2, 3].map((n) => exerciseOf(`${focus}-${n}`, { focus })));
    const plan = makeWorkoutPlan({ ...LEGS, minutes: 10, focus: [...FOCUS_AREAS] }, exercises, 1)!;
    const monday = weekOf(plan, byIdOf(exercises)).get(1)!;
    expect(new Set(monday.map(({ exercise }) => exercise.focus)).size).toBe(5);
  });

  it('warms up gently and then works harder, every day, unless it keeps to gentle exercises', () => {
    const exercises = [...'abcdefghijklmnopqrst'].map((id, place) => exerciseOf(id, { gentle: place < 14 }));
    const plan = makeWorkoutPlan({ ...LEGS, days_per_week: 5, minutes: 45, gentle_only: false }, exercises, 1)!;
    for (const sets of weekOf(plan, byIdOf(exercises)).values()) {
      expect(sets[0].exercise.gentle).toBe(true);
      expect(sets.filter(({ exercise }) => !exercise.gentle).length).toBeGreaterThan(sets.length / 2);
    }
    expect(new Set(plan.schedule.map(({ exercise_id }) => exercise_id)).size).toBe(exercises.length);
  });

  it('starts out gentle for all but those under 65 who already exercise', () => {
    const members = [firstPreferences(41, 'active'), firstPreferences(41, 'light'), firstPreferences(65, 'active')];
    expect(members.map(({ gentle_only }) => gentle_only)).toEqual([false, true, true]);
  });

  it.each([{ archived: true }, { published: false }, { gentle: false }])(
    'refills only the day whose exercise became %o',
    (change) => {
      const exercises = [...'abcdefghijklmno'].map((id) => exerciseOf(id));
      const plan = makeWorkoutPlan(LEGS, exercises, 1)!;
      const before = weekOf(plan, byIdOf(exercises));
      const after = weekOf(plan, byIdOf([exerciseOf('a', change), ...exercises.slice(1)]));
      expect(after.get(1)!.map(({ exercise }) => exercise.id)).toEqual(['b', 'c', 'd', 'e', 'f']);
      expect([after.get(3), after.get(5)]).toEqual([before.get(3), before.get(5)]);
    },
  );

  it('is empty once no exercise is left', () => {
    expect(weekOf(makeWorkoutPlan(LEGS, [exerciseOf('a')], 1)!, new Map()).size).toBe(0);
  });
});
