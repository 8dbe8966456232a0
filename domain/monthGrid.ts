import type { IsoDate } from '../types/cycle';
import { splitIntoRows } from '../utils/collections';
import {
  addDays,
  DAYS_PER_WEEK,
  getDayDifference,
  getMonthStart,
  getWeekday,
  listDates,
} from '../utils/isoDate';
import { getPositiveModulo } from '../utils/math';

/** Lists the whole weeks that cover a month, so the first and last hold dates of other months. */
export function listMonthWeeks(monthStart: IsoDate, firstWeekday: number): IsoDate[][] {
  const leadingDayCount = getPositiveModulo(getWeekday(monthStart) - firstWeekday, DAYS_PER_WEEK);
  const firstDate = addDays(monthStart, -leadingDayCount);
  const dayCount = getDayDifference(firstDate, getMonthStart(monthStart, 1));
  const weekCount = Math.ceil(dayCount / DAYS_PER_WEEK);
  return splitIntoRows(listDates(firstDate, weekCount * DAYS_PER_WEEK), DAYS_PER_WEEK);
}
