// A rule's clauses as stored abilities and army rules, once it is known whom they reach.
import { type Ability, abilitySchema } from "../../models/ability";
import { activeRules, titleOf } from "../../models/activeRules";
import { type ArmyRule, armyRuleSchema } from "../../models/army/armyRule";
import { LIMITS } from "../../models/limits";
import type { Kind } from "../../models/profile";
import type { Clause } from "./abilities/reading";
import type { Entry } from "./tree";
import { clipped, plain, unmarked } from "./wording";

export type ByRole = Record<Kind, Ability[]>;

const titled = (name: string): string =>
  clipped(plain(name), LIMITS.abilityNameLength) || "Ability";
const textOf = ({ text }: Entry): string => clipped(unmarked(text), LIMITS.abilityTextLength);

/** It is kept for its text. */
export function uncountedClause(role: Kind): Clause {
  const limits = { kind: null, weapons: [], against: null, when: null, units: [], models: [] };
  const off = { enabled: false, switch: "unit", fact: null, pick: null } as const;
  return { role, who: "unit", effects: {}, ...limits, ...off };
}

/** An option has a switch of its own, whatever else it waits for. */
export function asOption(clause: Clause, pick: string | null): Clause {
  const owner = clause.switch === "target" || clause.switch === "pair" ? clause.switch : "unit";
  return { ...clause, enabled: false, switch: owner, fact: null, pick: pick && titled(pick) };
}

const hasEffects = ({ effects }: Clause): boolean => Object.keys(effects).length > 0;

/** Names a switch by what it does. */
export function factFor(name: string, { effects }: Clause): string {
  return titled(`${name}: ${activeRules(effects).map(titleOf).join(", ")}`);
}

/** Clauses without a fact share the switch of their name, which these must not. */
function factOf(clause: Clause, all: Clause[], name: string): string | null {
  const isApart = clause.pick
    ? all.some((other) => other !== clause && other.pick && other.role === clause.role)
    : all.some(({ enabled }) => enabled);
  if (clause.fact || clause.enabled || !isApart || !hasEffects(clause)) return clause.fact;
  return factFor(name, clause);
}

/** A clause that breaks a limit is kept for its text. */
export function abilitiesFor(entry: Entry, clauses: Clause[], text = textOf(entry)): ByRole {
  const found: ByRole = { attacker: [], defender: [] };
  const counted = clauses.filter(hasEffects);
  for (const clause of clauses) {
    const { role, effects, enabled, kind, weapons, against, when, pick } = clause;
    const isRest = !hasEffects(clause) && counted.some((other) => other.role === role);
    const name = titled(isRest ? `${entry.name}: the rest` : entry.name);
    const fact = factOf(clause, counted, name);
    const limits = { kind, weapons, against, when, switch: clause.switch, fact, pick };
    const { data } = abilitySchema.safeParse({ name, text, effects, enabled, ...limits });
    found[role].push(data ?? abilitySchema.parse({ name, text, enabled: false }));
  }
  return found;
}

/** One rule for each set of units that the clauses reach. They share their switches. */
export function rulesFor(entry: Entry, clauses: Clause[], bearer: string | null): ArmyRule[] {
  const byUnits = new Map<string, Clause[]>();
  const counted = clauses.filter(hasEffects);
  for (const clause of counted.length > 0 ? counted : clauses) {
    const key = clause.units.join();
    byUnits.set(key, [...(byUnits.get(key) ?? []), clause]);
  }
  return [...byUnits.values()].flatMap((some, at) => {
    const [{ units }] = some;
    const apart = units.filter((test) => !counted.every((each) => each.units.includes(test)));
    const name = titled(at === 0 ? entry.name : `${entry.name}: ${apart.join(" ") || "all"}`);
    const shared = some.filter(hasEffects).map((clause) => ({
      ...clause,
      fact: clause.fact ?? (at > 0 && !clause.enabled && !clause.pick ? titled(entry.name) : null),
    }));
    const rest = at === 0 && counted.length > 0 ? clauses.filter((each) => !hasEffects(each)) : [];
    const abilities = abilitiesFor({ name, text: "" }, [...shared, ...rest]);
    const rule = { name, text: textOf(entry), units, bearer, ...abilities };
    return armyRuleSchema.safeParse(rule).data ?? [];
  });
}
