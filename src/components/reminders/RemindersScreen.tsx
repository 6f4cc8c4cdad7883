import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { alarmsFor } from '@/domain/reminders/reminders';
import { allowReminders, useReminderDelivery, useReminderSettings } from '@/hooks/reminders/reminders';
import { useWording } from '@/i18n';

import { MealReminders, WaterReminders, WeighInReminder } from './ReminderCards';

export function RemindersScreen(): ReactNode {
  const t = useWording();
  const { permission, failed } = useReminderDelivery();
  const wanted = alarmsFor(useReminderSettings()).length > 0;

  // Pinned, because the tick that led to it may be far down the page.
  const problem =
    permission === 'denied' ? (
      <Banner tone="attention" message={t('reminders.denied')}>
        <Button label={t('reminders.openSettings')} onPress={() => Linking.openSettings()} />
      </Banner>
    ) : permission === 'undecided' ? (
      <Banner tone="attention" message={t('reminders.undecided')}>
        <Button label={t('reminders.allow')} onPress={allowReminders} />
      </Banner>
    ) : failed ? (
      <Banner tone="error" message={t('reminders.failed')}>
        <Button label={t('common.retry')} onPress={allowReminders} />
      </Banner>
    ) : null;

  return (
    <Screen title={t('settings.reminders.title')} footer={wanted && problem}>
      {permission === 'unsupported' ? (
        <Banner tone="attention" icon="phone-portrait-outline" message={t('reminders.phoneOnly')} />
      ) : (
        <Text color="quiet">{t('reminders.lead')}</Text>
      )}
      <MealReminders />
      <WaterReminders />
      <WeighInReminder />
    </Screen>
  );
}
