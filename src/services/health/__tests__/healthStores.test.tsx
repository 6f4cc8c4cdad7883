import * as HealthKit from '@kingstinct/react-native-healthkit';
import * as HealthConnect from 'react-native-health-connect';

import { healthConnect } from '../healthConnect';
import { healthKit } from '../healthKit';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(),
  initialize: jest.fn(async () => true),
  getGrantedPermissions: jest.fn(),
  aggregateGroupByPeriod: jest.fn(),
  readRecords: jest.fn(),
}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  isHealthDataAvailable: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryQuantitySamples: jest.fn(),
}));

const DAY = '2027-03-10';
const at = (hour: number) => new Date(2027, 2, 10, hour);

// Both stores count only the part of a record that lies inside the span asked for.
const shareOfDay = (from: Date, to: Date) => (Math.min(+to, +at(24)) - Math.max(+from, +at(0))) / (+at(24) - +at(0));

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(+at(8)));

describe('Health Connect', () => {
  const allow = (...types: string[]) => {
    HealthConnect.getSdkStatus.mockResolvedValue(3);
    HealthConnect.getGrantedPermissions.mockResolvedValue(
      types.map((recordType) => ({ accessType: 'read', recordType })),
    );
  };

  test('tells missing, outdated, denied and granted apart', async () => {
    allow();
    expect(await healthConnect.access()).toBe('denied');
    allow('Steps');
    expect(await healthConnect.access()).toBe('granted');
    HealthConnect.getSdkStatus.mockResolvedValueOnce(1).mockResolvedValueOnce(2);
    expect([await healthConnect.access(), await healthConnect.access()]).toEqual(['unavailable', 'needsInstall']);
  });

  test('reads an all-day record whole at 08:00, and nothing that was refused', async () => {
    allow('Steps');
    HealthConnect.aggregateGroupByPeriod.mockImplementation(async ({ timeRangeFilter: { startTime, endTime } }) => [
      { startTime: `${DAY}T00:00`, result: { COUNT_TOTAL: 6000 * shareOfDay(new Date(startTime), new Date(endTime)) } },
    ]);
    expect(await healthConnect.read(DAY, DAY)).toMatchObject([{ kind: 'steps', date: DAY, value: 6000 }]);
    expect(HealthConnect.readRecords).not.toHaveBeenCalled();
  });

  test('takes the latest beat, whichever record holds it', async () => {
    allow('HeartRate');
    const beat = (hour: number, beatsPerMinute: number) => ({ time: at(hour).toISOString(), beatsPerMinute });
    HealthConnect.readRecords.mockResolvedValue({
      records: [{ samples: [beat(6, 60)] }, { samples: [beat(5, 55), beat(7, 72)] }],
    });
    expect(await healthConnect.read(DAY, DAY)).toMatchObject([{ kind: 'heart_rate', value: 72, end: +at(7) }]);
  });
});

describe('HealthKit', () => {
  test('is not read before it has asked', async () => {
    HealthKit.isHealthDataAvailable.mockReturnValueOnce(false).mockReturnValue(true);
    HealthKit.getRequestStatusForAuthorization.mockResolvedValueOnce(1).mockResolvedValueOnce(2);
    expect([await healthKit.access(), await healthKit.access(), await healthKit.access()]).toEqual([
      'unavailable',
      'denied',
      'granted',
    ]);
  });

  test('reads an all-day record whole at 08:00, in its own units', async () => {
    HealthKit.queryStatisticsCollectionForQuantity.mockImplementation(
      async (_type, _sum, _anchor, _interval, { unit, filter: { date } }) => [
        { startDate: at(-24), sumQuantity: { quantity: 3 } },
        {
          startDate: at(0),
          sumQuantity: { quantity: { count: 6000, kcal: 280 }[unit] * shareOfDay(date.startDate, date.endDate) },
        },
      ],
    );
    HealthKit.queryQuantitySamples.mockResolvedValue([{ endDate: at(7), quantity: 72 }]);
    expect(await healthKit.read(DAY, DAY)).toMatchObject([
      { kind: 'steps', date: DAY, value: 6000 },
      { kind: 'active_kcal', date: DAY, value: 280 },
      { kind: 'heart_rate', value: 72 },
    ]);
  });
});
