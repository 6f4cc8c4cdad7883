import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useWording } from '@/i18n';

export function NotFoundScreen(): ReactNode {
  const t = useWording();
  return (
    <Screen>
      <EmptyState icon="compass-outline" title={t('common.notFound.title')} message={t('common.notFound.message')}>
        <Button label={t('common.notFound.home')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
