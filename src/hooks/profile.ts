import { useEffect } from 'react';

import { readLatestRow, readRow, writeRows } from '@/db/rows';
import type { Profile, Units } from '@/domain/profile/profile';
import type { RowChange } from '@/domain/sync/rowKinds';
import { reviewTargets, type TargetsRow } from '@/domain/targets/targetsRow';

import { useLatestRow, useRow } from './rows';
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
  const profile = useProfile();
  return useLatestRow('weight_log')?.kg ?? profile.weight_start_kg;
}

/** Right even in the moment before the upkeep has stored a change. */
export function useTargets(): TargetsRow {
  return reviewTargets(useRow('targets', 'targets'), useProfile(), useCurrentWeightKg(), useToday());
}

/** `useTargets` for the moment of an action. */
export function readTargets(profile: Profile): TargetsRow {
  const weightKg = readLatestRow('weight_log')?.kg ?? profile.weight_start_kg;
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

function weighIn(kg: number): RowChange {
  const date = todayNow();
  return { kind: 'weight_log', id: date, data: { date, kg } };
}

export function createProfile(
  fields: Omit<Profile, 'weight_start_kg' | 'health_sync' | 'created_at'>,
  kg: number,
): void {
  const data = { ...fields, weight_start_kg: kg, health_sync: false, created_at: Date.now() };
  writeRows([{ kind: 'profile', id: 'profile', data }, weighIn(kg)]);
}

/** `newWeightKg` is logged as today's weight. */
export function editProfile(edits: Partial<Profile>, newWeightKg?: number): RowChange[] {
  const profile = readRow('profile', 'profile');
  if (!profile) return [];
  const weight = newWeightKg === undefined ? [] : [weighIn(newWeightKg)];
  return writeRows([{ kind: 'profile', id: 'profile', data: { ...profile, ...edits } }, ...weight]);
}
