import type { ForecastFeedback } from '../types/cycle';
import type { Database } from '../types/services';

export function loadFeedback(database: Database): Promise<ForecastFeedback[]> {
  return database.getAllAsync<ForecastFeedback>(
    `SELECT date, level_shown AS levelShown, phase_shown AS phaseShown, verdict,
            marked_at AS markedAt
     FROM forecast_feedback`,
    [],
  );
}

export async function saveFeedback(database: Database, feedback: ForecastFeedback): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO forecast_feedback (date, level_shown, phase_shown, verdict, marked_at)
     VALUES (?, ?, ?, ?, ?)`,
    [feedback.date, feedback.levelShown, feedback.phaseShown, feedback.verdict, feedback.markedAt],
  );
}
