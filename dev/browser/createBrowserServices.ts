import { InteractionManager } from 'react-native';

import { createDatabaseFile } from '../../services/databaseFile';
import { createDeviceSystem } from '../../services/system';
import type { DeviceSystem } from '../../types/services';
import { addDays } from '../../utils/isoDate';
import { getLocalDate } from '../../utils/timeZone';
import { createFakes, type Fakes } from '../fakes';
import { addResumeTrigger } from '../resumeTrigger';
import {
  listDenseEvents,
  listSampleCalendars,
  listSampleEvents,
  type SampleContext,
} from '../sampleCalendar';
import { emulatePhoneWindow } from './phoneWindow';
import { SCENARIOS, type Scenario } from './scenarios';
import { seedScenario } from './seedScenario';

/** A native read never answers within the frame that requested it. */
const CALENDAR_LATENCY_MS = 30;
const LIST_BATCH_DEADLINE_MS = 16;
const PERIOD_DAY_OFFSETS = [-3, -32, -62, -90, -120];

function reportExternalScreen(screenName: string): void {
  window.alert(`A phone would now open ${screenName}.`);
}

function createBrowserSystem(): DeviceSystem {
  const system = createDeviceSystem();
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    ...system,
    getLocale: () => ({ ...system.getLocale(), uses24HourClock: !hour12 }),
    openSettings: () => reportExternalScreen('system settings'),
  };
}

function createSampleFakes(
  scenario: Scenario | undefined,
  eventCount: number,
  context: SampleContext,
): Fakes {
  const fakes = createFakes();
  const { billing, calendar, healthImport } = fakes;
  calendar.delayMs = CALENDAR_LATENCY_MS;
  calendar.calendars = listSampleCalendars(context);
  if (eventCount > 0) {
    calendar.permission.status = 'granted';
    calendar.events = listDenseEvents(eventCount, context);
  } else {
    calendar.events = (scenario?.listEvents ?? listSampleEvents)(context);
  }
  healthImport.periodDates = PERIOD_DAY_OFFSETS.map((dayOffset) =>
    addDays(context.today, dayOffset),
  );
  healthImport.openSettings = () => reportExternalScreen('Health Connect');
  billing.openManage = () => Promise.resolve(reportExternalScreen('the store’s subscriptions'));
  return fakes;
}

export type BrowserServices = Awaited<ReturnType<typeof createBrowserServices>>;

/** Reads the URL parameters `scenario`, `eventCount` and `fontScale`. */
export async function createBrowserServices(parameters: URLSearchParams) {
  const scenarioName = parameters.get('scenario');
  const scenario = SCENARIOS[scenarioName ?? ''];
  if (scenarioName !== null && scenario === undefined) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenarioName}`,
    );
  }

  const system = addResumeTrigger(createBrowserSystem());
  const timeZone = system.getTimeZone();
  const today = getLocalDate(Date.now(), timeZone);
  const language = navigator.language.startsWith('ja') ? 'ja' : 'en';
  const fakes = createSampleFakes(scenario, Number(parameters.get('eventCount')), {
    today,
    timeZone,
    language,
  });
  const databaseFile = createDatabaseFile(scenario ? ':memory:' : 'hiyori.db');
  if (scenario) {
    await seedScenario(scenario, await databaseFile.openDatabase(), fakes, today);
  }
  emulatePhoneWindow(Number(parameters.get('fontScale') ?? 1));

  // A deadline makes react-native-web render list batches on timers, as a phone does. Without one
  // it waits for idle callbacks, which headless Chromium can withhold indefinitely.
  InteractionManager.setDeadline(LIST_BATCH_DEADLINE_MS);

  return { ...fakes, databaseFile, system };
}
