// Actions that several slices answer.
import { createAction } from "@reduxjs/toolkit";
import type { Game } from "../models/game";
import type { Library } from "../models/profile";
import type { Settings, SimConfig } from "../models/simulation";

export interface Preferences {
  settings: Settings;
  simulation: SimConfig;
  game: Game;
}

export const loaded = createAction<Partial<Preferences> & { library: Library }>("loaded");
export const profileDeleted = createAction<string>("profileDeleted");
export const settingsChanged = createAction<Partial<Settings>>("settingsChanged");
export const everythingDeleted = createAction("everythingDeleted");
