import { shiftDate } from '@/domain/dates/localDate';
import type { FoodCategory, Recipe } from '@/domain/recipes/recipe';

import type { MealToShopFor } from '../foodNeeds';
import { buildShoppingList, type ListSources } from '../shoppingList';

export const MONDAY = '2027-01-04';
export const day = (offset: number) => shiftDate(MONDAY, offset);
export const weekFrom = (first: number, today = 0) => ({ first: day(first), last: day(first + 6), today: day(today) });

export type Written = [qty: number, unit: string, name: string, category?: FoodCategory];

export function recipeOf(ingredients: Written[], fields: Partial<Recipe> = {}): Recipe {
  return {
    id: 'dish',
    title: 'Dish',
    meal_type: 'dinner',
    servings: 1,
    ...{ kcal: 400, carbs_g: 35, protein_g: 30, fat_g: 15, sugar_g: 5, fiber_g: 5, cholesterol_mg: 20 },
    tags: [],
    ingredients: ingredients.map(([qty, unit, name, category = 'produce']) => ({ qty, unit, name, category, tag: '' })),
    steps: ['Cook it.'],
    image_url: null,
    author: 'Test kitchen',
    sample: true,
    published: true,
    archived: false,
    ...fields,
  };
}

export function dinner(offset: number, ...ingredients: Written[]): MealToShopFor {
  return { date: day(offset), meal: 'dinner', recipe: recipeOf(ingredients), servings: 1 };
}

export function listOf(meals: MealToShopFor[], sources: Partial<ListSources> = {}) {
  const week = sources.week ?? weekFrom(0);
  const inWeek = meals.filter(({ date }) => date >= week.first && date <= week.last);
  return buildShoppingList({
    week,
    meals: inWeek,
    items: [],
    staples: new Set(),
    units: 'metric',
    fromToday: false,
    ...sources,
  });
}
