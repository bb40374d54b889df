// A text runs keywords together ("REEF GUARD INFANTRY"), and only the roster tells where each ends.
import { distinct } from "../../models/army/unit";
import { isNegated, keywordsIn, passesTest } from "../../models/keywordTest";
import { nameKey } from "../../models/names";
import { plain, wordsOf } from "./wording";

const MOST_WORDS = 8;
const MOST_TESTS = 8;

export function passesAll(tests: readonly string[], keywords: readonly string[]): boolean {
  const keys = keywords.map(nameKey);
  return tests.every((test) => passesTest(test, keys));
}

/** The tests that a unit passes if it has every keyword of some list. */
function anyOf(lists: string[][]): string[] {
  const common = lists[0].filter((keyword) => lists.every((list) => list.includes(keyword)));
  const rests = lists.map((list) => list.filter((keyword) => !common.includes(keyword)));
  const mixes = rests.reduce<string[][]>(
    (made, rest) => made.flatMap((mix) => rest.map((each) => [...mix, each])).slice(0, MOST_TESTS),
    [[]],
  );
  return [...common, ...mixes.map((mix) => distinct(mix).join("/"))];
}

/** Rewrites tests in terms of `keywords`, whatever their number, letter case or apostrophes. */
export function inKeywords(keywords: readonly string[]): (tests: string[]) => string[] {
  const byWords = new Map(keywords.map((keyword) => [wordsOf(keyword).join(), keyword]));
  const known = (words: string[]): string | undefined =>
    byWords.get(wordsOf(words.join(" ")).join());

  /** Words that are no keyword of the roster stay together, as one that nobody has. */
  function split(phrase: string): string[] {
    const words = plain(phrase).split(" ");
    const found: string[] = [];
    let isAfterUnknown = false;
    for (let at = 0; at < words.length;) {
      let end = Math.min(words.length, at + MOST_WORDS);
      while (end > at && !known(words.slice(at, end))) end--;
      const keyword = end > at && known(words.slice(at, end));
      found.push(keyword || (isAfterUnknown ? `${found.pop()} ${words[at]}` : words[at]));
      isAfterUnknown = !keyword;
      at = Math.max(end, at + 1);
    }
    return found;
  }

  function rewritten(test: string): string[] {
    const lists = keywordsIn(test).map(split);
    if (lists.length === 0) return [];
    // Of an excluded phrase, the last keyword is the one that sets it apart.
    return isNegated(test) ? [`non-${lists.map((list) => list.at(-1)).join("/")}`] : anyOf(lists);
  }
  return (tests) => distinct(tests.flatMap(rewritten));
}
