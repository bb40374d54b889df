const { unitsOf } = require("../models/army");
const { libraryChanged } = require("../state/events");
const { startRun } = require("../state/run");
const { chosen } = require("../state/simulation");
const { launch } = require("./store");

exports.until = (store, holds) =>
  new Promise((resolve) => store.subscribe(() => holds(store.getState().run) && resolve()));

exports.chooseAll = (store) => {
  const { attackers, defenders } = unitsOf(store.getState().library);
  store.dispatch(chosen({ kind: "attacker", ids: attackers.map(({ id }) => id) }));
  store.dispatch(chosen({ kind: "defender", ids: defenders.map(({ id }) => id) }));
};

/** A store with all of these profiles chosen, in the order of their names. */
exports.choosing = async (...profiles) => {
  const store = await launch();
  store.dispatch(libraryChanged({ write: profiles.flat() }));
  exports.chooseAll(store);
  return store;
};

/** Runs after the actions, and gives the run. */
exports.runAfter = async (store, ...actions) => {
  for (const action of actions) store.dispatch(action);
  store.dispatch(startRun());
  await exports.until(store, ({ running }) => !running);
  return store.getState().run.last;
};
