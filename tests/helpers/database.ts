import initSqlJs from 'sql.js';

/** A DatabaseFile over SQLite in memory. */
export async function createTestDatabaseFile() {
  const { Database } = await initSqlJs();
  let sqlite = new Database();

  const selectRows = (sql, parameters) => {
    const [{ columns, values } = { values: [] }] = sqlite.exec(sql, parameters);
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  };

  const database = {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => void sqlite.run(sql, parameters),
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };

  return {
    openDatabase: async () => database,
    deleteDatabase: async () => void (sqlite = new Database()),
    runSql: selectRows,
    listAllRows: () =>
      selectRows("SELECT name FROM sqlite_master WHERE type = 'table'").flatMap(({ name }) =>
        selectRows(`SELECT * FROM ${name}`),
      ),
    readFileText: () => Buffer.from(sqlite.export()).toString('latin1'),
  };
}
