import type { Nutrients } from '@/domain/nutrition/nutrients';
import type { Recipe } from '@/domain/recipes/recipe';
import { FOOD_TAGS } from '@/domain/recipes/tags';
import type { Challenge, Exercise } from '@/domain/workouts/exercise';

import { dietTagsNeededBy } from './dietWords';
import { dislikeTagsIn } from './dislikeWords';
import { type CatalogEntry, type FieldProblem, entryState } from './entries';

const MOST_KCAL_A_SERVING = 2000;
const MOST_CHOLESTEROL_MG_A_SERVING = 1500;
const MOST_AMOUNT = { reps: 200, seconds: 1800 };

// Labels round each figure, and fiber gives less energy than other carbs, so the sums are never exact.
const ROUNDING_G = 1;
const ENERGY_SLACK = { share: 0.2, kcal: 20 };

const KNOWN_TAGS: ReadonlySet<string> = new Set(FOOD_TAGS);

type ExercisesById = ReadonlyMap<string, Exercise>;

function problemIf(wrong: boolean, field: string, message: string): FieldProblem[] {
  return wrong ? [{ field, message }] : [];
}

/** Atwater's general factors: 4 kcal a gram of carbs or protein, 9 a gram of fat. */
function energyProblems({ kcal, carbs_g, protein_g, fat_g, fiber_g }: Nutrients): FieldProblem[] {
  const expected = 4 * (carbs_g + protein_g) + 9 * fat_g;
  const slack = Math.max(ENERGY_SLACK.kcal, expected * ENERGY_SLACK.share);
  if (kcal === 0) return [{ field: 'kcal', message: 'Enter the calories in one serving.' }];
  if (kcal > MOST_KCAL_A_SERVING) {
    const message = `Over ${MOST_KCAL_A_SERVING} calories is too much for one serving. Are these figures for the whole recipe?`;
    return [{ field: 'kcal', message }];
  }
  return problemIf(
    kcal > expected + slack || kcal < expected - 4 * fiber_g - slack,
    'kcal',
    `The carbs, protein and fat add up to about ${Math.round(expected)} calories, not ${kcal}. Check all four.`,
  );
}

function nutritionProblems(recipe: Recipe): FieldProblem[] {
  const { carbs_g, sugar_g, fiber_g, cholesterol_mg } = recipe;
  const sugarOver = sugar_g > carbs_g + ROUNDING_G;
  return [
    ...energyProblems(recipe),
    ...problemIf(sugarOver, 'sugar_g', 'Sugar is part of the carbs, so it cannot be more than they are.'),
    ...problemIf(
      !sugarOver && sugar_g + fiber_g > carbs_g * 1.1 + ROUNDING_G,
      'fiber_g',
      'Fiber and sugar come to more than the carbs. Enter total carbs, with the fiber included.',
    ),
    ...problemIf(
      cholesterol_mg > MOST_CHOLESTEROL_MG_A_SERVING,
      'cholesterol_mg',
      `Over ${MOST_CHOLESTEROL_MG_A_SERVING} mg of cholesterol is too much for one serving.`,
    ),
  ];
}

function unknownTag(tag: string, field: string): FieldProblem[] {
  return problemIf(!KNOWN_TAGS.has(tag), field, `Members cannot choose the tag "${tag}". Use one from the list.`);
}

interface Tagged {
  tags: readonly string[];
  ingredients: readonly { name: string; tag: string }[];
}

function tagsHeldBy({ tags, ingredients }: Tagged): Set<string> {
  return new Set([...tags, ...ingredients.map(({ tag }) => tag)]);
}

/** Diet tags that the ingredients' names call for and that the recipe lacks, with each ingredient's position. */
function missingDietTags(recipe: Tagged): { position: number; tag: string }[] {
  const held = tagsHeldBy(recipe);
  return recipe.ingredients.flatMap(({ name, tag: own }, position) => {
    // A member who dislikes "meat" means beef and pork too.
    const implied = own === 'beef' || own === 'pork' ? ['meat'] : [];
    const needed = new Set([...dietTagsNeededBy(name), ...implied]);
    return [...needed].filter((tag) => !held.has(tag)).map((tag) => ({ position, tag }));
  });
}

function missingDislikeTags(recipe: Tagged): string[] {
  const held = tagsHeldBy(recipe);
  return [...new Set(recipe.ingredients.flatMap(({ name }) => dislikeTagsIn(name)))].filter((tag) => !held.has(tag));
}

/** Members' dislikes work by tag, so a published recipe gets those that its ingredients' names show. */
export function withDislikeTags(recipe: Recipe): Recipe {
  return recipe.published ? { ...recipe, tags: [...new Set([...recipe.tags, ...missingDislikeTags(recipe)])] } : recipe;
}

/** Every tag that the ingredients' names show and the recipe lacks, for diets and for dislikes. */
export function tagsToAdd(recipe: Tagged): string[] {
  return [...new Set([...missingDietTags(recipe).map(({ tag }) => tag), ...missingDislikeTags(recipe)])];
}

function recipeProblems(recipe: Recipe): FieldProblem[] {
  const { ingredients, tags } = recipe;
  return [
    ...problemIf(recipe.author === '', 'author', 'Name the author. Members see who wrote a recipe.'),
    ...problemIf(ingredients.length === 0, 'ingredients', 'Add at least one ingredient.'),
    ...ingredients.flatMap(({ tag }, position) => (tag ? unknownTag(tag, `ingredients.${position}.tag`) : [])),
    ...missingDietTags(recipe).map(({ position, tag }) => ({
      field: `ingredients.${position}.tag`,
      message: `"${ingredients[position].name}" needs the tag "${tag}", or members who avoid that will be served it.`,
    })),
    ...tags.flatMap((tag) => unknownTag(tag, 'tags')),
    ...problemIf(recipe.steps.length === 0, 'steps', 'Add at least one step.'),
    ...nutritionProblems(recipe),
  ];
}

function amountProblems(amount: number, unit: Exercise['unit'], field: string): FieldProblem[] {
  return problemIf(amount > MOST_AMOUNT[unit], field, `Over ${MOST_AMOUNT[unit]} ${unit} is too much for one set.`);
}

function challengeProblems({ days, tasks }: Challenge, exercises: ExercisesById): FieldProblem[] {
  return [
    ...problemIf(tasks.length === 0, 'tasks', 'Add at least one task.'),
    ...tasks.flatMap(({ day, exercise_id, amount }, position) => {
      const exercise = exercises.get(exercise_id);
      const field = `tasks.${position}`;
      return [
        ...problemIf(day > days, `${field}.day`, `The challenge ends on day ${days}.`),
        ...(exercise
          ? [
              ...problemIf(
                entryState(exercise) !== 'published',
                `${field}.exercise_id`,
                `"${exercise.name}" is not published. Publish it first, or choose another exercise.`,
              ),
              ...amountProblems(amount, exercise.unit, `${field}.amount`),
            ]
          : [{ field: `${field}.exercise_id`, message: `There is no exercise with the id "${exercise_id}".` }]),
      ];
    }),
  ];
}

/** What must be fixed before members may see an entry. A draft may have any of these. */
export function publishingProblems(entry: CatalogEntry, exercises: ExercisesById): FieldProblem[] {
  if (entryState(entry) !== 'published') return [];
  if ('ingredients' in entry) return recipeProblems(entry);
  if ('tasks' in entry) return challengeProblems(entry, exercises);
  return amountProblems(entry.default_amount, entry.unit, 'default_amount');
}
