import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useActivityToday, useHealthStatus } from '@/hooks/health/healthStatus';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatDayFrom, formatNumber, formatTime } from '@/i18n/format';
import { useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

interface TileProps {
  icon: IconName;
  name: string;
  value: number | undefined;
  unit?: string;
  /** When it was measured, or where it comes from. */
  note?: string;
}

const TILE_WIDTH = 130;

function Tile({ icon, name, value, unit, note }: TileProps): ReactNode {
  const t = useWording();
  const { cramped, textScale } = useLook();
  const figure = value === undefined ? undefined : formatNumber(value);
  const said = figure ? [figure, unit].filter(Boolean).join(' ') : t('health.noneYet');
  return (
    <Card
      nested
      accessible
      role="group"
      aria-label={[`${name}: ${said}`, note].filter(Boolean).join('. ')}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: TILE_WIDTH * textScale, gap: SPACE.tiny }}
    >
      <Row wrap style={{ rowGap: 0 }}>
        {!cramped && <Icon name={icon} />}
        <Text variant={figure ? 'title' : 'small'}>{figure ?? said}</Text>
        {figure && unit ? <Text variant="small">{unit}</Text> : null}
      </Row>
      <Text variant="small" strong>
        {name}
      </Text>
      {note ? (
        <Text variant="small" color="quiet">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

export function ActivityCard(): ReactNode {
  const t = useWording();
  const today = useToday();
  const status = useHealthStatus();
  const { connected, steps, kcal, workoutKcal, heartRate, fromSamples } = useActivityToday();
  const workouts =
    kcal === workoutKcal ? t('health.fromWorkouts') : t('health.withWorkouts', { amount: formatNumber(workoutKcal) });
  const burned = (
    <Tile icon="flame" name={t('health.kind.active_kcal')} value={kcal} note={workoutKcal > 0 ? workouts : undefined} />
  );

  if (!connected) {
    return (
      <Card title={t('health.activity')}>
        {kcal !== undefined && <Row>{burned}</Row>}
        <Text color="quiet">{t(status === 'checking' ? 'health.status.checking' : 'health.invitation')}</Text>
        <Button
          kind="secondary"
          icon="heart-outline"
          label={t('health.connect')}
          onPress={() => router.push('/settings/health')}
        />
      </Card>
    );
  }
  const measured =
    heartRate && t('health.measured', { day: formatDayFrom(today, heartRate.date), time: formatTime(heartRate.end) });
  return (
    <Card title={t('health.activity')}>
      <Row wrap style={{ alignItems: 'stretch' }}>
        <Tile icon="footsteps" name={t('health.kind.steps')} value={steps} />
        {burned}
        <Tile
          icon="heart"
          name={t('health.kind.heart_rate')}
          value={heartRate?.value}
          unit={t('health.beats')}
          note={measured}
        />
      </Row>
      {fromSamples && (
        <Text variant="small" color="quiet">
          {t('health.sampleNote')}
        </Text>
      )}
    </Card>
  );
}
