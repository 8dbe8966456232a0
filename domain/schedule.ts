import { getEventSegment } from './overlap';
import type { CalendarEventRef, TimeRange } from '../types/calendar';
import type { IsoDate } from '../types/cycle';
import type { ScheduleCondition } from '../types/tip';
import { MINUTE_MS } from '../utils/isoDate';
import { getDayRange, getInstant } from '../utils/timeZone';

const EARLY_START_TIME = '09:00';
const LATE_END_TIME = '20:00';
const BUSY_EVENT_COUNT = 5;
const MIN_FREE_TIME_MS = 90 * MINUTE_MS;
const DAYTIME_START = '06:00';
const DAYTIME_END = '18:00';

export interface Schedule {
  /** In order of relevance. */
  conditions: ScheduleCondition[];
  freeTimeStart: number | null;
}

/** Returns the start of the longest gap that follows an event within daytime. */
function findFreeTimeStart(timedEvents: TimeRange[], daytime: TimeRange): number | null {
  const sortedEvents = [...timedEvents].sort((first, second) => first.start - second.start);
  const gaps: { start: number; duration: number }[] = [];
  let busyUntil = -Infinity;
  for (const [index, event] of sortedEvents.entries()) {
    busyUntil = Math.max(busyUntil, event.start, event.end);
    const gapEnd = Math.min(sortedEvents[index + 1]?.start ?? Infinity, daytime.end);
    gaps.push({ start: busyUntil, duration: gapEnd - busyUntil });
  }
  const [longestGap] = gaps
    .filter((gap) => gap.start >= daytime.start && gap.duration >= MIN_FREE_TIME_MS)
    .sort((first, second) => second.duration - first.duration);
  return longestGap?.start ?? null;
}

/** events are those that overlap date. */
export function analyzeSchedule(
  events: CalendarEventRef[],
  date: IsoDate,
  timeZone: string,
): Schedule {
  const dayRange = getDayRange(date, timeZone);
  const timedEvents = events.filter((event) => getEventSegment(event, dayRange) !== 'allDay');
  const hasAllDayEvent = timedEvents.length < events.length;
  const earlyLimit = getInstant(date, EARLY_START_TIME, timeZone);
  const lateLimit = getInstant(date, LATE_END_TIME, timeZone);
  const daytime = {
    start: getInstant(date, DAYTIME_START, timeZone),
    end: getInstant(date, DAYTIME_END, timeZone),
  };
  const freeTimeStart = hasAllDayEvent ? null : findFreeTimeStart(timedEvents, daytime);

  const conditions: ScheduleCondition[] = [];
  if (timedEvents.some((event) => event.start >= dayRange.start && event.start < earlyLimit)) {
    conditions.push('earlyStart');
  }
  if (timedEvents.some((event) => event.end > lateLimit)) {
    conditions.push('lateEnd');
  }
  if (timedEvents.length >= BUSY_EVENT_COUNT) {
    conditions.push('busy');
  }
  if (freeTimeStart !== null) {
    conditions.push('freeTime');
  }
  return { conditions, freeTimeStart };
}
