import { mulberry32, simulate, solve, solveTogether } from ".";
import { makeAttacker, makeDefender } from "../testing/profiles";

const rifle = { name: "rifle" };
const lance = { name: "lance", ap: 4 };
const sword = { name: "sword", kind: "melee" };
const armoured = makeDefender({ save: 4, woundsPerModel: 3 });
const once = { ruleset: "eleventh", cpSaveReroll: true, saveRerollWaits: true };

function armedWith(weapons) {
  const attacker = makeAttacker(weapons);
  return { ...attacker, weapons: attacker.weapons.map((each) => ({ ...each, id: each.name })) };
}

const spending = (key, situation, team) =>
  solveTogether(situation, team, armoured).played.map(({ spent }) => spent[key]);

test("a result names the phase and the weapons that attacked, in the order of its stages", () => {
  const attacker = armedWith([sword, rifle]);
  expect(solve({ ruleset: "eleventh" }, attacker, armoured).played).toMatchObject([
    { attackerId: attacker.id, phase: "all", weaponIds: ["rifle", "sword"] },
  ]);
  expect(solve({ phase: "melee" }, attacker, armoured).played[0].weaponIds).toEqual(["sword"]);
});

test.each(["lance", "sword"])("a save re-roll held for the %s goes to the first failure", (id) => {
  const attacker = armedWith([lance, rifle, sword]);
  const free = { phase: "shooting", cpSaveReroll: true };
  const held = solve({ ...free, rerollWeaponId: id }, attacker, armoured);
  expect(held).toEqual(solve(free, attacker, armoured));
  expect(held.played[0].spent).toMatchObject({ cpSaveReroll: true, rerollWeaponId: null });
});

test("the one save re-roll passes over attackers that allow no save, unless it is held", () => {
  const team = [[lance], [rifle], [sword]].map((weapons) => armedWith(weapons));
  const heldFor = (rerollWeaponId) => spending("cpSaveReroll", { ...once, rerollWeaponId }, team);
  expect(heldFor(null)).toEqual([false, true, false]);
  expect(heldFor("lance")).toEqual([false, true, false]);
  expect(heldFor("sword")).toEqual([false, false, true]);
  expect(spending("cpSaveReroll", { ...once, saveRerollWaits: false }, team)).toEqual([
    true,
    false,
    false,
  ]);
  expect(spending("cpSaveReroll", once, [team[0]])).toEqual([true]);
  expect(spending("cpSaveReroll", { cpSaveReroll: true }, team)).toEqual([true, true, true]);
});

test("a stratagem goes to the first attacker that can use it, and every result says so", () => {
  const cpAttackReroll = { roll: "hit", weaponId: "rifle" };
  const situation = { ...once, grenade: true, tankShock: true, cpAttackReroll };
  const team = ["melee", "shooting", "all"].map((phase) => ({
    ...armedWith([rifle, sword]),
    situation: { phase },
  }));
  expect(spending("grenade", situation, team)).toEqual([false, true, false]);
  expect(spending("tankShock", situation, team)).toEqual([true, false, false]);
  expect(spending("cpAttackReroll", situation, team)).toEqual([null, cpAttackReroll, null]);

  const played = solveTogether(situation, team, armoured).played;
  expect(solveTogether(situation, team, armoured).played).toEqual(played);
  const ids = { attackerIds: team.map(({ id }) => id), defenderIds: [armoured.id] };
  const cells = simulate(
    { ...situation, ...ids, iterations: 1000 },
    team,
    [armoured],
    mulberry32(1),
  );
  expect(cells.map((cell) => cell.played)).toEqual([...played.map((each) => [each]), played]);
});
