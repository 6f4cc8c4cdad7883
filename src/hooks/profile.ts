import { useEffect } from 'react';

import { readRow, readRows, writeRows } from '@/db/rows';
import { currentWeightKg } from '@/domain/profile/currentWeight';
import type { Profile, Units } from '@/domain/profile/profile';
import type { RowChange } from '@/domain/sync/rowKinds';
import { reviewTargets, type TargetsRow } from '@/domain/targets/targetsRow';

import { useRow, useRows } from './rows';
import { todayNow, useToday } from './today';

export function useOptionalProfile(): Profile | undefined {
  return useRow('profile', 'profile');
}

/** For screens inside the member's layout, which shows them only once there is a profile. */
export function useProfile(): Profile {
  const profile = useOptionalProfile();
  if (!profile) throw new Error('This screen needs a profile.');
  return profile;
}

export function useUnits(): Units {
  return useOptionalProfile()?.units ?? 'metric';
}

export function useCurrentWeightKg(): number {
  return currentWeightKg(useProfile(), useRows('weight_log'));
}

/** Right even in the moment before the upkeep has stored a change. */
export function useTargets(): TargetsRow {
  return reviewTargets(useRow('targets', 'targets'), useProfile(), useCurrentWeightKg(), useToday());
}

/** `useTargets` for the moment of an action. */
export function readTargets(profile: Profile): TargetsRow {
  const weightKg = currentWeightKg(profile, readRows('weight_log'));
  return reviewTargets(readRow('targets', 'targets'), profile, weightKg, todayNow());
}

/** Stores the targets whenever the recompute rule changes them, so that they remember their weight. */
export function useTargetsUpkeep(): void {
  const stored = useRow('targets', 'targets');
  const targets = useTargets();
  useEffect(() => {
    if (targets !== stored) writeRows([{ kind: 'targets', id: 'targets', data: targets }], { automatic: true });
  }, [stored, targets]);
}

export function editProfile(edits: Partial<Profile>): RowChange[] {
  const profile = readRow('profile', 'profile');
  return profile ? writeRows([{ kind: 'profile', id: 'profile', data: { ...profile, ...edits } }]) : [];
}
