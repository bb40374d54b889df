import { type SQLiteDatabase, deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { LibraryChange } from "../models/army/record";
import { type Profile, kindOf } from "../models/profile";
import {
  type StoredRecords,
  readArmyRecords,
  rescueArmyRecords,
  writeArmyRecords,
} from "./armyRecords";
import { migrate } from "./migrations";
import { type StoredProfiles, readProfiles, rescueProfiles } from "./profiles";
import {
  type ProfileRow,
  batchesOf,
  deleteRows,
  inTransaction,
  parsed,
  run,
  writeRows,
} from "./sql";

const FILE_NAME = "wargame-calculator.db";

export type { LibraryChange };

function rowOf(profile: Profile): ProfileRow {
  return { id: profile.id, kind: kindOf(profile), body: JSON.stringify(profile) };
}

function withRecords(
  { library, setAside }: StoredProfiles,
  records: StoredRecords,
): StoredProfiles {
  return {
    library: { ...library, armyRecords: records.armyRecords },
    setAside: [...setAside, ...records.setAside],
  };
}

function writePreference(connection: SQLiteDatabase, key: string, value: unknown): Promise<void> {
  const sql = "INSERT OR REPLACE INTO preferences (key, body) VALUES (?, ?)";
  return run(connection, sql, [key, JSON.stringify(value)]);
}

/** Overwriting misses the copies that SQLite leaves as it moves rows, so the file is rebuilt. */
async function scrub(connection: SQLiteDatabase): Promise<void> {
  // Without room to rebuild, the deletion itself still stands.
  await connection.execAsync("VACUUM").catch(() => undefined);
}

/** The app's one connection, opened on first use. */
export class Database {
  private connection: SQLiteDatabase | null = null;
  private isMigrated = false;
  private queue: Promise<unknown> = Promise.resolve();

  private async asItIs(): Promise<SQLiteDatabase> {
    return (this.connection ??= await openDatabaseAsync(FILE_NAME));
  }

  private async upToDate(): Promise<SQLiteDatabase> {
    const connection = await this.asItIs();
    if (!this.isMigrated) {
      await connection.execAsync("PRAGMA secure_delete = ON");
      await migrate(connection);
    }
    this.isMigrated = true;
    return connection;
  }

  // expo-sqlite lets other statements into an open transaction, so all work takes its turn.
  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }

  readProfiles(): Promise<StoredProfiles> {
    return this.inTurn(async () => {
      const connection = await this.upToDate();
      return withRecords(await readProfiles(connection), await readArmyRecords(connection));
    });
  }

  /** For when `readProfiles` fails: whatever can be read, with nothing written. */
  rescueProfiles(): Promise<StoredProfiles> {
    return this.inTurn(async () => {
      const connection = await this.asItIs();
      const profiles = await rescueProfiles(connection);
      // An older file has no such table, and in a broken one it may be past reading.
      const records = await rescueArmyRecords(connection).catch(() => null);
      return records ? withRecords(profiles, records) : profiles;
    });
  }

  /** Makes all of a change or none. No other work comes between `plan` and `onDone`. */
  changeProfiles<Change extends LibraryChange>(
    plan: () => Change,
    onDone: (change: Change) => void,
    onProgress?: (share: number) => void,
  ): Promise<Change> {
    return this.inTurn(async () => {
      const connection = await this.upToDate();
      const change = plan();
      const { write = [], deleteIds = [] } = change;
      await inTransaction(connection, async () => {
        await deleteRows(connection, deleteIds);
        await writeArmyRecords(connection, change);
        if (change.lessons) await writePreference(connection, "lessons", change.lessons);
        let written = 0;
        for (const batch of batchesOf(write)) {
          await writeRows(connection, batch.map(rowOf));
          written += batch.length;
          onProgress?.(written / write.length);
        }
      });
      onDone(change);
      if (deleteIds.length > 0) await scrub(connection);
      return change;
    });
  }

  /** Unchecked; a body that is not JSON gives undefined. */
  readPreferences(): Promise<Map<string, unknown>> {
    return this.inTurn(async () => {
      const connection = await this.upToDate();
      const rows = await connection.getAllAsync<{ key: string; body: string }>(
        "SELECT key, body FROM preferences",
      );
      return new Map(rows.map(({ key, body }) => [key, parsed(body)]));
    });
  }

  /** `current` is read in the write's turn, so that nothing deleted meanwhile comes back. */
  writePreference(key: string, current: () => unknown): Promise<void> {
    return this.inTurn(async () => writePreference(await this.upToDate(), key, current()));
  }

  deleteEverything(onDone: () => void): Promise<void> {
    return this.inTurn(async () => {
      try {
        const connection = await this.upToDate();
        await inTransaction(connection, () =>
          connection.execAsync(
            "DELETE FROM profiles; DELETE FROM armies; DELETE FROM preferences;",
          ),
        );
        await connection.execAsync("VACUUM");
      } catch {
        // The file is damaged or too new, or storage has no room for a transaction.
        await this.connection?.closeAsync();
        this.connection = null;
        this.isMigrated = false;
        await deleteDatabaseAsync(FILE_NAME);
      }
      onDone();
    });
  }
}
