// A file as the app would hold it after an import into an empty library, and as it would field it.
import { resolveAttacker, resolveDefender, unitsOf } from "../../models/army";
import { type Attacker, type Defending, type Library, isAttacker } from "../../models/profile";
import { suggestChoices } from "../../transfer/armies/choices";
import { planImport } from "../../transfer/armies/plan";
import type { readImport } from "../../transfer/read";

export interface Fielded {
  attackers: Attacker[];
  defenders: Defending[];
}

export const EMPTY: Library = { attackers: [], defenders: [] };

/** Ids and dates are fixed, so that one file always prints alike. */
export function libraryOf(reading: Awaited<ReturnType<typeof readImport>>): Library {
  let lastId = 0;
  const stamp = { newId: () => String(++lastId), now: new Date(0).toISOString() };
  const armies = suggestChoices(reading, EMPTY);
  const { write, armyRecords } = planImport(reading, { armies, onDuplicate: "skip" }, EMPTY, stamp);
  const defenders = write.filter((profile) => "save" in profile);
  return { attackers: write.filter(isAttacker), defenders, armyRecords };
}

/** Every unit as the engine takes it by default: leaders joined, and army rules applied. */
export function fieldedIn(library: Library): Fielded {
  const units = unitsOf(library);
  const unitsWith = (profiles: readonly { id: string }[]) =>
    profiles.flatMap(({ id }) => units.unitOf(id) ?? []);
  return {
    attackers: unitsWith(units.attackers).flatMap((unit) => resolveAttacker(unit) ?? []),
    defenders: unitsWith(units.defenders).flatMap((unit) => resolveDefender(unit)?.defender ?? []),
  };
}
