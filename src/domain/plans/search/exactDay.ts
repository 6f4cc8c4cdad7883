import type { Nutrients } from '@/domain/nutrition/nutrients';
import type { Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

import { boundsFor, HAIR } from '../dayLimits';
import { SERVINGS } from '../planRows';
import type { Portion } from './searchRequest';

// Branch and bound over every recipe and servings of one day, on unrounded figures.
//
// For any weights from 0 to 1, a day's sum of relative misses is at least
//   carbs * (its carbs - 1) + sugar * (its sugar - 1) + cholesterol * (its cholesterol - 1) + kcal * (1 - its kcal),
// each nutrient taken as a share of its bound. That is a sum over the meals, so each portion has a price, and a
// part-built day can be dropped once its price plus the cheapest way to finish it is too high. With well-chosen weights
// (a Lagrangian relaxation) few portions are cheap enough just when a fitting day is hard to find.

export interface MealChoice {
  /** The easiest first. */
  recipes: readonly Recipe[];
  leastKcal: number;
}

/** Shares of the bounds; `kcal` is a share of the lower one. Also used for the weights. */
interface Load {
  kcal: number;
  carbs: number;
  sugar: number;
  cholesterol: number;
}

interface Candidate extends Load {
  recipe: Recipe;
  fewest: number;
}

interface PricedPortion extends Load, Portion {
  price: number;
}

const TUNING = { rounds: 40, recipesPerMeal: 40 };
/** Portions looked at before giving up: on proving that no day fits, and on the very closest of those that don't. */
const MOST_STEPS = { fitting: 1_500_000, closest: 80_000 };
const FITS = HAIR / 10_000;

function priceOf(load: Load, weights: Load): number {
  return (
    load.carbs * weights.carbs +
    load.sugar * weights.sugar +
    load.cholesterol * weights.cholesterol -
    load.kcal * weights.kcal
  );
}

function cheapestServings(candidate: Candidate, unitPrice: number): number {
  return unitPrice < 0 ? SERVINGS.max : candidate.fewest;
}

function plus(load: Load, more: Load, times: number): Load {
  return {
    kcal: load.kcal + more.kcal * times,
    carbs: load.carbs + more.carbs * times,
    sugar: load.sugar + more.sugar * times,
    cholesterol: load.cholesterol + more.cholesterol * times,
  };
}

const NOTHING: Load = { kcal: 0, carbs: 0, sugar: 0, cholesterol: 0 };
const BOUNDS: Load = { kcal: 1, carbs: 1, sugar: 1, cholesterol: 1 };

function cheapestLoad(candidates: readonly Candidate[], weights: Load): Load {
  let [cheapest, servings, lowest] = [candidates[0], 0, Infinity];
  for (const candidate of candidates) {
    const unitPrice = priceOf(candidate, weights);
    const amount = cheapestServings(candidate, unitPrice);
    if (unitPrice * amount >= lowest) continue;
    cheapest = candidate;
    servings = amount;
    lowest = unitPrice * amount;
  }
  return plus(NOTHING, cheapest, servings);
}

/** Raises the weight of each limit that the cheapest day breaks. Any weights are sound; good ones are only faster. */
function tunedWeights(meals: readonly Candidate[][], settled: Load): Load {
  const easiest = meals.map((candidates) => candidates.slice(0, TUNING.recipesPerMeal));
  let weights: Load = { kcal: 1, carbs: 0.6, sugar: 0.3, cholesterol: 0.1 };
  let best = { weights, bound: -Infinity };
  for (let round = 0; round < TUNING.rounds; round++) {
    const day = easiest.reduce((load, candidates) => plus(load, cheapestLoad(candidates, weights), 1), settled);
    const over = plus(day, BOUNDS, -1);
    const bound = priceOf(over, weights);
    if (bound > best.bound) best = { weights, bound };
    const pull = (excess: number): number => Math.exp((2 * Math.max(-1, Math.min(1, excess))) / Math.sqrt(round + 4));
    const raised: Load = {
      kcal: weights.kcal * pull(-over.kcal),
      carbs: weights.carbs * pull(over.carbs),
      sugar: weights.sugar * pull(over.sugar),
      cholesterol: weights.cholesterol * pull(over.cholesterol),
    };
    weights = plus(NOTHING, raised, 1 / Math.max(...Object.values(raised)));
  }
  return best.weights;
}

/** Those within `room` of the meal's cheapest, cheapest first, each priced by how much dearer it is. */
function portionsWithin(
  candidates: readonly Candidate[],
  weights: Load,
  lowest: number,
  room: number,
): PricedPortion[] {
  const portions: PricedPortion[] = [];
  for (const candidate of candidates) {
    const unitPrice = priceOf(candidate, weights);
    const stride = unitPrice < 0 ? -SERVINGS.step : SERVINGS.step;
    for (
      let servings = cheapestServings(candidate, unitPrice);
      servings >= candidate.fewest && servings <= SERVINGS.max;
      servings += stride
    ) {
      const price = unitPrice * servings - lowest;
      if (price > room) break;
      const { kcal, carbs, sugar, cholesterol } = plus(NOTHING, candidate, servings);
      portions.push({ kcal, carbs, sugar, cholesterol, price, recipe: candidate.recipe, servings });
    }
  }
  return portions.sort((a, b) => a.price - b.price);
}

/** Takes out of the portions what every one of them holds. Counted from the start, it shows a broken ceiling sooner. */
function takeUnavoidable(portions: readonly PricedPortion[]): Load {
  const least = { ...NOTHING };
  for (const nutrient of ['carbs', 'sugar', 'cholesterol'] as const) {
    least[nutrient] = portions.reduce((lowest, portion) => Math.min(lowest, portion[nutrient]), Infinity);
    for (const portion of portions) portion[nutrient] -= least[nutrient];
  }
  return least;
}

interface Problem {
  meals: Candidate[][];
  settled: Load;
  weights: Load;
  /** The upper bound on calories, as a share of the lower. */
  kcalHigh: number;
}

function closestUnder(
  { meals, settled, weights, kcalHigh }: Problem,
  ceiling: number,
  mostSteps: number,
): Portion[] | undefined {
  const lowest = meals.map((candidates) => priceOf(cheapestLoad(candidates, weights), weights));
  const floor = lowest.reduce((sum, price) => sum + price, priceOf(plus(settled, BOUNDS, -1), weights));
  if (floor > ceiling) return undefined;
  const choices = meals.map((candidates, meal) => portionsWithin(candidates, weights, lowest[meal], ceiling - floor));
  if (choices.some((portions) => portions.length === 0)) return undefined;
  const start = choices.reduce((load, portions) => plus(load, takeUnavoidable(portions), 1), settled);
  const chosen: PricedPortion[] = [];
  let best: Portion[] | undefined;
  let [bestMiss, stepsLeft] = [ceiling, mostSteps];

  function extend(meal: number, price: number, kcal: number, carbs: number, sugar: number, cholesterol: number): void {
    const portions = choices[meal];
    const last = meal === choices.length - 1;
    for (let at = 0; at < portions.length && stepsLeft > 0; at++, stepsLeft--) {
      const portion = portions[at];
      if (price + portion.price > bestMiss) return;
      const dayKcal = kcal + portion.kcal;
      let miss = dayKcal > kcalHigh ? dayKcal / kcalHigh - 1 : last && dayKcal < 1 ? 1 - dayKcal : 0;
      if (miss >= bestMiss) continue;
      const dayCarbs = carbs + portion.carbs;
      const daySugar = sugar + portion.sugar;
      const dayCholesterol = cholesterol + portion.cholesterol;
      if (dayCarbs > 1) miss += dayCarbs - 1;
      if (daySugar > 1) miss += daySugar - 1;
      if (dayCholesterol > 1) miss += dayCholesterol - 1;
      if (miss >= bestMiss) continue;
      chosen[meal] = portion;
      if (!last) {
        extend(meal + 1, price + portion.price, dayKcal, dayCarbs, daySugar, dayCholesterol);
        continue;
      }
      best = chosen.map(({ recipe, servings }) => ({ recipe, servings }));
      bestMiss = miss;
      if (miss < FITS) stepsLeft = 0;
    }
  }

  extend(0, floor, start.kcal, start.carbs, start.sugar, start.cholesterol);
  return best;
}

/** A portion for each choice: a day that fits if there is one, or else the closest, if that is closer than `toBeat`. */
export function exactDay(
  choices: readonly MealChoice[],
  settled: Nutrients,
  targets: Targets,
  toBeat: number,
): Portion[] | undefined {
  const bounds = boundsFor(targets);
  const loadOf = (food: Nutrients): Load => ({
    kcal: food.kcal / bounds.kcal_low,
    carbs: food.carbs_g / bounds.carbs,
    sugar: food.sugar_g / bounds.sugar,
    cholesterol: food.cholesterol_mg / bounds.cholesterol,
  });
  const meals = choices.map(({ recipes, leastKcal }) =>
    recipes.map((recipe): Candidate => {
      const { kcal, carbs, sugar, cholesterol } = loadOf(recipe);
      const enough = Math.ceil(leastKcal / (recipe.kcal || 1) / SERVINGS.step) * SERVINGS.step;
      return {
        kcal,
        carbs,
        sugar,
        cholesterol,
        recipe,
        fewest: Math.min(SERVINGS.max, Math.max(SERVINGS.min, enough)),
      };
    }),
  );
  const base = loadOf(settled);
  const problem = {
    meals,
    settled: base,
    weights: tunedWeights(meals, base),
    kcalHigh: bounds.kcal_high / bounds.kcal_low,
  };
  return closestUnder(problem, FITS, MOST_STEPS.fitting) ?? closestUnder(problem, toBeat, MOST_STEPS.closest);
}
