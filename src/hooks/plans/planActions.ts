import { writeRows } from '@/db/rows';
import type { LocalDate } from '@/domain/dates/localDate';
import { copiedDay, withPin, withServings, type CopyRefusal } from '@/domain/plans/mealEdits';
import { fillWeek, planAfresh, plannedFromToday, replaceExcluded } from '@/domain/plans/planning';
import type { PlanDay } from '@/domain/plans/planRows';
import { datesOf, type PlanState } from '@/domain/plans/planState';
import type { MealChange, RestOfToday, SwapOption } from '@/domain/plans/planViews';
import { weekDatesOf } from '@/domain/plans/readDay';
import { changesTo, rowChangesFor } from '@/domain/plans/writeDay';
import type { MealType } from '@/domain/recipes/recipe';
import type { RowChange } from '@/domain/sync/rowKinds';
import { newId } from '@/services/ids';

import { readPlanState, type RecipeMark } from './planState';

export interface PlanEdit {
  /** Empty when nothing changed. */
  undo: RowChange[];
  changes: MealChange[];
}

const NO_EDIT: PlanEdit = { undo: [], changes: [] };

function edit(daysFor: (state: PlanState) => PlanDay[], state = readPlanState()): PlanEdit {
  if (!state) return NO_EDIT;
  // A sheet left open past midnight must not change yesterday.
  const days = daysFor(state).filter(({ date }) => date >= state.today);
  const undo = writeRows(rowChangesFor(state, days));
  return undo.length > 0 ? { undo, changes: changesTo(state, days) } : NO_EDIT;
}

/** Stores a choice, then changes the plan to suit it. One Undo takes back both. */
function editAfter(choice: RowChange, daysFor: (state: PlanState) => PlanDay[]): PlanEdit {
  const undoChoice = writeRows([choice]);
  const { undo, changes } = edit(daysFor);
  return { undo: [...undo, ...undoChoice], changes };
}

const planActions = {
  applyOption: (option: SwapOption): PlanEdit => edit(() => [option.day]),

  applyRestOfToday: (preview: RestOfToday): PlanEdit => edit(() => ('day' in preview ? [preview.day] : [])),

  setServings: (date: LocalDate, meal: MealType, servings: number): PlanEdit =>
    edit((state) => withServings(state, date, meal, servings)),

  setPinned: (date: LocalDate, meal: MealType, pinned: boolean): PlanEdit =>
    edit((state) => withPin(state, date, meal, pinned)),

  planDayAgain: (date: LocalDate): PlanEdit => edit((state) => planAfresh(state, [date], newId())),

  planRestOfWeek: (date: LocalDate): PlanEdit =>
    edit((state) =>
      planAfresh(
        state,
        weekDatesOf(state, date).filter((day) => day >= date),
        newId(),
      ),
    ),

  planWeek: (date: LocalDate): PlanEdit => edit((state) => fillWeek(state, date, newId())),

  copyDay(from: LocalDate, to: LocalDate): PlanEdit & { refused?: CopyRefusal } {
    const state = readPlanState(from);
    const copy = state ? copiedDay(state, from, to) : 'not_planned';
    return typeof copy === 'string' ? { ...NO_EDIT, refused: copy } : edit(() => [copy], state);
  },

  markRecipe: (recipeId: string, mark: RecipeMark | null): PlanEdit =>
    editAfter({ kind: 'recipe_mark', id: recipeId, data: mark && { mark } }, (state) =>
      replaceExcluded(state, newId()),
    ),

  setCookLess: (on: boolean): PlanEdit =>
    editAfter({ kind: 'cook_less', id: 'cook_less', data: { on } }, (state) => {
      const notBegun = plannedFromToday(state).filter(({ meals }) => meals.every(({ changeable }) => changeable));
      return planAfresh(state, datesOf(notBegun), newId());
    }),
};

export type PlanActions = typeof planActions;

/** Each action reads the plan as it is at that moment. */
export function usePlanActions(): PlanActions {
  return planActions;
}
