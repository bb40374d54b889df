// Tournament Mode's state. It lies over the saved profiles and never changes them.
import type { Attacker, Defender, Kind } from "./profile";
import type { Phase, Situation } from "./simulation";

interface Carried {
  count: number;
  models: number;
}

export interface UnitChanges {
  models?: number;
  phase?: Phase;
  /** `carried` is a corrected count, with the models that the unit had then. */
  weapons?: Record<string, { enabled?: boolean; carried?: Carried }>;
}

export type QuickStats = Pick<
  Defender,
  "toughness" | "save" | "invuln" | "woundsPerModel" | "models" | "fnp"
>;

export interface Game {
  picked: Record<Kind, string | null>;
  recent: Record<Kind, string[]>;
  armyTag: Record<Kind, string | null>;
  situation: Situation;
  /** By attacker id. */
  units: Record<string, UnitChanges>;
  /** By defender id. */
  targets: Record<string, { woundsLost?: number; keywords?: string[] }>;
  quickStats: QuickStats;
}

/** One attacker and one defender as they stand on the table. */
export interface Duel {
  situation: Situation;
  attacker: Attacker;
  defender: Defender;
}

export const QUICK_TARGET_ID = "quick-target";

export function newGame(): Game {
  return {
    picked: { attacker: null, defender: null },
    recent: { attacker: [], defender: [] },
    armyTag: { attacker: null, defender: null },
    situation: {},
    units: {},
    targets: {},
    quickStats: { toughness: 4, save: 3, invuln: null, woundsPerModel: 2, models: 5, fnp: null },
  };
}

export function quickTarget(stats: QuickStats): Defender {
  return {
    ...stats,
    id: QUICK_TARGET_ID,
    name: "Quick target",
    points: null,
    tags: [],
    keywords: [],
    army: null,
    leads: null,
    abilities: [],
    groups: [],
    minusOneDamage: false,
    halfDamage: false,
    minusOneToHit: false,
    minusOneToWound: false,
    createdAt: "",
    updatedAt: "",
  };
}

export function hasBothKinds({ weapons }: Attacker): boolean {
  return weapons.some((weapon) => weapon.kind !== weapons[0].kind);
}

/** A unit's survivors can carry no more of a weapon each than its models did before. */
function countLeft({ count, models }: Carried, modelsLeft: number): number {
  return Math.min(count, Math.ceil(count / models) * modelsLeft);
}

export function fieldedAttacker(attacker: Attacker, changes: UnitChanges = {}) {
  const models = Math.min(changes.models ?? attacker.models, attacker.models);
  const weapons = attacker.weapons.map((weapon) => {
    const atFullStrength = { count: weapon.count ?? attacker.models, models: attacker.models };
    const { enabled = weapon.enabled, carried = atFullStrength } =
      changes.weapons?.[weapon.id] ?? {};
    return { ...weapon, enabled, count: countLeft(carried, models) };
  });
  return { ...attacker, models, weapons };
}

/** At least one wound stays, also when the profile has shrunk since the casualties were taken. */
export function woundsLostBy(defender: Defender, game: Pick<Game, "targets">): number {
  const lost = game.targets[defender.id]?.woundsLost ?? 0;
  return Math.min(lost, defender.models * defender.woundsPerModel - 1);
}

export function survivors({ models, woundsPerModel }: Defender, woundsLost: number) {
  return {
    models: models - Math.floor(woundsLost / woundsPerModel),
    hurtModelWounds: woundsPerModel - (woundsLost % woundsPerModel),
    wounds: models * woundsPerModel - woundsLost,
  };
}

export function duelOf(game: Game, attacker: Attacker, defender: Defender): Duel {
  const changes = game.units[attacker.id];
  const keywords = game.targets[defender.id]?.keywords ?? [];
  return {
    situation: {
      ...game.situation,
      phase: changes?.phase ?? (hasBothKinds(attacker) ? "shooting" : "all"),
      woundsLost: { [defender.id]: woundsLostBy(defender, game) },
    },
    attacker: fieldedAttacker(attacker, changes),
    defender: { ...defender, keywords: [...defender.keywords, ...keywords] },
  };
}
