// The ways in which players write each stat of a line. Text is in lower case, with single spaces.
import type { Kind } from "../../models/profile";

export type Stats = Record<string, string>;

/** The first spelling that fits holds. Its groups give the values of `keys`; `also` follows from it. */
export type Spelling = [pattern: RegExp, keys: string, also?: Stats];

const AMOUNT = String.raw`(\d*d[36](?:\+\d+)?|\d+)`;
const at = (source: string): RegExp => new RegExp(`^(?:${source.replaceAll("#", AMOUNT)})(?= |$)`);

const EITHER: Spelling[] = [
  [at(String.raw`(\d+) ?(?:x|models?)`), "models"],
  [at(String.raw`x ?(\d+)`), "models"],
  [at(String.raw`(?:t|toughness) ?(\d+)`), "toughness"],
  [at(String.raw`(\d+) ?(?:pts|points)`), "points"],
];

export const SPELLINGS: Record<Kind, Spelling[]> = {
  attacker: [
    // A datasheet's row, without its headings.
    [
      at(String.raw`\d+" # (\d)\+ (\d+) -?(\d) #`),
      "attacks skill strength ap damage",
      { kind: "ranged" },
    ],
    [
      at(String.raw`melee # (\d)\+ (\d+) -?(\d) #`),
      "attacks skill strength ap damage",
      { kind: "melee" },
    ],
    [at(String.raw`# (\d)\+ (\d+) -?(\d) #`), "attacks skill strength ap damage"],
    ...EITHER,
    [at("# ?shots?"), "attacks", { kind: "ranged" }],
    [at("(?:a|attacks) ?#"), "attacks"],
    [at("# ?(?:a|attacks?)"), "attacks"],
    [at(String.raw`bs ?(\d)\+?`), "skill", { kind: "ranged" }],
    [at(String.raw`ws ?(\d)\+?`), "skill", { kind: "melee" }],
    [at(String.raw`(?:hit(?:s|ting)? on |on )?(\d)(?:\+|s)(?: to hit)?`), "skill"],
    [at(String.raw`(?:s|str|strength) ?(\d+)`), "strength"],
    [at(String.raw`ap ?-? ?(\d)`), "ap"],
    [at(String.raw`-(\d)(?: ?ap)?`), "ap"],
    [at("(?:dmg|damage) ?#"), "damage"],
    [at("# ?(?:dmg|damage)"), "damage"],
    [at(String.raw`(\d+d[36](?:\+\d+)?|d[36]\+\d+)`), "damage"],
    [at("(d[36])"), "dieOrFlat"],
    [at("d ?#"), "damage"],
    [at("melee"), "", { kind: "melee" }],
    [at(String.raw`ranged|shooting|(?:range )?\d+"`), "", { kind: "ranged" }],
  ],
  defender: [
    [at(String.raw`\d+\+?" (\d+) (\d)\+ (\d+) \d+\+ \d+`), "toughness save woundsPerModel"],
    ...EITHER,
    [at(String.raw`(\d)\+{3}|(\d)\+{1,3} ?(?:fnp|feel no pain)(?! ?\d\+(?:\+\+)?(?: |$))`), "fnp"],
    [at(String.raw`(?:fnp|feel no pain) ?(\d)(?:\+|\+{3})?`), "fnp"],
    [at(String.raw`(?:inv|invuln?|invulnerable)(?: save)? ?(\d)\+{0,2}`), "invuln"],
    [
      at(String.raw`(\d)\+{1,2} ?(?:inv|invuln?|invulnerable)(?: save)?(?! ?\d\+)|(\d)\+\+`),
      "invuln",
    ],
    [at(String.raw`(?:sv|save) ?(\d)\+?`), "save"],
    [at(String.raw`(\d)\+(?: ?(?:sv|save))?`), "save"],
    [at("no save"), "", { save: "7" }],
    [at(String.raw`(?:w|wounds) ?(\d+)`), "woundsPerModel"],
    [at(String.raw`(\d+) ?(?:w|wounds?)`), "woundsPerModel"],
    // What a datasheet prints beside them, and no attack reads.
    [at(String.raw`m ?\d+\+?"?|\d+"|ld ?\d+\+?|oc ?\d+`), ""],
  ],
};

export const STAT_NAMES: Stats = {
  models: "Models",
  toughness: "Toughness",
  points: "Points",
  kind: "The kind of attack",
  attacks: "Attacks",
  skill: "The hit roll",
  strength: "Strength",
  ap: "AP",
  damage: "Damage",
  save: "The save",
  invuln: "The invulnerable save",
  fnp: "Feel No Pain",
  woundsPerModel: "Wounds",
};

/** What a line must say, and how to say it. */
export const NEEDED: Record<Kind, Stats> = {
  attacker: {
    attacks: "the attacks, as in 20 shots or 5x A2",
    skill: "the hit roll, as in 3+ or torrent",
    strength: "the Strength, as in S4",
  },
  defender: { toughness: "the Toughness, as in T4", save: "the save, as in 3+ or no save" },
};
