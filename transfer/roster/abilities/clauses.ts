// Puts a text's phrases together: each effect with the subject and conditions that govern it.
import type { Condition } from "../../../models/ability";
import type { Effects } from "../../../models/rules";
import type { Gift, Limits, Meaning, Subject, Who } from "./phrase";
import { type Piece, scan } from "./scan";

interface Frame {
  subject: Subject | null;
  conditions: Condition[];
  tests: string[];
}

export interface Clause extends Frame {
  subject: Subject;
  effects: Effects;
  changesProfile: boolean;
  /** Whether everything that could govern it was understood. */
  sure: boolean;
  /** Clauses of different passages may hold at different times. */
  passage: number;
}

interface Reading {
  clauses: Clause[];
  /** The frame of the last subject's first effect, on which "If…" in a later sentence builds. */
  base: Frame;
  named: Who | null;
  /** Once set it stays, since "Once per battle…" or "Select one…" governs all that follows. */
  doubt: boolean;
  hasAttacked: boolean;
  passage: number;
}

const NEW_RULE = /^(?:in addition|each time|once per|while|if|at the|in your)\b/;
const TAKES_BACK = /\b(?:cannot|only|loses?|lost|not?|this ability|first time|unless|except)\b/;
const ADDITIVE = ["attacksMod", "strengthMod", "apMod", "damageMod", "skillMod"] as const;
const THRESHOLDS = ["invuln", "fnp", "mortalFnp", "criticalHitOn", "criticalWoundOn"] as const;

function limited<T extends Frame>(frame: T, { when, against }: Limits): T {
  const { conditions, tests } = frame;
  return {
    ...frame,
    conditions: when && !conditions.includes(when) ? [...conditions, when] : conditions,
    tests: against && !tests.includes(against) ? [...tests, against] : tests,
  };
}

function resolved(reading: Reading, subject: Subject): Subject {
  if (subject.who === "that" && !reading.named) reading.doubt = true;
  const who = subject.who === "that" ? (reading.named ?? "some") : subject.who;
  // What hinders an enemy's attacks is this unit's defence, and the other way round.
  const opposite = subject.role === "attacker" ? "defender" : "attacker";
  const role = who === "enemy" ? opposite : subject.role;
  const isSpent = reading.hasAttacked && role === "attacker" && subject.kind !== "melee";
  return { ...subject, role, who: isSpent ? "others" : who };
}

function withSubject(reading: Reading, frame: Frame, stated: Subject, isFirst: boolean): Frame {
  const subject = resolved(reading, stated);
  const outer = frame.subject;
  let next: Frame = { ...frame, subject };
  if (outer?.isTrigger && !subject.isTrigger) {
    const kind = subject.kind ?? outer.kind;
    const isSame = subject.who === outer.who && subject.role === outer.role;
    if (!isFirst || !isSame || kind !== (outer.kind ?? kind)) reading.doubt = true;
    next = { ...frame, subject: { ...outer, ...subject, kind } };
  } else if (outer) {
    // The conditions so far may belong to the first subject alone.
    const isNarrowed = frame.conditions.some((when) => when !== "leading");
    if (isFirst || isNarrowed || (frame.tests.length > 0 && !outer.isTrigger)) reading.doubt = true;
    next.tests = [];
  }
  return subject.who === "led" ? limited(next, { when: "leading" }) : next;
}

function clauseOf(frame: Frame, subject: Subject, gift: Gift, passage: number): Clause {
  const { effects, kind, changesProfile = false } = gift;
  return {
    ...limited(frame, gift),
    subject: { ...subject, kind: kind ?? subject.kind },
    effects: kind && subject.kind && kind !== subject.kind ? {} : effects,
    changesProfile,
    // A granted rule such as Lance may be on the weapon already.
    sure: !(changesProfile && gift.when),
    passage,
  };
}

function isLimit(meaning: Meaning | null): boolean {
  return Boolean(meaning?.when ?? meaning?.against);
}

/** A sentence with no subject of its own goes on from the last one. */
function openingFrame(reading: Reading, parts: Piece[]): Frame {
  const { base } = reading;
  const meanings = parts.map(({ meaning }) => meaning);
  const first = meanings.find((meaning) => meaning?.subject ?? meaning?.gifts);
  if (first?.subject) {
    const restated = (when: Condition): boolean =>
      when === "leading"
        ? first.subject?.who === "that" || meanings[0]?.when === when
        : meanings.some((meaning) => meaning?.when === when);
    const replaces = meanings.some((meaning) => meaning?.instead);
    if (replaces || !base.conditions.every(restated)) reading.doubt = true;
    return { subject: null, conditions: [], tests: [] };
  }
  if (!isLimit(meanings[0])) reading.doubt = true;
  return base;
}

function readParts(reading: Reading, parts: Piece[]): Clause[] {
  const clauses: Clause[] = [];
  let frame = openingFrame(reading, parts);
  let isNewSubject = false;
  let isBlocked = false;
  let followsEffect = false;
  for (const { meaning, afterAnd } of parts) {
    if (!meaning || meaning.unsure) reading.doubt = true;
    if (!meaning) reading.passage++;
    if (afterAnd || !meaning) followsEffect = false;
    if (!meaning) continue;
    isBlocked ||= meaning.blocks === true;
    reading.hasAttacked ||= meaning.hasAttacked === true;
    reading.named = meaning.names ?? reading.named;
    if (isLimit(meaning) && followsEffect && clauses.length > 0) {
      // A condition at the end may govern one effect or all of them.
      reading.doubt = true;
      clauses.push(limited(clauses.pop() as Clause, meaning));
      continue;
    }
    frame = limited(frame, meaning);
    if (meaning.subject) {
      frame = withSubject(reading, frame, meaning.subject, isNewSubject);
      isNewSubject = true;
    }
    if (!meaning.gifts) continue;
    followsEffect = true;
    if (isNewSubject) reading.base = frame;
    isNewSubject = false;
    const { subject } = frame;
    if (!subject || isBlocked) reading.doubt = true;
    else
      clauses.push(...meaning.gifts.map((gift) => clauseOf(frame, subject, gift, reading.passage)));
  }
  // A subject without an effect introduces a list or a table.
  if (isNewSubject) reading.base = frame;
  return clauses;
}

/** Abilities add up, so a replacement gives only what the earlier clauses lack. */
function replace(earlier: Clause[], replacements: Clause[]): void {
  const held: Effects = {};
  for (const { effects } of earlier) Object.assign(held, effects);
  for (const clause of replacements) {
    const effects = { ...clause.effects };
    for (const key of ADDITIVE) if (effects[key]) effects[key] -= held[key] ?? 0;
    clause.effects = effects;
    const isWorse = THRESHOLDS.some((key) => (effects[key] ?? 0) > (held[key] ?? Infinity));
    if (!isWorse && Object.keys(effects).every((key) => key in held)) continue;
    for (const each of [...earlier, clause]) each.sure = false;
  }
}

export function clausesOf(sentences: string[]): Clause[] {
  const base = { subject: null, conditions: [], tests: [] };
  const reading: Reading = {
    clauses: [],
    base,
    named: null,
    doubt: false,
    hasAttacked: false,
    passage: 0,
  };
  for (const sentence of sentences) {
    const parts = scan(sentence);
    const clauses = readParts(reading, parts);
    const replaces = parts.some(({ meaning }) => meaning?.instead);
    if (replaces && reading.clauses.length > 0) replace(reading.clauses, clauses);
    else if (replaces) {
      reading.doubt = true;
      replace(clauses.slice(0, -1), clauses.slice(-1));
    }
    if (reading.doubt) {
      const mayUndo =
        !NEW_RULE.test(sentence) || TAKES_BACK.test(sentence) || (replaces && !clauses.length);
      for (const clause of mayUndo ? reading.clauses : []) clause.sure = false;
      for (const clause of clauses) clause.sure = false;
    }
    reading.clauses.push(...clauses);
    reading.passage++;
  }
  return reading.clauses;
}
