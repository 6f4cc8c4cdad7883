// Editors type ingredients as cookbooks print them: the unit beside the amount, or the whole line as the name.
import { foodWords, nameAsBought, tidyName } from '@/domain/ingredients/foodNames';
import { usualCategoryOf } from '@/domain/ingredients/knownFoods';
import { knownUnit } from '@/domain/ingredients/units';
import type { FoodCategory } from '@/domain/recipes/recipe';

interface TypedIngredient {
  name: string;
  qty: string;
  unit: string;
  category: string;
}

const AMOUNT = String.raw`(?:\d+ )?\d+/\d+|(?:\d+ ?)?[\u00bc-\u00be\u2150-\u215e]|\d*[.,]?\d+`;
const AMOUNT_THEN_WORDS = new RegExp(String.raw`^(${AMOUNT}|an?(?= )) ?([a-z].*)$`, 'i');
const NUMBER_IN_NAME = /^(?:00 |\d+ ?(?:spice|grain|bean|cheese|up)\b)/i;
const RANGE_THEN_WORDS = new RegExp(String.raw`^((?:${AMOUNT}) ?(?:[-–]|to|or) ?(?:${AMOUNT})) ?([a-z].*)$`, 'i');
const PACK_SIZE = /^\s*(\d+) ?(\(\d[^)]*\)) (.+)$/;
const LONE_NUMBER = /(?:^|[\s(])(?:\d+(?![\d./]*\s?%|[\d./]*-[a-z])|[\u00bc-\u00be\u2150-\u215e])/i;
const ENDS_TO_TASTE = /,? +\(?(?:to taste|as needed)\)?\s*$/i;
const TO_TASTE = /^(?:to taste|as needed)$/i;
const LONGEST_UNIT_WORDS = 2;

function splitAmount(text: string): { qty: string; rest: string } | undefined {
  const tidy = tidyName(text);
  const [, amount, rest] = RANGE_THEN_WORDS.exec(tidy) ?? AMOUNT_THEN_WORDS.exec(tidy) ?? [];
  return amount ? { qty: /^a/i.test(amount) ? '1' : amount, rest } : undefined;
}

function splitUnit(text: string): { unit: string; name: string } {
  const words = text.split(' ');
  for (let count = Math.min(LONGEST_UNIT_WORDS, words.length - 1); count > 0; count--) {
    const unit = knownUnit(words.slice(0, count).join(' '));
    if (unit) return { unit, name: words.slice(count).join(' ').replace(/^of /i, '') };
  }
  return { unit: '', name: text };
}

function inOwnBoxes({ name, qty, unit }: TypedIngredient): Partial<TypedIngredient> {
  if (TO_TASTE.test(qty.trim())) return { qty: '' };
  if (unit.trim() !== '') return {};
  if (qty.trim() === '') {
    // "1 (14 oz) can tomatoes" is read as "1 can tomatoes (14 oz)".
    const line = NUMBER_IN_NAME.test(name.trim()) ? undefined : splitAmount(name.replace(PACK_SIZE, '$1 $3 $2'));
    return line ? { qty: line.qty, ...splitUnit(line.rest) } : { name: name.replace(ENDS_TO_TASTE, '') };
  }
  const amount = splitAmount(qty);
  const typedUnit = amount && knownUnit(amount.rest);
  return amount && typedUnit ? { qty: amount.qty, unit: typedUnit } : {};
}

function usualAisleOf(name: string): FoodCategory | undefined {
  const aisleOf = (text: string): FoodCategory | undefined => usualCategoryOf(foodWords(text));
  // What follows a comma or a bracket is mostly a note: "feta, crumbled".
  return aisleOf(nameAsBought(name)) ?? aisleOf(name.split(/[,(]/)[0]);
}

/** Moves what was typed into the boxes where it belongs, and gives a known food its aisle unless one was chosen. */
export function sortedIngredient<Line extends TypedIngredient>(typed: Line): Line {
  const line = { ...typed, ...inOwnBoxes(typed) };
  return { ...line, category: line.category || (usualAisleOf(line.name) ?? '') };
}

/** Whether a name such as "juice of 1 lemon" holds an amount that was not read, and would pass as "to taste". */
export function hidesAmount(typed: TypedIngredient): boolean {
  const { name, qty } = sortedIngredient(typed);
  return `${typed.qty}${qty}`.trim() === '' && LONE_NUMBER.test(name) && !NUMBER_IN_NAME.test(name.trim());
}
