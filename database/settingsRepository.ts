import { DEFAULT_SETTINGS } from '../constants/defaults';
import type { IsoDate } from '../types/cycle';
import type { Database } from '../types/services';
import type { ClockTime, Settings } from '../types/settings';

interface SettingsRow {
  language: Settings['language'];
  included_calendar_ids: string | null;
  reminder_time: ClockTime;
  onboarding_done: number;
  setup_date: IsoDate | null;
  dismissed_check_in_start: IsoDate | null;
}

export async function loadSettings(database: Database): Promise<Settings> {
  const [row] = await database.getAllAsync<SettingsRow>('SELECT * FROM settings', []);
  if (row === undefined) {
    return DEFAULT_SETTINGS;
  }
  return {
    language: row.language,
    includedCalendarIds:
      row.included_calendar_ids === null
        ? null
        : (JSON.parse(row.included_calendar_ids) as string[]),
    reminderTime: row.reminder_time,
    onboardingDone: row.onboarding_done === 1,
    setupDate: row.setup_date,
    dismissedCheckInStart: row.dismissed_check_in_start,
  };
}

export async function saveSettings(database: Database, settings: Settings): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO settings (
       id, language, included_calendar_ids, reminder_time, onboarding_done, setup_date,
       dismissed_check_in_start
     ) VALUES (1, ?, ?, ?, ?, ?, ?)`,
    [
      settings.language,
      settings.includedCalendarIds === null ? null : JSON.stringify(settings.includedCalendarIds),
      settings.reminderTime,
      Number(settings.onboardingDone),
      settings.setupDate,
      settings.dismissedCheckInStart,
    ],
  );
}
