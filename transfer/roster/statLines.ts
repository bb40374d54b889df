// A unit's stat lines and keywords.
import { LIMITS } from "../../models/limits";
import { type Model, type Squad, hasKeyword } from "./models";
import type { Source } from "./sources";
import { type Remark, clipped } from "./wording";

/** As printed; the defender's schema reads and checks it. */
export interface StatLine {
  name: string;
  models: number;
  toughness: string;
  save: string;
  woundsPerModel: string;
  invuln: number | null;
  fnp: number | null;
  character: boolean;
}

/** The number of a model's stat line, or null where the unit's defender has no further ones. */
export type LineOf = (model: Model) => number | null;

const FACTION = /^faction: */i;
const CHARACTER = /^character$/i;
/** Categories that only the list builder needs. */
const BOOKKEEPING =
  /^(configuration|uncategori[sz]ed|warlord|allied units?|assigned .*|non-.*|.* weapons?|)$/i;

/** Models with equal stats share a line. The rank and file come first, and characters last. */
export function statLinesOf(
  { models }: Squad,
  defencesOf: (model: Model) => Pick<StatLine, "invuln" | "fnp">,
  standsBack: (model: Model) => boolean,
): { lines: StatLine[]; lineOf: LineOf } {
  const held = new Map<Model, StatLine>();
  const isMixed = !models.every((model) => hasKeyword(model, CHARACTER));
  const lines = new Map<string, StatLine>();
  for (const model of [...models].sort((a, b) => b.count - a.count)) {
    const stat = (key: string): string => (model.line.stats.get(key) ?? "").replace(/\*+$/, "");
    const stats = {
      toughness: stat("t"),
      save: stat("sv"),
      woundsPerModel: stat("w"),
      ...defencesOf(model),
      character: (isMixed && hasKeyword(model, CHARACTER)) || standsBack(model),
    };
    const key = JSON.stringify(stats);
    const line = lines.get(key) ?? {
      name: clipped(model.name || "Model", LIMITS.nameLength),
      models: 0,
      ...stats,
    };
    line.models += model.count;
    lines.set(key, line);
    held.set(model, line);
  }
  const sorted = [...lines.values()].sort(
    (a, b) => +a.character - +b.character || b.models - a.models,
  );
  const hasGroups = sorted.length > 1 && sorted.length <= LIMITS.groups + 1;
  return {
    lines: sorted,
    lineOf: (model) => (hasGroups ? sorted.findIndex((line) => line === held.get(model)) : null),
  };
}

export function asKeywords(categories: string[]): string[] {
  const keywords = categories
    .filter((category) => !BOOKKEEPING.test(category))
    .map((category) => clipped(category.replace(FACTION, ""), LIMITS.labelLength));
  return [...new Set(keywords)];
}

export function keywordsOf({ models }: Squad): string[] {
  return asKeywords(models.flatMap(({ categories }) => categories)).slice(0, LIMITS.labels);
}

export function factionsOf({ models }: Squad): string[] {
  return asKeywords(
    models.flatMap(({ categories }) => categories.filter((each) => FACTION.test(each))),
  );
}

/**
 * Handlers whose herd is wounded on its own, lower Toughness. A character's line does just that: its
 * Toughness counts only once the others are dead.
 */
export function handlersIn({ models }: Squad, sources: Source[], remark: Remark): Model[] {
  const toughnessOf = ({ line }: Model): number => parseInt(line.stats.get("t") ?? "", 10);
  return sources.flatMap(({ name, reading: { toughness } }) => {
    if (!toughness || !models.some((model) => toughnessOf(model) === toughness)) return [];
    const tougher = models.filter((model) => toughnessOf(model) > toughness);
    for (const model of tougher)
      remark(
        `${model.name} is marked as a character, so that the unit has T${toughness} as ${name} says.`,
      );
    return tougher;
  });
}
