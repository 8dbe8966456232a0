import type { ExpoCalendarEvent } from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEventRef, TimeRange } from '../types/calendar';
import { getUtcDate } from '../utils/isoDate';
import { getDateRange, getLocalDate } from '../utils/timeZone';

/** Android reports `canceled`, iOS `cancelled`. */
const CANCELLED_STATUSES: string[] = ['canceled', 'cancelled'];

/** The zero of the Arabic-Indic, Persian, Devanagari, Bengali, Tibetan and Myanmar digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xf20, 0x1040];

function convertToAsciiDigit(character: string): string {
  const digit = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero).find(
    (offset) => offset >= 0 && offset <= 9,
  );
  return digit === undefined ? character : String(digit);
}

/** Android writes timestamps in the digits of the device's locale. Returns NaN when malformed. */
function parseInstant(timestamp: string | Date): number {
  return Date.parse(String(timestamp).replace(/[^ -~]/g, convertToAsciiDigit));
}

/** Android's all-day events run between UTC midnights; iOS's end at 23:59:59 local time. */
function moveToLocalMidnights({ start, end }: TimeRange, timeZone: string): TimeRange {
  const getDate = (instant: number) =>
    Platform.OS === 'android' ? getUtcDate(instant) : getLocalDate(instant, timeZone);
  return getDateRange(getDate(start), getDate(Math.max(start, end - 1)), timeZone);
}

/** Returns null for a cancelled or malformed event. Each field read is a native getter call. */
export function convertEvent(event: ExpoCalendarEvent, timeZone: string): CalendarEventRef | null {
  const { allDay, calendarId, originalId } = event;
  // A detached Android occurrence has its own id, and the id of its series in originalId.
  const eventId = originalId ?? event.id;
  const range = { start: parseInstant(event.startDate), end: parseInstant(event.endDate) };
  const isMalformed =
    !eventId || !calendarId || Number.isNaN(range.start) || Number.isNaN(range.end);
  if (isMalformed || CANCELLED_STATUSES.includes(event.status)) {
    return null;
  }

  const isDetached = Boolean(originalId) || Boolean(event.isDetached);
  return {
    eventId,
    calendarId,
    // The declared type omits null, which both platforms return for an untitled event.
    title: event.title ?? '',
    ...(allDay ? moveToLocalMidnights(range, timeZone) : range),
    allDay,
    isRecurring: isDetached || Boolean(event.recurrenceRule),
    isDetached,
  };
}
