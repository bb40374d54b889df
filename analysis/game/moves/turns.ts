// Moves that start a game or a turn.
import type { Move } from ".";
import { type Force, newGame, newTurn } from "../../../models/game";

/** A mirror match has two sides even without forces. */
export function startGame(mine: Force | null, theirs: Force | null, mirror = false): Move {
  const twoSided = mirror || mine !== null || theirs !== null;
  return (game) => Object.assign(game, newGame(mine, theirs), { twoSided, ranking: game.ranking });
}

export const nextTurn: Move = (game) => {
  for (const ledger of Object.values(game.ledgers)) ledger.turn = newTurn();
  for (const { picks } of Object.values(game.players)) {
    picks.attackers = picks.attackers.filter((id) => id === picks.inHand);
  }
};
