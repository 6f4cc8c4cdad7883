import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { localDateOf } from '@/domain/dates/localDate';
import type { HealthReading } from '@/domain/health/healthRows';
import { dayTotal, heartRateAt, wholeDays } from '@/domain/health/readings';

import type { HealthSource } from './healthSource';

const TOTALS = {
  steps: { type: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  active_kcal: { type: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
} as const;
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const WANTED = { toRead: [TOTALS.steps.type, TOTALS.active_kcal.type, HEART_RATE] } as const;

type Span = { startDate: Date; endDate: Date };

/** Statistics count a walk once, where the samples hold it from both the phone and the watch. */
async function dayTotals(kind: keyof typeof TOTALS, date: Span): Promise<HealthReading[]> {
  const { type, unit } = TOTALS[kind];
  const options = { unit, filter: { date } };
  const days = await queryStatisticsCollectionForQuantity(type, ['cumulativeSum'], date.startDate, { day: 1 }, options);
  return days.flatMap(({ startDate, sumQuantity }) =>
    // A sample that crosses midnight brings a sliver of the day outside the span.
    startDate && sumQuantity && startDate >= date.startDate && startDate < date.endDate
      ? dayTotal(kind, localDateOf(startDate.getTime()), sumQuantity.quantity)
      : [],
  );
}

async function latestHeartRate(date: Span): Promise<HealthReading[]> {
  const latest = await queryQuantitySamples(HEART_RATE, {
    unit: 'count/min',
    filter: { date },
    ascending: false,
    limit: 1,
  });
  return latest.map(({ endDate, quantity }) => heartRateAt(endDate.getTime(), quantity));
}

export const healthKit: HealthSource = {
  store: 'healthKit',

  // HealthKit says only whether it has asked. A refused read looks like an empty store.
  async access() {
    if (!isHealthDataAvailable()) return 'unavailable';
    const asked = (await getRequestStatusForAuthorization(WANTED)) === AuthorizationRequestStatus.unnecessary;
    return asked ? 'granted' : 'denied';
  },

  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization(WANTED);
  },

  async read(first, last) {
    const { start, end } = wholeDays(first, last);
    const span = { startDate: new Date(start), endDate: new Date(end) };
    const readings = [dayTotals('steps', span), dayTotals('active_kcal', span), latestHeartRate(span)];
    return (await Promise.all(readings)).flat();
  },

  openSettings: () => Linking.openURL('x-apple-health://'),
};
