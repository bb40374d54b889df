// Actions that several slices answer.
import { createAction } from "@reduxjs/toolkit";
import type { Game } from "../models/game";
import type { Library } from "../models/profile";
import type { Setup } from "../models/setup";
import type { Settings } from "../models/simulation";
import type { LibraryChange } from "../storage/database";
import type { StoredProfiles } from "../storage/profiles";

export interface Preferences {
  settings: Settings;
  simulation: Setup;
  game: Game;
}

export const loaded = createAction<Partial<Preferences> & StoredProfiles>("loaded");
export const libraryChanged = createAction<LibraryChange>("libraryChanged");
/** Follows `libraryChanged`. */
export const libraryReplaced = createAction<[before: Library, after: Library]>("libraryReplaced");
export const settingsChanged = createAction<Partial<Settings>>("settingsChanged");
/** Settings, set-up and game go back to their defaults; the profiles stay. */
export const preferencesReset = createAction("preferencesReset");
export const everythingDeleted = createAction("everythingDeleted");
