import type { ReactNode } from 'react';

import { useWording } from '@/i18n';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before what can't be undone. Open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const t = useWording();
  const buttons = (
    <>
      <Button kind={destructive ? 'danger' : 'primary'} busy={busy} label={confirmLabel} onPress={onConfirm} />
      <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <Overlay position="center" title={title} onClose={onCancel} footer={buttons}>
      <Text>{message}</Text>
      {children}
    </Overlay>
  );
}
