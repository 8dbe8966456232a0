import { DEFAULT_CYCLE_LENGTH } from '../../constants/cycle';
import { saveEntitlement } from '../../database/entitlementRepository';
import { saveFeedback } from '../../database/feedbackRepository';
import { insertMark } from '../../database/importantMarkRepository';
import { migrateDatabase } from '../../database/schema';
import { buildForecast } from '../../domain/forecast';
import { createMark } from '../../domain/importantMarks';
import type { CycleProfile, ForecastDay, IsoDate } from '../../types/cycle';
import type { Database } from '../../types/services';
import { addDays } from '../../utils/isoDate';
import type { Fakes } from '../fakes';
import { createDefaultProfile, seedCompletedSetup } from '../seedDatabase';
import type { Scenario } from './scenarios';

const MARKED_EVENT_IDS = ['Dentist', 'Quarterly presentation', 'Birthday dinner'];

function createProfile(cycleDay: number, isPostponed: boolean, today: IsoDate): CycleProfile {
  const profile = createDefaultProfile(addDays(today, 1 - cycleDay));
  const projectedStart = addDays(profile.lastPeriodStart, DEFAULT_CYCLE_LENGTH);
  return isPostponed
    ? { ...profile, postponement: { projectedStart, expectedStart: today } }
    : profile;
}

/** Leaves every fifth day unmarked, and marks every fourth day as a miss. */
async function seedFeedback(database: Database, days: ForecastDay[]): Promise<void> {
  for (const [index, { date, level, phase }] of days.entries()) {
    if (index % 5 !== 4) {
      const verdict = index % 4 === 0 ? 'miss' : 'hit';
      await saveFeedback(database, {
        date,
        levelShown: level,
        phaseShown: phase,
        verdict,
        markedAt: Date.now(),
      });
    }
  }
}

async function seedSubscription(
  database: Database,
  { billing, calendar, notifications }: Fakes,
): Promise<void> {
  notifications.permission.status = 'granted';
  await saveEntitlement(database, await billing.getEntitlement(), Date.now());
  for (const event of calendar.events.filter(({ eventId }) => MARKED_EVENT_IDS.includes(eventId))) {
    await insertMark(database, createMark(event, Date.now(), 'UTC'));
  }
}

export async function seedScenario(
  scenario: Scenario,
  database: Database,
  fakes: Fakes,
  today: IsoDate,
): Promise<void> {
  const { cycleDay, isPostponed = false, elapsedDayCount = 0 } = scenario;
  await migrateDatabase(database);

  if (cycleDay !== undefined) {
    const profile = createProfile(cycleDay, isPostponed, today);
    const setupDate = addDays(today, -elapsedDayCount);
    fakes.calendar.permission.status = 'granted';
    await seedCompletedSetup(database, profile, { setupDate, ...scenario.settings });
    if (scenario.hasFeedback) {
      await seedFeedback(database, buildForecast(profile, setupDate, elapsedDayCount));
    }
  }
  if (scenario.subscription) {
    fakes.billing.startSubscription(scenario.subscription);
    await seedSubscription(database, fakes);
  }
  if (scenario.sql) {
    await database.execAsync(scenario.sql);
  }
  scenario.configureFakes?.(fakes);
}
