import type { LocalDate } from '@/domain/dates/localDate';
import { foodWords, nameAsBought } from '@/domain/ingredients/foodNames';
import { densityOf, type Density } from '@/domain/ingredients/knownFoods';
import {
  inBaseUnit,
  isVolumeUnit,
  isWeightUnit,
  measureOf,
  SPOONS_AND_CUPS,
  sumMeasures,
  type Measure,
} from '@/domain/ingredients/units';
import type { FoodCategory, Ingredient, MealType, Recipe } from '@/domain/recipes/recipe';
import { remembering } from '@/domain/remembering';

import { LONGEST_FOOD_KEY } from './shoppingRows';

export interface MealToShopFor {
  date: LocalDate;
  meal: MealType;
  recipe: Recipe;
  servings: number;
  /** For a leftover, the earlier day on which its ingredients are used. */
  cookedOn?: LocalDate;
}

export interface FoodUse {
  meal: MealToShopFor;
  /** When the food has to be in the house. */
  day: LocalDate;
  /** For the meal's servings, in the recipe's unit. The amount is 0 for "to taste". */
  measure: Measure;
}

export interface FoodNeed {
  key: string;
  name: string;
  category: FoodCategory;
  density: Density | undefined;
  /** Its volume comes from spoons and cups alone. */
  spooned: boolean;
  uses: FoodUse[];
}

type Food = Omit<FoodNeed, 'spooned' | 'uses'> & { countedIn?: string };

const TAP_WATER =
  /^((tap|cold|cool|warm|hot|boiling|boiled|lukewarm|ice|iced|filtered|fresh) )*(water|ice|ice cube)( (for|as|to) .*)?$/;

// Names that hold their own unit, so that "2 garlic cloves" adds up with 3 cloves of "garlic".
const COUNTED_PARTS = new Map([
  ['garlicclove', { name: 'garlic', countedIn: 'clove' }],
  ['celerystalk', { name: 'celery', countedIn: 'stalk' }],
]);

function foodOf(written: string, category: Ingredient['category']): Food | undefined {
  const name = nameAsBought(written);
  const words = foodWords(name);
  if (name === '' || TAP_WATER.test(words.join(' '))) return undefined;
  const key = words.join('').slice(0, LONGEST_FOOD_KEY) || '?';
  const part = COUNTED_PARTS.get(key);
  if (part) return { ...part, key: part.name, category, density: undefined };
  // The spice and the vegetable differ only by a plural.
  if (key === 'pepper' && category !== 'produce') return { key: 'blackpepper', name, category, density: undefined };
  return { key, name, category, density: densityOf(words) };
}

/** Of "Carrot" and "carrots", the second: fewer capitals, then the plural. */
function readsBetter(name: string, than: string): boolean {
  if (name === than) return false;
  const capitals = (text: string): number => text.replace(/[^A-Z]/g, '').length;
  return (capitals(than) - capitals(name) || name.length - than.length) > 0;
}

// Weeks repeat their names and units many times, and reading them is most of the work.
const readFood = remembering(foodOf);
const readUnit = remembering((unit: string) => measureOf(1, unit));

/** One entry for each food that the meals need, tap water aside. */
export function foodNeedsOf(meals: readonly MealToShopFor[]): FoodNeed[] {
  const needs = new Map<string, FoodNeed>();

  for (const meal of meals) {
    for (const ingredient of meal.recipe.ingredients) {
      const food = readFood(ingredient.name, ingredient.category);
      if (!food) continue;
      const { key, name, category, density } = food;
      const need = needs.get(key) ?? { key, name, category, density, spooned: true, uses: [] };
      needs.set(key, need);

      const one = readUnit(ingredient.unit);
      const amount = (one.amount * ingredient.qty * meal.servings) / meal.recipe.servings;
      const unit = one.unit || (food.countedIn ?? '');
      need.uses.push({ meal, day: meal.cookedOn ?? meal.date, measure: { amount, unit } });
      const addsToVolume = isVolumeUnit(unit) || (density && isWeightUnit(unit));
      if (amount > 0 && addsToVolume && !SPOONS_AND_CUPS.includes(unit)) need.spooned = false;
      if (readsBetter(name, need.name)) need.name = name;
    }
  }
  return [...needs.values()];
}

/** The plain sum: grams, milliliters and each counted unit, with nothing rounded and no density applied. */
export function exactAmount(uses: readonly FoodUse[]): Measure[] {
  return sumMeasures(uses.map(({ measure }) => inBaseUnit(measure)));
}
