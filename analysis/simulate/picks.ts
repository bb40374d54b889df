// The units chosen on Simulate, and how each goes through the resolver.
import {
  type Overlay,
  type Unit,
  type Units,
  mainProfile,
  resolveAttacker,
  resolveDefender,
} from "../../models/army";
import type { Attacking } from "../../models/attack";
import { MODIFIERS, type Modifier, abilitiesFrom, modifiersIn } from "../../models/modifiers";
import type { Defender, Kind } from "../../models/profile";
import { type ForAll, type Tuning, modifiersFor, sideOf, splitPickId } from "../../models/setup";
import type { Situation } from "../../models/simulation";
import { switchesFor } from "./switches";

export interface UnitPick {
  id: string;
  kind: Kind;
  /** The unit's name, told apart from its copies and from namesakes in other armies. */
  name: string;
  unit: Unit;
  copy: number;
}

/** In the order of `ids`. A joined unit stands in for its parts, once, under its squad's id if that is listed. */
export function picksOf(units: Units, kind: Kind, ids: readonly string[]): UnitPick[] {
  const found = new Map<string, Omit<UnitPick, "name">>();
  const firstNamed = new Map<string, Unit>();
  const shared = new Set<string>();
  for (const id of ids) {
    const { profileId, copy } = splitPickId(id);
    const unit = units.unitOf(profileId);
    const key = `${unit?.parts[0].id} ${copy}`;
    if (!unit || (found.has(key) && profileId !== mainProfile(unit, kind)?.id)) continue;
    found.set(key, { id, kind, unit, copy });
    if (!firstNamed.has(unit.name)) firstNamed.set(unit.name, unit);
    if (firstNamed.get(unit.name) !== unit) shared.add(unit.name);
  }
  return [...found.values()].map(({ id, unit, copy }) => {
    const army = unit.army !== null && shared.has(unit.name) ? ` (${unit.army})` : "";
    const mark = copy === 0 ? "" : copy === 1 ? " (copy)" : ` (copy ${copy})`;
    return { id, kind, name: unit.name + army + mark, unit, copy };
  });
}

/** A pick as the engine takes it, under the pick's id and name. */
export interface Entrant<P> extends UnitPick {
  profile: P;
  overlay: Overlay;
  /** Where its circumstances differ from those of all. */
  situation: Situation;
}

const CIRCUMSTANCES = MODIFIERS.filter(({ flag }) => flag);

function settle(
  { kind, unit }: UnitPick,
  forAll: ForAll,
  tuning: Tuning,
): Pick<Entrant<unknown>, "overlay" | "situation"> {
  const ids = modifiersFor(forAll.modifiers, tuning);
  const switches = switchesFor({ unit, kind }, forAll, tuning);
  const abilities = abilitiesFrom(modifiersIn(ids).filter((each) => sideOf(each) === kind));
  const differs = (each: Modifier): boolean =>
    sideOf(each) === kind && ids.includes(each.id) !== forAll.modifiers.includes(each.id);
  return {
    // An empty overlay spares the resolver all work on a lone profile.
    overlay: {
      ...(Object.keys(switches).length > 0 && { switches }),
      ...(abilities.length > 0 && { modifiers: { [kind]: abilities } }),
    },
    situation: Object.fromEntries(
      CIRCUMSTANCES.filter(differs).map(({ id }) => [id, ids.includes(id)]),
    ),
  };
}

export function enterAttacker(pick: UnitPick, forAll: ForAll, tuning: Tuning): Entrant<Attacking> {
  const { id, name, unit } = pick;
  const { phase, rerollWeaponId, cpAttackReroll } = tuning;
  const { overlay, situation: flags } = settle(pick, forAll, tuning);
  const situation = { ...flags, ...(phase && { phase }), rerollWeaponId, cpAttackReroll };
  const attacker = resolveAttacker(unit, overlay);
  if (!attacker) throw new Error(`${name} is no attacker`);
  return { ...pick, overlay, situation, profile: { ...attacker, id, name, situation } };
}

export function enterDefender(pick: UnitPick, forAll: ForAll, tuning: Tuning): Entrant<Defender> {
  const { id, name, unit } = pick;
  const settled = settle(pick, forAll, tuning);
  const target = resolveDefender(unit, settled.overlay);
  if (!target) throw new Error(`${name} is no defender`);
  return { ...pick, ...settled, profile: { ...target.defender, id, name } };
}
