// The two sides in words.
import { type Game, type Player, type Side, otherSide, sideOf } from "../../models/game";
import type { Kind } from "../../models/profile";

export const WHOSE: Record<Side, string> = { mine: "Your", theirs: "Their" };
export const ROLE_NAMES: Record<Kind, string> = { attacker: "attacker", defender: "target" };

export function rerollNames(attacking: Side): Record<Kind, string> {
  return {
    attacker: `${WHOSE[attacking]} re-roll`,
    defender: `${WHOSE[otherSide(attacking)]} save re-roll`,
  };
}

/** Without forces, whose unit it is matters only after a swap or with a side-wide modifier. */
function hasSides({ twoSided, attacking, players }: Game): boolean {
  const isBuffed = ({ sideWide, sideAbilities }: Player): boolean =>
    [sideAbilities, ...Object.values(sideWide)].some((ids) => ids.length > 0);
  return twoSided || attacking === "theirs" || Object.values(players).some(isBuffed);
}

/** Whose unit has the role; null in a game without sides. */
export function sideShown(game: Game, kind: Kind): Side | null {
  return hasSides(game) ? sideOf(game, kind) : null;
}

/** "Their target", or just "Target". */
export function roleTitle(game: Game, kind: Kind): string {
  if (hasSides(game)) return `${WHOSE[sideOf(game, kind)]} ${ROLE_NAMES[kind]}`;
  return kind === "attacker" ? "Attacker" : "Target";
}
