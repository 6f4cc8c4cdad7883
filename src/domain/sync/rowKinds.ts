import type { z } from 'zod';

import { foodLogSchema, waterLogSchema, weightLogSchema } from '@/domain/diary/logRows';
import { healthSampleSchema } from '@/domain/health/healthRows';
import { cookLessSchema, planDaySchema, recipeMarkSchema, weekStartSchema } from '@/domain/plans/planRows';
import { profileSchema } from '@/domain/profile/profile';
import { shoppingRowSchemas } from '@/domain/shopping/shoppingRows';
import { targetsRowSchema } from '@/domain/targets/targetsRow';
import { workoutRowSchemas } from '@/domain/workouts/workoutRows';

/** Everything a member stores. A kind with a single row uses the kind's name as that row's id. */
export const ROW_SCHEMAS = {
  profile: profileSchema,
  targets: targetsRowSchema,
  cook_less: cookLessSchema,
  week_start: weekStartSchema,
  plan_day: planDaySchema,
  recipe_mark: recipeMarkSchema,
  food_log: foodLogSchema,
  water_log: waterLogSchema,
  weight_log: weightLogSchema,
  health_sample: healthSampleSchema,
  ...shoppingRowSchemas,
  ...workoutRowSchemas,
};

export type RowKind = keyof typeof ROW_SCHEMAS;
export type RowData<Kind extends RowKind> = z.infer<(typeof ROW_SCHEMAS)[Kind]>;

/** A live row as screens see it. */
export type Saved<Kind extends RowKind> = RowData<Kind> & { id: string };

/** Null data deletes the row. */
export type RowChange = { [Kind in RowKind]: { kind: Kind; id: string; data: RowData<Kind> | null } }[RowKind];

/** The kinds whose rows belong to a day. */
export type DatedKind = { [Kind in RowKind]: RowData<Kind> extends { date: string } ? Kind : never }[RowKind];

export const DATED_KINDS = Object.entries(ROW_SCHEMAS).flatMap(([kind, { shape }]) =>
  'date' in shape ? (kind as DatedKind) : [],
);

export function isRowKind(kind: string): kind is RowKind {
  return Object.hasOwn(ROW_SCHEMAS, kind);
}
