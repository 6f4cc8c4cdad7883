import { MEAL_TYPES, type MealType, type Recipe } from '@/domain/recipes/recipe';

import { boundsFor, GOOD_DAY, goodShareOf } from '../dayLimits';
import { SERVINGS } from '../planRows';
import {
  dishOf,
  easiestFirst,
  FEWEST_QUARTERS,
  MOST_QUARTERS,
  quartersIn,
  shareOf,
  sharesOf,
  strainFor,
  urnOf,
  USUAL_SHARE,
  WHOLE,
  type Dish,
  type Shares,
} from './dishes';
import type { OpenMeal, Portions, SearchRequest } from './searchRequest';
import { randomBitsFrom, type RandomBits } from './seededRandom';

/** Holds a dish that the seat on the next or previous day should not repeat. */
interface Neighbor {
  dish: Dish | undefined;
}

/** One open meal of one day. Its shares are those of the portion that it holds. */
export interface Seat extends Shares {
  meal: MealType;
  day: Day;
  dish: Dish;
  quarters: number;
  /** How far it is outside a good day's share for a meal. */
  lopsided: number;
  /** Of its portion, at the present stage's prices. */
  cost: number;
  /** Undefined where the recipe is held and only the servings move. */
  urn: Dish[] | undefined;
  /** This meal's seats on the other days, where their recipe may change. */
  peers: Seat[];
  /** The uses of a recipe that are no fault: more than usual when the meal has too few to go round. */
  fairUses: number;
  before: Neighbor;
  after: Neighbor;
  /** What the member has now and would rather keep, or would rather not see again. */
  kept: Dish | undefined;
  keptQuarters: number;
  spurned: Dish | undefined;
  leastKcal: number;
  usualKcal: number;
  goodKcalMin: number;
  goodKcalMax: number;
}

/** Its shares are the day's running totals. */
export interface Day extends Shares {
  /** Its place among the request's days. */
  index: number;
  seats: Seat[];
  /** Its seats, repeated to make four, so that two random bits pick one. */
  picks: Seat[];
  /** The sum of its seats'. */
  lopsided: number;
  /** The sum of its relative misses: 0 when it fits. */
  miss: number;
  /** How far it is from a good day, apart from `miss`. */
  shortfall: number;
  /** Of its totals, at the present stage's prices. */
  cost: number;
}

export interface Band {
  low: number;
  high: number;
}

/** The days being searched, as they stand. */
export interface Board {
  /** Only those with an open meal. */
  days: Day[];
  seats: Seat[];
  fitting: Band;
  good: Band;
  mostUses: number;
  random: RandomBits;
  dishFor: (recipe: Recipe) => Dish;
  /** Each open meal's allowed recipes, the easiest first. */
  ranked: (meal: MealType) => Recipe[];
}

// Rounding moves a day's totals by half a millionth for each quarter serving. Staying this far inside every limit
// means that what fits here fits by dayLimits too.
const ROUNDING = 40;
export const CEILING = WHOLE - ROUNDING;
export const GOOD_PROTEIN = Math.round(GOOD_DAY.protein * WHOLE) + ROUNDING;

/** Unlike `remembering`, it tells keys apart by identity, and never forgets: the search counts uses on what it gives. */
function oneForEach<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    let value = made.get(key);
    if (value === undefined) made.set(key, (value = make(key)));
    return value;
  };
}

export function lopsidedness(seat: Seat, kcal: number): number {
  if (kcal < seat.goodKcalMin) return seat.goodKcalMin - kcal;
  return kcal > seat.goodKcalMax ? kcal - seat.goodKcalMax : 0;
}

function countUses(dish: Dish, times: 1 | -1): void {
  const wasServed = dish.uses > 0;
  dish.uses += times;
  if (wasServed && dish.uses > 0) return;
  for (let at = 0; at < dish.foods.length; at++) dish.foods[at].dishes += times;
}

function dishUp(seat: Seat, quarters: number): void {
  const { day, dish } = seat;
  const kcal = dish.kcal * quarters;
  const carbs = dish.carbs * quarters;
  const sugar = dish.sugar * quarters;
  const cholesterol = dish.cholesterol * quarters;
  const protein = dish.protein * quarters;
  const fat = dish.fat * quarters;
  const lopsided = lopsidedness(seat, kcal);
  day.kcal += kcal - seat.kcal;
  day.carbs += carbs - seat.carbs;
  day.sugar += sugar - seat.sugar;
  day.cholesterol += cholesterol - seat.cholesterol;
  day.protein += protein - seat.protein;
  day.fat += fat - seat.fat;
  day.lopsided += lopsided - seat.lopsided;
  seat.quarters = quarters;
  seat.kcal = kcal;
  seat.carbs = carbs;
  seat.sugar = sugar;
  seat.cholesterol = cholesterol;
  seat.protein = protein;
  seat.fat = fat;
  seat.lopsided = lopsided;
}

export function serve(seat: Seat, dish: Dish, quarters: number): void {
  if (dish !== seat.dish) {
    countUses(seat.dish, -1);
    countUses(dish, 1);
    seat.dish = dish;
  }
  dishUp(seat, quarters);
}

function startingQuarters(dish: Dish, meal: MealType, leastKcal: number): number {
  const kcal = dish.kcal || 1;
  const wanted = Math.max(Math.round((USUAL_SHARE[meal] * WHOLE) / kcal), Math.ceil(leastKcal / kcal));
  return Math.min(MOST_QUARTERS, Math.max(FEWEST_QUARTERS, wanted)) | 0;
}

function leastUsedDraw(urn: Dish[], random: RandomBits): Dish {
  const start = random() % urn.length;
  let least = urn[start];
  for (let tried = 1; tried < urn.length && least.uses > 0; tried++) {
    // An odd stride visits the whole urn, whose size is a power of two.
    const dish = urn[(start + tried * 37) % urn.length];
    if (dish.uses < least.uses) least = dish;
  }
  return least;
}

function bandsFor({ targets }: SearchRequest): Pick<Board, 'fitting' | 'good'> {
  const bounds = boundsFor(targets);
  const low = shareOf(bounds.kcal_low, targets.kcal) + ROUNDING;
  const high = shareOf(bounds.kcal_high, targets.kcal) - ROUNDING;
  const reach = Math.round(GOOD_DAY.kcalBand * WHOLE) - ROUNDING;
  return { fitting: { low, high }, good: { low: Math.max(low, WHOLE - reach) | 0, high: (WHOLE + reach) | 0 } };
}

/** Leaves out those that even the most servings don't bring to a meal's least calories, if any others remain. */
function recipesFor({ menu, days }: SearchRequest, meal: MealType): Recipe[] {
  const leastKcal = Math.max(
    ...days.flatMap(({ open }) => open.map((one) => (one.meal === meal && one.leastKcal) || 0)),
  );
  if (leastKcal === 0) return menu.allowed[meal];
  const filling = menu.allowed[meal].filter(({ kcal }) => kcal * SERVINGS.max >= leastKcal);
  return filling.length > 0 ? filling : menu.allowed[meal];
}

function linkSeats(board: Board, { days, dayBefore = {}, dayAfter = {} }: SearchRequest): void {
  const closedDays: Portions[] = [dayBefore, ...days.map(({ closed }) => closed), dayAfter];
  for (const meal of MEAL_TYPES) {
    const seats = board.seats.filter((seat) => seat.meal === meal);
    const neighborAt = (index: number): Neighbor => {
      const closed = closedDays[index + 1][meal];
      return seats.find(({ day }) => day.index === index) ?? { dish: closed && board.dishFor(closed.recipe) };
    };
    for (const seat of seats) {
      seat.before = neighborAt(seat.day.index - 1);
      seat.after = neighborAt(seat.day.index + 1);
      seat.peers = seats.filter((peer) => peer !== seat && peer.urn);
      if (seat.urn) seat.fairUses = Math.max(board.mostUses, Math.ceil(seats.length / board.ranked(meal).length));
    }
  }
}

/** Lays out a first guess: kept meals as they are, the others drawn at random. Every open meal needs a recipe to draw. */
export function boardFor(request: SearchRequest): Board {
  const { menu, targets, mostUses } = request;
  const random = randomBitsFrom(request.seed);
  const strainOf = strainFor(targets);
  const foodNamed = oneForEach<string, Dish['foods'][number]>(() => ({ dishes: 0 }));
  const dishFor = oneForEach((recipe: Recipe) => {
    const foods = [...new Set(recipe.ingredients.map(({ name }) => foodNamed(name.toLowerCase())))];
    return dishOf(recipe, strainOf(recipe), menu.favorites.has(recipe.id), foods, targets);
  });
  const ranked = oneForEach((meal: MealType) => easiestFirst(recipesFor(request, meal), strainOf));
  const urnFor = oneForEach((meal: MealType) => urnOf(ranked(meal), menu.favorites, random).map(dishFor));

  function seatFor(day: Day, { meal, current, held, leastKcal = 0 }: OpenMeal): Seat {
    const kept = current?.stance === 'keep' ? current : undefined;
    const start = held ?? kept?.recipe;
    const dish = start ? dishFor(start) : leastUsedDraw(urnFor(meal), random);
    const least = shareOf(leastKcal, targets.kcal);
    const keptQuarters = kept ? quartersIn(kept.servings) : 0;
    const { min, max } = goodShareOf(meal);
    const seat: Seat = {
      meal,
      day,
      dish,
      quarters: 0,
      kcal: 0,
      carbs: 0,
      sugar: 0,
      cholesterol: 0,
      protein: 0,
      fat: 0,
      lopsided: 0,
      cost: 0,
      urn: held ? undefined : urnFor(meal),
      peers: [],
      fairUses: mostUses,
      before: { dish: undefined },
      after: { dish: undefined },
      kept: kept && dishFor(kept.recipe),
      keptQuarters,
      spurned: current?.stance === 'replace' ? dishFor(current.recipe) : undefined,
      leastKcal: least,
      usualKcal: shareOf(USUAL_SHARE[meal], 1),
      goodKcalMin: min > 0 ? shareOf(min, 1) + ROUNDING : 0,
      goodKcalMax: shareOf(max, 1) - ROUNDING,
    };
    dishUp(seat, kept && dish.kcal * keptQuarters >= least ? keptQuarters : startingQuarters(dish, meal, least));
    countUses(dish, 1);
    return seat;
  }

  for (const { recipe } of request.days.flatMap(({ closed }) => Object.values(closed))) countUses(dishFor(recipe), 1);
  const days = request.days.flatMap(({ open, settled }, index) => {
    if (open.length === 0) return [];
    const { kcal, carbs, sugar, cholesterol, protein, fat } = sharesOf(settled, 1, targets);
    const day: Day = {
      kcal,
      carbs,
      sugar,
      cholesterol,
      protein,
      fat,
      index,
      seats: [],
      picks: [],
      lopsided: 0,
      miss: 0,
      shortfall: 0,
      cost: 0,
    };
    day.seats = open.map((meal) => seatFor(day, meal));
    day.picks = MEAL_TYPES.map((_, at) => day.seats[at % day.seats.length]);
    return [day];
  });
  const seats = days.flatMap((day) => day.seats);
  const board: Board = { days, seats, ...bandsFor(request), mostUses, random, dishFor, ranked };
  linkSeats(board, request);
  return board;
}
