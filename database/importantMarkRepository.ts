import type { ImportantMark } from '../types/calendar';
import type { Database } from '../types/services';

export function loadMarks(database: Database): Promise<ImportantMark[]> {
  return database.getAllAsync<ImportantMark>(
    `SELECT event_id AS eventId, occurrence_start AS occurrenceStart, calendar_id AS calendarId,
            notification_id AS notificationId, created_at AS createdAt
     FROM important_mark`,
    [],
  );
}

export async function insertMark(database: Database, mark: ImportantMark): Promise<void> {
  await database.runAsync(
    `INSERT OR IGNORE INTO important_mark
       (event_id, occurrence_start, calendar_id, notification_id, created_at)
     VALUES (?, ?, ?, ?, ?)`,
    [mark.eventId, mark.occurrenceStart, mark.calendarId, mark.notificationId, mark.createdAt],
  );
}

export function deleteMarks(database: Database, marks: ImportantMark[]): Promise<void> {
  return database.withTransactionAsync(async () => {
    for (const mark of marks) {
      await database.runAsync(
        'DELETE FROM important_mark WHERE event_id = ? AND occurrence_start = ?',
        [mark.eventId, mark.occurrenceStart],
      );
    }
  });
}
