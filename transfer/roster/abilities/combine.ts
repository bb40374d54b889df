// Puts a rule's clauses together: "instead" as a difference, options under one pick, like with like.
import { titleOf } from "../../../models/activeRules";
import { LIMITS } from "../../../models/limits";
import { effectsSchema } from "../../../models/ruleShapes";
import { antiTitle } from "../../../models/ruleValues";
import { type Effects, type RuleKey, rowOf } from "../../../models/rules";
import { clipped } from "../wording";
import type { Clause } from "./reading";
import type { Passage } from "./walk";

export interface Found {
  clause: Clause;
  passage: Passage;
}

const ADDITIVE: string[] = [
  "hitMod",
  "woundMod",
  "attacksMod",
  "strengthMod",
  "apMod",
  "damageMod",
  "skillMod",
  "toughnessMod",
  "saveMod",
];
const entriesOf = (effects: Effects): [RuleKey, unknown][] =>
  Object.entries(effects) as [RuleKey, unknown][];
const label = (text: string): string => clipped(text, LIMITS.abilityNameLength);

/** Abilities add up, so a replacement gives only what the earlier clauses lack. */
function subtractReplaced(found: Found[]): void {
  const isReplacing = ({ passage }: Found): boolean => passage.scope.notes.includes("INSTEAD");
  found.forEach((each, at) => {
    if (!isReplacing(each)) return;
    const { clause } = each;
    const earlier = found
      .slice(0, at)
      .filter((other) => other.clause.role === clause.role && !isReplacing(other));
    const [[key, value]] = entriesOf(clause.effects);
    const replaced = earlier.filter((other) => key in other.clause.effects).pop()?.clause;
    const held = replaced && (replaced.effects as Record<string, unknown>)[key];
    const keepsAll = earlier.some((other) =>
      found.some(
        (peer) =>
          peer.passage === each.passage &&
          entriesOf(peer.clause.effects)[0]?.[0] in other.clause.effects,
      ),
    );
    if (replaced && ADDITIVE.includes(key)) {
      const isWider = replaced.against === null || replaced.against === clause.against;
      if (isWider) clause.effects = { [key]: Number(value) - Number(held) };
    } else if (replaced ? rowOf(key).combine(held, value) !== value : !keepsAll) {
      // The earlier clause would have to end, which no ability can say.
      for (const other of [each, ...earlier]) other.clause.enabled = false;
    }
  });
}

function titleFor(name: string, clauses: Clause[]): string {
  const titles = clauses.flatMap(({ effects, grants, role, against }) =>
    entriesOf(effects).map(([key, value]) => {
      if (grants === "anti" && against)
        return antiTitle({ keyword: against, threshold: Number(value) });
      if (grants) return rowOf(grants).name;
      return rowOf(key).changes === role ? titleOf({ key, value }) : rowOf(key).enemyTitle(value);
    }),
  );
  return label([name, [...new Set(titles)].join(", ")].filter(Boolean).join(": "));
}

function nameOptions(name: string, found: Found[]): void {
  const options = found.filter(({ passage }) => passage.option);
  const isPeer = (first: Found, second: Found): boolean =>
    first.passage.option?.id === second.passage.option?.id;
  const titles = options.map((each) =>
    titleFor(
      name,
      options.filter((other) => isPeer(each, other)).map(({ clause }) => clause),
    ),
  );
  options.forEach((each, at) => {
    const { clause, passage } = each;
    const isShared = options.some(
      (other, index) => titles[index] === titles[at] && !isPeer(each, other),
    );
    const title = isShared
      ? `${titles[at]} (${passage.option?.label ?? clause.against ?? clause.kind ?? "any"})`
      : titles[at];
    const isCall =
      clause.who === "army" && passage.scope.doubts.some((term) => /^(?:BATTLE|STEP)$/.test(term));
    const owner = isCall || clause.switch === "army" ? "army" : "unit";
    const fact = (owner === "army" && passage.option?.label) || title;
    Object.assign(clause, {
      enabled: false,
      switch: owner,
      pick: label(name || "Pick one"),
      fact: label(fact),
    });
  });
}

/** Switches of one rule that wait for different things need different labels. */
function nameSwitches(name: string, found: Found[]): void {
  const unnamed = found.filter(({ clause }) => !clause.enabled && !clause.fact);
  const isExtra = ({ passage }: Found): boolean =>
    passage !== unnamed[0].passage &&
    passage.scope.notes.includes("INSTEAD") &&
    !unnamed[0].passage.scope.notes.includes("INSTEAD");
  for (const { clause, passage } of unnamed.filter(isExtra)) {
    clause.fact = titleFor(
      name,
      unnamed.filter((each) => each.passage === passage).map((each) => each.clause),
    );
  }
}

export function combined(name: string, found: Found[]): Clause[] {
  subtractReplaced(found);
  const changing = found.filter(({ clause }) => Object.values(clause.effects).every(Boolean));
  nameOptions(name, changing);
  nameSwitches(name, changing);
  const alike = new Map<string, Clause>();
  for (const { clause } of changing) {
    const key = JSON.stringify({ ...clause, effects: null });
    const effects: Record<string, unknown> = { ...alike.get(key)?.effects };
    for (const [rule, value] of entriesOf(clause.effects)) {
      const isAdded = rule in effects && !ADDITIVE.includes(rule);
      effects[rule] = isAdded ? rowOf(rule).combine(effects[rule], value) : value;
    }
    alike.set(key, { ...clause, effects });
  }
  return [...alike.values()];
}

export const isValid = ({ effects }: Clause): boolean => effectsSchema.safeParse(effects).success;
