// A roster lists a weapon as carried even where an ability lends it only for a while.
import type { Source } from "./sources";
import type { Row } from "./weapons";
import { type Remark, plain } from "./wording";

const LENDS = /\buntil [^.]{1,80} is equipped with (?:the|an?) ([^.,]{1,60}?)(?: weapon)?(?:\.|$)/i;

export function switchOffLent(rows: Row[], sources: Source[], remark: Remark): void {
  for (const { name, text } of sources) {
    const lent = text.includes("equipped") && LENDS.exec(plain(text))?.[1].toLowerCase();
    for (const { weapon } of lent ? rows : []) {
      if (!weapon.enabled || plain(weapon.name).toLowerCase() !== lent) continue;
      weapon.enabled = false;
      remark(`${weapon.name} is off: the unit has it only as ${name} says.`);
    }
  }
}
