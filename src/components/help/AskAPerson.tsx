import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useReader } from '@/hooks/help/reader';
import { useWording } from '@/i18n';

export function AskAPerson(): ReactNode {
  const t = useWording();
  const reader = useReader();
  if (reader === 'staff') return null;
  return (
    <Card title={t('help.person.title')}>
      <Text>{t(reader === 'signedOut' ? 'help.person.signedOut' : 'help.person.message')}</Text>
      {reader !== 'signedOut' && (
        <Button
          kind="secondary"
          icon="chatbubbles-outline"
          label={t('help.person.write')}
          onPress={() => router.dismissTo('/support')}
        />
      )}
    </Card>
  );
}
