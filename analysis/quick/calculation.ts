// One typed attack against one typed target.
import { CONDITION_OF } from "../../engine";
import { activeRules } from "../../models/activeRules";
import { type Combatant, loneUnit } from "../../models/army";
import type { Attack } from "../../models/attack";
import { quickProfile } from "../../models/game";
import { type Modifier, modifiersIn } from "../../models/modifiers";
import { type Draft, type Kind, attackerSchema, defenderSchema } from "../../models/profile";
import type { Ruleset } from "../../models/rulesets";
import { sideOf } from "../../models/setup";
import { attackOf } from "../attack";

/** What an untouched form holds. */
export function usualUnit(kind: Kind, name: string): Draft {
  const body = { name, models: 5, toughness: 4 };
  const weapon = { name: "Weapon", attacks: 2, skill: 3, strength: 4, ap: 0, damage: 1 };
  return kind === "attacker"
    ? attackerSchema.parse({ ...body, weapons: [weapon] })
    : defenderSchema.parse({ ...body, save: 3, woundsPerModel: 2 });
}

/** Cover against a gun, and whatever the weapon's rules wait for. */
export function factsFor(attacker: Draft): Modifier[] {
  if (!("weapons" in attacker)) return [];
  const [{ kind, rules }] = attacker.weapons;
  const awaited = activeRules(rules).flatMap(({ key }) => CONDITION_OF[key] ?? []);
  return modifiersIn([...(kind === "ranged" ? ["inCover"] : []), ...new Set(awaited)]);
}

/** Of the facts that are `on`, only those count that the player can see. */
export function quickAttack(
  units: Record<Kind, Draft>,
  on: readonly string[],
  ruleset: Ruleset,
): Attack | null {
  const facts = factsFor(units.attacker).filter(({ id }) => on.includes(id));
  const combatant = (kind: Kind): Combatant => ({
    unit: loneUnit(quickProfile({ id: kind, record: units[kind] })),
    overlay: { ruleset, modifiers: { [kind]: facts.filter((fact) => sideOf(fact) === kind) } },
  });
  return attackOf({ ruleset, phase: "all" }, [[combatant("attacker")]], combatant("defender"));
}
