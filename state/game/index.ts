import { type Reducer, createAction, createNextState } from "@reduxjs/toolkit";
import { type Game, newGame } from "../../models/game";
import { armyRenamed, loaded, profileDeleted } from "../events";
import { noticeDismissed, undoable } from "../notice";
import type { Thunk } from "../store";
import { followRename, forgetUnit } from "./upkeep";

/** A change to a draft of the game. Chips and pickers try a move out to say what it would do. */
export type Move = (game: Game) => void;

export function after(game: Game, move: Move): Game {
  return createNextState(game, (draft) => void move(draft));
}

const gameChanged = createAction<Game>("game/changed");

export const gameReducer: Reducer<Game> = (game = newGame(), action) => {
  if (gameChanged.match(action)) return action.payload;
  if (loaded.match(action)) return action.payload.game ?? game;
  if (profileDeleted.match(action)) return after(game, forgetUnit(action.payload));
  return armyRenamed.match(action) ? after(game, followRename(action.payload)) : game;
};

/** With `report`, a banner offers Undo until the next move, which an Undo would lose. */
export function play(move: Move, report?: string): Thunk {
  return (dispatch, getState) => {
    const { game, notice } = getState();
    dispatch(gameChanged(after(game, move)));
    if (report) dispatch(undoable(report, gameChanged(game)));
    else if (notice?.tone === "undo") dispatch(noticeDismissed());
  };
}
