// Every designed state of the app, as a scenario and the steps that reach the state from it.
// A step is a translation key to press, `#testId` to press, or a function of the page.

const scrollDown = (distance) => async (page) => {
  await page.mouse.move(160, 400);
  for (let offset = 0; offset < distance; offset += 500) {
    await page.mouse.wheel(0, Math.min(500, distance - offset));
    await page.waitForTimeout(250);
  }
};

const pickDay = (dayOfMonth) => (page) =>
  page
    .getByRole('radio')
    .filter({ hasText: new RegExp(`^${dayOfMonth}$`) })
    .click();

const stepField = (fieldIndex, direction, stepCount) => (page) =>
  page
    .getByRole('slider')
    .nth(fieldIndex)
    .locator(`xpath=${direction === 'up' ? 'following' : 'preceding'}-sibling::button`)
    .click({ clickCount: stepCount });

const SETUP = 'welcome.start';
const SETTINGS = 'settings.title';
const LOOK_BACK = 'lookBack.title';
const PAYWALL = [SETTINGS, 'subscription.title'];
const TODAY = '#overview-2027-01-12';
const THURSDAY = '#overview-2027-01-14';

export const SCREEN_STATES = {
  welcome: ['welcome'],

  'setup-empty': ['welcome', SETUP],
  'setup-valid': ['welcome', SETUP, pickDay(9)],
  'setup-future-date': ['welcome', SETUP, pickDay(13)],
  'setup-old-date': ['welcome', SETUP, ...Array(6).fill('datePicker.previousMonth'), pickDay(1)],
  'setup-period-lowered': ['welcome', SETUP, pickDay(9), stepField(0, 'down', 7)],
  'setup-period-too-long': ['welcome', SETUP, stepField(0, 'down', 7), stepField(1, 'up', 1)],
  'setup-importing': ['import-slow', SETUP, 'setup.import'],
  'setup-imported': ['welcome', SETUP, 'setup.import'],
  'setup-date-only': ['import-one-record', SETUP, 'setup.import'],
  'setup-no-records': ['import-empty', SETUP, 'setup.import'],
  'setup-no-provider': ['import-no-provider', SETUP],
  'setup-editing': ['forecast', SETTINGS, 'settings.editCycle'],
  'setup-save-failed': ['save-failed', SETUP, pickDay(9), 'common.save'],

  'forecast-normal': ['forecast'],
  'forecast-good': ['level-good'],
  'forecast-sensitive': ['level-sensitive'],
  'forecast-rest': ['level-rest'],
  'forecast-scrolled': ['premium', scrollDown(1250)],
  'forecast-end': ['forecast', scrollDown(3000)],
  'forecast-not-asked': ['calendar-not-asked'],
  'forecast-denied': ['calendar-denied'],
  'forecast-blocked': ['calendar-blocked'],
  'forecast-no-calendars': ['no-calendars-selected'],
  'forecast-read-failed': ['calendar-failed'],
  'forecast-no-events': ['no-events'],
  'forecast-busy': ['dense-calendar', scrollDown(400)],
  'forecast-long-titles': ['long-titles', scrollDown(360)],
  'forecast-90-days': ['premium', scrollDown(6000)],
  'forecast-check-in': ['check-in'],
  'forecast-check-in-banner': ['check-in-no-calendar'],
  'forecast-check-in-date': ['check-in', 'checkIn.anotherDay'],
  'forecast-check-in-undo': ['period-overdue', 'checkIn.today'],
  'forecast-late': ['period-overdue'],

  'day-free': ['forecast', THURSDAY],
  'day-today': ['no-events', TODAY],
  'day-ovulation': ['level-good', THURSDAY],
  'day-no-access': ['calendar-denied', THURSDAY],
  'day-many-events': ['premium', '#overview-2027-01-19'],
  'day-many-events-tips': ['premium', '#overview-2027-01-19', scrollDown(1000)],
  'day-long-titles': ['long-titles', THURSDAY, scrollDown(160)],
  'day-reminder-set': ['premium', THURSDAY],
  'day-reminder-passed': ['premium', TODAY],
  'day-reminders-off': ['reminders-off', THURSDAY],
  'day-reminders-paused': ['lapsed', THURSDAY],
  'day-past-unmarked': ['feedback-history', LOOK_BACK, '#past-day-2027-01-11'],
  'day-past-hit': ['feedback-history', LOOK_BACK, '#past-day-2027-01-09'],
  'day-past-miss': ['feedback-history', LOOK_BACK, '#past-day-2027-01-08'],

  'look-back-empty': ['forecast', LOOK_BACK],
  'look-back-no-marks': ['feedback-unmarked', LOOK_BACK],
  'look-back-60-days': ['feedback-history', LOOK_BACK],

  'paywall-loading': ['slow-plans', ...PAYWALL],
  'paywall-plans': ['forecast', ...PAYWALL],
  'paywall-unavailable': ['store-unavailable', ...PAYWALL],
  'paywall-purchasing': ['slow-purchase', ...PAYWALL, 'paywall.startTrial'],
  'paywall-success': ['forecast', ...PAYWALL, 'paywall.startTrial'],
  'paywall-nothing-to-restore': ['forecast', ...PAYWALL, 'paywall.restore'],
  'paywall-already-premium': ['premium', ...PAYWALL],

  'settings-free': ['forecast', SETTINGS],
  'settings-trial': ['trial', SETTINGS],
  'settings-paid': ['premium', SETTINGS, scrollDown(500)],
  'settings-calendars': ['forecast', SETTINGS, 'calendars.title'],
  'settings-calendars-no-access': ['calendar-blocked', SETTINGS, 'calendars.title'],
  'settings-time': ['forecast', SETTINGS, 'settings.reminderTime'],
  'settings-language': ['forecast', SETTINGS, 'language.title'],
  'settings-delete': ['forecast', SETTINGS, 'deleteData.action'],
  'settings-about': ['forecast', SETTINGS, 'about.title'],
  'settings-about-end': ['forecast', SETTINGS, 'about.title', scrollDown(2000)],

  'app-database-unreadable': ['database-unreadable'],
  'app-database-newer': ['database-newer'],
  'app-unexpected-error': ['unexpected-error'],
};
