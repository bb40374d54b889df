import { type SQLiteDatabase, openDatabaseAsync } from "expo-sqlite";
import {
  type Attacker,
  type Defender,
  type Kind,
  type Library,
  type Profile,
  kindOf,
} from "../models/profile";
import { migrate } from "./migrations";

const FILE_NAME = "wargame-calculator.db";
const ROWS_PER_INSERT = 500;

/** The app's one connection, opened on first use. */
export class Database {
  private connection: SQLiteDatabase | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  private async open(): Promise<SQLiteDatabase> {
    const connection = await openDatabaseAsync(FILE_NAME);
    try {
      await migrate(connection);
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    return connection;
  }

  // expo-sqlite lets other statements into an open transaction, so all work takes its turn.
  private inTurn<T>(work: (connection: SQLiteDatabase) => Promise<T>): Promise<T> {
    const result = this.queue.then(async () => work((this.connection ??= await this.open())));
    this.queue = result.catch(() => undefined);
    return result;
  }

  private inTransaction(work: (connection: SQLiteDatabase) => Promise<unknown>): Promise<void> {
    return this.inTurn((connection) =>
      connection.withTransactionAsync(async () => void (await work(connection))),
    );
  }

  private readKind<T extends Profile>(kind: Kind): Promise<T[]> {
    return this.inTurn(async (connection) => {
      // One row of JSON crosses into JavaScript much faster than thousands of rows.
      const row = await connection.getFirstAsync<{ bodies: string | null }>(
        "SELECT group_concat(body) AS bodies FROM profiles WHERE kind = ?",
        kind,
      );
      return JSON.parse(`[${row?.bodies ?? ""}]`) as T[];
    });
  }

  async readLibrary(): Promise<Library> {
    return {
      attackers: await this.readKind<Attacker>("attacker"),
      defenders: await this.readKind<Defender>("defender"),
    };
  }

  /** Adds or replaces all of `profiles`, or none. */
  writeProfiles(profiles: Profile[], onProgress?: (share: number) => void): Promise<void> {
    return this.inTransaction(async (connection) => {
      for (let start = 0; start < profiles.length; start += ROWS_PER_INSERT) {
        const batch = profiles.slice(start, start + ROWS_PER_INSERT);
        await connection.runAsync(
          `INSERT OR REPLACE INTO profiles (id, kind, body) VALUES ${batch.map(() => "(?, ?, ?)").join()}`,
          batch.flatMap((profile) => [profile.id, kindOf(profile), JSON.stringify(profile)]),
        );
        onProgress?.((start + batch.length) / profiles.length);
      }
    });
  }

  deleteProfile(id: string): Promise<void> {
    return this.inTransaction((connection) =>
      connection.runAsync("DELETE FROM profiles WHERE id = ?", id),
    );
  }

  readPreferences(): Promise<Record<string, unknown>> {
    return this.inTurn(async (connection) => {
      const rows = await connection.getAllAsync<{ key: string; body: string }>(
        "SELECT key, body FROM preferences",
      );
      return Object.fromEntries(rows.map(({ key, body }) => [key, JSON.parse(body) as unknown]));
    });
  }

  writePreference(key: string, value: unknown): Promise<unknown> {
    return this.inTurn((connection) =>
      connection.runAsync("INSERT OR REPLACE INTO preferences (key, body) VALUES (?, ?)", [
        key,
        JSON.stringify(value),
      ]),
    );
  }

  deleteEverything(): Promise<void> {
    return this.inTransaction((connection) =>
      connection.execAsync("DELETE FROM profiles; DELETE FROM preferences;"),
    );
  }
}
