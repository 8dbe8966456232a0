import { useAppState } from './useAppState';
import { useDayEvents } from './useDayEvents';
import { useLocalization } from './useLocalization';
import { buildForecastDay } from '../domain/forecast';
import { selectTips, shouldPrepareForTomorrow } from '../domain/tips';
import { selectProfile } from '../store/selectors';
import type { ForecastDay } from '../types/cycle';
import { formatTip } from '../utils/displayText';
import { addDays } from '../utils/isoDate';

/** Returns tomorrow's first "Day before" tip, or null when tomorrow needs no preparation. */
export function useTomorrowTip(today: ForecastDay): { tomorrow: ForecastDay; text: string } | null {
  const profile = useAppState(selectProfile);
  const timeZone = useAppState((state) => state.timeZone);
  const localization = useLocalization();
  const tomorrow = buildForecastDay(profile, addDays(today.date, 1));
  const events = useDayEvents(tomorrow.date);

  if (!shouldPrepareForTomorrow(today, tomorrow, events.length)) {
    return null;
  }
  const [firstTip] = selectTips(tomorrow, 'dayBefore', events, timeZone);
  return firstTip ? { tomorrow, text: formatTip(localization, firstTip) } : null;
}
