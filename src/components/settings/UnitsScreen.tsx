import type { ReactNode } from 'react';

import { UnitsChoice } from '@/components/profile/MeasureFields';
import { FirstWeekdayChoice } from '@/components/shopping/FirstWeekdayChoice';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { editProfile, useUnits } from '@/hooks/profile';
import { useWording } from '@/i18n';

export function UnitsScreen(): ReactNode {
  const t = useWording();
  const units = useUnits();
  return (
    <Screen title={t('settings.units.title')}>
      <Card title={t('onboarding.units.label')}>
        <UnitsChoice value={units} onChange={(chosen) => editProfile({ units: chosen })} />
      </Card>
      <Card>
        <FirstWeekdayChoice />
      </Card>
    </Screen>
  );
}
