import { readRow, readRows, writeRows } from '@/db/rows';
import type { LocalDate } from '@/domain/dates/localDate';
import { textOrder } from '@/domain/lists/textOrder';
import type { RowChange } from '@/domain/sync/rowKinds';
import {
  completedDayId,
  joined,
  standingIn,
  type ActiveStanding,
  type ChallengeStanding,
} from '@/domain/workouts/challenges';
import type { Challenge } from '@/domain/workouts/exercise';
import type { ChallengeDayKey } from '@/domain/workouts/workoutRows';
import { useChallenges, useExercises } from '@/hooks/catalogData';
import { useRows } from '@/hooks/rows';
import { todayNow } from '@/hooks/today';
import { challengeCatalog, exerciseCatalog } from '@/stores/catalog';

export interface ChallengeView {
  challenge: Challenge;
  standing: ChallengeStanding;
}

/** Withdrawn challenges are included, since a member who joined one may finish it. */
export function useChallengeViews(): ChallengeView[] {
  const { items } = useChallenges();
  const exercises = useExercises().byId;
  const enrollments = useRows('challenge_enrollment');
  const completed = useRows('challenge_day');
  return items.map((challenge) => {
    const enrollment = enrollments.find(({ id }) => id === challenge.id);
    return { challenge, standing: standingIn(challenge, enrollment, completed, exercises) };
  });
}

export interface ActiveChallenge {
  challenge: Challenge;
  standing: ActiveStanding;
}

/** Of those under way, the one whose next day is due first. */
export function useNextChallenge(): ActiveChallenge | undefined {
  return useChallengeViews()
    .flatMap(({ challenge, standing }) => (standing.status === 'active' ? [{ challenge, standing }] : []))
    .sort((a, b) => textOrder(a.standing.dueOn, b.standing.dueOn))[0];
}

export function joinChallenge(id: string): RowChange[] {
  const data = joined(id, readRow('challenge_enrollment', id), todayNow());
  return writeRows([{ kind: 'challenge_enrollment', id, data }]);
}

export function leaveChallenge(id: string): RowChange[] {
  const enrollment = readRow('challenge_enrollment', id);
  return enrollment ? writeRows([{ kind: 'challenge_enrollment', id, data: { ...enrollment, status: 'left' } }]) : [];
}

/** The day's own row and, if it was the last day, the finished enrollment. */
export function rowsForCompletedDay(key: ChallengeDayKey, done_on: LocalDate): RowChange[] {
  const id = key.challenge_id;
  const day = { ...key, done_on };
  const dayRow: RowChange = { kind: 'challenge_day', id: completedDayId(key), data: day };
  const challenge = challengeCatalog.getState().byId.get(id);
  const enrollment = readRow('challenge_enrollment', id);
  if (!challenge || !enrollment) return [dayRow];
  const completed = [...readRows('challenge_day'), day];
  const { status } = standingIn(challenge, enrollment, completed, exerciseCatalog.getState().byId);
  return status === 'done' ? [dayRow, { kind: 'challenge_enrollment', id, data: { ...enrollment, status } }] : [dayRow];
}
