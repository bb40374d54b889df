// Cuts a sentence into stock phrases and the words between them.
import { CHARACTERISTICS } from "./characteristics";
import { CONDITIONS } from "./conditions";
import { GRANTED, IDLE } from "./granted";
import type { Meaning } from "./phrase";
import { ROLLS } from "./rolls";
import { SUBJECTS } from "./subjects";

export interface Part {
  /** Null for words that were not understood. */
  meaning: Meaning | null;
  /** Whether "and" sets it off from the part before. */
  afterAnd: boolean;
}

// Where several phrases start at one word, the first wins.
const PHRASES = [...ROLLS, ...CHARACTERISTICS, ...GRANTED, ...IDLE, ...SUBJECTS, ...CONDITIONS];
const END = "(?![a-z0-9'])";
const MATCHERS = PHRASES.map(({ pattern }) => new RegExp(`(?:${pattern})${END}`, "y"));
// One search finds the next phrase, so that an interpreter does not try each at every word.
const ANY = PHRASES.map(({ pattern }) => pattern.replace(/(?<!\\)\((?!\?)/g, "(?:")).join("|");
const NEXT = new RegExp(`(?<![a-z0-9'-])(?=[a-z(+-])(?:${ANY})${END}`, "g");
const GLUE = /^[ ,]*(?:and[ ,]*)?$/;

function meaningAt(sentence: string, index: number): Meaning | null {
  for (let at = 0; at < MATCHERS.length; at++) {
    MATCHERS[at].lastIndex = index;
    const match = MATCHERS[at].exec(sentence);
    if (match) return PHRASES[at].read(...match.slice(1).map((group = "") => group));
  }
  return null;
}

export function scan(sentence: string): Part[] {
  const parts: Part[] = [];
  for (let from = 0; from < sentence.length; from = NEXT.lastIndex) {
    NEXT.lastIndex = from;
    const match = NEXT.exec(sentence);
    const between = sentence.slice(from, match?.index);
    const afterAnd = between.includes("and");
    if (!GLUE.test(between)) parts.push({ meaning: null, afterAnd });
    if (!match) break;
    parts.push({ meaning: meaningAt(sentence, match.index), afterAnd });
  }
  return parts;
}
