import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { daysFrom, type LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/hooks/today';
import { formatDate, formatDayFrom } from '@/i18n/format';

export function DayHeading({ date, onChoose }: { date: LocalDate; onChoose: (date: LocalDate) => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const nearby = Math.abs(daysFrom(today, date)) <= 1;
  return (
    <Row wrap spread>
      <Column gap="none" style={{ flexShrink: 1 }}>
        <Text variant="title" level={2}>
          {nearby ? formatDayFrom(today, date) : formatDate(date, 'weekday')}
        </Text>
        <Text variant="small" color="quiet">
          {formatDate(date, date === today ? 'long' : 'dayOfMonth')}
        </Text>
      </Column>
      {date !== today && (
        <Button pill kind="secondary" label={t('meals.strip.goToToday')} onPress={() => onChoose(today)} />
      )}
    </Row>
  );
}
