import type { CalendarEventRef } from '../types/calendar';
import { normalizeText } from '../utils/text';

/** Android's ids are decimal strings, among which the shorter one is lower. */
function isLowerId(firstId: string, secondId: string): boolean {
  return firstId.length === secondId.length ? firstId < secondId : firstId.length < secondId.length;
}

/** Of events with equal title, start and end, keeps the marked one or else the lowest calendarId. */
export function removeDuplicateEvents(
  events: CalendarEventRef[],
  markedEvents: ReadonlySet<CalendarEventRef>,
): CalendarEventRef[] {
  const isPreferred = (event: CalendarEventRef, duplicate: CalendarEventRef) =>
    markedEvents.has(event) === markedEvents.has(duplicate)
      ? isLowerId(event.calendarId, duplicate.calendarId)
      : markedEvents.has(event);

  const eventsByKey = new Map<string, CalendarEventRef>();
  for (const event of events) {
    const key = `${event.start}/${event.end}/${normalizeText(event.title)}`;
    const duplicate = eventsByKey.get(key);
    if (duplicate === undefined || isPreferred(event, duplicate)) {
      eventsByKey.set(key, event);
    }
  }
  return [...eventsByKey.values()];
}
