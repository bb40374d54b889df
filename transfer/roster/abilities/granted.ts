// Phrases that grant a weapon rule or a defence.
import { type PrintedRule, effectsOf, readPrinted } from "../../../models/printedRules";
import type { Anti } from "../../../models/ruleValues";
import { type Gift, type Meaning, gives, listOf, phrase } from "./phrase";
import { HOLDER, kindIn } from "./subjects";

function giftOf({ key, value, against }: PrintedRule): Gift | null {
  if (against) {
    const gift = giftOf({ key, value, against: null });
    const test = against.toUpperCase().replace(/^NON-/, "non-");
    return gift && !gift.against ? { ...gift, against: test } : null;
  }
  if (key === "lance") return { effects: { woundMod: 1 }, when: "charged", changesProfile: true };
  if (key === "heavy") return { effects: { hitMod: 1 }, when: "stationary", changesProfile: true };
  if (key === "anti") {
    const [{ keyword, threshold }] = value as Anti[];
    return { effects: { criticalWoundOn: threshold }, against: keyword };
  }
  const effects = effectsOf({ key, value });
  return effects && { effects };
}

function weaponRules(list: string): Meaning {
  const { rules, unknown } = readPrinted(list.replace(/ and /g, ""));
  const gifts = rules.flatMap((rule) => giftOf(rule) ?? []);
  return { gifts, unsure: unknown.length > 0 || gifts.length < rules.length };
}

function protection(key: "invuln" | "fnp", roll: string, against: string): Meaning | null {
  const on = Number(roll);
  if (/^(?:|that attack|(?:ranged|melee) attacks)$/.test(against)) {
    return { gifts: [{ effects: { [key]: on }, kind: kindIn(against) }] };
  }
  const isMortal = /^(?:psychic attacks and )?mortal wounds(?: and psychic attacks)?$/;
  return key === "fnp" && isMortal.test(against) ? gives({ mortalFnp: on }) : null;
}

const HAS = "(?:have|has|gains?|and)";
const AGAINST = "(?: against ([^,]{1,60}))?";

export const GRANTED = [
  phrase(`${HAS} (?:the )?(${listOf("\\[[^\\]]{1,60}\\]")})(?: abilit(?:y|ies))?`, weaponRules),
  phrase(`${HAS} (?:the )?feel no pain ([2-6])\\+(?: ability)?${AGAINST}`, (roll, against) =>
    protection("fnp", roll, against),
  ),
  ...["([2-6])\\+ (?:invulnerable save|insv)", "invulnerable save of ([2-6])\\+"].map((save) =>
    phrase(`${HAS} (?:an? )?${save}${AGAINST}`, (roll, against) =>
      protection("invuln", roll, against),
    ),
  ),
  phrase(
    "(?:the target )?(?:cannot|does not) have the benefit of cover(?: against that attack)?",
    gives({ ignoresCover: true }),
  ),
  phrase(`${HAS} (?:the stealth ability|stealth)`, gives({ stealth: true })),
  phrase(
    `${HAS} the benefit of cover(?: against (?:that attack|ranged attacks))?`,
    gives({ cover: true }),
  ),
];

/** Understood, and of no consequence to an attack. */
export const IDLE = [
  phrase(`you can re-roll ${listOf("(?:advance|charge)")} rolls made for (?:${HOLDER}|it)`, {}),
  phrase(`${HAS} an? (?:move|objective control) characteristic of \\d{1,2}"?`, {}),
  phrase(
    `${HAS} (?:the )?(?:fights first|deep strike|infiltrators|scouts \\d{1,2}")(?: ability)?`,
    {},
  ),
];
