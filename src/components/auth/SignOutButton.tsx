import { useState, type ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { signOut } from '@/hooks/session';
import { useSyncStatus } from '@/hooks/syncStatus';
import { useWording } from '@/i18n';

function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const t = useWording();
  const { waiting, rejected } = useSyncStatus();
  const count = waiting + rejected;
  const confirm = (): void => {
    onCancel();
    void signOut();
  };
  return (
    <Dialog
      title={t('auth.signOut.title')}
      message={count > 0 ? t('auth.signOut.unsent', { count }) : t('auth.signOut.plain')}
      confirmLabel={t('auth.signOut.button')}
      onConfirm={confirm}
      onCancel={onCancel}
    />
  );
}

export function SignOutButton({ kind = 'secondary', pill }: Pick<ButtonProps, 'kind' | 'pill'>): ReactNode {
  const t = useWording();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind={kind}
        pill={pill}
        icon="log-out-outline"
        label={t('auth.signOut.button')}
        onPress={() => setAsking(true)}
      />
      {asking && <SignOutDialog onCancel={() => setAsking(false)} />}
    </>
  );
}
