import { storeElapsedDays } from './elapsedDays';
import { readDeviceState } from './initialState';
import type { SliceContext, SynchronizationActions } from './types';
import { createRequestSequence } from '../utils/concurrency';

export function createSynchronizationSlice(context: SliceContext): SynchronizationActions {
  const { services, getState, setState, writeData } = context;
  const beginPermissionRequest = createRequestSequence();

  async function refreshPermissions() {
    const isLatest = beginPermissionRequest();
    // A check that fails keeps the last known status until the next synchronization.
    const [notificationPermission, healthAccess] = await Promise.all([
      services.notifications.getPermission().catch(() => getState().notificationPermission),
      services.healthImport.getAccess().catch(() => getState().healthAccess),
    ]);
    if (isLatest()) {
      setState({ notificationPermission, healthAccess });
    }
  }

  async function synchronizeState() {
    const { actions, timeZone } = getState();
    const deviceState = readDeviceState(services.system);
    if (deviceState.timeZone !== timeZone) {
      // The loaded all-day events begin at midnight in the previous zone.
      setState({ calendarStatus: 'loading', events: [] });
    }
    setState(deviceState);
    await Promise.all([
      writeData((database) => storeElapsedDays(context, database)),
      refreshPermissions(),
      actions.refreshCalendar(),
      actions.refreshEntitlement(),
    ]);
  }

  return {
    synchronizeState,

    async updateClock() {
      const { now, today, timeZone } = readDeviceState(services.system);
      if (today === getState().today && timeZone === getState().timeZone) {
        setState({ now });
      } else {
        await synchronizeState();
      }
    },
  };
}
