import { KG_PER_POUND, ML_PER_FLUID_OUNCE } from '@/domain/profile/bodyUnits';

import { nameForCount, tidyName } from './foodNames';

export interface Measure {
  amount: number;
  /** A key of `GRAMS_IN` or `ML_IN`, a singular word such as "can", or empty for things that are counted. */
  unit: string;
}

const POUND = KG_PER_POUND * 1000;
export const GRAMS_IN = { mg: 0.001, g: 1, kg: 1000, oz: POUND / 16, lb: POUND };

// US customary measures.
export const ML_IN = {
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  tsp: ML_PER_FLUID_OUNCE / 6,
  dsp: ML_PER_FLUID_OUNCE / 3,
  tbsp: ML_PER_FLUID_OUNCE / 2,
  floz: ML_PER_FLUID_OUNCE,
  cup: ML_PER_FLUID_OUNCE * 8,
  pint: ML_PER_FLUID_OUNCE * 16,
  quart: ML_PER_FLUID_OUNCE * 32,
  gallon: ML_PER_FLUID_OUNCE * 128,
};

export type WeightUnit = keyof typeof GRAMS_IN;
export type VolumeUnit = keyof typeof ML_IN;

export function isWeightUnit(unit: string): unit is WeightUnit {
  return Object.hasOwn(GRAMS_IN, unit);
}

export function isVolumeUnit(unit: string): unit is VolumeUnit {
  return Object.hasOwn(ML_IN, unit);
}

export const SPOONS_AND_CUPS: readonly string[] = ['tsp', 'dsp', 'tbsp', 'cup'] satisfies VolumeUnit[];

/** Written where a unit goes, though they describe the food: "2 large eggs". */
export const SIZES: readonly string[] = ['small', 'medium', 'large'];

/** Too little, or too vague, to add up to something that is bought. */
export const DABS: readonly string[] = ['pinch', 'dash', 'splash', 'drizzle', 'drop', 'sprinkle', 'knob'];

const PORTIONS = (
  'bag bar block bottle box bulb bunch carton clove container cube ear fillet handful head jar leaf link loaf packet ' +
  'pot rasher roll sachet scoop sheet slice spear sprig stalk stick strip tub tube wedge'
).split(' ');

const OTHER_SPELLINGS: Record<string, string> = {
  '': 'piece pc pce each ea whole item unit count ct x',
  mg: 'milligram milligramme',
  g: 'gr gm grm gram gramme',
  kg: 'kilo kilogram kilogramme',
  oz: 'ounce',
  lb: 'pound',
  ml: 'cc milliliter millilitre',
  cl: 'centiliter centilitre',
  dl: 'deciliter decilitre',
  l: 'lt ltr liter litre',
  tsp: 'ts tspn teasp teaspoon teaspoonful',
  dsp: 'dstspn dessertspoon',
  tbsp: 'tb tbl tbs tblsp tbspn tablespoon tablespoonful',
  floz: 'fluidounce fluidoz flounce',
  cup: 'c cupful',
  pint: 'pt',
  quart: 'qt',
  gallon: 'gal',
  dozen: 'doz',
  can: 'tin',
  pack: 'pk pkg package',
  small: 'sm',
  medium: 'med',
  large: 'lg lge',
};

const UNIT_BY_SPELLING = new Map<string, string>([
  ...[...PORTIONS, ...DABS].map((unit) => [unit, unit] as const),
  ...Object.entries(OTHER_SPELLINGS).flatMap(([unit, others]) =>
    [unit, ...others.split(' ')].map((spelling) => [spelling, unit] as const),
  ),
]);

/** The unit that `typed` spells ("Tablespoons", "fl. oz.", "cup(s)"), if it is one. */
export function knownUnit(typed: string): string | undefined {
  const letters = typed.replace(/\(e?s\)|[\s.-]/g, '');
  // The one place where a cook's capital matters.
  if (letters === 'T') return 'tbsp';
  if (letters === 't') return 'tsp';
  const spelling = letters.toLowerCase();
  return UNIT_BY_SPELLING.get(spelling) ?? UNIT_BY_SPELLING.get(nameForCount(spelling, 1));
}

/** An amount with its unit in one spelling. A unit that we don't know is kept, in the singular. */
export function measureOf(amount: number, typedUnit: string): Measure {
  const unit = knownUnit(typedUnit) ?? nameForCount(tidyName(typedUnit).toLowerCase(), 1);
  return unit === 'dozen' ? { amount: amount * 12, unit: '' } : { amount, unit };
}

/** Weights in grams and volumes in milliliters. */
export function inBaseUnit({ amount, unit }: Measure): Measure {
  if (isWeightUnit(unit)) return { amount: amount * GRAMS_IN[unit], unit: 'g' };
  return isVolumeUnit(unit) ? { amount: amount * ML_IN[unit], unit: 'ml' } : { amount, unit };
}

/** One measure for each unit that has an amount, in the order in which they first appear. */
export function sumMeasures(measures: readonly Measure[]): Measure[] {
  const sums: Measure[] = [];
  for (const { amount, unit } of measures) {
    const sum = sums.find((measure) => measure.unit === unit);
    if (sum) sum.amount += amount;
    else if (amount > 0) sums.push({ amount, unit });
  }
  return sums;
}
