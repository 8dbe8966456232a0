import { selectElapsedDays } from './selectors';
import type { SliceContext } from './types';
import { insertForecastDays } from '../database/forecastDayRepository';
import type { Database } from '../types/services';

/** Stores the days that elapsed under the current profile, so that a new one cannot change them. */
export async function storeElapsedDays(
  { getState, setState }: SliceContext,
  database: Database,
): Promise<void> {
  const { storedDays } = getState();
  const newDays = selectElapsedDays(getState()).filter((day) => !storedDays.includes(day));
  if (newDays.length > 0) {
    await insertForecastDays(database, newDays);
    setState({ storedDays: [...storedDays, ...newDays] });
  }
}
