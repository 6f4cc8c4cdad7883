import { readRow, writeRows } from '@/db/rows';
import { weekdayOf } from '@/domain/dates/localDate';
import type { RowChange } from '@/domain/sync/rowKinds';
import { makeWorkoutPlan, weekOf, type WorkoutWeek } from '@/domain/workouts/schedule';
import type { WorkoutPlan, WorkoutPreferences } from '@/domain/workouts/workoutRows';
import { useExercises } from '@/hooks/catalogData';
import { useRow } from '@/hooks/rows';
import { todayNow } from '@/hooks/today';
import { exerciseCatalog } from '@/stores/catalog';

export function useWorkoutPlan(): { plan: WorkoutPlan; week: WorkoutWeek } | undefined {
  const plan = useRow('workout_plan', 'workout_plan');
  const { byId } = useExercises();
  return plan && { plan, week: weekOf(plan, byId) };
}

/** A first plan starts today, and a changed one keeps its first weekday. Undefined when no exercise suits. */
export function saveWorkoutPlan(preferences: WorkoutPreferences): RowChange[] | undefined {
  const first = readRow('workout_plan', 'workout_plan')?.schedule[0]?.weekday ?? weekdayOf(todayNow());
  const data = makeWorkoutPlan(preferences, exerciseCatalog.getState().items, first);
  return data && writeRows([{ kind: 'workout_plan', id: 'workout_plan', data }]);
}
