// Which units are offered an attachment, and in what words.
import { type Part, isCharacter, unitsOf } from "../models/army";
import type { Keyworded } from "../models/army/parts";
import { nameKey } from "../models/names";
import type { Library, Profile } from "../models/profile";

const ALWAYS_ALONE = ["aircraft", "fortification", "titanic"];
const NO_RETINUE = [...ALWAYS_ALONE, "battleline", "monster", "vehicle"];

/** Without keywords, nothing tells a retinue from a leader. */
function isRetinue(part: Keyworded): boolean {
  return !!part.defender?.keywords.length && !isCharacter(part);
}

export function attachVerb(part: Keyworded): "Leads" | "Joins" {
  return isRetinue(part) ? "Joins" : "Leads";
}

/** One profile of each unit that it could be attached to. */
export function hostsFor(library: Library, { id: leaderId }: Part): Profile[] {
  const units = unitsOf(library);
  return [...library.attackers, ...library.defenders].filter(
    ({ id }) => units.partOf(id)?.id === id && units.refusalToAttach(leaderId, id) === null,
  );
}

export function canAttach(library: Library, part: Part): boolean {
  const units = unitsOf(library);
  if (units.hostOf(part.id)) return true;
  const isLed = (units.unitOf(part.id)?.parts.length ?? 1) > 1;
  if (!isCharacter(part) && (part.army === null || isLed)) return false;
  const barred = isRetinue(part) ? NO_RETINUE : ALWAYS_ALONE;
  if (part.defender?.keywords.some((keyword) => barred.includes(nameKey(keyword)))) return false;
  return hostsFor(library, part).length > 0;
}
