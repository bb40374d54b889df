// Cuts a sentence into stock phrases and the words between them.
import { CHARACTERISTICS } from "./characteristics";
import { CONDITIONS } from "./conditions";
import { GRANTED, IDLE } from "./granted";
import type { Meaning } from "./phrase";
import { ROLLS } from "./rolls";
import { SUBJECTS } from "./subjects";

export interface Piece {
  /** Null for words that were not understood. */
  meaning: Meaning | null;
  /** Whether "and" sets it off from the part before. */
  afterAnd: boolean;
}

// Where several phrases start at one word, the first wins.
const PHRASES = [...ROLLS, ...CHARACTERISTICS, ...GRANTED, ...IDLE, ...SUBJECTS, ...CONDITIONS];
// One expression for them all would take a browser longer to compile than the rest of an import.
const SEARCHES = PHRASES.map(({ pattern }) => new RegExp(`(?:${pattern})(?![a-z0-9'])`, "g"));
const IN_WORD = /[a-z0-9'-]/;
const OPENER = /[a-z(+-]/;
const GLUE = /^[ ,]*(?:and[ ,]*)?$/;

/** The first match at or after `from` that starts a word. */
function find(search: RegExp, sentence: string, from: number): RegExpExecArray | null {
  search.lastIndex = from;
  for (let match; (match = search.exec(sentence)); search.lastIndex = match.index + 1) {
    const { index } = match;
    if (!IN_WORD.test(sentence.charAt(index - 1)) && OPENER.test(sentence[index])) return match;
  }
  return null;
}

export function scan(sentence: string): Piece[] {
  const parts: Piece[] = [];
  const ahead = SEARCHES.map((search) => find(search, sentence, 0));
  for (let from = 0; from < sentence.length;) {
    let first = -1;
    let next: RegExpExecArray | null = null;
    for (let at = 0; at < ahead.length; at++) {
      let match = ahead[at];
      if (match && match.index < from) match = ahead[at] = find(SEARCHES[at], sentence, from);
      if (match && (!next || match.index < next.index)) [first, next] = [at, match];
    }
    const between = sentence.slice(from, next?.index);
    const afterAnd = between.includes("and");
    if (!GLUE.test(between)) parts.push({ meaning: null, afterAnd });
    if (!next) break;
    const groups = next.slice(1).map((group = "") => group);
    parts.push({ meaning: PHRASES[first].read(...groups), afterAnd });
    from = next.index + next[0].length;
  }
  return parts;
}
