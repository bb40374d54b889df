// Whole armies, standard targets and what-if copies, from the set-up to a run.
import { teamAt } from "../analysis/simulate/pool";
import { UNTUNED } from "../models/setup";
import { STANDARD_TARGETS } from "../models/standardTargets";
import { makeLeader, makeLibrary, makePart } from "../testing/army";
import { makeAttacker, makeDefender } from "../testing/profiles";
import { chooseAll, choosing, runAfter } from "../testing/simulation";
import { launch } from "../testing/store";
import { libraryChanged } from "./events";
import { undoLast } from "./notice";
import { configChanged, tuned } from "./simulation";
import { addPicks, copyPick, removePicks } from "./simulationPicks";
import { selectIsOutOfDate, selectLackingKind, selectPicks } from "./simulationSelectors";

const picks = (store, kind = "attacker") => selectPicks(store.getState(), kind);
const mode = (store) => {
  const { sharedPool, figure, roiByWounds } = store.getState().simulation;
  return [sharedPool, figure, roiByWounds];
};
const BY_HAND = [true, "all", false];

async function withArmy(points) {
  const parts = ["A", "B"].map((name) => makePart(name, { points }));
  const store = await launch(makeLibrary(...parts, makeAttacker()));
  const { attackers } = store.getState().library;
  const [loner, army] = [attackers.find(({ army }) => !army), attackers.filter(({ army }) => army)];
  return { store, loner, army };
}

async function storing(...profiles) {
  const store = await launch(makeLibrary(...profiles));
  chooseAll(store);
  return store;
}

test.each([
  [100, [false, "roi", true]],
  [null, [false, "wounds", false]],
])("an army with %s points opens on each alone, until it is taken out", async (points, opened) => {
  const { store, army, loner } = await withArmy(points);
  store.dispatch(addPicks("attacker", army, true));
  store.dispatch(addPicks("attacker", [loner], false));
  expect(mode(store)).toEqual(opened);
  store.dispatch(removePicks("attacker", picks(store).slice(0, 2)));
  expect(mode(store)).toEqual(BY_HAND);
  store.dispatch(undoLast());
  const restarted = await launch();
  expect(mode(restarted)).toEqual(opened);
  restarted.dispatch(removePicks("attacker", picks(restarted)));
  expect(mode(restarted)).toEqual(BY_HAND);
});

test("units picked by hand share a pool, and the player's choice outlasts an army", async () => {
  const { store, army, loner } = await withArmy(100);
  for (const unit of army) store.dispatch(addPicks("attacker", [unit], false));
  expect(mode(store)).toEqual(BY_HAND);
  store.dispatch(addPicks("attacker", army, true));
  store.dispatch(configChanged({ figure: "wipe", sharedPool: false }));
  store.dispatch(addPicks("attacker", [loner], false));
  expect(mode(store)).toEqual([false, "wipe", true]);
  store.dispatch(removePicks("attacker", picks(store)));
  expect(mode(store)).toEqual([true, "wipe", false]);
});

test("standard targets run without a defender, and survive Undo, a deletion and a restart", async () => {
  const store = await storing(makeAttacker(), makeAttacker([{}], { name: "Spare" }));
  const spare = picks(store)[1];
  expect(selectLackingKind(store.getState())).toBe("defender");
  store.dispatch(addPicks("defender", STANDARD_TARGETS, true));
  const id = store.dispatch(copyPick(picks(store, "defender")[0]));
  store.dispatch(tuned({ id, tuning: { ...UNTUNED, models: 20 } }));
  store.dispatch(removePicks("defender", picks(store, "defender")));
  store.dispatch(undoLast());
  store.dispatch(libraryChanged({ deleteIds: [spare.id] }));
  const restarted = await launch();
  const { columns } = await runAfter(restarted);
  expect(columns).toHaveLength(7);
  expect(columns[1].profile).toMatchObject({
    name: "Light infantry (copy)",
    models: 20,
    points: 130,
  });
  expect(selectLackingKind(restarted.getState())).toBeNull();
  expect(restarted.getState().library.defenders).toEqual([]);
});

test("a copy changes its models, points and leader, and no profile", async () => {
  const store = await storing(
    makePart("Squad", { points: 50 }),
    makeLeader("Captain", { points: 80 }),
    makeLeader("Priest", { points: 30, leads: null }),
    makeDefender({ models: 50 }),
  );
  const { library } = store.getState();
  const priest = [...library.attackers, ...library.defenders].filter(
    ({ name }) => name === "Priest",
  );
  const id = store.dispatch(copyPick(picks(store).find(({ name }) => name === "Squad + Captain")));
  const copyAfter = async (action) => {
    const { rows, columns } = await runAfter(store, action);
    const place = rows.findIndex((row) => row.id === id);
    const { meanDamage } = columns.find(({ profile }) => profile.models === 50).alone[place];
    return [rows[place].notes.join(), rows[place].profile.points, Math.round(3 * meanDamage)];
  };
  const trying = (whatIf) => copyAfter(tuned({ id, tuning: { ...UNTUNED, ...whatIf } }));
  expect(await trying({ models: 10 })).toEqual(["10 models", 180, 11]);
  expect(await trying({ models: 10, points: 170 })).toEqual(["10 models,170 pts", 170, 11]);
  expect(await trying({ leaderId: null })).toEqual(["no leader", 50, 5]);
  expect(await trying({ leaderId: priest[1].id })).toEqual(["Priest leading", 80, 6]);
  expect(store.getState().library).toBe(library);
  store.dispatch(libraryChanged({ write: [makeDefender({ name: "Other" })] }));
  expect(selectIsOutOfDate(store.getState())).toBe(false);
  const deletion = libraryChanged({ deleteIds: priest.map((each) => each.id) });
  expect(await copyAfter(deletion)).toEqual(["", 130, 6]);
});

test.each([[["A"]], [["A", "B"]]])("a copy takes nothing from the pool of %j", async (names) => {
  const store = await choosing(
    names.map((name) => makeAttacker([{}], { name })),
    makeDefender({ models: 4 }),
  );
  const before = (await runAfter(store)).columns[0].results;
  const run = await runAfter(store, copyPick(picks(store)[0]));
  const [column] = run.columns;
  const [first, copy, ...rest] = column.results;
  expect([first, ...rest].slice(0, before.length)).toEqual(before);
  expect(rest.at(-1)).toMatchObject({ attackerId: null, meanDamage: before.at(-1).meanDamage });
  expect(copy.meanDamage).toBeCloseTo(column.alone[1].meanDamage, 1);
  const team = (place, part) => teamAt(run, column, place)[part].map(({ name }) => name);
  expect([team(1, "attackers"), team(1, "before")]).toEqual([["A (copy)"], []]);
  expect(team(run.rows.length, "attackers")).toEqual(names);
  expect(team(run.rows.length - 1, "before")).toEqual(names.slice(0, -1));
});
