import { createReducer } from "@reduxjs/toolkit";
import { DEFAULT_SETTINGS } from "../models/simulation";
import { loaded, settingsChanged } from "./events";

export const settingsReducer = createReducer(DEFAULT_SETTINGS, (builder) =>
  builder
    .addCase(loaded, (settings, { payload }) => ({ ...settings, ...payload.settings }))
    .addCase(settingsChanged, (settings, { payload }) => ({ ...settings, ...payload })),
);
