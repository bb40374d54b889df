import type { SQLiteDatabase } from "expo-sqlite";
import { reshapeProfiles } from "./reshape";

interface OldAttacker {
  weapons: { rules: object }[];
}

const ON_ITS_OWN = { army: null, leads: null, abilities: [] };

/** Gives profiles the fields for armies, leaders, abilities and either/or weapons. */
export async function addArmies(connection: SQLiteDatabase): Promise<void> {
  await reshapeProfiles<OldAttacker>(connection, "attacker", (attacker) => ({
    ...attacker,
    ...ON_ITS_OWN,
    damagedAt: null,
    weapons: attacker.weapons.map((weapon) => ({
      ...weapon,
      choice: null,
      against: null,
      rules: { ...weapon.rules, precision: false, psychic: false, indirectFire: false },
    })),
  }));
  await reshapeProfiles(connection, "defender", (defender) => ({
    ...defender,
    ...ON_ITS_OWN,
    groups: [],
  }));
}
