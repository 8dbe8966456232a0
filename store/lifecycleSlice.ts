import { EMPTY_USER_STATE } from './initialState';
import type { LifecycleActions, SliceContext, StoredState } from './types';
import { LOOK_BACK_DAYS } from '../constants/cycle';
import { loadCycleProfile } from '../database/cycleProfileRepository';
import { loadEntitlement } from '../database/entitlementRepository';
import { loadFeedback } from '../database/feedbackRepository';
import { loadForecastDays } from '../database/forecastDayRepository';
import { loadMarks } from '../database/importantMarkRepository';
import { eraseDatabase, migrateDatabase, NewerSchemaError } from '../database/schema';
import { loadSettings } from '../database/settingsRepository';
import type { IsoDate } from '../types/cycle';
import type { Database } from '../types/services';
import { addDays } from '../utils/isoDate';

async function loadStoredState(database: Database, today: IsoDate): Promise<StoredState> {
  // Westward travel can move today, and with it the first day of Look back, a day earlier.
  const firstStoredDate = addDays(today, -LOOK_BACK_DAYS - 1);
  const [profile, storedDays, feedback, marks, settings, entitlement] = await Promise.all([
    loadCycleProfile(database),
    loadForecastDays(database, firstStoredDate),
    loadFeedback(database),
    loadMarks(database),
    loadSettings(database),
    loadEntitlement(database),
  ]);
  return { profile, storedDays, feedback, marks, settings, entitlement };
}

export function createLifecycleSlice(context: SliceContext): LifecycleActions {
  const { services, getState, setState, enqueueTask } = context;

  async function loadDatabase() {
    try {
      const database = await services.databaseFile.openDatabase();
      await migrateDatabase(database);
      const storedState = await loadStoredState(database, getState().today);
      setState({ ...storedState, databaseStatus: 'ready' });
    } catch (error) {
      setState({
        databaseStatus: error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable',
      });
    }
  }

  async function runDeletion(deleteData: () => Promise<void>) {
    try {
      await enqueueTask(async () => {
        await deleteData();
        await services.notifications.clearNotifications();
      });
    } catch {
      getState().actions.showMessage('error.deleteFailed');
    }
  }

  return {
    loadDatabase: () => enqueueTask(loadDatabase),

    async reloadDatabase() {
      await enqueueTask(loadDatabase);
      if (getState().databaseStatus !== 'ready') {
        getState().actions.showMessage('databaseError.retryFailed');
      }
    },

    resetDatabase: () =>
      runDeletion(async () => {
        await services.databaseFile.deleteDatabase();
        await loadDatabase();
      }),

    deleteAllData: () =>
      runDeletion(async () => {
        await eraseDatabase(await services.databaseFile.openDatabase());
        setState({ ...EMPTY_USER_STATE, notice: null });
      }),
  };
}
