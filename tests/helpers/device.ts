import { createTestDatabaseFile } from './database';
import { createCalendar, createProfile, parseTime, TOKYO } from './factories';
import { migrateDatabase } from '../../database/schema';
import { createFakes } from '../../dev/fakes';
import { addResumeTrigger } from '../../dev/resumeTrigger';
import { seedCompletedSetup } from '../../dev/seedDatabase';
import { getLocalDate } from '../../utils/timeZone';

function createSystemFake(timeZone, locale) {
  return addResumeTrigger({
    appVersion: '1.2.3',
    getTimeZone: jest.fn(() => timeZone),
    getLocale: jest.fn(() => ({
      languageTags: ['en-US'],
      uses24HourClock: false,
      firstWeekday: 0,
      ...locale,
    })),
    openSettings: jest.fn(),
    playHaptic: jest.fn(),
    subscribeToResume: () => () => undefined,
    subscribeToPrivacyLink: jest.fn(() => () => undefined),
  });
}

/**
 * Returns the app's services on a phone that has completed Setup and granted calendar access.
 * `profile: null` gives a fresh install.
 */
export async function createDevice({
  now = '2027-01-26T10:00',
  timeZone = TOKYO,
  locale = {},
  profile = createProfile(),
  settings = {},
  calendars = [createCalendar('1'), createCalendar('2')],
  calendarPermission = 'granted',
  events = [],
  subscription = 'free',
} = {}) {
  jest.useRealTimers();
  const databaseFile = await createTestDatabaseFile();
  jest.useFakeTimers({ now: parseTime(now) });

  const database = await databaseFile.openDatabase();
  await migrateDatabase(database);
  if (profile) {
    await seedCompletedSetup(database, profile, {
      setupDate: getLocalDate(Date.now(), timeZone),
      ...settings,
    });
  }

  const fakes = createFakes();
  Object.assign(fakes.calendar, { calendars, events });
  fakes.calendar.permission.status = calendarPermission;
  fakes.billing.startSubscription(subscription);
  return { ...fakes, databaseFile, system: createSystemFake(timeZone, locale) };
}
