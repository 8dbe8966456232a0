import { buildForecast } from './forecast';
import { LOOK_BACK_DAYS } from '../constants/cycle';
import type { CycleProfile, ForecastDay, ForecastFeedback, IsoDate } from '../types/cycle';
import { addDays, getDayDifference } from '../utils/isoDate';

export interface Accuracy {
  hitCount: number;
  missCount: number;
  /** null when there is no feedback. */
  percentage: number | null;
}

export function calculateAccuracy(feedback: ForecastFeedback[]): Accuracy {
  const hitCount = feedback.filter(({ verdict }) => verdict === 'hit').length;
  return {
    hitCount,
    missCount: feedback.length - hitCount,
    percentage: feedback.length > 0 ? Math.round((100 * hitCount) / feedback.length) : null,
  };
}

/**
 * Lists the days from setupDate, or from 60 days ago, through yesterday, newest first. A day in
 * storedDays keeps its stored forecast; the others elapsed under profile.
 */
export function listElapsedDays(
  profile: CycleProfile,
  storedDays: ForecastDay[],
  setupDate: IsoDate,
  today: IsoDate,
): ForecastDay[] {
  const dayCount = Math.max(0, Math.min(LOOK_BACK_DAYS, getDayDifference(setupDate, today)));
  const storedDaysByDate = new Map(storedDays.map((day) => [day.date, day]));
  return buildForecast(profile, addDays(today, -dayCount), dayCount)
    .map((day) => storedDaysByDate.get(day.date) ?? day)
    .reverse();
}
