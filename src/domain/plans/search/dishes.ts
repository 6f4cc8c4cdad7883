import { textOrder } from '@/domain/lists/textOrder';
import type { Nutrients } from '@/domain/nutrition/nutrients';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

import { SERVINGS } from '../planRows';
import { BITS_RANGE, type RandomBits } from './seededRandom';

// The search counts servings in quarters, and nutrients in millionths of the member's target. Everything is then a
// small integer, which an interpreter adds without allocating, and a gram of sugar can be weighed against a calorie.
export const WHOLE = 1_000_000;

// The `| 0` matters: a whole number that came of fractions stays a float, and makes floats of all that it touches.
export const percent = (amount: number): number => ((amount * WHOLE) / 100) | 0;
export const quartersIn = (servings: number): number => (servings / SERVINGS.step) | 0;

export const FEWEST_QUARTERS = quartersIn(SERVINGS.min);
export const MOST_QUARTERS = quartersIn(SERVINGS.max);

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
  /** Lower is easier to plan with. */
  strain: number;
  /** Its ingredients, each with the number of served dishes that need it. */
  foods: { dishes: number }[];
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

export function dishOf(
  recipe: Recipe,
  strain: number,
  favorite: boolean,
  foods: Dish['foods'],
  targets: Targets,
): Dish {
  const { kcal, carbs, sugar, cholesterol, protein, fat } = sharesOf(recipe, SERVINGS.step, targets);
  return { kcal, carbs, sugar, cholesterol, protein, fat, recipe, favorite, uses: 0, strain, foods };
}

export const USUAL_SHARE: Record<MealType, number> = { breakfast: 0.25, lunch: 0.3, dinner: 0.33, snack: 0.12 };

/** How much of the day's allowances a usual portion takes beyond what it gives, for its size. A whole number. */
export type Strain = (recipe: Recipe) => number;

export function strainFor(targets: Targets): Strain {
  const weightOf = (weight: number, target: number): number => (weight * WHOLE) / (target || 1);
  const dayKcal = targets.kcal;
  const carbs = weightOf(1, targets.carbs_g);
  const sugar = weightOf(0.55, targets.sugar_g);
  // The one limit that doesn't grow with the calories, so it binds those who eat most.
  const cholesterol = weightOf(0.3 * (dayKcal / 2000) ** 2, targets.cholesterol_mg);
  const protein = weightOf(1, targets.protein_g);
  const kcal = weightOf(1.8, dayKcal);
  return (recipe) => {
    const wanted = dayKcal / (recipe.kcal || 1);
    const most = SERVINGS.max / USUAL_SHARE[recipe.meal_type];
    const taken = recipe.carbs_g * carbs + recipe.sugar_g * sugar + recipe.cholesterol_mg * cholesterol;
    const strain = (wanted < most ? wanted : most) * (taken - recipe.kcal * kcal - recipe.protein_g * protein);
    return strain > LARGEST_SHARE ? LARGEST_SHARE : strain < -LARGEST_SHARE ? -LARGEST_SHARE : strain | 0;
  };
}

/** The order doesn't depend on the catalog's, so two devices plan the same week. */
export function easiestFirst(recipes: readonly Recipe[], strainOf: Strain): Recipe[] {
  // Bare numbers sort natively, many times faster than anything that needs a comparing function.
  const strains = new Int32Array(recipes.length);
  const alike = new Map<number, Recipe[]>();
  recipes.forEach((recipe, at) => {
    const strain = (strains[at] = strainOf(recipe));
    const others = alike.get(strain);
    if (others) others.push(recipe);
    else alike.set(strain, [recipe]);
  });
  strains.sort();
  const ranked: Recipe[] = [];
  while (ranked.length < strains.length) {
    const next = alike.get(strains[ranked.length])!;
    if (next.length === 1) ranked.push(next[0]);
    else for (const recipe of next.sort((a, b) => textOrder(a.id, b.id))) ranked.push(recipe);
  }
  return ranked;
}

export const DRAW_BITS = 7;
const DRAWS = 2 ** DRAW_BITS;
const FAVORITE_DRAWS = { each: DRAWS / 32, inAll: DRAWS / 4 };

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
