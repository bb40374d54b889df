// Reads the statements that give nothing themselves: who may take a rule, what is picked, when it is used.
import { labelOf } from "./circumstances";
import { exclusionOf } from "./keywords";
import { narrowed } from "./narrow";
import type { Statement } from "./outline";
import { pattern, whole } from "./pattern";
import { OPEN, type Scope, doubted } from "./scope";
import { sentenceOf } from "./sentence";

const TAKER = "KEYWORD|NAME|BODY|OR|AND|,|\\(|\\)|NOT";
/** Says who may take an enhancement, which the roster has settled. */
const ELIGIBILITY = whole(
  `(?=.{0,200}(?:\\{|UNIT|MODEL))(?:~(${TAKER})~(${TAKER})(?:ME )?ONLY(?: (?:${TAKER}|:)){0,6}|ONLY ~(${TAKER})BODY|ME KEYWORD)`,
);
const STATE = pattern("<[a-z-]{1,30}(?:ed|ing)>");
const EXCLUSION = whole("NOT (KEYWORD)(?: BODY)?");
const ONLY_FOR = pattern(
  "(?:\\( |, )?(?:ONLY (?:KEYWORD|NAME) BODY|KEYWORD (?:BODY |(ME) )?ONLY)(?: \\))?(?= :| $)",
  "g",
);
const ASIDE = pattern("ASIDE|DETACHMENT|TRAIT|STAT|\\[(?:assault|pistol)\\]");
const LONE_CONDITION = /^ (?:IF|ONLY|NOT|AFTER) [^,:]{0,200}$/;
/** That a unit can be picked only once limits nothing that it gets. */
const ONCE_EACH = pattern("ONLY CHOSEN LIMIT");
const GATE = pattern("SELECT|LIMIT|\\d?d[36] (?!NAME)\\S+|ACTIVE|<does>|<do>");
const CHOICE = pattern(
  "SELECT (?:\\d )?(?:\\d )?OPTIONS(?! : KEYWORD)|SELECT (?:1|2|WITHIN 2|<either>)(?: \\d)?(?= :| $| \\[|  (?:THAT|US|IT|UNTIL|,))|SELECT :|SELECT(?= \\[)|SELECT(?= $)",
);
const NAMED_CHOICE = pattern(
  "SELECT (?:1|2|WITHIN 2) (?:\\d )?(?:NAME|KEYWORD)(?! ~(KEYWORD|NAME|FRIENDLY)(?:BODY|ENEMY))",
);
const PICKS = pattern(
  "SELECT ~(1|2|3|WITHIN|SOME|OTHER|BODY|KEYWORD)(ENEMY|FRIENDLY)|SELECT 1 (UNIT)",
);
const HIT_ENEMY = pattern("ENEMY ~(KEYWORD|BODY)(?:SOME )?<(?:was_)?(?:hit|struck)>|<hit> ENEMY");
const MARK = pattern(
  "(?:THAT|ENEMY UNIT|IT) (?:YOUR |NAMED )?(<[^ _]{1,20}(?:ed|en)>)(?= $| UNTIL| :| AND| ,)|ENEMY UNIT YOUR (NAME)",
);

export const isEligibility = ({ terms }: Statement): boolean =>
  ELIGIBILITY.test(terms) && !STATE.test(terms);

/** Whom a rule means by "it", going by who may take it. */
export function takerIn(scope: Scope, terms: string): Scope {
  const fallback = terms.includes(" MODEL ")
    ? "model"
    : terms.includes(" UNIT ")
      ? "unit"
      : scope.fallback;
  return { ...scope, fallback };
}

export const withoutEligibility = (terms: string): string =>
  terms.replace(ONLY_FOR, (_, me) => (me ? " ME" : ""));

/** It is about something else than attacks, and sets no terms for what follows. */
export const isAside = (terms: string): boolean =>
  (ASIDE.test(terms) && !GATE.test(terms) && !LONE_CONDITION.test(terms)) || ONCE_EACH.test(terms);

export const offersChoice = (terms: string): boolean =>
  !PICKS.test(terms) && (CHOICE.test(terms) || NAMED_CHOICE.test(terms));

/** The name that a text gives to the enemy unit that it marks. */
export function markIn(terms: string): string | null {
  const [, state, name] = MARK.exec(terms) ?? [];
  return state || name ? labelOf(state || name) : null;
}

/** The Select field also holds plain conditions, such as "the target is a Vehicle". */
export function asSentence({ field, terms }: Statement): string {
  const isPick =
    field === "select" &&
    /^ (?:\( \) )?(?:\d|WITHIN \d|ENEMY|OTHER|.{0,200}: \d (?:OTHER )?(?:FRIENDLY|ENEMY)|FRIENDLY .{0,200}\( 1 \))/.test(
      terms,
    );
  return isPick ? ` SELECT${terms.replace(/ \( \)|^.{0,200}:(?= \d)/, "")}` : terms;
}

/** Once a unit is picked, how it came to be picked matters no more. */
export function afterPick(scope: Scope, terms: string): Scope | null {
  const side =
    PICKS.exec(terms)?.[1] ?? (PICKS.test(terms) || HIT_ENEMY.test(terms) ? "ENEMY" : null);
  if (!side) return null;
  const sentence = sentenceOf(terms);
  const said = narrowed(scope, sentence.terms, sentence.meanings);
  const phases = said.phases.length > 0 ? said.phases : said.kinds;
  const kept = {
    ...OPEN,
    phases,
    notes: said.notes.filter((note) => /LASTING|LIMITED/.test(note)),
  };
  const isMark = side === "ENEMY" || / ENEMY /.test(terms);
  const waits = isMark ? [{ switch: "target" as const, fact: null }] : [];
  if (side === "FRIENDLY")
    return { ...kept, group: "picked", who: "picked", units: said.units, waits };
  const except = / NOT (\{[^ ]+\})/.exec(terms);
  const against = said.against.length === 0 && except ? [exclusionOf(except[1])] : said.against;
  const leading = said.conditions.filter((when) => when === "leading");
  const group = leading.length > 0 ? "unit" : null;
  return {
    ...kept,
    against,
    conditions: leading,
    group,
    fallback: "army",
    waits,
    notes: [...kept.notes, "MARKED"],
  };
}

export function framed(scope: Scope, terms: string): Scope {
  const except = EXCLUSION.exec(terms);
  if (except && scope.group) return { ...scope, units: [...scope.units, exclusionOf(except[1])] };
  if (except && scope.notes.includes("MARKED"))
    return { ...scope, against: [...scope.against, exclusionOf(except[1])] };
  const sentence = sentenceOf(terms);
  const said = afterPick(scope, terms) ?? narrowed(scope, sentence.terms, sentence.meanings);
  // An effect that stands among the conditions is one of them.
  return sentence.gives ? doubted(said) : said;
}
