// A copy at another size or cost, or with another leader. No profile changes.
import {
  type Part,
  type Unit,
  type Units,
  armyKey,
  isCharacter,
  mainProfile,
} from "../../models/army";
import { pointsOf } from "../../models/army/parts";
import { defenderWithModels, defenderWithPoints, withModels } from "../../models/army/resize";
import { sum, unitFrom } from "../../models/army/unit";
import { RANGES, type Range } from "../../models/limits";
import { nameKey } from "../../models/names";
import { type Kind, modelCount } from "../../models/profile";
import type { WhatIf } from "../../models/setup";
import { counted } from "../../utils/format";
import { formatPoints } from "../../utils/statLines";
import { attachVerb } from "../attaching";

const STANDS_ALONE = ["aircraft", "fortification", "titanic", "monster", "vehicle"];

function isLoner({ defender }: Part): boolean {
  return defender?.keywords.some((keyword) => STANDS_ALONE.includes(nameKey(keyword))) ?? false;
}

export function leadersOf({ parts }: Unit): Part[] {
  return parts.slice(1).filter((part) => attachVerb(part) === "Leads");
}

/** Its own leaders and, for a squad, its army's other characters that can join one. */
export function leadersFor(units: Units, unit: Unit): Part[] {
  const [squad] = unit.parts;
  const army = units.armies.find(({ name }) => armyKey(name) === armyKey(unit.army));
  const others = (isCharacter(squad) || isLoner(squad) ? [] : (army?.parts ?? [])).filter(
    (part) => isCharacter(part) && !isLoner(part),
  );
  return [...new Set([...leadersOf(unit), ...others])];
}

/** Without its leaders. */
export function modelsOf({ parts: [{ attacker, defender }] }: Unit, kind: Kind): number {
  if (attacker && (kind === "attacker" || !defender)) return attacker.models;
  return defender ? modelCount(defender) : 0;
}

/** Each stat line keeps a model. */
export function modelsRange({ parts: [{ defender }] }: Unit): Range {
  return { ...RANGES.models, min: 1 + (defender?.groups.length ?? 0) };
}

/** A leader that has been deleted, or has left the army, changes nothing. */
function attachedTo(units: Units, unit: Unit, { leaderId }: WhatIf): Part[] {
  const attached = unit.parts.slice(1);
  if (leaderId === undefined) return attached;
  const leader = leadersFor(units, unit).filter(({ id }) => id === leaderId);
  if (leaderId !== null && leader.length === 0) return attached;
  return [...leader, ...attached.filter((part) => !leadersOf(unit).includes(part))];
}

function resizedPart(part: Part, models: number | null, points: number | null): Part {
  const { attacker, defender } = part;
  const next = { ...part };
  if (attacker)
    next.attacker = { ...(models ? withModels(attacker, models, defender) : attacker), points };
  if (defender)
    next.defender = defenderWithPoints(
      models ? defenderWithModels(defender, models) : defender,
      points,
    );
  return next;
}

export function whatIfUnit(units: Units, original: Unit, kind: Kind, whatIf: WhatIf): Unit {
  if ([whatIf.models, whatIf.points, whatIf.leaderId].every((each) => each === undefined))
    return original;
  const [before] = original.parts;
  const attached = attachedTo(units, original, whatIf);
  const size = modelsOf(original, kind);
  const models = whatIf.models ? Math.max(whatIf.models, modelsRange(original).min) : size;
  const stated = before[kind]?.points ?? pointsOf(before);
  const points =
    whatIf.points === undefined
      ? stated && Math.round((stated * models) / size)
      : Math.max(0, whatIf.points - sum(attached.map((part) => pointsOf(part) ?? 0)));
  const squad = resizedPart(before, models === size ? null : models, points);
  const rules = original.rules.map((each) =>
    each.bearer === before ? { ...each, bearer: squad } : each,
  );
  const unit = unitFrom([squad, ...attached], rules);
  // Only its leader may have had the role.
  return mainProfile(unit, kind) ? { ...unit, points: whatIf.points ?? unit.points } : original;
}

/** Points that only follow from the rest are not named. */
export function describeWhatIf(
  unit: Unit,
  original: Unit,
  kind: Kind,
  { points }: WhatIf,
): string[] {
  if (unit === original) return [];
  const models = modelsOf(unit, kind);
  const [now, before] = [unit, original].map((each) =>
    leadersOf(each)
      .map(({ name }) => name)
      .join(" and "),
  );
  return [
    ...(models === modelsOf(original, kind) ? [] : [counted(models, "model")]),
    ...(points === undefined ? [] : [formatPoints(points)]),
    ...(now === before ? [] : [now ? `${now} leading` : "no leader"]),
  ];
}
