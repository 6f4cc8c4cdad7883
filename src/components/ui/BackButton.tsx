import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWording } from '@/i18n';

import { Button } from './Button';

/** A screen opened by a link has nothing behind it, so Back goes to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactNode {
  const t = useWording();
  return <Button pill kind="secondary" icon="chevron-back" label={t('common.back')} onPress={goBack} />;
}
