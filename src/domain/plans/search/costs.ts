import { CEILING, GOOD_PROTEIN, type Board, type Day, type Seat } from './board';
import { percent, WHOLE, type Dish } from './dishes';

/** What each fault costs, in millionths of a target, like the misses and shortfalls that are added to it. */
export interface Prices {
  /** A day that doesn't fit. */
  misfit: number;
  /** Multiplies the amount by which it misses. */
  missWeight: number;
  /** A day that isn't good. At 0, how far it falls short doesn't count either. */
  notGood: number;
  /** Shortfall past this counts a quarter, so that a day far from good gives up its best recipes to one that is near. */
  withinReach: number;
  /** Each use of a recipe past the most allowed. */
  overuse: number;
  /** The same recipe on two days running. */
  nextDay: number;
  /** Changing a meal that was to be kept, or keeping one that was to be replaced. Other servings cost a quarter. */
  unwanted: number;
  /** Each different ingredient that the days need. */
  ingredient: number;
  /** Whether to count what is only nice to have: fat near target, usual meal sizes, plain servings, favorites, no second use. */
  niceties: boolean;
}

export function missOf({ fitting }: Board, kcal: number, carbs: number, sugar: number, cholesterol: number): number {
  let miss = kcal < fitting.low ? fitting.low - kcal : kcal > fitting.high ? kcal - fitting.high : 0;
  if (carbs > CEILING) miss += carbs - CEILING;
  if (sugar > CEILING) miss += sugar - CEILING;
  if (cholesterol > CEILING) miss += cholesterol - CEILING;
  return miss;
}

export function shortfallOf({ good }: Board, kcal: number, protein: number, lopsided: number): number {
  const offTarget = kcal < good.low ? good.low - kcal : kcal > good.high ? kcal - good.high : 0;
  return offTarget + lopsided + (protein < GOOD_PROTEIN ? GOOD_PROTEIN - protein : 0);
}

export function assess(board: Board, day: Day): void {
  day.miss = missOf(board, day.kcal, day.carbs, day.sugar, day.cholesterol);
  day.shortfall = shortfallOf(board, day.kcal, day.protein, day.lopsided);
}

export function dayCost(prices: Prices, miss: number, shortfall: number, fat: number): number {
  let cost = miss > 0 ? prices.misfit + miss * prices.missWeight : 0;
  if (prices.notGood > 0 && miss + shortfall > 0) {
    const { withinReach } = prices;
    cost += prices.notGood + (shortfall > withinReach ? withinReach + ((shortfall - withinReach) >> 2) : shortfall);
  }
  return prices.niceties ? cost + ((fat > WHOLE ? fat - WHOLE : WHOLE - fat) >> 4) : cost;
}

/** By quarters: whole servings are the easiest to dish up, then halves, and one or two are more natural than four. */
const AWKWARDNESS = [0, 0, 6, 8, 0, 7, 3, 8, 2, 10, 7, 12, 7, 15, 12, 17, 12].map((tenths) => percent(tenths / 10));
/** How far a meal may be from its usual share of the day before it starts to look odd. */
const USUAL_LEEWAY = percent(5);
const FAVORITE = percent(3);
const SECOND_USE = percent(2);

export function portionCost(prices: Prices, seat: Seat, dish: Dish, quarters: number): number {
  let cost = 0;
  if (prices.niceties) {
    const unusual = Math.abs(dish.kcal * quarters - seat.usualKcal) - USUAL_LEEWAY;
    cost = AWKWARDNESS[quarters] - (dish.favorite ? FAVORITE : 0) + (unusual > 0 ? unusual >> 2 : 0);
  }
  if (dish === seat.spurned) cost += prices.unwanted;
  if (seat.kept === undefined) return cost;
  return cost + (dish !== seat.kept ? prices.unwanted : quarters !== seat.keptQuarters ? prices.unwanted >> 2 : 0);
}

/** What putting another dish in a seat adds in repeats on two days running. */
export function nextDayRise(prices: Prices, seat: Seat, dish: Dish): number {
  const before = seat.before.dish;
  const after = seat.after.dish;
  const made = (dish === before ? prices.nextDay : 0) + (dish === after ? prices.nextDay : 0);
  return made - (seat.dish === before ? prices.nextDay : 0) - (seat.dish === after ? prices.nextDay : 0);
}

/** Of serving a dish once more, when it is served `uses` times already. */
export function repeatCost(board: Board, prices: Prices, uses: number): number {
  if (uses >= board.mostUses) return prices.overuse + (uses - board.mostUses) * SECOND_USE;
  return uses > 0 && prices.niceties ? SECOND_USE : 0;
}

const NO_FOODS: Dish['foods'] = [];

/** Of the ingredients that `dish` would add to the shopping, less those that only `old` needs. */
export function shoppingCost(prices: Prices, old: Dish, dish: Dish): number {
  if (prices.ingredient === 0) return 0;
  const dropped = old.uses === 1 ? old.foods : NO_FOODS;
  const added = dish.uses === 0 ? dish.foods : NO_FOODS;
  let lines = 0;
  for (let at = 0; at < dropped.length; at++) if (--dropped[at].dishes === 0) lines--;
  for (let at = 0; at < added.length; at++) if (added[at].dishes === 0) lines++;
  for (let at = 0; at < dropped.length; at++) dropped[at].dishes++;
  return lines * prices.ingredient;
}

/** Notes what each day and portion costs now, so that weighing a change needs only what it would cost after. */
export function appraise(board: Board, prices: Prices): void {
  for (const day of board.days) day.cost = dayCost(prices, day.miss, day.shortfall, day.fat);
  for (const seat of board.seats) seat.cost = portionCost(prices, seat, seat.dish, seat.quarters);
}
