import { waitForDelay } from './delay';
import { createPermissionFake, type PermissionFake } from './permission.fake';
import { isOverlapping } from '../domain/overlap';
import type { CalendarEventRef, DeviceCalendar } from '../types/calendar';
import type { CalendarReader } from '../types/services';
import { getUtcDate } from '../utils/isoDate';
import { getDayStart } from '../utils/timeZone';

export interface CalendarFake extends CalendarReader, PermissionFake {
  calendars: DeviceCalendar[];
  /** All-day events run between UTC midnights here, and are moved to the reader's time zone. */
  events: CalendarEventRef[];
  isFailing: boolean;
  delayMs: number;
}

function moveToTimeZone(event: CalendarEventRef, timeZone: string): CalendarEventRef {
  if (!event.allDay) {
    return { ...event };
  }
  return {
    ...event,
    start: getDayStart(getUtcDate(event.start), timeZone),
    end: getDayStart(getUtcDate(event.end), timeZone),
  };
}

export function createCalendarFake(): CalendarFake {
  const fake: CalendarFake = {
    ...createPermissionFake(),
    calendars: [],
    events: [],
    isFailing: false,
    delayMs: 0,
    listCalendars: () => Promise.resolve([...fake.calendars]),
    async listEvents(calendarIds, range, timeZone) {
      if (fake.isFailing) {
        throw new Error('CalendarFake.isFailing is true');
      }
      const eventsAtRequest = fake.events;
      await waitForDelay(fake.delayMs);
      return eventsAtRequest
        .filter((event) => calendarIds.includes(event.calendarId))
        .map((event) => moveToTimeZone(event, timeZone))
        .filter((event) => isOverlapping(event, range));
    },
  };
  return fake;
}
