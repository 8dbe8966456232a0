import { MIGRATIONS } from './migrations';
import type { Database } from '../types/services';

/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {}

/** Configures the connection and applies each pending migration in its own transaction. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  // Without secure_delete, deleted and overwritten rows stay readable in the file.
  await database.execAsync('PRAGMA secure_delete = ON');

  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(
      `schemaVersion must be at most ${migrations.length}, received ${schemaVersion}`,
    );
  }

  for (const [index, migration] of migrations.entries()) {
    if (index >= schemaVersion) {
      await database.withTransactionAsync(() =>
        database.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
      );
    }
  }
}

/** Drops every table, recreates the schema and rewrites the file without its old pages. */
export async function eraseDatabase(database: Database): Promise<void> {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  const statements = [
    ...tables.map(({ name }) => `DROP TABLE "${name}"`),
    ...MIGRATIONS,
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await database.withTransactionAsync(() => database.execAsync(statements.join(';')));
  await database.execAsync('VACUUM');
}
