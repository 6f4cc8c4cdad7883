import type { Stage } from './anneal';
import type { Day, Seat } from './board';
import type { Prices } from './costs';
import { percent, WHOLE } from './dishes';

// The stages follow the order of priority: days that fit, variety, good days, then the niceties. Each starts from the
// result of the one before. The figures were set by measuring: see docs/targets-and-plans.md before changing one.

const FREE: Prices = {
  misfit: 0,
  missWeight: 10,
  notGood: 0,
  withinReach: WHOLE,
  overuse: 0,
  nextDay: 0,
  unwanted: 0,
  ingredient: 0,
  niceties: false,
};

const misses = (day: Day): boolean => day.miss > 0;
// A held recipe, such as a leftover, repeats on purpose.
const isOverused = (seat: Seat): boolean => seat.urn !== undefined && seat.dish.uses > seat.fairUses;
const isRepeated = (seat: Seat): boolean =>
  seat.urn !== undefined &&
  (seat.dish.uses > seat.fairUses || seat.dish === seat.before.dish || seat.dish === seat.after.dish);

/** The whole week at once, so that the few recipes that make a day fit are shared out among the days. */
export const FIT_WITH_VARIETY: Stage = {
  prices: { ...FREE, misfit: percent(10), missWeight: 1, overuse: percent(40), unwanted: percent(8) },
  steps: 900,
  patience: 400,
  doubt: (wanting) => wanting.reduce((sum, { miss }) => sum + 1 + miss / percent(20), 0),
  hot: percent(2.2),
  cold: percent(1.5),
  mayUnfit: true,
  resizes: 2,
  anyDayEvery: 16,
  nearestFirst: false,
  needsWork: (day) => misses(day) || day.seats.some(isOverused),
};

export const FIT_BY_REPEATING: Stage = {
  prices: { ...FREE, misfit: percent(30), overuse: percent(10), unwanted: percent(8) },
  steps: 80,
  patience: 40,
  hot: percent(10),
  cold: percent(3),
  mayUnfit: false,
  resizes: 4,
  anyDayEvery: 6,
  nearestFirst: false,
  needsWork: misses,
};

/** Grows with what the days lack in all, and with what the nearest of them lacks. One that only repeats counts as far. */
function doubtOfGoodDays(wanting: readonly Day[]): number {
  const inAll = wanting.reduce((sum, { shortfall }) => sum + shortfall, 0);
  const nearest = wanting.reduce((least, { shortfall }) => Math.min(least, shortfall || percent(9)), WHOLE);
  return 1 + inAll / percent(25) + nearest / percent(6);
}

export const MAKE_GOOD: Stage = {
  prices: {
    ...FREE,
    notGood: percent(6),
    withinReach: percent(9),
    overuse: percent(60),
    nextDay: percent(13),
    unwanted: percent(40),
  },
  steps: 600,
  patience: 350,
  doubt: doubtOfGoodDays,
  hot: percent(1),
  cold: percent(0.5),
  mayUnfit: false,
  resizes: 2,
  anyDayEvery: 5,
  nearestFirst: true,
  needsWork: (day) => !misses(day) && (day.shortfall > 0 || day.seats.some(isRepeated)),
};

export const POLISH: Stage = {
  prices: {
    ...FREE,
    notGood: percent(15),
    overuse: percent(200),
    nextDay: percent(40),
    unwanted: percent(80),
    ingredient: percent(0.125),
    niceties: true,
  },
  steps: 80,
  patience: 25,
  hot: percent(0.5),
  cold: percent(0.1),
  mayUnfit: false,
  resizes: 4,
  anyDayEvery: Infinity,
  nearestFirst: false,
  needsWork: () => true,
};

export const THRIFTY_POLISH: Stage = {
  ...POLISH,
  prices: { ...POLISH.prices, ingredient: percent(0.6) },
  hot: percent(1),
  cold: percent(0.2),
};
