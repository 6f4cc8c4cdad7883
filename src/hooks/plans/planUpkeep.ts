import { useDeferredValue, useEffect } from 'react';

import { writeRows } from '@/db/rows';
import { userValue } from '@/db/userValues';
import {
  basisOf,
  mergedNotice,
  planBasisSchema,
  planNoticeSchema,
  upkeepOf,
  type PlanNotice,
} from '@/domain/plans/upkeep';
import { rowChangesFor } from '@/domain/plans/writeDay';
import { useRecipes } from '@/hooks/catalogData';
import { useTargets } from '@/hooks/profile';
import { useRowsBetween, useUserValue } from '@/hooks/rows';
import { useSession } from '@/hooks/session';
import { useToday } from '@/hooks/today';

import { LAST_DATE, readPlanState, readTastes, useTastes } from './planState';
import { useFirstWeekday } from './weekStart';

const checkedBasis = userValue('plan-basis', planBasisSchema.nullable(), null);
const unreadNotice = userValue('plan-notice', planNoticeSchema.nullable(), null);

/** The seed is the member's id, so two devices that plan the same week apart plan it alike. */
function keepPlanUp(userId: string): void {
  const [state, tastes] = [readPlanState(), readTastes()];
  if (!state || !tastes) return;
  const [basis, checked] = [basisOf(state, tastes), checkedBasis.read() ?? undefined];
  const { days, notice } = upkeepOf(state, basis, checked, userId);
  writeRows(rowChangesFor(state, days), { automatic: true });
  if (JSON.stringify(basis) !== JSON.stringify(checked)) checkedBasis.write(basis);
  if (notice) unreadNotice.write(mergedNotice(unreadNotice.read() ?? undefined, notice));
}

/** Mounted once, for a member with a profile. It needs no connection once the catalog is on the device. */
export function usePlanUpkeep(): void {
  const { account, rowsReady } = useSession();
  const userId = rowsReady ? account?.id : undefined;
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const targets = useTargets();
  const tastes = useTastes();
  const { items } = useRecipes();
  // A swap shows before the whole plan is checked again.
  const days = useDeferredValue(useRowsBetween('plan_day', today, LAST_DATE));
  useEffect(() => {
    if (userId) keepPlanUp(userId);
  }, [userId, today, firstWeekday, targets, tastes, items, days]);
}

/** What the upkeep changed, until the member has read it or those days have passed. */
export function usePlanNotice(): { notice: PlanNotice | undefined; dismiss: () => void } {
  const unread = useUserValue(unreadNotice);
  const today = useToday();
  const meals = unread?.meals.filter(({ date }) => date >= today) ?? [];
  return {
    notice: unread && meals.length > 0 ? { ...unread, meals } : undefined,
    dismiss: () => unreadNotice.write(null),
  };
}
