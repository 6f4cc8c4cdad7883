import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { DAYS_IN_WEEK, shiftDate, type LocalDate } from '@/domain/dates/localDate';
import { useWording } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { announce } from '@/services/screenReader';
import { stylesFrom } from '@/theme/look';
import { CORNER } from '@/theme/tokens';

const DAYS_IN = { day: 1, week: DAYS_IN_WEEK };

interface DateArrowsProps {
  step: keyof typeof DAYS_IN;
  date: LocalDate;
  onChoose: (date: LocalDate) => void;
  /** Stands between the arrows. */
  children: ReactNode;
}

export function DateArrows({ step, date, onChoose, children }: DateArrowsProps): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const move = (steps: number): void => {
    const reached = shiftDate(date, steps * DAYS_IN[step]);
    onChoose(reached);
    announce(formatDate(reached, 'long'));
  };
  return (
    <Row spread gap="tiny">
      <Tappable label={t(`meals.strip.previous.${step}`)} style={styles.arrow} onPress={() => move(-1)}>
        <Icon name="chevron-back" />
      </Tappable>
      {children}
      <Tappable label={t(`meals.strip.next.${step}`)} style={styles.arrow} onPress={() => move(1)}>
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
