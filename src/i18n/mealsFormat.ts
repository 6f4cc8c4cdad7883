import { DAYS_IN_WEEK, shiftDate, type LocalDate } from '@/domain/dates/localDate';
import { netCarbs, type NutrientKey, type Nutrients } from '@/domain/nutrition/nutrients';
import { LIMITED_NUTRIENT, missedLimits, type Miss, type Verdict } from '@/domain/plans/dayLimits';
import type { DayView, MealChange, PlannedMeal, SwapOption } from '@/domain/plans/planViews';
import { leavesOutOtherFood } from '@/domain/plans/readDay';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

import { t } from '.';
import {
  formatCalories,
  formatDate,
  formatDays,
  formatList,
  formatNumber,
  formatNutrient,
  formatServings,
} from './format';

/** "Lunch". */
export const mealName = (meal: MealType): string => t(`common.meal.${meal}`);

/** "lunch", inside a sentence. */
export const mealWord = (meal: MealType): string => t(`meals.mealWord.${meal}`);

export const joinSentences = (sentences: readonly (string | false | undefined)[]): string =>
  sentences.filter(Boolean).join(' ');

export const formatWeekRange = (start: LocalDate): string => formatDays(start, shiftDate(start, DAYS_IN_WEEK - 1));

/** "12 g over your carb limit of 182 g". It is rounded as the totals are, but never reads as 0. */
export function formatMiss({ limit, bound, by }: Miss): string {
  const nutrient = LIMITED_NUTRIENT[limit];
  return t(`meals.fit.miss.${limit}`, {
    by: formatNutrient(nutrient, Math.max(1, by)),
    bound: formatNutrient(nutrient, bound),
  });
}

export const formatMisses = (misses: readonly Miss[]): string => formatList(misses.map(formatMiss));

/** Why a day does not fit. */
export function formatShortfall({ misses, emptyMeals }: Verdict): string {
  return joinSentences([
    emptyMeals.length > 0 && t('meals.fit.emptyMeals', { meals: formatList(emptyMeals.map(mealWord)) }),
    misses.length > 0 && t('meals.fit.misses', { misses: formatMisses(misses) }),
  ]);
}

function formatPlannedCalories(totals: Nutrients, targets: Targets): string {
  const { kcal } = totals;
  const tooMany = missedLimits(totals, targets).some(({ limit }) => limit === 'kcal_high');
  // "1,695 of 1,606" would read as a miss, beside "Fits your targets".
  return Math.round(kcal) > targets.kcal && !tooMany
    ? t('meals.week.total.kcalJustOver', { calories: formatCalories(kcal), target: formatNumber(targets.kcal) })
    : t('meals.week.total.kcal', { amounts: formatOfTarget('kcal', kcal, targets.kcal) });
}

/** "1,790 of 1,818 calories planned" and "170 of 182 g carbs". */
export function formatDayTotals(totals: Nutrients, targets: Targets): string[] {
  const carbs = formatOfTarget('carbs_g', totals.carbs_g, targets.carbs_g);
  return [formatPlannedCalories(totals, targets), t('meals.week.total.carbs_g', { amounts: carbs })];
}

export function formatCredit({ sample, author }: Recipe): string | undefined {
  if (sample) return t('meals.recipe.sample');
  return author ? t('meals.recipe.author', { author }) : undefined;
}

/** "170 of 182 g". */
export function formatOfTarget(nutrient: NutrientKey, amount: number, target: number): string {
  const shown = nutrient === 'kcal' ? formatNumber(target) : formatNutrient(nutrient, target);
  return t('meals.totals.ofTarget', { amount: formatNumber(amount), target: shown });
}

/** What is special about a meal, apart from its being eaten. */
export function mealNotes(meal: PlannedMeal): string[] {
  return [
    meal.ateInstead && t('meals.note.ateInstead'),
    meal.withdrawn && meal.changeable && t('meals.note.withdrawn'),
    meal.leftover && t('meals.note.leftover'),
    meal.cookAhead > 0 && t('meals.note.cookAhead', { servings: formatServings(meal.cookAhead) }),
    meal.pinned && meal.changeable && t('meals.note.pinned'),
  ].filter((note) => note !== false);
}

export function mealSentence(meal: PlannedMeal): string {
  const sentence = t('meals.card.sentence', {
    meal: mealName(meal.meal),
    title: meal.recipe.title,
    servings: formatServings(meal.servings),
    calories: formatCalories(meal.nutrients.kcal),
    netCarbs: formatNumber(netCarbs(meal.nutrients)),
  });
  return joinSentences([sentence, meal.eaten && t('meals.note.eaten'), ...mealNotes(meal)]);
}

export function spokenDay({ date, meals, totals, verdict }: DayView): string[] {
  return [
    formatDate(date, 'long'),
    ...meals.filter((meal) => meal.kind === 'planned').map(mealSentence),
    t('meals.totals.spoken', { calories: formatCalories(totals.kcal) }),
    verdict.fits ? t('meals.fit.fits') : formatShortfall(verdict),
  ];
}

function formatDifference(figure: 'kcal' | 'netCarbs', difference: number): string {
  const count = Math.round(Math.abs(difference));
  if (count === 0) return t(`meals.swap.${figure}.same`);
  return t(`meals.swap.${figure}.${difference > 0 ? 'more' : 'less'}`, { count, amount: formatNumber(count) });
}

/** What a swap does to the day's calories, and to its net carbs. */
export function formatEffects({ change }: SwapOption): string[] {
  return [formatDifference('kcal', change.kcal), formatDifference('netCarbs', change.netCarbs)];
}

export function formatMoves({ moves }: SwapOption): string[] {
  return moves.map(({ meal, to }) => t('meals.swap.move', { meal: mealName(meal), servings: formatServings(to) }));
}

/** "Lentil soup, in place of Tuna salad". */
export function formatReplacement(from: string | undefined, to: string | undefined, servings?: number): string {
  if (to === undefined) return t('meals.changed.removed', { from });
  if (from === to && servings) return t('meals.changed.resized', { title: to, servings: formatServings(servings) });
  return from === undefined ? to : t('meals.changed.replaced', { from, to });
}

/** "Lunch is now Lentil soup." or "Dinner is now 1¼ servings." */
export function formatMealChange({ meal, from, to }: MealChange): string {
  if (!to) return t('meals.fit.emptyMeals', { meals: mealWord(meal) });
  const what = from?.recipe.id === to.recipe.id ? formatServings(to.servings) : to.recipe.title;
  return t('meals.done.mealIs', { meal: mealName(meal), what });
}

/** Whether the day fits, in a few words, or else what it misses. */
export function formatStanding(day: DayView): string {
  if (!day.verdict.fits) return formatShortfall(day.verdict);
  return t(leavesOutOtherFood(day) ? 'meals.fit.planFits' : 'meals.fit.fitsBriefly');
}
