import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthReading } from '@/domain/health/healthRows';
import { dayTotal, heartRateAt, wholeDays } from '@/domain/health/readings';

import type { HealthSource } from './healthSource';

const STORE_PAGE = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const BY_DAY = { period: 'DAYS', length: 1 } as const;
// Records are ordered by their start, and a long one may hold a later beat than the one after it.
const HEART_RATE_RECORDS = 5;

type Span = { operator: 'between'; startTime: string; endTime: string };

// A day's `startTime` is local time with no zone.
const dateOf = (startTime: string): string => startTime.slice(0, 10);

// Aggregates count a walk once, where the records hold it from both the phone and the watch.
const READERS = {
  async Steps(timeRangeFilter: Span): Promise<HealthReading[]> {
    const days = await aggregateGroupByPeriod({ recordType: 'Steps', timeRangeFilter, timeRangeSlicer: BY_DAY });
    return days.map(({ startTime, result }) => dayTotal('steps', dateOf(startTime), result.COUNT_TOTAL));
  },

  async ActiveCaloriesBurned(timeRangeFilter: Span): Promise<HealthReading[]> {
    const recordType = 'ActiveCaloriesBurned';
    const days = await aggregateGroupByPeriod({ recordType, timeRangeFilter, timeRangeSlicer: BY_DAY });
    return days.map(({ startTime, result }) =>
      dayTotal('active_kcal', dateOf(startTime), result.ACTIVE_CALORIES_TOTAL.inKilocalories),
    );
  },

  async HeartRate(timeRangeFilter: Span): Promise<HealthReading[]> {
    const newestFirst = { timeRangeFilter, ascendingOrder: false, pageSize: HEART_RATE_RECORDS };
    const { records } = await readRecords('HeartRate', newestFirst);
    return records
      .flatMap(({ samples }) => samples)
      .sort((a, b) => Date.parse(b.time) - Date.parse(a.time))
      .slice(0, 1)
      .map(({ time, beatsPerMinute }) => heartRateAt(Date.parse(time), beatsPerMinute));
  },
};
const RECORD_TYPES = Object.keys(READERS) as (keyof typeof READERS)[];

async function startClient(): Promise<'ready' | 'needsInstall' | 'unavailable'> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'needsInstall';
  return status === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize()) ? 'ready' : 'unavailable';
}

/** The member may allow some and not others, and reading a refused one throws. */
async function allowedTypes(): Promise<typeof RECORD_TYPES> {
  const granted = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) => granted.some((one) => one.accessType === 'read' && one.recordType === type));
}

export const healthConnect: HealthSource = {
  store: 'healthConnect',

  async access() {
    const state = await startClient();
    if (state !== 'ready') return state;
    return (await allowedTypes()).length > 0 ? 'granted' : 'denied';
  },

  async requestAccess() {
    if ((await startClient()) !== 'ready') return;
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
  },

  async read(first, last) {
    const { start, end } = wholeDays(first, last);
    const [startTime, endTime] = [start, end].map((instant) => new Date(instant).toISOString());
    const readings = (await allowedTypes()).map((type) => READERS[type]({ operator: 'between', startTime, endTime }));
    return (await Promise.all(readings)).flat();
  },

  // Opening the settings of a Health Connect that isn't there would crash the app.
  async openSettings() {
    if ((await startClient()) === 'ready') openHealthConnectSettings();
    else await Linking.openURL(STORE_PAGE);
  },
};
