import type { FoodAmount, LookupItem, Portion } from '@/domain/lookup/lookupReply';
import { roundToPlaces } from '@/domain/numbers/rounding';
import { nutrientsFrom } from '@/domain/nutrition/nutrients';

import { capitalized, type Food, isDrink, portionOf } from '../foods/food';
import { filled, withCookingFat } from './additions';
import { type Amount, amountIn, isStated } from './amounts';

import type { Entry } from './entries';
import { lexicon } from './lexicon';
import { isPlural, type Token, tokensOf } from './tokens';
import { gramsOf, type Helping, weigh } from './weighing';

/** The food that another is eaten on or in, and how many of it there were. */
export interface Host {
  food: Food;
  quantity: number;
}

const MOST_ALTERNATIVES = 4;
const LONGEST_OWN_NAME = 60;
/** Past any of these, one helping is more likely a slip than a meal. */
const PLAUSIBLE = { grams: 2000, drinkGrams: 4000, kcal: 3000, cholesterol_mg: 2500 };
const RECIPE_HELPINGS = 8;
const LARGEST_QUANTITY = 1e6;
const MILK_ON_CEREAL: Portion = { unit: 'serving', grams: 160 };
/** Nobody weighs out so little cooked porridge, so it is the dry oats. */
const MOST_DRY_CEREAL_GRAMS = 80;
const UNCOOKED_WORDS = ['raw', 'dry', 'dried', 'uncooked', 'unpopped', 'condensed'];
const COOKED_WORDS = 'cooked boiled steamed baked grilled roasted leftover prepared canned drained popped'.split(' ');

function formOf(food: Food, words: ReadonlySet<string>, amount: Amount, isRecipe: boolean): Food {
  if (!food.uncooked) return food;
  const said = [...words].find((word) => UNCOOKED_WORDS.includes(word) || COOKED_WORDS.includes(word));
  if (said && UNCOOKED_WORDS.includes(said)) return food.uncooked;
  if (food.group === 'soups') return isRecipe ? food.uncooked : food;
  if (said || amount.canned || amount.unit === 'can') return food;
  const isDryWeight =
    food.group === 'cereals' && amount.unit === 'gram' && (amount.count ?? 0) <= MOST_DRY_CEREAL_GRAMS;
  return isDryWeight || (isRecipe && food.group !== 'snacks') ? food.uncooked : food;
}

/** How much goes on or in another food when the words don't say. */
function helpingOn(host: Host, food: Food): Helping | undefined {
  if (food.added === 'splash') {
    const isColdCereal = host.food.group === 'cereals' && host.food.per100g.kcal > 200;
    if (isColdCereal) return { quantity: 1, portion: MILK_ON_CEREAL };
    if (!isDrink(host.food) && host.food.group !== 'cereals') return undefined;
  }
  const isSpread = food.group === 'condiments' && host.food.group === 'breads' && food.portions[0].grams <= 32;
  const portion = portionOf(food, food.added) ?? (isSpread ? food.portions[0] : undefined);
  const slices = isSpread && host.quantity <= 4 ? Math.max(1, host.quantity) : 1;
  return portion && { quantity: slices, portion };
}

function rounded({ unit, grams }: Portion): Portion {
  return { unit, grams: Math.max(0.01, roundToPlaces(grams, 2)) };
}

function foodAmount(food: Food, helping: Helping): FoodAmount {
  const portion = helping.portion && rounded(helping.portion);
  const quantity = roundToPlaces(Math.min(helping.quantity, LARGEST_QUANTITY), portion ? 3 : 2);
  const grams = roundToPlaces(gramsOf({ quantity, portion }), 2);
  const listed = food.portions.map((own) => (own.unit === portion?.unit ? portion : rounded(own)));
  return {
    name: food.name,
    grams,
    quantity,
    portion,
    portions: portion && !listed.includes(portion) ? [portion, ...listed] : listed,
    ...nutrientsFrom((key) => roundToPlaces((food.per100g[key] * grams) / 100, 2)),
    unknown: food.unknown,
  };
}

function isDoubtful(food: Food, { grams, kcal, cholesterol_mg }: FoodAmount, helpings: number): boolean {
  const mostGrams = isDrink(food) ? PLAUSIBLE.drinkGrams : PLAUSIBLE.grams;
  return Math.max(grams / mostGrams, kcal / PLAUSIBLE.kcal, cholesterol_mg / PLAUSIBLE.cholesterol_mg) > helpings;
}

/** Keeps the member's own name for a food, with the table's beside it where they differ: "Peach cobbler (apple crumble)". */
function nameFor({ head, parts }: Entry, { name }: Food, line: string): string {
  const typed = [...parts, head].flatMap(({ tokens }) => tokens).sort((a, b) => a.start - b.start);
  const own = tokensOf(name);
  const isWithin = (some: Token[], all: Token[]): boolean =>
    some.every(({ key }) => all.some((token) => token.key === key));
  if (isWithin(typed, own) || name.includes(' with ') || head.food.group === 'other') return name;
  const called = capitalized(line.slice(typed[0].start, typed[typed.length - 1].end));
  if (called.length > LONGEST_OWN_NAME || /[,(]/.test(called)) return name;
  return isWithin(own, typed) && (parts.length === 0 || own.length === 1)
    ? called
    : `${called} (${name.toLowerCase()})`;
}

export function itemFor(
  entry: Entry,
  line: string,
  isRecipe: boolean,
  host: Host | undefined,
): Omit<LookupItem, 'text'> {
  const { head, parts, rest } = entry;
  const amount = amountIn(rest, Math.min(...head.tokens.map(({ start }) => start)));
  const words = new Set(rest.map(({ word }) => word));
  const plural = isPlural(head.tokens[head.tokens.length - 1]);
  const assumed = !isStated(amount);

  const prepared = (food: Food): Food => {
    const form = formOf(food, words, amount, isRecipe);
    return isRecipe ? form : withCookingFat(filled(form, parts), words);
  };
  const measured = (food: Food): FoodAmount =>
    foodAmount(food, (assumed && host && helpingOn(host, food)) || weigh(food, amount, plural));

  const food = prepared(head.food);
  const otherForm = head.food.uncooked && (food === head.food.uncooked ? head.food : head.food.uncooked);
  const similar = (entry.runnersUp ?? lexicon().names.similarTo(head, MOST_ALTERNATIVES)).map(prepared);
  const others = (otherForm ? [otherForm, ...similar] : similar).slice(0, MOST_ALTERNATIVES);
  const figures = measured(food);
  return {
    ...figures,
    name: isRecipe ? food.name : nameFor(entry, food, line),
    assumed,
    doubtful: isDoubtful(food, figures, isRecipe ? RECIPE_HELPINGS : 1),
    alternatives: others.map(measured),
  };
}
