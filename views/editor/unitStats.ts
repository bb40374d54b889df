import { NO_SAVE } from "../../models/limits";
import type { WeaponDraft } from "../../models/weapon";
import { type Stat, asRoll } from "./StatFields";

export const BODY_STATS: Stat[] = [
  { key: "models", label: "Models" },
  { key: "toughness", label: "Toughness" },
  { key: "points", label: "Points", placeholder: "None" },
];

export const SAVE_STATS: Stat[] = [
  {
    key: "save",
    label: "Armour save",
    short: "Save",
    placeholder: "None",
    print: (save) => (save === NO_SAVE ? "" : asRoll(save)),
  },
  {
    key: "invuln",
    label: "Invulnerable save",
    short: "Invuln",
    placeholder: "None",
    print: (roll) => `${roll}++`,
  },
  { key: "woundsPerModel", label: "Wounds per model", short: "Wounds" },
  { key: "fnp", label: "Feel No Pain", short: "FNP", placeholder: "None", print: asRoll },
];

export function weaponStats({ kind, rules }: WeaponDraft): Stat[] {
  const automatic = rules.autoHits && { editable: false, value: "Auto" };
  const short = kind === "melee" ? "WS" : "BS";
  return [
    { key: "attacks", label: "Attacks", short: "A", keyboard: "dice" },
    { key: "skill", label: "Skill", short, print: asRoll, ...automatic },
    { key: "strength", label: "Strength", short: "S" },
    { key: "ap", label: "AP", print: (ap) => `${-ap || 0}` },
    { key: "damage", label: "Damage", short: "D", keyboard: "dice" },
  ];
}
