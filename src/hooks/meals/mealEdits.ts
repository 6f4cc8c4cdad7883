import type { LocalDate } from '@/domain/dates/localDate';
import type { PlannedMeal, RestOfToday, SwapOption } from '@/domain/plans/planViews';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import { logPlannedMeal, unlogPlannedMeal } from '@/hooks/diary/plannedMeals';
import { usePlanActions, type PlanEdit } from '@/hooks/plans/planActions';
import { offerUndo, showNotice } from '@/hooks/undo';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { formatMealChange, joinSentences, mealName, mealWord } from '@/i18n/mealsFormat';
import { nextPaint } from '@/services/paint';

export function logMeal(date: LocalDate, meal: PlannedMeal): void {
  offerUndo(t('meals.done.logged', { meal: mealName(meal.meal) }), logPlannedMeal(date, meal));
}

export function logHalfOfMeal(date: LocalDate, meal: PlannedMeal): void {
  offerUndo(t('meals.done.loggedHalf', { meal: mealWord(meal.meal) }), logPlannedMeal(date, meal, 0.5));
}

export function unlogMeal(date: LocalDate, meal: PlannedMeal): void {
  offerUndo(t('meals.done.unlogged', { meal: mealName(meal.meal) }), unlogPlannedMeal(date, meal));
}

interface MealEdits {
  choose: (option: SwapOption) => void;
  resize: (date: LocalDate, meal: MealType, servings: number) => void;
  keep: (date: LocalDate, meal: MealType, kept: boolean) => void;
  planDayAgain: (date: LocalDate) => void;
  planRestOfWeek: (date: LocalDate) => Promise<void>;
  planWeek: (date: LocalDate) => Promise<void>;
  copyDay: (from: LocalDate, to: LocalDate) => void;
  mark: (recipe: Recipe, mark: 'favorite' | 'disliked' | null) => void;
  cookLess: (on: boolean) => Promise<void>;
  fitRest: (preview: RestOfToday) => void;
}

function report({ undo }: PlanEdit, message: string, unchanged: string = t('meals.done.nothing')): void {
  if (undo.length > 0) offerUndo(message, undo);
  else showNotice(unchanged);
}

function countOf({ changes }: PlanEdit): string | undefined {
  return changes.length > 0 ? t('meals.done.changed', { count: changes.length }) : undefined;
}

const reportCount = (edit: PlanEdit): void => report(edit, countOf(edit) ?? t('meals.done.nothing'));

/** Many days take a slow phone a moment to plan, so it says first that it has begun. */
async function sayingPlanning(plan: () => void): Promise<void> {
  showNotice(t('meals.done.planning'));
  await nextPaint();
  plan();
}

/** The meal that was asked for comes first, then those that moved with it on the same day. */
function reportMeals(edit: PlanEdit, date: LocalDate, asked: MealType): void {
  const changes = edit.changes
    .filter((change) => change.date === date)
    .sort((a, b) => Number(b.meal === asked) - Number(a.meal === asked));
  const elsewhere = edit.changes.length - changes.length;
  const others = elsewhere > 0 && t('meals.done.changedElsewhere', { count: elsewhere });
  report(edit, joinSentences([...changes.map(formatMealChange), others]));
}

/** The planner's actions, each followed by a notice that says what changed and offers Undo. */
export function useMealEdits(): MealEdits {
  const actions = usePlanActions();
  return {
    choose: (option) => reportMeals(actions.applyOption(option), option.day.date, option.meal),
    resize: (date, meal, servings) => reportMeals(actions.setServings(date, meal, servings), date, meal),
    keep: (date, meal, kept) =>
      report(
        actions.setPinned(date, meal, kept),
        t(kept ? 'meals.done.pinned' : 'meals.done.unpinned', { meal: mealName(meal) }),
      ),
    planDayAgain: (date) => reportCount(actions.planDayAgain(date)),
    planRestOfWeek: (date) => sayingPlanning(() => reportCount(actions.planRestOfWeek(date))),
    planWeek: (date) =>
      sayingPlanning(() => report(actions.planWeek(date), t('meals.done.weekPlanned'), t('meals.done.alreadyPlanned'))),
    copyDay: (from, to) => {
      const edit = actions.copyDay(from, to);
      const day = formatDate(to, 'long');
      if (edit.refused) showNotice(t(`meals.copy.refused.${edit.refused}`));
      else report(edit, t('meals.done.copied', { day }), t('meals.done.sameMeals', { day }));
    },
    mark: ({ id, title }, mark) => {
      const edit = actions.markRecipe(id, mark);
      report(edit, joinSentences([t(`meals.done.${mark ?? 'unmarked'}`, { title }), countOf(edit)]));
    },
    cookLess: (on) =>
      sayingPlanning(() => {
        const edit = actions.setCookLess(on);
        report(edit, joinSentences([t(on ? 'meals.done.cookLessOn' : 'meals.done.cookLessOff'), countOf(edit)]));
      }),
    fitRest: (preview) => reportCount(actions.applyRestOfToday(preview)),
  };
}
