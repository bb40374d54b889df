import { type PayloadAction, createSlice, original } from "@reduxjs/toolkit";
import { withArmy, withChoice, withoutGoneArmy } from "../analysis/simulate/armyMode";
import type { SharedAbility } from "../analysis/simulate/switches";
import { type Modifier, afterTap, SAVE_REROLL, withoutSlot } from "../models/modifiers";
import type { Kind, Profile } from "../models/profile";
import {
  IDS_KEY,
  type Setup,
  type Tuning,
  UNTUNED,
  sameTuning,
  splitPickId,
  tidied,
  withRerolls,
} from "../models/setup";
import { DEFAULT_SETTINGS, type Situation } from "../models/simulation";
import { standardUnit } from "../models/standardTargets";
import { libraryChanged, loaded, settingsChanged } from "./events";

type Choice = PayloadAction<{ kind: Kind; ids: string[] }>;
type Options = Omit<Setup, "attackerIds" | "defenderIds">;

const initialState: Setup = {
  attackerIds: [],
  defenderIds: [],
  tunings: {},
  modifiers: [],
  abilities: {},
  phase: "stronger",
  sharedPool: true,
  iterations: DEFAULT_SETTINGS.defaultIterations,
  seed: 1,
  figure: "all",
  roiByWounds: false,
};

function tune(setup: Setup, id: string, tuning: Tuning): void {
  const tidy = tidied(setup.modifiers, tuning);
  if (sameTuning(tidy, UNTUNED)) delete setup.tunings[id];
  else setup.tunings[id] = tidy;
}

/** A unit's own settings go with it. */
function withPicks(setup: Setup, picks: Partial<Setup>): Setup {
  const next = { ...setup, ...picks };
  const kept = Object.entries(setup.tunings).filter(
    ([id]) => next.attackerIds.includes(id) || next.defenderIds.includes(id),
  );
  return withoutGoneArmy({ ...next, tunings: Object.fromEntries(kept) });
}

function keeping(setup: Setup, exists: (profileId: string) => boolean): Setup {
  const stays = (id: string): boolean => exists(splitPickId(id).profileId);
  const { attackerIds, defenderIds } = setup;
  if (attackerIds.every(stays) && defenderIds.every(stays)) return setup;
  return withPicks(setup, {
    attackerIds: attackerIds.filter(stays),
    defenderIds: defenderIds.filter(stays),
  });
}

/** Thousands of ids are slow to read through a draft. */
function plain(draft: Setup): Setup {
  return original(draft) ?? draft;
}

const slice = createSlice({
  name: "simulation",
  initialState,
  reducers: {
    configChanged: (setup, { payload }: PayloadAction<Partial<Options>>) =>
      withChoice(plain(setup), payload),
    /** These attackers, already listed, came as a whole army. */
    armyChosen: (setup, { payload }: PayloadAction<Pick<Profile, "id" | "points">[]>) =>
      withArmy(plain(setup), payload),
    modifierTapped: (setup, { payload }: PayloadAction<Modifier>) => {
      setup.modifiers = afterTap(setup.modifiers, payload).sort();
      for (const [id, tuning] of Object.entries(setup.tunings)) tune(setup, id, tuning);
    },
    /** A second tap leaves it to each unit's profile again. */
    abilityTapped: (
      setup,
      { payload: { key, holders, usuallyOn, rivals } }: PayloadAction<SharedAbility>,
    ) => {
      if (key in setup.abilities) delete setup.abilities[key];
      else setup.abilities[key] = usuallyOn < holders;
      if (setup.abilities[key]) for (const rival of rivals) delete setup.abilities[rival];
    },
    tuned: (setup, { payload }: PayloadAction<{ id: string; tuning: Tuning }>) =>
      tune(setup, payload.id, payload.tuning),
    /** By pick id. A save re-roll that others give up is no longer set for all. */
    rerollsChanged: (setup, { payload }: PayloadAction<[id: string, change: Situation][]>) => {
      if (payload.length > 1 && "cpSaveReroll" in payload[0][1]) {
        setup.modifiers = withoutSlot(setup.modifiers, SAVE_REROLL);
      }
      for (const [id, change] of payload) {
        tune(setup, id, withRerolls(setup.modifiers, setup.tunings[id] ?? UNTUNED, change));
      }
    },
    /** From another screen: adds to the end, and Simulate then opens on its set-up. */
    chosen: (setup, { payload: { kind, ids } }: Choice) => {
      setup[IDS_KEY[kind]] = [...new Set([...plain(setup)[IDS_KEY[kind]], ...ids])];
    },
    /** Replaces one side's list. */
    listed: (setup, { payload: { kind, ids } }: Choice) =>
      withPicks(plain(setup), { [IDS_KEY[kind]]: ids }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(loaded, (setup, { payload: { simulation, library } }) => {
        // The app may have closed between deleting a profile and saving the selection.
        const stored = new Set([...library.attackers, ...library.defenders].map(({ id }) => id));
        return keeping(
          { ...plain(setup), ...simulation },
          (id) => stored.has(id) || !!standardUnit(id),
        );
      })
      .addCase(libraryChanged, (setup, { payload }) => {
        const deleted = new Set(payload.deleteIds);
        return keeping(plain(setup), (id) => !deleted.has(id));
      })
      .addCase(settingsChanged, (setup, { payload }) => {
        setup.iterations = payload.defaultIterations ?? setup.iterations;
      }),
});

export const simulationReducer = slice.reducer;
export const {
  configChanged,
  armyChosen,
  modifierTapped,
  abilityTapped,
  tuned,
  rerollsChanged,
  chosen,
  listed,
} = slice.actions;
