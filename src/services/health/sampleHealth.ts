import AsyncStorage from '@react-native-async-storage/async-storage';

import { datesFrom, daysFrom, weekdayOf } from '@/domain/dates/localDate';
import { dayTotal, heartRateAt, wholeDays } from '@/domain/health/readings';

import type { HealthSource } from './healthSource';

const REFUSED_KEY = 'sample-health-refused';
const STEPS_BY_WEEKDAY = [3900, 6000, 5200, 6800, 4700, 7400, 5600];
const KCAL_BY_WEEKDAY = [180, 280, 240, 310, 220, 350, 260];
const HEART_RATE = 68;
const HOUR_MS = 3_600_000;

/** Does what taking the permission away in a phone's settings would. */
export function refuseSampleAccess(): Promise<void> {
  return AsyncStorage.setItem(REFUSED_KEY, 'yes');
}

/** The local version, for the demo and tests. */
export const sampleHealth: HealthSource = {
  store: 'sample',
  access: async () => ((await AsyncStorage.getItem(REFUSED_KEY)) ? 'denied' : 'granted'),
  requestAccess: () => AsyncStorage.removeItem(REFUSED_KEY),

  async read(first, last) {
    const totals = datesFrom(first, daysFrom(first, last) + 1).flatMap((date) => [
      dayTotal('steps', date, STEPS_BY_WEEKDAY[weekdayOf(date)]),
      dayTotal('active_kcal', date, KCAL_BY_WEEKDAY[weekdayOf(date)]),
    ]);
    const breakfast = wholeDays(last, last).start + 7 * HOUR_MS;
    return [...totals, heartRateAt(breakfast <= Date.now() ? breakfast : breakfast - 24 * HOUR_MS, HEART_RATE)];
  },
};
