import type { ReactNode } from 'react';

import { ActivityField } from '@/components/profile/ActivityField';
import { IdentityFields } from '@/components/profile/IdentityFields';
import { HeightField, WeightField } from '@/components/profile/MeasureFields';
import type { ProfileFigures } from '@/components/profile/profileForm';
import { BelowFold } from '@/components/ui/BelowFold';
import { editProfile, readTargets, useProfile, useTargets } from '@/hooks/profile';
import { offerUndo } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { formatCalories } from '@/i18n/format';

import { ProfileEditor } from './ProfileEditor';

export function ProfileScreen(): ReactNode {
  const t = useWording();
  const profile = useProfile();
  const kcalBefore = useTargets().kcal;
  const save = ({ sex, birth_date, height_cm, goal_kg, activity }: ProfileFigures, newWeightKg?: number): void => {
    const edits = { sex, birth_date, height_cm, goal_kg, activity };
    const undo = editProfile(edits, newWeightKg);
    const { kcal } = readTargets({ ...profile, ...edits });
    offerUndo(
      kcal === kcalBefore
        ? t('settings.profile.saved')
        : t('settings.profile.savedWithTarget', { target: formatCalories(kcal) }),
      undo,
    );
  };
  return (
    <ProfileEditor title={t('settings.profile.title')} onSave={save}>
      <WeightField name="weight" />
      <WeightField name="goal" />
      <HeightField />
      <BelowFold>
        <ActivityField />
        <IdentityFields />
      </BelowFold>
    </ProfileEditor>
  );
}
