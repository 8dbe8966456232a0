import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseFile } from '../types/services';

/** Keeps the default rollback journal, because deleteDatabaseAsync would leave a WAL file behind. */
export function createDatabaseFile(fileName: string): DatabaseFile {
  let connection: SQLiteDatabase | null = null;
  return {
    async openDatabase() {
      connection ??= await openDatabaseAsync(fileName);
      return connection;
    },
    async deleteDatabase() {
      // deleteDatabaseAsync throws while a connection is open.
      await connection?.closeAsync();
      connection = null;
      await deleteDatabaseAsync(fileName);
    },
  };
}
