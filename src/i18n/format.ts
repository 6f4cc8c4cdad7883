import moment from 'moment';

import { daysFrom, type LocalDate, type Weekday } from '@/domain/dates/localDate';
import { roundToPlaces, roundToStep } from '@/domain/numbers/rounding';
import type { NumberProblem, NumberRange } from '@/domain/numbers/typedNumber';
import type { NutrientKey } from '@/domain/nutrition/nutrients';
import { feetAndInches, ML_PER_FLUID_OUNCE, weightIn } from '@/domain/profile/bodyUnits';
import type { Units } from '@/domain/profile/profile';
import { remembering } from '@/domain/remembering';
import { monthOf } from '@/domain/sync/retention';

import { i18n, t } from '.';

const numbers = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 3 });
const numberText = remembering((value: number) => numbers.format(value));
const dateText = remembering((date: LocalDate, pattern: string) => moment.utc(Date.parse(date)).format(pattern));

export function formatNumber(value: number, places = 0): string {
  // Adding 0 turns a rounded -0 into 0.
  return numberText(roundToPlaces(value, places) + 0);
}

export function formatCalories(kcal: number): string {
  return t('common.amount.calories', { count: Math.round(kcal), amount: formatNumber(kcal) });
}

export function formatGrams(grams: number): string {
  return t('common.amount.grams', { amount: formatNumber(grams) });
}

/** "450 calories", "32 g" or "120 mg". */
export function formatNutrient(nutrient: NutrientKey, amount: number): string {
  if (nutrient === 'kcal') return formatCalories(amount);
  return nutrient === 'cholesterol_mg'
    ? t('common.amount.milligrams', { amount: formatNumber(amount) })
    : formatGrams(amount);
}

const FRACTIONS: Record<number, string> = {
  0.125: '⅛',
  0.25: '¼',
  0.333: '⅓',
  0.375: '⅜',
  0.5: '½',
  0.625: '⅝',
  0.667: '⅔',
  0.75: '¾',
  0.875: '⅞',
};

/** 1.25 reads "1¼". An amount with no such sign keeps up to two decimals. */
export function formatFraction(value: number): string {
  const sign = FRACTIONS[roundToPlaces(value % 1, 3)];
  return sign ? `${Math.floor(value) || ''}${sign}` : formatNumber(value, 2);
}

export function formatServings(servings: number): string {
  return t('common.amount.servings', { count: Math.ceil(servings), amount: formatFraction(servings) });
}

export function formatBodyWeight(kg: number, units: Units): string {
  return t(`common.amount.weight.${units}`, { amount: formatNumber(weightIn(units, kg), 1) });
}

export function formatBodyHeight(cm: number, units: Units): string {
  return t(`common.amount.height.${units}`, { cm: formatNumber(cm, 1), ...feetAndInches(cm) });
}

export function formatWater(ml: number, units: Units): string {
  return t(`common.amount.water.${units}`, {
    amount: units === 'metric' ? formatNumber(ml) : formatFraction(roundToStep(ml / ML_PER_FLUID_OUNCE, 0.5)),
  });
}

export type DateStyle = keyof (typeof import('./en/common.json'))['dateFormat'];

export function formatDate(date: LocalDate, style: DateStyle): string {
  return dateText(date, t(`common.dateFormat.${style}`));
}

/** "Today", "Yesterday", "Tomorrow" or "Friday, January 8". */
export function formatDayFrom(today: LocalDate, date: LocalDate): string {
  const nearby = (['yesterday', 'today', 'tomorrow'] as const)[daysFrom(today, date) + 1];
  return nearby ? t(`common.day.${nearby}`) : formatDate(date, 'long');
}

export function formatWeekday(weekday: Weekday): string {
  return moment.weekdays(weekday);
}

export function formatTime(instant: number): string {
  return moment(instant).format('LT');
}

/** "January 4 to 10". A line may break between the two dates, and not inside one. */
export function formatDays(first: LocalDate, last: LocalDate): string {
  const oneMonth = monthOf(first) === monthOf(last);
  const [from, to] = [
    formatDate(first, oneMonth ? 'dayOfMonth' : 'short'),
    formatDate(last, oneMonth ? 'dayNumber' : 'short'),
  ].map((day) => day.replaceAll(' ', '\u00a0'));
  return first === last ? from : t('common.days', { first: from, last: to });
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return t('common.list', { most: items.slice(0, -1).join(', '), last: items[items.length - 1] });
}

export function formatNumberProblem(problem: NumberProblem, { min, max }: NumberRange): string {
  return t(`common.number.${problem}`, { min: formatNumber(min, 2), max: formatNumber(max, 2) });
}
