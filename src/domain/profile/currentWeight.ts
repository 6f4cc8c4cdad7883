import type { WeightLog } from '@/domain/diary/logRows';

import type { Profile } from './profile';

/** The latest weight by date, or the starting weight while none is logged. */
export function currentWeightKg(profile: Profile, logs: readonly WeightLog[]): number {
  const latest = logs.reduce<WeightLog | undefined>(
    (best, log) => (best && best.date > log.date ? best : log),
    undefined,
  );
  return latest?.kg ?? profile.weight_start_kg;
}
