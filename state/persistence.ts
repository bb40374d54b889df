import type { Middleware } from "@reduxjs/toolkit";
import type { Database } from "../storage/database";
import { type Preferences, everythingDeleted, loaded } from "./events";
import { failed } from "./notice";
import type { Thunk } from "./store";

const SAVED: (keyof Preferences)[] = ["settings", "simulation", "game"];

export function loadStoredData(): Thunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    const preferences: Partial<Preferences> = await database.readPreferences();
    dispatch(loaded({ ...preferences, library: await database.readLibrary() }));
  };
}

/** Writes each slice of preferences as it changes. */
export function savePreferences(database: Database): Middleware<object, Preferences> {
  return (store) => (next) => (action) => {
    const before = store.getState();
    const result = next(action);
    if (loaded.match(action) || everythingDeleted.match(action)) return result;
    const after = store.getState();
    for (const key of SAVED) {
      if (after[key] === before[key]) continue;
      database.writePreference(key, after[key]).catch((error: unknown) => {
        store.dispatch(failed("Your last change works now, but could not be saved", error));
      });
    }
    return result;
  };
}
