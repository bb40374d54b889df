// The values that generated abilities give each effect.
import type { Effects } from "../models/rules";

export const ON = [true] as const;

// Every effect must be here, so a new one can't escape the property tests.
export const EFFECT_VALUES: { [K in keyof Effects]-?: readonly Effects[K][] } = {
  attacksMod: [-2, -1, 1, 2],
  hitMod: [-1, 1],
  skillMod: [-2, -1, 1, 2],
  rerollHits: ["ones", "failed", "nonCritical"],
  stealth: ON,
  ignoresHitPenalties: ON,
  hitsAreCritical: ON,
  criticalHitOn: [2, 4, 5],
  lethalHits: ON,
  sustainedHits: [1, 2, 3, "D3"],
  woundMod: [-1, 1],
  strengthMod: [-4, -1, 1, 2],
  toughnessMod: [-3, -1, 1],
  rerollWounds: ["ones", "failed", "nonCritical"],
  criticalWoundOn: [2, 4, 5],
  devastatingWounds: ON,
  minusOneToWoundIfStronger: ON,
  precision: ON,
  apMod: [-2, -1, 1],
  saveMod: [-1, 1, 2],
  cover: ON,
  ignoresCover: ON,
  invuln: [3, 4, 6],
  damageMod: [1, 2, 4],
  rerollDamage: ON,
  halfDamage: ON,
  minusOneDamage: ON,
  fnp: [4, 5, 6],
  mortalFnp: [3, 4, 6],
  mortalWounds: [
    { dice: 1, on: 2, each: "D3" },
    { dice: 1, on: 1, each: "2" },
    { dice: 4, on: 4, each: "1" },
    { dice: 2, on: 5, each: "D6+1" },
  ],
};
export const EFFECT_KEYS = Object.keys(EFFECT_VALUES) as (keyof Effects)[];
