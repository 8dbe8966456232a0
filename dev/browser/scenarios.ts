import type { CalendarEventRef } from '../../types/calendar';
import type { Settings } from '../../types/settings';
import type { Fakes } from '../fakes';
import { listDenseEvents, listOneOffEvents, type SampleContext } from '../sampleCalendar';

export interface Scenario {
  /** Today's day in a 28-day cycle. Without it, Setup has not been completed. */
  cycleDay?: number;
  /** The user answered "Not yet" yesterday. */
  isPostponed?: boolean;
  elapsedDayCount?: number;
  hasFeedback?: boolean;
  /** Also marks three events Important. */
  subscription?: 'yearly' | 'trial' | 'free';
  settings?: Partial<Settings>;
  listEvents?: (context: SampleContext) => CalendarEventRef[];
  configureFakes?: (fakes: Fakes) => void;
  /** Runs after seeding, to damage the database. */
  sql?: string;
}

export const SCENARIOS: Record<string, Scenario> = {
  welcome: {},
  forecast: { cycleDay: 22 },
  'level-good': { cycleDay: 11 },
  'level-sensitive': { cycleDay: 25 },
  'level-rest': { cycleDay: 1 },
  'check-in': { cycleDay: 29 },
  'check-in-no-calendar': {
    cycleDay: 29,
    configureFakes: ({ calendar }) => (calendar.permission.status = 'undetermined'),
  },
  'period-overdue': { cycleDay: 37, isPostponed: true },

  'calendar-not-asked': {
    cycleDay: 11,
    configureFakes: ({ calendar }) => (calendar.permission.status = 'undetermined'),
  },
  'calendar-denied': {
    cycleDay: 22,
    configureFakes: ({ calendar }) => (calendar.permission.status = 'denied'),
  },
  'calendar-blocked': {
    cycleDay: 22,
    configureFakes: ({ calendar }) => (calendar.permission.status = 'blocked'),
  },
  'calendar-failed': {
    cycleDay: 22,
    configureFakes: ({ calendar }) => (calendar.isFailing = true),
  },
  'no-calendars-selected': { cycleDay: 22, settings: { includedCalendarIds: [] } },
  'no-events': { cycleDay: 23, listEvents: () => [] },
  'dense-calendar': { cycleDay: 22, listEvents: (context) => listDenseEvents(900, context) },
  'long-titles': {
    cycleDay: 22,
    listEvents: (context) => listOneOffEvents('unusualTitles', context),
  },

  premium: { cycleDay: 22, subscription: 'yearly', elapsedDayCount: 60 },
  trial: { cycleDay: 22, subscription: 'trial' },
  lapsed: { cycleDay: 22, subscription: 'free' },
  'reminders-off': {
    cycleDay: 22,
    subscription: 'yearly',
    configureFakes: ({ notifications }) => (notifications.permission.status = 'blocked'),
  },
  'store-unavailable': {
    cycleDay: 22,
    configureFakes: ({ billing }) => (billing.isOffline = true),
  },
  'slow-plans': {
    cycleDay: 22,
    configureFakes: ({ billing }) => (billing.getPlans = createPendingPromise),
  },
  'slow-purchase': {
    cycleDay: 22,
    configureFakes: ({ billing }) => (billing.purchase = createPendingPromise),
  },

  'feedback-history': { cycleDay: 8, elapsedDayCount: 60, hasFeedback: true },
  'feedback-unmarked': { cycleDay: 8, elapsedDayCount: 3 },

  'import-slow': { configureFakes: ({ healthImport }) => (healthImport.delayMs = 10_000) },
  'import-one-record': { configureFakes: ({ healthImport }) => healthImport.periodDates.splice(1) },
  'import-empty': { configureFakes: ({ healthImport }) => (healthImport.periodDates = []) },
  'import-denied': { configureFakes: ({ healthImport }) => (healthImport.shouldDeny = true) },
  'import-no-provider': {
    configureFakes: ({ healthImport }) => (healthImport.access = 'unavailable'),
  },

  'save-failed': { sql: 'PRAGMA query_only = ON' },
  'database-unreadable': { sql: 'DROP TABLE settings' },
  'database-newer': { sql: 'PRAGMA user_version = 99' },
  'unexpected-error': {
    cycleDay: 22,
    sql: "UPDATE cycle_profile SET last_period_start = 'invalid'",
  },
};

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}
