import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { PlanOffers } from '@/components/paywall/PlanOffers';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Screen } from '@/components/ui/Screen';
import { localDateOf } from '@/domain/dates/localDate';
import { SUBSCRIPTIONS, type Subscription } from '@/domain/subscriptions/entitlement';
import { useSubscriptionEnd, useUnlocked } from '@/hooks/entitlement';
import { useWording } from '@/i18n';
import { formatDate } from '@/i18n/format';

const STORE_SUBSCRIPTIONS = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

function Standing({ subscription }: { subscription: Subscription }): ReactNode {
  const t = useWording();
  const end = useSubscriptionEnd(subscription);
  const unlocked = useUnlocked(subscription);
  const amount =
    unlocked && end
      ? t('settings.subscription.until', { date: formatDate(localDateOf(end), 'full') })
      : t('settings.subscription.none');
  return <FigureRow name={t(`paywall.${subscription}.name`)} amount={amount} />;
}

export function SubscriptionScreen(): ReactNode {
  const t = useWording();
  return (
    <Screen title={t('settings.subscription.title')}>
      <Card>
        {SUBSCRIPTIONS.map((subscription) => (
          <Standing key={subscription} subscription={subscription} />
        ))}
        {STORE_SUBSCRIPTIONS && (
          <Button
            kind="secondary"
            role="link"
            icon="open-outline"
            label={t('settings.subscription.manage')}
            onPress={() => Linking.openURL(STORE_SUBSCRIPTIONS)}
          />
        )}
      </Card>
      <PlanOffers />
    </Screen>
  );
}
