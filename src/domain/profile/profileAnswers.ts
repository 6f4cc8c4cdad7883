import moment from 'moment';
import { z } from 'zod';

import { ageOn, type LocalDate } from '@/domain/dates/localDate';
import { roundToPlaces } from '@/domain/numbers/rounding';
import { readTypedNumber, type NumberProblem, type NumberRange } from '@/domain/numbers/typedNumber';

import { CM_PER_INCH, feetAndInches, INCHES_PER_FOOT, weightAsKg, weightIn } from './bodyUnits';
import { AGE_YEARS, HEIGHT_CM, profileSchema, WEIGHT_KG, type Units } from './profile';

/** The profile form's answers, as given. */
export const profileAnswersSchema = profileSchema.pick({ units: true, diet_flags: true, disliked_tags: true }).extend({
  sex: profileSchema.shape.sex.nullable(),
  activity: profileSchema.shape.activity.nullable(),
  month: z.string(),
  day: z.string(),
  year: z.string(),
  cm: z.string(),
  feet: z.string(),
  inches: z.string(),
  weight: z.string(),
  goal: z.string(),
  otherFoods: z.string(),
});
export type ProfileAnswers = z.infer<typeof profileAnswersSchema>;

type TypedMeasures = Pick<ProfileAnswers, 'units' | 'cm' | 'feet' | 'inches' | 'weight' | 'goal'>;
type TypedBirthDate = Pick<ProfileAnswers, 'month' | 'day' | 'year'>;

export type Reading<Value, Problem> = { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

export function readBirthDate(
  { month, day, year }: TypedBirthDate,
  today: LocalDate,
): Reading<LocalDate, 'incomplete' | 'shortYear' | 'noSuchDate' | 'age'> {
  const parts = [year, month, day].map((part) => part.trim().replace(/\.$/, ''));
  if (parts.includes('')) return { problem: 'incomplete' };
  if (!/^\d{4}$/.test(parts[0])) return { problem: 'shortYear' };
  const formats = ['M', 'MM', 'MMM', 'MMMM'].flatMap((m) => ['D', 'DD', 'Do'].map((d) => `YYYY ${m} ${d}`));
  const date = moment.utc(parts.join(' '), formats, true);
  if (!date.isValid()) return { problem: 'noSuchDate' };
  const value = date.format('YYYY-MM-DD');
  const age = ageOn(value, today);
  return age < AGE_YEARS.min || age > AGE_YEARS.max ? { problem: 'age' } : { value };
}

export function birthDateAsTyped(date: LocalDate): TypedBirthDate {
  const [year, month, day] = date.split('-').map((part) => String(Number(part)));
  return { year, month, day };
}

/** The weights that may be typed, to one decimal, rounded inward so that both ends are valid. */
export function typedWeightRange(units: Units): NumberRange {
  const perKg = 1 / weightAsKg(units, 1);
  return { min: Math.ceil(WEIGHT_KG.min * perKg * 10) / 10, max: Math.floor(WEIGHT_KG.max * perKg * 10) / 10 };
}

/** A figure left as it was shown gives `knownKg` back, so that saving again never drifts. */
export function readWeightKg(
  typed: string,
  units: Units,
  knownKg: readonly number[] = [],
): Reading<number, NumberProblem> {
  const unit = units === 'metric' ? /kgs?|kilo(gram(me)?)?s?/ : /lbs?|pounds?/;
  const { value, problem } = readTypedNumber(typed, typedWeightRange(units), unit);
  if (problem) return { problem };
  return { value: knownKg.find((kg) => weightIn(units, kg) === value) ?? weightAsKg(units, value) };
}

type TypedHeight = Pick<TypedMeasures, 'cm' | 'feet' | 'inches'>;

export function heightAsTyped(cm: number): TypedHeight {
  const { feet, inches } = feetAndInches(cm);
  return { cm: String(roundToPlaces(cm, 1)), feet: String(feet), inches: String(inches) };
}

function readFeetAndInches({ feet, inches }: TypedHeight): Reading<number, NumberProblem> {
  const [whole, part] = [
    readTypedNumber(feet, { min: 0, max: 9 }, /ft|f(ee|oo)t|['’′]/),
    readTypedNumber(inches.trim() || '0', { min: 0, max: 11.99 }, /ins?|inch(es)?|["”″]|['’]{2}/),
  ];
  if (whole.problem) return whole;
  if (part.problem) return part;
  // "5.6" feet is as often 5 ft 6 in as 5 ft 7.2 in.
  if (!Number.isInteger(whole.value)) return { problem: 'outOfRange' };
  const value = (whole.value * INCHES_PER_FOOT + part.value) * CM_PER_INCH;
  return value < HEIGHT_CM.min || value > HEIGHT_CM.max ? { problem: 'outOfRange' } : { value };
}

export function readHeightCm(typed: TypedHeight, units: Units, knownCm?: number): Reading<number, NumberProblem> {
  const shown = knownCm === undefined ? undefined : heightAsTyped(knownCm);
  const fields = units === 'metric' ? (['cm'] as const) : (['feet', 'inches'] as const);
  if (knownCm !== undefined && fields.every((field) => shown?.[field] === typed[field])) return { value: knownCm };
  return units === 'metric' ? readTypedNumber(typed.cm, HEIGHT_CM, /cms?/) : readFeetAndInches(typed);
}

/** The same measures in other units. What can't be read is emptied, since it would now mean something else. */
export function measuresIn(units: Units, typed: TypedMeasures): TypedMeasures {
  const weight = (text: string): string => {
    const kg = readWeightKg(text, typed.units).value;
    return kg === undefined ? '' : String(weightIn(units, kg));
  };
  const cm = readHeightCm(typed, typed.units).value;
  const height = cm === undefined ? { cm: '', feet: '', inches: '' } : heightAsTyped(cm);
  return { units, ...height, weight: weight(typed.weight), goal: weight(typed.goal) };
}

/** Free text such as "liver, Blue cheese; okra" as one food an entry. */
export function readTypedDislikes(text: string): string[] {
  const foods = text
    .split(/[,;\n]|\s(?:and|or|&)\s/i)
    .map((food) => food.trim().replace(/\.$/, '').replace(/\s+/g, ' ').toLowerCase());
  return [...new Set(foods.filter(Boolean))];
}
