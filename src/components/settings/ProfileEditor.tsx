import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { answersOf, profileResolver, type ProfileFigures } from '@/components/profile/profileForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { DiscardGuard, useSaveAndLeave } from '@/components/ui/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import type { ProfileAnswers } from '@/domain/profile/profileAnswers';
import { isSurprisingWeight } from '@/domain/progress/weightJump';
import { useCurrentWeightKg, useProfile } from '@/hooks/profile';
import { useToday } from '@/hooks/today';
import { showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { formatBodyWeight } from '@/i18n/format';

interface ProfileEditorProps {
  title: string;
  /** `newWeightKg` is set when the member changed the weight. */
  onSave: (figures: ProfileFigures, newWeightKg?: number) => void;
  /** Fields of the profile form. */
  children: ReactNode;
}

export function ProfileEditor({ title, onSave, children }: ProfileEditorProps): ReactNode {
  const t = useWording();
  const [opened] = useState({ ...useProfile(), weight_kg: useCurrentWeightKg() });
  const form = useForm<ProfileAnswers, unknown, ProfileFigures>({
    defaultValues: answersOf(opened),
    resolver: profileResolver(useToday(), opened),
    reValidateMode: 'onSubmit',
  });
  const saveAndLeave = useSaveAndLeave();
  const [doubted, setDoubted] = useState<ProfileFigures>();
  const store = (figures: ProfileFigures): void => {
    setDoubted(undefined);
    saveAndLeave(() => onSave(figures, figures.weight_kg === opened.weight_kg ? undefined : figures.weight_kg));
  };
  const save = form.handleSubmit(
    (figures) => (isSurprisingWeight(figures.weight_kg, opened.weight_kg) ? setDoubted(figures) : store(figures)),
    (errors) => showNotice(Object.values(errors)[0].message ?? ''),
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={<Button label={t('common.save')} onPress={save} />}>
        {children}
        {doubted && (
          <Dialog
            title={t('settings.profile.doubt.title', { weight: formatBodyWeight(doubted.weight_kg, opened.units) })}
            message={t('settings.profile.doubt.message', { last: formatBodyWeight(opened.weight_kg, opened.units) })}
            confirmLabel={t('settings.profile.doubt.confirm')}
            cancelLabel={t('settings.profile.doubt.cancel')}
            onConfirm={() => store(doubted)}
            onCancel={() => setDoubted(undefined)}
          />
        )}
        <DiscardGuard unsaved={form.formState.isDirty} />
      </Screen>
    </FormProvider>
  );
}
