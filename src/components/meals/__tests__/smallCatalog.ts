import type { LocalDate } from '@/domain/dates/localDate';
import type { FoodLog } from '@/domain/diary/logRows';
import type { PlanSlot } from '@/domain/plans/planRows';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import type { RowChange } from '@/domain/sync/rowKinds';

// Round figures, for a member whose targets are 1,743 calories, 174 g of carbs and 44 g of sugar.

export function dish(
  id: string,
  title: string,
  meal_type: MealType,
  kcal: number,
  carbs_g: number,
  more: Partial<Recipe> = {},
): Recipe {
  return {
    id,
    title,
    meal_type,
    servings: 1,
    kcal,
    carbs_g,
    protein_g: kcal / 16,
    fat_g: kcal / 25,
    sugar_g: 4,
    fiber_g: 4,
    cholesterol_mg: 20,
    tags: [],
    ingredients: [{ name: 'salt', qty: 0, unit: '', category: 'pantry', tag: '' }],
    steps: ['Cook it.'],
    image_url: null,
    author: 'The test kitchen',
    sample: false,
    published: true,
    archived: false,
    ...more,
  };
}

export const SMALL_CATALOG = [
  dish('porridge', 'Apple porridge', 'breakfast', 400, 40),
  dish('omelet', 'Spinach omelet', 'breakfast', 400, 20),
  dish('risotto', 'Barley and leek risotto', 'lunch', 400, 40, {
    servings: 4,
    ingredients: [
      { name: 'barley', qty: 320, unit: 'g', category: 'grains', tag: '' },
      { name: 'leek', qty: 4, unit: '', category: 'produce', tag: '' },
    ],
    steps: ['Slice the leeks.', 'Simmer them with the barley for 40 minutes.'],
  }),
  dish('soup', 'Lentil soup', 'lunch', 480, 34),
  dish('salad', 'Tuna salad', 'lunch', 500, 20),
  dish('salmon', 'Baked salmon', 'dinner', 600, 60),
  dish('stew', 'Chicken stew', 'dinner', 560, 30),
  dish('pudding', 'Pear rice pudding', 'snack', 200, 20, {
    ingredients: [
      { name: 'rice', qty: 1, unit: 'cup', category: 'grains', tag: '' },
      { name: 'pear', qty: 1, unit: '', category: 'produce', tag: '' },
    ],
  }),
  dish('almonds', 'Roasted almonds', 'snack', 180, 8),
];

/** 1,700 calories and 170 g of carbs, unless a slot is changed. */
export function plannedDay(date: LocalDate, changes: Partial<Record<MealType, Partial<PlanSlot>>> = {}): RowChange {
  const slots: PlanSlot[] = [
    { meal_type: 'breakfast', recipe_id: 'porridge', servings: 1 },
    { meal_type: 'lunch', recipe_id: 'risotto', servings: 1.25 },
    { meal_type: 'dinner', recipe_id: 'salmon', servings: 1 },
    { meal_type: 'snack', recipe_id: 'pudding', servings: 1 },
  ];
  return {
    kind: 'plan_day',
    id: date,
    data: { date, slots: slots.map((slot) => ({ ...slot, ...changes[slot.meal_type] })) },
  };
}

export function cakeEatenOn(date: LocalDate): RowChange {
  const data: FoodLog = {
    date,
    eaten_at: Date.parse(date),
    meal_type: 'snack',
    source: 'manual',
    name: 'Birthday cake',
    grams: null,
    ...{ kcal: 350, carbs_g: 50, protein_g: 4, fat_g: 15, sugar_g: 20, fiber_g: 1, cholesterol_mg: 40 },
  };
  return { kind: 'food_log', id: '0b9d6c1e-3f5a-4c7e-8a21-5d4e6f7a8b90', data };
}
