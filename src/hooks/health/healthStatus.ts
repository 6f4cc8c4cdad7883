import { create } from 'zustand';

import { shiftDate } from '@/domain/dates/localDate';
import { activityOn, RECENT_DAYS, type Activity, type HealthStatus } from '@/domain/health/activity';

import { useProfile } from '../profile';
import { useRowsBetween, useRowsOn } from '../rows';
import { useToday } from '../today';

export const useHealthCheckStore = create<{ status: HealthStatus }>(() => ({ status: 'checking' }));

export function useHealthStatus(): HealthStatus {
  const status = useHealthCheckStore((check) => check.status);
  return useProfile().health_sync ? status : 'off';
}

export function useActivityToday(): Activity {
  const today = useToday();
  const recent = useRowsBetween('health_sample', shiftDate(today, 1 - RECENT_DAYS), today);
  const workoutKcal = useRowsOn('workout_log', today).reduce((sum, { kcal }) => sum + kcal, 0);
  return activityOn(today, useHealthStatus(), recent, workoutKcal);
}
