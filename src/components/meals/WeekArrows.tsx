import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates/localDate';

import { DateArrows } from './DateArrows';

interface WeekArrowsProps {
  title: string;
  date: LocalDate;
  onChoose: (date: LocalDate) => void;
}

export function WeekArrows({ title, ...arrows }: WeekArrowsProps): ReactNode {
  return (
    <DateArrows step="week" {...arrows}>
      <Text strong centered>
        {title}
      </Text>
    </DateArrows>
  );
}
