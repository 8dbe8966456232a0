import { removeMarks } from './markWrites';
import { readCalendar } from './readCalendar';
import type { CalendarActions, SliceContext } from './types';
import { createRequestSequence } from '../utils/concurrency';

export function createCalendarSlice(context: SliceContext): CalendarActions {
  const { services, getState, setState, writeData } = context;
  const beginRequest = createRequestSequence();

  async function refreshCalendar() {
    if (getState().profile === null) {
      return;
    }
    const isLatest = beginRequest();
    const { orphanedMarks, ...calendarState } = await readCalendar(services.calendar, getState());
    if (!isLatest() || getState().profile === null) {
      return;
    }

    setState(calendarState);
    if (orphanedMarks.length > 0) {
      await writeData((database) => removeMarks(context, database, orphanedMarks));
    }
    await getState().actions.reconcileReminders();
  }

  return {
    refreshCalendar,

    async requestCalendarAccess() {
      if (getState().calendarStatus === 'blocked') {
        services.system.openSettings();
        return;
      }
      try {
        await services.calendar.requestPermission();
      } catch {
        getState().actions.showMessage('error.permissionFailed');
      }
      await refreshCalendar();
    },
  };
}
