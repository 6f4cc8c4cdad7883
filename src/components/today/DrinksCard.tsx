import { useState, type ReactNode } from 'react';

import { Bar } from '@/components/ui/Bar';
import { Button, ButtonFace } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GLASS_ML } from '@/domain/diary/logRows';
import { logWater, takeBackWater, useWaterToday } from '@/hooks/diary/water';
import { useTargets, useUnits } from '@/hooks/profile';
import { dismissNotice, offerUndo } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { formatWater } from '@/i18n/format';
import { announce } from '@/services/screenReader';
import { SPACE } from '@/theme/tokens';

import { WaterSheet } from './WaterSheet';

export function DrinksCard(): ReactNode {
  const t = useWording();
  const units = useUnits();
  const target = useTargets().water_ml;
  const ml = useWaterToday();
  const [typing, setTyping] = useState(false);
  const words = {
    amount: formatWater(ml, units),
    target: formatWater(target, units),
    glass: formatWater(GLASS_ML, units),
  };
  const addGlass = (): void => {
    // An Undo left over from before would seem to be for this glass.
    dismissNotice();
    logWater(GLASS_ML);
    announce(formatWater(ml + GLASS_ML, units));
  };
  return (
    <Card>
      <Tappable label={t('today.water.spoken', words)} onPress={addGlass} style={{ gap: SPACE.medium }}>
        <Row>
          <Icon name="water" color="water" />
          <Text variant="heading">{t('common.nutrient.water')}</Text>
        </Row>
        <Row wrap style={{ alignItems: 'baseline', rowGap: 0 }}>
          <Text variant="title" testID="water-today">
            {words.amount}
          </Text>
          <Text color="quiet">{t('today.water.of', words)}</Text>
        </Row>
        <Bar share={ml / target} color="water" height={16} />
        <ButtonFace icon="add" label={t('today.water.add', words)} />
      </Tappable>
      <Row wrap>
        <Button
          grow
          pill
          kind="secondary"
          icon="remove"
          label={t('today.water.takeBack')}
          spokenLabel={t('today.water.takeBackSpoken')}
          disabled={ml === 0}
          onPress={() => offerUndo(t('today.water.tookBack'), takeBackWater())}
        />
        <Button
          grow
          pill
          kind="secondary"
          label={t('today.water.other')}
          spokenLabel={t('today.water.otherSpoken')}
          onPress={() => setTyping(true)}
        />
      </Row>
      {typing && <WaterSheet onClose={() => setTyping(false)} />}
    </Card>
  );
}
