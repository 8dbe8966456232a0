import { createPermissionFake, type PermissionFake } from './permission.fake';
import type { IsoDate } from '../types/cycle';
import type { NotificationScheduler, ReminderNotification } from '../types/services';

export interface NotificationsFake
  extends NotificationScheduler, Pick<PermissionFake, 'permission'> {
  scheduled: ReminderNotification[];
  /** A tap before the app subscribes is delivered on subscription, as on a cold start. */
  tapNotification: (date: IsoDate) => void;
}

export function createNotificationsFake(): NotificationsFake {
  let tapListener: ((date: IsoDate) => void) | null = null;
  let launchDate: IsoDate | null = null;

  function setScheduled(notifications: ReminderNotification[]): Promise<void> {
    fake.scheduled = notifications;
    return Promise.resolve();
  }

  function listOthers(id: string): ReminderNotification[] {
    return fake.scheduled.filter((notification) => notification.id !== id);
  }

  const fake: NotificationsFake = {
    ...createPermissionFake(),
    scheduled: [],
    listScheduled: () => Promise.resolve(fake.scheduled),
    scheduleNotification: (notification) =>
      setScheduled([...listOthers(notification.id), notification]),
    cancelNotification: (id) => setScheduled(listOthers(id)),
    clearNotifications: () => setScheduled([]),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchDate !== null) {
        listener(launchDate);
        launchDate = null;
      }
      return () => {
        tapListener = null;
      };
    },
    tapNotification(date) {
      if (tapListener) {
        tapListener(date);
      } else {
        launchDate = date;
      }
    },
  };
  return fake;
}
