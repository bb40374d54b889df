import { type Reducer, createAction, createNextState } from "@reduxjs/toolkit";
import { type Game, newGame } from "../../models/game";
import { libraryReplaced, loaded } from "../events";
import { noticeDismissed, undoable } from "../notice";
import type { Thunk } from "../store";
import { followLibrary } from "../../analysis/game/moves/followLibrary";

/** A change to a draft of the game. Chips and pickers try a move out to say what it would do. */
export type Move = (game: Game) => void;

export function after(game: Game, move: Move): Game {
  return createNextState(game, (draft) => void move(draft));
}

const gameChanged = createAction<Game>("game/changed");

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
