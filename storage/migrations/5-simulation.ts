import type { SQLiteDatabase } from "expo-sqlite";
import { reshapePreference } from "./reshape";

interface OldSimulation extends Record<string, unknown> {
  boosts?: Record<string, string | number | boolean>;
  rerollWeaponId?: string | null;
}

const FLAGS = [
  "inCover",
  "cpSaveReroll",
  "grenade",
  "tankShock",
  "halfRange",
  "stationary",
  "charged",
];

/**
 * The set-up's flags and boosts become one list of modifier ids, and a held re-roll becomes a setting
 * of the attacker that has the weapon.
 */
export async function listModifiers(connection: SQLiteDatabase): Promise<void> {
  let rerollWeaponId: string | null | undefined;
  await reshapePreference<OldSimulation>(connection, "simulation", (old) => {
    const { attackerIds, defenderIds, iterations, seed, phase = "all", sharedPool = true } = old;
    const boosts = Object.entries(old.boosts ?? {}).map(([key, value]) => `${key}:${value}`);
    const modifiers = [...FLAGS.filter((flag) => old[flag]), ...boosts].sort();
    const kept = { attackerIds, defenderIds, iterations, seed, phase, sharedPool };
    rerollWeaponId = old.rerollWeaponId;
    return { ...kept, modifiers, abilities: {}, tunings: {}, figure: "all", roiByWounds: false };
  });
  if (typeof rerollWeaponId !== "string") return;

  const holder = await connection.getFirstAsync<{ id: string }>(
    "SELECT id FROM profiles WHERE kind = 'attacker' AND instr(body, ?) > 0",
    `"id":${JSON.stringify(rerollWeaponId)}`,
  );
  if (!holder) return;
  const held = { on: [], off: [], switches: {}, phase: null, rerollWeaponId, cpAttackReroll: null };
  await reshapePreference<{ attackerIds: string[] }>(connection, "simulation", (setup) =>
    setup.attackerIds.includes(holder.id) ? { ...setup, tunings: { [holder.id]: held } } : setup,
  );
}
