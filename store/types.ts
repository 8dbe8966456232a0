import type { StoreApi } from 'zustand';

import type { CycleEstimate } from '../domain/periodImport';
import type { Entitlement, PlanId, Plans } from '../types/billing';
import type { CalendarEventRef, DeviceCalendar, ImportantMark } from '../types/calendar';
import type {
  CycleInput,
  CycleProfile,
  ForecastDay,
  ForecastFeedback,
  IsoDate,
  Verdict,
} from '../types/cycle';
import type { Database, HealthAccess, PermissionStatus, Services } from '../types/services';
import type { DeviceLocale, Settings } from '../types/settings';
import type { EnqueueTask } from '../utils/concurrency';
import type { TextKey } from '../utils/translation';

export interface DeviceState {
  /** Advances once a minute. */
  now: number;
  today: IsoDate;
  timeZone: string;
  deviceLocale: DeviceLocale;
}

/** The contents of the database. */
export interface StoredState {
  profile: CycleProfile | null;
  storedDays: ForecastDay[];
  feedback: ForecastFeedback[];
  marks: ImportantMark[];
  settings: Settings;
  entitlement: Entitlement;
}

export interface CalendarState {
  /** The outcome of the last read, or the permission status that prevented it. */
  calendarStatus: 'loading' | 'loaded' | 'failed' | Exclude<PermissionStatus, 'granted'>;
  calendars: DeviceCalendar[];
  events: CalendarEventRef[];
}

export type Notice =
  | { kind: 'message'; textKey: TextKey }
  | { kind: 'checkIn'; previousProfile: CycleProfile; profile: CycleProfile };

interface SessionState {
  databaseStatus: 'loading' | 'ready' | 'unreadable' | 'newerSchema';
  billingStatus: 'idle' | 'purchasing' | 'restoring' | 'nothingToRestore' | 'failed';
  notificationPermission: PermissionStatus;
  healthAccess: HealthAccess;
  /** The content of the snackbar. */
  notice: Notice | null;
}

export interface LifecycleActions {
  loadDatabase: () => Promise<void>;
  /** Loads again after a failure, and shows a message when that fails too. */
  reloadDatabase: () => Promise<void>;
  /** Replaces a database that cannot be opened with an empty one. */
  resetDatabase: () => Promise<void>;
  deleteAllData: () => Promise<void>;
}

export interface SynchronizationActions {
  synchronizeState: () => Promise<void>;
  /** Advances now, and synchronizes when the date or the time zone has changed. */
  updateClock: () => Promise<void>;
}

export interface CycleActions {
  /** Rejects when the write fails. */
  saveCycle: (input: CycleInput) => Promise<void>;
  /** Resolves with null when Health Connect refuses, fails or has no record. */
  importCycle: () => Promise<CycleEstimate | null>;
  /** Resolves with false when the write fails. */
  confirmPeriod: (date: IsoDate) => Promise<boolean>;
  postponePeriod: () => Promise<boolean>;
  restoreProfile: (profile: CycleProfile) => Promise<void>;
}

export interface FeedbackActions {
  saveVerdict: (day: ForecastDay, verdict: Verdict) => Promise<void>;
}

export interface CalendarActions {
  refreshCalendar: () => Promise<void>;
  /** Shows the system prompt, or opens system settings once the system no longer prompts. */
  requestCalendarAccess: () => Promise<void>;
}

export interface ReminderActions {
  toggleImportant: (event: CalendarEventRef) => Promise<void>;
  requestNotificationPermission: () => Promise<void>;
  reconcileReminders: () => Promise<void>;
}

export interface BillingActions {
  refreshEntitlement: () => Promise<void>;
  /** Rejects when the store is slow, unreachable or refuses. */
  loadPlans: () => Promise<Plans>;
  purchasePlan: (plan: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Forgets the outcome of a finished purchase or restore. */
  clearBillingOutcome: () => void;
  manageSubscription: () => Promise<void>;
}

export interface SettingsActions {
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  toggleCalendar: (calendarId: string) => Promise<void>;
}

export interface NoticeActions {
  showMessage: (textKey: TextKey) => void;
  dismissNotice: () => void;
}

export type Actions = LifecycleActions &
  SynchronizationActions &
  CycleActions &
  FeedbackActions &
  CalendarActions &
  ReminderActions &
  BillingActions &
  SettingsActions &
  NoticeActions;

export interface AppState extends DeviceState, StoredState, CalendarState, SessionState {
  actions: Actions;
}

export type AppStore = StoreApi<AppState>;

export interface SliceContext extends Pick<AppStore, 'getState' | 'setState'> {
  services: Services;
  /** The serial queue shared by database writes, reconciliation and deletion. */
  enqueueTask: EnqueueTask;
  /**
   * Runs write on the queue, unless the data was deleted meanwhile. A failure is shown in the
   * snackbar. Resolves with true when write completed.
   */
  writeData: (write: (database: Database) => Promise<void>) => Promise<boolean>;
}
