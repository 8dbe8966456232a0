import { createStore } from 'zustand';

import { createBillingSlice } from './billingSlice';
import { createCalendarSlice } from './calendarSlice';
import { createCycleSlice } from './cycleSlice';
import { createFeedbackSlice } from './feedbackSlice';
import { EMPTY_USER_STATE, readDeviceState } from './initialState';
import { createLifecycleSlice } from './lifecycleSlice';
import { createNoticeSlice } from './noticeSlice';
import { createReminderSlice } from './reminderSlice';
import { createSettingsSlice } from './settingsSlice';
import { createSynchronizationSlice } from './synchronizationSlice';
import type { AppState, AppStore, SliceContext } from './types';
import type { Services } from '../types/services';
import { createSerialQueue } from '../utils/concurrency';

export function createAppStore(services: Services): AppStore {
  return createStore<AppState>((setState, getState) => {
    const enqueueTask = createSerialQueue();

    const writeData: SliceContext['writeData'] = (write) =>
      enqueueTask(async () => {
        if (getState().profile === null) {
          return false;
        }
        try {
          await write(await services.databaseFile.openDatabase());
          return true;
        } catch {
          getState().actions.showMessage('error.saveFailed');
          return false;
        }
      });

    const context: SliceContext = { services, getState, setState, enqueueTask, writeData };

    return {
      ...EMPTY_USER_STATE,
      ...readDeviceState(services.system),
      databaseStatus: 'loading',
      billingStatus: 'idle',
      notificationPermission: 'undetermined',
      healthAccess: 'unavailable',
      notice: null,
      actions: {
        ...createBillingSlice(context),
        ...createCalendarSlice(context),
        ...createCycleSlice(context),
        ...createFeedbackSlice(context),
        ...createLifecycleSlice(context),
        ...createNoticeSlice(context),
        ...createReminderSlice(context),
        ...createSettingsSlice(context),
        ...createSynchronizationSlice(context),
      },
    };
  });
}
