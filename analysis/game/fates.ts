import type { Solution } from "../../engine";
import { whatIsLeft } from "../../models/army";
import { type Fate, describeFate } from "./cardWording";
import type { Fight } from "./table";

/** For a led unit: what becomes of each squad, whatever its stat lines, and of each character. */
export function fatesOf({ attack, target }: Fight, { groups = [], canWipe }: Solution): string[] {
  const lines = whatIsLeft(target.unit, target.overlay).lines.filter(({ part }) => part.defender);
  const fates = new Map<object, Fate>();
  groups.forEach(({ meanSlain, wipeChance }, at) => {
    const line = lines[at];
    if (line.modelsLeft === 0) return;
    const who = attack.defender.groups[at - 1]?.character ? line : line.part;
    const others = fates.get(who);
    fates.set(who, {
      name: who.name,
      models: line.modelsLeft + (others?.models ?? 0),
      meanSlain: meanSlain + (others?.meanSlain ?? 0),
      wipeChance,
      canWipe: canWipe || wipeChance > 0,
    });
  });
  return fates.size > 1 ? [...fates.values()].map(describeFate) : [];
}
