import { type Datasheet, blade, gun } from "./datasheet";

export const ASHEN_HOST: Datasheet[] = [
  {
    name: "Light infantry",
    stats: [10, 3, 5, 1, 65],
    keywords: ["INFANTRY"],
    weapons: [
      gun("Scrap gun", ["1", 4, 3, 0, "1"], { rapidFire: "1" }),
      blade("Club", ["1", 4, 3, 0, "1"]),
    ],
  },
  {
    name: "Horde",
    stats: [20, 5, 6, 1, 170],
    keywords: ["INFANTRY"],
    weapons: [blade("Hatchet", ["2", 3, 4, 1, "1"])],
    attack: {
      abilities: [
        { name: "Stampede", effects: { strengthMod: 1 }, kind: "melee", when: "charged" },
      ],
    },
    defence: { fnp: 6 },
  },
  {
    name: "Stealth scouts",
    stats: [5, 4, 4, 2, 70],
    keywords: ["INFANTRY"],
    weapons: [
      gun("Long rifle", ["1", 3, 4, 2, "2"], { heavy: true, precision: true }),
      blade("Dagger", ["2", 3, 4, 0, "1"]),
    ],
    defence: { abilities: [{ name: "Stealth", effects: { stealth: true } }] },
  },
  {
    name: "Armoured infantry",
    stats: [5, 4, 3, 2, 85],
    keywords: ["INFANTRY"],
    weapons: [
      gun("Slug rifle", ["2", 3, 4, 1, "1"], {}, { count: 4 }),
      gun("Ember gun (burst)", ["3", 3, 5, 1, "1"], {}, { count: 1, choice: "Ember gun" }),
      gun(
        "Ember gun (beam)",
        ["1", 3, 9, 3, "3"],
        { hazardous: true },
        { count: 1, choice: "Ember gun" },
      ),
      blade("Short sword", ["3", 3, 4, 0, "1"]),
    ],
  },
  {
    name: "Warlord",
    stats: [1, 4, 2, 5, 90],
    keywords: ["INFANTRY", "CHARACTER"],
    leads: "Armoured infantry",
    weapons: [
      blade("Great axe (strike)", ["4", 2, 8, 2, "3"], {}, { choice: "Great axe" }),
      blade("Great axe (sweep)", ["10", 2, 5, 1, "1"], {}, { choice: "Great axe" }),
    ],
    attack: { abilities: [{ name: "Warlord's aura", effects: { woundMod: 1 }, when: "leading" }] },
    defence: {
      invuln: 4,
      abilities: [{ name: "Grim resolve", effects: { fnp: 6 }, when: "leading" }],
    },
  },
  {
    name: "Elite guard",
    stats: [5, 5, 2, 3, 185],
    keywords: ["INFANTRY"],
    weapons: [blade("Halberd", ["4", 3, 7, 2, "2"])],
    defence: { invuln: 4, minusOneToWound: true },
  },
  {
    name: "War walker",
    stats: [1, 9, 2, 8, 150],
    keywords: ["VEHICLE", "WALKER"],
    weapons: [
      gun("Rotary gun", ["8", 3, 6, 1, "1"], { sustainedHits: 1 }),
      blade("Piston claw", ["5", 3, 12, 2, "3"]),
    ],
    defence: { minusOneDamage: true },
  },
  {
    name: "Great beast",
    stats: [1, 11, 4, 12, 270],
    keywords: ["MONSTER"],
    weapons: [blade("Tusks", ["6", 2, 12, 3, "D6"])],
    attack: { damagedAt: 4 },
    defence: { invuln: 4, fnp: 5, halfDamage: true },
  },
  {
    name: "Heavy tank",
    stats: [1, 12, 2, 16, 240],
    keywords: ["VEHICLE"],
    weapons: [
      gun("Beam cannon", ["2", 3, 12, 3, "D6+1"], {}, { count: 2 }),
      blade("Ram", ["6", 4, 8, 0, "1"]),
    ],
    attack: {
      damagedAt: 5,
      abilities: [
        { name: "Big game", effects: { rerollDamage: true }, against: "MONSTER/VEHICLE" },
      ],
    },
  },
];
