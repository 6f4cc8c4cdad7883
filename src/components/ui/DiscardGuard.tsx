import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';

import { useWording } from '@/i18n';

import { Dialog } from './Dialog';

interface DiscardGuardProps {
  unsaved: boolean;
  /** Called when the member chooses to leave. */
  onDiscard?: () => void;
}

const BACK_AFTER_SAVE = { type: 'GO_BACK', payload: { saved: true } };

/** Gives a function that saves once, however often it is called, and goes back with no question from the screen's guard. */
export function useSaveAndLeave(): (save: () => 'failed' | void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  return (save) => {
    if (saved.current || save() === 'failed') return;
    saved.current = true;
    navigation.dispatch(BACK_AFTER_SAVE);
  };
}

/** Asks before the screen is left with unsaved text. */
export function DiscardGuard({ unsaved, onDiscard }: DiscardGuardProps): ReactNode {
  const t = useWording();
  const navigation = useNavigation();
  const [leave, setLeave] = useState<Parameters<typeof navigation.dispatch>[0] | null>(null);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    action.payload === BACK_AFTER_SAVE.payload ? navigation.dispatch(action) : setLeave(() => action),
  );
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
