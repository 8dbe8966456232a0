import * as ExpoCalendar from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { createCalendarReader } from './calendar';
import { LOS_ANGELES, TOKYO } from '../tests/helpers/factories';
import { createNativeEvent } from '../tests/helpers/nativeCalendar';
import { getDateRange } from '../utils/timeZone';

jest.mock('expo-calendar', () =>
  jest.requireActual('../tests/helpers/nativeCalendar').createCalendarLibraryMock(),
);

function readEvents(overridesList, timeZone = TOKYO) {
  ExpoCalendar.listEvents.mockResolvedValueOnce(overridesList.map(createNativeEvent));
  return createCalendarReader().listEvents(
    ['1'],
    getDateRange('2027-01-26', '2027-02-08', timeZone),
    timeZone,
  );
}

describe('listEvents', () => {
  it.each([
    [TOKYO, '2027-01-26', '2027-01-27', '+09:00'],
    [LOS_ANGELES, '2027-02-06', '2027-02-07', '-08:00'],
  ])('keeps an all-day event in %s on %s alone', async (timeZone, date, nextDate, offset) => {
    const nativeRange = Platform.select({
      android: { startDate: `${date}T00:00:00Z`, endDate: `${nextDate}T00:00:00Z` },
      ios: { startDate: `${date}T00:00:00${offset}`, endDate: `${date}T23:59:59${offset}` },
    });

    expect(await readEvents([{ ...nativeRange, allDay: true }], timeZone)).toMatchObject([
      {
        start: Date.parse(`${date}T00:00${offset}`),
        end: Date.parse(`${nextDate}T00:00${offset}`),
      },
    ]);
  });

  it.each([
    { status: 'canceled' },
    { status: 'cancelled' },
    { startDate: 'invalid' },
    { endDate: null },
    { id: null },
    { startDate: '2027-01-25T01:00:00Z', endDate: '2027-01-25T02:00:00Z' },
  ])('skips an event with %j and keeps the rest', async (overrides) => {
    expect(await readEvents([overrides, { title: 'Kept' }])).toMatchObject([{ title: 'Kept' }]);
  });

  it.each([
    [{ title: null }, { title: '' }],
    [{ startDate: '٢٠٢٧-٠١-٢٨T٠٠:٣٠:٠٠.٠٠٠Z' }, { start: Date.parse('2027-01-28T00:30Z') }],
    [{ recurrenceRule: { frequency: 'weekly' } }, { isRecurring: true, isDetached: false }],
    [{ originalId: '7' }, { eventId: '7', isRecurring: true, isDetached: true }],
    [{ isDetached: true }, { eventId: '10', isRecurring: true, isDetached: true }],
  ])('converts %j to %j', async (overrides, expectedFields) => {
    expect(await readEvents([overrides])).toMatchObject([expectedFields]);
  });

  it.each([[[]], [['9']]])('reads no event for the calendarIds %j', async (calendarIds) => {
    expect(
      await createCalendarReader().listEvents(calendarIds, { start: 0, end: 2e12 }, TOKYO),
    ).toEqual([]);
  });
});

describe('listCalendars', () => {
  it('asks for event calendars only', async () => {
    await createCalendarReader().listCalendars();

    expect(ExpoCalendar.getCalendars).toHaveBeenLastCalledWith('event');
  });

  it('leaves out hidden calendars', async () => {
    ExpoCalendar.getCalendars.mockResolvedValueOnce([{ id: '1', isVisible: false }, { id: '2' }]);

    expect(await createCalendarReader().listCalendars()).toMatchObject([{ id: '2' }]);
  });

  it.each([
    [{ type: 'birthdays' }, true],
    [{ ownerAccount: 'addressbook#contacts@group.v.calendar.google.com' }, true],
    [{ ownerAccount: 'ja.japanese#holiday@group.v.calendar.google.com' }, true],
    [{ type: 'subscribed', title: 'US Holidays' }, true],
    [{ type: 'subscribed', title: '日本の祝日' }, true],
    [{ title: 'Our holidays', allowsModifications: true }, false],
    [{ ownerAccount: 'work@example.com' }, false],
  ])('gives %j isBirthdayOrHoliday %s', async (fields, isBirthdayOrHoliday) => {
    ExpoCalendar.getCalendars.mockResolvedValueOnce([{ id: '1', ...fields }]);

    expect(await createCalendarReader().listCalendars()).toMatchObject([{ isBirthdayOrHoliday }]);
  });
});

if (Platform.OS === 'android') {
  it('requests READ_CALENDAR alone', async () => {
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

    await createCalendarReader().requestPermission();

    expect(request).toHaveBeenLastCalledWith('android.permission.READ_CALENDAR');
    expect(ExpoCalendar.requestCalendarPermissions).not.toHaveBeenCalled();
  });

  it.each([
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('remembers the result %s as %s', async (result, expectedStatus) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const reader = createCalendarReader();

    await reader.requestPermission();

    expect(await reader.getPermission()).toBe(expectedStatus);
  });
} else {
  it('reports a refusal as blocked', async () => {
    ExpoCalendar.getCalendarPermissions.mockResolvedValueOnce({
      status: 'denied',
      canAskAgain: false,
    });

    expect(await createCalendarReader().getPermission()).toBe('blocked');
  });
}
