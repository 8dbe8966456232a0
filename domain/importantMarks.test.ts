import { createMark, matchMarks } from './importantMarks';
import { createEvent, createSeries, LOS_ANGELES, TOKYO } from '../tests/helpers/factories';

it('keys an all-day event by UTC midnight of its date', () => {
  const event = createEvent({ start: '2027-02-08T00:00', end: '2027-02-09T00:00', allDay: true });

  expect(createMark(event, 0, TOKYO).occurrenceStart).toBe(Date.parse('2027-02-08T00:00Z'));
});

it('matches neither of two detached occurrences', () => {
  const mark = createMark(createEvent({ start: '2027-02-08T10:00' }), 0, TOKYO);
  const events = createSeries(['2027-02-06T10:00', '2027-02-10T10:00'], { isDetached: true });

  expect(matchMarks([mark], events, TOKYO)).toEqual([]);
});

it('does not move a deleted all-day occurrence to the previous one west of UTC', () => {
  const [previousEvent, deletedEvent] = createSeries(
    ['2027-02-07T00:00-08:00', '2027-02-08T00:00-08:00'],
    { allDay: true },
  );

  expect(
    matchMarks([createMark(deletedEvent, 0, LOS_ANGELES)], [previousEvent], LOS_ANGELES),
  ).toEqual([]);
});
