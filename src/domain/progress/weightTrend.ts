import type { WeightLog } from '@/domain/diary/logRows';
import { roundToPlaces } from '@/domain/numbers/rounding';
import { weightIn } from '@/domain/profile/bodyUnits';
import type { Units } from '@/domain/profile/profile';

export interface WeightTrend {
  earliest: WeightLog;
  latest: WeightLog;
  direction: 'single' | 'same' | 'up' | 'down';
  /** In the member's units, between the weights as they are shown, so that the sentence adds up. */
  change: number;
}

/** `weights` are in order of date. */
export function weightTrend(weights: readonly WeightLog[], units: Units): WeightTrend | undefined {
  if (weights.length === 0) return undefined;
  const [earliest, latest] = [weights[0], weights[weights.length - 1]];
  const change = roundToPlaces(weightIn(units, latest.kg) - weightIn(units, earliest.kg), 1);
  const direction = weights.length === 1 ? 'single' : change === 0 ? 'same' : change > 0 ? 'up' : 'down';
  return { earliest, latest, direction, change: Math.abs(change) };
}
