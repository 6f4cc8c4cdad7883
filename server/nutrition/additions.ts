import { type Food, mixOf, type Part, portionOf, weightOf } from '../foods/food';
import { canFill } from './dishes';
import type { Mention } from './foodNames';
import { lexicon } from './lexicon';

/** Grams of fat that a way of cooking adds to 100 g. */
const ADDED_FATS = [
  { words: ['fried', 'sauteed'], fat: 'oil', grams: 5, groups: ['vegetables', 'meat', 'fish', 'fruit', 'grains'] },
  { words: ['roasted', 'roast'], fat: 'oil', grams: 3, groups: ['vegetables'] },
  { words: ['buttered'], fat: 'butter', grams: 18, groups: ['breads', 'snacks'] },
  { words: ['buttered'], fat: 'butter', grams: 4, groups: ['vegetables', 'grains'] },
];

function withParts(food: Food, name: string, additions: Part[]): Food {
  const [usual] = food.portions;
  const parts = [{ food, grams: usual.grams }, ...additions];
  const growth = weightOf(parts) / usual.grams;
  const portions = food.portions.map(({ unit, grams }) => ({ unit, grams: unit === 'cup' ? grams : grams * growth }));
  return { ...food, ...mixOf(parts), name, portions, uncooked: undefined };
}

const MOST_FILLINGS = 6;
const listed = new Intl.ListFormat('en-US');

/** A sandwich, wrap or omelet with what it holds. Any other food is returned as it is. */
export function filled(holder: Food, parts: readonly Mention[]): Food {
  if (!holder.filling) return holder;
  const { grams: most, usual } = holder.filling;
  const named = parts.map(({ food }) => food).filter((food) => canFill(holder, food));
  const fillings =
    named.length === 0 && usual ? [lexicon().names.named(usual)] : [...new Set(named)].slice(0, MOST_FILLINGS);
  if (fillings.length === 0) return holder;
  const plainName = ({ name }: Food): string => name.replace(/, cooked$/, '');
  const name = `${plainName(holder)} with ${listed.format(fillings.map((food) => plainName(food).toLowerCase()))}`;
  const weighed = fillings.map((food) => ({
    food,
    grams: Math.min(most, (portionOf(food, food.added) ?? food.portions[0]).grams),
  }));
  return withParts(holder, name, weighed);
}

/** Adds the fat of "fried mushrooms" and "buttered toast". */
export function withCookingFat(food: Food, words: ReadonlySet<string>): Food {
  const method = ADDED_FATS.find((fat) => fat.groups.includes(food.group) && fat.words.some((word) => words.has(word)));
  if (!method || words.has('air') || (food.per100g.fat_g > 9 && method.fat === 'oil')) return food;
  const grams = (food.portions[0].grams * method.grams) / 100;
  return withParts(food, `${food.name}, with ${method.fat}`, [{ food: lexicon().names.named(method.fat), grams }]);
}
