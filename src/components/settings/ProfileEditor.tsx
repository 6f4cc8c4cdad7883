import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { answersOf, profileResolver, type ProfileFigures } from '@/components/profile/profileForm';
import { goBack } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import type { ProfileAnswers } from '@/domain/profile/profileAnswers';
import { useCurrentWeightKg, useProfile } from '@/hooks/profile';
import { useToday } from '@/hooks/today';
import { showNotice } from '@/hooks/undo';

interface ProfileEditorProps {
  title: string;
  onSave: (figures: ProfileFigures) => void;
  /** Fields of the profile form. */
  children: ReactNode;
}

export function ProfileEditor({ title, onSave, children }: ProfileEditorProps): ReactNode {
  const { t } = useTranslation();
  const [opened] = useState({ ...useProfile(), weight_kg: useCurrentWeightKg() });
  const form = useForm<ProfileAnswers, unknown, ProfileFigures>({
    defaultValues: answersOf(opened),
    resolver: profileResolver(useToday(), opened),
    reValidateMode: 'onSubmit',
  });
  const [saved, setSaved] = useState(false);
  useEffect(() => (saved ? goBack() : undefined), [saved]);
  const save = form.handleSubmit(
    (figures) => {
      onSave(figures);
      setSaved(true);
    },
    (errors) => showNotice(Object.values(errors)[0].message ?? ''),
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={<Button label={t('common.save')} onPress={save} />}>
        {children}
        <DiscardGuard unsaved={form.formState.isDirty && !saved} />
      </Screen>
    </FormProvider>
  );
}
