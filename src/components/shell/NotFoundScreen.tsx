import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="compass-outline" title={t('common.notFound.title')} message={t('common.notFound.message')}>
        <Button label={t('common.notFound.home')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
