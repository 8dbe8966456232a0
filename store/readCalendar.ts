import type { AppState, CalendarState } from './types';
import { LOOK_BACK_DAYS, PREMIUM_HORIZON_DAYS } from '../constants/cycle';
import { getSelectedCalendarIds } from '../domain/calendarSelection';
import { removeDuplicateEvents } from '../domain/duplicateEvents';
import { getMarkedEvents, listOrphanedMarks, matchMarks } from '../domain/importantMarks';
import type { ImportantMark } from '../types/calendar';
import type { CalendarReader } from '../types/services';
import { addDays } from '../utils/isoDate';
import { getDateRange } from '../utils/timeZone';

/** How far ahead a marked event is searched for before it counts as deleted. */
const DELETION_SEARCH_DAYS = 731;

export interface CalendarSnapshot extends CalendarState {
  /** The marks whose events were deleted from the calendar. */
  orphanedMarks: ImportantMark[];
}

function createEmptySnapshot(calendarStatus: CalendarState['calendarStatus']): CalendarSnapshot {
  return { calendarStatus, calendars: [], events: [], orphanedMarks: [] };
}

async function readSelectedCalendars(
  reader: CalendarReader,
  { marks, settings, timeZone, today }: AppState,
): Promise<CalendarSnapshot> {
  const calendars = await reader.listCalendars();
  const calendarIds = getSelectedCalendarIds(calendars, settings.includedCalendarIds);
  const selectedMarks = marks.filter((mark) => calendarIds.includes(mark.calendarId));
  const readEvents = (dayCount: number) => {
    const range = getDateRange(addDays(today, -LOOK_BACK_DAYS), addDays(today, dayCount), timeZone);
    return reader.listEvents(calendarIds, range, timeZone);
  };

  let events = await readEvents(PREMIUM_HORIZON_DAYS);
  const missingIds = new Set(listOrphanedMarks(selectedMarks, events).map((mark) => mark.eventId));
  if (missingIds.size > 0) {
    const searchedEvents = await readEvents(DELETION_SEARCH_DAYS);
    events = events.concat(searchedEvents.filter((event) => missingIds.has(event.eventId)));
  }

  const markedEvents = getMarkedEvents(matchMarks(marks, events, timeZone));
  return {
    calendarStatus: 'loaded',
    calendars,
    events: removeDuplicateEvents(events, markedEvents),
    orphanedMarks: listOrphanedMarks(selectedMarks, events),
  };
}

export async function readCalendar(
  reader: CalendarReader,
  state: AppState,
): Promise<CalendarSnapshot> {
  try {
    const permission = await reader.getPermission();
    return permission === 'granted'
      ? await readSelectedCalendars(reader, state)
      : createEmptySnapshot(permission);
  } catch {
    // The screens show the failed status with Retry; the cause is of no use to the user.
    return createEmptySnapshot('failed');
  }
}
