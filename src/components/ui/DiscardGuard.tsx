import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface DiscardGuardProps {
  unsaved: boolean;
  /** Called when the member chooses to leave. */
  onDiscard?: () => void;
}

/** Asks before the screen is left with unsaved text. To leave after a save, navigate once `unsaved` is false. */
export function DiscardGuard({ unsaved, onDiscard }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leave, setLeave] = useState<Parameters<typeof navigation.dispatch>[0] | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeave(() => data.action));
  if (!leave) return null;
  return (
    <Dialog
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        setLeave(null);
        onDiscard?.();
        navigation.dispatch(leave);
      }}
      onCancel={() => setLeave(null)}
    />
  );
}
