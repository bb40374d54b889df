import { type PayloadAction, createSlice } from "@reduxjs/toolkit";
import {
  type Game,
  QUICK_TARGET_ID,
  type QuickStats,
  type UnitChanges,
  newGame,
} from "../models/game";
import type { Kind } from "../models/profile";
import { type Situation, withChanges } from "../models/simulation";
import { loaded, profileDeleted } from "./events";

const RECENT_PICKS = 5;

type ForUnit<T> = PayloadAction<{ id: string } & T>;
type WeaponChanges = NonNullable<UnitChanges["weapons"]>[string];

function pick(game: Game, kind: Kind, id: string): void {
  game.picked[kind] = id;
  const others = game.recent[kind].filter((recent) => recent !== id);
  game.recent[kind] = [id, ...others].slice(0, RECENT_PICKS);
}

function forget(game: Game, id: string): void {
  for (const kind of ["attacker", "defender"] as const) {
    if (game.picked[kind] === id) game.picked[kind] = null;
    game.recent[kind] = game.recent[kind].filter((recent) => recent !== id);
  }
  delete game.units[id];
  delete game.targets[id];
}

const slice = createSlice({
  name: "game",
  initialState: newGame(),
  reducers: {
    gameStarted: () => newGame(),
    picked: (game, { payload }: ForUnit<{ kind: Kind }>) => pick(game, payload.kind, payload.id),
    armyChosen: (game, { payload }: PayloadAction<{ kind: Kind; tag: string | null }>) => {
      game.armyTag[payload.kind] = payload.tag;
    },
    /** Takes any part of the duel's situation. The phase is remembered for each attacker; the rule set is a setting. */
    situationChanged: (game, { payload }: PayloadAction<Situation>) => {
      const { phase, woundsLost, ruleset, ...shared } = payload;
      const { attacker } = game.picked;
      game.situation = withChanges(game.situation, shared);
      if (attacker && phase) (game.units[attacker] ??= {}).phase = phase;
    },
    unitChanged: (game, { payload: { id, ...changes } }: ForUnit<UnitChanges>) => {
      game.units[id] = { ...game.units[id], ...changes };
    },
    weaponChanged: (game, { payload }: ForUnit<{ weaponId: string } & WeaponChanges>) => {
      const { id, weaponId, ...changes } = payload;
      const weapons = ((game.units[id] ??= {}).weapons ??= {});
      weapons[weaponId] = { ...weapons[weaponId], ...changes };
    },
    targetChanged: (game, { payload: { id, ...changes } }: ForUnit<Game["targets"][string]>) => {
      game.targets[id] = { ...game.targets[id], ...changes };
    },
    quickStatsChanged: (game, { payload }: PayloadAction<Partial<QuickStats>>) => {
      Object.assign(game.quickStats, payload);
      // Wounds lost mean nothing once the unit has another size.
      if (payload.models || payload.woundsPerModel)
        delete game.targets[QUICK_TARGET_ID]?.woundsLost;
    },
    /** The new profile takes the quick target's place, casualties included. */
    quickTargetSaved: (game, { payload: id }: PayloadAction<string>) => {
      game.targets[id] = { woundsLost: game.targets[QUICK_TARGET_ID]?.woundsLost };
      forget(game, QUICK_TARGET_ID);
      pick(game, "defender", id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(loaded, (game, { payload }) => payload.game ?? game)
      .addCase(profileDeleted, (game, { payload }) => forget(game, payload)),
});

export const gameReducer = slice.reducer;
export const {
  gameStarted,
  picked,
  armyChosen,
  situationChanged,
  unitChanged,
  weaponChanged,
  targetChanged,
  quickStatsChanged,
  quickTargetSaved,
} = slice.actions;
