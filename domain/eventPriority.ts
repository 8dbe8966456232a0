import { isWarningLevel } from './forecast';
import { groupEventsByDate } from './overlap';
import type { DisplayEvent } from '../types/calendar';
import type { ForecastDay, IsoDate } from '../types/cycle';

export const CARD_EVENT_COUNT = 3;

export interface PlansSummary {
  planCount: number;
  nextEvent: DisplayEvent;
  /** The first Sensitive or Rest date that nextEvent overlaps. */
  nextDate: IsoDate;
}

function getPriorityRank(event: DisplayEvent): number {
  if (event.isImportant) {
    return 0;
  }
  return event.isRecurring ? 2 : 1;
}

/** Orders events Important first, then one-off, then recurring. */
export function sortByPriority(events: DisplayEvent[]): DisplayEvent[] {
  return [...events].sort((first, second) => getPriorityRank(first) - getPriorityRank(second));
}

/** Returns the events that a collapsed card shows, in their original order. */
export function selectCardEvents(events: DisplayEvent[]): DisplayEvent[] {
  const cardEvents = sortByPriority(events).slice(0, CARD_EVENT_COUNT);
  return events.filter((event) => cardEvents.includes(event));
}

/**
 * Counts the one-off and Important events on Sensitive and Rest days that have not ended.
 * Returns null when there is none.
 */
export function summarizePlans(
  days: ForecastDay[],
  events: DisplayEvent[],
  now: number,
  timeZone: string,
): PlansSummary | null {
  const warningDates = days.filter((day) => isWarningLevel(day.level)).map((day) => day.date);
  const plans = events.filter(
    (event) => (event.isImportant || !event.isRecurring) && Math.max(event.start, event.end) > now,
  );
  const plansByDate = groupEventsByDate(plans, warningDates, timeZone);
  const planCount = new Set([...plansByDate.values()].flat()).size;
  for (const [nextDate, [nextEvent]] of plansByDate) {
    if (nextEvent) {
      return { planCount, nextEvent, nextDate };
    }
  }
  return null;
}
