// What the staff forms, the editor's routes and the import file all accept, and how it becomes an entry.
import { z } from 'zod';

import { NUTRIENT_KEYS, type NutrientKey } from '@/domain/nutrition/nutrients';
import { FOOD_CATEGORIES, MEAL_TYPES, catalogIdSchema, ingredientSchema, recipeSchema } from '@/domain/recipes/recipe';
import { FOCUS_AREAS, challengeSchema, exerciseSchema } from '@/domain/workouts/exercise';

import { asKeyword, typedChoice, typedList, typedNumber, typedRecord, typedSwitch, typedText } from './typedFields';

const recipe = recipeSchema.shape;
const ingredient = ingredientSchema.shape;
const exercise = exerciseSchema.shape;
const challenge = challengeSchema.shape;
const task = challenge.tasks.element.shape;

const ID_RULE = 'An id is text of up to 80 letters, digits, hyphens and underscores.';
const idSchema = z
  .string(ID_RULE)
  .trim()
  .refine((id) => catalogIdSchema.safeParse(id).success, ID_RULE);

// A picture on another host would tell that host which recipes a member opens.
const PICTURE_RULE = 'Use null, or the address that an upload gave: /api/media/ and its id.';
const pictureSchema = z
  .string(PICTURE_RULE)
  .trim()
  .regex(/^(\/api\/media\/[\da-f-]{36})?$/, PICTURE_RULE)
  .nullish()
  .transform((address) => address || null);

const tagSchema = typedText(ingredient.tag).overwrite(asKeyword);
const stateFields = { published: typedSwitch.default(false), archived: typedSwitch.default(false) };

const nutrientFields = Object.fromEntries(NUTRIENT_KEYS.map((key) => [key, typedNumber(recipe[key])])) as Record<
  NutrientKey,
  ReturnType<typeof typedNumber>
>;

export const ingredientInputSchema = typedRecord({
  name: typedText(ingredient.name),
  qty: typedNumber(ingredient.qty, 0),
  unit: typedText(ingredient.unit).default(''),
  category: typedChoice(FOOD_CATEGORIES),
  tag: tagSchema.nullish().transform((tag) => tag ?? ''),
});

export const entryInputSchemas = {
  recipes: typedRecord({
    id: idSchema,
    title: typedText(recipe.title),
    author: typedText(recipe.author).default(''),
    meal_type: typedChoice(MEAL_TYPES),
    servings: typedNumber(recipe.servings),
    ...nutrientFields,
    tags: typedList(tagSchema, recipe.tags).default([]),
    ingredients: typedList(ingredientInputSchema, recipe.ingredients).default([]),
    steps: typedList(typedText(recipe.steps.element), recipe.steps).default([]),
    image_url: pictureSchema,
    sample: typedSwitch.default(false),
    ...stateFields,
  }),
  exercises: typedRecord({
    id: idSchema,
    name: typedText(exercise.name),
    focus: typedChoice(FOCUS_AREAS),
    unit: typedChoice(exercise.unit.options),
    default_amount: typedNumber(exercise.default_amount),
    description: typedText(exercise.description),
    gentle: typedSwitch.default(false),
    image_url: pictureSchema,
    ...stateFields,
  }),
  challenges: typedRecord({
    id: idSchema,
    title: typedText(challenge.title),
    days: typedNumber(challenge.days),
    tasks: typedList(
      typedRecord({
        day: typedNumber(task.day),
        exercise_id: z.string('Choose an exercise.').min(1, 'Choose an exercise.').pipe(idSchema),
        amount: typedNumber(task.amount),
      }),
      challenge.tasks,
    ).default([]),
    ...stateFields,
  }),
};
