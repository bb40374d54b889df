// The two sides in words.
import { type Game, type Side, otherSide, sideOf } from "../../models/game";
import type { Kind } from "../../models/profile";

export const WHOSE: Record<Side, string> = { mine: "Your", theirs: "Their" };
export const ROLE_NAMES: Record<Kind, string> = { attacker: "attacker", defender: "target" };

export function rerollNames(attacking: Side): Record<Kind, string> {
  return {
    attacker: `${WHOSE[attacking]} re-roll`,
    defender: `${WHOSE[otherSide(attacking)]} save re-roll`,
  };
}

/** "Their target", or just "Target" in a game without sides. */
export function roleTitle(game: Game, kind: Kind): string {
  if (game.twoSided) return `${WHOSE[sideOf(game, kind)]} ${ROLE_NAMES[kind]}`;
  return kind === "attacker" ? "Attacker" : "Target";
}
