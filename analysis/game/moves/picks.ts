// Moves that choose who attacks whom.
import type { Move } from ".";
import { type Game, MOST_ATTACKERS, type Player, otherSide, sideOf } from "../../../models/game";
import type { Kind } from "../../../models/profile";

const RECENT_PICKS = 5;

function picksOf(game: Game): Player["picks"] {
  return game.players[game.attacking].picks;
}

/** Focus fire is on one target, so it comes back only with the same pair. */
export const swap: Move = (game) => {
  const { inHand, target } = picksOf(game);
  game.attacking = otherSide(game.attacking);
  const picks = picksOf(game);
  if (target === null) picks.attackers = [];
  else if (picks.target !== inHand || !picks.attackers.includes(target)) picks.attackers = [target];
  picks.inHand = target;
  picks.target = inHand;
};

/** A new pair ends focus fire. */
export function pick(kind: Kind, id: string): Move {
  return (game) => {
    const picks = picksOf(game);
    const player = game.players[sideOf(game, kind)];
    player.recent = [id, ...player.recent.filter((other) => other !== id)].slice(0, RECENT_PICKS);
    const role = kind === "attacker" ? "inHand" : "target";
    if (picks[role] === id) return;
    picks[role] = id;
    picks.attackers = picks.inHand === null ? [] : [picks.inHand];
  };
}

/** Sets all the attackers, in order. */
export function focusFire(ids: readonly string[], inHand?: string): Move {
  return (game) => {
    const picks = picksOf(game);
    picks.attackers = ids.slice(0, MOST_ATTACKERS);
    const wanted = [inHand, picks.inHand, ids[0]];
    picks.inHand = wanted.find((id) => id && picks.attackers.includes(id)) ?? null;
  };
}

export function filterBy(kind: Kind, tag: string | null): Move {
  return (game) => (game.players[sideOf(game, kind)].tag = tag);
}

export function rankBy(ranking: Game["ranking"]): Move {
  return (game) => (game.ranking = ranking);
}
