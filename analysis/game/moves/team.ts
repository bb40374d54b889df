import type { Move } from ".";
import { type Fielded, MOST_ATTACKERS, isDestroyed } from "../../../models/game";
import type { Table } from "../table";
import { focusFire } from "./picks";
import { setOwnPhase } from "./turns";

/** Ticks a unit for focus fire, or takes it off. The last one stays, and the first keeps the hand. */
export function toggleInTeam({ team }: Table, unit: Fielded, charging: boolean): Move {
  const others = team.map(({ id }) => id).filter((id) => id !== unit.id);
  return (game) => {
    if (others.length < team.length) return focusFire(others.length > 0 ? others : [unit.id])(game);
    if (isDestroyed(unit) || team.length >= MOST_ATTACKERS) return;
    focusFire([...others, unit.id])(game);
    if (charging) setOwnPhase(unit.id, "melee")(game);
  };
}
