// Tells whether a text bears on attacks at all, and on which side of them.
import { readPrinted } from "../../../models/printedRules";
import type { Role } from "./phrase";

const OFFENCE = new RegExp(
  "(?:hit|wound|damage) rolls?|critical (?:hit|wound)|suffers? [^.]{1,20} mortal wound" +
    "|[+-]\\d (?:ap|bs|ws|[asd])\\b" +
    "|(?:attacks|strength|damage|penetration|skill) characteristic|cannot have the benefit of cover" +
    "|\\[(?:lethal|sustained|devastating|precision|ignores|twin|lance|anti|heavy|blast|rapid|melta|torrent)",
);
const DEFENCE = new RegExp(
  "invulnerable sav|insv|[+-]\\d (?:t|sv)\\b|feel no pain|(?:the|has|have|and) stealth|saving throw|(?:toughness|save) characteristic" +
    "|(?<!cannot )ha(?:s|ve) the benefit of cover",
);
const UNDER_ATTACK =
  /(?:is|been) allocated to|attacks? (?:is made against|(?:that )?targets? (?:this|the bearer))|subtract 1 from the (?:hit|wound)/;
const OWN_HARM = /(?:this|'s) (?:unit|model) suffers [^.]{1,20} mortal wound/g;

/** Rules that the stat lines and weapon rows hold, or that change no roll. */
const CORE_RULE =
  /^(?:anti-|deadly demise|feel no pain|firing deck|leader|support|lone operative|melta|rapid fire|sustained hits|cleave)/;

export function isCoreRule(plainName: string): boolean {
  return CORE_RULE.test(plainName) || readPrinted(plainName).unknown.length === 0;
}

/** Where a text that gave no effects is shown; null if it does not bear on attacks. */
export function roleOf(plainText: string): Role | null {
  const text = plainText.replace(OWN_HARM, "");
  const isOffence = OFFENCE.test(text);
  if (isOffence) return UNDER_ATTACK.test(text) ? "defender" : "attacker";
  return DEFENCE.test(text) ? "defender" : null;
}
