import { multiplyNutrients, totalNutrients } from '@/domain/nutrition/nutrients';

import { distanceOf, missedLimits } from '../dayLimits';
import { SERVINGS } from '../planRows';
import { anneal } from './anneal';
import { boardFor, serve, type Board, type Day } from './board';
import { assess } from './costs';
import { quartersIn } from './dishes';
import { exactDay } from './exactDay';
import type { DayRequest, Portion, Portions, SearchRequest } from './searchRequest';
import { FIT_BY_REPEATING, FIT_WITH_VARIETY, MAKE_GOOD, POLISH, THRIFTY_POLISH } from './stages';

function portionsOf(day: Day): Portion[] {
  return day.seats.map(({ dish, quarters }) => ({ recipe: dish.recipe, servings: quarters * SERVINGS.step }));
}

/** Equal for days that have the same closest day. */
function problemKeyOf({ open, settled }: DayRequest): string {
  const meals = open.map(({ meal, held, leastKcal }) => [meal, leastKcal, held?.id]);
  return JSON.stringify([settled, meals]);
}

/** Gives each day that doesn't fit the exact search's answer. `answers` saves asking the same question twice. */
function settleExactly(board: Board, { days, targets }: SearchRequest, answers: Map<string, Portion[]>): void {
  for (const day of board.days.filter(({ miss }) => miss > 0)) {
    const { open, settled } = days[day.index];
    const distanceWith = (portions: Portion[]): number => {
      const meals = portions.map(({ recipe, servings }) => multiplyNutrients(recipe, servings));
      return distanceOf(missedLimits(totalNutrients([settled, ...meals]), targets));
    };
    const present = portionsOf(day);
    const distance = distanceWith(present);
    const choices = open.map(({ meal, held, leastKcal = 0 }) => ({
      recipes: held ? [held] : board.ranked(meal),
      leastKcal,
    }));
    const key = problemKeyOf(days[day.index]);
    const answer = answers.get(key) ?? (distance > 0 ? exactDay(choices, settled, targets, distance) : undefined);
    const best = answer && distanceWith(answer) < distance ? answer : present;
    answers.set(key, best);
    day.seats.forEach((seat, at) => serve(seat, board.dishFor(best[at].recipe), quartersIn(best[at].servings)));
    assess(board, day);
  }
}

/** Gives a portion for each open meal, day by day. The same request always gets the same answer. */
export function searchDays(request: SearchRequest): Portions[] {
  const board = boardFor(request);
  const found: Portions[] = request.days.map(() => ({}));
  if (board.days.length === 0) return found;

  const answers = new Map<string, Portion[]>();
  for (const day of board.days) assess(board, day);
  anneal(board, FIT_WITH_VARIETY);
  anneal(board, FIT_BY_REPEATING);
  settleExactly(board, request, answers);
  anneal(board, MAKE_GOOD);
  anneal(board, request.thrifty ? THRIFTY_POLISH : POLISH);
  // The board's figures are rounded, so the last two stages can nudge a day that sits exactly on a limit over it.
  settleExactly(board, request, answers);

  for (const day of board.days) {
    portionsOf(day).forEach((portion, at) => (found[day.index][day.seats[at].meal] = portion));
  }
  return found;
}
