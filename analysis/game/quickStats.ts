// The stats that a quick unit's sheet asks for, each with the values that its stepper walks.
import { type QuickRecord, sideOf, kindOfQuick, ledgerOf } from "../../models/game";
import { NO_SAVE, RANGES, type Range } from "../../models/limits";
import { nameKey, freeName } from "../../models/names";
import type { Kind } from "../../models/profile";
import { formatRoll } from "../../utils/statLines";
import { ROLE_NAMES } from "./sides";
import { type Table, pickedAs, quickUnitOf } from "./table";

type Value = string | number | null;
type QuickStats = Record<string, Value>;

interface QuickStat {
  key: string;
  label: string;
  values: readonly Value[];
  start: Value;
  format?: (value: Value) => string;
}

const span = ({ min, max }: Range): number[] =>
  Array.from({ length: max - min + 1 }, (_, step) => min + step);
const roll = (suffix: string) => (value: Value) => formatRoll(Number(value ?? NO_SAVE), suffix);

const OPTIONAL_ROLL = [...span(RANGES.roll), null];
// In the order of their means.
const AMOUNTS = "1 2 D3 3 D6 4 D6+1 5 D6+2 6 D6+3 7 2D6 8 9 D6+6 10 12 14 16 18 20".split(" ");
const MODELS = { key: "models", label: "Models", values: span(RANGES.models), start: 5 };
const TOUGHNESS = {
  key: "toughness",
  label: "Toughness",
  values: span(RANGES.toughness),
  start: 4,
};

// prettier-ignore
export const QUICK_STATS: Record<Kind, QuickStat[]> = {
  defender: [
    TOUGHNESS,
    { key: "save", label: "Save", values: span(RANGES.save), start: 3, format: roll("+") },
    { key: "invuln", label: "Invulnerable save", values: OPTIONAL_ROLL, start: null, format: roll("++") },
    { key: "woundsPerModel", label: "Wounds", values: span(RANGES.wounds), start: 2 },
    MODELS,
    { key: "fnp", label: "Feel No Pain", values: OPTIONAL_ROLL, start: null, format: roll("+") },
  ],
  attacker: [
    { key: "kind", label: "Weapon", values: ["ranged", "melee"], start: "ranged", format: (kind) => (kind === "melee" ? "Melee" : "Gun") },
    MODELS,
    { key: "attacks", label: "Attacks", values: AMOUNTS, start: "2" },
    { key: "skill", label: "Skill", values: [null, ...span(RANGES.roll)], start: 3, format: (skill) => (skill ? `${skill}+` : "Auto") },
    { key: "strength", label: "Strength", values: span(RANGES.strength), start: 4 },
    { key: "ap", label: "AP", values: span(RANGES.ap), start: 0, format: (ap) => `${-Number(ap) || 0}` },
    { key: "damage", label: "Damage", values: AMOUNTS, start: "1" },
    { ...TOUGHNESS, label: "Toughness, for ramming" },
  ],
};

export function statsFrom(kind: Kind, record?: QuickRecord): QuickStats {
  const [weapon] = (record?.weapons ?? []) as QuickStats[];
  const known = { ...(record as QuickStats | undefined), ...weapon };
  return Object.fromEntries(
    QUICK_STATS[kind].map(({ key, start }) => [key, key in known ? known[key] : start]),
  );
}

export function recordFrom(kind: Kind, name: string, stats: QuickStats): QuickRecord {
  if (kind === "defender") return { name, ...stats };
  const { models, toughness, ...weapon } = stats;
  const rules = { autoHits: weapon.skill === null };
  return { name, models, toughness, weapons: [{ name: "Weapon", ...weapon, rules }] };
}

export function openingOn(table: Table, role: Kind, editing: boolean) {
  const side = sideOf(table.game, role);
  const picked = editing ? pickedAs(table, role) : undefined;
  const known = picked && quickUnitOf(table, picked);
  const kind = known ? kindOfQuick(known) : role;
  const taken = new Set(ledgerOf(table.game, side).quick.map(({ record }) => nameKey(record.name)));
  const unnamed = known?.record.name ?? freeName(`Quick ${ROLE_NAMES[kind]}`, taken);
  return {
    side,
    kind,
    unnamed,
    id: known?.id,
    stats: statsFrom(kind, known?.record),
  };
}
