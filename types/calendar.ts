export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string;
  color: string | null;
  isBirthdayOrHoliday: boolean;
}

/** The instants `[start, end)`, in epoch milliseconds. */
export interface TimeRange {
  start: number;
  end: number;
}

/** One occurrence of an event. An all-day event runs from local midnight to local midnight. */
export interface CalendarEventRef extends TimeRange {
  /** Shared by all occurrences of a recurring series. */
  eventId: string;
  calendarId: string;
  title: string;
  allDay: boolean;
  isRecurring: boolean;
  /** True for an occurrence that was edited separately from its series. */
  isDetached: boolean;
}

/** An event with the user's Important marks applied. */
export interface DisplayEvent extends CalendarEventRef {
  isImportant?: boolean;
}

export interface ImportantMark {
  eventId: string;
  /** For an all-day event, UTC midnight of its date, which is the same in every time zone. */
  occurrenceStart: number;
  calendarId: string;
  /** The identifier under which the mark's reminder is scheduled. */
  notificationId: string;
  createdAt: number;
}
