import * as fc from 'fast-check';

import { buildForecast } from './forecast';
import {
  confirmPeriodStart,
  getCheckInStart,
  isPeriodOverdue,
  postponePeriodStart,
} from './periodCheckIn';
import { clampPeriodLength, isValidCycleLength, isValidPeriodLength } from './validation';
import { createProfile, PROPERTY_SEED } from '../tests/helpers/factories';
import { addDays } from '../utils/isoDate';

function confirmDates(dates, profile = createProfile()) {
  return dates.reduce(confirmPeriodStart, profile);
}

function postponeOnDates(dates) {
  return dates.reduce(postponePeriodStart, createProfile());
}

function listCycleDays(profile, startDate, dayCount) {
  return buildForecast(profile, startDate, dayCount).map((day) => day.cycleDay);
}

describe('confirmPeriodStart', () => {
  it.each([
    ['an early start', ['2027-01-28'], [24], 26],
    ['a late start, rounding half up', ['2027-02-04'], [31], 30],
    ['a gap under 21 days', ['2027-01-22'], [], 28],
    ['a gap over 1.5 cycles', ['2027-02-16'], [], 28],
    ['a skipped cycle', ['2027-03-01'], [], 28],
    ['a correction of a confirmed date', ['2027-02-05', '2027-02-03'], [30], 29],
    ['a correction that makes the gap too short', ['2027-01-26', '2027-01-20'], [], 28],
    ['a correction of the date from Setup', ['2027-01-14'], [], 28],
    ['a correction after a skipped cycle', ['2027-02-03', '2027-04-01', '2027-04-03'], [30], 29],
    ['the same date twice', ['2027-02-03', '2027-02-03'], [30], 29],
  ])('handles %s', (_case, dates, confirmedCycleLengths, cycleLength) => {
    expect(confirmDates(dates)).toMatchObject({
      lastPeriodStart: dates.at(-1),
      confirmedCycleLengths,
      cycleLength,
    });
  });

  it('keeps the latest six gaps', () => {
    const profile = createProfile({ confirmedCycleLengths: [25, 26, 27, 29, 30, 31] });

    expect(confirmPeriodStart(profile, '2027-02-01').confirmedCycleLengths).toEqual([
      26, 27, 29, 30, 31, 28,
    ]);
  });

  it('lowers a period length that no longer fits', () => {
    expect(confirmPeriodStart(createProfile({ periodLength: 10 }), '2027-01-26').periodLength).toBe(
      8,
    );
  });

  it('clears a postponement', () => {
    expect(
      confirmPeriodStart(postponeOnDates(['2027-02-01']), '2027-02-02').postponement,
    ).toBeNull();
  });
});

describe('postponePeriodStart', () => {
  it('keeps counting over several days running', () => {
    const profile = postponeOnDates(['2027-02-01', '2027-02-02', '2027-02-03']);

    expect(listCycleDays(profile, '2027-01-31', 5)).toEqual([28, 29, 30, 31, 1]);
  });

  it('keeps counting when days pass between two answers', () => {
    expect(listCycleDays(postponeOnDates(['2027-02-01', '2027-02-06']), '2027-02-06', 2)).toEqual([
      34, 1,
    ]);
  });

  it('projects later cycles from the new start when no answer follows', () => {
    expect(listCycleDays(postponeOnDates(['2027-02-01']), '2027-03-01', 2)).toEqual([28, 1]);
  });

  it('counts from 29 again when the following period is postponed too', () => {
    expect(listCycleDays(postponeOnDates(['2027-02-01', '2027-03-02']), '2027-03-01', 3)).toEqual([
      28, 29, 1,
    ]);
  });
});

it.each([
  ['2027-01-03', null],
  ['2027-01-04', null],
  ['2027-01-31', null],
  ['2027-02-01', '2027-02-01'],
  ['2027-02-08', '2027-02-01'],
  ['2027-02-09', null],
  ['2027-03-02', '2027-03-01'],
])('getCheckInStart on %s is %s', (today, expected) => {
  expect(getCheckInStart(createProfile(), today)).toBe(expected);
});

it.each([
  [[], '2027-02-08', false],
  [['2027-02-01'], '2027-02-08', false],
  [['2027-02-07'], '2027-02-07', false],
  [['2027-02-07'], '2027-02-08', true],
  [['2027-02-07'], '2027-02-20', false],
])('isPeriodOverdue after "Not yet" on %j, on %s, is %s', (dates, today, expected) => {
  expect(isPeriodOverdue(postponeOnDates(dates), today)).toBe(expected);
});

it('keeps both lengths valid after any sequence of answers', () => {
  const answersArbitrary = fc.array(
    fc.record({ isConfirmed: fc.boolean(), dayOffset: fc.integer({ min: -15, max: 60 }) }),
    { maxLength: 30, size: 'max' },
  );
  const property = fc.property(
    fc.integer({ min: 21, max: 45 }),
    fc.integer({ min: 2, max: 10 }),
    answersArbitrary,
    (cycleLength, periodLength, answers) => {
      let profile = createProfile({
        cycleLength,
        periodLength: clampPeriodLength(periodLength, cycleLength),
      });
      for (const { isConfirmed, dayOffset } of answers) {
        const applyAnswer = isConfirmed ? confirmPeriodStart : postponePeriodStart;
        profile = applyAnswer(profile, addDays(profile.lastPeriodStart, dayOffset));

        expect(isValidCycleLength(profile.cycleLength)).toBe(true);
        expect(isValidPeriodLength(profile.periodLength, profile.cycleLength)).toBe(true);
      }
    },
  );

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
});
