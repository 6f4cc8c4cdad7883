import { z } from 'zod';

import { idFromTitle } from '@/domain/catalog/catalogFile';
import { nutritionOfOneServing } from '@/domain/catalog/recipeNutrition';
import { roundToPlaces } from '@/domain/numbers/rounding';
import { type Nutrients, nutrientsFrom } from '@/domain/nutrition/nutrients';
import { type Ingredient, MEAL_TYPES, type MealType, type Recipe, foodCategorySchema } from '@/domain/recipes/recipe';
import { FOOD_TAGS } from '@/domain/recipes/tags';

import { sr28Food } from '../foods/sr28';
import breakfast from './data/breakfast.json';
import dinner from './data/dinner.json';
import lunch from './data/lunch.json';
import pantryFile from './data/pantry.json';
import snack from './data/snack.json';

const AUTHOR = 'Meal Planner samples';
const WRITTEN_RECIPES = { breakfast, lunch, dinner, snack };
const TEASPOONS: Partial<Record<string, number>> = { tsp: 1, tbsp: 3, cup: 48 };

/** "1 1/2 cup frozen peas", "2 carrot", or a name alone for something added to taste. */
const INGREDIENT_LINE = /^(?:(\d+) )?(?:(\d)\/(\d) )?(?:(g|tsp|tbsp|cup|clove|slice|stalk|can) )?(.+)$/;

const pantrySchema = z.record(
  z.string(),
  z.object({
    /** The food's row in USDA SR28. */
    ndb: z.string(),
    category: foodCategorySchema,
    unit: z.string(),
    /** The edible weight of one `unit`. */
    grams: z.number().positive(),
    /** The first goes on the ingredient, and all go on the recipe. */
    tags: z.array(z.enum(FOOD_TAGS)),
  }),
);
type Pantry = z.infer<typeof pantrySchema>;

interface WeighedIngredient {
  ingredient: Ingredient;
  tags: string[];
  nutrients: Nutrients;
}

function weigh(line: string, pantry: Pantry): WeighedIngredient {
  const [, whole = 0, numerator = 0, denominator = 1, unit = '', name] = INGREDIENT_LINE.exec(line) ?? [];
  const food = pantry[name];
  if (!food) throw new Error(`The sample pantry has no food for "${line}".`);
  const qty = Number(whole) + Number(numerator) / Number(denominator);
  const pantryUnits = qty === 0 || unit === food.unit ? 1 : (TEASPOONS[unit] ?? NaN) / (TEASPOONS[food.unit] ?? NaN);
  if (Number.isNaN(pantryUnits)) throw new Error(`"${line}" does not convert to the pantry's "${food.unit}".`);

  const { per100g } = sr28Food(food.ndb);
  const nutrients = nutrientsFrom((key) => {
    const figure = per100g[key];
    if (figure === null) throw new Error(`USDA leaves ${key} blank for "${name}". Choose a complete row.`);
    return (figure * qty * pantryUnits * food.grams) / 100;
  });
  const { category, tags } = food;
  return { ingredient: { name, qty: roundToPlaces(qty, 4), unit, category, tag: tags[0] ?? '' }, tags, nutrients };
}

function recipesFor(meal: MealType, pantry: Pantry): Recipe[] {
  return WRITTEN_RECIPES[meal].map(({ title, servings, ingredients, steps }) => {
    const weighed = ingredients.map((line) => weigh(line, pantry));
    return {
      id: idFromTitle(`sample ${title}`),
      title,
      meal_type: meal,
      servings,
      ...nutritionOfOneServing(
        weighed.map(({ nutrients }) => nutrients),
        servings,
      ),
      tags: [...new Set(weighed.flatMap(({ tags }) => tags))].sort(),
      ingredients: weighed.map(({ ingredient }) => ingredient),
      steps,
      image_url: null,
      author: AUTHOR,
      sample: true,
      published: true,
      archived: false,
    };
  });
}

/** The demo's model-written recipes. Their nutrition is computed from the ingredients' weights and USDA SR28. */
export function sampleRecipes(): Recipe[] {
  const pantry = pantrySchema.parse(pantryFile);
  return MEAL_TYPES.flatMap((meal) => recipesFor(meal, pantry));
}
