import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { CatalogKind } from '@/domain/catalog/entries';
import { loadStaffList, useStaffList } from '@/hooks/catalog/staffLists';
import { failureMessage } from '@/hooks/serverAction';
import { useWording } from '@/i18n';

/** Shown while the last load of a list has failed, whether or not an earlier copy is on screen. */
export function LoadFailure({ kind }: { kind: CatalogKind }): ReactNode {
  const t = useWording();
  const { error } = useStaffList(kind);
  if (!error) return null;
  return (
    <Banner
      tone="attention"
      icon="cloud-offline-outline"
      title={t('catalog.loadFailed')}
      message={failureMessage(error)}
    >
      <Button kind="secondary" label={t('common.retry')} onPress={() => loadStaffList(kind)} />
    </Banner>
  );
}
