// The chance of every state that the defending unit can be in part-way through one attacker.
//
// A state is the wounds dealt so far and a lane, stored at `dealt * lanes + lane`. Most matchups
// have one lane. Lanes tell apart what changes the next wound's effect:
//  - Deferred mortal wounds count as dealt at once, but must not move the line where the hurt model
//    dies. Only their total modulo the wounds per model matters for that: the lane's offset.
//  - Whether the command-point re-roll is spent, which doubles the lanes; the spent ones come last.
// Every change leads to the same or a higher index, so a downward pass can update in place.
import { zeros } from "./chances";
import type { Volley } from "./matchup";
import type { DamageOdds } from "./rules/damage";
import type { Chances } from "./types";

export interface Layout {
  lanes: number;
  offsets: number;
  defersMortals: boolean;
  perModel: number;
  /** For each state, the most that one normal wound can deal. */
  rooms: number[];
  /** The most wounds that can be dealt. */
  limit: number;
}

/** `hurt` is the wounds that the hurt model had lost at the start. */
export function roomsFor({ lanes, offsets, perModel, limit }: Layout, hurt: number): number[] {
  const rooms = zeros((limit + 1) * lanes);
  for (let lane = 0; lane < lanes; lane++) {
    const start = hurt + perModel - (lane % offsets);
    for (let dealt = 0; dealt < limit; dealt++) {
      const room = perModel - ((start + dealt) % perModel);
      rooms[dealt * lanes + lane] = room < limit - dealt ? room : limit - dealt;
    }
  }
  return rooms;
}

export interface Board {
  chances: Chances;
  /** Nothing lies above this index. */
  top: number;
}

export function copyBoard({ chances, top }: Board): Board {
  return { chances: chances.slice(), top };
}

export function addBoard(total: Board, part: Board, weight: number): void {
  const into = total.chances;
  const from = part.chances;
  for (let at = part.top; at >= 0; at--) into[at] += from[at] * weight;
  if (part.top > total.top) total.top = part.top;
}

/** Moves `chance` up from `at` by one wound's damage, of which no more than `room` counts. */
function land(
  chances: Chances,
  at: number,
  lanes: number,
  room: number,
  chance: number,
  damage: DamageOdds,
): void {
  let last = damage.highest;
  if (last >= room) {
    chances[at + room * lanes] += chance * damage.atLeast[room];
    last = room - 1;
  }
  for (let amount = damage.lowest, each = damage.chances; amount <= last; amount++) {
    chances[at + amount * lanes] += chance * each[amount];
  }
}

function landMortal(
  chances: Chances,
  at: number,
  { lanes, offsets, limit }: Layout,
  chance: number,
  damage: DamageOdds,
): void {
  const offset = at % offsets;
  const room = limit - Math.floor(at / lanes);
  for (let amount = damage.lowest; amount <= damage.highest; amount++) {
    if (amount >= room) {
      chances[at + room * lanes] += chance * damage.atLeast[amount];
      return;
    }
    const shift = ((offset + amount) % offsets) - offset;
    chances[at + amount * lanes + shift] += chance * damage.chances[amount];
  }
}

/**
 * Resolves one die that has the given chances of ending as a failed save, as a Devastating wound
 * and as nothing. Where the three add up to less than 1, the board is scaled down to match.
 */
export function strike(
  board: Board,
  layout: Layout,
  { damage, save }: Volley,
  failed: number,
  devastating: number,
  harmless: number,
): void {
  const { chances } = board;
  const { lanes, offsets, perModel, rooms } = layout;
  const { lowest, highest } = damage;
  const mortal = layout.defersMortals ? devastating : 0;
  const unsaveable = devastating - mortal;
  const normal = failed + unsaveable;
  const { rerollable } = save;

  for (let at = board.top; at >= 0; at--) {
    const chance = chances[at];
    if (chance === 0) continue;
    chances[at] = chance * harmless;
    const room = rooms[at];

    if (rerollable && at % lanes < offsets) {
      chances[at + offsets] += chance * failed * (1 - save.fails);
      land(chances, at + offsets, lanes, room, chance * failed * save.fails, damage);
      if (unsaveable > 0) land(chances, at, lanes, room, chance * unsaveable, damage);
    } else if (lowest === highest) {
      // Most weapons have flat damage, and on an interpreter the call costs more than the work.
      chances[at + (highest < room ? highest : room) * lanes] += chance * normal;
    } else {
      land(chances, at, lanes, room, chance * normal, damage);
    }
    if (mortal > 0) landMortal(chances, at, layout, chance * mortal, damage);
  }
  const step = mortal > 0 || highest < perModel ? highest : perModel;
  const top = board.top - (board.top % lanes) + (step + 1) * lanes - 1;
  board.top = top < chances.length ? top : chances.length - 1;
}
