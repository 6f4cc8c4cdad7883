import type { Stage } from './anneal';
import type { Board, Day } from './board';
import type { Prices } from './costs';
import { PERCENT } from './dishes';

// The stages follow the order of priority: days that fit, variety, good days, then the niceties. Each starts from the
// result of the one before. The figures were set by measuring: see docs/targets-and-plans.md before changing one.

const FREE: Prices = {
  misfit: 0,
  missWeight: 10,
  notGood: 0,
  overuse: 0,
  nextDay: 0,
  unwanted: 0,
  ingredient: 0,
  niceties: false,
};

const misses = (day: Day): boolean => day.miss > 0;
const overuses = (day: Day, { mostUses }: Board): boolean => day.seats.some(({ dish }) => dish.uses > mostUses);
const repeatsNextDoor = (day: Day): boolean =>
  day.seats.some(({ dish, before, after }) => dish === before.dish || dish === after.dish);

/** The whole week at once, so that the few recipes that make a day fit are shared out among the days. */
export const FIT_WITH_VARIETY: Stage = {
  prices: { ...FREE, misfit: 6 * PERCENT, missWeight: 1, overuse: 40 * PERCENT, unwanted: 8 * PERCENT },
  steps: 600,
  patience: 250,
  doubt: (wanting) => wanting.length,
  hot: 4 * PERCENT,
  cold: 1.5 * PERCENT,
  mayUnfit: true,
  needsWork: (day, board) => misses(day) || overuses(day, board),
};

export const FIT_BY_REPEATING: Stage = {
  prices: { ...FREE, misfit: 30 * PERCENT, overuse: 10 * PERCENT, unwanted: 8 * PERCENT },
  steps: 80,
  patience: 20,
  hot: 10 * PERCENT,
  cold: 3 * PERCENT,
  mayUnfit: false,
  needsWork: misses,
};

export const MAKE_GOOD: Stage = {
  prices: { ...FREE, notGood: 6 * PERCENT, overuse: 60 * PERCENT, nextDay: 8 * PERCENT, unwanted: 40 * PERCENT },
  steps: 600,
  patience: 250,
  doubt: (wanting) => 1 + wanting.reduce((sum, { shortfall }) => sum + shortfall, 0) / (30 * PERCENT),
  hot: 3 * PERCENT,
  cold: 1.2 * PERCENT,
  mayUnfit: false,
  needsWork: (day, board) => !misses(day) && (day.shortfall > 0 || overuses(day, board) || repeatsNextDoor(day)),
};

export const POLISH: Stage = {
  prices: {
    ...FREE,
    notGood: 15 * PERCENT,
    overuse: 200 * PERCENT,
    nextDay: 40 * PERCENT,
    unwanted: 80 * PERCENT,
    ingredient: PERCENT / 8,
    niceties: true,
  },
  steps: 80,
  patience: 25,
  hot: 0.5 * PERCENT,
  cold: 0.1 * PERCENT,
  mayUnfit: false,
  needsWork: () => true,
};

export const THRIFTY_POLISH: Stage = {
  ...POLISH,
  prices: { ...POLISH.prices, ingredient: 0.6 * PERCENT },
  hot: PERCENT,
  cold: 0.2 * PERCENT,
};
