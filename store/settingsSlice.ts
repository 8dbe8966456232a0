import { applyOptimistically } from './applyOptimistically';
import { selectSelectedCalendarIds } from './selectors';
import type { SettingsActions, SliceContext } from './types';
import { saveSettings } from '../database/settingsRepository';
import { toggleCalendarId } from '../domain/calendarSelection';
import type { Settings } from '../types/settings';

export function createSettingsSlice(context: SliceContext): SettingsActions {
  const { getState, writeData } = context;

  /** getChanges runs on the queue, so it sees the result of every earlier change. */
  function writeSettings(getChanges: () => Partial<Settings>) {
    return writeData(async (database) => {
      const settings = { ...getState().settings, ...getChanges() };
      await applyOptimistically(context, 'settings', settings, () =>
        saveSettings(database, settings),
      );
    });
  }

  return {
    async updateSettings(changes) {
      await writeSettings(() => changes);
      await getState().actions.reconcileReminders();
    },

    async toggleCalendar(calendarId) {
      await writeSettings(() => ({
        includedCalendarIds: toggleCalendarId(selectSelectedCalendarIds(getState()), calendarId),
      }));
      await getState().actions.refreshCalendar();
    },
  };
}
