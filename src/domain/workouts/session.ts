import { z } from 'zod';

import { instantSchema, localDateOf, localDateSchema } from '@/domain/dates/localDate';

import { estimateKcal, secondsFor, wholeMinutes, type ExerciseSet } from './effort';
import { exerciseSchema } from './exercise';
import { challengeDayKeySchema, type ChallengeDayKey, type WorkoutLog } from './workoutRows';

/** A workout under way. Its time comes from timestamps alone, so it is right after a spell in the background. */
export const workoutSessionSchema = z.object({
  /** Also the id of the log that it becomes. */
  id: z.string(),
  title: z.string(),
  date: localDateSchema,
  at: instantSchema,
  /** Copies, so that a change to the catalog can't disturb it. */
  sets: z.array(z.object({ exercise: exerciseSchema, amount: z.int() })).min(1),
  challengeDay: challengeDayKeySchema.optional(),
  /** An entry for each set passed. */
  outcomes: z.array(z.enum(['done', 'skipped'])),
  /** The time counted up to `runningSince`. */
  countedMs: z.number(),
  /** The latest tap, or null while paused. */
  runningSince: instantSchema.nullable(),
  /** The workout's time when the current set's countdown began. */
  countdownFromMs: z.number().nullable(),
});
export type WorkoutSession = z.infer<typeof workoutSessionSchema>;

export interface WorkoutToStart {
  title: string;
  sets: ExerciseSet[];
  challengeDay?: ChallengeDayKey;
}

/** With no tap for this long after a set should have ended, the phone was put down and forgotten. */
const FORGOTTEN_AFTER_MS = 30 * 60_000;
const MOST_SECONDS = 6 * 3600;

export function beginSession(workout: WorkoutToStart, id: string, now: number): WorkoutSession {
  const clock = { countedMs: 0, runningSince: now, countdownFromMs: null };
  return { ...workout, ...clock, id, date: localDateOf(now), at: now, outcomes: [] };
}

/** Undefined once every set is passed. */
export function currentSet({ sets, outcomes }: WorkoutSession): ExerciseSet | undefined {
  return sets[outcomes.length];
}

export interface TimerReading {
  elapsedMs: number;
  state: 'running' | 'paused' | 'forgotten';
  /** Of the current set's countdown, once that has begun. */
  secondsLeft?: number;
}

export function readTimer(session: WorkoutSession, now: number): TimerReading {
  const { countedMs, runningSince, countdownFromMs } = session;
  const set = currentSet(session);
  const expectedMs = set ? secondsFor(set) * 1000 : 0;
  // A clock that was set back takes no time away.
  const sinceTapMs = runningSince === null ? 0 : Math.max(0, now - runningSince);
  const forgotten = sinceTapMs > expectedMs + FORGOTTEN_AFTER_MS;
  const elapsedMs = countedMs + (forgotten ? expectedMs : sinceTapMs);
  const state = forgotten ? 'forgotten' : runningSince === null ? 'paused' : 'running';
  if (!set || countdownFromMs === null) return { elapsedMs, state };
  return { elapsedMs, state, secondsLeft: Math.max(0, Math.ceil(set.amount - (elapsedMs - countdownFromMs) / 1000)) };
}

export type SessionStep = 'pause' | 'resume' | 'countDown' | 'previous' | WorkoutSession['outcomes'][number];

export function afterStep(session: WorkoutSession, step: SessionStep, now: number): WorkoutSession {
  const countedMs = readTimer(session, now).elapsedMs;
  const running = { ...session, countedMs, runningSince: now };
  if (step === 'resume') return running;
  if (step === 'pause') return { ...running, runningSince: null };
  if (step === 'countDown') return { ...running, countdownFromMs: countedMs };
  const outcomes = step === 'previous' ? session.outcomes.slice(0, -1) : [...session.outcomes, step];
  return { ...running, countdownFromMs: null, outcomes };
}

export function setsDone({ sets, outcomes }: WorkoutSession): ExerciseSet[] {
  return sets.filter((_, place) => outcomes[place] === 'done');
}

/** Undefined when no set was done. */
export function logOf(session: WorkoutSession, weightKg: number, now: number): WorkoutLog | undefined {
  const done = setsDone(session);
  if (done.length === 0) return undefined;
  const minutes = wholeMinutes(Math.min(MOST_SECONDS, readTimer(session, now).elapsedMs / 1000));
  return {
    date: session.date,
    at: session.at,
    title: session.title,
    minutes,
    kcal: estimateKcal(done, minutes * 60, weightKg),
    items: done.map(({ exercise, amount }) => ({ exercise_id: exercise.id, amount })),
  };
}
