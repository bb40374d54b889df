// Invented units that between them show every rule.
import { type Drafts, attackerSchema, defenderSchema } from "./profile";

type Stats = [attacks: string, skill: number | null, strength: number, ap: number, damage: string];

function gun(name: string, stats: Stats, rules: object = {}, fields: object = {}): object {
  const [attacks, skill, strength, ap, damage] = stats;
  return { name, attacks, skill, strength, ap, damage, rules, ...fields };
}

function blade(name: string, stats: Stats, rules: object = {}, fields: object = {}): object {
  return gun(name, stats, rules, { kind: "melee", ...fields });
}

function attacker(name: string, [models, toughness, points]: number[], weapons: object[]) {
  return attackerSchema.parse({ name, models, toughness, points, weapons, tags: ["Sample"] });
}

function defender(name: string, stats: number[], keywords: string[], fields: object = {}) {
  const [models, toughness, save, woundsPerModel, points] = stats;
  const record = { name, models, toughness, save, woundsPerModel, points, keywords, ...fields };
  return defenderSchema.parse({ ...record, tags: ["Sample"] });
}

export function sampleProfiles(): Drafts {
  return {
    attackers: [
      attacker(
        "Rifle squad",
        [10, 3, 70],
        [
          gun("Rifle", ["1", 4, 3, 0, "1"], { rapidFire: "1" }, { count: 9 }),
          gun("Frag launcher", ["D3", 4, 4, 0, "1"], { blast: true }, { count: 1 }),
          gun("Shaped charge", ["1", 4, 9, 2, "D3"], {}, { count: 1, enabled: false }),
          blade("Bayonet", ["1", 4, 3, 0, "1"]),
        ],
      ),
      attacker(
        "Veteran gunners",
        [5, 4, 110],
        [
          gun(
            "Carbine",
            ["2", 3, 4, 1, "1"],
            { lethalHits: true, rerollHits: "ones" },
            { count: 4 },
          ),
          gun("Autocannon", ["3", 4, 7, 1, "2"], { heavy: true, sustainedHits: 1 }, { count: 1 }),
          blade("Knife", ["3", 3, 4, 0, "1"]),
        ],
      ),
      attacker(
        "Flame team",
        [3, 5, 100],
        [gun("Flamer", ["D6", null, 5, 1, "1"], { autoHits: true, ignoresCover: true })],
      ),
      attacker(
        "Tank hunters",
        [4, 4, 120],
        [
          gun("Heat gun", ["1", 3, 9, 4, "D6"], { melta: 2, rerollWounds: "ones" }, { count: 2 }),
          gun(
            "Arc rifle",
            ["2", 3, 6, 1, "D3"],
            { devastatingWounds: true, anti: [{ keyword: "VEHICLE", threshold: 4 }] },
            { count: 2 },
          ),
        ],
      ),
      attacker(
        "Lancers",
        [5, 5, 130],
        [
          blade("Lance", ["3", 3, 5, 2, "2"], { lance: true }),
          blade("Hooves", ["2", 4, 4, 0, "1"], { woundMod: -1 }),
        ],
      ),
      attacker(
        "Champion",
        [1, 5, 95],
        [
          gun("Pistol", ["2", 3, 4, 0, "1"], { hitMod: 1, precision: true, psychic: true }),
          blade("Relic blade", ["6", 2, 6, 2, "2"], {
            sustainedHits: "D3",
            criticalHitOn: 5,
            rerollHits: "nonCritical",
            woundMod: 1,
          }),
        ],
      ),
      attacker(
        "Siege mortar",
        [1, 9, 125],
        [
          gun("Mortar", ["2D6", 3, 7, 1, "2"], {
            blast: true,
            blastAttacks: 2,
            indirectFire: true,
            hitMod: -1,
          }),
        ],
      ),
      attacker(
        "Battle tank",
        [1, 11, 190],
        [
          gun("Twin machine gun", ["3", 3, 5, 1, "1"], { twinLinked: true }, { count: 2 }),
          gun("Cannon", ["2", 3, 14, 3, "D6+2"], { rerollHits: "failed" }),
          blade("Tracks", ["6", 4, 7, 0, "1"]),
        ],
      ),
    ],
    defenders: [
      defender("Light infantry", [10, 3, 5, 1, 65], ["INFANTRY"]),
      defender("Horde", [20, 5, 6, 1, 170], ["INFANTRY"], { fnp: 6 }),
      defender("Stealth scouts", [5, 4, 4, 2, 70], ["INFANTRY"], { minusOneToHit: true }),
      defender("Armoured infantry", [5, 4, 3, 2, 85], ["INFANTRY"]),
      defender("Elite guard", [5, 5, 2, 3, 185], ["INFANTRY"], {
        invuln: 4,
        minusOneToWound: true,
      }),
      defender("War walker", [1, 9, 2, 8, 150], ["VEHICLE", "WALKER"], { minusOneDamage: true }),
      defender("Great beast", [1, 11, 4, 12, 270], ["MONSTER"], {
        invuln: 4,
        fnp: 5,
        halfDamage: true,
      }),
      defender("Heavy tank", [1, 12, 2, 16, 240], ["VEHICLE"]),
    ],
  };
}
