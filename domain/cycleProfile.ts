import type { CycleInput, CycleProfile } from '../types/cycle';

/** Returns the profile that results from saving input in Setup. */
export function applyCycleInput(profile: CycleProfile | null, input: CycleInput): CycleProfile {
  if (profile === null || input.cycleLength !== profile.cycleLength) {
    return {
      ...input,
      enteredCycleLength: input.cycleLength,
      confirmedCycleLengths: [],
      isLatestGapRecorded: false,
      postponement: null,
    };
  }
  if (input.lastPeriodStart !== profile.lastPeriodStart) {
    return { ...profile, ...input, isLatestGapRecorded: false, postponement: null };
  }
  if (input.periodLength !== profile.periodLength) {
    return { ...profile, ...input, postponement: null };
  }
  return { ...profile, ...input };
}
