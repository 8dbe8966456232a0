import { getStartDateError, isValidCycleLength, isValidPeriodLength } from './validation';

it.each([
  ['2027-01-13', 'future'],
  ['2027-01-12', null],
  ['2026-07-16', null],
  ['2026-07-15', 'tooOld'],
])('on 2027-01-12 gives the start %s the error %s', (date, expectedError) => {
  expect(getStartDateError(date, '2027-01-12')).toBe(expectedError);
});

it('accepts cycle lengths from 21 to 45', () => {
  expect([20, 21, 45, 46].filter(isValidCycleLength)).toEqual([21, 45]);
});

it.each([
  [1, 28, false],
  [2, 28, true],
  [10, 45, true],
  [11, 45, false],
  [4, 21, true],
  [5, 21, false],
])('a %i-day period in a %i-day cycle has validity %s', (periodLength, cycleLength, expected) => {
  expect(isValidPeriodLength(periodLength, cycleLength)).toBe(expected);
});
