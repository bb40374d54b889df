// Patterns over a sentence's terms, which stand between single spaces. Every repeat is bounded.

const SHORTHANDS: Record<string, string> = {
  KEYWORD: "\\{[^ ]{1,200}\\}",
  /** A run of words that are not in the vocabulary. */
  NAME: "<[^ ]{1,200}>",
  INCHES: '\\d{1,2}"',
  TOROLL: "[2-6]\\+",
  SELF: "(?:ME|US)",
  PRONOUN: "(?:IT|ITS|THAT)",
  KIND: "(?:RANGED|MELEE)",
  BODY: "(?:UNIT|MODEL)",
};
const SHORTHAND = new RegExp(`\\b(?:${Object.keys(SHORTHANDS).join("|")})\\b`, "g");

/** Matches whole terms. `~(A|B)` stands for up to six of these, each with its space after it. */
export function pattern(source: string, flags = ""): RegExp {
  const expanded = source
    .replace(/~\(((?:\\.|[^)\\])+)\)/g, "(?:(?:$1) ){0,6}")
    .replace(SHORTHAND, (name) => SHORTHANDS[name]);
  return new RegExp(` (?:${expanded})(?= )`, flags);
}

/** Matches a statement from its first term to its last. */
export const whole = (source: string): RegExp => new RegExp(`^${pattern(source).source} $`);

type Rewrite = (terms: string) => string;

export function rewrite(source: string, replacement: string): Rewrite {
  const found = pattern(source, "g");
  return (terms) => terms.replace(found, ` ${replacement}`).replace(/ {2,}/g, " ");
}

/** The words of a keyword or a name. */
export function wordsOf(term: string): string {
  return term.slice(1, -1).replaceAll("_", " ");
}
