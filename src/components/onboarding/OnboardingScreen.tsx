import { getLocales } from 'expo-localization';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { ActivityField } from '@/components/profile/ActivityField';
import { DietFields, DislikeFields } from '@/components/profile/FoodChoiceFields';
import { IdentityFields } from '@/components/profile/IdentityFields';
import { HeightField, UnitsField, WeightField } from '@/components/profile/MeasureFields';
import { blankAnswers, profileResolver, type AnswerName, type ProfileFigures } from '@/components/profile/profileForm';
import { TargetsSummary } from '@/components/profile/TargetsSummary';
import type { ProfileAnswers } from '@/domain/profile/profileAnswers';
import { bodyFiguresOf } from '@/domain/targets/targetsRow';
import { readOnboardingDraft, saveOnboardingDraft } from '@/hooks/onboardingDraft';
import { createProfile, useOptionalProfile } from '@/hooks/profile';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';

import { FirstProblem } from './FirstProblem';
import { OnboardingPage } from './OnboardingPage';

const STEPS = [
  { name: 'you', answers: ['sex', 'month'], fields: <IdentityFields /> },
  {
    name: 'body',
    answers: ['cm', 'feet', 'weight'],
    fields: (
      <>
        <UnitsField />
        <HeightField />
        <WeightField name="weight" />
      </>
    ),
  },
  {
    name: 'goal',
    answers: ['goal', 'activity'],
    fields: (
      <>
        <WeightField name="goal" />
        <ActivityField />
      </>
    ),
  },
  { name: 'diet', answers: ['diet_flags'], fields: <DietFields /> },
  { name: 'dislikes', answers: ['otherFoods'], fields: <DislikeFields /> },
] as const satisfies { name: string; answers: AnswerName[]; fields: ReactNode }[];

export function OnboardingScreen(): ReactNode {
  const t = useWording();
  const today = useToday();
  const profile = useOptionalProfile();
  const [draft] = useState(readOnboardingDraft);
  const [index, setIndex] = useState(draft?.step ?? 0);
  const [figures, setFigures] = useState<ProfileFigures | null>(null);
  const form = useForm<ProfileAnswers, unknown, ProfileFigures>({
    defaultValues: { ...blankAnswers(getLocales()[0].regionCode === 'US' ? 'imperial' : 'metric'), ...draft?.answers },
    resolver: profileResolver(today),
    reValidateMode: 'onSubmit',
  });

  if (profile) return <Redirect href={figures ? '/paywall' : '/'} />;

  if (figures) {
    const { weight_kg, ...fields } = figures;
    return (
      <OnboardingPage
        key="result"
        name="result"
        progress={1}
        nextLabel={t('onboarding.result.continue')}
        onBack={() => setFigures(null)}
        onNext={() => createProfile(fields, weight_kg)}
      >
        <TargetsSummary body={bodyFiguresOf(fields, weight_kg, today)} units={figures.units} />
      </OnboardingPage>
    );
  }

  const step = STEPS[index];
  const advance = async (): Promise<void> => {
    if (!(await form.trigger(step.answers, { shouldFocus: true }))) return;
    saveOnboardingDraft({ step: Math.min(index + 1, STEPS.length - 1), answers: form.getValues() });
    if (index < STEPS.length - 1) setIndex(index + 1);
    else await form.handleSubmit(setFigures)();
  };
  return (
    <FormProvider {...form}>
      <OnboardingPage
        key={step.name}
        name={step.name}
        counter={t('onboarding.step', { step: index + 1, steps: STEPS.length })}
        progress={(index + 1) / (STEPS.length + 1)}
        nextLabel={t('common.next')}
        onBack={index > 0 ? () => setIndex(index - 1) : undefined}
        onNext={advance}
        problem={<FirstProblem answers={step.answers} />}
      >
        {step.fields}
        {index === 0 && <SignOutButton kind="quiet" />}
      </OnboardingPage>
    </FormProvider>
  );
}
