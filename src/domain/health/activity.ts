import type { LocalDate } from '@/domain/dates/localDate';

import { SAMPLE_READER, type HealthKind, type HealthSample } from './healthRows';

/** `denied` includes "not asked yet". `needsInstall`: Health Connect is missing or too old. */
export type HealthAccess = 'granted' | 'denied' | 'needsInstall' | 'unavailable';

/** How this device's last look at its store went. On iOS a refusal can only show as `empty`. */
export type HealthStatus = Exclude<HealthAccess, 'granted'> | 'off' | 'checking' | 'connected' | 'empty' | 'failed';

/** Older figures than this are not shown as the latest. */
export const RECENT_DAYS = 7;

export interface Activity {
  /** False when the member needs to connect a health store. */
  connected: boolean;
  steps: number | undefined;
  kcal: number | undefined;
  /** What today's workouts burned, by our estimate. */
  workoutKcal: number;
  heartRate: HealthSample | undefined;
  fromSamples: boolean;
}

/** `recent` is in order of date. It may come from another device, so a browser shows what the phone read. */
export function activityOn(
  today: LocalDate,
  status: HealthStatus,
  recent: readonly HealthSample[],
  workoutKcal: number,
): Activity {
  const stale = status === 'empty' && !recent.some(({ date }) => date === today);
  const usable = status === 'off' || status === 'denied' || stale ? [] : recent;
  const total = (kind: HealthKind): HealthSample | undefined =>
    usable.find((sample) => sample.kind === kind && sample.date === today);
  const [steps, burned] = [total('steps'), total('active_kcal')];
  const heartRate = usable.filter(({ kind }) => kind === 'heart_rate').pop();
  return {
    connected: usable.length > 0,
    steps: steps?.value,
    // A watch that was worn has counted our workouts already, so the two are never added.
    kcal: Math.max(burned?.value ?? 0, workoutKcal) || undefined,
    workoutKcal,
    heartRate,
    fromSamples: [steps, burned, heartRate].some((sample) => sample?.read_by === SAMPLE_READER),
  };
}
