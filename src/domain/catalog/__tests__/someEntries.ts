import type { Recipe } from '@/domain/recipes/recipe';
import type { Challenge, Exercise } from '@/domain/workouts/exercise';

const PUBLISHED = { published: true, archived: false };

export function recipeOf(changes: Partial<Recipe> = {}): Recipe {
  return {
    id: 'chicken-and-rice',
    title: 'Chicken and rice',
    author: 'Test kitchen',
    meal_type: 'dinner',
    servings: 2,
    kcal: 500,
    carbs_g: 40,
    protein_g: 40,
    fat_g: 20,
    sugar_g: 2,
    fiber_g: 3,
    cholesterol_mg: 100,
    tags: [],
    ingredients: [
      { name: 'chicken breast', qty: 300, unit: 'g', category: 'meat_fish', tag: 'poultry' },
      { name: 'brown rice', qty: 0.5, unit: 'cup', category: 'grains', tag: '' },
    ],
    steps: ['Simmer the rice.', 'Fry the chicken.'],
    image_url: null,
    sample: false,
    ...PUBLISHED,
    ...changes,
  };
}

export function exerciseOf(changes: Partial<Exercise> = {}): Exercise {
  return {
    id: 'heel-raises',
    name: 'Heel raises',
    focus: 'legs',
    unit: 'reps',
    default_amount: 10,
    description: 'Hold a counter and rise onto your toes.',
    gentle: true,
    image_url: null,
    ...PUBLISHED,
    ...changes,
  };
}

export function challengeOf(changes: Partial<Challenge> = {}): Challenge {
  const tasks = [{ day: 1, exercise_id: 'heel-raises', amount: 10 }];
  return { id: 'first-week', title: 'First week', days: 7, tasks, ...PUBLISHED, ...changes };
}
