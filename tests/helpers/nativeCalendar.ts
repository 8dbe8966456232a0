/** An event as expo-calendar returns it. */
export function createNativeEvent(overrides = {}) {
  return {
    id: '10',
    calendarId: '1',
    title: 'Planning',
    startDate: '2027-01-28T01:00:00.000Z',
    endDate: '2027-01-28T02:00:00.000Z',
    allDay: false,
    status: 'confirmed',
    recurrenceRule: null,
    ...overrides,
  };
}

export function createCalendarLibraryMock() {
  return {
    CalendarType: { BIRTHDAYS: 'birthdays' },
    EntityTypes: { EVENT: 'event' },
    getCalendarPermissions: jest.fn(async () => ({ status: 'granted' })),
    requestCalendarPermissions: jest.fn(async () => ({ status: 'granted' })),
    getCalendars: jest.fn(async () => [{ id: '1', title: 'Work', source: { name: 'Local' } }]),
    listEvents: jest.fn(async () => [createNativeEvent()]),
  };
}

export const accessedNames = new Set();

/** Adds every property that is read from target to accessedNames, whether or not it exists. */
export function recordAccess(target) {
  return new Proxy(target, {
    get(_target, name) {
      accessedNames.add(String(name));
      return target[name];
    },
  });
}
