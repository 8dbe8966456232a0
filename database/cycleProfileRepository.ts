import type { CycleProfile, IsoDate } from '../types/cycle';
import type { Database } from '../types/services';

interface CycleProfileRow {
  last_period_start: IsoDate;
  cycle_length: number;
  period_length: number;
  source: CycleProfile['source'];
  entered_cycle_length: number;
  confirmed_cycle_lengths: string;
  is_latest_gap_recorded: number;
  projected_start: IsoDate | null;
  expected_start: IsoDate | null;
}

export async function loadCycleProfile(database: Database): Promise<CycleProfile | null> {
  const [row] = await database.getAllAsync<CycleProfileRow>('SELECT * FROM cycle_profile', []);
  if (row === undefined) {
    return null;
  }
  return {
    lastPeriodStart: row.last_period_start,
    cycleLength: row.cycle_length,
    periodLength: row.period_length,
    source: row.source,
    enteredCycleLength: row.entered_cycle_length,
    confirmedCycleLengths: JSON.parse(row.confirmed_cycle_lengths) as number[],
    isLatestGapRecorded: row.is_latest_gap_recorded === 1,
    postponement:
      row.projected_start !== null && row.expected_start !== null
        ? { projectedStart: row.projected_start, expectedStart: row.expected_start }
        : null,
  };
}

export async function saveCycleProfile(
  database: Database,
  profile: CycleProfile,
  updatedAt: number,
): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO cycle_profile (
       id, version, last_period_start, cycle_length, period_length, source, entered_cycle_length,
       confirmed_cycle_lengths, is_latest_gap_recorded, projected_start, expected_start, updated_at
     ) VALUES (
       1, COALESCE((SELECT version FROM cycle_profile), 0) + 1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?
     )`,
    [
      profile.lastPeriodStart,
      profile.cycleLength,
      profile.periodLength,
      profile.source,
      profile.enteredCycleLength,
      JSON.stringify(profile.confirmedCycleLengths),
      Number(profile.isLatestGapRecorded),
      profile.postponement?.projectedStart ?? null,
      profile.postponement?.expectedStart ?? null,
      updatedAt,
    ],
  );
}
