import { shiftDate, type LocalDate } from '@/domain/dates/localDate';

import { offeredSets, type ExerciseSet } from './effort';
import type { Challenge, Exercise } from './exercise';
import type { ChallengeDayKey, CompletedDay, Enrollment } from './workoutRows';

export interface ChallengeDay {
  day: number;
  /** Empty on a rest day. */
  sets: ExerciseSet[];
  done: boolean;
}

interface UnderWay {
  status: 'active';
  attempt: number;
  next: ChallengeDay;
  dueOn: LocalDate;
  lastDoneOn: LocalDate | undefined;
}

export type ChallengeStanding = { days: ChallengeDay[]; workouts: number; workoutsDone: number } & (
  { status: 'open' } | { status: 'done' } | UnderWay
);
export type ActiveStanding = Extract<ChallengeStanding, UnderWay>;

export function completedDayId({ challenge_id, attempt, day }: ChallengeDayKey): string {
  return `${challenge_id}:${attempt}:${day}`;
}

export function joined(challenge_id: string, earlier: Enrollment | undefined, today: LocalDate): Enrollment {
  return { challenge_id, attempt: (earlier?.attempt ?? 0) + 1, started: today, status: 'active' };
}

/** A challenge goes at the member's pace: a missed day waits, and rest days count from the last day done. */
export function standingIn(
  challenge: Challenge,
  enrollment: Enrollment | undefined,
  completed: readonly CompletedDay[],
  exercises: ReadonlyMap<string, Exercise>,
): ChallengeStanding {
  const current = enrollment?.status === 'left' ? undefined : enrollment;
  const doneOn = new Map(
    completed
      .filter(({ challenge_id, attempt }) => challenge_id === challenge.id && attempt === current?.attempt)
      .map(({ day, done_on }) => [day, done_on]),
  );
  const days = Array.from({ length: challenge.days }, (_, index): ChallengeDay => {
    const tasks = challenge.tasks.filter(({ day }) => day === index + 1);
    return { day: index + 1, sets: offeredSets(tasks, exercises), done: doneOn.has(index + 1) };
  });
  const workouts = days.filter(({ sets, done }) => done || sets.length > 0);
  const counts = { days, workouts: workouts.length, workoutsDone: workouts.filter(({ done }) => done).length };
  if (!current) return { ...counts, status: 'open' };

  const next = workouts.find(({ done }) => !done);
  if (!next || current.status === 'done') return { ...counts, status: 'done' };
  const last = workouts[workouts.indexOf(next) - 1];
  const lastDoneOn = last && doneOn.get(last.day);
  const dueOn = lastDoneOn ? shiftDate(lastDoneOn, next.day - last.day) : current.started;
  return { ...counts, status: 'active', attempt: current.attempt, next, dueOn, lastDoneOn };
}
