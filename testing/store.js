const { loadStoredData } = require("../state/persistence");
const { importProfiles } = require("../state/profiles");
const { createStore } = require("../state/store");

/** Starts the app's state on what is stored, after any writes that were under way. */
exports.launch = async (drafts) => {
  await new Promise((resolve) => setImmediate(resolve));
  const store = createStore();
  await store.dispatch(loadStoredData());
  if (drafts) await store.dispatch(importProfiles(drafts, "skip"));
  return store;
};
