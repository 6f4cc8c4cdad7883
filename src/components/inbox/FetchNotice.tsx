import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/States';
import type { Fetched } from '@/hooks/inbox/fetched';
import { useWording } from '@/i18n';

/** Says that something is loading, or why it didn't. Nothing once it has. */
export function FetchNotice({ data, failure, reload }: Fetched<unknown>): ReactNode {
  const t = useWording();
  if (!failure) return data === undefined && <Loading />;
  return (
    <Banner tone="error" message={failure}>
      <Button pill kind="secondary" label={t('common.retry')} onPress={reload} />
    </Banner>
  );
}
