// The units that a turn's plan can use.
import { mainProfile } from "../../models/army";
import {
  type Fielded,
  type Game,
  type Marks,
  isDestroyed,
  ledgerOf,
  sideOf,
} from "../../models/game";
import type { Kind } from "../../models/profile";
import { findProfiles } from "../../utils/search";
import { candidatesOf, fieldCandidate } from "../game/candidates";
import { hasAttacked, isArmedFor } from "../game/firing";
import type { Table } from "../game/table";

/** A side without a force offers its whole library only while that is no larger than an army. */
const MOST_OFFERED = 40;

/** The side's living units in this role, as the plan's sheet lists them. */
export function unitsFor(table: Table, kind: Kind): Fielded[] {
  const { game } = table;
  const side = sideOf(game, kind);
  const { offered, hasForce, recent, attacking } = candidatesOf(table, kind);
  const { tag } = game.players[side];
  const tagged = hasForce ? offered : findProfiles(offered, "", tag);
  const inPlay = [...ledgerOf(game, side).quick.map(({ id }) => id), ...recent, ...attacking];
  const ids = [
    ...(tagged.length <= MOST_OFFERED || hasForce ? tagged : []).map(({ id }) => id),
    ...inPlay,
    ...(kind === "defender" ? game.players[game.attacking].marks.inSight : []),
  ];
  const units = ids.flatMap((id) => fieldCandidate(table, kind, id) ?? []);
  return [...new Map(units.map((unit) => [unit.id, unit])).values()].filter(
    (fielded) => mainProfile(fielded.unit, kind) && !isDestroyed(fielded),
  );
}

/** Those with a weapon left for the game's phase. */
export function readyAttackers(table: Table): Fielded[] {
  return unitsFor(table, "attacker").filter(
    (unit) => isArmedFor(unit, table.game.phase) && !hasAttacked(table, unit),
  );
}

export function marksIn(game: Game): Marks {
  return game.players[game.attacking].marks;
}

export function canReach({ game }: Table, attacker: Fielded, target: Fielded): boolean {
  const isItself = !game.twoSided && attacker.id === target.id;
  return !isItself && !marksIn(game).outOfReach[attacker.id]?.includes(target.id);
}

/** The lines that the player has struck out, among the units that are still in play. */
export function struckOut(table: Table): { attacker: Fielded; target: Fielded }[] {
  const { outOfReach } = marksIn(table.game);
  const targets = unitsFor(table, "defender");
  return readyAttackers(table).flatMap((attacker) =>
    targets
      .filter(({ id }) => outOfReach[attacker.id]?.includes(id))
      .map((target) => ({ attacker, target })),
  );
}
