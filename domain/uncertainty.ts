import { getCycleStart } from './forecast';
import type { CycleProfile, IsoDate } from '../types/cycle';
import { addDays, getDayDifference } from '../utils/isoDate';

export type Uncertainty = 'mayShift' | 'roughEstimate';

const NEAR_START_DAYS = 2;
const RELIABLE_CYCLE_COUNT = 2;

export function getUncertainty(profile: CycleProfile, date: IsoDate): Uncertainty | null {
  const { cycleLength, lastPeriodStart } = profile;
  if (getDayDifference(lastPeriodStart, date) > RELIABLE_CYCLE_COUNT * cycleLength) {
    return 'roughEstimate';
  }
  const cycleStart = getCycleStart(profile, addDays(date, NEAR_START_DAYS));
  const isProjected = cycleStart > lastPeriodStart;
  return isProjected && getDayDifference(cycleStart, date) <= NEAR_START_DAYS ? 'mayShift' : null;
}
