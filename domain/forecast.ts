import type { CycleProfile, ForecastDay, IsoDate, Level, Phase } from '../types/cycle';
import { addDays, getDayDifference, listDates } from '../utils/isoDate';
import { getPositiveModulo } from '../utils/math';

const REST_DAY_COUNT = 2;
const PREMENSTRUAL_DAY_COUNT = 5;
const OVULATION_FIRST_DAY_OFFSET = -15;
const OVULATION_LAST_DAY_OFFSET = -13;

/** Exceeds cycleLength only on the days by which a period was postponed. */
function getCycleDay(date: IsoDate, profile: CycleProfile): number {
  const { cycleLength, lastPeriodStart, postponement } = profile;
  if (postponement === null) {
    return projectCycleDay(lastPeriodStart, date, cycleLength);
  }
  if (date < postponement.projectedStart) {
    return projectCycleDay(postponement.projectedStart, date, cycleLength);
  }
  if (date < postponement.expectedStart) {
    return cycleLength + getDayDifference(postponement.projectedStart, date) + 1;
  }
  return projectCycleDay(postponement.expectedStart, date, cycleLength);
}

function projectCycleDay(periodStart: IsoDate, date: IsoDate, cycleLength: number): number {
  // date precedes periodStart after westward travel on the day that the period started.
  return getPositiveModulo(getDayDifference(periodStart, date), cycleLength) + 1;
}

function getPhase(cycleDay: number, { cycleLength, periodLength }: CycleProfile): Phase {
  if (cycleDay <= periodLength) {
    return 'period';
  }
  if (cycleDay < cycleLength + OVULATION_FIRST_DAY_OFFSET) {
    return 'follicular';
  }
  return cycleDay <= cycleLength + OVULATION_LAST_DAY_OFFSET ? 'ovulation' : 'luteal';
}

function getLevel(cycleDay: number, phase: Phase, cycleLength: number): Level {
  switch (phase) {
    case 'period':
      return cycleDay <= REST_DAY_COUNT ? 'rest' : 'sensitive';
    case 'follicular':
      return 'good';
    case 'ovulation':
      return 'normal';
    case 'luteal':
      return cycleDay > cycleLength - PREMENSTRUAL_DAY_COUNT ? 'sensitive' : 'normal';
  }
}

export function buildForecastDay(profile: CycleProfile, date: IsoDate): ForecastDay {
  const cycleDay = getCycleDay(date, profile);
  const phase = getPhase(cycleDay, profile);
  return { date, cycleDay, phase, level: getLevel(cycleDay, phase, profile.cycleLength) };
}

export function buildForecast(
  profile: CycleProfile,
  startDate: IsoDate,
  dayCount: number,
): ForecastDay[] {
  return listDates(startDate, dayCount).map((date) => buildForecastDay(profile, date));
}

/** Returns day 1 of the cycle that date belongs to. */
export function getCycleStart(profile: CycleProfile, date: IsoDate): IsoDate {
  return addDays(date, 1 - getCycleDay(date, profile));
}

/** True for the levels on which events carry a warning. */
export function isWarningLevel(level: Level): boolean {
  return level === 'sensitive' || level === 'rest';
}
