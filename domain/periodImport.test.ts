import { estimateCycle } from './periodImport';

it.each([
  ['drops a gap over 45 days', ['2026-09-11', '2026-10-09', '2026-12-05', '2027-01-04'], 29],
  [
    'merges duplicates and days of one period',
    ['2026-12-07', '2027-01-04', '2027-01-04', '2027-01-08'],
    28,
  ],
  ['sorts its input and rounds half up', ['2027-01-04', '2026-11-08', '2026-12-07'], 29],
  ['drops future dates', ['2026-12-07', '2027-01-04', '2027-02-08'], 28],
  [
    'uses the last six gaps',
    [
      '2026-06-05',
      '2026-07-20',
      '2026-08-17',
      '2026-09-14',
      '2026-10-12',
      '2026-11-09',
      '2026-12-07',
      '2027-01-04',
    ],
    28,
  ],
  ['gives no length for one start', ['2027-01-04'], null],
  ['gives no length without a valid gap', ['2026-12-20', '2027-01-04'], null],
])('%s', (_behavior, periodDates, cycleLength) => {
  expect(estimateCycle(periodDates, '2027-01-12')).toEqual({
    lastPeriodStart: '2027-01-04',
    cycleLength,
  });
});

it('returns null when every date is in the future', () => {
  expect(estimateCycle(['2027-02-01'], '2027-01-12')).toBeNull();
});
