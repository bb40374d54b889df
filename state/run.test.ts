import { mulberry32, simulate } from "../engine";
import { unitsOf } from "../models/army";
import { modifiersIn } from "../models/modifiers";
import { sampleProfiles } from "../models/samples";
import { withTap } from "../models/setup";
import { largestScenario } from "../testing/generators";
import { makeAttacker, makeDefender } from "../testing/profiles";
import { chooseAll, choosing, runAfter, until } from "../testing/simulation";
import { launch } from "../testing/store";
import { settingsChanged } from "./events";
import { saveProfile } from "./profiles";
import { cancelRun, selectIsCurrent, selectIsRefreshDue, selectShownPool, startRun } from "./run";
import { selectRuleset } from "./selectors";
import { configChanged, listed, modifierTapped, tuned } from "./simulation";
import { movePick } from "./simulationPicks";
import { selectIsOutOfDate, selectTuning } from "./simulationSelectors";

const [COVER, PLUS_TO_HIT] = modifiersIn(["inCover", "hitMod:1"]);

async function afterOneRun(...actions) {
  const store = await launch(sampleProfiles());
  chooseAll(store);
  await runAfter(store, ...actions);
  return store;
}

test.each([true, false])(
  "a run gives the results of simulate (shared pool: %s)",
  async (sharedPool) => {
    const taps = [COVER, PLUS_TO_HIT].map((each) => modifierTapped(each));
    const store = await afterOneRun(...taps, configChanged({ sharedPool }));
    const { run, simulation, library } = store.getState();
    const { attackers, defenders } = unitsOf(library);
    const config = { ...simulation, inCover: true, boosts: { hitMod: 1 } };
    expect(run.last.columns.flatMap(({ results }) => results)).toEqual(
      simulate(config, attackers, defenders, mulberry32(simulation.seed)),
    );
  },
);

test("results are out of date exactly while an input differs", async () => {
  const store = await afterOneRun();
  const isOutOfDate = () => selectIsOutOfDate(store.getState());
  const [id] = store.getState().simulation.attackerIds;
  const otherRules = () => (selectRuleset(store.getState()) === "classic" ? "eleventh" : "classic");
  for (const change of [
    () => modifierTapped(COVER),
    () => modifierTapped(PLUS_TO_HIT),
    () => tuned({ id, tuning: withTap([], selectTuning(store.getState(), id), PLUS_TO_HIT) }),
    () => movePick("attacker", 0, 1),
    () => settingsChanged({ ruleset: otherRules() }),
  ]) {
    store.dispatch(change());
    expect(isOutOfDate()).toBe(true);
    store.dispatch(change());
    expect(isOutOfDate()).toBe(false);
  }
  store.dispatch(configChanged({ figure: "roi", roiByWounds: true }));
  await store.dispatch(saveProfile(makeDefender({ name: "Not chosen" })));
  expect(isOutOfDate()).toBe(false);
  const leader = store.getState().library.defenders.find(({ leads }) => leads);
  await store.dispatch(saveProfile({ ...leader, toughness: 9 }, leader.id));
  expect(isOutOfDate()).toBe(true);
});

test("a refresh is due after a change, unless it would be slow or has no pair", async () => {
  const store = await choosing(makeAttacker(), makeDefender());
  await runAfter(store);
  const at = (msPerPair) => {
    const state = { ...store.getState(), run: { ...store.getState().run, msPerPair } };
    return { due: selectIsRefreshDue(state), current: selectIsCurrent(state) };
  };
  expect(at(1)).toEqual({ due: false, current: true });
  store.dispatch(modifierTapped(COVER));
  expect(at(1)).toEqual({ due: true, current: true });
  expect(at(5_000)).toEqual({ due: false, current: false });
  store.dispatch(listed({ kind: "defender", ids: [] }));
  expect(at(1)).toEqual({ due: false, current: false });
});

test("no run starts without a pair or past the limit, and the results stay", async () => {
  const many = (make) => Array.from({ length: 160 }, (_, at) => make({ name: `Unit ${at}` }));
  const store = await choosing(
    many((fields) => makeAttacker([{}], fields)),
    many(makeDefender),
  );
  const ids = store.getState().simulation.defenderIds;
  const last = await runAfter(store, listed({ kind: "defender", ids: ids.slice(0, 1) }));
  for (const refused of [[], ids]) {
    store.dispatch(listed({ kind: "defender", ids: refused }));
    store.dispatch(startRun("refresh"));
    expect(store.getState().run.running).toBeNull();
    expect(store.getState().run.last).toBe(last);
  }
});

test("a long run reports progress, and cancelling keeps the previous results", async () => {
  const store = await afterOneRun();
  const previous = store.getState().run.last;
  const { attackers, defenders } = largestScenario(false);
  await store.dispatch(saveProfile({ ...attackers[0], name: "A giant" }));
  await store.dispatch(saveProfile({ ...defenders[0], name: "A wall" }));
  chooseAll(store);
  store.dispatch(configChanged({ iterations: 50_000 }));
  store.dispatch(startRun());
  expect(store.getState().run.progress).toBeNull();
  await until(store, (run) => run.progress > 0);
  store.dispatch(cancelRun());
  await new Promise((resolve) => setTimeout(resolve, 150));
  expect(store.getState().run).toMatchObject({ running: null, progress: null });
  expect(store.getState().run.last).toBe(previous);
  expect(selectIsRefreshDue(store.getState())).toBe(false);
});

test.each([
  ["alone", [], false],
  ["with another", [modifierTapped(COVER)], true],
])("a cancelled change of mode, %s, shows the figures' mode", async (_, others, outOfDate) => {
  const store = await afterOneRun(configChanged({ sharedPool: true }));
  for (const action of [...others, configChanged({ sharedPool: false }), startRun("refresh")]) {
    store.dispatch(action);
  }
  expect(selectShownPool(store.getState())).toBe(false);
  store.dispatch(cancelRun());
  expect(selectShownPool(store.getState())).toBe(true);
  expect(selectIsOutOfDate(store.getState())).toBe(outOfDate);
});
