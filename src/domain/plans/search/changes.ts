import { lopsidedness, serve, type Board, type Seat } from './board';
import { assess, dayCost, missOf, portionCost, shortfallOf, type Prices } from './costs';
import { FEWEST_QUARTERS, MOST_QUARTERS, type Dish } from './dishes';

/**
 * A change to one day: a seat gets a dish and servings, and a partner's servings make up the calories. The search
 * weighs tens of thousands and makes few, so it fills in the same object again and leaves the board alone until then.
 */
export interface Change {
  seat: Seat;
  dish: Dish;
  quarters: number;
  partner: Seat;
  partnerQuarters: number;
  /** What the day would miss by. */
  miss: number;
}

const NUDGES = [0, 0, 0, 0, 0, 0, 1, 1, -1, -1, 2, -2, 3, -3, 5, -5];
const RESIZES = [1, 1, 1, 1, -1, -1, -1, -1, 2, 2, -2, -2, 3, -3, 4, -4];

export function blankChange(seat: Seat): Change {
  return { seat, dish: seat.dish, quarters: seat.quarters, partner: seat, partnerQuarters: seat.quarters, miss: 0 };
}

/** The quarters of `dish` that come to `kcal`, rounded up or down by `chance` (0 to 7), and nudged. */
function quartersFor(dish: Dish, kcal: number, chance: number, nudge: number): number {
  const quarters = (((kcal + ((dish.kcal * chance) >> 3)) / (dish.kcal || 1)) | 0) + nudge;
  return quarters < FEWEST_QUARTERS ? FEWEST_QUARTERS : quarters > MOST_QUARTERS ? MOST_QUARTERS : quarters;
}

/**
 * Makes up a change that puts `dish` in `seat`, from 12 random bits. False if it would add more than `leeway` to the
 * day's miss, which is the fate of most, and much cheaper to tell than the cost.
 */
export function draft(board: Board, change: Change, seat: Seat, dish: Dish, bits: number, leeway: number): boolean {
  const { day, dish: old, quarters: had } = seat;
  const oldKcal = old.kcal * had;
  const quarters = quartersFor(dish, oldKcal, (bits >> 4) & 7, (dish === old ? RESIZES : NUDGES)[bits & 15]);
  let kcal = day.kcal - oldKcal + dish.kcal * quarters;
  let carbs = day.carbs - old.carbs * had + dish.carbs * quarters;
  let sugar = day.sugar - old.sugar * had + dish.sugar * quarters;
  let cholesterol = day.cholesterol - old.cholesterol * had + dish.cholesterol * quarters;

  // A seat that draws itself has no partner, which lets the day's calories drift.
  const partner = seat.partners[(bits >> 7) & 3];
  let partnerQuarters = quarters;
  if (partner !== seat) {
    const { dish: side, quarters: sideHad } = partner;
    const aim = day.kcal < board.fitting.low ? board.fitting.low : day.kcal;
    partnerQuarters = quartersFor(side, side.kcal * sideHad + aim - kcal, (bits >> 9) & 7, 0);
    const more = partnerQuarters - sideHad;
    kcal += (side.kcal * more) | 0;
    carbs += (side.carbs * more) | 0;
    sugar += (side.sugar * more) | 0;
    cholesterol += (side.cholesterol * more) | 0;
  }
  const miss = missOf(board, kcal, carbs, sugar, cholesterol);
  if (miss - day.miss > leeway || dish.kcal * quarters < seat.leastKcal) return false;
  if (partner !== seat && partner.dish.kcal * partnerQuarters < partner.leastKcal) return false;

  change.seat = seat;
  change.dish = dish;
  change.quarters = quarters;
  change.partner = partner;
  change.partnerQuarters = partnerQuarters;
  change.miss = miss;
  return true;
}

/** What the change adds to its own day's cost. Repeats involve other days, and are left to the caller. */
export function riseOf(board: Board, prices: Prices, change: Change): number {
  const { seat, dish, quarters, partner, partnerQuarters } = change;
  const { day, dish: old, quarters: had } = seat;
  let kcal = day.kcal - old.kcal * had + dish.kcal * quarters;
  let protein = day.protein - old.protein * had + dish.protein * quarters;
  let fat = day.fat - old.fat * had + dish.fat * quarters;
  let lopsided = day.lopsided - lopsidedness(seat, old.kcal * had) + lopsidedness(seat, dish.kcal * quarters);
  let rise = portionCost(prices, seat, dish, quarters) - portionCost(prices, seat, old, had);

  const { dish: side, quarters: sideHad } = partner;
  if (partner !== seat && partnerQuarters !== sideHad) {
    const more = partnerQuarters - sideHad;
    kcal += (side.kcal * more) | 0;
    protein += (side.protein * more) | 0;
    fat += (side.fat * more) | 0;
    lopsided += lopsidedness(partner, side.kcal * partnerQuarters) - lopsidedness(partner, side.kcal * sideHad);
    rise += portionCost(prices, partner, side, partnerQuarters) - portionCost(prices, partner, side, sideHad);
  }
  const shortfall = shortfallOf(board, kcal, protein, lopsided);
  return rise + dayCost(prices, change.miss, shortfall, fat) - dayCost(prices, day.miss, day.shortfall, day.fat);
}

export function commit(board: Board, { seat, dish, quarters, partner, partnerQuarters }: Change): void {
  serve(seat, dish, quarters);
  if (partner !== seat && partner.quarters !== partnerQuarters) serve(partner, partner.dish, partnerQuarters);
  assess(board, seat.day);
}
