// Adds to a scope what a statement's terms say. A term that is not known to be harmless is a doubt.
import type { WeaponKind } from "../../../models/weapon";
import type { Meaning } from "./meaning";
import { wordsOf } from "./pattern";
import { type Scope, union } from "./scope";

const setOf = (terms: string): Set<string> => new Set(terms.split(" "));
const NOTES = setOf(
  "INCOMING STRONGER INSTEAD OTHERWISE LASTING LIMITED MORTAL PSYCHIC BLOCKED CRITHIT CRITWOUND PER THEATTACK TARGET WEAPON ENEMY OPPONENT",
);
const HARMLESS = setOf(
  "ME US THAT SAME VAGUE IT ITS LED LEADS UNIT MODEL FRIENDS AURA PICKED ABOUTME ABOUTUS ATTACK ATTACKER RANGED MELEE VS" +
    " SHOOTING FIGHT PHASE TURN END SELECTED SUCCESS ROLL MODIFIER TRAIT IF ONLY AND OR , : ( )",
);
const INCOMING =
  /\bENEMY (?:RANGED |MELEE )?ATTACK|\bVS (?:ME|US|LED|FRIENDS|AURA)\b|\b(?:ME|US) TARGET (?:RANGED |MELEE )?ATTACK/;
const OUTGOING = /\b(?:ME|US|LED|FRIENDS) (?:@\d+ )?(?:RANGED |MELEE )?(?:ATTACK|WEAPON)/;

function groupIn(has: (term: string) => boolean): Scope["group"] {
  if (has("PICKED")) return "picked";
  if (has("AURA")) return "aura";
  if (has("FRIENDS")) return "army";
  return has("LED") || has("LEADS") ? "unit" : null;
}

function whoIn(
  terms: string[],
  has: (term: string) => boolean,
  group: Scope["group"],
  isNew: boolean,
): Scope["who"] {
  if (has("LED")) return "unit";
  if (group && has("THAT")) return group;
  if (isNew && group !== "unit" && !(group === "aura" && (has("ME") || has("US")))) return group;
  if (terms.lastIndexOf("US") > terms.lastIndexOf("ME")) return group === "army" ? group : "unit";
  if (has("ME")) return "model";
  if (isNew && has("IT") && !has("ITS")) return "model";
  return null;
}

/** `outer`, narrowed by what some terms say. Who, which kind and which weapons replace the outer ones. */
export function narrowed(outer: Scope, terms: string[], meanings: Meaning[]): Scope {
  const present = new Set(terms.map((term) => (term === "SAME" ? "THAT" : term)));
  const has = (term: string): boolean => present.has(term);
  const said = terms
    .filter((term) => term[0] === "@")
    .map((term) => meanings[Number(term.slice(1))]);
  const all = (key: "against" | "units" | "models" | "weapons"): string[] =>
    said.flatMap((each) => each[key] ?? []);
  const kindsOf = (ranged: string, melee: string): WeaponKind[] => [
    ...(has(ranged) ? (["ranged"] as const) : []),
    ...(has(melee) ? (["melee"] as const) : []),
  ];
  const either = <T>(inner: T[], held: T[]): T[] => (inner.length > 0 ? union(inner, []) : held);

  const newGroup = groupIn(has);
  const group = (newGroup === "army" && outer.group === "picked" ? null : newGroup) ?? outer.group;
  const who = whoIn(terms, has, group, newGroup !== null);
  const conditions = [
    ...said.flatMap(({ when }) => when ?? []),
    ...(has("LED") ? (["leading"] as const) : []),
  ];
  const waits = said.flatMap(({ wait }) => wait ?? []);
  const isRestated = (term: string): boolean =>
    outer.group === "picked" &&
    (term === "CHOSEN" || (term[0] === "{" && outer.units.includes(wordsOf(term).toUpperCase())));
  const doubts = terms.filter(
    (term) => term[0] !== "@" && !NOTES.has(term) && !HARMLESS.has(term) && !isRestated(term),
  );
  const limits =
    conditions.length +
    waits.length +
    all("against").length +
    Number(has("STRONGER") || newGroup !== null);
  if (terms.filter((term) => term === "IF").length > limits) doubts.push("IF");
  if (terms.includes("SAME") && (!group || group === "unit") && !outer.notes.includes("MARKED"))
    doubts.push("SAME");
  if (
    has("VAGUE") &&
    (outer.notes.includes("ENEMY") || (!outer.group && outer.notes.includes("TARGET")))
  )
    doubts.push("VAGUE");
  // Being near friends is a condition, where the effect is not theirs.
  if (group === "aura" && who && who !== "aura") doubts.push("AURA");
  if (
    has("OR") &&
    conditions.length + waits.length > 0 &&
    limits > 1 &&
    !(has("RANGED") && has("MELEE"))
  )
    doubts.push("OR");

  const text = terms.join(" ");
  const ways = [
    ...(INCOMING.test(text) ? ["INCOMING"] : []),
    ...(OUTGOING.test(text) ? ["OUTGOING"] : []),
  ];
  if (has("VS") && !ways.includes("INCOMING")) ways.push("TARGET");
  const isTurned = ways.some((way) => way !== "TARGET");
  const held = isTurned
    ? outer.notes.filter((note) => note !== "INCOMING" && note !== "OUTGOING")
    : outer.notes;
  const about = has("ABOUTUS") ? "unit" : has("ABOUTME") ? "model" : null;
  const pronoun = has("THAT") ? "unit" : has("IT") || has("ITS") ? "model" : null;
  return {
    who: who ?? (newGroup ? null : outer.who),
    group,
    fallback:
      outer.fallback === "army"
        ? "army"
        : (about ?? (pronoun === "unit" ? pronoun : (outer.fallback ?? pronoun))),
    kinds: either(kindsOf("RANGED", "MELEE"), outer.kinds),
    phases: union(outer.phases, kindsOf("SHOOTING", "FIGHT")),
    conditions: union(outer.conditions, conditions),
    waits: union(outer.waits, waits),
    against: union(outer.against, all("against")),
    units:
      newGroup && newGroup !== "unit"
        ? either(all("units"), outer.units)
        : union(outer.units, all("units")),
    models: either(all("models"), outer.models),
    // "That rifle" is the one that was named in full.
    weapons: either(
      all("weapons").map((name) => outer.weapons.find((full) => full.endsWith(` ${name}`)) ?? name),
      outer.weapons,
    ),
    notes: [...new Set([...held, ...ways, ...terms.filter((term) => NOTES.has(term))])],
    doubts: union(outer.doubts, doubts),
  };
}
