import { CEILING, lopsidedness, serve, type Board, type Seat } from './board';
import { dayCost, missOf, portionCost, shortfallOf, type Prices } from './costs';
import { FEWEST_QUARTERS, MOST_QUARTERS, percent, type Dish } from './dishes';

/**
 * A change to one day: a seat gets a dish and servings, and a partner's servings make up the calories. The search
 * weighs thousands and makes few, so it fills in the same object again and leaves the board alone until then.
 */
export interface Change {
  seat: Seat;
  dish: Dish;
  quarters: number;
  partner: Seat;
  /** The quarters that the partner gains. */
  more: number;
  /** The day's figures after the change. `draft` sets these two, and `riseOf` the rest. */
  kcal: number;
  miss: number;
  shortfall: number;
  dayCost: number;
  seatCost: number;
  partnerCost: number;
}

// Quarters to add to a new dish, and to one that stays. They lean toward more of the easier dish.
const NUDGES = [-3, -2, -1, -1, 0, 0, 0, 0, 0, 1, 1, 2, 2, 3, 4, 5];
const RESIZES = [-4, -3, -2, -2, -1, -1, -1, 1, 1, 1, 2, 2, 3, 4, 5, 6];
/** A partner tops the day up to this far over its least calories. */
const HEADROOM = percent(1.5);

export function blankChange(seat: Seat): Change {
  const { dish, quarters } = seat;
  return {
    seat,
    dish,
    quarters,
    partner: seat,
    more: 0,
    kcal: 0,
    miss: 0,
    shortfall: 0,
    dayCost: 0,
    seatCost: 0,
    partnerCost: 0,
  };
}

/** The quarters that come to `kcal` at `each`, rounded up or down by `chance` (0 to 7), and nudged. */
function quartersFor(kcal: number, each: number, chance: number, nudge: number): number {
  const quarters = (((kcal + ((each * chance) >> 3)) / (each || 1)) | 0) + nudge;
  return quarters < FEWEST_QUARTERS ? FEWEST_QUARTERS : quarters > MOST_QUARTERS ? MOST_QUARTERS : quarters;
}

/**
 * Makes up a change that puts `dish` in `seat`, from 12 random bits. False if it would add more than `leeway` to the
 * day's miss, which is the fate of most, and much cheaper to tell than the cost.
 */
export function draft(board: Board, change: Change, seat: Seat, dish: Dish, bits: number, leeway: number): boolean {
  const { day } = seat;
  const partner = day.picks[(bits >> 7) & 3];
  const side = partner.dish;
  const resizing = dish === seat.dish;
  const nudge = (resizing ? RESIZES : NUDGES)[bits & 15];
  const easier = dish.strain < (resizing ? side : seat.dish).strain;
  const quarters = quartersFor(seat.kcal, dish.kcal, (bits >> 4) & 7, easier ? nudge : 0 - nudge);
  if (resizing && quarters === seat.quarters) return false;
  let kcal = day.kcal - seat.kcal + dish.kcal * quarters;

  // A seat that picks itself has no partner, which lets the day's calories drift.
  let more = 0;
  if (partner !== seat) {
    const least = board.fitting.low + HEADROOM;
    const gap = (day.kcal < least ? least : day.kcal) - kcal;
    more = quartersFor(partner.kcal + gap, side.kcal, (bits >> 9) & 7, 0) - partner.quarters;
  }
  const mostMiss = day.miss + leeway;
  const carbs = day.carbs - seat.carbs + dish.carbs * quarters + ((side.carbs * more) | 0);
  if (carbs - CEILING > mostMiss) return false;
  kcal += (side.kcal * more) | 0;
  const sugar = day.sugar - seat.sugar + dish.sugar * quarters + ((side.sugar * more) | 0);
  const cholesterol =
    day.cholesterol - seat.cholesterol + dish.cholesterol * quarters + ((side.cholesterol * more) | 0);
  const miss = missOf(board, kcal, carbs, sugar, cholesterol);
  if (miss > mostMiss || dish.kcal * quarters < seat.leastKcal) return false;
  if (more < 0 && partner.kcal + side.kcal * more < partner.leastKcal) return false;

  change.seat = seat;
  change.dish = dish;
  change.quarters = quarters;
  change.partner = partner;
  change.more = more;
  change.kcal = kcal;
  change.miss = miss;
  return true;
}

/** What the change adds to its own day's cost. Repeats involve other days, and are left to the caller. */
export function riseOf(board: Board, prices: Prices, change: Change): number {
  const { seat, dish, quarters, more } = change;
  const { day } = seat;
  let protein = day.protein - seat.protein + dish.protein * quarters;
  let fat = day.fat - seat.fat + dish.fat * quarters;
  let lopsided = day.lopsided - seat.lopsided + lopsidedness(seat, dish.kcal * quarters);
  change.seatCost = portionCost(prices, seat, dish, quarters);
  let rise = change.seatCost - seat.cost;

  if (more !== 0) {
    const { partner } = change;
    const side = partner.dish;
    protein += (side.protein * more) | 0;
    fat += (side.fat * more) | 0;
    lopsided += lopsidedness(partner, side.kcal * (partner.quarters + more)) - partner.lopsided;
    change.partnerCost = portionCost(prices, partner, side, partner.quarters + more);
    rise += change.partnerCost - partner.cost;
  }
  change.shortfall = shortfallOf(board, change.kcal, protein, lopsided);
  change.dayCost = dayCost(prices, change.miss, change.shortfall, fat);
  return rise + change.dayCost - day.cost;
}

/** Makes a change that `riseOf` has weighed. */
export function commit(change: Change): void {
  const { seat, partner, more } = change;
  serve(seat, change.dish, change.quarters);
  seat.cost = change.seatCost;
  if (more !== 0) {
    serve(partner, partner.dish, partner.quarters + more);
    partner.cost = change.partnerCost;
  }
  const { day } = seat;
  day.miss = change.miss;
  day.shortfall = change.shortfall;
  day.cost = change.dayCost;
}
