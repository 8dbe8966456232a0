import type { ForecastDay, IsoDate } from '../types/cycle';
import type { Database } from '../types/services';

export function loadForecastDays(database: Database, startDate: IsoDate): Promise<ForecastDay[]> {
  return database.getAllAsync<ForecastDay>(
    'SELECT date, cycle_day AS cycleDay, phase, level FROM forecast_day WHERE date >= ?',
    [startDate],
  );
}

/** Stores days under the current profile's version. A date that is already stored is kept. */
export async function insertForecastDays(database: Database, days: ForecastDay[]): Promise<void> {
  const rowPlaceholders = days.map(() => '(?, ?, ?, ?, (SELECT version FROM cycle_profile))');
  await database.runAsync(
    `INSERT OR IGNORE INTO forecast_day (date, cycle_day, phase, level, profile_version)
     VALUES ${rowPlaceholders.join(', ')}`,
    days.flatMap((day) => [day.date, day.cycleDay, day.phase, day.level]),
  );
}
