import type { Weekday } from '@/domain/dates/localDate';
import type { ChallengeStanding } from '@/domain/workouts/challenges';
import { inRounds, minutesFor, type ExerciseSet } from '@/domain/workouts/effort';
import type { Exercise } from '@/domain/workouts/exercise';
import type { WorkoutLog, WorkoutPreferences } from '@/domain/workouts/workoutRows';

import { t } from '.';
import { formatCalories, formatNumber, formatWeekday } from './format';

function formatMinutes(minutes: number): string {
  return t('workouts.amount.minutes', { count: minutes, amount: formatNumber(minutes) });
}

/** "10 times", "45 seconds" or "2 minutes". */
export function formatExerciseAmount(amount: number, unit: Exercise['unit']): string {
  if (unit === 'seconds' && amount % 60 === 0) return formatMinutes(amount / 60);
  return t(`workouts.amount.${unit}`, { count: amount });
}

export function formatEffort({ minutes, kcal }: Pick<WorkoutLog, 'minutes' | 'kcal'>): string {
  return t('workouts.amount.effort', { minutes: formatMinutes(minutes), calories: formatCalories(kcal) });
}

/** "12:05". */
export function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function withGentle(about: string, { gentle }: Exercise): string {
  return gentle ? t('workouts.exercises.gentle', { about }) : about;
}

/** "4 exercises, about 15 minutes". */
export function formatOutline(sets: readonly ExerciseSet[]): string {
  const count = inRounds(sets).length;
  return t(count < sets.length ? 'workouts.amount.outlineRounds' : 'workouts.amount.outline', {
    count,
    minutes: formatMinutes(minutesFor(sets)),
  });
}

export function formatPlanSummary({ days_per_week, minutes }: WorkoutPreferences): string {
  return t('workouts.plan.summary', { count: days_per_week, minutes: formatMinutes(minutes) });
}

export function formatPlanDayTitle(weekday: Weekday): string {
  return t('workouts.plan.sessionTitle', { weekday: formatWeekday(weekday) });
}

/** "14 days" before joining, "3 of 10 workouts done" on the way, then "Finished". */
export function formatStanding({ status, days, workouts, workoutsDone }: ChallengeStanding): string {
  if (status === 'open') return t('workouts.challenge.length', { count: days.length });
  if (status === 'done') return t('workouts.challenge.finished');
  return t('workouts.challenge.progress', { done: workoutsDone, total: workouts });
}
