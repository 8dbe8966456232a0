import {
  CalendarType,
  EntityTypes,
  getCalendars,
  listEvents as listNativeEvents,
  type ExpoCalendar,
} from 'expo-calendar';

import { convertEvent } from './calendarEvent';
import { createCalendarPermission } from './calendarPermission';
import { isOverlapping } from '../domain/overlap';
import type { CalendarEventRef, DeviceCalendar, TimeRange } from '../types/calendar';
import type { CalendarReader } from '../types/services';
import { DAY_MS } from '../utils/isoDate';

const GOOGLE_GENERATED_CALENDAR_PATTERN = /#(contacts|holiday)@group\.v\.calendar\.google\.com$/;

/** iOS gives its holiday calendars no type of their own. They are read-only subscriptions. */
const HOLIDAY_TITLE_PATTERN = /holidays|祝日/i;

/** Covers all-day events, which Android stores at UTC midnight. */
const RANGE_PADDING_MS = 2 * DAY_MS;

/** The declared types omit null, which Android returns for a missing title or account. */
function convertCalendar(calendar: ExpoCalendar): DeviceCalendar {
  const { title, source } = calendar as Partial<ExpoCalendar>;
  return {
    id: calendar.id,
    title: title ?? '',
    accountName: source?.name ?? '',
    color: calendar.color ?? null,
    isBirthdayOrHoliday:
      calendar.type === CalendarType.BIRTHDAYS ||
      GOOGLE_GENERATED_CALENDAR_PATTERN.test(calendar.ownerAccount ?? '') ||
      (!calendar.allowsModifications && HOLIDAY_TITLE_PATTERN.test(title ?? '')),
  };
}

async function listCalendars(): Promise<DeviceCalendar[]> {
  // Without EntityTypes.EVENT, iOS also requires access to reminders.
  const calendars = await getCalendars(EntityTypes.EVENT);
  // A hidden Android calendar yields no events. iOS has no isVisible.
  return calendars.filter((calendar) => calendar.isVisible !== false).map(convertCalendar);
}

async function listEvents(
  calendarIds: string[],
  range: TimeRange,
  timeZone: string,
): Promise<CalendarEventRef[]> {
  const calendars = await listCalendars();
  const existingIds = calendars.map(({ id }) => id).filter((id) => calendarIds.includes(id));
  // Both platforms read every calendar when they receive no valid id.
  if (existingIds.length === 0) {
    return [];
  }
  const nativeEvents = await listNativeEvents(
    existingIds,
    new Date(range.start - RANGE_PADDING_MS),
    new Date(range.end + RANGE_PADDING_MS),
  );
  return nativeEvents
    .flatMap((event) => convertEvent(event, timeZone) ?? [])
    .filter((event) => isOverlapping(event, range));
}

export function createCalendarReader(): CalendarReader {
  return { ...createCalendarPermission(), listCalendars, listEvents };
}
