import type { ReactNode } from 'react';

import { Box } from '@/components/ui/host';
import { Column, Pinned } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { datesFrom, DAYS_IN_WEEK, type LocalDate } from '@/domain/dates/localDate';
import { useWeekStart } from '@/hooks/plans/weekStart';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { stylesFrom, type Look } from '@/theme/look';
import { CORNER, LEAST_TARGET, READING_WIDTH, SPACE } from '@/theme/tokens';

import { WeekArrows } from './WeekArrows';

interface WeekStripProps {
  date: LocalDate;
  onChoose: (date: LocalDate) => void;
}

export function WeekStrip({ date, onChoose }: WeekStripProps): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const today = useToday();
  const start = useWeekStart(date);
  const days = datesFrom(start, DAYS_IN_WEEK);
  return (
    <Column gap="small">
      <Pinned>
        <WeekArrows title={formatDate(date, 'month')} date={date} onChoose={onChoose} />
      </Pinned>
      <Box role="radiogroup" aria-label={t('meals.strip.label')} style={styles.days}>
        {days.map((day, weekday) => (
          <DayTile key={weekday} date={day} chosen={day === date} isToday={day === today} onChoose={onChoose} />
        ))}
      </Box>
    </Column>
  );
}

function DayTile({
  date,
  chosen,
  isToday,
  onChoose,
}: WeekStripProps & { chosen: boolean; isToday: boolean }): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const day = formatDate(date, 'long');
  return (
    <Tappable
      role="radio"
      label={isToday ? t('meals.strip.today', { day }) : day}
      aria-checked={chosen}
      style={[styles.tile, isToday && styles.today, chosen && styles.chosen]}
      onPress={() => onChoose(date)}
    >
      <Text variant="small" strong={isToday} color={chosen ? 'onSpruce' : 'quiet'}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="heading" color={chosen ? 'onSpruce' : 'text'}>
        {formatDate(date, 'dayNumber')}
      </Text>
    </Tappable>
  );
}

const TIGHTEST_GAP = 3;

/** One row wherever seven tiles fit the window, reaching into the page's margins if they must. Otherwise it wraps. */
function stripLayout({ windowWidth, textScale, cramped }: Look): { tile: number; gap: number; reach: number } {
  const margin = cramped ? SPACE.medium : SPACE.large;
  const room = Math.min(windowWidth, READING_WIDTH) - 2 * margin;
  const leastTile = Math.max(LEAST_TARGET, 40 * textScale + SPACE.small);
  const tileIn = (columns: number, gap: number): number => Math.floor((room - gap * (columns - 1)) / columns);

  const reach = (DAYS_IN_WEEK * (leastTile + TIGHTEST_GAP) - TIGHTEST_GAP - room) / 2;
  if (reach <= margin - TIGHTEST_GAP) {
    return { tile: Math.max(leastTile, tileIn(DAYS_IN_WEEK, SPACE.small)), gap: 0, reach: Math.max(0, reach) };
  }
  const columns = [4, 3].find((count) => tileIn(count, SPACE.tiny) >= leastTile) ?? 2;
  return { tile: tileIn(columns, SPACE.tiny), gap: SPACE.tiny, reach: 0 };
}

const useStyles = stylesFrom((look) => {
  const { colors } = look;
  const { tile, gap, reach } = stripLayout(look);
  return {
    days: {
      flexDirection: 'row',
      marginHorizontal: -reach,
      ...(gap > 0 ? { flexWrap: 'wrap', gap } : { justifyContent: 'space-between' }),
    },
    tile: {
      width: tile,
      alignItems: 'center',
      paddingVertical: 6,
      borderRadius: CORNER.control,
      borderWidth: 1,
      borderColor: colors.controlOutline,
      backgroundColor: colors.card,
    },
    today: { paddingVertical: 4, borderWidth: 3, borderColor: colors.spruce },
    chosen: { borderColor: colors.spruce, backgroundColor: colors.spruce },
  };
});
