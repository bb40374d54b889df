// What a unit has that a result does not count.
import type { Kind } from "../profile";
import { type Reason, abilitiesOf, settledAbility } from "./abilities";
import { resolveDefender } from "./defender";
import type { Overlay, Unit } from "./unit";
import { weaponsLeft } from "./weapons";

export interface LeftOut {
  role: Kind;
  name: string;
  /** The name of the part that has it. */
  bearer: string;
  reason: Reason | "off";
}

function weaponsOff(unit: Unit, overlay: Overlay): LeftOut[] {
  return weaponsLeft(unit, overlay)
    .filter(({ weapon }) => !weapon.enabled && weapon.count > 0)
    .map(({ weapon, part }) => ({
      role: "attacker",
      name: weapon.name,
      bearer: part.name,
      reason: "off",
    }));
}

export function leftOutOf(unit: Unit, role: Kind, overlay: Overlay = {}): LeftOut[] {
  const abilities = abilitiesOf(unit, role, overlay).flatMap((each): LeftOut[] => {
    const reason = each.counted && !settledAbility(each, role).enabled ? "off" : each.reason;
    // The resolver names the defences that don't reach the whole unit.
    if (reason === null || reason === "leadersOwn" || reason === "notEveryPart") return [];
    return [{ role, name: each.ability.name, bearer: each.bearers[0].name, reason }];
  });
  if (role === "attacker") return [...weaponsOff(unit, overlay), ...abilities];
  const unshared = resolveDefender(unit, overlay)?.notCounted ?? [];
  return [
    ...unshared.map(({ name, part, reason }) => ({ role, name, bearer: part.name, reason })),
    ...abilities,
  ];
}
