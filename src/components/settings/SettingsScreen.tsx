import Constants from 'expo-constants';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { LegalLinks } from '@/components/paywall/LegalLinks';
import { BelowFold } from '@/components/ui/BelowFold';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePastFirstFrame } from '@/hooks/firstFrame';
import { useTargets, useUnits } from '@/hooks/profile';
import { useSession } from '@/hooks/session';
import { useTextSize } from '@/hooks/textSize';
import { useWording } from '@/i18n';
import { formatCalories } from '@/i18n/format';

const PAGES_IN_SIGHT = 7;

export function SettingsScreen(): ReactNode {
  const t = useWording();
  const target = formatCalories(useTargets().kcal);
  const units = useUnits();
  const textSize = useTextSize();
  const email = useSession().account?.email;
  const pages: [href: Href, icon: IconName, title: string, detail?: string][] = [
    ['/settings/text-size', 'text-outline', t('common.textSize.title'), t(`common.textSize.${textSize}`)],
    ['/settings/profile', 'person-outline', t('settings.profile.title'), t('settings.profile.line')],
    ['/settings/targets', 'flag-outline', t('settings.targets.title'), t('settings.targets.line', { target })],
    ['/settings/dislikes', 'leaf-outline', t('settings.dislikes.title'), t('settings.dislikes.line')],
    ['/settings/units', 'scale-outline', t('settings.units.title'), t(`onboarding.units.${units}`)],
    ['/settings/health', 'heart-outline', t('settings.health.title'), t('settings.health.line')],
    ['/settings/reminders', 'alarm-outline', t('settings.reminders.title'), t('settings.reminders.line')],
    ['/settings/subscription', 'card-outline', t('settings.subscription.title'), t('settings.subscription.line')],
    ['/settings/account', 'key-outline', t('settings.account.title'), email],
  ];
  const drawn = usePastFirstFrame() ? pages : pages.slice(0, PAGES_IN_SIGHT);
  return (
    <Screen title={t('common.settings')}>
      <Column gap="small">
        {drawn.map(([href, icon, title, detail]) => (
          <LinkCard key={title} icon={icon} title={title} detail={detail} onPress={() => router.push(href)} />
        ))}
      </Column>
      <BelowFold>
        <SignOutButton />
        <LegalLinks />
        <Text variant="small" color="quiet" centered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </BelowFold>
    </Screen>
  );
}
