import * as fc from 'fast-check';

import { groupEventsByDate, listDayEvents } from './overlap';
import { createEvent, PROPERTY_SEED, TOKYO } from '../tests/helpers/factories';
import { addDays, listDates } from '../utils/isoDate';

function listOverlappedDates(event, dates, timeZone) {
  const eventsByDate = groupEventsByDate([event], dates, timeZone);
  return dates.filter((date) => eventsByDate.get(date).length > 0);
}

it.each([
  ['ends at midnight', '2027-01-26T22:00', '2027-01-27T00:00', ['2027-01-26']],
  ['passes midnight', '2027-01-26T22:00', '2027-01-27T00:01', ['2027-01-26', '2027-01-27']],
  ['has no length', '2027-01-26T00:00', '2027-01-26T00:00', ['2027-01-26']],
  ['ends before it starts', '2027-01-26T10:00', '2027-01-25T10:00', ['2027-01-26']],
])('assigns dates to an event that %s', (_case, start, end, expectedDates) => {
  expect(
    listOverlappedDates(createEvent({ start, end }), listDates('2027-01-25', 3), TOKYO),
  ).toEqual(expectedDates);
});

it('orders all-day events first, then by start', () => {
  const events = [
    createEvent({ title: 'Lunch', start: '2027-01-26T12:00' }),
    createEvent({ title: 'Night bus', start: '2027-01-25T23:00', end: '2027-01-26T06:00' }),
    createEvent({
      title: 'Holiday',
      start: '2027-01-26T00:00',
      end: '2027-01-27T00:00',
      allDay: true,
    }),
  ];

  expect(listDayEvents(events, '2027-01-26', TOKYO).map(({ title }) => title)).toEqual([
    'Holiday',
    'Night bus',
    'Lunch',
  ]);
});

it.each([
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/London', '2027-03-28'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['America/Havana', '2027-11-07'],
])('agrees with Intl around the daylight-saving change in %s on %s', (timeZone, changeDate) => {
  const dates = listDates(addDays(changeDate, -3), 8);
  const isoFormatter = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const quarterHourMs = 900_000;

  const property = fc.property(
    fc.integer({ min: -96, max: 96 }),
    fc.integer({ min: 1, max: 120 }),
    (startQuarter, quarterCount) => {
      const start = Date.parse(changeDate) + startQuarter * quarterHourMs;
      const end = start + quarterCount * quarterHourMs;
      const expectedDates = dates.filter(
        (date) => date >= isoFormatter.format(start) && date <= isoFormatter.format(end - 1),
      );

      expect(listOverlappedDates({ start, end }, dates, timeZone)).toEqual(expectedDates);
    },
  );

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 1000 });
});
