// Turns the engine's notes into words.
import type { Circumstance, Note, SkipReason } from "../../engine";
import { isNegated, keywordsIn } from "../../models/keywordTest";
import { RULES, type RuleKey, rowOf } from "../../models/rules";

type Words = string | ((note: Note) => string);

const CIRCUMSTANCES: Record<Circumstance, [title: string, meaning: Words]> = {
  overwatch: ["Overwatch", "only a natural 6 hits"],
  indirect: ["Indirect fire", "low rolls fail, and the target has cover"],
  saveReroll: ["Save re-roll", "on the first failed save, if not yet spent"],
  attackReroll: ["Command re-roll", ({ value }) => `on one ${String(value)} roll`],
};

function failedTest({ detail = "" }: Note): string {
  const test = `${detail}`;
  return `target ${isNegated(test) ? "is" : "lacks"} ${keywordsIn(test.toUpperCase()).join(" or ")}`;
}

const SKIPPED: Record<SkipReason, Words> = {
  halfRange: "not at half range",
  stationary: "not stationary",
  charged: "did not charge",
  leading: "not leading a unit",
  led: "no leader is attached",
  belowStarting: "not below starting strength",
  belowHalf: "not below half strength",
  targetBelowStarting: "target is at full strength",
  targetBelowHalf: "target is not below half strength",
  failsTest: failedTest,
  smallUnit: "target has fewer than 5 models",
  noHitRoll: "no hit roll with Auto Hits",
  alreadyGiven: "one as good applies already",
  notInCover: "target is not in cover",
  meleeWeapon: "no effect in melee",
  coverIgnored: "the weapon ignores it",
  goodArmour: ({ detail }) => `no effect on ${detail}+ against AP 0`,
  invulnAsGood: "the invulnerable save is as good",
  armourAsGood: "the armour save is as good or better",
  noSave: "no save is possible",
  heldBack: "held for another weapon",
  damageIsOne: "damage is already 1",
  bestRoll: "the roll is already 2+",
  declined: "declined, as rolling to wound does more",
  noCharacter: "no character to single out",
  nothingToReroll: "no such roll can be re-rolled",
  unchanged: "changes no roll here",
};

function say(words: Words, note: Note): string {
  return typeof words === "string" ? words : words(note);
}

function isRule(rule: Note["rule"]): rule is RuleKey {
  return rule in RULES;
}

export function ruleTitle({ rule, value }: { rule: Note["rule"]; value?: unknown }): string {
  return isRule(rule) ? rowOf(rule).title(value) : CIRCUMSTANCES[rule][0];
}

/** A modifier or a core ability is named for its one effect, which is not worth saying twice. */
function sourceOf(note: Note): string | null {
  return note.source === ruleTitle(note) ? null : note.source;
}

function meaningOf(note: Note): string {
  const { rule, value, origin, detail } = note;
  const source = sourceOf(note);
  if (!isRule(rule)) return say(CIRCUMSTANCES[rule][1], note);
  if (source) return origin === "ability" ? `from ${source}` : `for ${source}`;
  if (rule === "cover") return detail === "skill" ? "skill worsens by 1" : "+1 to the armour save";
  return origin === "modifier" ? "from a modifier" : rowOf(rule).meaning(value);
}

export function describeNote(note: Note): string {
  if (!note.skipped) return `${ruleTitle(note)}: ${meaningOf(note)}`;
  const source = sourceOf(note);
  return `${ruleTitle(note)}${source ? ` (${source})` : ""}: ${say(SKIPPED[note.skipped], note)}`;
}
