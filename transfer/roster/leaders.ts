// Which units can join others, and which of the roster's units their texts name.
import type { Ability } from "../../models/ability";
import type { Draft } from "../../models/profile";
import { abilitiesOn } from "./sources";
import { type Entry, type Selection, descendants } from "./tree";
import type { Roster } from "./types";
import { lower, wordsOf } from "./wording";

interface Listed {
  unit: Selection;
  name: string;
  datasheet: string;
  canLead: boolean;
  keywords: string[];
  attacker?: Draft;
  defender?: Draft;
}

/** The fact that the reader gives a rule which waits for a leader and nothing else. */
const LED = "Led";
const TITLE = /^(?:leader|support)$/i;
const JOINS =
  /\b(?:this (?:model|unit)|it|the bearer) (?:can|must|may) (?:also )?(?:be attached to|join)\b/;
/** A squad that takes the leaders of another. */
const STANDS_IN =
  /attached to (?:an? |the )?([^,.]{1,80}?)(?: unit)?, it can be attached to this unit/;
/** What can stand on either side of a whole name, so that "Guard" is not found in "Reef Guard". */
const BEFORE = /(?:^|[^\w\s'-]|(?:^|\s)-|\b(?:an?|the|or|and|to|of|joins?|leads?|among|one))\s*$/;
const AFTER = /^s?\s*(?:$|[^\w\s'-]|-\s|(?:or|and|units?|as|only)\b)/;

const entriesOf = (unit: Selection): Entry[] => descendants(unit).flatMap(abilitiesOn);
const saysWhom = ({ name, text }: Entry): boolean =>
  TITLE.test(name) || (JOINS.test(lower(text)) && !STANDS_IN.test(lower(text)));

export function canLead(unit: Selection): boolean {
  return (
    entriesOf(unit).some(saysWhom) ||
    descendants(unit).some(
      ({ links, rules }) =>
        links.some(({ joins }) => joins) || rules.some(({ name }) => TITLE.test(name)),
    )
  );
}

function isNamedIn(text: string, name: string): boolean {
  const pieces = name ? text.split(name) : [];
  return pieces.some(
    (after, at) => at > 0 && BEFORE.test(pieces[at - 1].slice(-12)) && AFTER.test(after),
  );
}

function namesOf({ datasheet, unit }: Listed): string[] {
  const others = entriesOf(unit).flatMap(({ text }) => STANDS_IN.exec(lower(text))?.[1] ?? []);
  return [lower(datasheet).replace(/ ?\[.*/, ""), ...others].map((name) => name.replace(/s$/, ""));
}

export function whoMayLead(units: Listed[]): Roster["mayLead"] {
  const hosts = units
    .filter((each) => !each.canLead)
    .map((host) => ({ host, names: namesOf(host) }));
  const free = units.filter((each) => !(each.attacker ?? each.defender)?.leads && each.canLead);
  return Object.fromEntries(
    free.map((leader) => {
      const texts = entriesOf(leader.unit).filter(saysWhom);
      const text = lower(texts.map((each) => each.text.replace(/\n/g, " ; ")).join(";"));
      const named = hosts.filter(({ names }) => names.some((name) => isNamedIn(text, name)));
      return [leader.name, named.map(({ host }) => host.name)];
    }),
  );
}

/** Of a joined unit, squad first: turns on what waits only for a leader such as the file gives it. */
export function switchOnLed([squad, ...leaders]: Listed[]): void {
  const keywords = leaders
    .flatMap((leader) => leader.keywords)
    .map((each) => wordsOf(each).join(" "));
  const namesOne = ({ text }: Ability): boolean =>
    keywords.some((keyword) => ` ${wordsOf(text).join(" ")} `.includes(` ${keyword} `));
  for (const ability of [squad.attacker, squad.defender].flatMap((role) => role?.abilities ?? [])) {
    if (ability.fact === LED && !ability.pick && namesOne(ability)) ability.enabled = true;
  }
}
