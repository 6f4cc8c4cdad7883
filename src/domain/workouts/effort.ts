import type { Exercise, ExerciseAmount, Focus } from './exercise';

/** An exercise, and how many repetitions or seconds of it to do. */
export interface ExerciseSet {
  exercise: Exercise;
  amount: number;
}

const SECONDS_A_REP = 4;
/** To catch one's breath and get into the next position. */
export const REST_SECONDS = 30;

export function isOffered({ published, archived }: Pick<Exercise, 'published' | 'archived'>): boolean {
  return published && !archived;
}

/** Leaves out exercises that staff have withdrawn. */
export function offeredSets(amounts: readonly ExerciseAmount[], byId: ReadonlyMap<string, Exercise>): ExerciseSet[] {
  return amounts.flatMap(({ exercise_id, amount }) => {
    const exercise = byId.get(exercise_id);
    return exercise && isOffered(exercise) ? [{ exercise, amount }] : [];
  });
}

const secondsEach = ({ unit }: Exercise): number => (unit === 'reps' ? SECONDS_A_REP : 1);

/** With the rest that follows it. */
export function secondsFor({ exercise, amount }: ExerciseSet): number {
  return amount * secondsEach(exercise) + REST_SECONDS;
}

/** The exercise's usual amount, or as much of it as fits. */
export function setWithin(exercise: Exercise, seconds: number): ExerciseSet {
  const most = Math.floor((seconds - REST_SECONDS) / secondsEach(exercise));
  return { exercise, amount: Math.min(exercise.default_amount, most) };
}

export function wholeMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}

/** The last set needs no rest after it. */
export function minutesFor(sets: readonly ExerciseSet[]): number {
  return wholeMinutes(sets.reduce((sum, set) => sum + secondsFor(set), -REST_SECONDS));
}

/** Each different set once, in order, with how often it comes round. */
export function inRounds(sets: readonly ExerciseSet[]): (ExerciseSet & { rounds: number })[] {
  const grouped = new Map<string, ExerciseSet & { rounds: number }>();
  for (const set of sets) {
    const key = `${set.exercise.id}:${set.amount}`;
    grouped.set(key, { ...set, rounds: (grouped.get(key)?.rounds ?? 0) + 1 });
  }
  return [...grouped.values()];
}

// Round figures, rests included. Under 3 METs is light activity, and 3 to 6 is moderate.
const METS: Record<Focus, { gentle: number; usual: number }> = {
  full: { gentle: 2.5, usual: 4 },
  legs: { gentle: 2.8, usual: 3.8 },
  core: { gentle: 2.3, usual: 3 },
  upper: { gentle: 2.3, usual: 3.8 },
  cardio: { gentle: 2.8, usual: 4.5 },
};

/** One MET is 1 kcal for each kilogram of body weight in an hour. The METs are averaged by each set's length. */
export function estimateKcal(sets: readonly ExerciseSet[], seconds: number, weightKg: number): number {
  let planned = 0;
  let metSeconds = 0;
  for (const set of sets) {
    planned += secondsFor(set);
    metSeconds += secondsFor(set) * METS[set.exercise.focus][set.exercise.gentle ? 'gentle' : 'usual'];
  }
  return planned === 0 ? 0 : Math.round(((metSeconds / planned) * weightKg * seconds) / 3600);
}
