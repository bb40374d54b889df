import { type Reducer, createAction } from "@reduxjs/toolkit";
import { after, type Move } from "../../analysis/game/moves";
import { followLibrary } from "../../analysis/game/moves/followLibrary";
import { type Game, newGame } from "../../models/game";
import { libraryReplaced, loaded } from "../events";
import { noticeDismissed, undoable } from "../notice";
import type { Thunk } from "../store";

export const gameChanged = createAction<Game>("game/changed");

export const gameReducer: Reducer<Game> = (game = newGame(), action) => {
  if (gameChanged.match(action)) return action.payload;
  if (loaded.match(action)) return action.payload.game ?? game;
  return libraryReplaced.match(action) ? after(game, followLibrary(...action.payload)) : game;
};

/** With `report`, a banner offers Undo until the next change, which an Undo would lose. */
export function play(move: Move, report?: string): Thunk {
  return (dispatch, getState) => {
    const { game, notice } = getState();
    const next = after(game, move);
    const offersUndo = notice?.tone === "undo";
    if (offersUndo && JSON.stringify(next) === JSON.stringify(game)) return;
    dispatch(gameChanged(next));
    if (report) dispatch(undoable(report, gameChanged(game)));
    else if (offersUndo) dispatch(noticeDismissed());
  };
}
