// Walks through a text's statements, and carries along what earlier ones say about later ones.
import { labelOf } from "./circumstances";
import {
  afterPick,
  asSentence,
  framed,
  headScope,
  isAside,
  isEligibility,
  markIn,
  offersChoice,
  takerIn,
  withoutEligibility,
} from "./framing";
import type { Statement } from "./outline";
import { pattern } from "./pattern";
import { OPEN, type Scope, doubted } from "./scope";
import { type Part, type Sentence, partsOf, sentenceOf } from "./sentence";

export interface Passage extends Part {
  /** Which option of a "pick one" it belongs to. */
  option: { id: number; label: string | null } | null;
}

const LABEL =
  /^ (?:\d )?(?:OPTIONS|([<{][^ ]{1,200}[>}](?: <[^ ]{1,99}>){0,3}))(?: \d| A)?(?: \( (?:[^ ]{1,30} ){0,2}\))?(?: :|(?= $))/;
const TAKES_BACK = pattern("NOT|ONLY|INSTEAD|<unavailable>|<exempt>");
const isUnsettled = ({ scope }: Part): boolean => scope.doubts.length + scope.waits.length > 0;
const NEW_ATTACK = /\b(?:ME|US|FRIENDS) (?:@\d+ )?(?:RANGED |MELEE )?ATTACK|ATTACK VS (?:ME|US)/;
const HAS_SUBJECT =
  /\b(?:ME|US|LED|FRIENDS|AURA|PICKED)\b|\bTHAT (?:RANGED |MELEE )?(?:ATTACK|WEAPON)/;

/** A sentence that names nobody goes on from the last gift. One that does keeps only whom "that unit" means. */
function startOf(
  { terms, meanings }: Sentence,
  base: Scope,
  last: Scope | null,
  isSibling: boolean,
): Scope {
  if (!last) return base;
  const notes = last.notes.filter((note) => note !== "INSTEAD");
  const text = terms.join(" ");
  const isNew =
    (NEW_ATTACK.test(text) || (HAS_SUBJECT.test(text) && !terms.includes("THEATTACK"))) &&
    !terms.includes("INSTEAD");
  const isOwnSubject =
    isNew && !(terms.includes("IF") && !terms.includes("ATTACK") && !terms.includes("WEAPON"));
  const refersBack = terms.includes("THAT") && last.group !== null && !base.group;
  if (refersBack && isNew)
    return { ...base, group: last.group, units: last.units, conditions: last.conditions };
  if (isOwnSubject) return base;
  if (isSibling && !terms.includes("INSTEAD"))
    return { ...base, fallback: last.who ?? last.fallback };
  const isRetargeted = meanings.some(({ against }) => against);
  return { ...last, notes, against: isRetargeted ? base.against : last.against };
}

export function passagesOf(statements: Statement[]): Passage[] {
  const passages: Passage[] = [];
  let base = headScope(statements);
  /** What governs the items of a list. */
  let heading = base;
  let last: Scope | null = null;
  let option: Passage["option"] = null;
  let isChoice = statements.some(
    (each) => each.field === "select" && offersChoice(asSentence(each)),
  );
  /** The gifts of a heading, which its items may narrow down in turn. */
  let headed: Passage[] = [];
  /** What an option has said so far on its line. */
  let lead: Scope | null = null;
  let followsAside = false;
  let sure = 0;
  const doubtAll = (): void => {
    for (; sure < passages.length; sure++) passages[sure].scope = doubted(passages[sure].scope);
  };

  statements.forEach((statement, id) => {
    const { field, isListed, goesOn } = statement;
    if (isEligibility(statement)) {
      if (field === "result") base = heading = takerIn(base, statement.terms);
      return;
    }
    let terms = withoutEligibility(asSentence(statement));
    const isResult = field === "result";
    isChoice ||= isListed && Boolean(statements[id + 1]?.terms.startsWith(" OR :"));
    const label = isChoice && isResult && !goesOn ? LABEL.exec(terms) : null;
    if (label) terms = terms.slice(label[0].length);
    if (label || (isChoice && isListed && !goesOn && !option?.label)) {
      option = { id, label: label?.[1] ? labelOf(label[1].replace(/[>}] </g, "_")) : null };
      last = null;
    }
    if (isListed && heading.notes.includes("WEAPON"))
      terms = terms.replace(/^ (?=<[^ ]{1,99}(?<!ed)> :)/, " NAMED ");
    const sentence = sentenceOf(terms);
    isChoice ||= isResult && offersChoice(terms);
    if (!isResult && !(sentence.gives && (isListed || field === "select"))) return;
    const previous = statements[id - 1];
    const held = (goesOn && lead) || (isListed ? heading : base);
    // What lasts "until" needs something that starts it.
    const outer = followsAside && terms.includes(" UNTIL ") ? doubted(held) : held;
    if (!goesOn) lead = null;

    if (sentence.gives) {
      const picked = afterPick(
        outer,
        terms.split(/ [,:] (?!NOT)(?<= (?:ENEMY|FRIENDLY) .{0,200})/, 1)[0] + " ",
      );
      const parts = partsOf(
        sentence,
        picked ??
          startOf(
            sentence,
            outer,
            last,
            isListed && !goesOn && !(previous?.isListed && statement.indent > previous.indent),
          ),
      );
      const isInline = isChoice && !option && !isListed;
      const pieces = isInline
        ? parts.flatMap(({ gifts, scope }) => gifts.map((gift) => ({ gifts: [gift], scope })))
        : parts;
      // Picking an option is not enough for a part of it that has a condition of its own.
      const chosen =
        sentence.terms.includes("IF") && partsOf(sentence, OPEN).some(isUnsettled) ? null : option;
      pieces.forEach((part, at) =>
        passages.push({
          ...part,
          option: isInline ? { id: -1 - id * 100 - at, label: null } : chosen,
        }),
      );
      const [{ scope }] = parts;
      last = last && !isListed && scope.notes.includes("INSTEAD") ? last : scope;
      if (!isListed && (picked || scope.notes.includes("LIMITED")))
        base = picked ?? { ...base, waits: scope.waits };
      if (!isListed) heading = scope;
      headed = isListed ? [] : passages.slice(-pieces.length);
      return;
    }
    const isCase =
      sentence.meanings.some(({ against, weapons }) => against ?? weapons) ||
      / (?:MORTAL|PSYCHIC|BLOCKED) /.test(terms);
    if (isListed && isCase && headed.length > 0) {
      if (passages[passages.length - 1] === headed[headed.length - 1])
        passages.length -= headed.length;
      passages.push(...headed.map((each) => ({ ...each, scope: framed(each.scope, terms) })));
      return;
    }
    const following = statements[id + 1];
    const opensList = following?.isListed && (!isListed || following.indent > statement.indent);
    const isHeading =
      terms.endsWith(": ") ||
      (opensList && terms.includes(" ASIDE ") && following.indent > statement.indent);
    if (isAside(terms) && !isHeading) {
      followsAside = true;
      if (!isListed) heading = base;
      return;
    }
    if (passages.length > 0 && (TAKES_BACK.test(terms) || (isListed && heading === last)))
      doubtAll();
    const scope = framed(goesOn && isListed && last ? last : outer, terms);
    if (isChoice && option) {
      lead = scope;
      return;
    }
    const mark = scope.notes.includes("MARKED") ? markIn(terms) : null;
    const next = mark
      ? {
          ...scope,
          waits: [{ switch: "target" as const, fact: mark }],
          notes: [...scope.notes, "NAMED"],
        }
      : scope;
    heading = next;
    if (!isListed && (!opensList || next.waits.length > 0)) base = next;
    if (!isListed) [last, headed] = [null, []];
  });
  return passages;
}
