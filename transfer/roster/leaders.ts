// Which units can join others, and which of the roster's units their texts name.
import type { Ability } from "../../models/ability";
import type { Draft } from "../../models/profile";
import type { Steps } from "../steps";
import { abilitiesOn } from "./sources";
import { type Entry, type Selection, descendants } from "./tree";
import type { Roster } from "./types";
import { lower, plain, unmarked, wordsOf } from "./wording";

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
/** A name goes on past these, so that "Guard" is not found in "Reef Guard" or "Guard with Pikes". */
const JOINED_BEFORE =
  /(?:[\w']-?|\b(?!(?:AN?|OR|AND|Joins?|Leads?|Only)\b)[A-Z][\w'-]* | (?:with|on) )$/;
const JOINED_AFTER = /^[sS]?(?:-\w| (?!(?:OR|AND|Units?)\b)[A-Z]| (?:with|on) )|^(?![sS]\b)\w/;

const entriesOf = (unit: Selection): Entry[] => descendants(unit).flatMap(abilitiesOn);
/** Spares most texts the closer look. */
const mayJoin = ({ text }: Entry): boolean => /attached|join/i.test(unmarked(text));
const saysWhom = ({ name, text }: Entry): boolean =>
  TITLE.test(name) ||
  (mayJoin({ name, text }) && JOINS.test(lower(text)) && !STANDS_IN.test(lower(text)));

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
  const said = text.toLowerCase();
  for (let at = name ? said.indexOf(name) : -1; at >= 0; at = said.indexOf(name, at + 1)) {
    const [before, after] = [text.slice(Math.max(0, at - 30), at), text.slice(at + name.length)];
    if (!JOINED_BEFORE.test(before) && !JOINED_AFTER.test(after)) return true;
  }
  return false;
}

function namesOf({ datasheet, unit }: Listed): string[] {
  const others = entriesOf(unit)
    .filter(mayJoin)
    .flatMap(({ text }) => STANDS_IN.exec(lower(text))?.[1] ?? []);
  return [lower(datasheet).replace(/ ?\[.*/, ""), ...others];
}

function hostsOf(leader: Listed, units: Listed[], names: string[][]): string[] {
  const entries = entriesOf(leader.unit).filter(saysWhom);
  // What stands in brackets is about units that it can't share a squad with.
  const text = plain(entries.map((each) => each.text.replace(/\n|\([^()]*\)/g, " ; ")).join(" ; "));
  // A leader lists datasheets. A retinue names a keyword, and can join a leader.
  const isRetinue = !entries.some(({ name }) => TITLE.test(name));
  const isHost = (host: Listed, at: number): boolean =>
    host.datasheet !== leader.datasheet &&
    (isRetinue || !host.canLead) &&
    [...names[at], ...(isRetinue ? host.keywords.map(lower) : [])].some((name) =>
      isNamedIn(text, name.replace(/s$/, "")),
    );
  return units.filter(isHost).map(({ name }) => name);
}

export function* whoMayLead(units: Listed[]): Steps<Roster["mayLead"]> {
  const free = units.filter((each) => each.canLead && !(each.attacker ?? each.defender)?.leads);
  const names = free.length > 0 ? units.map(namesOf) : [];
  const hosts: [string, string[]][] = [];
  for (const leader of free) {
    yield 0;
    hosts.push([leader.name, hostsOf(leader, units, names)]);
  }
  return Object.fromEntries(hosts);
}

/** Of a joined unit, squad first: turns on what waits only for a leader such as the file gives it. */
export function switchOnLed([squad, ...leaders]: Listed[]): void {
  const keywords = leaders
    .flatMap((leader) => leader.keywords)
    .map((each) => wordsOf(each).join(" "));
  const namesOne = ({ text }: Ability): boolean =>
    keywords.some((keyword) => ` ${wordsOf(text).join(" ")} `.includes(` ${keyword} `));
  for (const ability of [squad.attacker, squad.defender].flatMap((role) => role?.abilities ?? [])) {
    // A bodyguard's Feel No Pain is for the model that it guards.
    const isForLeader =
      !!ability.effects.fnp || /\bthat (?:\S+ ){0,2}model\b/.test(lower(ability.text));
    if (ability.fact !== LED || ability.pick || isForLeader || !namesOne(ability)) continue;
    Object.assign(ability, { enabled: true }, ability.when === null && { when: "led", fact: null });
  }
}
