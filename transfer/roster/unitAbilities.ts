// A unit's abilities in both roles, and its gifts to other units.
import { type Ability, isCounted } from "../../models/ability";
import { LIMITS } from "../../models/limits";
import type { Clause } from "./abilities/reading";
import { type ByRole, abilitiesFor, asOption, factFor, uncountedClause } from "./clauseAbilities";
import { conditionalAbilities } from "./conditional";
import type { Settled } from "./defences";
import { beyondStats, isBonus } from "./inStats";
import { passesAll } from "./keywordTests";
import type { Squad } from "./models";
import type { Line } from "./printings";
import { withinUnit } from "./reach";
import { STEALTH } from "./readings";
import type { Source } from "./sources";
import { keywordsOf } from "./statLines";
import type { Entry } from "./tree";
import type { Edition } from "./types";
import type { Row } from "./weapons";
import { type Remark, plain } from "./wording";

/** What an ability does for other units. */
export interface Gift extends Entry {
  clauses: Clause[];
}

interface Holder {
  edition: Edition;
  squad: Squad;
  rows: Row[];
  lines: Line[];
  defences: Settled;
}

export function withinLimit(abilities: Ability[], remark: Remark): Ability[] {
  const distinct = [
    ...new Map(abilities.map((each) => [JSON.stringify({ ...each, text: "" }), each])).values(),
  ];
  const all = distinct.sort((a, b) => +isCounted(b) - +isCounted(a));
  const dropped = all.splice(LIMITS.abilities).map(({ name }) => name);
  if (dropped.length > 0) {
    remark(
      `A unit can have ${LIMITS.abilities} abilities, so these are left out: ${dropped.join(", ")}.`,
    );
  }
  return all;
}

/** A core rule is also linked by an ability that only grants it at times, or to others. */
function isOnlyMentioned({ name, origin }: Source, sources: Source[]): boolean {
  const mentions = (other: Source): boolean =>
    (other.origin === "unit" || other.origin === "model") &&
    /\bstealth ability/i.test(plain(other.text));
  return origin === "rule" && STEALTH.test(name) && sources.some(mentions);
}

const isGift = ({ who }: Clause): boolean => who !== "model" && who !== "unit";

/** Being in its aura, or picked, is what another unit's switch says. A further condition has its own. */
function asGift(clause: Clause, all: Clause[], name: string): Clause {
  const isLeading = clause.when === "leading";
  const gift = { ...clause, when: isLeading ? null : clause.when };
  if (clause.who === "army") return { ...gift, enabled: clause.enabled && !isLeading };
  const waitsForMore = !clause.enabled && all.some(({ enabled }) => enabled);
  const fact = clause.pick ? clause.fact : waitsForMore ? factFor(name, clause) : null;
  return { ...gift, enabled: false, switch: "unit", fact };
}

export function abilitiesOf(holder: Holder, remark: Remark): ByRole & { gifts: Gift[] } {
  const { edition, squad, rows, lines, defences } = holder;
  const keywords = keywordsOf(squad);
  const found = { attacker: conditionalAbilities(rows, remark), defender: [...defences.abilities] };
  const printed = [...found.attacker, ...found.defender];
  const gifts: Gift[] = [];

  function unprinted(clause: Clause, { name, origin }: Source): Clause[] {
    // What a leader gives its unit is taken out of the stats instead, once the units are joined.
    if (clause.who === "aura" || (squad.canLead && clause.who === "unit")) return [clause];
    const isBought = origin === "wargear" || origin === "enhancement";
    const hasBonus = isBought || (edition === 11 && !!clause.changesProfile);
    const weapons = rows.map(({ weapon }) => weapon);
    const left = beyondStats(clause, { weapons, lines, abilities: printed, hasBonus });
    if (
      Object.keys(clause.effects).some((key) => isBonus(key) && !(key in (left[0]?.effects ?? {})))
    )
      remark(`The bonus of ${name} is taken to be in its stats already.`);
    return left;
  }

  function ownPart(clause: Clause, source: Source): Clause[] {
    const qualifies = passesAll(clause.units, keywords);
    if (isGift(clause) && !(clause.who === "aura" && clause.enabled && qualifies)) return [];
    // Keywords that a leader lacks may be those of the squad that it joins.
    const enabled = clause.enabled && (qualifies || source.origin === "enhancement");
    return withinUnit({ ...clause, enabled }, source, squad, rows);
  }

  for (const source of defences.rest.filter((each) => !isOnlyMentioned(each, defences.rest))) {
    const { name, text, option, reading } = source;
    if (option && reading.clauses.some(({ enabled }) => enabled))
      remark(`${name} is off, as ${option.chooser} may have to pick it first.`);
    const clauses = reading.clauses.map((each) => (option ? asOption(each, option.pick) : each));
    const reaching = clauses.flatMap((clause) => ownPart(clause, source));
    // It names only weapons that the unit lacks, or that are printed under other names.
    const missed =
      reaching.length > 0 ? [] : clauses.filter((each) => !isGift(each) && each.weapons.length > 0);
    const uncounted = new Set([...reading.uncounted, ...missed.map(({ role }) => role)]);
    const own = reaching.flatMap((clause) => unprinted(clause, source));
    const given = clauses.filter(isGift).map((clause) => asGift(clause, clauses, name));
    // An ability of its own keeps the army rule of that name from a unit, so the rest comes along.
    const alsoOwn = clauses
      .filter((clause) => isGift(clause) && ownPart(clause, source).length === 0)
      .filter(
        ({ role, units }) => passesAll(units, keywords) && own.some((each) => each.role === role),
      )
      .flatMap((clause) => withinUnit(asGift(clause, clauses, name), source, squad, rows));
    const abilities = abilitiesFor(source, [
      ...own,
      ...alsoOwn,
      ...[...uncounted].map(uncountedClause),
    ]);
    found.attacker.push(...abilities.attacker);
    found.defender.push(...abilities.defender);
    if (given.length > 0) gifts.push({ name, text, clauses: given });
  }
  return {
    attacker: withinLimit(found.attacker, remark),
    defender: withinLimit(found.defender, remark),
    gifts,
  };
}
