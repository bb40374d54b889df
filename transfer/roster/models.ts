// Finds a unit's models in its tree, and gives each its stat line.
import { RANGES } from "../../models/limits";
import { presentAtStart } from "./pilots";
import { type Selection, type StatBlock, descendants } from "./tree";
import { FaultyUnit, type Remark, wordsOf } from "./wording";

/** Models that the roster lists together. */
export interface Model {
  name: string;
  count: number;
  selection: Selection;
  /** Everything beneath it that is no model. */
  gear: Selection[];
  line: StatBlock;
  /** Its own, and those of the selections above it. */
  categories: string[];
}

export interface Squad {
  unit: Selection;
  models: Model[];
  size: number;
  /** What lies beside or above the models. */
  shared: Selection[];
  /** Whether it can join another unit. */
  canLead: boolean;
}

export function isStatLine({ stats }: StatBlock): boolean {
  return stats.has("t") && stats.has("w");
}

export function isWeapon({ stats }: StatBlock): boolean {
  return stats.has("a") && stats.has("s") && stats.has("d");
}

export function modelsIn(models: readonly Model[]): number {
  return models.reduce((sum, { count }) => sum + count, 0);
}

const linesOn = ({ profiles }: Selection): StatBlock[] => profiles.filter(isStatLine);
const isArmed = (selection: Selection): boolean =>
  descendants(selection).some(({ profiles }) => profiles.some(isWeapon));
const holdsModels = ({ children }: Selection): boolean =>
  children.some((child) => child.type === "model" || holdsModels(child));

/** Catalogues also type a squad as a model, and a model as a unit or an upgrade. */
function isModel(selection: Selection, isTop: boolean, inModel: boolean): boolean {
  const { type, children, profiles } = selection;
  if (holdsModels(selection)) {
    const armsItself = children.some(
      (child) => child.type !== "model" && !holdsModels(child) && isArmed(child),
    );
    return type === "model" && (armsItself || profiles.some(isWeapon));
  }
  if (type === "model") return true;
  if (
    inModel ||
    descendants(selection)
      .slice(1)
      .some((below) => linesOn(below).length > 0)
  )
    return false;
  return isTop || (linesOn(selection).length > 0 && isArmed(selection));
}

function closest(name: string, lines: StatBlock[]): StatBlock {
  // "Trooper w/ sergeant's banner" is a trooper.
  const words = wordsOf(name.split(/ w\/| with /i)[0]);
  const all = wordsOf(name);
  const score = (line: StatBlock): number =>
    wordsOf(line.name).reduce(
      (sum, word) => sum + (words.includes(word) ? 2 : all.includes(word) ? 0.5 : -1),
      0,
    );
  return lines.reduce((best, line) => (score(line) > score(best) ? line : best));
}

interface Found {
  selection: Selection;
  gear: Selection[];
  /** Nearest first. */
  above: Selection[];
}

function lineFor({ selection, gear, above }: Found, unit: Selection, remark: Remark): StatBlock {
  const { name } = selection;
  const near = [linesOn(selection), gear.flatMap(linesOn), ...above.map(linesOn)].find(
    (lines) => lines.length > 0,
  );
  const lines = near ?? descendants(unit).flatMap(linesOn);
  if (lines.length === 0) throw new FaultyUnit("The file has no stat line for it.");
  const line = closest(name, lines);
  const differ = ["t", "sv", "w"].some((stat) =>
    lines.some(({ stats }) => stats.get(stat) !== line.stats.get(stat)),
  );
  const words = wordsOf(name);
  const isNamed = line.name.split(",").some((each) => wordsOf(each).join() === words.join());
  const fitsName = wordsOf(line.name).every((word) => words.includes(word));
  if (!isNamed && (!near || (differ && !fitsName))) {
    remark(`${name} has no stat line of its own, so that of ${line.name} is used.`);
  }
  return line;
}

export function readSquad(unit: Selection, canLead: boolean, remark: Remark): Squad {
  const listed: Found[] = [];
  const shared: Selection[] = [];
  function visit(selection: Selection, above: Selection[], owner?: Found): void {
    const { name, number } = selection;
    if (!Number.isInteger(number) || number < 0) {
      throw new FaultyUnit(
        `The file gives ${name} a count of ${number}. Correct it in the list builder.`,
      );
    }
    const own = isModel(selection, above.length === 0, !!owner)
      ? { selection, gear: [], above }
      : undefined;
    if (own) listed.push(own);
    else (owner?.gear ?? shared).push(selection);
    for (const child of selection.children) visit(child, [selection, ...above], own ?? owner);
  }
  visit(unit, []);
  if (listed.length === 0)
    listed.push({ selection: unit, gear: shared.splice(0).slice(1), above: [] });
  const found = presentAtStart(listed, remark);

  const size = found.reduce((sum, { selection }) => sum + selection.number, 0);
  if (size > RANGES.models.max) {
    throw new FaultyUnit(
      `It has ${size} models, and a unit can have ${RANGES.models.max} at most.`,
    );
  }
  const models = found.map((each): Model => {
    const { selection, gear, above } = each;
    const categories = [...above, selection].flatMap((holder) => holder.categories);
    const line = lineFor(each, unit, remark);
    return { name: selection.name, count: selection.number, selection, gear, line, categories };
  });
  return { unit, models, size, shared, canLead };
}

export function hasKeyword({ categories }: Model, keyword: RegExp): boolean {
  return categories.some((category) => keyword.test(category));
}

/** Those of `models` that a label such as "[Captain]" or "the Captain model" singles out. */
export function modelsNamed(label: string, { unit }: Squad, models: Model[]): Model[] {
  const words = wordsOf(label).filter(
    (word) => !/^\d|^(model|only|the|an?|in|thi|unit'?)$/.test(word),
  );
  const fits = (name: string): boolean => words.every((word) => wordsOf(name).includes(word));
  const some = models.filter(({ name, line }) => fits(name) || fits(line.name));
  return some.length === 0 && fits(unit.name) ? models : some;
}
