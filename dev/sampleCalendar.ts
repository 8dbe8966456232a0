import samples from './sampleCalendar.json';
import { LOOK_BACK_DAYS, PREMIUM_HORIZON_DAYS } from '../constants/cycle';
import type { CalendarEventRef, DeviceCalendar } from '../types/calendar';
import type { IsoDate } from '../types/cycle';
import type { Language } from '../types/settings';
import { addDays, DAY_MS, getUtcMidnight, getWeekday, listDates } from '../utils/isoDate';
import { getDayStart } from '../utils/timeZone';

const HOUR_MS = DAY_MS / 24;

export interface SampleContext {
  today: IsoDate;
  timeZone: string;
  language: Language;
}

/** A timed event has hours as its start and end; an all-day event has dayCount. */
interface EventTemplate extends Record<Language, string> {
  calendarId: string;
  hours?: number[];
  dayCount?: number;
}

function createEvent(
  template: EventTemplate,
  date: IsoDate,
  context: SampleContext,
): CalendarEventRef {
  const allDay = template.dayCount !== undefined;
  const midnight = allDay ? getUtcMidnight(date) : getDayStart(date, context.timeZone);
  const [startHour = 0, endHour = 24 * (template.dayCount ?? 1)] = template.hours ?? [];
  return {
    eventId: template.en,
    calendarId: template.calendarId,
    title: template[context.language],
    start: Math.round(midnight + startHour * HOUR_MS),
    end: Math.round(midnight + endHour * HOUR_MS),
    allDay,
    isRecurring: false,
    isDetached: false,
  };
}

export function listSampleCalendars({ language }: SampleContext): DeviceCalendar[] {
  return samples.calendars.map((calendar) => ({ ...calendar, title: calendar[language] }));
}

export function listOneOffEvents(
  group: 'oneOff' | 'unusualTitles',
  context: SampleContext,
): CalendarEventRef[] {
  return samples[group].map((template) =>
    createEvent(template, addDays(context.today, template.dayOffset), context),
  );
}

export function listSampleEvents(context: SampleContext): CalendarEventRef[] {
  const dates = listDates(
    addDays(context.today, -LOOK_BACK_DAYS),
    LOOK_BACK_DAYS + PREMIUM_HORIZON_DAYS,
  );
  const weeklyEvents = samples.weekly.flatMap((template) =>
    dates
      .filter((date) => getWeekday(date) === template.weekday)
      .map((date) => ({ ...createEvent(template, date, context), isRecurring: true })),
  );
  return [...weeklyEvents, ...listOneOffEvents('oneOff', context)];
}

/** Spreads eventCount half-hour events evenly over 90 days, between 08:00 and 18:00. */
export function listDenseEvents(eventCount: number, context: SampleContext): CalendarEventRef[] {
  const eventsPerDay = eventCount / PREMIUM_HORIZON_DAYS;
  const events: CalendarEventRef[] = [];
  for (const [dayIndex, date] of listDates(context.today, PREMIUM_HORIZON_DAYS).entries()) {
    const dayEventCount = Math.ceil((dayIndex + 1) * eventsPerDay) - events.length;
    for (let slotIndex = 0; slotIndex < dayEventCount; slotIndex += 1) {
      const template = samples.dense[events.length % samples.dense.length] as EventTemplate;
      const startHour = 8 + (10 * slotIndex) / dayEventCount;
      const event = createEvent(
        { ...template, hours: [startHour, startHour + 0.5] },
        date,
        context,
      );
      events.push({
        ...event,
        eventId: `dense-${events.length}`,
        isRecurring: slotIndex % 5 !== 0,
      });
    }
  }
  return events;
}
