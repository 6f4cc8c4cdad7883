import type { Portion } from '@/domain/lookup/lookupReply';

import { type Food, isDrink, portionOf } from '../foods/food';
import type { Amount } from './amounts';
import { CONTAINERS, GRAMS_IN, isExact, MILLILITERS_IN, type Size, SIZES, STAND_INS } from './units';

/** `quantity` of `portion`, or of grams when that is null. */
export interface Helping {
  quantity: number;
  portion: Portion | null;
}

/** Grams a milliliter of a food that has no cup or spoon weight. */
const LOOSE_DENSITY = 0.65;
/** A counted piece under this weight is eaten by the handful, so a size alone means the serving. */
const SMALL_PIECE_GRAMS = 30;
/** A piece of anything heavier, such as a melon, is a slice of it. */
const LARGEST_PIECE_GRAMS = 250;
const SINGLE_PIECES = new Set(['whole', 'link', 'stick', 'strip', 'ball', 'spear', 'finger', 'square']);
const VESSELS = new Set(['glass', 'cup', 'mug']);

export function gramsOf({ quantity, portion }: Helping): number {
  return quantity * (portion?.grams ?? 1);
}

function densityOf(food: Food): number {
  for (const unit of ['cup', 'tablespoon', 'teaspoon']) {
    const portion = portionOf(food, unit);
    if (portion) return portion.grams / (MILLILITERS_IN.get(unit) ?? 1);
  }
  return isDrink(food) ? 1 : LOOSE_DENSITY;
}

function countedPortion(food: Food): Portion {
  return portionOf(food, food.counted) ?? food.portions[0];
}

function portionFor(food: Food, unit: string): Portion {
  const own = portionOf(food, unit);
  if (own) return own;
  const usual = food.portions[0];
  if (isDrink(food) && VESSELS.has(unit) && VESSELS.has(usual.unit)) return usual;
  const milliliters = MILLILITERS_IN.get(unit);
  if (milliliters) {
    // A bowl of something without a cup weight is a serving of it.
    if (unit === 'bowl' && !portionOf(food, 'cup')) return usual;
    return { unit, grams: milliliters * densityOf(food) };
  }
  if (unit === 'serving') return { unit, grams: usual.grams * (food.several ?? 1) };
  if (unit === 'plate') return portionOf(food, 'bowl') ?? { unit, grams: usual.grams * (food.several ?? 1.5) };
  const standIn = STAND_INS.get(unit)?.map((name) => portionOf(food, name));
  const counted = countedPortion(food);
  const isOnePiece = unit === 'piece' && counted.grams <= LARGEST_PIECE_GRAMS && !portionOf(food, 'fillet');
  if (isOnePiece) return food.counted ? counted : (standIn?.find(Boolean) ?? counted);
  const packed = food.several && CONTAINERS.has(unit) ? { unit, grams: usual.grams * food.several } : usual;
  return standIn?.find(Boolean) ?? (SINGLE_PIECES.has(unit) ? counted : packed);
}

function sized(food: Food, portion: Portion, size: Size | undefined, unitGiven: boolean): Portion {
  if (!size) return portion;
  const own = portionOf(food, size.name);
  if (own && (!unitGiven || (isDrink(food) && VESSELS.has(portion.unit)))) return own;
  if (size.factor === 1) return portion;
  return {
    unit: SIZES.has(portion.unit) ? size.name : `${size.name} ${portion.unit}`,
    grams: portion.grams * size.factor,
  };
}

/** The portion meant when no unit is given: "2 eggs", "half a pizza", "large fries", "grapes". */
function impliedPortion(food: Food, { count, size }: Amount, plural: boolean): Portion {
  const counted = countedPortion(food);
  if (count === undefined) return size && !plural && counted.grams >= SMALL_PIECE_GRAMS ? counted : food.portions[0];
  if (count < 1) return portionOf(food, 'whole') ?? (counted.grams < 10 ? food.portions[0] : counted);
  return count === 1 && plural ? food.portions[0] : counted;
}

export function weigh(food: Food, amount: Amount, plural: boolean): Helping {
  const { count, unit, size } = amount;
  if (unit && isExact(unit)) {
    const grams = GRAMS_IN.get(unit) ?? (MILLILITERS_IN.get(unit) ?? 1) * densityOf(food);
    const left = amount.canned ? (food.drained ?? 1) : 1;
    return { quantity: (count ?? 1) * grams * left, portion: null };
  }
  if (unit) return { quantity: count ?? 1, portion: sized(food, portionFor(food, unit), size, true) };
  const portion = sized(food, impliedPortion(food, amount, plural), size, false);
  return { quantity: count ?? (plural ? (food.several ?? 1) : 1), portion };
}
