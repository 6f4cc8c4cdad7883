import { datesFrom, shiftDate, type LocalDate } from '@/domain/dates/localDate';
import { HEALTH_KINDS } from '@/domain/health/healthRows';
import type { Profile } from '@/domain/profile/profile';
import { MEAL_TYPES } from '@/domain/recipes/recipe';
import type { RowChange } from '@/domain/sync/rowKinds';

export const PROFILE: Profile = {
  sex: 'female',
  birth_date: '1956-03-10',
  height_cm: 165,
  weight_start_kg: 80,
  goal_kg: 70,
  activity: 'moderate',
  units: 'metric',
  disliked_tags: [],
  disliked_foods: [],
  diet_flags: [],
  health_sync: false,
  created_at: 0,
};

export function water(id: string, date: LocalDate, ml = 250): RowChange {
  return { kind: 'water_log', id, data: { date, at: Date.parse(date), ml } };
}

export function weight(date: LocalDate, kg: number): RowChange {
  return { kind: 'weight_log', id: date, data: { date, kg } };
}

export function food(id: string, date: LocalDate, name = 'Greek yogurt with blueberries and walnuts'): RowChange {
  // Unrounded, as scaled amounts are.
  const third = (whole: number) => whole + 1 / 3;
  const nutrients = {
    kcal: third(312),
    carbs_g: third(28),
    protein_g: third(19),
    fat_g: third(14),
    sugar_g: third(11),
    fiber_g: third(3),
    cholesterol_mg: third(12),
  };
  const when = { date, eaten_at: Date.parse(date), meal_type: 'lunch' } as const;
  return { kind: 'food_log', id, data: { ...nutrients, ...when, source: 'lookup', name, grams: 245 } };
}

export function planDay(date: LocalDate, recipe_id: string): RowChange {
  const slots = MEAL_TYPES.map((meal_type) => ({ meal_type, recipe_id, servings: 1.25 }));
  return { kind: 'plan_day', id: date, data: { date, slots } };
}

export function shoppingItem(id: string, date: LocalDate, name: string): RowChange {
  return { kind: 'shopping_item', id, data: { date, text: name, name, qty: 0, unit: '', category: 'produce' } };
}

export function tick(date: LocalDate, food: string): RowChange {
  const bought = [{ amount: 212.5, unit: 'g' }];
  return { kind: 'shopping_tick', id: `${date}:${food}`, data: { date, food, bought, bought_on: date } };
}

export function removal({ kind, id }: RowChange): RowChange {
  return { kind, id, data: null };
}

/** 65 rows: 20 foods, 12 glasses, 2 shopping items, 25 ticks, a plan, a weight, a workout and three health totals. */
export function heavyDay(date: LocalDate): RowChange[] {
  const at = Date.parse(date);
  const ids = (count: number) => Array.from({ length: count }, (_, n) => `${date}-${String(n).padStart(25, '0')}`);
  const items = ids(12).map((exercise_id) => ({ exercise_id, amount: 12 }));
  return [
    ...ids(20).map((id) => food(id, date)),
    ...ids(12).map((id) => water(id, date)),
    ...ids(2).map((id) => shoppingItem(id, date, 'whole wheat bread')),
    ...ids(25).map((_, n) => tick(date, `red bell pepper ${n}`)),
    planDay(date, ids(1)[0]),
    weight(date, 79.5),
    { kind: 'workout_log', id: ids(1)[0], data: { date, at, minutes: 30, kcal: 150, items } },
    ...HEALTH_KINDS.map((kind): RowChange => {
      const source_id = `${kind}:${date}`;
      return { kind: 'health_sample', id: source_id, data: { date, kind, value: 6000, start: at, end: at, source_id } };
    }),
  ];
}

export function daysUpTo(last: LocalDate, count: number): LocalDate[] {
  return datesFrom(shiftDate(last, 1 - count), count);
}
