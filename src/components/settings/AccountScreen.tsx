import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { deleteMyAccount, exportMyData } from '@/hooks/accountCalls';
import { useServerAction } from '@/hooks/serverAction';
import { useSession } from '@/hooks/session';
import { useWording } from '@/i18n';

function ExportCard(): ReactNode {
  const t = useWording();
  const { busy, failure, run } = useServerAction();
  return (
    <Card title={t('settings.account.exportTitle')}>
      <Text>{t('settings.account.exportLead')}</Text>
      {failure && <Banner tone="error" message={failure} />}
      <Button
        kind="secondary"
        icon="download-outline"
        label={t('settings.account.export')}
        busy={busy}
        onPress={() => run(exportMyData)}
      />
    </Card>
  );
}

function DeleteCard(): ReactNode {
  const t = useWording();
  const { busy, failure, run } = useServerAction();
  const [asking, setAsking] = useState(false);
  return (
    <Card title={t('settings.account.deleteTitle')}>
      <Text>{t('settings.account.deleteLead')}</Text>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('settings.account.deleteTitle')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          destructive
          title={t('settings.account.deleteAsk')}
          message={t('settings.account.deleteLead')}
          confirmLabel={t('settings.account.deleteConfirm')}
          cancelLabel={t('settings.account.deleteKeep')}
          busy={busy}
          onConfirm={() => run(deleteMyAccount)}
          onCancel={() => setAsking(false)}
        >
          {failure && <Banner tone="error" message={failure} />}
          <Banner tone="attention" message={t('settings.account.deleteStore')} />
        </Dialog>
      )}
    </Card>
  );
}

export function AccountScreen(): ReactNode {
  const t = useWording();
  const email = useSession().account?.email;
  return (
    <Screen title={t('settings.account.title')}>
      <Text>{t('settings.account.signedInAs', { email })}</Text>
      <ExportCard />
      <DeleteCard />
    </Screen>
  );
}
