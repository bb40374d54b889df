// The units chosen on Simulate, and what is laid over each.
import { type Combatant, type Unit, type Units, mainProfile } from "../../models/army";
import { modifiersFor, modifiersIn } from "../../models/modifiers";
import type { Kind } from "../../models/profile";
import type { Ruleset } from "../../models/rulesets";
import { type ForAll, type Setup, type Tuning, sideOf, splitPickId } from "../../models/setup";
import { standardUnit } from "../../models/standardTargets";
import { switchesFor } from "./switches";
import { whatIfUnit } from "./whatIf";

export interface UnitPick {
  id: string;
  kind: Kind;
  /** The unit's name, told apart from its copies and from namesakes in other armies. */
  name: string;
  unit: Unit;
  /** The unit before a copy's what-if. */
  original: Unit;
  copy: number;
}

export function unitFor(units: Units, profileId: string): Unit | undefined {
  return units.unitOf(profileId) ?? standardUnit(profileId);
}

/** Those that attack together: all but the copies, unless only copies are left. */
export function listAmong<T extends UnitPick>(picks: readonly T[]): readonly T[] {
  const listed = picks.filter(({ copy }) => copy === 0);
  return listed.length > 0 ? listed : picks;
}

/** In the order of `ids`. A joined unit stands in for its parts, once, under its squad's id if that is listed. */
export function picksOf(
  units: Units,
  kind: Kind,
  ids: readonly string[],
  tunings: Setup["tunings"],
): UnitPick[] {
  const found = new Map<string, Omit<UnitPick, "name" | "original">>();
  const firstNamed = new Map<string, Unit>();
  const shared = new Set<string>();
  for (const id of ids) {
    const { profileId, copy } = splitPickId(id);
    const unit = unitFor(units, profileId);
    const key = `${unit?.parts[0].id} ${copy}`;
    if (!unit || (found.has(key) && profileId !== mainProfile(unit, kind)?.id)) continue;
    found.set(key, { id, kind, unit, copy });
    if (!firstNamed.has(unit.name)) firstNamed.set(unit.name, unit);
    if (firstNamed.get(unit.name) !== unit) shared.add(unit.name);
  }
  return [...found.values()].map(({ id, unit: original, copy }) => {
    const unit =
      copy > 0 && tunings[id] ? whatIfUnit(units, original, kind, tunings[id]) : original;
    const army = unit.army !== null && shared.has(original.name) ? ` (${unit.army})` : "";
    const mark = copy === 0 ? "" : copy === 1 ? " (copy)" : ` (copy ${copy})`;
    return { id, kind, name: unit.name + army + mark, unit, original, copy };
  });
}

/** With what is set for all and for it, under the pick's id and name. */
export function combatantOf(
  pick: UnitPick,
  forAll: ForAll,
  tuning: Tuning,
  ruleset: Ruleset,
): UnitPick & Combatant {
  const { id, name, kind } = pick;
  const switches = switchesFor(pick, forAll, tuning);
  const modifiers = modifiersIn(modifiersFor(forAll.modifiers, tuning)).filter(
    (each) => sideOf(each) === kind,
  );
  // An empty overlay spares the resolver all work on a lone profile.
  const overlay = {
    ruleset,
    ...(tuning.allocation && { allocation: tuning.allocation }),
    ...(Object.keys(switches).length > 0 && { switches }),
    ...(modifiers.length > 0 && { modifiers: { [kind]: modifiers } }),
  };
  return { ...pick, overlay, alias: { id, name } };
}
