import type { SQLiteDatabase } from "expo-sqlite";
import { storeRulesOnce } from "./6-army-rules";
import { giveRulesOneSwitch } from "./6-switches";
import { giveTheGameAPhase } from "./6-turns";
import { reshapePreference, reshapeProfiles } from "./reshape";

function createArmiesTable(connection: SQLiteDatabase): Promise<void> {
  return connection.execAsync(
    "CREATE TABLE armies (id TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL)",
  );
}

function giveWeaponsCarriers(connection: SQLiteDatabase): Promise<void> {
  return reshapeProfiles<{ weapons: { rules: object }[] }>(connection, "attacker", (attacker) => ({
    ...attacker,
    weapons: attacker.weapons.map((weapon) => ({
      ...weapon,
      line: null,
      rules: { ...weapon.rules, hazardous: false },
    })),
  }));
}

/** Classic was the default, so only the other rule set can be told for a choice. */
function noteChosenRuleset(connection: SQLiteDatabase): Promise<void> {
  return reshapePreference<{ ruleset: string }>(connection, "settings", (settings) => ({
    ...settings,
    rulesetChosen: settings.ruleset !== "classic",
  }));
}

function addAllocations(connection: SQLiteDatabase): Promise<void> {
  return reshapePreference<{ ledgers: Record<"mine" | "theirs", object> }>(
    connection,
    "game",
    (game) => {
      for (const ledger of Object.values(game.ledgers)) Object.assign(ledger, { allocations: {} });
      return game;
    },
  );
}

async function giveAbilitiesSwitches(connection: SQLiteDatabase): Promise<void> {
  for (const kind of ["attacker", "defender"] as const) {
    await reshapeProfiles<{ abilities: object[] }>(connection, kind, (profile) => ({
      ...profile,
      abilities: profile.abilities.map((each) => ({
        ...each,
        switch: "unit",
        fact: null,
        pick: null,
      })),
    }));
  }
}

export async function addArmyRecords(connection: SQLiteDatabase): Promise<void> {
  await createArmiesTable(connection);
  await giveWeaponsCarriers(connection);
  await noteChosenRuleset(connection);
  await addAllocations(connection);
  await giveAbilitiesSwitches(connection);
  await giveRulesOneSwitch(connection);
  await storeRulesOnce(connection);
  await giveTheGameAPhase(connection);
}
