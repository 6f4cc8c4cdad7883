// The staff forms hold text, finished or not. This turns an entry into such text, and the text back into an entry.
import { z } from 'zod';

import { NUTRIENT_KEYS, type NutrientKey } from '@/domain/nutrition/nutrients';
import type { Recipe } from '@/domain/recipes/recipe';
import type { Challenge, Exercise } from '@/domain/workouts/exercise';

import type { CatalogEntry, CatalogKind, FieldProblem } from './entries';
import { entryInputSchemas } from './entryInput';
import { publishingProblems, tagsToAdd } from './publishChecks';
import { amountAsTyped, numberAsTyped } from './typedFields';
import { hidesAmount, sortedIngredient } from './typedIngredient';

const text = z.string();
const STEP_NUMBERING = /^\s*(?:step \d{1,2}\s*[.):–-]?|\d{1,2}\s*[.):–-](?!\s*\d)|\d{1,2}[.)]\s|[-*]\s|•)\s*/i;

function byNutrient<Value>(valueOf: (key: NutrientKey) => Value): Record<NutrientKey, Value> {
  return Object.fromEntries(NUTRIENT_KEYS.map((key) => [key, valueOf(key)])) as Record<NutrientKey, Value>;
}

/** `published` is what the editor last asked for, since only publishing brings the full checks. */
const sharedValuesSchema = z.object({ id: text, published: z.boolean() });

/** `photo_id` names a newly chosen photo in the upload queue. */
const pictureValuesSchema = z.object({ image_url: text.nullable(), photo_id: text.nullable() });
export type PictureValues = z.infer<typeof pictureValuesSchema>;

const recipeValuesSchema = sharedValuesSchema.extend({
  kind: z.literal('recipes'),
  title: text,
  author: text,
  meal_type: text,
  servings: text,
  ...byNutrient(() => text),
  tags: z.array(text),
  ingredients: z.array(z.object({ name: text, qty: text, unit: text, category: text, tag: text })),
  /** A step a line. */
  steps: text,
  sample: z.boolean(),
  ...pictureValuesSchema.shape,
});
export type RecipeValues = z.infer<typeof recipeValuesSchema>;

const exerciseValuesSchema = sharedValuesSchema.extend({
  kind: z.literal('exercises'),
  name: text,
  focus: text,
  unit: text,
  default_amount: text,
  description: text,
  gentle: z.boolean(),
  ...pictureValuesSchema.shape,
});
export type ExerciseValues = z.infer<typeof exerciseValuesSchema>;

const challengeValuesSchema = sharedValuesSchema.extend({
  kind: z.literal('challenges'),
  title: text,
  days: text,
  tasks: z.array(z.object({ day: text, exercise_id: text, amount: text })),
});
export type ChallengeValues = z.infer<typeof challengeValuesSchema>;

export const entryValuesSchema = z.discriminatedUnion('kind', [
  recipeValuesSchema,
  exerciseValuesSchema,
  challengeValuesSchema,
]);
export type EntryValues = z.infer<typeof entryValuesSchema>;

export const BLANK_INGREDIENT = { name: '', qty: '', unit: '', category: '', tag: '' };

export function blankValues(kind: CatalogKind, id: string, author = ''): EntryValues {
  const shared = { id, published: false };
  const picture = { image_url: null, photo_id: null };
  if (kind === 'challenges') return { kind, ...shared, title: '', days: '', tasks: [] };
  if (kind === 'exercises') {
    const words = { name: '', focus: '', unit: 'reps', default_amount: '', description: '' };
    return { kind, ...shared, ...picture, ...words, gentle: false };
  }
  const words = { title: '', author, meal_type: '', servings: '', steps: '', ...byNutrient(() => '') };
  return { kind, ...shared, ...picture, ...words, tags: [], ingredients: [BLANK_INGREDIENT], sample: false };
}

export function nutrientsAsTyped(nutrients: Record<NutrientKey, number>): Record<NutrientKey, string> {
  const unfilled = NUTRIENT_KEYS.every((key) => nutrients[key] === 0);
  return byNutrient((key) => (unfilled ? '' : numberAsTyped(nutrients[key])));
}

function recipeValues({ archived: _archived, ...recipe }: Recipe): RecipeValues {
  return {
    ...recipe,
    ...nutrientsAsTyped(recipe),
    kind: 'recipes',
    servings: String(recipe.servings),
    ingredients: recipe.ingredients.map((line) => ({ ...line, qty: line.qty === 0 ? '' : amountAsTyped(line.qty) })),
    steps: recipe.steps.join('\n\n'),
    photo_id: null,
  };
}

function exerciseValues({ archived: _archived, ...exercise }: Exercise): ExerciseValues {
  return { ...exercise, kind: 'exercises', default_amount: String(exercise.default_amount), photo_id: null };
}

function challengeValues({ id, published, title, days, tasks }: Challenge): ChallengeValues {
  return {
    kind: 'challenges',
    id,
    published,
    title,
    days: String(days),
    tasks: tasks.map(({ day, exercise_id, amount }) => ({ day: String(day), exercise_id, amount: String(amount) })),
  };
}

export function valuesOf(entry: CatalogEntry): EntryValues {
  if ('ingredients' in entry) return recipeValues(entry);
  return 'tasks' in entry ? challengeValues(entry) : exerciseValues(entry);
}

export function valuesTitle(values: EntryValues): string {
  return (values.kind === 'exercises' ? values.name : values.title).trim();
}

export function queuedPhotoOf(values: EntryValues): string | null {
  return values.kind === 'challenges' ? null : values.photo_id;
}

/** Rows left empty at the end are not errors. Earlier ones are, which keeps each problem on the row that has it. */
export function filledIngredients(lines: RecipeValues['ingredients']): RecipeValues['ingredients'] {
  const filled = lines.map(({ name, qty, unit }) => `${name}${qty}${unit}`.trim() !== '');
  return lines.slice(0, filled.lastIndexOf(true) + 1).map(sortedIngredient);
}

function recipeInput({ kind: _kind, photo_id: _photo, ...values }: RecipeValues): object {
  const nutritionLater = !values.published && NUTRIENT_KEYS.every((key) => values[key].trim() === '');
  return {
    ...values,
    ...(nutritionLater && byNutrient(() => 0)),
    tags: values.published ? [...values.tags, ...tagsToAdd(values)] : values.tags,
    ingredients: filledIngredients(values.ingredients),
    // The app numbers the steps itself.
    steps: values.steps
      .split(/[\r\n]+/)
      .map((step) => step.replace(STEP_NUMBERING, '').trim())
      .filter(Boolean),
  };
}

function inputOf(values: EntryValues): object {
  if (values.kind === 'recipes') return recipeInput(values);
  const { kind: _kind, photo_id: _photo, ...input } = { photo_id: null, ...values };
  return input;
}

function hiddenAmounts(values: EntryValues): FieldProblem[] {
  if (values.kind !== 'recipes' || !values.published) return [];
  const message = 'The name holds a number. Put the amount here, or type “to taste”.';
  return values.ingredients.flatMap((line, position) =>
    hidesAmount(line) ? { field: `ingredients.${position}.qty`, message } : [],
  );
}

export type FormReading = { entry: CatalogEntry; problems: [] } | { entry?: undefined; problems: FieldProblem[] };

/** By the same schemas and checks as the server. Each problem's `field` is a field of the form. */
export function readValues(values: EntryValues, exercises: ReadonlyMap<string, Exercise>): FormReading {
  const { data: entry, error } = entryInputSchemas[values.kind].safeParse(inputOf(values));
  const problems = entry
    ? publishingProblems(entry, exercises)
    : error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
  problems.push(...hiddenAmounts(values));
  if (entry && problems.length === 0) return { entry, problems: [] };
  return {
    problems: problems.map(({ field, message }) => ({
      field: field.replace(/^(steps|tags)\..*/, '$1'),
      // The form shows the choices, under other names than a file's.
      message: message.replace(/^Choose one of: .*/, 'Choose one.'),
    })),
  };
}
