import { useNavigation } from 'expo-router';
import { useDeferredValue, useEffect, useState } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import { useRouteDate } from '@/hooks/routeDate';
import { useToday } from '@/hooks/today';

interface ChosenDate {
  /** Changes with the tap. */
  date: LocalDate;
  /** Follows a frame later, for the parts that take long to draw. */
  drawnDate: LocalDate;
  choose: (date: LocalDate) => void;
}

/**
 * The day in the screen's address. A tap shows first and reaches the address last, since that redraws every navigator.
 * Today is left out of the address, so that the screen follows it past midnight.
 */
export function useChosenDate(): ChosenDate {
  const today = useToday();
  const routeDate = useRouteDate();
  const navigation = useNavigation<{ setParams: (params: { date?: LocalDate }) => void }>();
  const [choice, setChoice] = useState<LocalDate | 'today'>();
  const choose = (chosen: LocalDate): void => setChoice(chosen === today ? 'today' : chosen);
  const tapped = choice === 'today' ? today : choice;
  if (tapped === routeDate) setChoice(undefined);
  const date = tapped ?? routeDate;
  const drawnDate = useDeferredValue(date);

  useEffect(() => {
    if (tapped !== drawnDate) return undefined;
    const timer = setTimeout(() => navigation.setParams({ date: tapped === today ? undefined : tapped }));
    return () => clearTimeout(timer);
  }, [navigation, tapped, drawnDate, today]);

  return { date, drawnDate, choose };
}
