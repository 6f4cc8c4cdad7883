import { z } from 'zod';

import { readTypedNumber, type NumberProblem, type NumberRange } from '@/domain/numbers/typedNumber';
import { NUTRIENT_KEYS, nutrientsFrom, type NutrientKey } from '@/domain/nutrition/nutrients';

import { ENTRY_LIMIT, type EatenFood } from './eatenFood';
import { FOOD_NAME_LENGTH } from './logRows';

function forEachNutrient<Value>(value: Value): Record<NutrientKey, Value> {
  return Object.fromEntries(NUTRIENT_KEYS.map((key) => [key, value])) as Record<NutrientKey, Value>;
}

/** A food typed in from its label. Only the name and the calories are needed. */
export const typedLabelSchema = z.object({
  ...forEachNutrient(z.string()),
  name: z.string(),
  /** A US label counts fiber among the carbs. A UK or EU label lists it apart. */
  fiberIs: z.enum(['included', 'apart']).nullable(),
});
export type TypedLabel = z.infer<typeof typedLabelSchema>;

export function blankLabel(name: string): TypedLabel {
  return { ...forEachNutrient(''), name: name.slice(0, FOOD_NAME_LENGTH), fiberIs: null };
}

export type LabelProblem = NumberProblem | 'noName' | 'whichLabel' | 'overCarbs';
export type LabelProblems = Partial<Record<keyof TypedLabel, LabelProblem>>;

export function labelRange(nutrient: NutrientKey): NumberRange {
  const whole = nutrient === 'kcal' || nutrient === 'cholesterol_mg';
  return whole ? { min: 0, max: ENTRY_LIMIT.kcal, whole } : { min: 0, max: 1000 };
}

const LABEL_UNITS = /kcal|cal(orie)?s?|mg|g(rams?)?/;

export function readLabel(
  typed: TypedLabel,
): { food: EatenFood; problems?: undefined } | { food?: undefined; problems: LabelProblems } {
  const problems: LabelProblems = {};
  const unknown = NUTRIENT_KEYS.filter((key) => key !== 'kcal' && typed[key].trim() === '');
  const amounts = nutrientsFrom((key) => {
    if ((unknown as NutrientKey[]).includes(key)) return 0;
    const { value = 0, problem } = readTypedNumber(typed[key], labelRange(key), LABEL_UNITS);
    if (problem) problems[key] = problem;
    return value;
  });
  const name = typed.name.trim().replace(/\s+/g, ' ');
  if (name === '') problems.name = 'noName';

  const hasCarbs = !unknown.includes('carbs_g') && !problems.carbs_g;
  if (hasCarbs && amounts.fiber_g > 0 && !typed.fiberIs) problems.fiberIs = 'whichLabel';
  if (hasCarbs && typed.fiberIs === 'included' && amounts.fiber_g > amounts.carbs_g) problems.fiber_g = 'overCarbs';
  if (hasCarbs && amounts.sugar_g > amounts.carbs_g) problems.sugar_g = 'overCarbs';
  if (Object.keys(problems).length > 0) return { problems };

  const carbs_g = amounts.carbs_g + (hasCarbs && typed.fiberIs === 'apart' ? amounts.fiber_g : 0);
  return { food: { ...amounts, carbs_g, name, source: 'manual', grams: null, servings: 1, unknown } };
}
