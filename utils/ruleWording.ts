// Turns the engine's notes into words.
import type { Note, RuleName, SkipReason } from "../engine";
import { signed } from "./format";

type Detail = Pick<Note, "value" | "keyword">;
type Words = string | ((detail: Detail) => string);

function titleCase(text = ""): string {
  return text.toLowerCase().replace(/(^|[\s-])\S/g, (letter) => letter.toUpperCase());
}

function modifier(roll: string): Words {
  return ({ value }) => `${signed(Number(value))} to ${roll}`;
}

function reroll(roll: string): Words {
  return ({ value }) =>
    value === "ones"
      ? `Re-roll 1s to ${roll}`
      : `Re-roll ${value === "failed" ? "failed" : "non-critical"} ${roll}s`;
}

const CAPPED = ({ value }: Detail): string => `${signed(Number(value))} is capped at ±1`;

const RULES: Record<RuleName, [title: Words, effect: Words]> = {
  blast: [
    ({ value }) => (value === 1 ? "Blast" : `Blast ${value}`),
    ({ value }) => `+${value} attack${value === 1 ? "" : "s"} for every 5 models`,
  ],
  rapidFire: [({ value }) => `Rapid Fire ${value}`, "extra attacks at half range"],
  autoHits: ["Auto Hits", "every attack hits, none critically"],
  hitMod: [modifier("hit"), "from the weapon"],
  hitBoost: [modifier("hit"), "from a modifier"],
  heavy: ["Heavy", "+1 to hit while stationary"],
  minusOneToHit: ["-1 to hit", "from the target"],
  hitCap: ["Hit modifiers", CAPPED],
  criticalHitOn: [({ value }) => `Critical hits on ${value}+`, "they always hit"],
  rerollHits: [reroll("hit"), "once per die"],
  lethalHits: ["Lethal Hits", "critical hits wound without a roll"],
  sustainedHits: [({ value }) => `Sustained Hits ${value}`, "extra hits for each critical hit"],
  woundMod: [modifier("wound"), "from the weapon"],
  woundBoost: [modifier("wound"), "from a modifier"],
  lance: ["Lance", "+1 to wound after a charge"],
  minusOneToWound: ["-1 to wound", "from the target"],
  woundCap: ["Wound modifiers", CAPPED],
  anti: [
    ({ keyword, value }) => `Anti-${titleCase(keyword)} ${value}+`,
    ({ value }) => `critical wounds on ${value}+`,
  ],
  twinLinked: ["Twin-Linked", "re-rolls failed wounds"],
  rerollWounds: [reroll("wound"), "once per die"],
  devastatingMortal: ["Devastating Wounds", "critical wounds skip the save and carry over"],
  devastatingSingle: ["Devastating Wounds", "critical wounds skip the save and harm one model"],
  apBoost: [({ value }) => (Number(value) > 0 ? "Better AP" : "Worse AP"), "from a modifier"],
  coverSkill: ["Cover", "skill worsens by 1"],
  coverSave: ["Cover", "+1 to the armour save"],
  ignoresCover: ["Ignores Cover", "the target gets no cover"],
  invuln: [({ value }) => `Invulnerable ${value}++`, "better than the armour save"],
  saveReroll: ["Save re-roll", "on the first failed save, if not yet spent"],
  melta: [({ value }) => `Melta ${value}`, ({ value }) => `+${value} damage at half range`],
  halfDamage: ["Half Damage", "halved, rounding up"],
  minusOneDamage: ["-1 Damage", "to no less than 1"],
  fnp: [({ value }) => `Feel No Pain ${value}+`, "rolled for each wound"],
};

const SKIPPED: Record<SkipReason, Words> = {
  smallUnit: "target has fewer than 5 models",
  notHalfRange: "not at half range",
  notStationary: "not stationary",
  notCharged: "did not charge",
  noHitRoll: "no hit roll with Auto Hits",
  lacksKeyword: ({ keyword = "" }) => `target lacks ${keyword.toUpperCase()}`,
  betterAnti: "a better Anti rule applies",
  strongerReroll: "a stronger re-roll applies",
  notInCover: "target is not in cover",
  meleeWeapon: "no effect in melee",
  coverIgnored: "the weapon ignores it",
  goodArmour: ({ value }) => `no effect on ${value}+ against AP 0`,
  worstSkill: "skill is already 6+",
  invulnAsGood: "the invulnerable save is as good",
  armourAsGood: "the armour save is as good or better",
  noSave: "no save is possible",
  heldBack: "held for another weapon",
  damageIsOne: "damage is already 1",
  apIsZero: "AP is already 0",
};

function say(words: Words, detail: Detail): string {
  return typeof words === "string" ? words : words(detail);
}

export function ruleTitle(note: Omit<Note, "skipped">): string {
  return say(RULES[note.rule][0], note);
}

export function describeNote(note: Note): string {
  const outcome = note.skipped ? SKIPPED[note.skipped] : RULES[note.rule][1];
  return `${ruleTitle(note)}: ${say(outcome, note)}`;
}
