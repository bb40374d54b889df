import { profile, readRosterJson } from "../../testing/rosters";

function unit(id, { weapon = {}, stats = {}, gift, leads }) {
  const blade = { Range: "Melee", A: "3", WS: "3+", S: "5", AP: "-1", D: "1", ...weapon };
  const text = `While this model is leading a unit, ${gift}.`;
  return {
    id,
    name: id.replace(/\d/, ""),
    type: "model",
    profiles: [
      profile(id, "Unit", { T: "4", SV: "3+", W: "2", ...stats }),
      profile("Sickle", "Melee Weapons", blade),
      ...(gift ? [profile("Gift", "Abilities", { Description: text })] : []),
    ],
    associations: leads ? [{ to: leads, action: "group" }] : [],
  };
}

function read(gift, printed, ...others) {
  const selections = [
    unit("Folk", printed),
    unit("Mender", { ...printed, gift, leads: "Folk" }),
    ...others,
  ];
  const gameSystemName = "Warhammer 40,000 11th Edition";
  return readRosterJson({ roster: { gameSystemName, forces: [{ selections }] } });
}

const SAVE = "models in that unit have a 4+ invulnerable save";
const WEAPONS = "melee weapons equipped by models in that unit";
const ON = [{ enabled: true, when: "leading" }];

test("a printed save goes back to the leader's ability", () => {
  const { defenders } = read(SAVE, { stats: { InSv: "4+" } });
  expect(defenders).toMatchObject([{ invuln: null }, { invuln: null, abilities: ON }]);
});

test("a better save stays, and so does one that the squad has without the leader", () => {
  expect(read(SAVE, { stats: { InSv: "3+" } }).defenders[0].invuln).toBe(3);
  const twin = unit("Folk2", { stats: { InSv: "5+" } });
  expect(read(SAVE, { stats: { InSv: "4+" } }, twin).defenders[0].invuln).toBe(5);
});

test("a printed keyword goes, and the others stay", () => {
  const weapon = { Keywords: "Lethal Hits, Hazardous" };
  const { attackers } = read(`${WEAPONS} have the [LETHAL HITS] ability`, { weapon });
  const weapons = [{ rules: { lethalHits: false, hazardous: true } }];
  expect(attackers).toMatchObject([{ weapons }, { weapons, abilities: ON }]);
});

test.each([
  ["3", "2"],
  ["D6+1", "D6"],
  ["2D6+3", "2D6+2"],
])("a bonus to Attacks of %s counts once", (A, attacks) => {
  const { attackers } = read(`add 1 to the Attacks characteristic of ${WEAPONS}`, {
    weapon: { A },
  });
  expect(attackers).toMatchObject([{ weapons: [{ attacks }] }, { abilities: ON }]);
});

test("a bonus that holds only at times is not in the stats", () => {
  const gift = `once per battle, add 1 to the Attacks characteristic of ${WEAPONS}`;
  const { attackers } = read(gift, {});
  expect(attackers).toMatchObject([
    { weapons: [{ attacks: "3" }] },
    { abilities: [{ enabled: false }] },
  ]);
});
