import type { Billing } from './billing';
import type { CalendarEventRef, DeviceCalendar, TimeRange } from './calendar';
import type { IsoDate } from './cycle';
import type { DeviceLocale } from './settings';

/** `denied` can be requested again; `blocked` can be changed only in system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type HealthAccess = 'unavailable' | 'granted' | 'notGranted';

type Unsubscribe = () => void;

type SqlValue = string | number | null;

export interface Database {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  withTransactionAsync: (task: () => Promise<void>) => Promise<void>;
}

export interface DatabaseFile {
  /** Resolves with the same connection until deleteDatabase is called. */
  openDatabase: () => Promise<Database>;
  deleteDatabase: () => Promise<void>;
}

export interface CalendarReader {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Lists only the calendars whose events can be read. */
  listCalendars: () => Promise<DeviceCalendar[]>;
  /** Lists the events that overlap range, without cancelled or malformed ones. */
  listEvents: (
    calendarIds: string[],
    range: TimeRange,
    timeZone: string,
  ) => Promise<CalendarEventRef[]>;
}

export interface HealthImport {
  getAccess: () => Promise<HealthAccess>;
  /** Resolves with true when menstruation records may be read. */
  requestPermission: () => Promise<boolean>;
  /** The dates are unordered, and several can belong to one period. */
  readPeriodDates: (timeZone: string) => Promise<IsoDate[]>;
  openSettings: () => void;
}

export interface ReminderNotification {
  id: string;
  fireAt: number;
  body: string;
  /** The day that a tap opens. */
  date: IsoDate;
}

/** channelName is the name under which Android's settings list the reminders. */
export interface NotificationScheduler {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: (channelName: string) => Promise<PermissionStatus>;
  listScheduled: () => Promise<ReminderNotification[]>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification: (notification: ReminderNotification, channelName: string) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearNotifications: () => Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: (date: IsoDate) => void) => Unsubscribe;
}

export interface DeviceSystem {
  appVersion: string;
  getTimeZone: () => string;
  getLocale: () => DeviceLocale;
  openSettings: () => void;
  playHaptic: () => void;
  subscribeToResume: (listener: () => void) => Unsubscribe;
  /** Also reports the link that launched the app. */
  subscribeToPrivacyLink: (listener: () => void) => Unsubscribe;
}

export interface Services {
  billing: Billing;
  calendar: CalendarReader;
  databaseFile: DatabaseFile;
  healthImport: HealthImport;
  notifications: NotificationScheduler;
  system: DeviceSystem;
}
