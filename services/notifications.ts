import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { convertPermissionResponse } from './permissionResponse';
import type { IsoDate } from '../types/cycle';
import type {
  NotificationScheduler,
  PermissionStatus,
  ReminderNotification,
} from '../types/services';

const CHANNEL_ID = 'reminders';
const NOTIFICATION_TITLE = 'Hiyori';

/** fireAt is kept in the content because iOS reads a date trigger back as an interval. */
type ReminderData = Pick<ReminderNotification, 'date' | 'fireAt'>;

function convertRequest(request: Notifications.NotificationRequest): ReminderNotification {
  const { date, fireAt } = request.content.data as ReminderData;
  return { id: request.identifier, body: request.content.body ?? '', date, fireAt };
}

async function registerChannel(channelName: string): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PermissionStatus> {
  const status = convertPermissionResponse(await Notifications.getPermissionsAsync());
  return status === 'granted' && (await isChannelBlocked()) ? 'blocked' : status;
}

function subscribeToTaps(listener: (date: IsoDate) => void): () => void {
  // The tap that launched the app can arrive both as the last response and as an event.
  let lastTapKey: string | null = null;
  const handleResponse = (response: Notifications.NotificationResponse) => {
    const { id, fireAt, date } = convertRequest(response.notification.request);
    const tapKey = `${id}/${fireAt}`;
    Notifications.clearLastNotificationResponse();
    if (tapKey !== lastTapKey) {
      lastTapKey = tapKey;
      listener(date);
    }
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission,
    subscribeToTaps,
    async requestPermission(channelName) {
      // Android 13 shows no prompt before a channel exists.
      await registerChannel(channelName);
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermission();
    },
    async listScheduled() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(convertRequest);
    },
    async scheduleNotification({ id, body, date, fireAt }, channelName) {
      await registerChannel(channelName);
      const data: ReminderData = { date, fireAt };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: NOTIFICATION_TITLE, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
