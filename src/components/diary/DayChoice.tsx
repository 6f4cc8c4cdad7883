import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { shiftDate, type LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatDayFrom } from '@/i18n/format';
import { announce } from '@/services/screenReader';

/** Steps through the days up to today. */
export function DayChoice({ value, onChange }: { value: LocalDate; onChange: (date: LocalDate) => void }): ReactNode {
  const t = useWording();
  const today = useToday();
  const move = (days: number): void => {
    const date = shiftDate(value, days);
    announce(formatDayFrom(today, date));
    onChange(date);
  };
  return (
    <Column gap="small">
      <Text variant="heading" level={2} centered>
        {formatDayFrom(today, value)}
      </Text>
      <Row wrap>
        <Button
          grow
          pill
          kind="secondary"
          icon="chevron-back"
          label={t('diary.entry.earlier')}
          onPress={() => move(-1)}
        />
        <Button
          grow
          pill
          kind="secondary"
          icon="chevron-forward"
          label={t('diary.entry.later')}
          disabled={value >= today}
          onPress={() => move(1)}
        />
      </Row>
    </Column>
  );
}
