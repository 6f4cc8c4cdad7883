import { useEffect, useState } from 'react';

import { COVERAGE_DIETS, COVERAGE_KCAL, type Coverage, coverageOf } from '@/domain/plans/coverage';
import { menuFor, NO_TASTES } from '@/domain/plans/menu';
import { MEAL_TYPES, type MealType, type Recipe } from '@/domain/recipes/recipe';

export interface CoverageRow {
  diet: (typeof COVERAGE_DIETS)[number];
  /** How many published recipes of each meal suit the diet. */
  counts: { meal: MealType; count: number }[];
  cells: { kcal: number; coverage: Coverage }[];
}

/** The rows worked out so far. One is added a turn, so that the screen stays alive on a slow phone. */
export function useCoverageRows(recipes: readonly Recipe[]): { rows: CoverageRow[]; complete: boolean } {
  const [worked, setWorked] = useState<{ recipes: readonly Recipe[]; rows: CoverageRow[] }>({ recipes, rows: [] });
  if (worked.recipes !== recipes) setWorked({ recipes, rows: [] });

  useEffect(() => {
    const diet = COVERAGE_DIETS.at(worked.rows.length);
    if (!diet) return;
    const turn = setTimeout(() => {
      const cells = COVERAGE_KCAL.map((kcal) => ({ kcal, coverage: coverageOf(worked.recipes, diet, kcal) }));
      const { allowed } = menuFor(worked.recipes, { ...NO_TASTES, diet_flags: diet === 'none' ? [] : [diet] });
      const counts = MEAL_TYPES.map((meal) => ({ meal, count: allowed[meal].length }));
      setWorked({ ...worked, rows: [...worked.rows, { diet, counts, cells }] });
    });
    return () => clearTimeout(turn);
  }, [worked]);

  return { rows: worked.rows, complete: worked.rows.length === COVERAGE_DIETS.length };
}
