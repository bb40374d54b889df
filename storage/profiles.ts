// Reads the stored profiles, and tells the sound ones from the damaged.
import type { SQLiteDatabase } from "expo-sqlite";
import { isRecord } from "../models/fields";
import {
  type Defender,
  type Library,
  type Profile,
  attackerSchema,
  defenderSchema,
  isAttacker,
} from "../models/profile";
import { armyIn } from "./salvage";
import { DAMAGED, soundnessCheck } from "./soundness";
import { type ProfileRow, parsed } from "./sql";

// Even of the largest profiles, this many stay far below the longest string that Hermes allows.
const ROWS_PER_PAGE = 500;
const ROWS_PER_RESCUE = 200;

/** A row that can't be used. It stays in the database until the user discards it. */
export interface SetAside extends ProfileRow {
  name: string;
}

export interface StoredProfiles {
  library: Library;
  setAside: SetAside[];
}

type IsProfile = (value: unknown) => value is Profile;

function hasId(value: unknown): value is Record<string, unknown> {
  return isRecord(value) && typeof value.id === "string";
}

function soundProfileCheck(): IsProfile {
  const checkAttacker = soundnessCheck(attackerSchema);
  const checkDefender = soundnessCheck(defenderSchema);
  return (value): value is Profile =>
    hasId(value) &&
    (Array.isArray(value.weapons)
      ? value.weapons.every(hasId) && checkAttacker(value) !== DAMAGED
      : checkDefender(value) !== DAMAGED);
}

function libraryOf(profiles: Profile[]): Library {
  return {
    attackers: profiles.filter(isAttacker),
    defenders: profiles.filter((profile): profile is Defender => !isAttacker(profile)),
  };
}

/** What is left of the name, also in a body that was cut short. A weapon's name doesn't count. */
function nameIn(body: string): string | null {
  const [ownFields] = body.split('"weapons":', 1);
  const name = parsed(`"${/"name":"((?:[^"\\]|\\.){1,120})/.exec(ownFields)?.[1] ?? ""}"`);
  return typeof name === "string" && name ? name : null;
}

/** A row of the kind "army" holds the text of a damaged record. */
export function setAsideOf({ id, kind, body }: ProfileRow): SetAside {
  const name = kind === "army" ? `Rules and list of ${armyIn(body) ?? "an army"}` : nameIn(body);
  return { id, kind, body, name: name ?? `Unnamed ${kind}` };
}

function sorted(rows: ProfileRow[], isProfile: IsProfile): StoredProfiles {
  const profiles: Profile[] = [];
  const setAside: SetAside[] = [];
  for (const { id, kind, body } of rows) {
    const value = parsed(body);
    if (isProfile(value) && value.id === id) profiles.push(value);
    else setAside.push(setAsideOf({ id, kind, body }));
  }
  return { library: libraryOf(profiles), setAside };
}

const COLUMNS = "id, kind, CAST(body AS TEXT) AS body";

const PAGE = `FROM profiles WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_PAGE}`;

function joined(parts: StoredProfiles[]): StoredProfiles {
  return {
    library: {
      attackers: parts.flatMap(({ library }) => library.attackers),
      defenders: parts.flatMap(({ library }) => library.defenders),
    },
    setAside: parts.flatMap(({ setAside }) => setAside),
  };
}

export async function readProfiles(connection: SQLiteDatabase): Promise<StoredProfiles> {
  const isProfile = soundProfileCheck();
  const parts: StoredProfiles[] = [];
  for (let after = 0; ;) {
    // One row of JSON crosses into JavaScript much faster than hundreds of rows.
    const page = await connection.getFirstAsync<{
      last: number | null;
      ids: string;
      bodies: string;
    }>(
      `SELECT max(place) AS last, group_concat(id) AS ids, group_concat(body) AS bodies
       FROM (SELECT rowid AS place, id, body ${PAGE})`,
      after,
    );
    if (!page?.last) return joined(parts);
    const values = parsed(`[${page.bodies}]`);
    const isWhole =
      Array.isArray(values) &&
      values.every(isProfile) &&
      values.map(({ id }) => id).join() === page.ids;
    parts.push(
      isWhole
        ? { library: libraryOf(values), setAside: [] }
        : sorted(await connection.getAllAsync(`SELECT ${COLUMNS} ${PAGE}`, after), isProfile),
    );
    after = page.last;
  }
}

type PlacedRow = ProfileRow & { place: number };

const FORWARDS = { from: 0, next: "rowid > ? ORDER BY rowid" };
const BACKWARDS = { from: Number.MAX_SAFE_INTEGER, next: "rowid < ? ORDER BY rowid DESC" };

/** Reads to the end, or up to a row at which SQLite fails. */
async function walk(
  connection: SQLiteDatabase,
  { from, next }: typeof FORWARDS,
  onRows: (rows: PlacedRow[]) => void,
): Promise<{ error: unknown } | null> {
  const sql = `SELECT rowid AS place, ${COLUMNS} FROM profiles WHERE ${next} LIMIT ?`;
  for (let last = from, limit = ROWS_PER_RESCUE; ;) {
    try {
      const rows = await connection.getAllAsync<PlacedRow>(sql, [last, limit]);
      if (rows.length === 0) return null;
      onRows(rows);
      last = rows[rows.length - 1].place;
    } catch (error) {
      if (limit === 1) return { error };
      limit = 1;
    }
  }
}

/** Reads a file of any version, and a broken one from both ends. Throws if nothing can be read. */
export async function rescueProfiles(connection: SQLiteDatabase): Promise<StoredProfiles> {
  const isSound = soundProfileCheck();
  // A row that was never migrated lacks the newer fields, which an import fills in.
  const canBeImported = (value: unknown): value is Profile =>
    isSound(value) ||
    (hasId(value) &&
      ("weapons" in value ? attackerSchema : defenderSchema).safeParse(value).success);
  const seen = new Set<number>();
  const parts: StoredProfiles[] = [];
  const keep = (rows: PlacedRow[]): void => {
    parts.push(
      sorted(
        rows.filter(({ place }) => !seen.has(place)),
        canBeImported,
      ),
    );
    for (const { place } of rows) seen.add(place);
  };
  const failure = await walk(connection, FORWARDS, keep);
  if (failure) await walk(connection, BACKWARDS, keep);
  if (failure && seen.size === 0) throw failure.error;
  return joined(parts);
}
