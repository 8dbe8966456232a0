import { createDefaultProfile } from '../../dev/seedDatabase';

export const TOKYO = 'Asia/Tokyo';
export const LOS_ANGELES = 'America/Los_Angeles';

/** Makes every run of a property test check the same cases. */
export const PROPERTY_SEED = 20270104;

/** By default Jan 27–31 is Sensitive, Feb 1–2 Rest, Feb 3–5 Sensitive and Feb 6–12 Good. */
export function createProfile(overrides = {}) {
  return {
    ...createDefaultProfile('2027-01-04'),
    enteredCycleLength: overrides.cycleLength ?? 28,
    ...overrides,
  };
}

/** Parses an ISO timestamp, in Tokyo time unless it has an offset. A date alone is UTC midnight. */
export function parseTime(timestamp) {
  return Date.parse(/T[\d:]+$/.test(timestamp) ? `${timestamp}+09:00` : timestamp);
}

/** An event without an end lasts one hour. */
export function createEvent({ start, end, ...overrides }) {
  const title = overrides.title ?? 'Planning';
  return {
    eventId: title || 'untitled',
    calendarId: '1',
    title,
    start: parseTime(start),
    end: end ? parseTime(end) : parseTime(start) + 3_600_000,
    allDay: false,
    isRecurring: false,
    isDetached: false,
    ...overrides,
  };
}

export function createSeries(starts, overrides = {}) {
  return starts.map((start) => createEvent({ start, isRecurring: true, ...overrides }));
}

export function createCalendar(id, overrides = {}) {
  return {
    id,
    title: `Calendar ${id}`,
    accountName: 'Local',
    color: '#3F7FD9',
    isBirthdayOrHoliday: false,
    ...overrides,
  };
}
