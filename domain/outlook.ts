import { isWarningLevel } from './forecast';
import type { ForecastDay, IsoDate } from '../types/cycle';

export interface Outlook {
  change: 'sensitiveAhead' | 'restAhead' | 'easing';
  date: IsoDate;
}

/** Returns the next change of level that matters for planning, or null when days holds none. */
export function getOutlook(today: ForecastDay, days: ForecastDay[]): Outlook | null {
  const findChange = (change: Outlook['change'], isMatch: (day: ForecastDay) => boolean) => {
    const day = days.find(isMatch);
    return day ? { change, date: day.date } : null;
  };

  if (!isWarningLevel(today.level)) {
    return findChange('sensitiveAhead', (day) => isWarningLevel(day.level));
  }
  if (today.phase === 'luteal') {
    return findChange('restAhead', (day) => day.level === 'rest');
  }
  return findChange('easing', (day) => !isWarningLevel(day.level));
}
