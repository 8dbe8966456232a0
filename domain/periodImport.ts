import { isValidCycleLength } from './validation';
import { AVERAGED_GAP_COUNT, SAME_PERIOD_DAYS } from '../constants/cycle';
import type { IsoDate } from '../types/cycle';
import { getDayDifference } from '../utils/isoDate';
import { getRoundedMean } from '../utils/math';

export interface CycleEstimate {
  lastPeriodStart: IsoDate;
  /** null when there is no valid gap. */
  cycleLength: number | null;
}

/** Returns null when periodDates holds no date up to today. */
export function estimateCycle(periodDates: IsoDate[], today: IsoDate): CycleEstimate | null {
  const [firstDate, ...laterDates] = periodDates.filter((date) => date <= today).sort();
  if (firstDate === undefined) {
    return null;
  }

  let lastPeriodStart = firstDate;
  const gaps: number[] = [];
  for (const date of laterDates) {
    const gap = getDayDifference(lastPeriodStart, date);
    if (gap > SAME_PERIOD_DAYS) {
      gaps.push(gap);
      lastPeriodStart = date;
    }
  }

  const validGaps = gaps.slice(-AVERAGED_GAP_COUNT).filter(isValidCycleLength);
  return { lastPeriodStart, cycleLength: validGaps.length > 0 ? getRoundedMean(validGaps) : null };
}
