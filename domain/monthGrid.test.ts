import { listMonthWeeks } from './monthGrid';

it.each([
  ['2027-01-01', 0, '2026-12-27', 6],
  ['2027-01-01', 1, '2026-12-28', 5],
  ['2027-02-01', 1, '2027-02-01', 4],
])(
  'starts %s with firstWeekday %i on %s and has %i weeks',
  (monthStart, firstWeekday, firstDate, weekCount) => {
    const weeks = listMonthWeeks(monthStart, firstWeekday);

    expect([weeks[0][0], weeks.length]).toEqual([firstDate, weekCount]);
  },
);
