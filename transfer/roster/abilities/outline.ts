// Splits a text into statements, each with the field and the bullet that it stands under.
import { evened } from "./spelling";
import { termsOf } from "./terms";

export type Field =
  "result" | "timing" | "restriction" | "select" | "condition" | "duration" | "limits" | "target";

export interface Statement {
  field: Field;
  terms: string;
  /** It stands in a list, under the last statement that does not. */
  isListed: boolean;
  indent: number;
  /** It goes on from the statement before it, on the same line. */
  goesOn: boolean;
}

const FIELDS: Record<string, Field> = {
  result: "result",
  effect: "result",
  timing: "timing",
  when: "timing",
  trigger: "timing",
  restriction: "restriction",
  select: "select",
  condition: "condition",
  duration: "duration",
  limit: "limits",
  target: "target",
};
const LABEL = new RegExp(`^(${Object.keys(FIELDS).join("|")})s?(?: \\([^)]{1,30}\\))?: ?`, "i");
/** A pasted stratagem may have lost its line breaks. */
const INLINE_LABEL = / (?=(?:WHEN|TARGET|EFFECT|RESTRICTIONS?|When|Effect):)|(?<=\.) (?=Target:)/g;
const WRAPPED =
  /(?<=\b(?:the|an?|of|to|from|and|or|by|that|this)) ?\n(?= ?[\w^[])|(?<=[\w,]) ?\n(?=[a-z])/g;
/** A list that only names the rolls that its heading acts on. */
const OBJECTS = /(?:modifiers to(?: the following)?|re-roll):(?:\s{1,4}[-■•▪◦][^\n]{1,70}){1,5}/g;
const BULLET = /^(?:- |[■•▪◦] ?)/;
const NOTE = /designer'?s'? note|\bexample:/i;
const SENTENCE_END = /(?<!\bvs)\.(?!\d)|;(?! ?\^*\[)|\((?=if )/i;

export function outlineOf(text: string): Statement[] {
  const lines = evened(text)
    .split(NOTE, 1)[0]
    .replace(WRAPPED, " ")
    .replace(OBJECTS, (list) => list.replace(/\.?\s{1,4}[-■•▪◦] ?/g, ", ").replace(":,", ""))
    .replace(INLINE_LABEL, "\n")
    .replace(/(?=[■•▪◦])|(?<=[:.]) (?=- )/g, "\n")
    .split("\n");
  const statements: Statement[] = [];
  let field: Field = "result";
  for (const indented of lines) {
    const line = indented.trim();
    const indent = indented.length - indented.trimStart().length;
    const content = line.replace(BULLET, "");
    const label = LABEL.exec(content);
    const isListed = !label && content !== line;
    if (label) field = FIELDS[label[1].toLowerCase()];
    else if (!isListed && field !== "target" && field !== "timing") field = "result";
    const sentences = content.slice(label?.[0].length).split(SENTENCE_END);
    const terms = sentences.filter((sentence) => /\w/.test(sentence)).map(termsOf);
    if (label && terms.length === 0) terms.push(" ");
    terms.forEach((each, at) =>
      statements.push({ field, terms: each, isListed, indent, goesOn: at > 0 }),
    );
  }
  // What stands before a stratagem's fields is its name, cost and story.
  const isStratagem = statements.some((each) => each.field === "target");
  return isStratagem
    ? statements.slice(statements.findIndex((each) => each.field !== "result"))
    : statements;
}
