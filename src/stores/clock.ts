import { create } from 'zustand';

import { localDateOf, type LocalDate } from '@/domain/dates/localDate';

interface Clock {
  today: LocalDate;
  hour: number;
  /** The start of the current minute. */
  minute: number;
}

export function readClock(): Clock {
  const now = new Date();
  return { today: localDateOf(now.getTime()), hour: now.getHours(), minute: now.setSeconds(0, 0) };
}

export const useClockStore = create<Clock>(readClock);
