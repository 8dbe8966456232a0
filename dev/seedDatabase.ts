import { DEFAULT_CYCLE_LENGTH, DEFAULT_PERIOD_LENGTH } from '../constants/cycle';
import { DEFAULT_SETTINGS } from '../constants/defaults';
import { saveCycleProfile } from '../database/cycleProfileRepository';
import { saveSettings } from '../database/settingsRepository';
import { applyCycleInput } from '../domain/cycleProfile';
import type { CycleProfile, IsoDate } from '../types/cycle';
import type { Database } from '../types/services';
import type { Settings } from '../types/settings';

/** Returns the profile that Setup saves for lastPeriodStart with its default lengths. */
export function createDefaultProfile(lastPeriodStart: IsoDate): CycleProfile {
  return applyCycleInput(null, {
    lastPeriodStart,
    cycleLength: DEFAULT_CYCLE_LENGTH,
    periodLength: DEFAULT_PERIOD_LENGTH,
    source: 'manual',
  });
}

/** Writes the rows of a user who completed Setup on settings.setupDate. */
export async function seedCompletedSetup(
  database: Database,
  profile: CycleProfile,
  settings: Partial<Settings>,
): Promise<void> {
  await saveCycleProfile(database, profile, Date.now());
  await saveSettings(database, { ...DEFAULT_SETTINGS, onboardingDone: true, ...settings });
}
