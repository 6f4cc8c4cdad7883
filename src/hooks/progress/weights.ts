import { readRow, writeRows } from '@/db/rows';
import type { LocalDate } from '@/domain/dates/localDate';
import { energySteps } from '@/domain/targets/dailyTargets';
import { readTargets } from '@/hooks/profile';
import { todayNow } from '@/hooks/today';
import { offerUndo } from '@/hooks/undo';
import { t } from '@/i18n';
import { formatBodyWeight, formatCalories, formatDate, formatWater } from '@/i18n/format';

/** Saves the weight of a date, or deletes it with null, and tells the member if that moved their targets. */
export function setWeight(date: LocalDate, kg: number | null): void {
  const profile = readRow('profile', 'profile');
  if (!profile) return;
  const before = readTargets(profile);
  const undo = writeRows([{ kind: 'weight_log', id: date, data: kg === null ? null : { date, kg } }]);
  const after = readTargets(profile);

  const day = date === todayNow() ? t('progress.log.today') : formatDate(date, 'dayOfMonth');
  const sentences: string[] = [
    kg === null
      ? t('progress.log.deleted', { day })
      : t('progress.log.saved', { day, weight: formatBodyWeight(kg, profile.units) }),
  ];
  const isAtGoal = energySteps(after.basis).deficit < energySteps(before.basis).deficit;
  if (kg !== null && isAtGoal) sentences.push(t('progress.log.goalReached'));
  if (after.kcal !== before.kcal || after.water_ml !== before.water_ml) {
    const water = formatWater(after.water_ml, profile.units);
    sentences.push(t('progress.log.newTargets', { calories: formatCalories(after.kcal), water }));
  }
  // Targets remember the weight that they came from, so taking the weight back would not restore them by itself.
  if (after.basis.weight_kg !== before.basis.weight_kg) undo.push({ kind: 'targets', id: 'targets', data: before });
  offerUndo(sentences.join(' '), undo);
}
