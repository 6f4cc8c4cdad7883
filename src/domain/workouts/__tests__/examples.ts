import fc from 'fast-check';

import { FOCUS_AREAS, type Challenge, type Exercise } from '../exercise';

export function exerciseOf(id: string, parts: Partial<Exercise> = {}): Exercise {
  const usual = { focus: 'legs', unit: 'reps', default_amount: 10, gentle: true, image_url: null } as const;
  return { id, name: id, description: `How to do ${id}.`, ...usual, published: true, archived: false, ...parts };
}

export const byIdOf = (exercises: Exercise[]) => new Map(exercises.map((exercise) => [exercise.id, exercise]));

/** Day 3 is a rest day. */
export const FOUR_DAYS: Challenge = {
  id: 'four-days',
  title: 'Four days',
  days: 4,
  tasks: [
    { day: 1, exercise_id: 'Squats', amount: 8 },
    { day: 2, exercise_id: 'Marching', amount: 30 },
    { day: 4, exercise_id: 'Squats', amount: 12 },
  ],
  published: true,
  archived: false,
};

export const SQUATS = exerciseOf('Squats', { gentle: false });
export const MARCHING = exerciseOf('Marching', { focus: 'cardio', unit: 'seconds', default_amount: 30 });

export const anyExercises = (mostAmount: number) =>
  fc
    .array(
      fc.record({
        focus: fc.constantFrom(...FOCUS_AREAS),
        unit: fc.constantFrom('reps' as const, 'seconds' as const),
        default_amount: fc.integer({ min: 5, max: mostAmount }),
        gentle: fc.boolean(),
        archived: fc.constantFrom(false, false, false, true),
        published: fc.constantFrom(true, true, true, false),
      }),
      { maxLength: 40, size: 'max' },
    )
    .map((all) => all.map((parts, index) => exerciseOf(`exercise-${index}`, parts)));
