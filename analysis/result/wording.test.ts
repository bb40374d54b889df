import { adviseReroll, explain, finish, solve } from "../../engine";
import { sampleProfiles } from "../../models/samples";
import { rulesSchema } from "../../models/weapon";
import { makeAttacker, makeDefender } from "../../testing/profiles";
import { formatChance, formatChange, formatMean, formatRoi } from "../../utils/format";
import { DEFENCES, defenderLine, ruleTitles, weaponLine } from "../../utils/statLines";
import { describeAdvice, weaponLabel } from "./adviceWording";
import { summarize } from "./resultWording";
import { describeNote } from "./ruleWording";

test("figures never round the unlikely to nothing or the likely to certain", () => {
  expect([0, 0.004, 0.01, 0.625, 0.996, 1].map((chance) => formatChance(chance))).toEqual([
    "<1%",
    "<1%",
    "1%",
    "63%",
    ">99%",
    ">99%",
  ]);
  expect(formatChance(0, false)).toBe("0%");
  expect([0, 0.02, 3.33, 12_345.6].map((mean) => formatMean(mean))).toEqual([
    "0.0",
    "<0.1",
    "3.3",
    "12,346",
  ]);
  expect([null, 0, 0.2, 131.4].map(formatRoi)).toEqual(["—", "0%", "<1%", "131%"]);
  expect([1e-12, 0.001, -0.034, 0.81].map(formatChange)).toEqual([null, "≈0", "−0.03", "+0.8"]);
});

test("stats read as players write them", () => {
  const rules = { anti: [{ keyword: "VEHICLE", threshold: 4 }], sustainedHits: "D3", hitMod: -1 };
  const [weapon] = makeAttacker([{ ap: 2, damage: "d6+1", rules }]).weapons;
  expect(weaponLine(weapon)).toBe("A 1 · 3+ · S 4 · AP -2 · D D6+1");
  expect(ruleTitles(weapon.rules)).toEqual(["-1 to hit", "Sustained Hits D3", "Anti-Vehicle 4+"]);
  expect(defenderLine(makeDefender({ save: 3, invuln: 4, fnp: 5 }))).toBe(
    "T4 · 3+/4++ · W1 · FNP 5+",
  );
});

const anti = { anti: [{ keyword: "vehicle", threshold: 4 }] };
test.each([
  [{ rules: anti }, {}, {}, "Anti-Vehicle 4+: target lacks VEHICLE"],
  [
    { strength: 3, rules: anti },
    { keywords: ["Vehicle"] },
    {},
    "Anti-Vehicle 4+: critical wounds on 4+",
  ],
  [{ rules: anti }, { keywords: ["Vehicle"] }, {}, "Anti-Vehicle 4+: changes no roll here"],
  [{}, { save: 3 }, { inCover: true }, "Cover: no effect on 3+ against AP 0"],
  [{}, { save: 4 }, { inCover: true }, "Cover: +1 to the armour save"],
  [{}, { save: 4 }, { inCover: true, ruleset: "eleventh" }, "Cover: skill worsens by 1"],
  [{ kind: "melee" }, { save: 4 }, { inCover: true }, "Cover: no effect in melee"],
  [{ ap: 2 }, { save: 3, invuln: 4 }, { inCover: true }, "Cover: the invulnerable save is as good"],
  [
    { rules: { autoHits: true, lethalHits: true } },
    {},
    {},
    "Lethal Hits: no hit roll with Auto Hits",
  ],
  [{ rules: { blast: true } }, { models: 4 }, {}, "Blast: target has fewer than 5 models"],
  [
    { rules: { hitMod: 1, heavy: true } },
    {},
    { stationary: true },
    "+1 to hit: the roll is already 2+",
  ],
  [{ rules: { blast: true } }, { models: 6 }, {}, "Blast: +1 attack for every 5 models"],
  [{ skill: 2 }, {}, { boosts: { hitMod: 1 } }, "+1 to hit: the roll is already 2+"],
  [
    { ap: 2 },
    { save: 3, invuln: 4 },
    { boosts: { apMod: 1 } },
    "Better AP: the invulnerable save is as good",
  ],
  [{}, { save: 5, invuln: 4 }, { inCover: true }, "Invulnerable 4++: better than the armour save"],
  [{}, { save: 5, invuln: 4 }, { inCover: true }, "Cover: the invulnerable save is as good"],
  [
    { rules: { ignoresCover: true } },
    { save: 5 },
    { inCover: true },
    "Ignores Cover: the target gets no cover",
  ],
  [
    {},
    { abilities: [{ name: "Warlord's aura", effects: { woundMod: 1 } }] },
    {},
    "+1 to wound: from Warlord's aura",
  ],
  [
    {},
    {
      keywords: ["Vehicle"],
      abilities: [
        { name: "Hunter", against: "non-Monster/Vehicle", effects: { lethalHits: true } },
      ],
    },
    {},
    "Lethal Hits (Hunter): target is MONSTER or VEHICLE",
  ],
  [
    { rules: { lethalHits: true } },
    {},
    { boosts: { lethalHits: true } },
    "Lethal Hits: one as good applies already",
  ],
  [
    { rules: { psychic: true, ignoresCover: true } },
    {},
    { inCover: true, ruleset: "eleventh" },
    "Psychic: ignores cover and penalties to hit",
  ],
  [{ rules: { melta: 2 } }, {}, {}, "Melta 2: not at half range"],
  [{}, {}, { cpSaveReroll: true }, "Save re-roll: no save is possible"],
])("%j against %j in %j notes: %s", (weapon, defender, situation, note) => {
  const { weapons } = explain(situation, makeAttacker([weapon]), makeDefender(defender));
  expect(weapons[0].notes.map(describeNote)).toContain(note);
});

test("Blast loses its tick once fewer than five models are left", () => {
  const squad = makeDefender({ models: 5, woundsPerModel: 2 });
  const skipped = (lost) =>
    explain({ woundsLost: { [squad.id]: lost } }, makeAttacker([{ rules: { blast: true } }]), squad)
      .weapons[0].notes[0].skipped;
  expect([1, 2].map(skipped)).toEqual([null, "smallUnit"]);
});

test("advice from estimates says so, and claims nothing within their noise", () => {
  const gun = { attacks: "20D6", damage: "D6", rules: { devastatingWounds: true } };
  const walls = makeDefender({ woundsPerModel: 30, save: 4, fnp: 5 });
  expect(describeAdvice(finish(adviseReroll({}, makeAttacker([gun]), walls)))).toBe(
    "The re-roll changes too little to tell (estimated)",
  );
});

test("the summary speaks of models, or of wounds where models say nothing", () => {
  const sentence = (models, woundsPerModel) =>
    summarize(solve({}, makeAttacker(), makeDefender({ models, woundsPerModel })), {
      models,
      wounds: models * woundsPerModel,
    });
  expect(sentence(10, 1)).toBe("Usually slays 2 to 4 of 10 models; <1% to wipe");
  expect(sentence(3, 12)).toBe("Usually deals 2 to 4 of 36 wounds; can’t wipe");
  expect(sentence(1, 12)).toBe("Usually deals 2 to 4 of 12 wounds; can’t wipe");
});

test.each([
  [{ models: 1, save: 4 }, "The re-roll cuts the wipe chance from 84% to 68%"],
  [{ save: 4 }, "The re-roll cuts wounds dealt from 1.7 to 1.2"],
  [{ save: 7 }, "The re-roll can’t help: no save is possible"],
  [{ save: 6, toughness: 8, fnp: 2 }, "The re-roll changes next to nothing"],
])("advice against %j: %s", (defender, sentence) => {
  expect(describeAdvice(finish(adviseReroll({}, makeAttacker(), makeDefender(defender))))).toBe(
    sentence,
  );
});

test("weapons with one name are told apart", () => {
  const labels = (...weapons) => {
    const all = makeAttacker(weapons).weapons;
    return all.map((weapon) => weaponLabel(weapon, all));
  };
  expect(labels({}, { name: "Knife" })).toEqual(["Rifle", "Knife"]);
  expect(labels({}, { skill: 2 })).toEqual(["Rifle (3+)", "Rifle (2+)"]);
  expect(labels({}, {})).toEqual(["Rifle (no. 1)", "Rifle (no. 2)"]);
});

test("the samples between them show every rule", () => {
  const { attackers, defenders } = sampleProfiles();
  const weapons = attackers.flatMap((attacker) => attacker.weapons);
  const unused = Object.entries(rulesSchema.parse({})).filter(([rule, off]) =>
    weapons.every(({ rules }) => JSON.stringify(rules[rule]) === JSON.stringify(off)),
  );
  expect(unused).toEqual([]);
  expect(
    [...DEFENCES, "invuln", "fnp"].filter((rule) => !defenders.some((each) => each[rule])),
  ).toEqual([]);
});
