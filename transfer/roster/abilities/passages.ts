// Walks through a text's statements, and finds each gift with all that governs it.
import {
  afterPick,
  asSentence,
  framed,
  isAside,
  isEligibility,
  markIn,
  offersChoice,
  takerIn,
  withoutEligibility,
} from "./framing";
import { headScope } from "./head";
import type { Statement } from "./outline";
import { pattern } from "./pattern";
import { OPEN, type Scope, doubted } from "./scope";
import { type Part, partsOf, sentenceOf } from "./sentence";
import { type Step, type Walk, enterOption, startOf } from "./walk";

const TAKES_BACK = pattern("NOT|ONLY|INSTEAD|<unavailable>|EXCLUDED");
const OWN_RULE = pattern("SELECT|LIMIT|KILLS|MORTAL|ROLL|REROLL");
const AFTER_PICKING = / [,:] (?!NOT)(?<= (?:ENEMY|FRIENDLY) .{0,200})/;
const KIND_OF_HARM = pattern("MORTAL|PSYCHIC|BLOCKED");
const isUnsettled = ({ scope }: Part): boolean => scope.doubts.length + scope.waits.length > 0;

function readGifts(walk: Walk, step: Step): void {
  const { sentence, isListed, terms } = step;
  const picked = afterPick(step.outer, `${terms.split(AFTER_PICKING, 1)[0]} `);
  const parts = partsOf(sentence, picked ?? startOf(walk, step));
  // Picking an option is not enough for a part of it that has a condition of its own.
  const isApart =
    walk.option && sentence.terms.includes("IF") && partsOf(sentence, OPEN).some(isUnsettled);
  const passages =
    walk.isChoice && !walk.option && !isListed
      ? parts
          .flatMap(({ gifts, scope }) => gifts.map((gift) => ({ gifts: [gift], scope })))
          .map((part, at) => ({ ...part, option: { id: `${step.id}.${at}`, label: null } }))
      : parts.map((part) => ({ ...part, option: isApart ? null : walk.option }));
  walk.passages.push(...passages);
  walk.headed = isListed ? [] : passages;

  const [{ scope }] = parts;
  if (isListed || !walk.last || !scope.notes.includes("INSTEAD")) walk.last = scope;
  if (isListed) return;
  walk.heading = scope;
  if (picked) walk.base = picked;
  else if (scope.notes.includes("LIMITED")) walk.base = { ...walk.base, waits: scope.waits };
}

/** "+1 to hit:", and then a list of the weapons or targets that it holds for. */
function isCase({ headed }: Walk, { isListed, sentence, terms }: Step): boolean {
  const isNarrowing = sentence.meanings.some(({ against, weapons }) => against ?? weapons);
  return isListed && headed.length > 0 && (isNarrowing || KIND_OF_HARM.test(terms));
}

function readCase({ passages, headed }: Walk, { terms }: Step): void {
  if (passages[passages.length - 1] === headed[headed.length - 1]) passages.length -= headed.length;
  // Only so many, which keeps the time linear.
  passages.push(
    ...headed.slice(0, 8).map((each) => ({ ...each, scope: framed(each.scope, terms) })),
  );
}

function withMark(scope: Scope, terms: string): Scope {
  const fact = scope.notes.includes("MARKED") ? markIn(terms) : null;
  return fact
    ? {
        ...scope,
        waits: [{ switch: "target", fact }],
        notes: [...new Set([...scope.notes, "NAMED"])],
      }
    : scope;
}

/** A statement that gives nothing governs what follows, and may take back what came before. */
function readFrame(walk: Walk, step: Step): void {
  const { terms, isListed, goesOn, next } = step;
  const opensSublist = next?.isListed && next.indent > step.indent;
  const isHeading = terms.endsWith(": ") || (opensSublist && terms.includes(" ASIDE "));
  if (isAside(terms) && !isHeading) {
    walk.followsAside = true;
    if (!isListed) walk.heading = walk.base;
    return;
  }
  // What stands right after a gift, and starts no rule of its own, may be its condition.
  const isRider =
    walk.followsGift &&
    walk.last?.waits.length === 0 &&
    !(OWN_RULE.test(terms) || isHeading || next?.goesOn);
  if (isRider || TAKES_BACK.test(terms) || (isListed && walk.heading === walk.last)) {
    for (const passage of walk.passages.slice(walk.doubted)) passage.scope = doubted(passage.scope);
    walk.doubted = walk.passages.length;
  }
  const scope = framed((goesOn && isListed && walk.last) || step.outer, terms);
  if (walk.option) {
    walk.lead = scope;
    return;
  }
  walk.heading = withMark(scope, terms);
  if (isListed && next && !next.isListed && !next.goesOn && scope.doubts.length > 0)
    walk.base = doubted(walk.base);
  if (isListed) return;
  if (!next?.isListed || walk.heading.waits.length > 0) walk.base = walk.heading;
  walk.last = null;
  walk.headed = [];
}

export function passagesOf(statements: Statement[]): Walk["passages"] {
  const base = headScope(statements);
  const walk: Walk = {
    ...{ passages: [], base, heading: base, headed: [], last: null, lead: null, option: null },
    isChoice: statements.some((each) => each.field === "select" && offersChoice(asSentence(each))),
    followsAside: false,
    followsGift: false,
    doubted: 0,
  };
  statements.forEach((statement, at) => {
    const { field, isListed, goesOn } = statement;
    const [id, previous, next] = [String(at), statements[at - 1], statements[at + 1]];
    const isResult = field === "result";
    if (isEligibility(statement)) {
      if (isResult) walk.base = walk.heading = takerIn(walk.base, statement.terms);
      return;
    }
    walk.isChoice ||= isListed && Boolean(next?.terms.startsWith(" OR :"));
    let terms = withoutEligibility(asSentence(statement));
    if (isResult) terms = enterOption(walk, { ...statement, terms }, id);
    if (isListed && walk.heading.notes.includes("WEAPON")) {
      terms = terms.replace(/^ (?=<[^ ]{1,99}(?<!ed)> :)/, " NAMED ");
    }
    walk.isChoice ||= isResult && offersChoice(terms);
    const sentence = sentenceOf(terms);
    if (!isResult && !(sentence.gives && (isListed || field === "select"))) return;

    if (!goesOn) walk.lead = null;
    const held = walk.lead ?? (isListed ? walk.heading : walk.base);
    // What lasts "until" needs something that starts it.
    const outer = walk.followsAside && terms.includes(" UNTIL ") ? doubted(held) : held;
    const step = { ...statement, id, terms, sentence, outer, previous, next };
    if (sentence.gives) readGifts(walk, step);
    else if (isCase(walk, step)) readCase(walk, step);
    else readFrame(walk, step);
    walk.followsGift = sentence.gives;
  });
  return walk.passages;
}
