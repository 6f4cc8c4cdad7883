import { DAYS_IN_WEEK, type Weekday } from '@/domain/dates/localDate';
import { textOrder } from '@/domain/lists/textOrder';
import type { Activity } from '@/domain/profile/profile';

import { isOffered, REST_SECONDS, secondsFor, setWithin, type ExerciseSet } from './effort';
import { FOCUS_AREAS, type Exercise } from './exercise';
import { SETS_A_DAY, type WorkoutPlan, type WorkoutPreferences } from './workoutRows';

/** Few enough to remember. A longer workout repeats them in rounds. */
const EXERCISES_A_DAY = 8;
const HARDER_A_DAY = 5;
const GENTLE_FROM_AGE = 65;

/** The sets of each workout day. A weekday that it lacks is a rest day. */
export type WorkoutWeek = Map<Weekday, ExerciseSet[]>;

function suits(exercise: Exercise, { focus, gentle_only }: WorkoutPreferences): boolean {
  return isOffered(exercise) && focus.includes(exercise.focus) && (exercise.gentle || !gentle_only);
}

export function workoutWeekdays(count: number, first: Weekday): Weekday[] {
  return Array.from({ length: count }, (_, turn) => (first + Math.floor((turn * DAYS_IN_WEEK) / count)) % DAYS_IN_WEEK);
}

/** The focus areas take turns, so that one part of the body rests while another works. */
function inTurns(exercises: readonly Exercise[]): Exercise[] {
  const areas = FOCUS_AREAS.map((area) => exercises.filter(({ focus }) => focus === area));
  const longest = Math.max(...areas.map((area) => area.length));
  return Array.from({ length: longest }, (_, place) => areas.flatMap((area) => area[place] ?? [])).flat();
}

function fillDay(circuit: readonly Exercise[], minutes: number): ExerciseSet[] {
  const sets: ExerciseSet[] = [];
  // The last set needs no rest after it, and under half a minute more still rounds to the minutes asked for.
  let secondsLeft = minutes * 60 + REST_SECONDS + 29;
  for (let turn = 0, misses = 0; misses < circuit.length && sets.length < SETS_A_DAY; turn += 1) {
    const set = setWithin(circuit[turn % circuit.length], minutes * 60);
    if (secondsFor(set) > secondsLeft) misses += 1;
    else {
      sets.push(set);
      secondsLeft -= secondsFor(set);
      misses = 0;
    }
  }
  return sets;
}

/** Those that the day before used go to the back, for variety. */
function movedOn(pool: readonly Exercise[], sets: readonly ExerciseSet[]): Exercise[] {
  const isUsed = (exercise: Exercise): boolean => sets.some((set) => set.exercise === exercise);
  return [...pool.filter((exercise) => !isUsed(exercise)), ...pool.filter(isUsed)];
}

/** A gentle exercise warms up, the harder ones follow, and more gentle ones fill the circuit. */
function circuitOf(gentle: readonly Exercise[], harder: readonly Exercise[]): Exercise[] {
  const hard = harder.slice(0, Math.max(HARDER_A_DAY, EXERCISES_A_DAY - gentle.length));
  return [...gentle.slice(0, 1), ...hard, ...gentle.slice(1)].slice(0, EXERCISES_A_DAY);
}

/** Empty when no exercise suits the preferences. */
function buildWeek(preferences: WorkoutPreferences, exercises: readonly Exercise[], first: Weekday): WorkoutWeek {
  const suitable = exercises.filter((exercise) => suits(exercise, preferences)).sort((a, b) => textOrder(a.id, b.id));
  const week: WorkoutWeek = new Map();
  if (suitable.length === 0) return week;
  let gentle = inTurns(suitable.filter((exercise) => exercise.gentle));
  let harder = inTurns(suitable.filter((exercise) => !exercise.gentle));
  for (const weekday of workoutWeekdays(preferences.days_per_week, first)) {
    const sets = fillDay(circuitOf(gentle, harder), preferences.minutes);
    week.set(weekday, sets);
    gentle = movedOn(gentle, sets);
    harder = movedOn(harder, sets);
  }
  return week;
}

/** What the form starts with. Only someone under 65 who already exercises is offered the harder ones unasked. */
export function firstPreferences(age: number, activity: Activity): WorkoutPreferences {
  const isFit = age < GENTLE_FROM_AGE && (activity === 'moderate' || activity === 'active');
  return { days_per_week: 3, minutes: 15, focus: ['full', 'legs', 'upper'], gentle_only: !isFit };
}

/** Undefined when no exercise suits the preferences. */
export function makeWorkoutPlan(
  preferences: WorkoutPreferences,
  exercises: readonly Exercise[],
  first: Weekday,
): WorkoutPlan | undefined {
  const schedule = [...buildWeek(preferences, exercises, first)].flatMap(([weekday, sets]) =>
    sets.map(({ exercise, amount }) => ({ weekday, exercise_id: exercise.id, amount })),
  );
  return schedule.length > 0 ? { ...preferences, schedule } : undefined;
}

/** A day that holds an exercise since withdrawn, or no longer gentle, is filled afresh. The others stay as stored. */
export function weekOf(plan: WorkoutPlan, byId: ReadonlyMap<string, Exercise>): WorkoutWeek {
  const week: WorkoutWeek = new Map();
  const spoiled = new Set<Weekday>();
  for (const { weekday, exercise_id, amount } of plan.schedule) {
    const exercise = byId.get(exercise_id);
    if (exercise && suits(exercise, plan)) week.set(weekday, [...(week.get(weekday) ?? []), { exercise, amount }]);
    else spoiled.add(weekday);
  }
  if (spoiled.size === 0) return week;
  const fresh = buildWeek(plan, [...byId.values()], plan.schedule[0].weekday);
  for (const [weekday, sets] of fresh) if (spoiled.has(weekday)) week.set(weekday, sets);
  return week;
}

export function weekdaysFrom(first: Weekday): Weekday[] {
  return workoutWeekdays(DAYS_IN_WEEK, first);
}
