import { buildForecastDay } from './forecast';
import type { MarkMatch } from './importantMarks';
import type { CalendarEventRef } from '../types/calendar';
import type { CycleProfile, IsoDate, Level } from '../types/cycle';
import type { ClockTime } from '../types/settings';
import { addDays } from '../utils/isoDate';
import { getInstant, getLocalDate } from '../utils/timeZone';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
/** iOS rejects a trigger whose time passes before it is registered. */
const SCHEDULING_MARGIN_MS = 5000;

export interface ReminderClock {
  reminderTime: ClockTime;
  now: number;
  timeZone: string;
}

interface ReminderTiming {
  eventDate: IsoDate;
  fireDate: IsoDate;
  fireAt: number;
  hasPassed: boolean;
}

export interface Reminder {
  id: string;
  fireAt: number;
  date: IsoDate;
  title: string;
  level: Level;
}

export function isTooLateToSchedule(fireAt: number, now: number): boolean {
  return fireAt < now + SCHEDULING_MARGIN_MS;
}

export function getReminderTiming(
  event: CalendarEventRef,
  { reminderTime, now, timeZone }: ReminderClock,
): ReminderTiming {
  const eventDate = getLocalDate(event.start, timeZone);
  const fireDate = addDays(eventDate, -1);
  const fireAt = getInstant(fireDate, reminderTime, timeZone);
  return { eventDate, fireDate, fireAt, hasPassed: isTooLateToSchedule(fireAt, now) };
}

/** Returns the reminders that should be scheduled, earliest first. */
export function planReminders(
  matches: MarkMatch[],
  profile: CycleProfile,
  clock: ReminderClock,
): Reminder[] {
  // Two marks can follow the same moved occurrence, which still gets one reminder.
  const marksByEvent = new Map(matches.map(({ event, mark }) => [event, mark]));
  const reminders: Reminder[] = [];
  for (const [event, mark] of marksByEvent) {
    const { eventDate, fireAt, hasPassed } = getReminderTiming(event, clock);
    if (!hasPassed) {
      const { level } = buildForecastDay(profile, eventDate);
      reminders.push({
        id: mark.notificationId,
        fireAt,
        date: eventDate,
        title: event.title,
        level,
      });
    }
  }
  return reminders
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
