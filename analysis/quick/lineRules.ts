// Rules in a typed line, which has no commas to part them: "lethal hits sus 1 anti-vehicle 4+".
import { type ActiveRule, titleOf } from "../../models/activeRules";
import { readPrinted } from "../../models/printedRules";
import type { Kind } from "../../models/profile";
import { keysOn, rowOf } from "../../models/rules";

const MOST_WORDS = 5;

const SHORTHAND: [RegExp, string][] = [
  [/^lethals?$/, "lethal hits"],
  [/^(?:devs?|devastating)(?: wounds?)?$/, "devastating wounds"],
  [/^sus(?:tained)?(?: hits)? ?(\d|d3)$/, "sustained hits $1"],
  [/^sus(?:tained)?(?: hits)?$/, "sustained hits 1"],
  [/^(?:twin|tl)$/, "twin-linked"],
  [/^rf ?(\w+)$/, "rapid fire $1"],
  [/^(?:auto|auto-?hits?|auto hit)$/, "torrent"],
  [/^crit(?:ical)?s?(?: hits)?(?: on)? (\d\+)$/, "critical hits on $1"],
  [/^-1 ?(?:d|dmg)$/, "-1 damage"],
];
const REROLL =
  /^(?:re-?roll(?:s|ing)?|rr) (?:(1s|ones) to (hit|wound)|(?:all )?(hit|wound)s?( (?:rolls )?(?:of 1|1s))?)$/;

function defenceTitled(text: string): ActiveRule | undefined {
  return keysOn("defender")
    .flatMap((key) => rowOf(key).values.map((value) => ({ key, value })))
    .find((rule) => titleOf(rule).toLowerCase() === text);
}

/** Empty for a keyword that changes no roll, such as Assault; undefined if the words are no rule. */
function rulesNamed(words: string, kind: Kind): ActiveRule[] | undefined {
  const text = SHORTHAND.reduce((each, [short, full]) => each.replace(short, full), words);
  if (kind === "defender") {
    const defence = defenceTitled(text);
    return defence && [defence];
  }
  const [, ones, first, roll = first, ofOne = ones] = REROLL.exec(text) ?? [];
  if (roll) {
    return [
      { key: roll === "hit" ? "rerollHits" : "rerollWounds", value: ofOne ? "ones" : "failed" },
    ];
  }
  // "Anti" reads up to a roll, so it must not run on into the stats.
  if (/^anti\b.*\d.* \S/.test(text)) return undefined;
  const { rules, unknown } = readPrinted(text);
  return unknown.length > 0 || rules.some(({ against }) => against) ? undefined : rules;
}

/** The longest rule that `text` starts with, and how many letters it takes. */
export function leadingRule(text: string, kind: Kind): [ActiveRule[], number] | undefined {
  const words = text.split(" ", MOST_WORDS);
  for (let count = words.length; count > 0; count--) {
    const phrase = words.slice(0, count).join(" ");
    const rules = rulesNamed(phrase, kind);
    if (rules) return [rules, phrase.length];
  }
  return undefined;
}

/** Such a rule counts for each weapon, so the line must say how many there are. */
export function addsAttacks({ key }: ActiveRule): boolean {
  return key === "rapidFire" || key === "blast" || key === "blastAttacks";
}
