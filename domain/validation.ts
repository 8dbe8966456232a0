import {
  MAX_CYCLE_LENGTH,
  MAX_PERIOD_LENGTH,
  MAX_START_AGE_DAYS,
  MIN_CYCLE_LENGTH,
  MIN_PERIOD_LENGTH,
} from '../constants/cycle';
import type { IsoDate } from '../types/cycle';
import { getDayDifference } from '../utils/isoDate';

/** periodLength must be less than cycleLength − 16, which leaves one follicular day. */
const MIN_NON_PERIOD_DAYS = 17;

export function getStartDateError(date: IsoDate, today: IsoDate): 'future' | 'tooOld' | null {
  if (date > today) {
    return 'future';
  }
  return getDayDifference(date, today) > MAX_START_AGE_DAYS ? 'tooOld' : null;
}

export function isValidCycleLength(cycleLength: number): boolean {
  return cycleLength >= MIN_CYCLE_LENGTH && cycleLength <= MAX_CYCLE_LENGTH;
}

export function getMaxPeriodLength(cycleLength: number): number {
  return Math.min(MAX_PERIOD_LENGTH, cycleLength - MIN_NON_PERIOD_DAYS);
}

export function isValidPeriodLength(periodLength: number, cycleLength: number): boolean {
  return periodLength >= MIN_PERIOD_LENGTH && periodLength <= getMaxPeriodLength(cycleLength);
}

export function clampPeriodLength(periodLength: number, cycleLength: number): number {
  return Math.min(periodLength, getMaxPeriodLength(cycleLength));
}
