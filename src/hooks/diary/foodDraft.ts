import { useEffect, useState } from 'react';

import { userValue } from '@/db/userValues';
import type { LocalDate } from '@/domain/dates/localDate';
import { foodDraftSchema, holdsAnything, type FoodDraft } from '@/domain/diary/foodDraft';
import type { MealType } from '@/domain/recipes/recipe';

const storedDraft = userValue('add-food', foodDraftSchema.nullable(), null);

export function dropFoodDraft(): void {
  storedDraft.write(null);
}

function keptDraft(date: LocalDate): FoodDraft | undefined {
  const stored = storedDraft.read();
  if (stored?.date !== date) return undefined;
  // An amount that could not be read is not kept, so each food is back at its last good one.
  return { ...stored, list: stored.list.map((pending) => ({ ...pending, readable: true })) };
}

interface OpenFoodDraft {
  draft: FoodDraft;
  change: (change: (before: FoodDraft) => Partial<FoodDraft>) => void;
  /** The screen opened with something left from before. */
  restored: boolean;
}

/** Outlasts a reload, the browser's own Back and the app being closed, until it is saved or discarded. */
export function useFoodDraft(date: LocalDate, meal: MealType): OpenFoodDraft {
  const [kept] = useState(() => keptDraft(date));
  const [opened] = useState(kept ?? { date, meal, text: '', list: [], label: null });
  const [draft, setDraft] = useState<FoodDraft>(opened);
  useEffect(() => {
    if (draft !== opened) storedDraft.write(holdsAnything(draft) ? draft : null);
  }, [draft, opened]);
  return {
    draft,
    change: (change) => setDraft((before) => ({ ...before, ...change(before) })),
    restored: kept !== undefined,
  };
}
