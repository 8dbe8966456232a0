import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { createHealthImport } from './healthConnect';
import { LOS_ANGELES, TOKYO } from '../tests/helpers/factories';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(async () => []),
  requestPermission: jest.fn(),
  readRecords: jest.fn(),
}));

const PERIOD_RECORD = {
  startTime: '2027-01-03T15:00:00Z',
  startZoneOffset: { id: '+09:00', totalSeconds: 32_400 },
};

const healthImport = createHealthImport();

it.each([
  [1, 'unavailable'],
  [2, 'unavailable'],
  [3, Platform.select({ android: 'notGranted', ios: 'unavailable' })],
])('reports SDK status %i as %s', async (sdkStatus, expectedAccess) => {
  HealthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

  expect(await healthImport.getAccess()).toBe(expectedAccess);
});

it('requests the history permission too', async () => {
  HealthConnect.requestPermission.mockResolvedValue([]);

  await healthImport.requestPermission();

  expect(HealthConnect.requestPermission.mock.lastCall[0]).toContainEqual({
    accessType: 'read',
    recordType: 'ReadHealthDataHistory',
  });
});

it('accepts a grant that does not echo the history permission', async () => {
  HealthConnect.requestPermission.mockResolvedValue([
    { accessType: 'read', recordType: 'MenstruationFlow' },
  ]);

  expect(await healthImport.requestPermission()).toBe(true);
});

it.each([
  ['its own offset', PERIOD_RECORD, '2027-01-04'],
  [
    'the device’s zone without an offset',
    { ...PERIOD_RECORD, startZoneOffset: null },
    '2027-01-03',
  ],
])('dates a period record by %s', async (_source, record, expectedDate) => {
  HealthConnect.readRecords.mockResolvedValueOnce({ records: [record] });

  expect(await healthImport.readPeriodDates(LOS_ANGELES)).toEqual([expectedDate]);
});

it('reads every page', async () => {
  HealthConnect.readRecords
    .mockResolvedValueOnce({ records: [{ startTime: '2026-12-07T00:00:00Z' }], pageToken: 'next' })
    .mockResolvedValueOnce({ records: [PERIOD_RECORD], pageToken: null });

  expect(await healthImport.readPeriodDates(TOKYO)).toEqual(['2026-12-07', '2027-01-04']);
});

it('reads flow records when there is no period record', async () => {
  HealthConnect.readRecords.mockResolvedValueOnce({ records: [] }).mockResolvedValueOnce({
    records: [{ time: '2027-01-05T00:00:00Z', zoneOffset: null, flow: 0 }],
  });

  expect(await healthImport.readPeriodDates(TOKYO)).toEqual(['2027-01-05']);
});

it('retries with 30 days when the long read rejects', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-31T00:00Z') });
  HealthConnect.readRecords
    .mockRejectedValueOnce(new Error('SecurityException'))
    .mockResolvedValueOnce({ records: [PERIOD_RECORD] });

  await healthImport.readPeriodDates(TOKYO);

  expect(HealthConnect.readRecords).toHaveBeenLastCalledWith('MenstruationPeriod', {
    timeRangeFilter: { operator: 'after', startTime: '2027-01-01T00:00:00.000Z' },
  });
});
