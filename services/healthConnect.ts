import { Platform } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { IsoDate } from '../types/cycle';
import type { HealthAccess, HealthImport } from '../types/services';
import { createSerialQueue } from '../utils/concurrency';
import { DAY_MS, getUtcDate } from '../utils/isoDate';
import { getLocalDate } from '../utils/timeZone';

/** Covers six 45-day cycles before a start that is 180 days old. */
const FULL_HISTORY_DAYS = 460;
/** The history that Health Connect serves without READ_HEALTH_DATA_HISTORY. */
const DEFAULT_HISTORY_DAYS = 30;

type ZoneOffset = { totalSeconds: number } | null | undefined;

/** What the native module returns for MenstruationPeriod. The library's type declares `time`. */
interface PeriodRecord {
  startTime: string;
  startZoneOffset: ZoneOffset;
}

/** The history permission is never reported back, so only this grant is checked. */
function hasMenstruationGrant(permissions: { accessType: string; recordType: string }[]): boolean {
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType.startsWith('Menstruation'),
  );
}

async function getAccess(): Promise<HealthAccess> {
  // Every call of the library throws on iOS.
  if (Platform.OS !== 'android' || (await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return 'unavailable';
  }
  await initialize();
  return hasMenstruationGrant(await getGrantedPermissions()) ? 'granted' : 'notGranted';
}

async function requestReadPermission(): Promise<boolean> {
  await initialize();
  const grantedPermissions = await requestPermission([
    { accessType: 'read', recordType: 'MenstruationPeriod' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
  return hasMenstruationGrant(grantedPermissions);
}

async function readAllPages<Type extends 'MenstruationPeriod' | 'MenstruationFlow'>(
  recordType: Type,
  dayCount: number,
) {
  const timeRangeFilter = {
    operator: 'after',
    startTime: new Date(Date.now() - dayCount * DAY_MS).toISOString(),
  } as const;
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

/** Prefers the offset at which the record was made to the device's current timeZone. */
function getRecordDate(timestamp: string, zoneOffset: ZoneOffset, timeZone: string): IsoDate {
  const instant = Date.parse(timestamp);
  return zoneOffset
    ? getUtcDate(instant + zoneOffset.totalSeconds * 1000)
    : getLocalDate(instant, timeZone);
}

async function readDates(dayCount: number, timeZone: string): Promise<IsoDate[]> {
  const periods = (await readAllPages('MenstruationPeriod', dayCount)) as unknown as PeriodRecord[];
  if (periods.length > 0) {
    return periods.map((period) =>
      getRecordDate(period.startTime, period.startZoneOffset, timeZone),
    );
  }
  // Some trackers write only flow records.
  const flows = await readAllPages('MenstruationFlow', dayCount);
  return flows.map((flow) => getRecordDate(flow.time, flow.zoneOffset, timeZone));
}

export function createHealthImport(): HealthImport {
  // The native module does not handle overlapping permission requests.
  const enqueueTask = createSerialQueue();
  return {
    getAccess,
    requestPermission: () => enqueueTask(requestReadPermission),
    readPeriodDates: (timeZone) =>
      // The long read can reject when the history permission was refused.
      readDates(FULL_HISTORY_DAYS, timeZone).catch(() => readDates(DEFAULT_HISTORY_DAYS, timeZone)),
    openSettings: openHealthConnectSettings,
  };
}
