import { classifyEventTitle } from './eventCategory';
import { sortByPriority } from './eventPriority';
import { isWarningLevel } from './forecast';
import { analyzeSchedule } from './schedule';
import { TIP_LIBRARY } from './tipLibrary';
import type { DisplayEvent } from '../types/calendar';
import type { ForecastDay } from '../types/cycle';
import type { EventCategory, Tip, TipTiming } from '../types/tip';
import { getDayStart } from '../utils/timeZone';

const MAX_TIP_COUNT = 3;
const MAX_PLAN_TIP_COUNT = 2;
const GENERAL_TIP_COUNT = 2;

export interface SelectedTip {
  tip: Tip;
  /** The event that a category tip is for. */
  event?: DisplayEvent;
  /** The instant that fills `%{time}` in a freeTime tip. */
  freeTimeStart?: number | null;
}

/** Advances through tips by tipCount a day, so consecutive cycle days get different ones. */
function rotateTips(tips: Tip[], cycleDay: number, tipCount: number): Tip[] {
  const startIndex = ((cycleDay - 1) * tipCount) % tips.length;
  return [...tips.slice(startIndex), ...tips.slice(0, startIndex)].slice(0, tipCount);
}

function selectCategoryTips(tips: Tip[], day: ForecastDay, events: DisplayEvent[]): SelectedTip[] {
  const eventsByCategory = new Map<EventCategory, DisplayEvent>();
  for (const event of sortByPriority(events)) {
    const category = classifyEventTitle(event.title);
    if (category !== null && !eventsByCategory.has(category)) {
      eventsByCategory.set(category, event);
    }
  }
  return [...eventsByCategory].flatMap(([category, event]) => {
    const categoryTips = tips.filter((tip) => tip.eventCategory === category);
    return rotateTips(categoryTips, day.cycleDay, 1).map((tip) => ({ tip, event }));
  });
}

function selectScheduleTips(
  tips: Tip[],
  day: ForecastDay,
  events: DisplayEvent[],
  timeZone: string,
): SelectedTip[] {
  const { conditions, freeTimeStart } = analyzeSchedule(events, day.date, timeZone);
  return conditions.flatMap((condition) => {
    const conditionTips = tips.filter((tip) => tip.scheduleCondition === condition);
    return rotateTips(conditionTips, day.cycleDay, 1).map((tip) => ({ tip, freeTimeStart }));
  });
}

function selectGeneralTips(tips: Tip[], day: ForecastDay): SelectedTip[] {
  const generalTips = tips.filter((tip) => !tip.eventCategory && !tip.scheduleCondition);
  return rotateTips(generalTips, day.cycleDay, GENERAL_TIP_COUNT).map((tip) => ({ tip }));
}

/**
 * Returns one section of a day's tips. events are those that overlap the day. Every schedule
 * condition needs an event, so a calendar that could not be read yields general tips alone.
 */
export function selectTips(
  day: ForecastDay,
  when: TipTiming,
  events: DisplayEvent[],
  timeZone: string,
): SelectedTip[] {
  const tips = TIP_LIBRARY.filter(
    (tip) =>
      tip.level === day.level && tip.when === when && (!tip.phase || tip.phase === day.phase),
  );
  const generalTips = selectGeneralTips(tips, day);
  if (!isWarningLevel(day.level)) {
    return generalTips;
  }

  const dayStart = getDayStart(day.date, timeZone);
  // A multi-day event is prepared for once, before its first day.
  const startingEvents = events.filter((event) => event.start >= dayStart);
  const planTips = [
    ...selectCategoryTips(tips, day, when === 'dayBefore' ? startingEvents : events),
    ...selectScheduleTips(tips, day, events, timeZone),
  ];
  return [...planTips.slice(0, MAX_PLAN_TIP_COUNT), ...generalTips].slice(0, MAX_TIP_COUNT);
}

/** True when tomorrow has a warning, or is the first Sensitive or the first Rest day. */
export function shouldPrepareForTomorrow(
  today: ForecastDay,
  tomorrow: ForecastDay,
  tomorrowEventCount: number,
): boolean {
  if (!isWarningLevel(tomorrow.level)) {
    return false;
  }
  const isFirstRestDay = tomorrow.level === 'rest' && today.level !== 'rest';
  return tomorrowEventCount > 0 || !isWarningLevel(today.level) || isFirstRestDay;
}
