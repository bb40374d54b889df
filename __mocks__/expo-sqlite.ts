// Real SQLite (sql.js) behind the part of expo-sqlite's async API that the app uses.
const initSqlJs = jest.requireActual("sql.js/dist/sql-wasm-inline.js");

/** The device's storage: it outlives a connection, and can be made to fail. */
export const disk = {
  database: null,
  /** Called before each statement; it can throw. */
  beforeStatement: (_sql) => {},
  /** How many more statements can write before storage is full. */
  room: Infinity,
  /** Starts afresh, from the bytes of a database file if given. */
  async wipe(bytes) {
    disk.database = new (await initSqlJs()).Database(bytes);
    disk.room = Infinity;
    disk.beforeStatement = () => {};
  },
};

function isInTransaction() {
  try {
    disk.database.exec("BEGIN; ROLLBACK");
    return false;
  } catch {
    return true;
  }
}

function begin(sql) {
  disk.beforeStatement(sql);
  if (!/^(INSERT|UPDATE|DELETE|CREATE|PRAGMA user_version =)/.test(sql) || disk.room-- > 0) return;
  // SQLite rolls the transaction back by itself, so a ROLLBACK that follows fails.
  if (isInTransaction()) disk.database.exec("ROLLBACK");
  throw new Error("Error code 13: database or disk is full");
}

export const deleteDatabaseAsync = () => disk.wipe();

async function query(sql, ...parameters) {
  begin(sql);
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
  begin(sql);
  disk.database.exec(sql);
}

export async function openDatabaseAsync() {
  return {
    execAsync,
    prepareAsync: async (sql) => ({
      executeAsync: (values) => query(sql, values),
      finalizeAsync: async () => {},
    }),
    runAsync: query,
    getAllAsync: query,
    getFirstAsync: async (...args) => (await query(...args))[0] ?? null,
    isInTransactionAsync: async () => isInTransaction(),
    closeAsync: async () => {},
  };
}
