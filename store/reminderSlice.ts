import { shallow } from 'zustand/shallow';

import { addMark, removeMarks } from './markWrites';
import { selectLocalization, selectMarkMatches, selectProfile } from './selectors';
import type { AppState, ReminderActions, SliceContext } from './types';
import { createMark } from '../domain/importantMarks';
import { isTooLateToSchedule, planReminders } from '../domain/reminders';
import type { CalendarEventRef } from '../types/calendar';
import type { ReminderNotification } from '../types/services';
import { MINUTE_MS } from '../utils/isoDate';

/** Android's inexact alarms can fire this late, so a reminder that is due is not yet cancelled. */
const MAX_DELIVERY_DELAY_MS = 60 * MINUTE_MS;

function buildNotifications(state: AppState): ReminderNotification[] {
  const { getText, formatTitle } = selectLocalization(state);
  const { reminderTime } = state.settings;
  const clock = { reminderTime, now: Date.now() - MAX_DELIVERY_DELAY_MS, timeZone: state.timeZone };
  const reminders = planReminders(selectMarkMatches(state), selectProfile(state), clock);
  return reminders.map(({ id, fireAt, date, title, level }) => ({
    id,
    fireAt,
    date,
    body: getText('reminder.notification', {
      title: formatTitle(title),
      level: getText(`level.${level}`),
    }),
  }));
}

export function createReminderSlice(context: SliceContext): ReminderActions {
  const { services, getState, setState, enqueueTask, writeData } = context;
  const { notifications } = services;
  // A force-stop clears Android's alarms but leaves them listed, so the list is trusted only
  // after this process has scheduled every reminder once.
  let hasScheduledSinceLaunch = false;

  function getChannelName() {
    return selectLocalization(getState()).getText('reminder.channel');
  }

  function listEventMarks({ eventId, start }: CalendarEventRef) {
    return selectMarkMatches(getState())
      .filter(({ event }) => event.eventId === eventId && event.start === start)
      .map(({ mark }) => mark);
  }

  /** Returns null while the events are unknown, in which case no reminder may change. */
  async function getExpectedNotifications() {
    if (!getState().entitlement.premium || (await notifications.getPermission()) !== 'granted') {
      return [];
    }
    const { calendarStatus } = getState();
    const areEventsUnknown = calendarStatus === 'loading' || calendarStatus === 'failed';
    return areEventsUnknown ? null : buildNotifications(getState());
  }

  async function replaceNotifications(expectedNotifications: ReminderNotification[]) {
    const scheduledNotifications = await notifications.listScheduled();
    for (const scheduled of scheduledNotifications) {
      if (!expectedNotifications.some((expected) => shallow(scheduled, expected))) {
        await notifications.cancelNotification(scheduled.id);
      }
    }
    for (const expected of expectedNotifications) {
      const isScheduled =
        hasScheduledSinceLaunch &&
        scheduledNotifications.some((scheduled) => shallow(scheduled, expected));
      if (!isScheduled && !isTooLateToSchedule(expected.fireAt, Date.now())) {
        await notifications.scheduleNotification(expected, getChannelName());
      }
    }
    hasScheduledSinceLaunch = true;
  }

  async function reconcileReminders() {
    try {
      await enqueueTask(async () => {
        const expectedNotifications = await getExpectedNotifications();
        if (expectedNotifications !== null) {
          await replaceNotifications(expectedNotifications);
        }
      });
    } catch {
      getState().actions.showMessage('error.reminderFailed');
    }
  }

  async function requestNotificationPermission() {
    try {
      setState({ notificationPermission: await notifications.requestPermission(getChannelName()) });
    } catch {
      getState().actions.showMessage('error.permissionFailed');
    }
    await reconcileReminders();
  }

  return {
    reconcileReminders,
    requestNotificationPermission,

    async toggleImportant(event) {
      await writeData(async (database) => {
        const marks = listEventMarks(event);
        if (marks.length > 0) {
          await removeMarks(context, database, marks);
        } else {
          await addMark(context, database, createMark(event, Date.now(), getState().timeZone));
        }
      });

      const canPrompt = ['undetermined', 'denied'].includes(getState().notificationPermission);
      if (canPrompt && listEventMarks(event).length > 0) {
        await requestNotificationPermission();
      } else {
        await reconcileReminders();
      }
    },
  };
}
