// Real SQLite (sql.js) behind the part of expo-sqlite's async API that the app uses.
const initSqlJs = jest.requireActual("sql.js/dist/sql-wasm-inline.js");

/** The device's storage: it outlives a connection, and can be made to fail. */
export const disk = {
  database: null,
  /** Called before each statement; it can throw. */
  beforeStatement: (_sql) => {},
  async wipe() {
    disk.database = new (await initSqlJs()).Database();
    disk.beforeStatement = () => {};
  },
};

async function query(sql, ...parameters) {
  disk.beforeStatement(sql);
  const statement = disk.database.prepare(sql, parameters.flat());
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

async function execAsync(sql) {
  disk.beforeStatement(sql);
  disk.database.exec(sql);
}

export async function openDatabaseAsync() {
  return {
    execAsync,
    runAsync: query,
    getAllAsync: query,
    getFirstAsync: async (...args) => (await query(...args))[0] ?? null,
    async withTransactionAsync(task) {
      try {
        await execAsync("BEGIN");
        await task();
        await execAsync("COMMIT");
      } catch (error) {
        await execAsync("ROLLBACK");
        throw error;
      }
    },
    closeAsync: async () => {},
  };
}
