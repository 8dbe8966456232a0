import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { addDays } from '../../utils/isoDate';
import {
  launchApp,
  launchOnNewDevice,
  markImportant,
  openSetting,
  pressButton,
  pressElement,
  resumeApp,
} from '../helpers/app';
import {
  createCalendar,
  createEvent,
  createSeries,
  parseTime,
  PROPERTY_SEED,
} from '../helpers/factories';

const ONE_OFF_EVENT = createEvent({ start: '2027-02-01T10:00' });
const OTHER_MONDAYS = createSeries(['2027-01-25T10:00', '2027-02-08T10:00', '2027-02-15T10:00']);
const WEEKLY_EVENTS = [...OTHER_MONDAYS, ...createSeries(['2027-02-01T10:00'])];

async function markFebruary1(events) {
  const device = await launchOnNewDevice({ events, subscription: 'yearly' });
  await markImportant('2027-02-01');
  return device;
}

function readOutcome(device) {
  return {
    markCount: device.databaseFile.runSql('SELECT * FROM important_mark').length,
    fireTimes: device.notifications.scheduled.map(({ fireAt }) => fireAt),
  };
}

describe('a marked one-off event', () => {
  it.each([
    ['moves', { events: [createEvent({ start: '2027-02-04T09:00' })] }, 1, ['2027-02-03T20:00']],
    [
      'moves a year ahead',
      { events: [createEvent({ start: '2028-02-04T09:00' })] },
      1,
      ['2028-02-03T20:00'],
    ],
    ['is deleted', { events: [] }, 0, []],
    ['cannot be read', { isFailing: true }, 1, ['2027-01-31T20:00']],
    ['is in a calendar that is now hidden', { calendars: [createCalendar('2')] }, 1, []],
    [
      'is copied to a calendar with a lower id',
      {
        calendars: [createCalendar('0'), createCalendar('1')],
        events: [{ ...ONE_OFF_EVENT, eventId: 'copy', calendarId: '0' }, ONE_OFF_EVENT],
      },
      1,
      ['2027-01-31T20:00'],
    ],
  ])('%s', async (_change, calendarChanges, markCount, fireTimes) => {
    const device = await markFebruary1([ONE_OFF_EVENT]);

    Object.assign(device.calendar, calendarChanges);
    await launchApp(device);

    expect(readOutcome(device)).toEqual({ markCount, fireTimes: fireTimes.map(parseTime) });
  });

  it('keeps its mark and loses its reminder when access is revoked', async () => {
    const device = await markFebruary1([ONE_OFF_EVENT]);

    device.calendar.permission.status = 'blocked';
    await resumeApp(device);

    expect(readOutcome(device)).toEqual({ markCount: 1, fireTimes: [] });
  });

  it('keeps its mark and loses its reminder when its calendar is deselected', async () => {
    const device = await markFebruary1([ONE_OFF_EVENT]);
    await pressButton('Back');

    await openSetting(/^Calendars/);
    await pressElement(screen.getByRole('checkbox', { name: /^Calendar 1/ }));

    expect(readOutcome(device)).toEqual({ markCount: 1, fireTimes: [] });
  });

  it('loses its reminder on a lapse even when the calendar cannot be read', async () => {
    const device = await markFebruary1([ONE_OFF_EVENT]);

    device.calendar.isFailing = true;
    device.billing.expireSubscription();
    await launchApp(device);

    expect(readOutcome(device)).toEqual({ markCount: 1, fireTimes: [] });
  });

  it('leaves no title in the database', async () => {
    const device = await markFebruary1([
      { ...ONE_OFF_EVENT, eventId: '10', title: 'Clinic visit' },
    ]);

    expect(device.databaseFile.readFileText()).not.toContain('Clinic visit');
  });

  it('has one reminder at the right time after any sequence of disruptions', async () => {
    const stepArbitrary = fc.oneof(
      fc.integer({ min: 0, max: 400 }).map((dayOffset) => ({ kind: 'move', dayOffset })),
      fc.record({ kind: fc.constantFrom('failRead', 'revoke', 'lapse', 'relaunch') }),
    );

    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 2, maxLength: 8 }),
      async (steps) => {
        const device = await markFebruary1([ONE_OFF_EVENT]);
        const { billing, calendar } = device;
        let eventDate = '2027-02-01';
        for (const { kind, dayOffset } of steps) {
          if (kind === 'move') {
            eventDate = addDays('2027-01-28', dayOffset);
            calendar.events = [createEvent({ start: `${eventDate}T10:00` })];
          } else if (kind === 'failRead') {
            calendar.isFailing = true;
          } else if (kind === 'revoke') {
            calendar.permission.status = 'blocked';
          } else if (kind === 'lapse') {
            billing.expireSubscription();
          }
          await (kind === 'relaunch' ? launchApp(device) : resumeApp(device));
        }

        calendar.isFailing = false;
        calendar.permission.status = 'granted';
        billing.startSubscription('monthly');
        await resumeApp(device);

        expect(readOutcome(device)).toEqual({
          markCount: 1,
          fireTimes: [parseTime(`${addDays(eventDate, -1)}T20:00`)],
        });
      },
    );

    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 25 });
  });
});

describe('a marked occurrence of a weekly event', () => {
  const moveOccurrence = (start) => [
    ...OTHER_MONDAYS,
    ...createSeries([start], { isDetached: true }),
  ];

  it.each([
    ['is unchanged', WEEKLY_EVENTS, 1, ['2027-01-31T20:00']],
    [
      'changes time with its series',
      createSeries(['2027-02-01T16:00', '2027-02-08T16:00']),
      1,
      ['2027-01-31T20:00'],
    ],
    ['moves alone by two days', moveOccurrence('2027-02-03T10:00'), 1, ['2027-02-02T20:00']],
    ['moves alone by ten days', moveOccurrence('2027-02-11T10:00'), 1, []],
    ['is deleted alone', OTHER_MONDAYS, 1, []],
    ['is deleted with its series', [], 0, []],
  ])('%s', async (_change, events, markCount, fireTimes) => {
    const device = await markFebruary1(WEEKLY_EVENTS);

    device.calendar.events = events;
    await launchApp(device);

    expect(readOutcome(device)).toEqual({ markCount, fireTimes: fireTimes.map(parseTime) });
  });
});
