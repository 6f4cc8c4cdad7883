import type { FoodAmount, LookupItem, Portion } from '@/domain/lookup/lookupReply';

import { foodFromLookup, isOverLimit, type EatenFood } from './eatenFood';

/** A food on the Add food screen, between being found and being saved. */
export interface PendingFood {
  key: string;
  food: EatenFood;
  portions: readonly Portion[];
  /** Everything that the member's words could have meant, the chosen food too. */
  candidates: readonly FoodAmount[];
  assumed: boolean;
  doubtful: boolean;
  /** False while its typed amount can't be read. */
  readable: boolean;
}

export function pendingFromLookup(key: string, item: LookupItem): PendingFood {
  const { portions, assumed, doubtful } = item;
  return {
    key,
    food: foodFromLookup(item),
    portions,
    candidates: [item, ...item.alternatives],
    assumed,
    doubtful,
    readable: true,
  };
}

export function pendingAsTyped(key: string, food: EatenFood): PendingFood {
  return { key, food, portions: [], candidates: [], assumed: false, doubtful: false, readable: true };
}

export function replacedBy(pending: PendingFood, other: FoodAmount): PendingFood {
  return { ...pending, food: foodFromLookup(other), portions: other.portions, readable: true };
}

/** Doubt ends once the amount is cut to a fraction of what was first read, as when 900 eggs become 2. */
export function withAmount(pending: PendingFood, food: EatenFood, readable: boolean): PendingFood {
  const doubtful = pending.doubtful && (food.grams ?? 0) * 10 > pending.candidates[0].grams;
  return { ...pending, food, readable, doubtful, assumed: false };
}

export function needsChecking({ food, doubtful, readable }: PendingFood): boolean {
  return doubtful || !readable || isOverLimit(food);
}
