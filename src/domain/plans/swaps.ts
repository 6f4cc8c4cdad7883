import { shiftDate, type LocalDate } from '@/domain/dates/localDate';
import { netCarbs, type Nutrients } from '@/domain/nutrition/nutrients';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

import { boundsFor, distanceOf, GOOD_DAY, goodShareOf, HAIR, LIMITS, missedLimits, type Limit } from './dayLimits';
import { SERVINGS } from './planRows';
import { planOn, type PlanState } from './planState';
import type { DayView, PlannedMeal, ServingsMove, SwapList, SwapOption } from './planViews';
import { isPlanned, mealOf, movableAhead, readDay, slotOf, totalsWithout, weekDatesOf } from './readDay';
import { leastKcalOf, MOST_USES_A_WEEK } from './settleWeek';
import { dayWith, slotFor } from './writeDay';

type Bounds = Record<Limit, number>;

/** The day without the meal being swapped, after the other meals' servings have moved. */
interface Rest {
  totals: Nutrients;
  moves: ServingsMove[];
  /** Orders the rests: fewer meals moved, then smaller moves. */
  upset: number;
}

const SHIFTS = [-0.5, -0.25, 0.25, 0.5];
const MOST_CLOSER_OPTIONS = 20;
/** A tenth of a percent of a limit. Less is not worth a member's tap. */
const NOTICEABLY_CLOSER = 0.001;

// Spelled out, since it runs thousands of times for one list.
function plusServings(totals: Nutrients, food: Nutrients, servings: number): Nutrients {
  return {
    kcal: totals.kcal + food.kcal * servings,
    carbs_g: totals.carbs_g + food.carbs_g * servings,
    protein_g: totals.protein_g + food.protein_g * servings,
    fat_g: totals.fat_g + food.fat_g * servings,
    sugar_g: totals.sugar_g + food.sugar_g * servings,
    fiber_g: totals.fiber_g + food.fiber_g * servings,
    cholesterol_mg: totals.cholesterol_mg + food.cholesterol_mg * servings,
  };
}

function shifted(rest: Rest, { meal, recipe, servings }: PlannedMeal): Rest[] {
  return SHIFTS.filter((shift) => servings + shift >= SERVINGS.min && servings + shift <= SERVINGS.max).map(
    (shift) => ({
      totals: plusServings(rest.totals, recipe, shift),
      moves: [...rest.moves, { meal, from: servings, to: servings + shift }],
      upset: rest.upset + 1 + Math.abs(shift),
    }),
  );
}

/** The untouched rest comes first. */
function restsOf(day: DayView, meal: MealType): Rest[] {
  const others = movableAhead(day)
    .filter(isPlanned)
    .filter((other) => other.meal !== meal);
  const untouched: Rest = { totals: totalsWithout(day, [meal]), moves: [], upset: 0 };
  return others
    .reduce((rests, other) => rests.flatMap((rest) => [rest, ...shifted(rest, other)]), [untouched])
    .sort((a, b) => a.upset - b.upset);
}

function servingsToReach(kcal: number, recipe: Recipe): number {
  const needed = kcal <= HAIR ? 0 : (kcal - HAIR) / recipe.kcal;
  return needed <= SERVINGS.min ? SERVINGS.min : Math.ceil(needed / SERVINGS.step) * SERVINGS.step;
}

/** More servings never undo a broken ceiling, so a recipe fits only if the fewest with enough calories do. */
function staysUnder(bounds: Bounds, rest: Nutrients, recipe: Recipe, servings: number): boolean {
  return (
    servings <= SERVINGS.max &&
    rest.carbs_g + recipe.carbs_g * servings <= bounds.carbs + HAIR &&
    rest.sugar_g + recipe.sugar_g * servings <= bounds.sugar + HAIR &&
    rest.cholesterol_mg + recipe.cholesterol_mg * servings <= bounds.cholesterol + HAIR &&
    rest.kcal + recipe.kcal * servings <= bounds.kcal_high + HAIR
  );
}

/** How far the day is from an ideal one, roughly in shares of the targets. */
function blemishOf(targets: Targets, rest: Nutrients, recipe: Recipe, servings: number): number {
  const share = (recipe.kcal * servings) / targets.kcal;
  const { min, max } = goodShareOf(recipe.meal_type);
  const offTarget = Math.abs(rest.kcal / targets.kcal + share - 1);
  const protein = (rest.protein_g + recipe.protein_g * servings) / targets.protein_g;
  const shortfall =
    Math.max(0, offTarget - GOOD_DAY.kcalBand) +
    Math.max(0, GOOD_DAY.protein - protein) +
    Math.max(0, min - share, share - max);
  const awkward = servings % 1 === 0 ? 0 : servings % 0.5 === 0 ? 0.01 : 0.02;
  return (shortfall > 0 ? 0.1 + shortfall : 0) + offTarget / 2 + awkward + servings / 500;
}

function bestServings(
  targets: Targets,
  bounds: Bounds,
  rest: Nutrients,
  recipe: Recipe,
): { servings: number; blemish: number } {
  const fewest = servingsToReach(bounds.kcal_low - rest.kcal, recipe);
  let best = { servings: fewest, blemish: Infinity };
  for (let servings = fewest; staysUnder(bounds, rest, recipe, servings); servings += SERVINGS.step) {
    const blemish = blemishOf(targets, rest, recipe, servings);
    if (blemish < best.blemish) best = { servings, blemish };
  }
  return best;
}

/** Adds to a recipe's blemish when the week has it already, and takes away for a favorite. */
function weekBlemishOf(state: PlanState, date: LocalDate, meal: MealType): (recipe: Recipe) => number {
  const idOn = (day: LocalDate): string | undefined => slotOf(planOn(state, day), meal)?.recipe_id;
  const week = weekDatesOf(state, date).map(idOn);
  const nextDoor = [idOn(shiftDate(date, -1)), idOn(shiftDate(date, 1))];
  return ({ id }) => {
    const uses = week.filter((other) => other === id).length;
    const repeat = uses >= MOST_USES_A_WEEK ? 2 : nextDoor.includes(id) ? 1 : uses * 0.03;
    return repeat - (state.menu.favorites.has(id) ? 0.1 : 0);
  };
}

function optionFor(
  state: PlanState,
  day: DayView,
  meal: MealType,
  rest: Rest,
  recipe: Recipe,
  servings: number,
): SwapOption {
  const plan = planOn(state, day.date);
  const totals = plusServings(rest.totals, recipe, servings);
  const old = mealOf(day, meal);
  let netCarbsChange = netCarbs(recipe) * servings - (isPlanned(old) ? netCarbs(old.nutrients) : 0);
  const slots = [slotFor(meal, { recipe, servings }, slotOf(plan, meal))];
  for (const move of rest.moves) {
    const moved = mealOf(day, move.meal);
    if (!isPlanned(moved)) continue;
    netCarbsChange += netCarbs(moved.recipe) * (move.to - move.from);
    slots.push(slotFor(move.meal, { recipe: moved.recipe, servings: move.to }, slotOf(plan, move.meal)));
  }
  return {
    meal,
    recipe,
    servings,
    change: { kcal: totals.kcal - day.totals.kcal, netCarbs: netCarbsChange },
    moves: rest.moves,
    misses: missedLimits(totals, state.targets),
    day: dayWith(state, day.date, slots),
  };
}

/** The servings that bring the day closest to its limits. Of equally close ones, the fewest. */
function closestServings(
  bounds: Bounds,
  rest: Nutrients,
  recipe: Recipe,
  leastKcal: number,
): { servings: number; distance: number } {
  const over = (amount: number, bound: number): number => (amount > bound ? amount / bound - 1 : 0);
  let best = { servings: SERVINGS.min, distance: Infinity };
  for (let servings = servingsToReach(leastKcal, recipe); servings <= SERVINGS.max; servings += SERVINGS.step) {
    const kcal = rest.kcal + recipe.kcal * servings;
    const distance =
      (kcal < bounds.kcal_low ? 1 - kcal / bounds.kcal_low : over(kcal, bounds.kcal_high)) +
      over(rest.carbs_g + recipe.carbs_g * servings, bounds.carbs) +
      over(rest.sugar_g + recipe.sugar_g * servings, bounds.sugar) +
      over(rest.cholesterol_mg + recipe.cholesterol_mg * servings, bounds.cholesterol);
    // The distance is convex in the servings: once it stops falling, it never falls again.
    if (distance >= best.distance) break;
    best = { servings, distance };
  }
  return best;
}

/** The limit that stops the most recipes, each at the servings that give the day enough calories. */
function limitInTheWay(targets: Targets, rest: Nutrients, recipes: readonly Recipe[]): Limit {
  const { kcal_low } = boundsFor(targets);
  const stops = recipes.map((recipe) => {
    const servings = Math.min(SERVINGS.max, servingsToReach(kcal_low - rest.kcal, recipe));
    return missedLimits(plusServings(rest, recipe, servings), targets).at(0)?.limit;
  });
  const countOf = (limit: Limit): number => stops.filter((stop) => stop === limit).length;
  return LIMITS.reduce((most, limit) => (countOf(limit) > countOf(most) ? limit : most));
}

/** Every recipe that can take this meal's place in a day that fits, best first. */
export function swapsFor(state: PlanState, date: LocalDate, meal: MealType): SwapList {
  const day = readDay(state, date);
  const old = mealOf(day, meal);
  if (!old.changeable) return { options: [], obstacle: undefined };
  const recipes = state.menu.allowed[meal].filter(({ id }) => !isPlanned(old) || id !== old.recipe.id);
  if (recipes.length === 0) return { options: [], obstacle: 'no_other_recipe' };
  if (day.verdict.emptyMeals.some((empty) => empty !== meal)) return { options: [], obstacle: 'empty_meal' };

  const bounds = boundsFor(state.targets);
  const rests = restsOf(day, meal);
  const weekBlemish = weekBlemishOf(state, date, meal);
  const ranked = recipes.flatMap((recipe) => {
    const rest = rests.find(({ totals }) =>
      staysUnder(bounds, totals, recipe, servingsToReach(bounds.kcal_low - totals.kcal, recipe)),
    );
    if (!rest) return [];
    const { servings, blemish } = bestServings(state.targets, bounds, rest.totals, recipe);
    const option = optionFor(state, day, meal, rest, recipe, servings);
    const rank = blemish + weekBlemish(recipe) + rest.upset / 20;
    return option.misses.length === 0 ? [{ option, tier: Math.sign(rest.moves.length), rank }] : [];
  });
  const options = ranked.sort((a, b) => a.tier - b.tier || a.rank - b.rank).map(({ option }) => option);
  return { options, obstacle: options.length > 0 ? undefined : limitInTheWay(state.targets, rests[0].totals, recipes) };
}

/** Changes to one meal, of recipe or only of servings, that narrow an "adjust" day's miss. The closest first. */
export function closerOptionsFor(state: PlanState, date: LocalDate): SwapOption[] {
  const day = readDay(state, date);
  if (!day.planned) return [];
  const bounds = boundsFor(state.targets);
  const distanceNow = distanceOf(day.verdict.misses);
  return movableAhead(day)
    .flatMap((view) => {
      const rest: Rest = { totals: totalsWithout(day, [view.meal]), moves: [], upset: 0 };
      const leastKcal = leastKcalOf(state, day, view.meal);
      return state.menu.allowed[view.meal]
        .map((recipe) => ({
          meal: view.meal,
          rest,
          recipe,
          ...closestServings(bounds, rest.totals, recipe, leastKcal),
        }))
        .filter(({ distance }) =>
          isPlanned(view)
            ? distanceNow > 0 && distance <= Math.max(0, distanceNow - NOTICEABLY_CLOSER)
            : distance < Infinity,
        );
    })
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MOST_CLOSER_OPTIONS)
    .map(({ meal, rest, recipe, servings }) => optionFor(state, day, meal, rest, recipe, servings));
}
