// What the database and its migrations share.
import type { SQLiteDatabase } from "expo-sqlite";

const ROWS_PER_STATEMENT = 500;

export interface ProfileRow {
  id: string;
  kind: string;
  body: string;
}

/**
 * SQLite rolls back by itself when storage is full. expo-sqlite's `withTransactionAsync` then
 * fails to roll back again, and throws that in place of the cause.
 */
export async function inTransaction(
  connection: SQLiteDatabase,
  work: () => Promise<unknown>,
): Promise<void> {
  await connection.execAsync("BEGIN");
  try {
    await work();
    await connection.execAsync("COMMIT");
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync("ROLLBACK");
    throw error;
  }
}

/** As `runAsync`, which in a browser hides a statement's error behind "Error finalizing statement". */
export async function run(
  connection: SQLiteDatabase,
  sql: string,
  values: string[],
): Promise<void> {
  const statement = await connection.prepareAsync(sql);
  try {
    await statement.executeAsync(values);
  } catch (error) {
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
  await statement.finalizeAsync();
}

export function* batchesOf<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

/** Adds or replaces one batch of rows. */
export async function writeRows(connection: SQLiteDatabase, rows: ProfileRow[]): Promise<void> {
  await run(
    connection,
    `INSERT OR REPLACE INTO profiles (id, kind, body) VALUES ${rows.map(() => "(?, ?, ?)").join()}`,
    rows.flatMap(({ id, kind, body }) => [id, kind, body]),
  );
}

export async function deleteRows(
  connection: SQLiteDatabase,
  ids: readonly string[],
): Promise<void> {
  for (const batch of batchesOf(ids)) {
    const marks = batch.map(() => "?").join();
    await run(connection, `DELETE FROM profiles WHERE id IN (${marks})`, batch);
  }
}

/** Undefined if the text is not JSON. */
export function parsed(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}
