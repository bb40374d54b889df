// Moves that start a game or a turn.
import type { Move } from ".";
import {
  type Force,
  type GamePhase,
  type Pair,
  newGame,
  newMarks,
  newTurn,
  pairOf,
} from "../../../models/game";
import { SAVE_REROLL } from "../../../models/modifiers";
import { picksIn } from "./picks";

/** A mirror match has two sides even without forces. */
export function startGame(mine: Force | null, theirs: Force | null, mirror = false): Move {
  const twoSided = mirror || mine !== null || theirs !== null;
  return (game) => Object.assign(game, newGame(mine, theirs), { twoSided, ranking: game.ranking });
}

export const nextTurn: Move = (game) => {
  game.phase = "shooting";
  for (const ledger of Object.values(game.ledgers)) ledger.turn = newTurn();
  for (const player of Object.values(game.players)) {
    const { picks } = player;
    const attackers = picks.attackers.filter((id) => id === picks.inHand);
    Object.assign(picks, { attackers, phases: {}, planned: false });
    player.marks = newMarks();
  }
};

/** A command point is spent in one phase, so each pair's give way to the other phase's. */
function swapCommandPoints(pair: Pair): void {
  const { modifiers, rerollWeaponId, cpAttackReroll } = pair;
  const { cpSaveReroll, ...aims } = pair.otherPhase;
  pair.otherPhase = { cpSaveReroll: modifiers[SAVE_REROLL.id], rerollWeaponId, cpAttackReroll };
  Object.assign(pair, aims);
  if (cpSaveReroll === undefined) delete modifiers[SAVE_REROLL.id];
  else modifiers[SAVE_REROLL.id] = cpSaveReroll;
}

export function setPhase(phase: GamePhase): Move {
  return (game) => {
    for (const id of Object.keys(picksIn(game).phases)) setOwnPhase(id, null)(game);
    for (const { turn } of phase === game.phase ? [] : Object.values(game.ledgers)) {
      Object.values(turn.pairs)
        .flatMap((byTarget) => Object.values(byTarget))
        .forEach(swapCommandPoints);
    }
    game.phase = phase;
    for (const { picks } of Object.values(game.players))
      Object.assign(picks, { phases: {}, planned: false });
  };
}

/** For one attacker on the card, until the next pair. Null puts it back in the game's phase. */
export function setOwnPhase(id: string, phase: "melee" | "all" | null): Move {
  return (game) => {
    const { phases, target } = picksIn(game);
    const pair = pairOf(game, { side: game.attacking, id }, target ?? "");
    const chargesOrStops =
      game.phase === "shooting" && (phase === "melee") !== (phases[id] === "melee");
    if (pair && chargesOrStops) swapCommandPoints(pair);
    if (phase === null) delete phases[id];
    else phases[id] = phase;
  };
}
