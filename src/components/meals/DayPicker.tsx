import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Pinned, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { daysFrom, type LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatDate, formatDayFrom } from '@/i18n/format';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { DateArrows } from './DateArrows';
import { WeekStrip } from './WeekStrip';

interface DayPickerProps {
  date: LocalDate;
  onChoose: (date: LocalDate) => void;
}

function dayName(today: LocalDate, date: LocalDate): string {
  return Math.abs(daysFrom(today, date)) <= 1 ? formatDayFrom(today, date) : formatDate(date, 'weekday');
}

/** Names the chosen day, and offers the others. */
export function DayPicker(props: DayPickerProps): ReactNode {
  const { date } = props;
  const today = useToday();
  if (useLook().cramped) return <FoldedWeek {...props} />;
  return (
    <Column gap="large">
      <WeekStrip {...props} />
      <Row wrap spread>
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text variant="title" level={2}>
            {dayName(today, date)}
          </Text>
          <Text variant="small" color="quiet">
            {formatDate(date, date === today ? 'long' : 'dayOfMonth')}
          </Text>
        </Column>
        <GoToToday {...props} />
      </Row>
    </Column>
  );
}

/** In very large text the week's tiles would fill the window, so they wait behind the day's name. */
function FoldedWeek({ date, onChoose }: DayPickerProps): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const name = dayName(useToday(), date);
  const dayOfMonth = formatDate(date, 'dayOfMonth');
  return (
    <Column gap="small">
      <Pinned>
        <DateArrows step="day" date={date} onChoose={onChoose}>
          <Tappable
            label={t('meals.strip.showWeek', { name, dayOfMonth })}
            aria-expanded={open}
            style={styles.day}
            onPress={() => setOpen(!open)}
          >
            <Text strong>{name}</Text>
            <Row gap="none">
              <Text centered variant="small" color="quiet">
                {dayOfMonth}
              </Text>
              <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
            </Row>
          </Tappable>
        </DateArrows>
      </Pinned>
      {open && <WeekStrip date={date} onChoose={onChoose} />}
      <Pinned>
        <GoToToday date={date} onChoose={onChoose} />
      </Pinned>
    </Column>
  );
}

function GoToToday({ date, onChoose }: DayPickerProps): ReactNode {
  const t = useWording();
  const today = useToday();
  if (date === today) return null;
  return <Button pill kind="secondary" label={t('meals.strip.goToToday')} onPress={() => onChoose(today)} />;
}

const useStyles = stylesFrom(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    padding: SPACE.tiny,
    borderRadius: CORNER.control,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
}));
