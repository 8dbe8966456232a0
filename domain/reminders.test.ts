import { createMark } from './importantMarks';
import { planReminders } from './reminders';
import {
  createEvent,
  createProfile,
  createSeries,
  parseTime,
  TOKYO,
} from '../tests/helpers/factories';
import { listDates } from '../utils/isoDate';

function planForEvents(events, now = '2027-01-26T10:00', timeZone = TOKYO) {
  const matches = events.map((event) => ({ event, mark: createMark(event, 0, timeZone) }));
  return planReminders(matches, createProfile(), {
    reminderTime: '20:00',
    now: parseTime(now),
    timeZone,
  });
}

it('plans one reminder for a multi-day event, with its first day’s level', () => {
  const event = createEvent({ start: '2027-01-31T18:00', end: '2027-02-02T11:00' });

  expect(planForEvents([event])).toMatchObject([
    { fireAt: parseTime('2027-01-30T20:00'), level: 'sensitive' },
  ]);
});

it('plans one reminder when two marks follow the same event', () => {
  const event = createEvent({ start: '2027-01-31T18:00' });

  expect(planForEvents([event, event])).toHaveLength(1);
});

it('leaves out a reminder that is due within seconds', () => {
  expect(
    planForEvents([createEvent({ start: '2027-01-27T10:00' })], '2027-01-26T19:59:58'),
  ).toEqual([]);
});

it('keeps the local time on the day that daylight saving starts', () => {
  const event = createEvent({ start: '2027-03-15T10:00-04:00' });

  expect(planForEvents([event], undefined, 'America/New_York')).toMatchObject([
    { fireAt: parseTime('2027-03-14T20:00-04:00') },
  ]);
});

it('plans the earliest 60', () => {
  const events = createSeries(listDates('2027-02-01', 70).map((date) => `${date}T10:00`)).reverse();

  expect(planForEvents(events).map(({ date }) => date)).toEqual(listDates('2027-02-01', 60));
});
