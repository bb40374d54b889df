// Moves that start a game or a turn, and that keep a game in step with the library.
import type { Move } from ".";
import { armyKey } from "../../models/army";
import { type Force, newGame, newTurn } from "../../models/game";

export function startGame(mine: Force | null, theirs: Force | null): Move {
  return (game) => Object.assign(game, newGame(mine, theirs), { ranking: game.ranking });
}

export const nextTurn: Move = (game) => {
  for (const ledger of Object.values(game.ledgers)) ledger.turn = newTurn();
  for (const { picks } of Object.values(game.players)) {
    picks.attackers = picks.attackers.filter((id) => id === picks.inHand);
  }
};

/** Leaves an untouched list as it is, so that nothing is saved for a unit that was not in play. */
function remove(ids: string[], id: string): void {
  if (ids.includes(id)) ids.splice(ids.indexOf(id), 1);
}

export function forgetUnit(id: string): Move {
  return (game) => {
    for (const { picks, recent } of Object.values(game.players)) {
      remove(recent, id);
      remove(picks.attackers, id);
      if (picks.inHand === id) picks.inHand = picks.attackers[0] ?? null;
      if (picks.target === id) picks.target = null;
    }
    for (const { attachments, casualties, keywords, turn } of Object.values(game.ledgers)) {
      const { phases, attacker, target, pairs } = turn;
      const records = [attachments, casualties, keywords, phases, attacker, target, pairs];
      for (const record of [...records, ...Object.values(pairs)]) delete record[id];
      for (const leader in attachments) if (attachments[leader] === id) attachments[leader] = null;
    }
  };
}

export function followRename({ from, to }: { from: string; to: string }): Move {
  return (game) => {
    for (const { force } of Object.values(game.players)) {
      if (force?.by === "army" && armyKey(force.name) === armyKey(from)) force.name = to;
    }
  };
}
