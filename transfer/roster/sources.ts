// Collects the rules and abilities in a unit's tree, each with the models that have it.
import { readPrinted } from "../../models/printedRules";
import type { Steps } from "../steps";
import type { RuleReading } from "./abilities/reading";
import { type Model, type Squad, isStatLine, isWeapon, modelsIn } from "./models";
import { type Option, findOptions } from "./options";
import { type Reader, isCoreRule, keyOf, readAhead } from "./readings";
import type { Entry, Selection } from "./tree";
import { plain } from "./wording";

export interface Headed extends Entry {
  /** The heading that the file puts it under, in lower case. Empty for the usual one. */
  section: string;
}

export interface Source extends Headed {
  origin: "unit" | "model" | "wargear" | "enhancement" | "rule";
  bearers: Model[];
  /** False if only some of the bearers have it, and the file does not say which. */
  isPlaced: boolean;
  reading: RuleReading;
  /** Set if another ability may have to pick it before it holds. */
  option?: Option;
}

/** Those that explain a weapon's keyword, which the weapon has already. */
const WEAPON_RULE = /^(anti\b|sustained hits|rapid fire|melta|cleave|hunter$|conversion$)/i;
const ENHANCEMENT = /^(?:enhancement|upgrade)\b/i;

export function isUnitRule({ name }: Entry): boolean {
  return !WEAPON_RULE.test(name) && readPrinted(name).unknown.length > 0;
}

export function abilitiesOn({ profiles }: Selection): Headed[] {
  return profiles
    .filter((each) => !isStatLine(each) && !isWeapon(each) && each.type !== "transport")
    .map(({ name, text, type }) => ({
      name,
      text,
      section: type.replace(/ ?abilit(?:y|ies)$/, ""),
    }));
}

function gearOrigin({ group, categories, points }: Selection, { text }: Entry): Source["origin"] {
  const isEnhancement =
    /enhancement/i.test([group, ...categories].join()) ||
    (!!points && /models? only/i.test(plain(text)));
  return isEnhancement ? "enhancement" : "wargear";
}

/** `isShared` tells the army's rules, which are stored once and so left out here. */
export function* collectSources(
  { unit, models, shared, size }: Squad,
  read: Reader,
  isShared: (rule: Entry) => boolean,
): Steps<Source[]> {
  const sources = new Map<string, Omit<Source, "reading">>();
  const isUniform = models.every(({ line }) => line.name === models[0].line.name);
  function add(entry: Headed, origin: Source["origin"], bearers: Model[], isPlaced: boolean): void {
    const known = sources.get(keyOf(entry));
    sources.set(keyOf(entry), {
      ...entry,
      origin: known?.origin ?? origin,
      bearers: [...new Set([...(known?.bearers ?? []), ...bearers])],
      isPlaced: isPlaced && (known?.isPlaced ?? true),
    });
  }
  function collect(selection: Selection, bearers: Model[], origin?: "unit" | "model"): void {
    for (const ability of abilitiesOn(selection)) {
      // Listed on a unit of several, these words don't say which model.
      const isVague = (isUniform ? /\bbearer/i : /\bbearer|\bthis model\b/i).test(ability.text);
      const isPlaced =
        origin === "unit"
          ? size === 1 || !isVague || isCoreRule(ability)
          : selection.number >= modelsIn(bearers);
      const stated = ENHANCEMENT.test(ability.name) ? "enhancement" : origin;
      add(ability, stated ?? gearOrigin(selection, ability), bearers, isPlaced);
    }
    // Wargear links the rules that its own text mentions, whoever gets them and whenever.
    if (!origin && selection.profiles.length > 0) return;
    for (const rule of selection.rules)
      if (!isShared(rule) && isUnitRule(rule)) add({ ...rule, section: "" }, "rule", bearers, true);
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
  const all = [...sources.values()];
  yield* readAhead(all, read);
  const own = all.filter(({ origin }) => origin === "unit" || origin === "model");
  const options = findOptions(own, read);
  return all.map((source) => ({ ...source, reading: read(source), option: options.get(source) }));
}
