import { z } from 'zod';

import { weekdaySchema, type Weekday } from '@/domain/dates/localDate';

export const MEAL_REMINDERS = ['breakfast', 'lunch', 'dinner'] as const;
export type ReminderKind = (typeof MEAL_REMINDERS)[number] | 'water' | 'weighIn';

export const HOUR = 60;
export const TIME_STEP = 30;
export const LAST_TIME = 24 * HOUR - TIME_STEP;

/** At most 24 a day, so that all reminders fit in the 64 that iOS keeps. */
export const WATER_INTERVALS = [1, 2, 3, 4] as const;

/** Minutes after midnight, on the phone's own clock. */
const timeSchema = z.int().min(0).max(LAST_TIME);
const reminderSchema = z.object({ on: z.boolean(), time: timeSchema });

export const reminderSettingsSchema = z.object({
  breakfast: reminderSchema,
  lunch: reminderSchema,
  dinner: reminderSchema,
  water: reminderSchema.extend({ until: timeSchema, everyHours: z.literal(WATER_INTERVALS) }),
  /** A null weekday is every day. */
  weighIn: reminderSchema.extend({ weekday: weekdaySchema.nullable() }),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const NO_REMINDERS: ReminderSettings = {
  breakfast: { on: false, time: 8 * HOUR },
  lunch: { on: false, time: 12.5 * HOUR },
  dinner: { on: false, time: 18 * HOUR },
  water: { on: false, time: 10 * HOUR, until: 19 * HOUR, everyHours: 3 },
  weighIn: { on: false, time: 7.5 * HOUR, weekday: 1 },
};

/** Repeats every day, or every week where it has a weekday. */
export interface Alarm {
  kind: ReminderKind;
  time: number;
  weekday: Weekday | null;
}

export function waterTimes({ time, until, everyHours }: ReminderSettings['water']): number[] {
  const gap = everyHours * HOUR;
  return Array.from({ length: Math.floor((until - time) / gap) + 1 }, (_, index) => time + index * gap);
}

export function alarmsFor(settings: ReminderSettings): Alarm[] {
  const { water, weighIn } = settings;
  const all: Alarm[] = [
    ...MEAL_REMINDERS.map((kind) => ({ kind, time: settings[kind].time, weekday: null })),
    ...waterTimes(water).map((time) => ({ kind: 'water' as const, time, weekday: null })),
    { kind: 'weighIn', time: weighIn.time, weekday: weighIn.weekday },
  ];
  return all.filter(({ kind }) => settings[kind].on);
}
