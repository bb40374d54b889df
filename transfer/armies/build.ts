// From the units' outcomes to what is stored: their names, profiles and entries in the record.
import type { ArmyRule } from "../../models/army/armyRule";
import type { ListedUnit } from "../../models/army/record";
import { freeName, nameKey } from "../../models/names";
import type { Profile } from "../../models/profile";
import { type Stamp, toAttacker, toDefender } from "../../models/stamp";
import { hostIn, stays } from "./attachments";
import { bearsName } from "./match";
import type { Outcome } from "./outcome";
import { isSame } from "./threeWay";
import { KINDS, bodyOf } from "./units";

export type Built = Outcome & {
  name: string;
  profiles: Partial<Record<"attacker" | "defender", Profile>>;
};

const isRenamed = ({ last, listed }: Outcome): boolean =>
  !!last && !!listed && last.datasheet !== listed.datasheet;

/** A unit keeps its name, number and all, unless the list alone has renamed it. */
export function namesOf(units: Outcome[]): Map<Outcome, string> {
  const names = new Map<Outcome, string>();
  for (const unit of units) {
    const { stored, last } = unit;
    const isAsGiven = (last?.said.defender ?? last?.said.attacker)?.name === stored?.name;
    if (stored && !(isRenamed(unit) && isAsGiven)) names.set(unit, stored.name);
  }
  const taken = new Set([...names.values()].map(nameKey));
  for (const unit of units) {
    if (names.has(unit) || !unit.listed) continue;
    const name = freeName(unit.listed.printedName, taken);
    names.set(unit, name);
    taken.add(nameKey(name));
  }
  return names;
}

type Place = Pick<Profile, "name" | "army" | "leads">;

/** A profile in which nothing changes is the stored one itself. */
export function profilesOf(
  { bodies, stored }: Outcome,
  place: Place,
  stamp: Stamp,
): Built["profiles"] {
  const profiles: Built["profiles"] = {};
  for (const kind of KINDS) {
    const [body, old] = [bodies[kind], stored?.[kind]];
    if (!body) continue;
    const isKept =
      old?.name === place.name && old.leads === place.leads && isSame(bodyOf(old), body);
    const draft = { ...body, ...place, updatedAt: old?.updatedAt };
    if (isKept) profiles[kind] = old;
    else if ("weapons" in draft) profiles[kind] = toAttacker(draft, stamp, stored?.attacker);
    else profiles[kind] = toDefender(draft, stamp, stored?.defender);
  }
  return profiles;
}

export function entriesOf(
  units: Built[],
  gifts: ReadonlyMap<Built | null, ArmyRule[]>,
): ListedUnit[] {
  const kept = units.flatMap((unit) => {
    const known = unit.listed ?? (stays(unit) ? unit.last : undefined);
    return known ? { unit, known } : [];
  });
  return kept.map(({ unit, known: { fileId, datasheet, content } }) => {
    const { last, listed, stored, followed, profiles } = unit;
    const [ids, said] = [{ ...last?.ids }, { ...last?.said }];
    // The name that the app gave it, which tells whether the player has given it another.
    const given = (said.defender ?? said.attacker)?.name;
    const unnamed =
      last || !stored || bearsName(stored.name, datasheet) ? unit.name : listed?.unit.name;
    const name = given !== undefined && given !== stored?.name ? given : unnamed;
    for (const kind of KINDS) {
      const draft = followed[kind];
      if (!draft) continue;
      ids[kind] = profiles[kind]?.id;
      Object.assign(said, { [kind]: { ...bodyOf(draft), name } });
    }
    const host = listed?.unit.roles.length
      ? hostIn(units, unit, (each) => each.listed?.unit)
      : units[last?.leads ?? -1];
    const place = kept.findIndex((each) => each.unit === host);
    return {
      fileId,
      datasheet,
      content,
      leads: place < 0 ? null : place,
      ids,
      said,
      gives: gifts.get(unit),
    };
  });
}
