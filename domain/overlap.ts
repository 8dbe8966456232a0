import type { CalendarEventRef, TimeRange } from '../types/calendar';
import type { IsoDate } from '../types/cycle';
import { getDayRange } from '../utils/timeZone';

/** The part of an event that falls on one day. */
export type EventSegment = 'allDay' | 'withinDay' | 'firstDay' | 'lastDay';

/** An event with no length, or one that ends before it starts, occupies its start instant. */
export function isOverlapping(event: TimeRange, range: TimeRange): boolean {
  return event.start < range.end && (event.end > range.start || event.start >= range.start);
}

export function getEventSegment(event: CalendarEventRef, dayRange: TimeRange): EventSegment {
  if (event.allDay || (event.start <= dayRange.start && event.end >= dayRange.end)) {
    return 'allDay';
  }
  if (event.start < dayRange.start) {
    return 'lastDay';
  }
  return event.end > dayRange.end ? 'firstDay' : 'withinDay';
}

/** Lists the events that overlap date: all-day events first, then by start. */
export function listDayEvents<Event extends CalendarEventRef>(
  events: Event[],
  date: IsoDate,
  timeZone: string,
): Event[] {
  const dayRange = getDayRange(date, timeZone);
  const getRank = (event: Event) => (getEventSegment(event, dayRange) === 'allDay' ? 0 : 1);
  return events
    .filter((event) => isOverlapping(event, dayRange))
    .sort((first, second) => getRank(first) - getRank(second) || first.start - second.start);
}

export function groupEventsByDate<Event extends CalendarEventRef>(
  events: Event[],
  dates: IsoDate[],
  timeZone: string,
): Map<IsoDate, Event[]> {
  return new Map(dates.map((date) => [date, listDayEvents(events, date, timeZone)]));
}
