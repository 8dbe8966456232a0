import { loadCycleProfile, saveCycleProfile } from './cycleProfileRepository';
import { MIGRATIONS } from './migrations';
import { migrateDatabase } from './schema';
import { createTestDatabaseFile } from '../tests/helpers/database';
import { createProfile } from '../tests/helpers/factories';

const profile = createProfile({
  confirmedCycleLengths: [27, 29],
  isLatestGapRecorded: true,
  postponement: { projectedStart: '2027-02-01', expectedStart: '2027-02-03' },
});

let database;

beforeEach(async () => {
  database = await (await createTestDatabaseFile()).openDatabase();
  await migrateDatabase(database);
  await saveCycleProfile(database, profile, 0);
});

it('keeps the data when a new migration is applied', async () => {
  await migrateDatabase(database, [...MIGRATIONS, 'ALTER TABLE cycle_profile ADD note TEXT']);

  expect(await loadCycleProfile(database)).toEqual(profile);
});

it('rolls back a migration that throws halfway', async () => {
  const migrations = [...MIGRATIONS, 'DELETE FROM cycle_profile; SELECT * FROM missing_table'];
  await expect(migrateDatabase(database, migrations)).rejects.toThrow('missing_table');

  await migrateDatabase(database);

  expect(await loadCycleProfile(database)).toEqual(profile);
});
