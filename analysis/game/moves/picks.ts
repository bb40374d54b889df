// Moves that choose who attacks whom.
import type { Move } from ".";
import { type Game, type Player, otherSide, sideOf } from "../../../models/game";
import type { Kind } from "../../../models/profile";

const RECENT_PICKS = 5;

export function picksIn(game: Game): Player["picks"] {
  return game.players[game.attacking].picks;
}

/** Focus fire is on one target, so it comes back only with the same pair. */
export const swap: Move = (game) => {
  const { inHand, target } = picksIn(game);
  game.attacking = otherSide(game.attacking);
  const picks = picksIn(game);
  if (target === null) picks.attackers = [];
  else if (picks.target !== inHand || !picks.attackers.includes(target)) picks.attackers = [target];
  if (picks.target !== inHand || picks.inHand !== target)
    Object.assign(picks, { phases: {}, planned: false });
  picks.inHand = target;
  picks.target = inHand;
};

/** A new pair ends focus fire. */
export function pick(kind: Kind, id: string): Move {
  return (game) => {
    const picks = picksIn(game);
    const player = game.players[sideOf(game, kind)];
    player.recent = [id, ...player.recent.filter((other) => other !== id)].slice(0, RECENT_PICKS);
    const role = kind === "attacker" ? "inHand" : "target";
    if (picks[role] === id) return;
    Object.assign(picks, { [role]: id, phases: {}, planned: false });
    picks.attackers = picks.inHand === null ? [] : [picks.inHand];
  };
}

/** Sets all the attackers, in order. */
export function focusFire(ids: readonly string[], inHand?: string): Move {
  return (game) => {
    const picks = picksIn(game);
    picks.attackers = [...ids];
    for (const id in picks.phases) if (!ids.includes(id)) delete picks.phases[id];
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
