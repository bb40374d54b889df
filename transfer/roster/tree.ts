// A roster's tree in one shape. XML wraps each list (`<rules><rule>`), and JSON does not.
import { isRecord } from "../../models/fields";
import { TooLarge } from "../limits";
import type { Steps } from "../steps";

export const MAX_DEPTH = 20;
const MAX_ITEMS = 50_000;
const MAX_TEXT = 5_000;

export interface Entry {
  name: string;
  text: string;
}

export interface StatBlock extends Entry {
  type: string;
  /** By name in lower case. */
  stats: Map<string, string>;
}

/** The roster, a force, a unit, a model or a piece of wargear. */
export interface Selection {
  id: string;
  name: string;
  type: string;
  /** The total in the unit, not the number for each parent. */
  number: number;
  group: string;
  /** Its own cost. */
  points: number | null;
  categories: string[];
  profiles: StatBlock[];
  rules: Entry[];
  /** The selections that it is tied to. One that `joins` makes one unit with the other. */
  links: { to: string; joins: boolean }[];
  children: Selection[];
  forces: Selection[];
}

type Raw = Record<string, unknown>;

export function textOf(value: unknown): string {
  if (typeof value === "number") return String(value);
  if (isRecord(value)) return typeof value.$text === "string" ? textOf(value.$text) : "";
  if (typeof value !== "string") return "";
  return value
    .slice(0, MAX_TEXT)
    .replace(/[\u00a0\u202f]/g, " ")
    .trim();
}

export function descendants(selection: Selection): Selection[] {
  return [selection, ...selection.children.flatMap(descendants)];
}

export function* readTree(roster: Raw): Steps<Selection> {
  let items = 0;

  function list(holder: Raw, plural: string, singular = plural.slice(0, -1)): Raw[] {
    const wrapped = holder[plural];
    const found = isRecord(wrapped) ? wrapped[singular] : wrapped;
    if (!found) return [];
    const all: unknown[] = Array.isArray(found) ? found : [found];
    items += all.length;
    if (items > MAX_ITEMS) throw tooLarge();
    return all.filter(
      (item): item is Raw => isRecord(item) && item.hidden !== true && item.hidden !== "true",
    );
  }

  function statBlock(raw: Raw): StatBlock {
    const stats = new Map(
      list(raw, "characteristics").map((stat) => [textOf(stat.name).toLowerCase(), textOf(stat)]),
    );
    const text = stats.get("description") ?? stats.get("effect") ?? [...stats.values()].join(" ");
    return { name: textOf(raw.name), type: textOf(raw.typeName).toLowerCase(), stats, text };
  }

  function* selections(raws: Raw[], depth: number): Steps<Selection[]> {
    const all: Selection[] = [];
    for (const raw of raws) {
      all.push(yield* selection(raw, depth));
      yield 0;
    }
    return all;
  }

  function* selection(raw: Raw, depth: number): Steps<Selection> {
    if (depth > MAX_DEPTH) throw nestedTooDeeply();
    const cost = list(raw, "costs").find(({ name }) => /^(pts|points)$/i.test(textOf(name)));
    const points = Number(textOf(cost?.value) || NaN);
    return {
      id: textOf(raw.id),
      name: textOf(raw.name),
      type: textOf(raw.type),
      number: Number(textOf(raw.number) || 1),
      group: textOf(raw.group),
      points: Number.isFinite(points) ? points : null,
      categories: list(raw, "categories", "category").map(({ name }) => textOf(name)),
      profiles: list(raw, "profiles").map(statBlock),
      rules: list(raw, "rules").map((rule) => ({
        name: textOf(rule.name),
        text: textOf(rule.description),
      })),
      links: list(raw, "associations")
        .filter(({ type }) => type !== "incoming")
        .map(({ to, action }) => ({ to: textOf(to), joins: action === "group" })),
      children: (yield* selections(list(raw, "selections"), depth + 1)).filter(
        ({ number }) => number !== 0,
      ),
      forces: yield* selections(list(raw, "forces"), depth + 1),
    };
  }

  return yield* selection(roster, 0);
}

export function tooLarge(): TooLarge {
  return new TooLarge("This roster is too large to read. Split it into smaller lists.");
}

export function nestedTooDeeply(): TooLarge {
  return new TooLarge("This file is nested too deeply to be a roster.");
}
