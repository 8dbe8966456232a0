import { DAYS_PER_WEEK, getDayDifference } from './isoDate';
import type { Localization } from './localization';
import { getEventSegment } from '../domain/overlap';
import type { SelectedTip } from '../domain/tips';
import type { CalendarEventRef, TimeRange } from '../types/calendar';
import type { ForecastDay, IsoDate } from '../types/cycle';

/** Describes the part of event that falls within dayRange. `short` leaves out the end time. */
export function formatEventTime(
  { getText, formatTime }: Localization,
  event: CalendarEventRef,
  dayRange: TimeRange,
  format: 'short' | 'long',
): string {
  switch (getEventSegment(event, dayRange)) {
    case 'allDay':
      return getText('event.allDay');
    case 'firstDay':
      return getText('event.from', { time: formatTime(event.start) });
    case 'lastDay':
      return getText('event.until', { time: formatTime(event.end) });
    case 'withinDay':
      return format === 'long' && event.end > event.start
        ? getText('event.range', { start: formatTime(event.start), end: formatTime(event.end) })
        : formatTime(event.start);
  }
}

/** Names a date from today on, for use inside a sentence: "tomorrow", "Thursday" or "Jan 25". */
export function formatUpcomingDate(
  { getText, formatDate }: Localization,
  date: IsoDate,
  today: IsoDate,
): string {
  const dayDifference = getDayDifference(today, date);
  if (dayDifference <= 1) {
    return getText(dayDifference === 1 ? 'date.tomorrow' : 'date.today');
  }
  return formatDate(date, dayDifference < DAYS_PER_WEEK ? 'weekday' : 'monthDay');
}

export function formatTip(
  { language, formatTime }: Localization,
  { tip, freeTimeStart }: SelectedTip,
): string {
  const text = language === 'ja' ? tip.textJa : tip.textEn;
  return freeTimeStart ? text.replace('%{time}', formatTime(freeTimeStart)) : text;
}

/** Joins the parts of an accessibility label, leaving out the absent ones. */
export function joinLabelParts(
  { getText }: Localization,
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(getText('common.separator'));
}

/** The start of every day's accessibility label: its date and level. */
export function formatDayLabel(localization: Localization, day: ForecastDay): string {
  return joinLabelParts(localization, [
    localization.formatDate(day.date, 'full'),
    localization.getText(`level.${day.level}`),
  ]);
}
