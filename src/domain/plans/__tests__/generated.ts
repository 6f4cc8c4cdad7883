import { roundToPlaces } from '@/domain/numbers/rounding';
import { MEAL_TYPES, type MealType, type Recipe } from '@/domain/recipes/recipe';
import { DIET_FLAGS, FOOD_TAGS } from '@/domain/recipes/tags';
import { targetsAt, type Targets } from '@/domain/targets/dailyTargets';

import { NO_TASTES, type Tastes } from '../menu';
import { BITS_RANGE, randomBitsFrom } from '../search/seededRandom';

/** Gives a number from `low` up to `high`. */
type Between = (low: number, high: number) => number;

function betweenFrom(seed: string): Between {
  const random = randomBitsFrom(seed);
  return (low, high) => low + ((high - low) * random()) / BITS_RANGE;
}

function someOf<Item>(items: readonly Item[], count: number, between: Between): Item[] {
  const left = [...items];
  return Array.from({ length: Math.floor(count) }, () => left.splice(Math.floor(between(0, left.length)), 1)[0]);
}

export function recipeOf(id: string, meal_type: MealType, fields: Partial<Recipe> = {}): Recipe {
  const nutrients = { kcal: 500, carbs_g: 40, protein_g: 32, fat_g: 23, sugar_g: 5, fiber_g: 6, cholesterol_mg: 40 };
  const rest = { servings: 4, tags: [], ingredients: [], steps: [], image_url: null, author: '', sample: false };
  return { id, title: id, meal_type, ...nutrients, ...rest, published: true, archived: false, ...fields };
}

/** Like ordinary home cooking: most recipes have too many carbs or too little protein to fit a day on their own. */
export function generatedCatalog(size: number, seed: string): Recipe[] {
  const between = betweenFrom(seed);
  return Array.from({ length: size }, (_, index) => {
    const meal = MEAL_TYPES[index % MEAL_TYPES.length];
    const sweet = meal === 'breakfast' || meal === 'snack';
    const kcal = Math.round(meal === 'snack' ? between(50, 260) : between(130, 520));
    const carbShare = between(0.22, sweet ? 0.85 : 0.78);
    const proteinShare = (1 - carbShare) * between(0.15, sweet ? 0.42 : 0.58);
    const grams = (share: number, kcalPerGram: number): number => roundToPlaces((kcal * share) / kcalPerGram, 1);
    const tags = someOf(FOOD_TAGS, between(1, 6), between);
    return recipeOf(`${seed}-${index}`, meal, {
      kcal,
      carbs_g: grams(carbShare, 4),
      protein_g: grams(proteinShare, 4),
      fat_g: grams(1 - carbShare - proteinShare, 9),
      sugar_g: grams(carbShare * between(0.04, sweet ? 0.65 : 0.35), 4),
      fiber_g: grams(carbShare * between(0.03, 0.2), 4),
      cholesterol_mg: Math.round(Math.max(0, between(-0.6, 1.2)) * proteinShare * kcal),
      ingredients: tags.map((tag) => ({ name: tag.replace('_', ' '), qty: 100, unit: 'g', category: 'other', tag })),
    });
  });
}

export interface GeneratedMember {
  id: string;
  targets: Targets;
  tastes: Tastes;
}

/** 1,200 to 3,500 kcal and up to 8 disliked tags. Each diet flag, and none, comes in turn; one in five adds another. */
export function generatedMembers(count: number, seed: string): GeneratedMember[] {
  const between = betweenFrom(seed);
  return Array.from({ length: count }, (_, index) => {
    const kcal = Math.round(between(1200, 3500));
    const turn = index % (DIET_FLAGS.length + 1);
    const diets = [...DIET_FLAGS.slice(turn, turn + 1), ...someOf(DIET_FLAGS, between(0, 1.25), between)];
    return {
      id: `${seed}-${index}`,
      targets: targetsAt(kcal, kcal >= 1500 && index % 2 === 0 ? 1500 : 1200),
      tastes: {
        ...NO_TASTES,
        diet_flags: [...new Set(diets)],
        disliked_tags: someOf(FOOD_TAGS, between(0, 9), between),
      },
    };
  });
}
