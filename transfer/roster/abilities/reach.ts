// Decides what a clause does for one unit: the models that it reaches, and whether it starts on.
import type { Ability } from "../../../models/ability";
import { LIMITS } from "../../../models/limits";
import { type Effects, type RuleKey, rowOf } from "../../../models/rules";
import type { Clause } from "./clauses";
import type { Role } from "./phrase";
import type { AbilitySource } from "./source";
import { plain } from "./text";

export type Settings = Omit<Ability, "name" | "text" | "switch" | "fact" | "pick">;

interface Reach {
  weapons: string[];
  /** Whether it reaches no model that it should not. */
  exact: boolean;
}

function helps(role: Role, effects: Effects): boolean {
  return Object.entries(effects).every(
    ([key, value]) => rowOf(key as RuleKey).favours(value) === role,
  );
}

/** A weapon's name without its mode or its carrier. */
function stemOf(weapon: string): string {
  return plain(weapon)
    .replace(/^[^a-z0-9]+/, "")
    .split(/ - | \(/, 1)[0]
    .replace(/s$/, "");
}

function isSharedByAll({ origin, bearerModels, unitModels }: AbilitySource): boolean {
  // Listed on a unit of several, "this model" does not say which.
  return unitModels === 1 || (bearerModels >= unitModels && origin !== "unit");
}

function offenceReach({ subject }: Clause, source: AbilitySource): Reach | null {
  const isBearers = subject.who === "bearer";
  const carried = isBearers ? source.bearerWeapons : source.unitWeapons;
  const exact = !isBearers || isSharedByAll(source);
  if (!subject.weapon && (!isBearers || (source.unitModels === 1 && !source.isLeader))) {
    return { weapons: [], exact };
  }
  const stem = subject.weapon && stemOf(subject.weapon);
  const weapons = [...new Set(stem ? carried.filter((name) => stemOf(name) === stem) : carried)];
  const fits =
    weapons.length <= LIMITS.weapons &&
    weapons.every((name) => name.trim() !== "" && name.length <= LIMITS.weaponNameLength);
  // An empty list would mean every weapon.
  return fits && weapons.length > 0 ? { weapons, exact } : null;
}

/** Defences that a joined unit keeps from spreading from a leader to its squad. */
const LEADERS_OWN = new Set<string>([
  "stealth",
  "hitMod",
  "woundMod",
  "minusOneToWoundIfStronger",
  "minusOneDamage",
  "halfDamage",
] satisfies RuleKey[]);

function defenceReach(clause: Clause, source: AbilitySource): Reach | null {
  const { subject, effects, conditions, tests } = clause;
  // A keyword test reads the target, and here the text means the attacker.
  if (tests.length > 0 || subject.weapon) return null;
  if (subject.who !== "bearer") {
    const isOwnSave = subject.who === "unit" && source.isLeader && source.origin === "unit";
    return { weapons: [], exact: !(isOwnSave && (effects.invuln ?? effects.fnp)) };
  }
  if (source.bearerModels < source.unitModels) return null;
  const staysOwn =
    !conditions.includes("leading") && Object.keys(effects).every((key) => LEADERS_OWN.has(key));
  const spreads = source.isLeader && !staysOwn;
  return { weapons: [], exact: isSharedByAll(source) && !spreads };
}

function mayBeInStats(clause: Clause, { origin }: AbilitySource): boolean {
  const { subject, effects, conditions, tests, changesProfile } = clause;
  if (tests.length > 0 || conditions.some((when) => when !== "leading")) return false;
  // What it does to an enemy's attacks is on no datasheet of its own.
  if (subject.role === "defender" && subject.isTrigger) return false;
  const { attacksMod, strengthMod, apMod, damageMod, skillMod } = effects;
  const isBought = origin === "wargear" || origin === "enhancement";
  const isBonus = [attacksMod, strengthMod, apMod, damageMod, skillMod].some((by = 0) => by > 0);
  return changesProfile || (isBought && isBonus);
}

/** Whether the clause says no more than the stat line does. */
export function isInStats(clause: Clause, source: AbilitySource): boolean {
  const { subject, effects, conditions, sure } = clause;
  const coversAll = source.bearerModels >= source.unitModels && !source.isLeader;
  const isOwn = subject.who === "bearer" || (subject.who === "unit" && coversAll);
  const key = effects.invuln ? "invuln" : "fnp";
  const held = source.alreadyGives[key];
  const isPlain = sure && conditions.length === 0 && !subject.kind;
  return isOwn && isPlain && held !== null && held <= (effects[key] ?? 0);
}

/** Null where effects can't express the clause. */
export function settingsOf(clause: Clause, source: AbilitySource): Settings | null {
  const { subject, effects, conditions, tests } = clause;
  const { who, role, kind } = subject;
  if (who === "others" || !helps(role, effects)) return null;
  const reach = (role === "attacker" ? offenceReach : defenceReach)(clause, source);
  const against = tests[tests.length - 1] ?? null;
  if (!reach || (against && against.length > LIMITS.labelLength)) return null;
  // The other conditions describe the attacker's turn, not the defender's.
  const usable = conditions.filter((when) => role === "attacker" || when === "leading");
  const when = usable[usable.length - 1] ?? null;
  const enabled =
    clause.sure &&
    reach.exact &&
    (who === "bearer" || who === "unit" || who === "led") &&
    conditions.length === (when ? 1 : 0) &&
    tests.length <= 1 &&
    !mayBeInStats(clause, source);
  return { effects, enabled, kind, weapons: reach.weapons, against, when };
}
