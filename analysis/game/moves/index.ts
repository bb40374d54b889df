import { createNextState } from "@reduxjs/toolkit";
import type { Game } from "../../../models/game";

/** A change to a draft of the game. Chips and pickers try a move out to say what it would do. */
export type Move = (game: Game) => void;

export function after(game: Game, move: Move): Game {
  return createNextState(game, (draft) => void move(draft));
}
