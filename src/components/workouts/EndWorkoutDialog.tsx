import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useWording } from '@/i18n';

interface EndWorkoutDialogProps {
  setsDone: number;
  onSave: () => void;
  onDiscard: () => void;
  onCancel: () => void;
}

export function EndWorkoutDialog({ setsDone, onSave, onDiscard, onCancel }: EndWorkoutDialogProps): ReactNode {
  const t = useWording();
  const anyDone = setsDone > 0;
  return (
    <Dialog
      title={t('workouts.session.endTitle')}
      message={anyDone ? t('workouts.session.endMessage', { count: setsDone }) : t('workouts.session.endNothing')}
      confirmLabel={t(anyDone ? 'workouts.session.endSave' : 'workouts.session.endDiscard')}
      cancelLabel={t('workouts.session.keepGoing')}
      onConfirm={anyDone ? onSave : onDiscard}
      onCancel={onCancel}
    >
      {anyDone && <Button kind="danger" label={t('workouts.session.endDiscard')} onPress={onDiscard} />}
    </Dialog>
  );
}
