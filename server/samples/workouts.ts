import { type Challenge, type Exercise, exerciseSchema } from '@/domain/workouts/exercise';

import writtenExercises from './data/exercises.json';

const PUBLISHED = { published: true, archived: false };

/** Model-written for the demo, and not reviewed by a trainer or a physical therapist. */
export function sampleExercises(): Exercise[] {
  return writtenExercises.map((exercise) => exerciseSchema.parse({ ...exercise, image_url: null, ...PUBLISHED }));
}

interface ChallengeOutline {
  id: string;
  title: string;
  days: number;
  /** Every day with a number that is a multiple of this is a rest day. */
  restEvery: number;
  /** The exercises of each working day, taken in turn. */
  rounds: string[][];
}

const OUTLINES: ChallengeOutline[] = [
  {
    id: 'chair-week',
    title: 'A week in your chair',
    days: 7,
    restEvery: 4,
    rounds: [
      ['seated-march', 'seated-leg-lift', 'shoulder-squeeze'],
      ['seated-punches', 'seated-knee-lift', 'overhead-reach'],
      ['seated-jacks', 'seated-side-bend', 'seated-row-and-kick'],
    ],
  },
  {
    id: 'steady-on-your-feet',
    title: 'Steady on your feet',
    days: 14,
    restEvery: 3,
    rounds: [
      ['march-in-place', 'sit-to-stand', 'heel-raises', 'one-leg-stand'],
      ['side-steps', 'side-leg-raises', 'wall-push-ups', 'heel-to-toe-walk'],
    ],
  },
  {
    id: 'stronger-all-over',
    title: 'Stronger all over',
    days: 21,
    restEvery: 4,
    rounds: [
      ['step-jacks', 'squats', 'reverse-lunges', 'bridge'],
      ['knee-lifts', 'counter-push-ups', 'bird-dog', 'knee-plank'],
      ['march-in-place', 'squat-and-reach', 'knee-push-ups', 'step-back-and-reach'],
    ],
  },
];

/** Amounts rise evenly from three quarters of an exercise's usual amount to a quarter over it. */
function amountOn(day: number, days: number, { default_amount, unit }: Exercise): number {
  const step = unit === 'seconds' ? 5 : 1;
  return Math.round((default_amount * (0.75 + (0.5 * (day - 1)) / (days - 1))) / step) * step;
}

export function sampleChallenges(): Challenge[] {
  const exercises = sampleExercises();
  return OUTLINES.map(({ id, title, days, restEvery, rounds }) => {
    const workingDays = Array.from({ length: days }, (_, index) => index + 1).filter((day) => day % restEvery !== 0);
    const tasks = workingDays.flatMap((day, turn) =>
      rounds[turn % rounds.length].map((exercise_id) => {
        const exercise = exercises.find((candidate) => candidate.id === exercise_id);
        if (!exercise) throw new Error(`The sample challenge "${title}" names an unknown exercise, "${exercise_id}".`);
        return { day, exercise_id, amount: amountOn(day, days, exercise) };
      }),
    );
    return { id, title, days, tasks, ...PUBLISHED };
  });
}
