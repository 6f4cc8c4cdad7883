import type { Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

export const ALL_SERVINGS = Array.from({ length: 15 }, (_, step) => 0.5 + step / 4);

export type Choice = { recipe: Recipe; servings: number };

export const everyPortionOf = (recipes: readonly Recipe[]): Choice[] =>
  recipes.flatMap((recipe) => ALL_SERVINGS.map((servings) => ({ recipe, servings })));

/** The smallest sum of relative misses over every way to take one choice a meal. It shares no code with the planner. */
export function smallestMiss(meals: readonly Choice[][], targets: Targets): number {
  const [low, high] = [Math.max(targets.floor_kcal, targets.kcal * 0.9), targets.kcal * 1.1];
  const over = (amount: number, bound: number) => Math.max(0, amount / bound - 1);
  function from(meal: number, kcal: number, carbs: number, sugar: number, cholesterol: number): number {
    if (meal === meals.length) {
      const ceilings =
        over(carbs, targets.carbs_g) + over(sugar, targets.sugar_g) + over(cholesterol, targets.cholesterol_mg);
      return Math.max(0, 1 - kcal / low) + over(kcal, high) + ceilings;
    }
    let least = Infinity;
    for (const { recipe, servings } of meals[meal]) {
      const miss = from(
        meal + 1,
        kcal + recipe.kcal * servings,
        carbs + recipe.carbs_g * servings,
        sugar + recipe.sugar_g * servings,
        cholesterol + recipe.cholesterol_mg * servings,
      );
      least = Math.min(least, miss);
    }
    return least;
  }
  return from(0, 0, 0, 0, 0);
}
