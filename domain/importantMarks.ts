import type { CalendarEventRef, ImportantMark } from '../types/calendar';
import { groupItems } from '../utils/collections';
import { DAY_MS, getUtcMidnight } from '../utils/isoDate';
import { getLocalDate } from '../utils/timeZone';

const MAX_MOVE_DAYS = 7;

export interface MarkMatch {
  mark: ImportantMark;
  event: CalendarEventRef;
}

function getOccurrenceStart(event: CalendarEventRef, timeZone: string): number {
  return event.allDay ? getUtcMidnight(getLocalDate(event.start, timeZone)) : event.start;
}

export function createMark(event: CalendarEventRef, now: number, timeZone: string): ImportantMark {
  const occurrenceStart = getOccurrenceStart(event, timeZone);
  return {
    eventId: event.eventId,
    occurrenceStart,
    calendarId: event.calendarId,
    notificationId: `reminder-${event.eventId}-${occurrenceStart}`,
    createdAt: now,
  };
}

/** occurrences are the events that have the mark's eventId. */
function findMarkedEvent(
  mark: ImportantMark,
  occurrences: CalendarEventRef[],
  timeZone: string,
): CalendarEventRef | undefined {
  const oneOffEvent = occurrences.find((event) => !event.isRecurring);
  if (oneOffEvent) {
    return oneOffEvent;
  }

  const hasSameStart = (event: CalendarEventRef) =>
    getOccurrenceStart(event, timeZone) === mark.occurrenceStart;
  // West of UTC, the local date of an all-day mark is that of the previous all-day occurrence.
  const hasSameDate = (event: CalendarEventRef) =>
    !event.allDay &&
    getLocalDate(event.start, timeZone) === getLocalDate(mark.occurrenceStart, timeZone);
  const isNearby = (event: CalendarEventRef) =>
    Math.round(Math.abs(event.start - mark.occurrenceStart) / DAY_MS) <= MAX_MOVE_DAYS;

  const nearbyEvents = occurrences.filter(isNearby);
  const detachedEvents = nearbyEvents.filter((event) => event.isDetached);
  const onlyDetachedEvent = detachedEvents.length === 1 ? detachedEvents[0] : undefined;
  return nearbyEvents.find(hasSameStart) ?? nearbyEvents.find(hasSameDate) ?? onlyDetachedEvent;
}

/** Pairs each mark with the event it now refers to. A mark without one is left out. */
export function matchMarks(
  marks: ImportantMark[],
  events: CalendarEventRef[],
  timeZone: string,
): MarkMatch[] {
  const markedIds = new Set(marks.map((mark) => mark.eventId));
  const candidates = events.filter((event) => markedIds.has(event.eventId));
  const occurrencesById = groupItems(candidates, (event) => event.eventId);
  return marks.flatMap((mark) => {
    const event = findMarkedEvent(mark, occurrencesById.get(mark.eventId) ?? [], timeZone);
    return event ? [{ mark, event }] : [];
  });
}

export function getMarkedEvents(matches: MarkMatch[]): Set<CalendarEventRef> {
  return new Set(matches.map(({ event }) => event));
}

/** Lists the marks whose eventId occurs nowhere in events. */
export function listOrphanedMarks(
  marks: ImportantMark[],
  events: CalendarEventRef[],
): ImportantMark[] {
  const eventIds = new Set(events.map((event) => event.eventId));
  return marks.filter((mark) => !eventIds.has(mark.eventId));
}
