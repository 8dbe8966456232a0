import { analyzeSchedule } from './schedule';
import { createEvent, parseTime, TOKYO } from '../tests/helpers/factories';

/** Each range is `HH:mm-HH:mm` on Jan 28. */
function analyzeRanges(ranges, otherEvents = []) {
  const events = ranges.map((range) => {
    const [start, end] = range.split('-').map((time) => `2027-01-28T${time}`);
    return createEvent({ start, end });
  });
  return analyzeSchedule([...events, ...otherEvents], '2027-01-28', TOKYO);
}

it.each([
  [[], []],
  [['09:00-20:00'], []],
  [['08:59-17:00'], ['earlyStart']],
  [['18:00-20:01'], ['lateEnd']],
  [['13:00-14:00', '14:00-15:00', '15:00-16:00', '16:00-17:00'], []],
  [['12:00-13:00', '13:00-14:00', '14:00-15:00', '15:00-16:00', '16:00-17:00'], ['busy']],
  [['15:00-16:30'], ['freeTime']],
  [['15:00-16:31'], []],
  [['09:00-17:00', '10:00-11:00'], []],
])('finds in %j the conditions %j', (ranges, expectedConditions) => {
  expect(analyzeRanges(ranges).conditions).toEqual(expectedConditions);
});

it('starts free time at the longest gap', () => {
  expect(analyzeRanges(['09:00-10:00', '12:00-13:00']).freeTimeStart).toBe(
    parseTime('2027-01-28T13:00'),
  );
});

it('finds no free time on a day with an all-day event', () => {
  const allDayEvent = createEvent({
    start: '2027-01-28T00:00',
    end: '2027-01-29T00:00',
    allDay: true,
  });

  expect(analyzeRanges(['10:00-11:00'], [allDayEvent]).conditions).toEqual([]);
});

it('finds no condition in an event that ends shortly after the previous midnight', () => {
  expect(
    analyzeRanges([], [createEvent({ start: '2027-01-27T21:00', end: '2027-01-28T01:00' })])
      .conditions,
  ).toEqual([]);
});
