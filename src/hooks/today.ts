import { useEffect } from 'react';
import { AppState } from 'react-native';

import { localDateOf, type LocalDate } from '@/domain/dates/localDate';
import { readClock, useClockStore } from '@/stores/clock';

const CHECK_EVERY_MS = 20_000;

/** Follows the phone's clock, past midnight and across time zones. */
export function useToday(): LocalDate {
  return useClockStore((state) => state.today);
}

/** The phone's hour, from 0 to 23. */
export function useHour(): number {
  return useClockStore((state) => state.hour);
}

/** For the moment of a write, which must not go by a screen drawn yesterday. */
export function todayNow(): LocalDate {
  return localDateOf(Date.now());
}

export function useClockUpkeep(): void {
  useEffect(() => {
    const check = (): void => useClockStore.setState(readClock());
    const timer = setInterval(check, CHECK_EVERY_MS);
    const resumed = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      resumed.remove();
    };
  }, []);
}
