import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { DAYS_IN_WEEK, shiftDate, type LocalDate } from '@/domain/dates/localDate';
import { formatDate } from '@/i18n/format';
import { announce } from '@/services/screenReader';
import { stylesFrom } from '@/theme/look';
import { CORNER } from '@/theme/tokens';

interface WeekArrowsProps {
  title: string;
  date: LocalDate;
  onChoose: (date: LocalDate) => void;
}

export function WeekArrows({ title, date, onChoose }: WeekArrowsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const move = (weeks: number): void => {
    const reached = shiftDate(date, weeks * DAYS_IN_WEEK);
    onChoose(reached);
    announce(formatDate(reached, 'long'));
  };
  return (
    <Row spread gap="tiny">
      <Tappable label={t('meals.strip.previous')} style={styles.arrow} onPress={() => move(-1)}>
        <Icon name="chevron-back" />
      </Tappable>
      <Text strong centered>
        {title}
      </Text>
      <Tappable label={t('meals.strip.next')} style={styles.arrow} onPress={() => move(1)}>
        <Icon name="chevron-forward" />
      </Tappable>
    </Row>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  arrow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
}));
