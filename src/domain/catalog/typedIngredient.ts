// Editors type ingredients as cookbooks print them: the unit beside the amount, or the whole line as the name.
import { foodWords, nameAsBought } from '@/domain/ingredients/foodNames';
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
const TO_TASTE = /^(?:to taste|as needed)$/i;
const LONGEST_UNIT_WORDS = 2;

function splitAmount(text: string): { qty: string; rest: string } | undefined {
  const [, amount, rest] = AMOUNT_THEN_WORDS.exec(text.trim().replace(/\s+/g, ' ')) ?? [];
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
    const line = NUMBER_IN_NAME.test(name.trim()) ? undefined : splitAmount(name);
    return line ? { qty: line.qty, ...splitUnit(line.rest) } : {};
  }
  const amount = splitAmount(qty);
  const typedUnit = amount && knownUnit(amount.rest);
  return amount && typedUnit ? { qty: amount.qty, unit: typedUnit } : {};
}

function usualAisleOf(name: string): FoodCategory | undefined {
  return usualCategoryOf(foodWords(nameAsBought(name)));
}

/** Moves what was typed into the boxes where it belongs, and gives a known food its aisle unless one was chosen. */
export function sortedIngredient<Line extends TypedIngredient>(typed: Line): Line {
  const line = { ...typed, ...inOwnBoxes(typed) };
  return { ...line, category: line.category || (usualAisleOf(line.name) ?? '') };
}
