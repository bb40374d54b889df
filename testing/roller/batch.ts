// Which weapon rows are rolled together.
import { isEleventh } from "./editions";
import type { ArmedFight } from "./effects";
import { type Gun, prepareGun } from "./gun";

/** Rows that differ only in their number of attacks. */
export type Batch = Gun[];

const likeness = (gun: Gun): string => JSON.stringify({ ...gun, id: null, shots: null });

/** Each batch stands at the place of its first row. */
export function batchesOf(fight: ArmedFight): Batch[] {
  const batches = new Map<string | Gun, Batch>();
  for (const weapon of fight.weapons) {
    const gun = prepareGun(fight, weapon);
    const key = isEleventh(fight.situation) ? likeness(gun) : gun;
    batches.set(key, [...(batches.get(key) ?? []), gun]);
  }
  return [...batches.values()];
}
