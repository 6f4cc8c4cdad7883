import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Period } from '@/domain/progress/period';
import type { Saved } from '@/domain/sync/rowKinds';
import { useRowsBetween } from '@/hooks/rows';
import { offerUndo } from '@/hooks/undo';
import { deleteWorkoutLog } from '@/hooks/workouts/logs';
import { useWording } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/format';
import { formatEffort } from '@/i18n/workoutsFormat';

function SavedWorkout({ log }: { log: Saved<'workout_log'> }): ReactNode {
  const t = useWording();
  const when = t('progress.workouts.when', { day: formatDate(log.date, 'dayOfMonth'), time: formatTime(log.at) });
  return (
    <Card nested>
      <Column accessible gap="none">
        <Text strong>{log.title ?? t('progress.workouts.untitled')}</Text>
        <Text variant="small">{when}</Text>
        <Text variant="small">{formatEffort(log)}</Text>
      </Column>
      <Button
        pill
        kind="danger"
        icon="trash-outline"
        label={t('common.delete')}
        spokenLabel={t('progress.workouts.deleteSpoken', { when })}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => offerUndo(t('progress.workouts.deleted'), deleteWorkoutLog(log.id))}
      />
    </Card>
  );
}

export function WorkoutsCard({ period }: { period: Period }): ReactNode {
  const t = useWording();
  const logs = [...useRowsBetween('workout_log', period.first, period.last)].sort((a, b) => b.at - a.at);
  const total = (field: 'minutes' | 'kcal'): number => logs.reduce((sum, log) => sum + log[field], 0);
  const effort = formatEffort({ minutes: total('minutes'), kcal: total('kcal') });
  return (
    <Card title={t('progress.workouts.title')}>
      {logs.length === 0 ? (
        <Text color="quiet">{t('progress.workouts.empty')}</Text>
      ) : (
        <>
          <Text>{t('progress.workouts.total', { count: logs.length, effort })}</Text>
          <Disclosure label={t('progress.workouts.each')}>
            {logs.map((log) => (
              <SavedWorkout key={log.id} log={log} />
            ))}
          </Disclosure>
        </>
      )}
    </Card>
  );
}
