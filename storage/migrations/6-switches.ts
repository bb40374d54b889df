// An ability had a switch on each profile, as "profile id/number/name". Now a unit has one by name.
import type { SQLiteDatabase } from "expo-sqlite";
import { byProfileKey, profileKey } from "../../models/names";
import { reshapePreference } from "./reshape";

type Switches = Record<string, boolean>;

interface OldTurn {
  switches: Switches;
  pairs: Record<string, Record<string, object>>;
}

const ABILITY_KEY = /^([^/]+)\/\d+\/(.*)$/s;

/** Takes the abilities' switches out. Where a rule's two differ, on wins. */
function takeAbilities(
  switches: Switches,
  ownerOf: (profileId: string) => string,
): Record<string, Switches> {
  const byOwner: Record<string, Switches> = {};
  for (const [key, on] of Object.entries(switches)) {
    const [, profileId, name] = ABILITY_KEY.exec(key) ?? [];
    if (name === undefined) continue;
    const own = (byOwner[ownerOf(profileId)] ??= {});
    own[name] = on || own[name] === true;
    delete switches[key];
  }
  return byOwner;
}

/** A part goes by its defender's id, if it has one. */
async function partIds(connection: SQLiteDatabase): Promise<Map<string, string>> {
  const rows = await connection.getAllAsync<{
    id: string;
    kind: string;
    name: string;
    army: string | null;
  }>(
    "SELECT id, kind, body ->> 'name' AS name, body ->> 'army' AS army FROM profiles WHERE json_valid(body) AND json_type(body, '$.name') = 'text'",
  );
  const defenders = byProfileKey(rows.filter(({ kind }) => kind === "defender"));
  return new Map(rows.map((row) => [row.id, defenders.get(profileKey(row))?.id ?? row.id]));
}

export async function giveRulesOneSwitch(connection: SQLiteDatabase): Promise<void> {
  const parts = await partIds(connection);
  await reshapePreference<{ ledgers: Record<string, { turn: OldTurn }> }>(
    connection,
    "game",
    (game) => {
      for (const { turn } of Object.values(game.ledgers)) {
        Object.assign(turn, { facts: takeAbilities(turn.switches, (id) => parts.get(id) ?? id) });
        for (const pair of Object.values(turn.pairs).flatMap((byTarget) =>
          Object.values(byTarget),
        )) {
          Object.assign(pair, { facts: {} });
        }
      }
      return game;
    },
  );
  await reshapePreference<{ tunings: Record<string, { switches: Switches }> }>(
    connection,
    "simulation",
    (setup) => {
      for (const { switches } of Object.values(setup.tunings)) {
        Object.assign(switches, takeAbilities(switches, () => "pick").pick);
      }
      return setup;
    },
  );
}
