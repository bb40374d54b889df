// The defending unit as it stands, and the states that an attack can leave it in.
//
// Its wounds are laid end to end in allocation order, and a position counts those lost. A state is
// that position, unless Precision can hurt characters while others live. The target is then split:
// a state is `others' wounds lost + characters' wounds lost × (squadEnd + 1)`.
import { nameKey } from "../../models/names";
import type { Situation } from "../../models/simulation";
import { zeros } from "../maths/chances";
import type { DefenderInput, GroupInput } from "../types";

/** The living models of one stat line. */
export interface Line {
  /** Its place in the defender's list, where the defender's own is 0. */
  listed: number;
  name: string;
  character: boolean;
  /** The unit's toughness while this line is the first alive. */
  toughness: number;
  save: number;
  invuln: number | null;
  fnp: number | null;
  perModel: number;
  pointsEach: number | null;
  wounds: number;
  /** The position at which it is dead. */
  end: number;
}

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

function woundsOf({ models, woundsPerModel }: GroupInput): number {
  return models * woundsPerModel;
}

function woundsLostBy(listed: GroupInput[], lost: number | number[]): number[] {
  if (lost === 0 && listed.length === 1) return [0];
  if (Array.isArray(lost))
    return listed.map((group, at) => Math.min(lost[at] ?? 0, woundsOf(group)));
  const result = zeros(listed.length);
  let rest = lost;
  for (let characters = 0; characters < 2 && rest > 0; characters++) {
    for (let at = 0; at < listed.length; at++) {
      if (+!!listed[at].character === characters)
        rest -= result[at] = Math.min(rest, woundsOf(listed[at]));
    }
  }
  return result;
}

/** The points of each model in a line that has no points of its own. */
function spreadPoints({ points, models, groups }: DefenderInput): number | null {
  if (typeof points !== "number") return null;
  let rest = points;
  let sharing = models;
  for (let at = 0; groups && at < groups.length; at++) {
    rest -= groups[at].points ?? 0;
    if (typeof groups[at].points !== "number") sharing += groups[at].models;
  }
  return rest > 0 ? rest / sharing : 0;
}

function lineOf(group: GroupInput, listed: number, lost: number, spread: number | null): Line {
  const ownPoints = listed > 0 && spread !== null && group.points;
  return {
    listed,
    name: group.name,
    character: listed > 0 && group.character === true,
    toughness: group.toughness,
    save: group.save,
    invuln: group.invuln ?? null,
    fnp: group.fnp ?? null,
    perModel: group.woundsPerModel,
    pointsEach: typeof ownPoints === "number" ? ownPoints / group.models : spread,
    wounds: woundsOf(group) - lost,
    end: 0,
  };
}

/** The living lines in allocation order, each with the toughness that the unit has at it. */
function allocated(all: Line[]): Line[] {
  const rank = (line: Line): number => 2 * +line.character + +(line.wounds % line.perModel === 0);
  all.sort((a, b) => rank(a) - rank(b) || a.listed - b.listed);
  const lines = all.filter((line) => line.wounds > 0);
  for (let at = lines.length - 2; at >= 0; at--) {
    const [line, next] = [lines[at], lines[at + 1]];
    if (line.character === next.character)
      line.toughness = Math.max(line.toughness, next.toughness);
  }
  return lines.length > 0 ? lines : all.slice(-1);
}

function linesOf(defender: DefenderInput, listed: GroupInput[], woundsLost: number[]): Line[] {
  const spread = spreadPoints(defender);
  if (listed.length === 1) return [lineOf(defender, 0, woundsLost[0], spread)];
  return allocated(listed.map((group, at) => lineOf(group, at, woundsLost[at], spread)));
}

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

export function keywordKeys(target: Target): string[] {
  return (target.keywordKeys ??= target.defender.keywords?.map(nameKey) ?? []);
}
