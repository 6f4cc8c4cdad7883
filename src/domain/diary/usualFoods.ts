import { daysFrom, type LocalDate } from '@/domain/dates/localDate';

import type { FoodLog } from './logRows';

const HALF_LIFE_DAYS = 10;

/**
 * The latest entry of each food that the member added themselves, most usual first. Each time a food was eaten counts,
 * and counts less as it ages, so both today's new food and the daily cup of tea rank high.
 */
export function usualFoods<Log extends FoodLog>(logs: readonly Log[], today: LocalDate): Log[] {
  const weights = new Map(
    [...new Set(logs.map(({ date }) => date))].map((date) => [date, 0.5 ** (daysFrom(date, today) / HALF_LIFE_DAYS)]),
  );
  const foods = new Map<string, { latest: Log; score: number }>();
  for (const log of logs.filter(({ source }) => source !== 'plan')) {
    const { latest = log, score = 0 } = foods.get(log.name.toLowerCase()) ?? {};
    foods.set(log.name.toLowerCase(), {
      latest: log.eaten_at > latest.eaten_at ? log : latest,
      score: score + weights.get(log.date)!,
    });
  }
  return [...foods.values()]
    .sort((a, b) => b.score - a.score || b.latest.eaten_at - a.latest.eaten_at)
    .map(({ latest }) => latest);
}
