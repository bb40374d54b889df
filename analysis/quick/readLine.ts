// Reads a unit as players write it: "20 shots 3+ S4 AP-1 D1 lethal hits", "10x T4 3+ 5++ W2".
import { type ActiveRule, rulesFrom, titleOf } from "../../models/activeRules";
import { type QuickRecord, schemaOfQuick } from "../../models/game";
import { type Draft, type Kind, kindOf } from "../../models/profile";
import { COMMON_KEYWORDS } from "../../utils/keywords";
import { addsAttacks, leadingRule } from "./lineRules";
import { NEEDED, SPELLINGS, STAT_NAMES, type Stats } from "./lineStats";

export const MOST_LETTERS = 300;

/** More attacks than this, without a count, are likely a whole squad's. */
const MOST_FROM_ONE_WEAPON = 4;

export interface Unclear {
  why: string;
  /** The line with each possible meaning spelt out. */
  choices?: [label: string, line: string][];
}

interface Parts {
  stats: Stats;
  rules: ActiveRule[];
  keywords: string[];
}

function tidy(typed: string): string {
  return typed
    .toLowerCase()
    .replace(/[‐‑–—−]/g, "-")
    .replace(/[“”″]/g, '"')
    .replace(/×/g, "x")
    .replace(/(?<=\+) ?\/|[,;:|·[\]()]|\.(?!\d)| \/ /g, " ")
    .replace(/(?<=\dx)(?=\w)/g, " ")
    .replace(/\s+/g, " ")
    .replace(/(?<=d[36]) \+ (?=\d)/g, "+")
    .trim();
}

/** `respell` gives the line with other words in the place of these. */
function doubt(
  key: string,
  value: string,
  stats: Stats,
  respell: (words: string) => string,
): Unclear | undefined {
  if (key === "dieOrFlat") {
    const [flat, die] = [`${value.slice(1)} damage`, `${value.toUpperCase()} damage`];
    return {
      why: `“${value.toUpperCase()}” can be a number or a die. Which is it?`,
      choices: [
        [flat, respell(flat)],
        [die, respell(die)],
      ],
    };
  }
  if (!(key in stats) || stats[key] === value) return undefined;
  if (key !== "save")
    return { why: `${STAT_NAMES[key]} is there twice: ${stats[key]} and ${value}.` };
  return {
    why: `There are two saves, ${stats.save}+ and ${value}+. What is the ${value}+?`,
    choices: [
      ["Invulnerable save", respell(`${value}++`)],
      ["Feel No Pain", respell(`FNP ${value}+`)],
    ],
  };
}

function partsOf(line: string, kind: Kind): Parts | Unclear {
  const parts: Parts = { stats: {}, rules: [], keywords: [] };
  for (let place = 0; place < line.length;) {
    const rest = line.slice(place);
    const [word] = rest.split(" ", 1);
    const [rules, letters = 0] = leadingRule(rest, kind) ?? [];
    const [pattern, keys = "", also] = SPELLINGS[kind].find(([each]) => each.test(rest)) ?? [];
    const [spelt = "", ...groups] = pattern?.exec(rest) ?? [];
    if (rules && letters >= spelt.length) {
      parts.rules.push(...rules);
      place += letters + 1;
    } else if (pattern) {
      const values = groups.filter((group) => group !== undefined);
      const said = values.map((value, at) => [keys.split(" ")[at], value]);
      const respell = (words: string): string =>
        line.slice(0, place) + words + rest.slice(spelt.length);
      for (const [key, value] of [...said, ...Object.entries(also ?? {})]) {
        const unclear = doubt(key, value, parts.stats, respell);
        if (unclear) return unclear;
        parts.stats[key] = value;
      }
      place += spelt.length + 1;
    } else if (kind === "defender" && COMMON_KEYWORDS.includes(word.toUpperCase())) {
      parts.keywords.push(word.toUpperCase());
      place += word.length + 1;
    } else {
      const example = kind === "attacker" ? `S${word} or ${word} shots` : `${word}x or W${word}`;
      return {
        why: /^\d+$/.test(word)
          ? `Say what the ${word} is, as in ${example}.`
          : `“${word}” is no stat or rule that a line can hold.`,
      };
    }
  }
  return parts;
}

/** What the line leaves out is 1 model, 1 wound, no AP and 1 damage. The name and the kind of attack stay. */
function recordOf({ stats, rules, keywords }: Parts, before: Draft): QuickRecord {
  const { name } = before;
  if (!("weapons" in before)) {
    return { name, models: 1, woundsPerModel: 1, ...stats, keywords, ...rulesFrom(rules) };
  }
  const { models = 1, toughness = before.toughness, points, ...weapon } = stats;
  const usual = { name: "Weapon", kind: before.weapons[0].kind, ap: 0, damage: 1 };
  return {
    name,
    models,
    toughness,
    points,
    weapons: [{ ...usual, ...weapon, rules: rulesFrom(rules) }],
  };
}

/** The unit that the line describes, in the place of `before`. */
export function readLine(typed: string, before: Draft): Draft | Unclear {
  const kind = kindOf(before);
  const parts = partsOf(tidy(typed), kind);
  if ("why" in parts) return parts;
  const hitsAlways = parts.rules.some(({ key }) => key === "autoHits");
  const missing = Object.keys(NEEDED[kind]).find(
    (key) => !(key in parts.stats) && !(key === "skill" && hitsAlways),
  );
  if (missing) return { why: `Add ${NEEDED[kind][missing]}.` };
  const perWeapon = parts.rules.find(addsAttacks);
  if (perWeapon && !parts.stats.models && Number(parts.stats.attacks) > MOST_FROM_ONE_WEAPON)
    return {
      why: `${titleOf(perWeapon)} adds to each weapon. Say how many there are, as in 10x 2 shots.`,
    };
  const record = recordOf(parts, before);
  const { data, error } = schemaOfQuick({ record }).safeParse(record);
  if (data) return data;
  const [{ path, message }] = error.issues;
  return { why: `${STAT_NAMES[String(path.at(-1))] ?? "Rules"}: ${message}.` };
}
