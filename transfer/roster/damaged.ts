// The wounds at which a model takes -1 to hit.
import { RANGES } from "../../models/limits";
import type { Entry } from "./tree";
import { type Remark, plain } from "./wording";

const DAMAGED = /^damaged\b\D{0,30}(?:\d+ ?- ?)?(\d+)/i;

export function damagedAt(sources: Entry[], remark: Remark): number | null {
  for (const { name, text } of sources) {
    const threshold = Number(DAMAGED.exec(plain(name))?.[1]);
    if (!threshold) continue;
    const changesAttacks = /attacks characteristic/i.test(text);
    if (changesAttacks) remark(`${name}: the change to its Attacks is not counted.`);
    if (/characteristic/i.test(text) && !/\bhit\b/i.test(text)) continue;
    if (threshold <= RANGES.wounds.max) return threshold;
    remark(`${name} is left out: the threshold can be ${RANGES.wounds.max} at most.`);
  }
  return null;
}

export function isDamagedRule(name: string): boolean {
  return DAMAGED.test(plain(name));
}
