// Turns the keywords that a text names into keyword tests.
import { wordsOf } from "./pattern";
import { CORE_KEYWORD } from "./spelling";

const CORE = new RegExp(CORE_KEYWORD);
const MOST_TESTS = 16;

/** "sky wardens infantry" is two keywords. A core word inside a longer name is not one. */
function keywordsIn(words: string): string[] {
  const pieces = words.split(CORE).map((piece) => piece.trim());
  const names = pieces.filter((piece, at) => piece && at % 2 === 0);
  const isOneName =
    names.length > 1 || (/^(?:daemon|beast|swarm) \w/.test(words) && names.length > 0);
  return (isOneName ? [words] : pieces.filter(Boolean)).map((keyword) => keyword.toUpperCase());
}

/** The tests that a unit must all pass to be one of those that a `{keyword/term}` names. */
export function testsOf(term: string): string[] {
  const options = wordsOf(term)
    .split(/ ?[/,] ?| or /)
    .map(keywordsIn)
    .filter((keywords) => keywords.length > 0);
  let tests: string[][] = [[]];
  for (const keywords of options) {
    tests = tests
      .flatMap((test) =>
        keywords.some((each) => test.includes(each))
          ? [test]
          : keywords.map((each) => [...test, each]),
      )
      .slice(0, MOST_TESTS);
  }
  const isNeedless = (test: string[]): boolean =>
    tests.some((other) => other.length < test.length && other.every((each) => test.includes(each)));
  return tests.filter((test) => test.length > 0 && !isNeedless(test)).map((test) => test.join("/"));
}

/** The test that keeps out those that the term names, or more. */
export function exclusionOf(term: string): string {
  return `non-${testsOf(term).pop() ?? ""}`;
}
