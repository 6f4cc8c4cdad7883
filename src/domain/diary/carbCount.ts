import { netCarbs, type Nutrients } from '@/domain/nutrition/nutrients';

import type { FoodLog } from './logRows';

/** Whole grams that add up as shown: `carbs` less `fiber` is always `net`. */
export interface CarbCount {
  carbs: number;
  /** The fiber that was taken off. An entry with more fiber than carbs stops at 0, so this can be less than was eaten. */
  fiber: number;
  net: number;
}

export function countCarbs(foods: readonly Nutrients[]): CarbCount {
  const carbs = Math.round(foods.reduce((sum, food) => sum + food.carbs_g, 0));
  const net = Math.round(foods.reduce((sum, food) => sum + netCarbs(food), 0));
  return { carbs, fiber: carbs - net, net };
}

export interface CarbSource {
  name: string;
  net: number;
}

/** Entries of one food count together. Biggest first, without those that round to nothing. */
export function carbSources(logs: readonly FoodLog[]): CarbSource[] {
  const byFood = new Map<string, CarbSource>();
  for (const log of logs) {
    const source = byFood.get(log.name.toLowerCase()) ?? { name: log.name, net: 0 };
    byFood.set(log.name.toLowerCase(), { ...source, net: source.net + netCarbs(log) });
  }
  return [...byFood.values()].filter(({ net }) => net >= 0.5).sort((a, b) => b.net - a.net);
}
