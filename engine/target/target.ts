// The defending unit as it stands, and the states that an attack can leave it in.
//
// Its wounds are laid end to end in allocation order, and a position counts those lost. A state is
// that position, unless Precision can hurt characters while others live. The target is then split:
// a state is `others' wounds lost + characters' wounds lost × (squadEnd + 1)`.
import type { Situation } from "../../models/simulation";
import type { DefenderInput, GroupInput } from "../types";
import { type Line, linesOf, woundsLostBy } from "./lines";

/** Where the next wound goes, by state. */
export interface Track {
  lineAt: number[];
  /** The wounds left on the model that takes it. */
  roomAt: number[];
  /** By line: how far one wound moves the state. */
  strides: number[];
}

export interface Target {
  defender: DefenderInput;
  /** In allocation order. A dead unit keeps one, for the dice that are still rolled. */
  lines: Line[];
  /** By listed line: the wounds lost before any attacker. */
  woundsLost: number[];
  pool: number;
  /** The position at which only characters are left. */
  squadEnd: number;
  split: boolean;
  /** The number of states; the last is the dead unit. */
  size: number;
  /** By position. */
  order: Track;
  aliveAt: number[];
  /** A split target's tracks, made on first use, by the picked line + 1. */
  tracks: Track[] | null;
  keywordKeys: string[] | null;
}

/** Stands for the line that Precision picks when it picks none. */
export const NO_PICK = -1;

/** `meetsPrecision` is asked only where Precision could change anything. */
export function describeTarget(
  defender: DefenderInput,
  situation: Situation,
  meetsPrecision: () => boolean,
): Target {
  const listed: GroupInput[] = defender.groups?.length
    ? [defender, ...defender.groups]
    : [defender];
  const woundsLost = woundsLostBy(listed, situation.woundsLost?.[defender.id] ?? 0);
  const lines = linesOf(defender, listed, woundsLost);
  let pool = 0;
  let squadEnd = 0;
  for (let at = 0; at < lines.length; at++) {
    const line = lines[at];
    line.end = pool += line.wounds;
    if (!line.character) squadEnd = pool;
  }

  const lineAt = new Array<number>(pool + 1);
  const roomAt = new Array<number>(pool + 1);
  const aliveAt = new Array<number>(pool + 1);
  const strides = new Array<number>(lines.length);
  lineAt[pool] = lines.length - 1;
  roomAt[pool] = aliveAt[pool] = 0;
  // Backwards, as the hurt model of a line is its first.
  for (let at = lines.length - 1, position = pool, alive = 0; at >= 0; at--) {
    const { perModel, wounds } = lines[at];
    strides[at] = 1;
    for (let room = perModel, start = position - wounds; position > start;) {
      if (room === perModel) alive++;
      lineAt[--position] = at;
      roomAt[position] = room = room === perModel ? 1 : room + 1;
      aliveAt[position] = alive;
    }
  }

  const split = squadEnd > 0 && squadEnd < pool && meetsPrecision();
  const size = split ? (squadEnd + 1) * (pool - squadEnd + 1) : pool + 1;
  const order: Track = { lineAt, roomAt, strides };
  return {
    defender,
    lines,
    woundsLost,
    pool,
    squadEnd,
    split,
    size,
    order,
    aliveAt,
    tracks: null,
    keywordKeys: null,
  };
}
