import { mulberry32, simulate } from "../engine";
import { sampleProfiles } from "../models/samples";
import { largestScenario } from "../testing/generators";
import { launch } from "../testing/store";
import { COVER, PLUS_TO_HIT } from "../utils/toggles";
import { settingsChanged } from "./events";
import { saveProfile } from "./profiles";
import { cancelRun, startRun } from "./run";
import { selectRuleset } from "./selectors";
import { chosen, configChanged, moved } from "./simulation";
import { selectIsOutOfDate } from "./simulationSelectors";

const until = (store, holds) =>
  new Promise((resolve) => store.subscribe(() => holds(store.getState().run) && resolve()));

function chooseAll(store) {
  const { attackers, defenders } = store.getState().library;
  store.dispatch(chosen({ kind: "attacker", ids: attackers.map(({ id }) => id) }));
  store.dispatch(chosen({ kind: "defender", ids: defenders.map(({ id }) => id) }));
}

async function afterOneRun() {
  const store = await launch(sampleProfiles());
  chooseAll(store);
  store.dispatch(startRun());
  await until(store, (run) => run.last);
  return store;
}

test("a run in slices gives the results of simulate", async () => {
  const { run, simulation, library } = (await afterOneRun()).getState();
  expect(run.last.results).toEqual(
    simulate(simulation, library.attackers, library.defenders, mulberry32(simulation.seed)),
  );
});

test("results are out of date exactly while an input differs", async () => {
  const store = await afterOneRun();
  const tap = (toggle) => () => configChanged(toggle.tap(store.getState().simulation));
  const swap = () => moved({ kind: "attacker", from: 0, to: 1 });
  const otherRules = () =>
    settingsChanged({
      ruleset: selectRuleset(store.getState()) === "classic" ? "eleventh" : "classic",
    });
  for (const change of [tap(COVER), tap(PLUS_TO_HIT), swap, otherRules]) {
    store.dispatch(change());
    expect(selectIsOutOfDate(store.getState())).toBe(true);
    store.dispatch(change());
    expect(selectIsOutOfDate(store.getState())).toBe(false);
  }
  const [defender] = store.getState().library.defenders;
  await store.dispatch(saveProfile({ ...defender, toughness: 9 }, defender.id));
  expect(selectIsOutOfDate(store.getState())).toBe(true);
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
  expect(store.getState().run).toEqual({ running: false, progress: null, last: previous });
});
