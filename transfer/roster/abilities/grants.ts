// Reads what is granted by name: weapon rules, saves, Feel No Pain, cover and critical rolls.
import { type PrintedRule, effectsOf, readPrinted } from "../../../models/printedRules";
import type { Anti } from "../../../models/ruleValues";
import type { Effects } from "../../../models/rules";
import { exclusionOf, testsOf } from "./keywords";
import { type Gift, type Meaning, reader } from "./meaning";
import { wordsOf } from "./pattern";

const offence = (effects: Effects | null): Meaning => ({
  gifts: [{ effects, favours: "attacker" }],
});
const defence = (effects: Effects | null): Meaning => ({
  gifts: [{ effects, favours: "defender" }],
});

function testOf(printed: string): string {
  const keywords = `{${printed.toLowerCase().replace(/^non[- ]/, "")}}`;
  return /^non[- ]/i.test(printed) ? exclusionOf(keywords) : testsOf(keywords).join(" ");
}

function giftOf({ key, value, against }: PrintedRule): Gift {
  const gift = { favours: "attacker" as const, against: against ? testOf(against) : undefined };
  if (key === "lance") return { ...gift, effects: { woundMod: 1 }, when: "charged", grants: key };
  if (key === "heavy")
    return { ...gift, effects: { hitMod: 1 }, when: "stationary", kind: "ranged", grants: key };
  if (key !== "anti") return { ...gift, effects: effectsOf({ key, value }) };
  const [{ keyword, threshold }] = value as Anti[];
  return {
    ...gift,
    effects: { criticalWoundOn: threshold },
    against: testOf(keyword),
    grants: key,
  };
}

function weaponRules([printed]: string[]): Meaning {
  const { rules, unknown } = readPrinted(wordsOf(printed));
  const gifts = rules.filter(({ key }) => key !== "hazardous").map(giftOf);
  const isUnread = unknown.some((rule) =>
    /^(?:sustained|anti|rapid|melta|lethal|devast)/.test(rule),
  );
  return { gifts: isUnread ? [...gifts, { effects: null, favours: "attacker" }] : gifts };
}

/** A roll such as "5+" on either side of `term`, with only its holder between them. */
function rolled(term: string, effect: (roll: number) => Meaning) {
  const source = `${term} (~(:|\\(|SELF|PRONOUN|BETTER))(TOROLL)\\+{0,2}|(TOROLL)\\+{0,2} (?:\\( )?${term}`;
  return reader(source, ([between, after, before]) => ({
    ...effect(parseInt(after || before)),
    leaves: between,
  }));
}

const NEAR = "~(SUCCESS|ROLL|:|ATTACK|KIND|SELF|ITS|THEATTACK)";

function critical(roll: "HIT" | "WOUND", key: "criticalHitOn" | "criticalWoundOn") {
  const rolls = `(${NEAR})(?:${roll} )?(${NEAR})`;
  const source = `(?:${roll} )?(${NEAR})(TOROLL) (?:${roll} )?(${NEAR})CRIT${roll}|CRIT${roll} ${rolls}(TOROLL)(?: ${roll})?`;
  return reader(source, ([a, first, b, c, d, second]) => ({
    ...offence({ [key]: parseInt(first || second) }),
    leaves: a + b + c + d,
  }));
}

const MODIFIED =
  "HIT|WOUND|BS|WS|A|S|AP|D|STAT|ROLL|AND|OR|,|:|THEATTACK|ATTACK|WEAPON|KIND|SELF|PRONOUN";
const MODIFIERS = `(?:(?:${MODIFIED}|MODIFIER) ){0,16}`;

function ignoring([list]: string[]): Meaning | null {
  if (!list.includes("MODIFIER")) return null;
  const hits = list.includes("HIT");
  const skill = /\b[BW]S\b/.test(list);
  const gifts: Gift[] = [];
  if (hits || skill)
    gifts.push({
      effects: { ignoresHitPenalties: true },
      favours: "attacker",
      isRough: hits !== skill,
    });
  const isOwnRoll =
    !/\b(?:WOUND|A|S|AP|D)\b/.test(list) && (hits || skill || list.includes("STAT"));
  if (!isOwnRoll) gifts.push({ effects: null, favours: "attacker" });
  const kind =
    /\bBS\b/.test(list) === /\bWS\b/.test(list) ? "" : /\bBS\b/.test(list) ? "RANGED" : "MELEE";
  return {
    gifts,
    leaves: [kind, ...(list.match(/\b(?:RANGED|MELEE|ME|US|THAT)\b/g) ?? [])].join(" "),
  };
}

export const GRANTS = [
  reader("(\\[[^ ]{1,80}\\])", weaponRules),
  reader(
    `IGNORE (${MODIFIERS}(?:MODIFIER|HIT|WOUND|BS|WS|STAT|WEAPON|THEATTACK|ATTACK))`,
    ignoring,
  ),
  rolled("FNP", (fnp) => defence({ fnp })),
  rolled("INSV", (invuln) => defence({ invuln })),
  reader("(TOROLL)\\+(\\+?)", ([roll, third]) =>
    defence({ [third ? "fnp" : "invuln"]: parseInt(roll) }),
  ),
  reader("STEALTH", defence({ stealth: true })),
  reader("(?:NOT|IGNORE) ~(NAME|PRONOUN)COVER", offence({ ignoresCover: true })),
  reader("COVER(?: \\( COVER \\))?", defence({ cover: true })),
  critical("HIT", "criticalHitOn"),
  critical("WOUND", "criticalWoundOn"),
  reader("(?:SUCCESS (?:HIT|<hits?>)|HIT SUCCESS) CRITHIT", offence({ hitsAreCritical: true })),
  reader(
    "HALVE (~(THEATTACK|INCOMING))D|D (~(THEATTACK|ATTACK|KIND|VS|SELF|IT|:))HALVE",
    ([first, second]) => ({
      ...defence({ halfDamage: true }),
      leaves: first + second,
    }),
  ),
  reader("FNP|INSV", defence(null)),
];
