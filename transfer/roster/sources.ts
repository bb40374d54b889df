// Collects the rules and abilities in a unit's tree, each with the models that have it.
import { readPrinted } from "../../models/printedRules";
import type { AbilitySource } from "./abilities/source";
import { type Model, type Squad, isStatLine, isWeapon } from "./models";
import { findOptions } from "./options";
import type { Entry, Selection } from "./tree";
import { plain } from "./wording";

export interface Source extends Entry {
  origin: AbilitySource["origin"];
  bearers: Model[];
  /** The heading that the file puts it under, in lower case. */
  section: string;
  /** The ability that may have to pick it before it holds. */
  optionOf?: string;
}

/** Those that explain a weapon's keyword, which the weapon has already. */
const WEAPON_RULE = /^(anti\b|sustained hits|rapid fire|melta|hunter$|conversion$)/i;

export function isUnitRule({ name }: Entry): boolean {
  return !WEAPON_RULE.test(name) && readPrinted(name).unknown.length > 0;
}

export function abilitiesOn({ profiles }: Selection): Entry[] {
  return profiles.filter(
    (each) => !isStatLine(each) && !isWeapon(each) && each.type !== "transport",
  );
}

function gearOrigin({ group, categories, points }: Selection, { text }: Entry): Source["origin"] {
  const isEnhancement =
    /enhancement/i.test([group, ...categories].join()) ||
    (!!points && /models? only/i.test(plain(text)));
  return isEnhancement ? "enhancement" : "wargear";
}

export function collectSources({ unit, models, shared }: Squad, armyRules: Entry[]): Source[] {
  const sources = new Map<string, Source>();
  function add(entry: Entry & { type?: string }, origin: Source["origin"], bearers: Model[]): void {
    const { name, text, type: section = "" } = entry;
    const key = `${name}\0${text}`;
    const known = sources.get(key);
    if (known) known.bearers = [...new Set([...known.bearers, ...bearers])];
    else sources.set(key, { name, text, origin, bearers, section });
  }
  function collect(selection: Selection, bearers: Model[], origin?: "unit" | "model"): void {
    const abilities = abilitiesOn(selection);
    for (const ability of abilities)
      add(ability, origin ?? gearOrigin(selection, ability), bearers);
    // Wargear links the rules that its own text mentions, whoever gets them and whenever.
    if (!origin && selection.profiles.length > 0) return;
    for (const rule of selection.rules) if (isUnitRule(rule)) add(rule, "rule", bearers);
  }

  for (const selection of shared) {
    const tied = models.filter((model) =>
      selection.links.some(({ to }) => to === model.selection.id),
    );
    if (selection === unit) collect(selection, models, "unit");
    else collect(selection, tied.length > 0 ? tied : models);
  }
  for (const model of models) {
    collect(model.selection, [model], model.selection === unit ? "unit" : "model");
    for (const gear of model.gear) collect(gear, [model]);
  }
  for (const rule of armyRules) add(rule, "army", models);
  const all = [...sources.values()];
  const options = findOptions(all);
  return all.map((source) => ({ ...source, optionOf: options.get(source) }));
}
