import { type Datasheet, blade, gun } from "./datasheet";

export const FRONTIER_COMPANY: Datasheet[] = [
  {
    name: "Rifle squad",
    stats: [10, 3, 5, 1, 70],
    keywords: ["INFANTRY"],
    weapons: [
      gun("Rifle", ["1", 4, 3, 0, "1"], { rapidFire: "1" }, { count: 9 }),
      gun("Frag launcher", ["D3", 4, 4, 0, "1"], { blast: true }, { count: 1 }),
      gun("Shaped charge", ["1", 4, 9, 2, "D3"], {}, { count: 1, enabled: false }),
      blade("Bayonet", ["1", 4, 3, 0, "1"]),
    ],
  },
  {
    name: "Veteran gunners",
    stats: [5, 4, 3, 2, 110],
    keywords: ["INFANTRY"],
    weapons: [
      gun("Carbine", ["2", 3, 4, 1, "1"], { lethalHits: true, rerollHits: "ones" }, { count: 4 }),
      gun("Autocannon", ["3", 4, 7, 1, "2"], { heavy: true, sustainedHits: 1 }, { count: 1 }),
      blade("Knife", ["3", 3, 4, 0, "1"]),
    ],
  },
  {
    name: "Flame team",
    stats: [3, 5, 3, 3, 100],
    keywords: ["INFANTRY"],
    weapons: [gun("Flamer", ["D6", null, 5, 1, "1"], { autoHits: true, ignoresCover: true })],
  },
  {
    name: "Tank hunters",
    stats: [4, 4, 3, 2, 120],
    keywords: ["INFANTRY"],
    weapons: [
      gun("Heat gun", ["1", 3, 9, 4, "D6"], { melta: 2, rerollWounds: "ones" }, { count: 2 }),
      gun(
        "Arc rifle",
        ["2", 3, 6, 1, "D3"],
        { devastatingWounds: true, anti: [{ keyword: "VEHICLE", threshold: 4 }] },
        { count: 2 },
      ),
    ],
  },
  {
    name: "Lancers",
    stats: [5, 5, 4, 3, 130],
    keywords: ["MOUNTED"],
    weapons: [
      blade("Lance", ["3", 3, 5, 2, "2"], { lance: true }),
      blade("Hooves", ["2", 4, 4, 0, "1"], { woundMod: -1 }),
    ],
    defence: { minusOneToHit: true },
  },
  {
    name: "Champion",
    stats: [1, 5, 3, 5, 95],
    keywords: ["INFANTRY", "CHARACTER"],
    leads: "Veteran gunners",
    weapons: [
      gun("Pistol", ["2", 3, 4, 0, "1"], { hitMod: 1, precision: true, psychic: true }),
      blade("Relic blade", ["6", 2, 6, 2, "2"], {
        sustainedHits: "D3",
        criticalHitOn: 5,
        rerollHits: "nonCritical",
        woundMod: 1,
      }),
    ],
    attack: {
      abilities: [
        { name: "Fire discipline", effects: { apMod: 1 }, kind: "ranged", when: "leading" },
      ],
    },
    defence: { invuln: 4 },
  },
  {
    name: "Siege mortar",
    stats: [1, 9, 3, 10, 125],
    keywords: ["VEHICLE"],
    weapons: [
      gun("Mortar", ["2D6", 3, 7, 1, "2"], {
        blast: true,
        blastAttacks: 2,
        indirectFire: true,
        hitMod: -1,
      }),
    ],
  },
  {
    name: "Battle tank",
    stats: [1, 11, 2, 13, 190],
    keywords: ["VEHICLE"],
    weapons: [
      gun("Twin machine gun", ["3", 3, 5, 1, "1"], { twinLinked: true }, { count: 2 }),
      gun("Cannon", ["2", 3, 14, 3, "D6+2"], { rerollHits: "failed" }),
      blade("Tracks", ["6", 4, 7, 0, "1"]),
    ],
    attack: { damagedAt: 4 },
    defence: { abilities: [{ name: "Smoke screen", effects: { cover: true }, enabled: false }] },
  },
];
