import { createAction, createReducer } from "@reduxjs/toolkit";
import { armyKeysOf } from "../analysis/armyLists";
import { armyKey } from "../models/army";
import { DEFAULT_SETTINGS } from "../models/simulation";
import { libraryChanged, loaded, settingsChanged } from "./events";

/** By the army's name; null stands for the profiles that have none. */
export const foldToggled = createAction<string | null>("foldToggled");

export const settingsReducer = createReducer(DEFAULT_SETTINGS, (builder) =>
  builder
    .addCase(loaded, (settings, { payload }) => ({ ...settings, ...payload.settings }))
    .addCase(settingsChanged, (settings, { payload }) => ({ ...settings, ...payload }))
    .addCase(foldToggled, ({ foldedArmies }, { payload }) => {
      const at = foldedArmies.indexOf(armyKey(payload));
      if (at < 0) foldedArmies.push(armyKey(payload));
      else foldedArmies.splice(at, 1);
    })
    // A fold would hide what was just saved, as if it had not been.
    .addCase(libraryChanged, (settings, { payload }) => {
      const written = armyKeysOf(payload.write ?? []);
      const kept = settings.foldedArmies.filter((key) => !written.has(key));
      if (kept.length < settings.foldedArmies.length) settings.foldedArmies = kept;
    }),
);
