import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: 'reminder-1',
  fireAt: 1_801_000_000_000,
  body: 'Tomorrow',
  date: '2027-01-28',
};

const scheduler = createNotificationScheduler();

beforeEach(() => jest.clearAllMocks());

it('schedules with a typed date trigger under the reminder’s id', async () => {
  await scheduler.scheduleNotification(REMINDER, 'Reminders');

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'reminder-1',
    trigger: { type: 'date', date: 1_801_000_000_000, channelId: 'reminders' },
  });
});

it('reads a reminder back when its trigger has become an interval', async () => {
  await scheduler.scheduleNotification(REMINDER, 'Reminders');
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { seconds: 60 } },
  ]);

  expect(await scheduler.listScheduled()).toEqual([REMINDER]);
});

it.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false, granted: true }, 'blocked'],
])('reports the permission %j as %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await scheduler.getPermission()).toBe(expectedStatus);
});

it('clears delivered notifications along with scheduled ones', async () => {
  await scheduler.clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the launching tap once when it also arrives as an event', () => {
  const response = {
    notification: { request: { identifier: 'reminder-1', content: { data: REMINDER } } },
  };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  scheduler.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([['2027-01-28']]);
});

if (Platform.OS === 'android') {
  it('creates the channel before prompting', async () => {
    await scheduler.requestPermission('Reminders');

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });

  it('reports a disabled channel as blocked', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });

    expect(await scheduler.getPermission()).toBe('blocked');
  });
}
