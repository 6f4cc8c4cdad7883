import type { FieldErrors, Resolver } from 'react-hook-form';

import type { LocalDate } from '@/domain/dates/localDate';
import { weightIn } from '@/domain/profile/bodyUnits';
import { lowestGoalKg } from '@/domain/profile/goalWeight';
import { AGE_YEARS, HEIGHT_CM, TYPED_DISLIKES, type Profile, type Units } from '@/domain/profile/profile';
import {
  birthDateAsTyped,
  heightAsTyped,
  readBirthDate,
  readHeightCm,
  readTypedDislikes,
  readWeightKg,
  typedWeightRange,
  type ProfileAnswers,
} from '@/domain/profile/profileAnswers';
import { t } from '@/i18n';
import { formatBodyWeight, formatNumberProblem } from '@/i18n/format';

export type AnswerName = keyof ProfileAnswers;

/** What the form gives: the profile's own fields, and the weight now. */
export type ProfileFigures = Omit<Profile, 'weight_start_kg' | 'health_sync' | 'created_at'> & { weight_kg: number };

export function blankAnswers(units: Units): ProfileAnswers {
  const typed = { month: '', day: '', year: '', cm: '', feet: '', inches: '', weight: '', goal: '', otherFoods: '' };
  return { ...typed, units, sex: null, activity: null, diet_flags: [], disliked_tags: [] };
}

export function answersOf(figures: ProfileFigures): ProfileAnswers {
  const { units, sex, activity, diet_flags, disliked_tags } = figures;
  return {
    ...{ units, sex, activity, diet_flags, disliked_tags },
    ...birthDateAsTyped(figures.birth_date),
    ...heightAsTyped(figures.height_cm),
    weight: String(weightIn(units, figures.weight_kg)),
    goal: String(weightIn(units, figures.goal_kg)),
    otherFoods: figures.disliked_foods.join(', '),
  };
}

type Messages = Partial<Record<AnswerName, string>>;

function readMeasures(
  answers: ProfileAnswers,
  saved?: ProfileFigures,
): { figures: Partial<ProfileFigures>; messages: Messages } {
  const { units } = answers;
  const messages: Messages = {};
  const height = readHeightCm(answers, units, saved?.height_cm);
  const weight = readWeightKg(answers.weight, units, saved && [saved.weight_kg]);
  // A goal that reads the same as the weight is the weight, and takes no calories off.
  const goal = readWeightKg(
    answers.goal,
    units,
    [saved?.goal_kg, weight.value].filter((kg) => kg !== undefined),
  );

  if (height.problem && units === 'metric') messages.cm = formatNumberProblem(height.problem, HEIGHT_CM);
  if (height.problem && units === 'imperial') messages.feet = t('onboarding.height.feetRange');
  if (weight.problem) messages.weight = formatNumberProblem(weight.problem, typedWeightRange(units));
  if (goal.problem) messages.goal = formatNumberProblem(goal.problem, typedWeightRange(units));
  if (height.value && weight.value && goal.value) {
    const lowest = lowestGoalKg(height.value, weight.value, units);
    const unchanged = goal.value === saved?.goal_kg && height.value === saved.height_cm;
    if (goal.value < lowest && !unchanged)
      messages.goal = t('onboarding.goalTooLow', { lowest: formatBodyWeight(lowest, units) });
  }
  return { figures: { height_cm: height.value, weight_kg: weight.value, goal_kg: goal.value }, messages };
}

/** One set of rules for onboarding and Settings. `saved` is what the form was opened with. */
export function profileResolver(
  today: LocalDate,
  saved?: ProfileFigures,
): Resolver<ProfileAnswers, unknown, ProfileFigures> {
  return (answers) => {
    const { units, sex, activity, diet_flags, disliked_tags } = answers;
    const { figures, messages } = readMeasures(answers, saved);
    const birth = readBirthDate(answers, today);
    // A member who has turned 101 since joining can still edit the rest.
    const keptBirth =
      saved &&
      Object.entries(birthDateAsTyped(saved.birth_date)).every(([part, text]) => answers[part as AnswerName] === text);
    const disliked_foods = readTypedDislikes(answers.otherFoods);

    if (!sex) messages.sex = t('onboarding.sex.missing');
    if (birth.problem && !keptBirth) messages.month = t(`onboarding.birth.${birth.problem}`, AGE_YEARS);
    if (!activity) messages.activity = t('onboarding.activity.missing');
    if (
      disliked_foods.length > TYPED_DISLIKES.most ||
      disliked_foods.some((food) => food.length > TYPED_DISLIKES.longest)
    ) {
      messages.otherFoods = t('onboarding.otherFoods.tooLong', TYPED_DISLIKES);
    }

    const errors = Object.entries(messages).map(([name, message]) => [name, { type: 'rule', message }]);
    if (errors.length > 0) return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<ProfileAnswers> };
    const birth_date = birth.value ?? saved?.birth_date;
    const values = { ...figures, units, sex, activity, birth_date, diet_flags, disliked_tags, disliked_foods };
    return { values: values as ProfileFigures, errors: {} };
  };
}
