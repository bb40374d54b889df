// Turns a roster's ability text into the app's abilities. docs/abilities.md lists the phrases.
import type { Ability } from "../../../models/ability";
import { LIMITS } from "../../../models/limits";
import { effectsSchema } from "../../../models/ruleShapes";
import { clipped } from "../wording";
import { clausesOf } from "./clauses";
import { mortalWoundsIn } from "./mortals";
import type { Role } from "./phrase";
import { type Settings, isInStats, settingsOf } from "./reach";
import { isCoreRule, roleOf } from "./relevance";
import type { AbilitySource } from "./source";
import { plain, sentencesOf, withoutMarkup } from "./text";

type ByRole<T> = Record<Role, T[]>;

/** A text with more parts than this is a menu, which would crowd out the unit's other abilities. */
const MOST_PARTS = 4;
const NUMBER_LENGTH = ` (${MOST_PARTS})`.length;
/** 11th edition prints this limit in the title, and not in the text. */
const LIMITED_USE = /\b(?:once|twice) per\b/i;
const NOT_COUNTED: Settings = {
  effects: {},
  enabled: false,
  kind: null,
  weapons: [],
  against: null,
  when: null,
};

function hasEffects({ effects }: Settings): boolean {
  return Object.keys(effects).length > 0;
}

/** Clauses that hold together become one ability. Null if the stat lines say it all. */
function readText(text: string, source: AbilitySource): ByRole<Settings> | null {
  const clauses = clausesOf(sentencesOf(text));
  const news = clauses.filter((clause) => !isInStats(clause, source));
  if (clauses.length > 0 && news.length === 0) return null;
  const found = { attacker: new Map<string, Settings>(), defender: new Map<string, Settings>() };
  for (const clause of news) {
    const settings = settingsOf(clause, source);
    if (!settings) continue;
    const parts = found[clause.subject.role];
    const key = JSON.stringify({ ...settings, effects: clause.passage });
    const effects = effectsSchema.safeParse({ ...parts.get(key)?.effects, ...settings.effects });
    if (effects.success) parts.set(key, { ...settings, effects: effects.data });
  }
  const mortals = mortalWoundsIn(text, source.unitModels);
  return {
    attacker: [...found.attacker.values(), ...(mortals ? [mortals] : [])].filter(hasEffects),
    defender: [...found.defender.values()].filter(hasEffects),
  };
}

function settingsFor(source: AbilitySource, name: string, text: string): ByRole<Settings> {
  const none = { attacker: [], defender: [] };
  const { origin, bearerModels, unitModels } = source;
  if (name === "stealth" && (origin === "rule" || text === "")) {
    const stealth = { ...NOT_COUNTED, effects: { stealth: true }, enabled: true };
    return { ...none, defender: [bearerModels >= unitModels ? stealth : NOT_COUNTED] };
  }
  const role = origin === "rule" && isCoreRule(name) ? null : roleOf(text);
  const found = role && readText(text, source);
  if (!role || !found) return none;
  const parts = found.attacker.length + found.defender.length;
  return parts > 0 && parts <= MOST_PARTS ? found : { ...none, [role]: [NOT_COUNTED] };
}

export function readAbility(source: AbilitySource): ByRole<Ability> {
  const fullText = withoutMarkup(source.text);
  const text = clipped(fullText, LIMITS.abilityTextLength);
  const title = withoutMarkup(source.name).replace(/\s+/g, " ") || "Ability";
  const name = clipped(title, LIMITS.abilityNameLength - NUMBER_LENGTH);
  const { attacker, defender } = settingsFor(source, plain(name), plain(text));
  // Neither an army's rule nor wargear that is listed on a whole squad says who really has it.
  const isUnclaimed =
    source.origin === "army" ||
    (source.origin === "unit" && source.unitModels > 1 && /\bbearer/i.test(text));
  const mayStartOn = !isUnclaimed && !LIMITED_USE.test(title) && text === fullText;
  const toAbility = (settings: Settings, at: number): Ability => ({
    ...settings,
    switch: "unit",
    fact: null,
    pick: null,
    name: at === 0 ? name : `${name} (${at + 1})`,
    enabled: settings.enabled && mayStartOn,
    text,
  });
  return { attacker: attacker.map(toAbility), defender: defender.map(toAbility) };
}
