import { readRow, writeRows } from '@/db/rows';
import { weekdayOf } from '@/domain/dates/localDate';
import type { RowChange } from '@/domain/sync/rowKinds';
import { makeWorkoutPlan, weekdaysFrom, weekOf, type WorkoutWeek } from '@/domain/workouts/schedule';
import type { WorkoutPlan, WorkoutPreferences } from '@/domain/workouts/workoutRows';
import { useExercises } from '@/hooks/catalogData';
import { useRow, useRowsOn } from '@/hooks/rows';
import { todayNow, useToday } from '@/hooks/today';
import { formatPlanDayTitle } from '@/i18n/workoutsFormat';
import { exerciseCatalog } from '@/stores/catalog';

export function useWorkoutPlan(): { plan: WorkoutPlan; week: WorkoutWeek } | undefined {
  const plan = useRow('workout_plan', 'workout_plan');
  const { byId } = useExercises();
  return plan && { plan, week: weekOf(plan, byId) };
}

/** Any day's workout counts, since the plan lets a member do them in another order. */
export function useIsPlanDoneToday(): boolean {
  const titles = weekdaysFrom(0).map(formatPlanDayTitle);
  return useRowsOn('workout_log', useToday()).some(({ title }) => title !== undefined && titles.includes(title));
}

/** A first plan starts today, and a changed one keeps its first weekday. Undefined when no exercise suits. */
export function saveWorkoutPlan(preferences: WorkoutPreferences): RowChange[] | undefined {
  const first = readRow('workout_plan', 'workout_plan')?.schedule[0]?.weekday ?? weekdayOf(todayNow());
  const data = makeWorkoutPlan(preferences, exerciseCatalog.getState().items, first);
  return data && writeRows([{ kind: 'workout_plan', id: 'workout_plan', data }]);
}
