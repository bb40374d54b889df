export interface Range {
  min: number;
  max: number;
}

export const RANGES = {
  models: { min: 1, max: 100 },
  toughness: { min: 1, max: 14 },
  wounds: { min: 1, max: 30 },
  points: { min: 0, max: 9_999 },
  strength: { min: 1, max: 50 },
  ap: { min: 0, max: 6 },
  /** Skill, invulnerable save, Feel No Pain, Anti and critical hits. */
  roll: { min: 2, max: 6 },
  save: { min: 2, max: 7 },
  modifier: { min: -1, max: 1 },
  /** Changes to skill, AP, the save and toughness. */
  smallChange: { min: -6, max: 6 },
  /** Changes to attacks and strength. */
  largeChange: { min: -20, max: 20 },
  mortalDice: { min: 1, max: 100 },
  /** On 1+, every die deals its mortal wounds. */
  mortalRoll: { min: 1, max: 6 },
  sustainedHits: { min: 0, max: 3 },
  extraDamage: { min: 0, max: 6 },
  blastAttacks: { min: 1, max: 6 },
  weaponCount: { min: 1, max: 100 },
  iterations: { min: 1_000, max: 50_000 },
  seed: { min: 0, max: 4_294_967_295 },
} as const satisfies Record<string, Range>;

export const LIMITS = {
  nameLength: 60,
  weaponNameLength: 100,
  notesLength: 10_000,
  labels: 50,
  labelLength: 60,
  weapons: 30,
  groups: 7,
  abilities: 30,
  armyRules: 100,
  abilityNameLength: 100,
  abilityTextLength: 2_000,
  dice: 20,
  flat: 200,
  pairs: 25_000,
} as const;

/** The save value of a unit that has none. */
export const NO_SAVE = 7;
