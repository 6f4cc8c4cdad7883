import { useEffect, useState } from 'react';

import { writeRows } from '@/db/rows';
import { userValue } from '@/db/userValues';
import {
  afterStep,
  beginSession,
  currentSet,
  logOf,
  readTimer,
  workoutSessionSchema,
  type SessionStep,
  type TimerReading,
  type WorkoutSession,
  type WorkoutToStart,
} from '@/domain/workouts/session';
import type { WorkoutLog } from '@/domain/workouts/workoutRows';
import { useUserValue } from '@/hooks/rows';
import { dismissNotice } from '@/hooks/undo';
import { watchForeground } from '@/services/connectivity';
import { newId } from '@/services/ids';

import { rowsForCompletedDay } from './challenges';

/** Stored at every tap, so that it outlives the app. */
const openSession = userValue('workout-session', workoutSessionSchema.nullable(), null);

export function useOpenWorkout(): WorkoutSession | null {
  return useUserValue(openSession);
}

export function startWorkout(workout: WorkoutToStart): void {
  dismissNotice();
  openSession.write(beginSession(workout, newId(), Date.now()));
}

export function takeWorkoutStep(step: SessionStep): void {
  const session = openSession.read();
  if (session) openSession.write(afterStep(session, step, Date.now()));
}

export function discardWorkout(): void {
  openSession.write(null);
}

/** Saves the sets that were done, if any. A challenge's day counts once its last set is passed. */
export function finishWorkout(weightKg: number): WorkoutLog | undefined {
  const session = openSession.read();
  const log = session ? logOf(session, weightKg, Date.now()) : undefined;
  if (session && log) {
    const { id, challengeDay, date } = session;
    const dayRows = challengeDay && !currentSet(session) ? rowsForCompletedDay(challengeDay, date) : [];
    writeRows([{ kind: 'workout_log', id, data: log }, ...dayRows]);
  }
  discardWorkout();
  return log;
}

const TICK_MS = 250;

/** The ticks only redraw: missing some, as in the background, loses no time. */
export function useWorkoutTimer(session: WorkoutSession): TimerReading {
  const [now, setNow] = useState(Date.now);
  const running = session.runningSince !== null;
  useEffect(() => {
    if (!running) return undefined;
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stopWatching = watchForeground(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [running]);
  return readTimer(session, now);
}
