import { type PayloadAction, createSlice } from "@reduxjs/toolkit";
import type { Kind } from "../models/profile";
import { DEFAULT_SETTINGS, type SimConfig, withChanges } from "../models/simulation";
import { loaded, profileDeleted, settingsChanged } from "./events";

const IDS_KEY = { attacker: "attackerIds", defender: "defenderIds" } as const;

type Choice = PayloadAction<{ kind: Kind; ids: string[] }>;

const initialState: SimConfig = {
  attackerIds: [],
  defenderIds: [],
  iterations: DEFAULT_SETTINGS.defaultIterations,
  seed: 1,
  sharedPool: true,
  phase: "all",
};

function remove(config: SimConfig, kind: Kind, ids: string[]): void {
  const removed = new Set(ids);
  config[IDS_KEY[kind]] = config[IDS_KEY[kind]].filter((id) => !removed.has(id));
}

const slice = createSlice({
  name: "simulation",
  initialState,
  reducers: {
    /** Takes any part of the config but the rule set, which is a setting. */
    configChanged: (
      config,
      { payload: { ruleset, ...changes } }: PayloadAction<Partial<SimConfig>>,
    ) => withChanges<SimConfig>(config, changes),
    chosen: (config, { payload: { kind, ids } }: Choice) => {
      config[IDS_KEY[kind]] = [...new Set([...config[IDS_KEY[kind]], ...ids])];
    },
    unchosen: (config, { payload: { kind, ids } }: Choice) => remove(config, kind, ids),
    moved: (config, { payload }: PayloadAction<{ kind: Kind; from: number; to: number }>) => {
      const ids = config[IDS_KEY[payload.kind]];
      ids.splice(payload.to, 0, ...ids.splice(payload.from, 1));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(loaded, (config, { payload: { simulation = config, library } }) => {
        // The app may have closed between deleting a profile and saving the selection.
        const stored = new Set([...library.attackers, ...library.defenders].map(({ id }) => id));
        return {
          ...simulation,
          attackerIds: simulation.attackerIds.filter((id) => stored.has(id)),
          defenderIds: simulation.defenderIds.filter((id) => stored.has(id)),
        };
      })
      .addCase(profileDeleted, (config, { payload: id }) => {
        remove(config, "attacker", [id]);
        remove(config, "defender", [id]);
      })
      .addCase(settingsChanged, (config, { payload }) => {
        config.iterations = payload.defaultIterations ?? config.iterations;
      }),
});

export const simulationReducer = slice.reducer;
export const { configChanged, chosen, unchosen, moved } = slice.actions;
