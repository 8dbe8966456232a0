import type { DeviceCalendar } from '../types/calendar';
import type { Settings } from '../types/settings';

/** Ignores the includedCalendarIds that are no longer on the device. */
export function getSelectedCalendarIds(
  calendars: DeviceCalendar[],
  includedCalendarIds: Settings['includedCalendarIds'],
): string[] {
  const isSelected = (calendar: DeviceCalendar) =>
    includedCalendarIds === null
      ? !calendar.isBirthdayOrHoliday
      : includedCalendarIds.includes(calendar.id);
  return calendars.filter(isSelected).map((calendar) => calendar.id);
}

/** Returns the new includedCalendarIds. */
export function toggleCalendarId(selectedIds: string[], calendarId: string): string[] {
  return selectedIds.includes(calendarId)
    ? selectedIds.filter((id) => id !== calendarId)
    : [...selectedIds, calendarId];
}
