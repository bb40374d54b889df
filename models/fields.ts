// Field readers shared by the editors and the importer. Each takes a value as JSON holds it or as
// a datasheet spells it, and gives the stored form or a message that says what to type.
import { z } from "zod";
import { parseDice, tidyDice } from "./dice";
import { LIMITS, type Range } from "./limits";

export class Refusal {
  constructor(readonly message: string) {}
}

export type Reader<T> = (value: unknown) => T | Refusal;

export function field<T>(read: Reader<T>) {
  return z.transform((value: unknown, context): T => {
    const result = read(value);
    if (!(result instanceof Refusal)) return result;
    context.issues.push({ code: "custom", message: result.message, input: value });
    return z.NEVER;
  });
}

const BLANK = /^(|[-–—]|n\/a|none)$/i;

function isBlank(value: unknown): boolean {
  return typeof value === "string"
    ? BLANK.test(value.trim())
    : value === undefined || value === null;
}

export function orDefault<T, D>(read: Reader<T>, fallback: D): Reader<T | D> {
  return (value) => (isBlank(value) ? fallback : read(value));
}

/** For a stat that must be given, but that datasheets print as a dash when there is none. */
export function orDash<T>(read: Reader<T>, none: T): Reader<T> {
  return (value) =>
    typeof value === "string" && value.trim() !== "" && isBlank(value) ? none : read(value);
}

function readDigits(text: string, spelling: RegExp): number {
  return Number(spelling.exec(text.trim().replace(/[−–]/, "-"))?.[1].replaceAll(",", ""));
}

function integer(range: Range, spelling: RegExp, message: string): Reader<number> {
  const refusal = new Refusal(message);
  return (value) => {
    const number = typeof value === "string" ? readDigits(value, spelling) : value;
    const fits = typeof number === "number" && number >= range.min && number <= range.max;
    // Adding 0 turns -0 into 0.
    return fits && Number.isInteger(number) ? number + 0 : refusal;
  };
}

export function whole(range: Range): Reader<number> {
  const message = `Enter a whole number from ${range.min} to ${range.max}`;
  return integer(range, /^([+-]?\d+|[1-9]\d{0,2}(?:,\d{3})+)$/, message);
}

/** A number to roll: `3`, `3+`, `5++` or `6+++`. */
export function rollTarget(range: Range, hint = ""): Reader<number> {
  const message = `Enter ${range.min}+ to ${range.max}+${hint}`;
  return integer(range, /^(\d+)\s*\+{0,3}$/, message);
}

/** Datasheets print AP as a negative number; it is stored without the sign. */
export function armourPenetration(range: Range): Reader<number> {
  const read = integer(range, /^(?:AP\s*)?(?:-\s*)?(\d+)$/i, `Enter 0 to -${range.max}`);
  return (value) => read(typeof value === "number" ? Math.abs(value) : value);
}

export const dice: Reader<string> = (value) => {
  const text = typeof value === "string" || typeof value === "number" ? tidyDice(`${value}`) : "";
  const parsed = parseDice(text);
  if (!parsed) return new Refusal("Enter a number or dice, such as 2, D3 or 2D6+1");
  if (parsed.sides > 0 && (parsed.count < 1 || parsed.count > LIMITS.dice)) {
    return new Refusal(`Use 1 to ${LIMITS.dice} dice`);
  }
  if (parsed.flat > LIMITS.flat) return new Refusal(`The number can be ${LIMITS.flat} at most`);
  return parsed.count + parsed.flat === 0 ? new Refusal("Can't be 0") : text;
};

export function flag(fallback: boolean): Reader<boolean> {
  return (value) => {
    if (typeof value === "boolean") return value;
    return value === undefined || value === null ? fallback : new Refusal("Use true or false");
  };
}

/** One of `options`, in any letter case. */
export function oneOf<const T extends string>(options: readonly T[]): Reader<T> {
  const refusal = new Refusal(`Use one of: ${options.join(", ")}`);
  return (value) => {
    const typed = typeof value === "string" ? value.trim().toLowerCase() : null;
    return options.find((option) => option.toLowerCase() === typed) ?? refusal;
  };
}

export function freeText(maxLength: number): Reader<string> {
  return (value) => {
    const text = value ?? "";
    if (typeof text !== "string") return new Refusal("Must be text");
    return text.length > maxLength ? new Refusal(`Use ${maxLength} characters at most`) : text;
  };
}

/** Copied text often has no-break spaces, tabs or line breaks, which keep names from matching. */
function tidyText(text: string): string {
  return text.replace(/\r\n|[\t-\r\u00a0\u202f]/g, " ").trim();
}

export function requiredText(maxLength: number, missing: string): Reader<string> {
  const read = freeText(maxLength);
  return (value) =>
    read(typeof value === "string" ? tidyText(value) : value) || new Refusal(missing);
}

/** The name of a profile or an army. */
export const readName = requiredText(LIMITS.nameLength, "Enter a name");

/** Null when left empty. */
export function optionalText(maxLength: number): Reader<string | null> {
  const read = freeText(maxLength);
  return (value) => read(typeof value === "string" ? tidyText(value) : value) || null;
}

/** Trimmed, without blanks, and each once in any letter case. */
export function textList(most: number, maxLength: number): Reader<string[]> {
  return (value) => {
    const list = value ?? [];
    if (!Array.isArray(list) || list.some((item) => typeof item !== "string")) {
      return new Refusal('Must be a list of words, such as ["Elite"]');
    }
    const byKey = new Map<string, string>();
    for (const item of list as string[]) {
      const label = tidyText(item);
      if (label.length > maxLength) {
        return new Refusal(`Each can have ${maxLength} characters at most`);
      }
      if (label && !byKey.has(label.toLowerCase())) byKey.set(label.toLowerCase(), label);
    }
    return byKey.size > most ? new Refusal(`Use ${most} at most`) : [...byKey.values()];
  };
}

/** Tags or keywords. */
export const labels = textList(LIMITS.labels, LIMITS.labelLength);

/** A list that may be left out. Its length is checked before its items are. */
export function listOf<T extends z.ZodType>(item: T, most: number) {
  const list = z.array(z.unknown(), "Must be a list").max(most, `Use ${most} at most`);
  return z.preprocess((value) => value ?? [], list.pipe(z.array(item)));
}

export const timestamp: Reader<string | undefined> = orDefault((value) => {
  const text = typeof value === "string" ? value.trim() : "";
  return /^\d{4}-\d\d-\d\d/.test(text) && !Number.isNaN(Date.parse(text))
    ? text
    : new Refusal("Use an ISO date, such as 2027-01-31T18:00:00Z");
}, undefined);

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}
