import type { Middleware } from "@reduxjs/toolkit";
import { lessonsSchema } from "../models/lessons/lesson";
import type { Database } from "../storage/database";
import type { SetAside } from "../storage/profiles";
import { counted } from "../utils/format";
import {
  type Preferences,
  everythingDeleted,
  libraryChanged,
  loaded,
  settingsChanged,
} from "./events";
import { failed, recovered, warned } from "./notice";
import { PREFERENCES } from "./preferences";
import type { Thunk } from "./store";

type Key = keyof Preferences;

const KEYS = Object.keys(PREFERENCES) as Key[];
const NOT_SAVED = "Your last change works now, but could not be saved";

function damageReport([first, ...others]: SetAside[], reset: string[]): string {
  const more = others.length > 0 ? ` and ${counted(others.length, "other profile")}` : "";
  const names = reset.join(" and ");
  return [
    first && `Set aside as damaged: ${first.name}${more}. See Settings.`,
    names && `Your ${names} could not be read and had to be reset.`,
  ]
    .filter(Boolean)
    .join(" ");
}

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
    const profiles = await database.readProfiles();
    const lessons = lessonsSchema.optional().safeParse(stored.get("lessons"));
    const lostLessons = stored.has("lessons") && !lessons.data;
    const library = { ...profiles.library, lessons: lessons.data };
    // A set-up that starts again takes the user's default iterations.
    if (damaged.length > 0 && preferences.settings) dispatch(settingsChanged(preferences.settings));
    dispatch(loaded({ ...preferences, ...profiles, library }));
    const reset = damaged.map((key) => PREFERENCES[key].name);
    if (lostLessons) reset.push("effects for later imports");
    const report = damageReport(profiles.setAside, reset);
    if (report) dispatch(warned(report));
    // If this fails too, the next launch only says so again.
    await Promise.allSettled([
      ...damaged.map((key) => database.writePreference(key, () => getState()[key])),
      lostLessons && database.writePreference("lessons", () => getState().library.lessons ?? {}),
    ]);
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
