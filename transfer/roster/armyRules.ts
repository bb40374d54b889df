// The army's and the detachment's rules: found once, each with the units that have it.
import type { ArmyRule } from "../../models/army/armyRule";
import { distinct } from "../../models/army/unit";
import type { Clause } from "./abilities/reading";
import { abilitiesFor, asOption, rulesFor, uncountedClause } from "./clauseAbilities";
import { beyondStats } from "./inStats";
import { passesAll } from "./keywordTests";
import { amongWeapons } from "./reach";
import type { Reader } from "./readings";
import type { SharedRule } from "./sharedRules";
import type { Selection } from "./tree";
import type { Edition } from "./types";
import type { ReadUnit } from "./unit";
import { withinLimit } from "./unitAbilities";
import type { Remark } from "./wording";

type Member = ReadUnit & { unit: Selection; remark: Remark };

/** `tests`, with more if needed, such that only `having` pass. Null if no keywords tell them. */
function testsTelling(having: Member[], all: Member[], tests: string[]): string[] | null {
  const passes =
    (test: string) =>
    ({ keywords }: Member) =>
      passesAll([test], keywords);
  const others = all.filter((each) => !having.includes(each) && passesAll(tests, each.keywords));
  if (others.length === 0) return tests;
  const faction = having[0].factions.find(
    (each) => having.every(passes(each)) && !others.every(passes(each)),
  );
  if (faction) return testsTelling(having, all, [...tests, faction]);
  const telling = [...having[0].keywords, ...others[0].keywords.map((each) => `non-${each}`)].find(
    (test) => having.every(passes(test)) && !others.some(passes(test)),
  );
  return telling ? [...tests, telling] : null;
}

/** Allies have none of the faction keywords that most units have. */
function withoutAllies(units: Member[]): Member[] {
  const having = (faction: string): Member[] =>
    units.filter(({ factions }) => factions.includes(faction));
  const byFaction = distinct(units.flatMap(({ factions }) => factions)).map(having);
  return byFaction.sort((a, b) => b.length - a.length)[0] ?? units;
}

function holdersOf({ printedOn, force }: SharedRule, clause: Clause, all: Member[]): Member[] {
  const among = (units: Selection[]): Member[] => {
    const listed = new Set(units);
    return all.filter(({ unit }) => listed.has(unit));
  };
  const isNamed = clause.units.some((test) => !test.startsWith("non-"));
  const listed = isNamed ? among(force) : withoutAllies(among(force));
  return (printedOn.length > 0 ? among(printedOn) : listed).filter(({ keywords }) =>
    passesAll(clause.units, keywords),
  );
}

/** Whether it starts on, and whose switch it is if not. */
function settled(clause: Clause, { printedOn, option }: SharedRule): Clause {
  if (option) return { ...asOption(clause, option.pick), switch: "army" };
  const isOwn = clause.who === "unit" || clause.who === "model";
  // "This unit" in a rule that no unit prints does not say which.
  const isClaimed = clause.who === "army" || (isOwn && printedOn.length + clause.units.length > 0);
  return { ...clause, enabled: clause.enabled && isClaimed && clause.models.length === 0 };
}

function unprinted(clause: Clause, having: Member[], edition: Edition): Clause[] {
  const weapons = having.flatMap(({ attacker }) => attacker?.weapons ?? []);
  return beyondStats(amongWeapons(clause, weapons), {
    weapons,
    lines: having.flatMap(({ defender }) => (defender ? [defender, ...defender.groups] : [])),
    abilities: having.flatMap(
      ({ attacker }) => attacker?.abilities.filter(({ text }) => !text) ?? [],
    ),
    hasBonus: edition === 11 && !!clause.changesProfile,
  });
}

function keepOnUnits(rule: SharedRule, kept: Map<Member, Clause[]>): void {
  kept.forEach((clauses, member) => {
    const abilities = abilitiesFor(rule, clauses);
    for (const role of ["attacker", "defender"] as const) {
      const profile = member[role];
      if (profile)
        profile.abilities = withinLimit([...profile.abilities, ...abilities[role]], member.remark);
    }
  });
}

/** Where no keyword test can tell who has a rule, it is added to those units' drafts instead. */
export function armyRulesOf(
  rule: SharedRule,
  all: Member[],
  read: Reader,
  edition: Edition,
): ArmyRule[] {
  const { clauses, uncounted } = read(rule);
  const units = clauses[0]?.units ?? [];
  const told: Clause[] = [];
  const kept = new Map<Member, Clause[]>();
  for (const said of [
    ...clauses,
    ...uncounted.map((role) => ({ ...uncountedClause(role), units })),
  ]) {
    const having = holdersOf(rule, said, all);
    if (having.length === 0) continue;
    const left = unprinted(settled(said, rule), having, edition);
    const tests = testsTelling(having, all, said.units);
    if (tests) told.push(...left.map((clause) => ({ ...clause, units: tests })));
    else for (const each of having) kept.set(each, [...(kept.get(each) ?? []), ...left]);
  }
  keepOnUnits(rule, kept);
  return rulesFor(rule, told, null);
}

/** What units give to others, one rule for each giver, so that it lasts while any of them lives. */
export function giftRulesOf(all: (Member & { name: string })[]): ArmyRule[] {
  const weapons = all.flatMap(({ attacker }) => attacker?.weapons ?? []);
  return all.flatMap(({ name, gifts }) =>
    gifts.flatMap((gift) =>
      rulesFor(
        gift,
        gift.clauses.map((each) => amongWeapons(each, weapons)),
        name,
      ),
    ),
  );
}
