import type { Middleware } from "@reduxjs/toolkit";
import type { Database } from "../storage/database";
import { type Preferences, everythingDeleted, libraryChanged, loaded } from "./events";
import { failed, recovered } from "./notice";
import { PREFERENCES } from "./preferences";
import type { Thunk } from "./store";

type Key = keyof Preferences;

const KEYS = Object.keys(PREFERENCES) as Key[];
const NOT_SAVED = "Your last change works now, but could not be saved";

/** A damaged preference gives way to its default, and a damaged profile is set aside. */
export function loadStoredData(): Thunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const stored = await database.readPreferences();
    const preferences: Partial<Preferences> = {};
    const damaged: Key[] = [];
    for (const key of KEYS.filter((each) => stored.has(each))) {
      const { data } = PREFERENCES[key].schema.safeParse(stored.get(key));
      if (data) Object.assign(preferences, { [key]: data });
      else damaged.push(key);
    }
    dispatch(loaded({ ...preferences, ...(await database.readProfiles()) }));
    if (damaged.length === 0) return;
    const names = damaged.map((key) => PREFERENCES[key].name).join(" and ");
    dispatch(failed(`Your ${names} had to be reset`, "the saved copy was damaged"));
    // If this fails too, the next launch only says so again.
    await Promise.allSettled(
      damaged.map((key) => database.writePreference(key, () => getState()[key])),
    );
  };
}

/** Writes each slice of preferences as it changes, and tries a failed one again with the next write. */
export function savePreferences(database: Database): Middleware<object, Preferences> {
  const unsaved = new Set<Key>();
  return (store) => {
    const save = async (key: Key): Promise<void> => {
      try {
        await database.writePreference(key, () => store.getState()[key]);
        if (unsaved.delete(key) && unsaved.size === 0) store.dispatch(recovered(NOT_SAVED));
      } catch (error) {
        unsaved.add(key);
        store.dispatch(failed(NOT_SAVED, error));
      }
    };
    return (next) => (action) => {
      const before = store.getState();
      const result = next(action);
      if (loaded.match(action) || everythingDeleted.match(action)) return result;
      const after = store.getState();
      const changed = KEYS.filter((key) => after[key] !== before[key]);
      if (changed.length > 0 || libraryChanged.match(action)) {
        for (const key of new Set([...changed, ...unsaved])) void save(key);
      }
      return result;
    };
  };
}
