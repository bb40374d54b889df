// From the set-up, through the resolver, to a run's exact figures.
import { sharedAbilities, switchesOf } from "../analysis/simulate/switches";
import { MODIFIERS, modifiersIn } from "../models/modifiers";
import { sampleProfiles } from "../models/samples";
import { UNTUNED, withSwitch, withTap } from "../models/setup";
import { makeLeader, makePart } from "../testing/army";
import { makeAttacker, makeDefender } from "../testing/profiles";
import { chooseAll, choosing, runAfter } from "../testing/simulation";
import { launch } from "../testing/store";
import { libraryChanged, settingsChanged } from "./events";
import { undoLast } from "./notice";
import {
  abilityTapped,
  chosen,
  configChanged,
  listed,
  modifierTapped,
  rerollsChanged,
  tuned,
} from "./simulation";
import { copyPick, removePicks, resetPick, untick } from "./simulationPicks";
import { selectPicks, selectTuning } from "./simulationSelectors";

const picks = (store, kind = "attacker") => selectPicks(store.getState(), kind);
const names = (store) => picks(store).map(({ name }) => name);
const forAll = (id) => modifierTapped(modifiersIn([id])[0]);
const forOne = (pick, id) => (dispatch, getState) => {
  const { modifiers } = getState().simulation;
  const tuning = withTap(modifiers, selectTuning(getState(), pick.id), modifiersIn([id])[0]);
  dispatch(tuned({ id: pick.id, tuning }));
};
const flip = (pick, name) => (dispatch, getState) => {
  const before = selectTuning(getState(), pick.id);
  const all = switchesOf(pick, getState().simulation, before);
  const { key, on, usually } = all.find((each) => each.name === name);
  dispatch(tuned({ id: pick.id, tuning: withSwitch(before, key, !on, usually) }));
};
const expectWounds = ({ columns }, wounds) =>
  expect(columns.flatMap(({ alone }) => alone.map(({ meanDamage }) => meanDamage))).toEqual(
    wounds.map((each) => expect.closeTo(each, 9)),
  );
const notes = (units) => units.map((each) => each.notes.join(", "));

const KNIFE = { name: "Knife", kind: "melee", attacks: "2", strength: 3 };

test("a new set-up plays each unit's stronger phase against each target", async () => {
  // Twenty knives wound T3 on 4+ and T7 on 6+; ten S8 guns wound them on 2+ and 3+.
  const store = await choosing(
    makeAttacker([{ strength: 8 }, KNIFE]),
    makeDefender({ name: "Soft", toughness: 3 }),
    makeDefender({ name: "Tough", toughness: 7 }),
  );
  const run = await runAfter(store);
  expectWounds(run, [20 / 3, 40 / 9]);
  expect(run.columns.map(({ results }) => results[0].phase)).toEqual(["melee", "shooting"]);
  expect(run.assumed).toEqual(["Basic rules", "Best phase"]);

  const tuning = { ...UNTUNED, phase: "melee" };
  const own = await runAfter(store, tuned({ id: picks(store)[0].id, tuning }));
  expectWounds(own, [20 / 3, 20 / 9]);
  expect(notes(own.rows)).toEqual(["Melee"]);
});

test("with no melee weapon there is no phase, so no stratagem is lost to one", async () => {
  const store = await choosing(makeAttacker(), makeDefender());
  const run = await runAfter(store, settingsChanged({ ruleset: "eleventh" }), forAll("tankShock"));
  expectWounds(run, [10 / 3 + 4 / 3]);
  expect(run.assumed).toEqual(["11th edition rules", "All weapons", "Crushing Impact"]);
});

test("a joined unit stands in for its parts, once", async () => {
  const [squad, captain] = [makePart("Squad"), makeLeader("Captain")];
  const horde = makeDefender();
  const store = await choosing(squad, captain, horde);
  store.dispatch(chosen({ kind: "attacker", ids: [captain[0].id] }));
  expect(names(store)).toEqual(["Squad + Captain"]);
  expectWounds(await runAfter(store, listed({ kind: "defender", ids: [horde.id] })), [2]);
  store.dispatch(untick("attacker", picks(store)));
  expect(names(store)).toEqual([]);
});

test("namesakes of two armies are told apart", async () => {
  const store = await choosing(makePart("Squad"), makePart("Squad", { army: "Blue" }));
  expect(names(store)).toEqual(["Squad (Red)", "Squad (Blue)"]);
});

test("a copy compares a unit with and without, on either side", async () => {
  const store = await choosing(makeAttacker(), makeDefender({ save: 4 }));
  for (const kind of ["attacker", "defender"]) store.dispatch(copyPick(picks(store, kind)[0]));
  const run = await runAfter(
    store,
    forOne(picks(store)[1], "hitMod:1"),
    forOne(picks(store, "defender")[1], "inCover"),
  );
  expect(names(store)).toEqual(["Riflemen", "Riflemen (copy)"]);
  expectWounds(run, [5 / 3, 25 / 12, 10 / 9, 25 / 18]);
  expect([notes(run.rows), notes(run.columns)]).toEqual([
    ["", "+1 to hit"],
    ["", "Cover"],
  ]);
});

test("one unit can go without what all have, or have another of its kind", async () => {
  const store = await choosing(
    ["A", "B", "C"].map((name) => makeAttacker([{}], { name })),
    makeDefender(),
  );
  const [, second, third] = picks(store);
  const run = await runAfter(
    store,
    forAll("sustainedHits:2"),
    forOne(second, "sustainedHits:2"),
    forOne(third, "sustainedHits:1"),
  );
  expectWounds(run, [5, 10 / 3, 25 / 6]);
  expect(notes(run.rows)).toEqual(["", "No Sustained Hits 2", "Sustained Hits 1"]);
  store.dispatch(forAll("sustainedHits:2"));
  expect(Object.keys(store.getState().simulation.tunings)).toEqual([third.id]);
});

test("an ability is switched for all that have it, or for one; and a weapon for one", async () => {
  const abilities = [{ name: "Fury", enabled: false, effects: { attacksMod: 1 } }];
  const weapons = [{}, { name: "Spare", enabled: false }];
  const store = await choosing(
    ["A", "B"].map((name) => makeAttacker(weapons, { name, abilities })),
    makeDefender(),
  );
  const [fury] = sharedAbilities(picks(store), {});
  const all = await runAfter(store, abilityTapped(fury));
  expectWounds(all, [20 / 3, 20 / 3]);
  expect(all.assumed).toContain("Fury");

  const [first, second] = picks(store);
  const own = await runAfter(store, flip(first, "Fury"), flip(second, "Spare"));
  expectWounds(own, [10 / 3, 40 / 3]);
  expect(notes(own.rows)).toEqual(["No Fury", "Spare"]);
  expectWounds(await runAfter(store, abilityTapped(fury), resetPick(second)), [10 / 3, 10 / 3]);
});

test("a hold is named only while its weapon attacks, and goes with the re-roll", async () => {
  const attacker = makeAttacker([{}, { name: "Cannon" }, KNIFE]);
  const store = await choosing(attacker, makeDefender({ save: 4 }));
  const plan = { cpSaveReroll: true, rerollWeaponId: attacker.weapons[1].id };
  const hold = [forAll("cpSaveReroll"), rerollsChanged([[attacker.id, plan]])];
  const notesAfter = async (...actions) => notes((await runAfter(store, ...actions)).rows);
  const [shooting, melee] = ["shooting", "melee"].map((phase) => configChanged({ phase }));
  expect(await notesAfter(shooting, ...hold)).toEqual(["Save re-roll held for Cannon"]);
  expect(await notesAfter(melee)).toEqual([""]);
  expect(await notesAfter(shooting, forAll("cpSaveReroll"), forAll("cpSaveReroll"))).toEqual([""]);
});

test("Undo brings back a unit's place and settings, and deleting its profile takes its copies", async () => {
  const attackers = ["A", "B"].map((name) => makeAttacker([{}], { name }));
  const store = await choosing(attackers);
  store.dispatch(forOne(picks(store)[0], "charged"));
  store.dispatch(copyPick(picks(store)[0]));
  const before = store.getState().simulation;
  for (const change of [
    removePicks("attacker", picks(store)),
    untick("attacker", picks(store).slice(0, 2)),
    resetPick(picks(store)[1]),
  ]) {
    store.dispatch(change);
    expect(store.getState().simulation).not.toEqual(before);
    store.dispatch(undoLast());
    expect(store.getState().simulation).toEqual(before);
  }
  store.dispatch(libraryChanged({ deleteIds: [attackers[0].id] }));
  expect(JSON.stringify(store.getState().simulation)).not.toContain(attackers[0].id);
});

test("every modifier, copy and plan survives a restart", async () => {
  const store = await launch(sampleProfiles());
  chooseAll(store);
  const id = store.dispatch(copyPick(picks(store)[0]));
  const plan = { cpAttackReroll: { roll: "hit", weaponId: "any" } };
  store.dispatch(rerollsChanged([[id, plan]]));
  for (const modifier of MODIFIERS) store.dispatch(modifierTapped(modifier));
  store.dispatch(forOne({ id }, "grenade"));
  const { simulation, notice } = (await launch()).getState();
  expect([simulation, notice]).toEqual([store.getState().simulation, null]);
});

test("the stronger phase counts a stratagem that belongs to one phase, and Overwatch is shooting", async () => {
  const weapons = [{}, { kind: "melee", count: 9 }];
  const store = await choosing(makeAttacker(weapons, { toughness: 3 }), makeDefender());
  expectWounds(await runAfter(store, settingsChanged({ ruleset: "eleventh" })), [10 / 3]);
  expectWounds(await runAfter(store, forAll("tankShock")), [3 + 1]);
  expectWounds(await runAfter(store, forAll("overwatch")), [10 / 12]);
});

describe("the save re-roll is not wasted on what allows no save", () => {
  const [rifle, lance] = [{}, { name: "Lance", ap: 4 }];
  const one = (name, ...weapons) => makeAttacker(weapons, { name, models: 1 });

  test("a hold for such a weapon goes to the first failed save", async () => {
    const squad = one("Squad", rifle, lance);
    const plan = { cpSaveReroll: true, rerollWeaponId: squad.weapons[1].id };
    const store = await choosing(squad, makeDefender({ save: 4 }));
    expectWounds(await runAfter(store, rerollsChanged([[squad.id, plan]])), [1 / 12 + 1 / 3]);
  });

  test("the 11th edition's only one passes over such an attacker", async () => {
    const store = await choosing(one("A", lance), one("B", rifle), makeDefender({ save: 4 }));
    const run = await runAfter(
      store,
      settingsChanged({ ruleset: "eleventh" }),
      forAll("cpSaveReroll"),
    );
    expect(run.columns[0].results[2].stageMeans.unsaved).toBeCloseTo(1 / 3 + 1 / 12, 9);
  });
});

test("a joined unit keeps its squad's settings, whichever part was chosen first", async () => {
  const [squad, captain] = [makePart("Squad"), makeLeader("Captain")];
  const store = await choosing(squad, captain);
  store.dispatch(listed({ kind: "attacker", ids: [captain[0].id, squad[0].id] }));
  expect(picks(store).map(({ id }) => id)).toEqual([squad[0].id]);
});
