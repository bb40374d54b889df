// Reads mortal wounds from one plain roll, whose parts may stand anywhere in a text.
import { mortalWoundsSchema } from "../../../models/ruleValues";
import { asSentence, isEligibility } from "./framing";
import { exclusionOf } from "./keywords";
import { narrowed } from "./narrow";
import type { Statement } from "./outline";
import { pattern } from "./pattern";
import type { Clause } from "./reading";
import { OPEN } from "./scope";
import { sentenceOf } from "./sentence";

const AMOUNT = "\\d|\\d?d[36](?:\\+\\d)?";
const WOUNDS = pattern(`(${AMOUNT}) MORTAL`, "g");
const OWN_HARM = pattern(`SELF (?:${AMOUNT}) MORTAL|(?:${AMOUNT}) MORTAL SELF`, "g");
const CAP = pattern("(?:\\( |, )?(?:<max(?:imum)?>|WITHIN) \\d MORTAL(?: \\))?", "g");
const DICE = pattern("(?:(\\d{1,2}) d6|(\\d?)d6)(?! MORTAL)", "g");
const TO_ROLL = pattern("(TOROLL)|PER (6)", "g");
const EACH_MODEL = pattern(
  "PER (?:(KEYWORD|NAME) MODEL )?US|PER MODEL|US ~(WITHIN|ITS|ENGAGED|THAT|ENEMY|IT|UNIT)ROLL",
);
const TABLE = pattern("\\d-\\d");
const CHANGED = pattern("[+-]\\d|ADD|SUBTRACT|REROLL|INSTEAD");
const DEALT = pattern(
  `(?:${AMOUNT}|<number>|<many>) MORTAL|MORTAL (?!OR|AND)~(THAT|IT|ENEMY|UNIT|NAME):|ROLL MORTAL`,
);
const NO_ATTACK = pattern("KILLS|BLOCKED");
/** What a plain roll is made of. */
const PLAIN = /^(?:SELECT|SAME|START|AFTER|WITHIN|SOME|CONTEXT|\d{1,2}\+?|\d?d[36](?:\+\d)?)$/;

const allOf = (text: string, found: RegExp): string[][] =>
  [...text.matchAll(found)].map((match) => match.slice(1));

/** A clause, "uncounted" for mortal wounds that no plain roll gives, or null if the enemy suffers none. */
export function mortalWoundsIn(statements: Statement[]): Clause | "uncounted" | null {
  const said = statements.filter((each) => !isEligibility(each) && each.field !== "duration");
  const full = ` ${said.map((each) => (each.field === "limits" ? "LIMIT" : asSentence(each).trim())).join(" , ")} `;
  if (!full.includes("MORTAL")) return null;
  const text = full.replace(OWN_HARM, " <harm>").replace(CAP, " <cap>");
  if (!DEALT.test(text) && !(TABLE.test(text) && text.includes("MORTAL"))) return null;
  const isBare = statements.length === 1 && !/ (?:ME|US|THAT|IT|UNIT|MODEL) /.test(text);
  if (!isBare && !/ (?:ENEMY|TARGET|ATTACKER) /.test(text)) return null;
  const [wounds, dice, rolls] = [WOUNDS, DICE, TO_ROLL].map((found) => allOf(text, found));
  const isRolled = (dice.length === 1 || (isBare && dice.length === 0)) && rolls.length === 1;
  const isAutomatic =
    dice.length + rolls.length === 0 &&
    (isBare || text.includes("SELECT 1 ENEMY")) &&
    !/ (?:PER|ASIDE|IF) /.test(text);
  if (wounds.length !== 1 || !(isRolled || isAutomatic) || TABLE.test(text) || NO_ATTACK.test(text))
    return "uncounted";
  const { data: mortalWounds } = mortalWoundsSchema.safeParse({
    dice: Number(dice[0]?.join("") || 1),
    on: parseInt(rolls[0]?.join("") ?? "1"),
    each: wounds[0][0].toUpperCase(),
  });
  if (!mortalWounds) return "uncounted";

  const { terms, meanings } = sentenceOf(text);
  const scope = narrowed(OPEN, terms, meanings);
  const isCharge = scope.conditions.includes("charged");
  const [phase = null] = isCharge
    ? (["melee"] as const)
    : scope.phases.length === 1
      ? scope.phases
      : [];
  const except = / NOT (\{[^ ]+\})/.exec(text);
  const eachModel = EACH_MODEL.exec(text);
  const distance = scope.waits.find(({ fact }) => fact?.startsWith("Within"));
  const isFree =
    scope.doubts.every((term) => PLAIN.test(term)) &&
    scope.waits.every((wait) => wait.fact === "Engaged" || wait === distance) &&
    scope.conditions.every((when) => when === "charged") &&
    scope.against.length < 2 &&
    scope.weapons.length === 0 &&
    !scope.notes.some((note) => /OPPONENT|INCOMING|CRIT/.test(note));
  return {
    role: "attacker",
    who: scope.who === "army" ? "army" : eachModel || !text.includes(" ME ") ? "unit" : "model",
    units: scope.who === "army" ? scope.units : [],
    models: eachModel ? scope.models : [],
    effects: { mortalWounds },
    enabled:
      isFree &&
      !distance &&
      (phase !== null || isBare) &&
      scope.group === null &&
      !CHANGED.test(text),
    kind: phase,
    weapons: [],
    against:
      CHANGED.test(text) && !except
        ? null
        : (scope.against[0] ?? (except && exclusionOf(except[1]))),
    when: isCharge ? "charged" : null,
    ...(isFree && phase && distance ? distance : { switch: "unit", fact: null }),
    pick: null,
    ...(eachModel && { dicePerModel: true }),
  };
}
