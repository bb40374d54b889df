// The one table of weapon rules, effects and defences. Schemas, editors, chips, wording and the
// reader of printed keywords all derive from it; what each rule does is in engine/rules/.
import { dice, field, listOf, oneOf, orDefault, whole } from "./fields";
import { LIMITS, RANGES } from "./limits";
import { type RuleRow, change, onOff, ranked, row, threshold } from "./ruleRows";
import {
  type Anti,
  type MortalWounds,
  REROLLS,
  type Reroll,
  type SustainedHits,
  antiSchema,
  antiTitle,
  mortalWoundsSchema,
  mortalWoundsTitle,
  rerollTitle,
  sustainedHits,
} from "./ruleValues";

/** Where a rule can stand: among a weapon's rules, an ability's effects or a defender's fields. */
export type RuleSite = "weapon" | "effect" | "defender";

function on<const H extends RuleSite, T>(sites: readonly H[], rule: RuleRow<T>) {
  return { ...rule, sites };
}

const WEAPON = ["weapon"] as const;
const EFFECT = ["effect"] as const;
const EITHER = ["weapon", "effect"] as const;

const signed = (value: number, what: string): string => `${value > 0 ? "+" : ""}${value} ${what}`;
const improved = (value: number, what: string): string =>
  `${value > 0 ? "Better" : "Worse"} ${what}${Math.abs(value) > 1 ? ` by ${Math.abs(value)}` : ""}`;

/** A bonus is its holder's own. A penalty comes from the other side, so it says whose stat it is. */
function titles(words: typeof signed, whose: "attacker" | "target", stat: string) {
  return {
    title: (value: number) => words(value, value < 0 ? `${whose} ${stat}` : stat),
    enemyTitle: (value: number) => words(value, `enemy ${stat}`),
  };
}

function modifier(roll: "hit" | "wound"): RuleRow<number> {
  const name = roll === "hit" ? "Hit modifier" : "Wound modifier";
  const meaning = `changes the ${roll} roll`;
  const title = (value: number): string => signed(value, `to ${roll}`);
  const enemyTitle = (value: number): string => signed(value, `to enemy ${roll} rolls`);
  return change({ step: roll, name, title, enemyTitle, meaning }, RANGES.modifier, [1, -1]);
}

function reroll(roll: "hit" | "wound"): RuleRow<Reroll> {
  const title = (value: Reroll): string => rerollTitle(value, roll);
  return ranked(
    { step: roll, name: `Re-roll ${roll}s`, title, meaning: "once per die" },
    oneOf(REROLLS),
    REROLLS,
    (value) => REROLLS.indexOf(value),
  );
}

// prettier-ignore
export const RULES = {
  blast: on(WEAPON, onOff({ step: "attacks", name: "Blast", meaning: "+1 attack for every 5 models", printed: ["blast", "cleave"] })),
  blastAttacks: on(WEAPON, row<number>(
    { step: "attacks", name: "Blast", meaning: (attacks) => `+${attacks} attacks for every 5 models`, printed: ["blast", "cleave"] },
    { off: 1, schema: field(orDefault(whole(RANGES.blastAttacks), 1)), input: "choice", values: [2, 3, 4, 5, 6], combine: Math.max },
  )),
  rapidFire: on(WEAPON, row<string | null>(
    { step: "attacks", name: "Rapid Fire", meaning: "extra attacks at half range" },
    { off: null, schema: field(orDefault(dice, null)), input: "dice", values: ["1", "2", "3", "D3", "D6"], combine: (held, added) => held ?? added },
  )),
  attacksMod: on(EFFECT, change({ step: "attacks", name: "Attacks", ...titles(signed, "attacker", "Attacks"), meaning: "for each weapon" }, RANGES.largeChange, [1, 2, -1])),
  indirectFire: on(WEAPON, onOff({ step: "attacks", name: "Indirect Fire", meaning: "can attack an unseen target" })),

  autoHits: on(WEAPON, onOff({ step: "hit", name: "Auto Hits", meaning: "every attack hits, none critically", printed: ["auto hits", "torrent"] })),
  heavy: on(WEAPON, onOff({ step: "hit", name: "Heavy", meaning: "+1 to hit while stationary" })),
  psychic: on(WEAPON, onOff({ step: "hit", name: "Psychic", meaning: "ignores cover and penalties to hit" })),
  ignoresHitPenalties: on(EFFECT, onOff({ step: "hit", name: "Ignores hit penalties", meaning: "no skill or hit modifier is for the worse" })),
  hitMod: on(EITHER, modifier("hit")),
  skillMod: on(EFFECT, change({ step: "hit", name: "Skill", ...titles(improved, "attacker", "skill"), meaning: "changes the hit roll, outside the ±1 cap" }, RANGES.smallChange, [1, -1])),
  rerollHits: on(EITHER, reroll("hit")),
  stealth: on(EFFECT, onOff({ step: "hit", name: "Stealth", meaning: "protects against ranged attacks", favours: "defender" })),
  minusOneToHit: on(["defender"], onOff({ step: "hit", name: "-1 to hit", meaning: "changes the hit roll", favours: "defender" })),

  criticalHitOn: on(EITHER, threshold({ step: "critical", name: "Critical hits on", meaning: "more hits are critical" }, 6)),
  hitsAreCritical: on(EFFECT, onOff({ step: "critical", name: "Every hit is critical", meaning: "each hit roll that succeeds" })),
  lethalHits: on(EITHER, onOff({ step: "critical", name: "Lethal Hits", meaning: "critical hits wound without a roll" })),
  sustainedHits: on(EITHER, ranked<SustainedHits>(
    { step: "critical", name: "Sustained Hits", meaning: "extra hits for each critical hit" },
    sustainedHits, [0, 1, 2, 3, "D3"], (hits) => (hits === "D3" ? 2 : hits),
  )),

  lance: on(WEAPON, onOff({ step: "wound", name: "Lance", meaning: "+1 to wound after a charge" })),
  woundMod: on(EITHER, modifier("wound")),
  strengthMod: on(EFFECT, change({ step: "wound", name: "Strength", ...titles(signed, "attacker", "Strength"), meaning: "changes the wound roll" }, RANGES.largeChange, [1, 2, -1])),
  toughnessMod: on(EFFECT, change({ step: "wound", name: "Toughness", ...titles(signed, "target", "Toughness"), meaning: "changes the wound roll", favours: "defender" }, RANGES.smallChange, [1, -1])),
  rerollWounds: on(EITHER, reroll("wound")),
  twinLinked: on(WEAPON, onOff({ step: "wound", name: "Twin-Linked", meaning: "re-rolls failed wounds" })),
  criticalWoundOn: on(EFFECT, threshold({ step: "wound", name: "Critical wounds on", meaning: "more wounds are critical" }, 6)),
  devastatingWounds: on(EITHER, onOff({ step: "wound", name: "Devastating Wounds", meaning: "critical wounds skip the save" })),
  anti: on(WEAPON, row<Anti[]>(
    { step: "wound", name: "Anti", title: (rules) => rules.map(antiTitle).join(", "), meaning: ([first]) => `critical wounds on ${first.threshold}+` },
    { off: [], schema: listOf(antiSchema, LIMITS.labels), input: "anti", values: [], combine: (held, added) => [...held, ...added] },
  )),
  minusOneToWound: on(["defender"], onOff({ step: "wound", name: "-1 to wound", meaning: "changes the wound roll", favours: "defender" })),
  minusOneToWoundIfStronger: on(EFFECT, onOff({ step: "wound", name: "-1 to wound if S > T", meaning: "changes the wound roll", favours: "defender" })),

  precision: on(EITHER, onOff({ step: "save", name: "Precision", meaning: "wounds go to a character first" })),
  apMod: on(EFFECT, change({ step: "save", name: "AP", ...titles(improved, "attacker", "AP"), meaning: "changes the save" }, RANGES.smallChange, [1, 2, -1])),
  saveMod: on(EFFECT, change({ step: "save", name: "Armour save", ...titles(improved, "target", "save"), meaning: "changes the save", favours: "defender" }, RANGES.smallChange, [1, -1])),
  cover: on(EFFECT, onOff({ step: "save", name: "Cover", meaning: "protects against ranged attacks", favours: "defender" })),
  ignoresCover: on(EITHER, onOff({ step: "save", name: "Ignores Cover", meaning: "the target gets no cover" })),
  invuln: on(EFFECT, threshold({ step: "save", name: "Invulnerable save", title: (roll) => `Invulnerable ${roll}++`, meaning: "better than the armour save", favours: "defender" }, null)),

  hazardous: on(WEAPON, onOff({ step: "damage", name: "Hazardous", meaning: "it can hurt its own unit" })),
  melta: on(WEAPON, change({ step: "damage", name: "Melta", meaning: (damage) => `+${damage} damage at half range` }, RANGES.extraDamage, [1, 2, 3, 4, 5, 6])),
  damageMod: on(EFFECT, change({ step: "damage", name: "Damage", ...titles(signed, "attacker", "Damage"), meaning: "for each unsaved wound" }, RANGES.extraDamage, [1, 2])),
  rerollDamage: on(EFFECT, onOff({ step: "damage", name: "Re-roll damage", meaning: "when the roll is below its mean" })),
  halfDamage: on(["effect", "defender"], onOff({ step: "damage", name: "Half Damage", meaning: "halved, rounding up", favours: "defender" })),
  minusOneDamage: on(["effect", "defender"], onOff({ step: "damage", name: "-1 Damage", meaning: "to no less than 1", favours: "defender" })),
  fnp: on(EFFECT, threshold({ step: "damage", name: "Feel No Pain", meaning: "rolled for each wound", favours: "defender" }, null)),
  mortalFnp: on(EFFECT, threshold({ step: "damage", name: "Feel No Pain against mortal wounds", title: (roll) => `Feel No Pain ${roll}+ against mortals`, meaning: "rolled for each mortal or Devastating wound", favours: "defender" }, null)),
  // Each source's dice are rolled by themselves, so there is nothing to combine.
  mortalWounds: on(EFFECT, row<MortalWounds | null>(
    { step: "damage", name: "Mortal wounds", title: (roll) => (roll ? mortalWoundsTitle(roll) : ""), meaning: "once, apart from the weapons" },
    { off: null, schema: mortalWoundsSchema.nullable(), input: "mortalWounds", values: [{ dice: 1, on: 2, each: "D3" }, { dice: 6, on: 4, each: "1" }], combine: (held) => held },
  )),
};

export type RuleKey = keyof typeof RULES;

/** A value for every rule. */
export type Rules = { [K in RuleKey]: (typeof RULES)[K]["off"] };

export type KeyOn<H extends RuleSite> = {
  [K in RuleKey]: H extends (typeof RULES)[K]["sites"][number] ? K : never;
}[RuleKey];

/** What an ability does. Only the effects that are on are present. */
export type Effects = Partial<Pick<Rules, KeyOn<"effect">>>;

/** A row, for code that handles every rule alike. */
export function rowOf(key: RuleKey): RuleRow<unknown> & { sites: readonly RuleSite[] } {
  return RULES[key];
}

export const RULE_KEYS = Object.keys(RULES) as RuleKey[];

export function keysOn<H extends RuleSite>(site: H): KeyOn<H>[] {
  return RULE_KEYS.filter((key) => rowOf(key).sites.includes(site)) as KeyOn<H>[];
}

export const NO_RULES = Object.fromEntries(RULE_KEYS.map((key) => [key, RULES[key].off])) as Rules;
