// Hermes keeps the previous time zone in Date after the device's zone changes, so the zone is
// always an explicit parameter.
import { DateTime } from 'luxon';
import { weakMapMemoize } from 'reselect';

import { addDays } from './isoDate';
import type { TimeRange } from '../types/calendar';
import type { IsoDate } from '../types/cycle';
import type { ClockTime } from '../types/settings';

/** Memoized because Luxon resolves offsets through Intl, which is slow on Hermes. */
export const getInstant = weakMapMemoize((date: IsoDate, time: ClockTime, timeZone: string) => {
  // A time occurs twice when daylight saving ends, and the first occurrence counts.
  const occurrences = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).getPossibleOffsets();
  return Math.min(...occurrences.map((occurrence) => occurrence.toMillis()));
});

export function getDayStart(date: IsoDate, timeZone: string): number {
  return getInstant(date, '00:00', timeZone);
}

/** Returns the instants from the start of firstDate to the end of lastDate. */
export function getDateRange(firstDate: IsoDate, lastDate: IsoDate, timeZone: string): TimeRange {
  return {
    start: getDayStart(firstDate, timeZone),
    end: getDayStart(addDays(lastDate, 1), timeZone),
  };
}

export function getDayRange(date: IsoDate, timeZone: string): TimeRange {
  return getDateRange(date, date, timeZone);
}

export function getLocalDate(instant: number, timeZone: string): IsoDate {
  const date = DateTime.fromMillis(instant, { zone: timeZone }).toISODate();
  if (date === null) {
    throw new RangeError(`instant ${instant} has no date in timeZone ${timeZone}`);
  }
  return date;
}
