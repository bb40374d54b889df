// Finds a roster's units, and the rules that belong to the army rather than to one of them.
import { LIMITS } from "../../models/limits";
import type { Steps } from "../steps";
import { isStatLine } from "./models";
import { type Option, findOptions } from "./options";
import { type Reader, isCoreRule, keyOf, readAhead } from "./readings";
import { abilitiesOn, isUnitRule } from "./sources";
import { type Entry, type Selection, descendants, tooLarge } from "./tree";
import { lower } from "./wording";

export interface SharedRule extends Entry {
  /** The units of the forces that list it. Allies are further forces. */
  force: Selection[];
  printedOn: Selection[];
  /** Set for a row of one of the army's tables, which holds only once it is picked. */
  option?: Option;
}

/** A real roster has a few dozen. */
const MOST_RULES = 1_000;

export function hasStats(selection: Selection): boolean {
  return descendants(selection).some(({ profiles }) => profiles.some(isStatLine));
}

function isUnit(selection: Selection): boolean {
  return selection.type === "unit" || selection.type === "model" || hasStats(selection);
}

const forcesIn = (holder: Selection): Selection[] => [holder, ...holder.forces.flatMap(forcesIn)];
const rulesOn = ({ rules }: Selection): Entry[] =>
  rules.filter((rule) => !isCoreRule(rule) && isUnitRule(rule));

export function unitsIn(tree: Selection): Selection[] {
  return forcesIn(tree).flatMap(({ children }) => children.filter(isUnit));
}

/** By `keyOf`, each rule that units print on themselves or their models. */
function* printedRules(units: Selection[]): Steps<Map<string, SharedRule>> {
  const printed = new Map<string, SharedRule>();
  for (const unit of units) {
    yield 0;
    const holders = descendants(unit).filter((each) => each === unit || each.type === "model");
    for (const rule of holders.flatMap(rulesOn)) {
      const known = printed.get(keyOf(rule)) ?? { ...rule, force: [], printedOn: [] };
      if (known.printedOn.at(-1) !== unit) known.printedOn.push(unit);
      printed.set(keyOf(rule), known);
    }
  }
  return printed;
}

export function* sharedRulesIn(tree: Selection, read: Reader): Steps<SharedRule[]> {
  const printed = yield* printedRules(unitsIn(tree));
  const shared = new Map(
    [...printed].filter(
      ([, { text, printedOn }]) =>
        /army faction/i.test(text) || new Set(printedOn.map(({ name }) => name)).size > 1,
    ),
  );
  for (const force of forcesIn(tree).slice(1)) {
    const units = force.children.filter(isUnit);
    const settings = force.children.filter((each) => !isUnit(each));
    const rules = [force, ...settings.flatMap(descendants)].flatMap(rulesOn);
    const rows = settings.flatMap((setting) =>
      descendants(setting)
        .flatMap(abilitiesOn)
        .map((row) => ({ ...row, isRule: /detachment/i.test(setting.name) && !row.section })),
    );
    if (shared.size + rules.length + rows.length > MOST_RULES) throw tooLarge();
    const choosers = [...rules, ...shared.values()].slice(0, LIMITS.armyRules);
    yield* readAhead(choosers, read);
    const options = findOptions(rows, read, choosers);
    const add = ({ name, text }: Entry, option?: Option): void => {
      const key = keyOf({ name, text });
      const { force: listed = [], printedOn = [] } = shared.get(key) ?? printed.get(key) ?? {};
      shared.set(key, { name, text, force: [...listed, ...units], printedOn, option });
    };
    for (const rule of rules) add(rule);
    for (const row of rows) {
      const table =
        rules.find(({ name }) => lower(row.section).startsWith(lower(name)))?.name ?? row.section;
      const option = options.get(row) ?? (row.isRule ? undefined : { chooser: table, pick: null });
      // A row can be named only by its dice roll.
      add(/[a-z]/i.test(row.name) ? row : { ...row, name: `${table} ${row.name}` }, option);
    }
  }
  return [...shared.values()];
}
