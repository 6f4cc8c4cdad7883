import type { Exercise } from '@/domain/workouts/exercise';
import type { WorkoutLog } from '@/domain/workouts/workoutRows';

import { t } from '.';
import { formatCalories, formatNumber } from './format';

export function formatMinutes(minutes: number): string {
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
