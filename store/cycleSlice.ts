import { storeElapsedDays } from './elapsedDays';
import { selectProfile } from './selectors';
import type { CycleActions, SliceContext } from './types';
import { saveCycleProfile } from '../database/cycleProfileRepository';
import { saveSettings } from '../database/settingsRepository';
import { applyCycleInput } from '../domain/cycleProfile';
import { confirmPeriodStart, postponePeriodStart } from '../domain/periodCheckIn';
import { estimateCycle } from '../domain/periodImport';
import type { CycleProfile } from '../types/cycle';
import type { Database } from '../types/services';

export function createCycleSlice(context: SliceContext): CycleActions {
  const { services, getState, setState, enqueueTask, writeData } = context;

  async function completeOnboarding(database: Database, profile: CycleProfile) {
    const settings = { ...getState().settings, onboardingDone: true, setupDate: getState().today };
    await database.withTransactionAsync(async () => {
      await saveCycleProfile(database, profile, Date.now());
      await saveSettings(database, settings);
    });
    setState({ profile, settings });
  }

  async function replaceProfile(database: Database, profile: CycleProfile) {
    await storeElapsedDays(context, database);
    await saveCycleProfile(database, profile, Date.now());
    // An Undo that is still on screen refers to an earlier profile.
    setState({ profile, notice: null });
  }

  async function answerCheckIn(applyAnswer: (profile: CycleProfile) => CycleProfile) {
    const isSaved = await writeData(async (database) => {
      const previousProfile = selectProfile(getState());
      const profile = applyAnswer(previousProfile);
      await replaceProfile(database, profile);
      setState({ notice: { kind: 'checkIn', previousProfile, profile } });
    });
    void getState().actions.reconcileReminders();
    return isSaved;
  }

  return {
    async saveCycle(input) {
      await enqueueTask(async () => {
        const { profile } = getState();
        const saveProfile = profile === null ? completeOnboarding : replaceProfile;
        await saveProfile(
          await services.databaseFile.openDatabase(),
          applyCycleInput(profile, input),
        );
      });
      void getState().actions.reconcileReminders();
    },

    async importCycle() {
      try {
        if (!(await services.healthImport.requestPermission())) {
          return null;
        }
        setState({ healthAccess: 'granted' });
        const periodDates = await services.healthImport.readPeriodDates(getState().timeZone);
        return estimateCycle(periodDates, getState().today);
      } catch {
        // Setup answers a failed read as it does an empty one, by asking for manual entry.
        return null;
      }
    },

    confirmPeriod: (date) => answerCheckIn((profile) => confirmPeriodStart(profile, date)),

    postponePeriod: () =>
      answerCheckIn((profile) => postponePeriodStart(profile, getState().today)),

    async restoreProfile(profile) {
      await writeData((database) => replaceProfile(database, profile));
      await getState().actions.reconcileReminders();
    },
  };
}
