import { foodKey, foodWords, nameForCount, tidyName } from '@/domain/ingredients/foodNames';
import { usualCategoryOf } from '@/domain/ingredients/knownFoods';
import { isVolumeUnit, isWeightUnit, knownUnit, measureOf, SIZES } from '@/domain/ingredients/units';
import { readTypedNumber } from '@/domain/numbers/typedNumber';
import type { FoodCategory, Recipe } from '@/domain/recipes/recipe';

import { LONGEST_ITEM, type ShoppingItem } from './shoppingRows';

export type TypedItem = Pick<ShoppingItem, 'text' | 'name' | 'qty' | 'unit'>;
type Reading = Omit<TypedItem, 'text'>;

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const FIGURE = String.raw`(?:\d+ )?\d+/\d+|\d[\d.,]*\d|[.,]?\d`;
const LEADING = new RegExp(
  `^(?:(${FIGURE})( ?[x×] | ?)|(${NUMBER_WORDS.join('|')}|(?:a )?half(?: an?)?|an?) )(.+)$`,
  'i',
);
const TRAILING = new RegExp(`^(.+?)([,:]? [x×] ?|[,:] | - | \\(| )(${FIGURE}) ?([a-z. ]*)\\)?$`, 'i');

// What follows a number that is part of the name: "5 spice powder", "7 up", "60 watt bulbs".
const NAMED_BY_NUMBER = /^(?:up|island|percent|ply|volt|watt|inch|in (?:1|one)|and half)\b/i;
const NAMED_UNLESS_PLURAL = /^(?:spice|grain|bean|cheese|seed|layer|minute)\b(?:.*[^s])?$/i;

function amountOf(figure: string, unit: string): number | undefined {
  // The range settles "1,500": grams and milliliters come in thousands, and nothing else does.
  const small = ['mg', 'g', 'ml'].includes(unit);
  return readTypedNumber(figure, { min: 0.01, max: small ? 100_000 : 999, whole: small }).value;
}

function wordAmount(word: string): number {
  return /half/i.test(word) ? 0.5 : NUMBER_WORDS.indexOf(word.toLowerCase()) + 1 || 1;
}

/** Single letters other than g and l start names here: "T bone steaks", "C batteries". */
function unitNamed(words: string): string | undefined {
  const unit = /^[tc]$/i.test(words) ? undefined : knownUnit(words);
  return unit && !SIZES.includes(unit) ? unit : undefined;
}

function reading(name: string, amount: number | undefined, typedUnit: string): Reading | undefined {
  if (amount === undefined) return undefined;
  const { amount: qty, unit } = measureOf(amount, typedUnit);
  return { name, qty, unit };
}

function readLeading(text: string): Reading | undefined {
  const [, figure, gap, word, rest] = LEADING.exec(text) ?? [];
  if (!rest || NAMED_BY_NUMBER.test(rest)) return undefined;
  const amountIn = (unit: string): number | undefined => (word ? wordAmount(word) : amountOf(figure, unit));

  const [, unitWords = '', of, name] = /^((?:fl(?:uid)?\.? )?[a-z.]+) (of )?(.+)$/i.exec(rest) ?? [];
  const unit = unitNamed(unitWords);
  if (unit) {
    const amount = amountIn(unit);
    const measures = isWeightUnit(unit) || isVolumeUnit(unit) || unit === 'dozen';
    // "6 pack beer" and "2 fillet steaks" are not six packs or two fillets.
    const agrees = nameForCount(unitWords, amount ?? 1) === unitWords;
    if (measures || of || agrees) return reading(name, amount, unit);
  }
  const counts = gap !== '' && !/^an?$|half/i.test(word ?? '') && !/^%/.test(rest) && !NAMED_UNLESS_PLURAL.test(rest);
  return counts ? reading(rest, amountIn(''), '') : undefined;
}

/** A bare number at the end is left alone, as in "omega 3". */
function readTrailing(text: string): Reading | undefined {
  const [, name, gap, figure, unitWords] = TRAILING.exec(text) ?? [];
  if (!name) return undefined;
  const unit = unitWords ? unitNamed(unitWords) : gap === ' ' ? undefined : '';
  return unit === undefined ? undefined : reading(name, amountOf(figure, unit), unit);
}

const tidyTyped = (typed: string): string => tidyName(typed.replace(/[\0-\x1f]/g, ' '));

export function problemOfTyped(typed: string): 'empty' | 'tooLong' | undefined {
  const { length } = tidyTyped(typed);
  return length === 0 ? 'empty' : length > LONGEST_ITEM ? 'tooLong' : undefined;
}

/** Reads "2 lb carrots", "milk x2" or "toilet paper". Whatever is not surely an amount stays in the name. */
export function readTypedItem(typed: string): TypedItem {
  const text = tidyTyped(typed).slice(0, LONGEST_ITEM);
  const plain = text
    .replace(/(\d?) ?([¼-¾⅐-⅞])/g, (found: string, whole: string, sign: string) => {
      const before = whole ? `${whole} ` : found.slice(0, -1);
      return before + sign.normalize('NFKC');
    })
    .replace(/⁄/g, '/');
  const read = readLeading(plain) ?? readTrailing(plain);
  return { text, ...(read && read.name.length <= text.length ? read : { name: text, qty: 0, unit: '' }) };
}

/** Where the catalog puts each of its ingredients, by `foodKey`. */
export function catalogCategories(recipes: readonly Recipe[]): Map<string, FoodCategory> {
  const byName = new Map(recipes.flatMap(({ ingredients }) => ingredients.map((one) => [one.name, one.category])));
  return new Map([...byName].map(([name, category]) => [foodKey(name), category]));
}

export function categoryOfItem({ name, unit }: TypedItem, catalog: ReadonlyMap<string, FoodCategory>): FoodCategory {
  const words = foodWords(name);
  const known = catalog.get(words.join('')) ?? usualCategoryOf(words);
  if (known && (unit === 'can' || unit === 'jar')) return 'pantry';
  // The singular is the spice.
  if (known === 'pantry' && /\bpeppers$/i.test(name)) return 'produce';
  return known ?? 'other';
}

// What follows a comma and says more about the thing before it.
const REMARK = /^(?:[x×]? ?[\d.,]+$|(?:the|not|no|any|if|for|from|with|without|but|or)\b)/i;

/** Commas part a list only when it names two known things, so that "eggs, 12" and "milk, semi-skimmed" stay whole. */
export function splitTypedItems(text: string): string[] {
  const isKnown = (part: string): boolean => !!usualCategoryOf(foodWords(readTypedItem(part).name));
  const partsOf = (whole: string, mark: RegExp): string[] => whole.split(mark).flatMap((part) => part.trim() || []);
  const items: string[] = [];
  for (const line of partsOf(text, /[;\n]/)) {
    for (const [at, part] of partsOf(line, /(?<!\d),|,(?!\d)/).entries()) {
      if (at > 0 && REMARK.test(part)) items[items.length - 1] += `, ${part}`;
      else items.push(part);
    }
  }
  return items.filter(isKnown).length > 1 ? items : partsOf(text, /[;\n]/);
}
