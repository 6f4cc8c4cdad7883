import { z } from 'zod';

import { userValue } from '@/db/userValues';
import { DAYS_IN_WEEK, daysFrom } from '@/domain/dates/localDate';
import type { Units } from '@/domain/profile/profile';
import type { TargetsRow } from '@/domain/targets/targetsRow';
import { useTargets, useUnits } from '@/hooks/profile';
import { useUserValue } from '@/hooks/rows';
import { useToday } from '@/hooks/today';
import { t } from '@/i18n';
import { formatBodyWeight, formatDate, formatNumber } from '@/i18n/format';

const seenChange = userValue('seenTargetsChange', z.string(), '');

function describeChange(
  { reason, kcal, previous_kcal, computed_on, basis }: TargetsRow,
  units: Units,
): string | undefined {
  if (reason === 'first' || previous_kcal === null || previous_kcal === kcal) return undefined;
  return t(`meals.targets.${reason}`, {
    date: formatDate(computed_on, 'dayOfMonth'),
    from: formatNumber(previous_kcal),
    to: formatNumber(kcal),
    weight: formatBodyWeight(basis.weight_kg, units),
  });
}

/** When and why the calorie target last changed. It is news for a week, or until it is dismissed. */
export function useTargetsChange(): { message: string | undefined; isNews: boolean; dismiss: () => void } {
  const targets = useTargets();
  const message = describeChange(targets, useUnits());
  const change = `${targets.computed_on} ${targets.kcal}`;
  const seen = useUserValue(seenChange) === change;
  const recent = daysFrom(targets.computed_on, useToday()) < DAYS_IN_WEEK;
  return { message, isNews: recent && !seen, dismiss: () => seenChange.write(change) };
}
