// How an ability's effects look once an export has printed them on a weapon or a stat line.
import type { Ability } from "../../models/ability";
import { parseDice } from "../../models/dice";
import { RANGES } from "../../models/limits";
import type { Group } from "../../models/profile";
import { NO_RULES } from "../../models/rules";
import type { WeaponDraft, WeaponRules } from "../../models/weapon";

export interface Printing<T> {
  shows: (item: T) => boolean;
  /** The fields as they are without it. `twin` is the same thing in a unit that lacks the ability. */
  without: (item: T, twin?: T) => Partial<T>;
}

export type Line = Pick<Group, "name" | "invuln" | "fnp" | "toughness" | "save">;

const KEYWORDS = [
  "lethalHits",
  "sustainedHits",
  "devastatingWounds",
  "ignoresCover",
  "precision",
] as const;

function keyword<K extends keyof WeaponRules>(
  key: K,
  value: WeaponRules[K],
): Printing<WeaponDraft> {
  return {
    shows: ({ rules }) => rules[key] === value,
    without: ({ rules }, twin) => ({ rules: { ...rules, [key]: (twin?.rules ?? NO_RULES)[key] } }),
  };
}

/** `less` gives undefined for a value too low to hold the bonus. */
function bonus<T, K extends keyof T>(key: K, less: (value: T[K]) => T[K] | undefined): Printing<T> {
  return {
    shows: (item) => less(item[key]) !== undefined,
    without: (item, twin) =>
      twin?.[key] === item[key] ? {} : ({ [key]: less(item[key]) } as Partial<T>),
  };
}

const atLeast = (min: number, value: number): number | undefined =>
  value < min ? undefined : value;

function diceLess(text: string, by: number): string | undefined {
  const dice = parseDice(text);
  const flat = dice ? atLeast(dice.count ? 0 : 1, dice.flat - by) : undefined;
  if (flat === undefined) return undefined;
  return [dice?.count && text.split("+")[0], flat].filter(Boolean).join("+");
}

export function weaponPrintings({ effects, when, against }: Ability): Printing<WeaponDraft>[] {
  if (against !== null || when === "halfRange") return [];
  if (when === "charged") return effects.woundMod === 1 ? [keyword("lance", true)] : [];
  if (when === "stationary") return effects.hitMod === 1 ? [keyword("heavy", true)] : [];
  const { attacksMod = 0, strengthMod = 0, apMod = 0, damageMod = 0, skillMod = 0 } = effects;
  const worse = (skill: number | null): number | null | undefined =>
    skill && (skill + skillMod > RANGES.roll.max ? undefined : skill + skillMod);
  const found: (Printing<WeaponDraft> | false)[] = [
    ...KEYWORDS.map((key) => effects[key] !== undefined && keyword(key, effects[key])),
    effects.rerollWounds === "failed" && keyword("twinLinked", true),
    attacksMod > 0 &&
      bonus<WeaponDraft, "attacks">("attacks", (dice) => diceLess(dice, attacksMod)),
    damageMod > 0 && bonus<WeaponDraft, "damage">("damage", (dice) => diceLess(dice, damageMod)),
    strengthMod > 0 &&
      bonus<WeaponDraft, "strength">("strength", (value) => atLeast(1, value - strengthMod)),
    apMod > 0 && bonus<WeaponDraft, "ap">("ap", (value) => atLeast(0, value - apMod)),
    skillMod > 0 && bonus<WeaponDraft, "skill">("skill", worse),
  ];
  return found.filter((each) => each !== false);
}

export function defencePrintings({ effects, kind, against }: Ability): Printing<Line>[] {
  if (kind !== null || against !== null) return [];
  const { toughnessMod = 0, saveMod = 0 } = effects;
  const rolls = (["invuln", "fnp"] as const)
    .filter((key) => effects[key])
    .map((key): Printing<Line> => ({
      shows: (line) => line[key] === effects[key],
      without: (_, twin) => ({ [key]: twin?.[key] ?? null }),
    }));
  const tougher = bonus<Line, "toughness">("toughness", (value) =>
    atLeast(1, value - toughnessMod),
  );
  const armoured = bonus<Line, "save">("save", (save) =>
    save + saveMod > RANGES.save.max ? undefined : save + saveMod,
  );
  return [...rolls, ...(toughnessMod > 0 ? [tougher] : []), ...(saveMod > 0 ? [armoured] : [])];
}
