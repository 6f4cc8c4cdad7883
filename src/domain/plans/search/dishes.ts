import type { Nutrients } from '@/domain/nutrition/nutrients';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

import { SERVINGS } from '../planRows';
import { BITS_RANGE, type RandomBits } from './seededRandom';

// The search counts servings in quarters, and nutrients in millionths of the member's target. Everything is then a
// small integer, which an interpreter adds without allocating, and a gram of sugar can be weighed against a calorie.
export const WHOLE = 1_000_000;
export const PERCENT = WHOLE / 100;
export const FEWEST_QUARTERS = SERVINGS.min / SERVINGS.step;
export const MOST_QUARTERS = SERVINGS.max / SERVINGS.step;

// Keeps a day's sums within 32 bits, whatever staff have typed.
const LARGEST_SHARE = 10 * WHOLE;

export interface Shares {
  kcal: number;
  carbs: number;
  sugar: number;
  cholesterol: number;
  protein: number;
  fat: number;
}

/** A recipe as the search sees it. Its shares are for a quarter of a serving. */
export interface Dish extends Shares {
  recipe: Recipe;
  favorite: boolean;
  /** How many of the searched days serve it at the moment. */
  uses: number;
  /** Its ingredients, each shared with the other dishes that need it. */
  foods: { uses: number }[];
}

export function shareOf(amount: number, target: number): number {
  const share = (amount * WHOLE) / (target || 1);
  return share < LARGEST_SHARE ? (share + 0.5) | 0 : LARGEST_SHARE;
}

export function sharesOf(food: Nutrients, servings: number, targets: Targets): Shares {
  return {
    kcal: shareOf(food.kcal * servings, targets.kcal),
    carbs: shareOf(food.carbs_g * servings, targets.carbs_g),
    sugar: shareOf(food.sugar_g * servings, targets.sugar_g),
    cholesterol: shareOf(food.cholesterol_mg * servings, targets.cholesterol_mg),
    protein: shareOf(food.protein_g * servings, targets.protein_g),
    fat: shareOf(food.fat_g * servings, targets.fat_g),
  };
}

export function dishOf(recipe: Recipe, favorite: boolean, foods: Dish['foods'], targets: Targets): Dish {
  const { kcal, carbs, sugar, cholesterol, protein, fat } = sharesOf(recipe, SERVINGS.step, targets);
  return { kcal, carbs, sugar, cholesterol, protein, fat, recipe, favorite, uses: 0, foods };
}

export const USUAL_SHARE: Record<MealType, number> = { breakfast: 0.25, lunch: 0.3, dinner: 0.33, snack: 0.12 };

/** How much of the day's allowances a usual portion takes beyond what it gives. Lower is easier to plan with. */
function strainOf(recipe: Recipe, targets: Targets): number {
  const wanted = (USUAL_SHARE[recipe.meal_type] * targets.kcal) / (recipe.kcal || 1);
  const servings = wanted < SERVINGS.max ? wanted : SERVINGS.max;
  const taken =
    recipe.carbs_g / targets.carbs_g +
    (0.5 * recipe.sugar_g) / targets.sugar_g +
    (0.25 * recipe.cholesterol_mg) / targets.cholesterol_mg;
  const given = recipe.kcal / targets.kcal + (0.7 * recipe.protein_g) / targets.protein_g;
  return servings * (taken - given);
}

/** The order doesn't depend on the catalog's, so two devices plan the same week. */
export function easiestFirst(recipes: readonly Recipe[], targets: Targets): Recipe[] {
  return recipes
    .map((recipe) => ({ recipe, strain: strainOf(recipe, targets) }))
    .sort((a, b) => a.strain - b.strain || (a.recipe.id < b.recipe.id ? -1 : 1))
    .map(({ recipe }) => recipe);
}

export const DRAW_BITS = 8;
const DRAWS = 2 ** DRAW_BITS;
const FAVORITE_DRAWS = { each: 8, inAll: DRAWS / 4 };

/**
 * The urn that a meal's recipes are drawn from: easy ones and favorites are in it many times. Of a large catalog it
 * holds a sample, another for each seed, so the work doesn't grow with the catalog.
 */
export function urnOf(ranked: readonly Recipe[], favorites: ReadonlySet<string>, random: RandomBits): Recipe[] {
  const liked = ranked.filter(({ id }) => favorites.has(id));
  const likedDraws = Math.min(liked.length * FAVORITE_DRAWS.each, FAVORITE_DRAWS.inAll);
  const urn: Recipe[] = [];
  for (let draw = 0; draw < likedDraws; draw++) urn.push(liked[random() % liked.length]);
  const otherDraws = DRAWS - likedDraws;
  for (let draw = 0; draw < otherDraws; draw++) {
    const place = (draw + random() / BITS_RANGE) / otherDraws;
    urn.push(ranked[(place * place * ranked.length) | 0]);
  }
  return urn;
}
