// A rule set is a row of differences, never a second engine.

export interface Differences {
  name: string;
  /** Whom it is for, in a line. */
  purpose: string;
  /** Ranged weapons attack before melee ones, each after its own mortal wounds and Blast count. */
  ordersByPhase: boolean;
  /** In a shared pool each stratagem is used once in all. */
  stratagemsOnce: boolean;
  names: { grenade: string; tankShock: string };
  tankShockMaxDice: number;
  coverAffects: "save" | "skill";
  stealthIsCover: boolean;
  psychicIgnoresPenalties: boolean;
  /** Under Overwatch and indirect fire. */
  blindShotsReroll: boolean;
  indirect: { hitMod: number; lowestHit: number; lowestStationaryHit: number };
  rerollsHitsAfterModifiers: boolean;
  lethalIsOptional: boolean;
  devastatingCarriesOver: boolean;
  halvesMelta: boolean;
  toughnessPerWeapon: boolean;
  sortsSaves: boolean;
  /** Weapon rows with the same stats and rules roll as one batch. */
  poolsIdenticalAttacks: boolean;
  /** A leader keeps its "while leading" abilities once its squad is dead. */
  leadsWithoutSquad: boolean;
  /** A die of up to `failsUpTo` deals `wounds`, or `toLargeModels` to monsters and vehicles. */
  hazardous: { failsUpTo: number; wounds: number; toLargeModels: number; spills: boolean };
}

const CLASSIC: Differences = {
  name: "Basic",
  purpose: "the plain attack sequence of no one edition; Devastating Wounds carry over",
  ordersByPhase: false,
  stratagemsOnce: false,
  names: { grenade: "Grenade", tankShock: "Tank Shock" },
  tankShockMaxDice: 6,
  coverAffects: "save",
  stealthIsCover: false,
  psychicIgnoresPenalties: false,
  blindShotsReroll: true,
  indirect: { hitMod: -1, lowestHit: 4, lowestStationaryHit: 4 },
  rerollsHitsAfterModifiers: false,
  lethalIsOptional: false,
  devastatingCarriesOver: true,
  halvesMelta: false,
  toughnessPerWeapon: false,
  sortsSaves: false,
  poolsIdenticalAttacks: false,
  leadsWithoutSquad: false,
  hazardous: { failsUpTo: 1, wounds: 3, toLargeModels: 3, spills: false },
};

const TENTH: Differences = {
  ...CLASSIC,
  name: "10th edition",
  purpose: "for 10th-edition games, as the rules were last published",
  ordersByPhase: true,
  stratagemsOnce: true,
  tankShockMaxDice: Infinity,
  rerollsHitsAfterModifiers: true,
  devastatingCarriesOver: false,
};

const ELEVENTH: Differences = {
  ...TENTH,
  name: "11th edition",
  purpose: "for today’s games and tournaments",
  names: { grenade: "Explosives", tankShock: "Crushing Impact" },
  coverAffects: "skill",
  stealthIsCover: true,
  psychicIgnoresPenalties: true,
  blindShotsReroll: false,
  indirect: { hitMod: 0, lowestHit: 6, lowestStationaryHit: 4 },
  lethalIsOptional: true,
  halvesMelta: true,
  toughnessPerWeapon: true,
  sortsSaves: true,
  poolsIdenticalAttacks: true,
  leadsWithoutSquad: true,
  hazardous: { failsUpTo: 2, wounds: 1, toLargeModels: 3, spills: true },
};

export const RULESETS = { classic: CLASSIC, tenth: TENTH, eleventh: ELEVENTH };

export type Ruleset = keyof typeof RULESETS;

export const RULESET_KEYS = Object.keys(RULESETS) as Ruleset[];
