// Phrases that change a characteristic of an attack, a weapon or a model.
import type { Effects } from "../../../models/rules";
import { type Gift, type Meaning, gives, listOf, phrase } from "./phrase";
import { HOLDER, SOME_WEAPONS, WEAPONS, subjectOf } from "./subjects";

const CHANGES = {
  attacks: "attacksMod",
  strength: "strengthMod",
  "armour penetration": "apMod",
  damage: "damageMod",
  "ballistic skill": "skillMod",
  "weapon skill": "skillMod",
  toughness: "toughnessMod",
} as const;
const STAT_NAMES = Object.keys(CHANGES) as (keyof typeof CHANGES)[];
const STATS = `${listOf(`(?:${STAT_NAMES.join("|")})`)} characteristics?`;
const OWNER = `that attack|those weapons|such weapons|${WEAPONS}|${SOME_WEAPONS}|${HOLDER}`;
const WHOLE_OWNER = new RegExp(`^(?:that attack|(?:those|such) weapons|${WEAPONS}|${HOLDER})$`);

function changed(verb: string, amount: string, stats: string): Effects | null {
  const by = /add|improve|increase/.test(verb) ? Number(amount) : -Number(amount);
  const keys = STAT_NAMES.filter((name) => stats.includes(name)).map((name) => CHANGES[name]);
  if (by < 0 && keys.includes("damageMod")) {
    return by === -1 && keys.length === 1 ? { minusOneDamage: true } : null;
  }
  // These are printed so that lower is better, so adding to them could mean either.
  if (/add|subtract/.test(verb) && /penetration|skill/.test(stats)) return null;
  return Object.fromEntries(keys.map((key) => [key, by]));
}

function change(effects: Effects | null, stats: string, owner: string): Meaning | null {
  if (!effects) return null;
  const isRanged = stats.includes("ballistic skill");
  const kind = isRanged ? "ranged" : "melee";
  const hasOneSkill = isRanged !== stats.includes("weapon skill");
  const gift: Gift = { effects, changesProfile: owner !== "that attack" };
  const role = owner.includes("weapons") ? "attacker" : "defender";
  return {
    gifts: [hasOneSkill ? { ...gift, kind } : gift],
    subject: /^(?:that attack|those|such)/.test(owner) ? undefined : subjectOf(role, owner),
    unsure: !WHOLE_OWNER.test(owner) || (hasOneSkill && Object.keys(effects).length > 1),
  };
}

const SHORT_NAMES: Record<string, string> = {
  a: "attacks",
  s: "strength",
  ap: "armour penetration",
  d: "damage",
  bs: "ballistic skill",
  ws: "weapon skill",
  t: "toughness",
};

/** "+1 S and AP", as the 11th edition prints it. */
function shortChange(sign: string, by: string, letters: string): Meaning | null {
  const stats = letters.replace(/[a-z]+/g, (word) => (word === "and" ? word : SHORT_NAMES[word]));
  return change(changed(sign === "+" ? "improve" : "worsen", by, stats), stats, "those weapons");
}

const ADD = "(add|subtract) ([1-6]) (?:to|from)";
const IMPROVE = "(improve|worsen|increase|reduce)";

export const CHARACTERISTICS = [
  phrase(`${ADD} the (${STATS}) of (${OWNER})`, (verb, by, stats, owner) =>
    change(changed(verb, by, stats), stats, owner),
  ),
  phrase(
    `${ADD} the (${STATS}) and ${ADD} the (${STATS}) of (${OWNER})`,
    (verb, by, stats, nextVerb, nextBy, nextStats, owner) => {
      const first = changed(verb, by, stats);
      const second = changed(nextVerb, nextBy, nextStats);
      return change(first && second && { ...first, ...second }, stats, owner);
    },
  ),
  phrase(`${ADD} (that attack|${HOLDER})'s (${STATS})`, (verb, by, owner, stats) =>
    change(changed(verb, by, stats), stats, owner),
  ),
  phrase(`${IMPROVE} the (${STATS}) of (${OWNER}) by ([1-6])`, (verb, stats, owner, by) =>
    change(changed(verb, by, stats), stats, owner),
  ),
  phrase(`${IMPROVE} (that attack)'s (${STATS}) by ([1-6])`, (verb, owner, stats, by) =>
    change(changed(verb, by, stats), stats, owner),
  ),
  phrase(`(?:ha(?:ve|s) )?([+-])([1-6]) (${listOf("(?:ap|bs|ws|[asdt])")})`, shortChange),
  phrase(
    "halve (?:the damage characteristic of that attack|that attack's damage characteristic)",
    gives({ halfDamage: true }),
  ),
];
