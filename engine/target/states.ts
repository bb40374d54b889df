// What a state of the target means. See target.ts for how one is numbered.
import { meanOf } from "../maths/chances";
import type { Line } from "./lines";
import { type Target, type Track, NO_PICK } from "./target";

export function squadPosition({ split, squadEnd }: Target, state: number): number {
  return split ? state % (squadEnd + 1) : state < squadEnd ? state : squadEnd;
}

export function characterPosition({ split, squadEnd }: Target, state: number): number {
  if (split) return squadEnd + Math.floor(state / (squadEnd + 1));
  return state > squadEnd ? state : squadEnd;
}

export function isDead({ size }: Target, state: number): boolean {
  return state === size - 1;
}

export function woundsLostAt(target: Target, state: number): number {
  if (!target.split) return state;
  return squadPosition(target, state) + characterPosition(target, state) - target.squadEnd;
}

export function modelsAliveAt(target: Target, state: number): number {
  const { aliveAt } = target;
  if (!target.split) return aliveAt[state];
  const others = aliveAt[squadPosition(target, state)] - aliveAt[target.squadEnd];
  return others + aliveAt[characterPosition(target, state)];
}

export function woundsLeftIn(target: Target, state: number, line: Line): number {
  const left = line.end - (line.character ? characterPosition : squadPosition)(target, state);
  return left < 0 ? 0 : left > line.wounds ? line.wounds : left;
}

/** The line of the first living character, where a Precision weapon would pass over others. */
export function pickAt(target: Target, state: number): number {
  if (!target.split) return NO_PICK;
  const position = characterPosition(target, state);
  const passesOver = position < target.pool && squadPosition(target, state) < target.squadEnd;
  return passesOver ? target.order.lineAt[position] : NO_PICK;
}

/** The position that takes the next wound. */
export function positionAt(target: Target, state: number, pick: number): number {
  if (!target.split) return state;
  const others = squadPosition(target, state);
  const characters = characterPosition(target, state);
  const picked = pick !== NO_PICK && characters < target.lines[pick].end;
  return picked || others === target.squadEnd ? characters : others;
}

export function lineAt(target: Target, state: number, pick: number): number {
  return target.order.lineAt[positionAt(target, state, pick)];
}

/** The line whose `toughness` the unit has. */
export function toughestAt(target: Target, state: number): number {
  const { lines, order, pool } = target;
  const first = order.lineAt[positionAt(target, state, NO_PICK)];
  if (!lines[first].retinueOnly) return first;
  const position = characterPosition(target, state);
  const character = order.lineAt[position];
  return position < pool && lines[character].toughness > lines[first].toughness ? character : first;
}

export function strideOf(target: Target, line: number): number {
  return target.split && target.lines[line].character ? target.squadEnd + 1 : 1;
}

/** The lines that wounds can go to from this state, in order. */
export function linesAhead(target: Target, state: number, pick: number): number[] {
  const ahead = pick === NO_PICK ? [] : [pick];
  const last = target.lines.length - 1;
  for (let line = 0; line <= last; line++) {
    if (line !== pick && woundsLeftIn(target, state, target.lines[line]) > 0) ahead.push(line);
  }
  // Dice that are rolled after the unit is dead meet the last line.
  if (ahead[ahead.length - 1] !== last) ahead.push(last);
  return ahead;
}

function splitTrack(target: Target, pick: number): Track {
  const { order, lines, pool, squadEnd, size } = target;
  const lineAt = new Array<number>(size);
  const roomAt = new Array<number>(size);
  const pickEnd = pick === NO_PICK ? 0 : lines[pick].end;
  // As `positionAt` for each state in turn.
  for (let characters = squadEnd, state = 0; characters <= pool; characters++) {
    for (let others = 0; others <= squadEnd; others++) {
      const position = characters < pickEnd || others === squadEnd ? characters : others;
      lineAt[state] = order.lineAt[position];
      roomAt[state++] = order.roomAt[position];
    }
  }
  return { lineAt, roomAt, strides: lines.map((_, line) => strideOf(target, line)) };
}

export function trackOf(target: Target, pick: number): Track {
  if (!target.split) return target.order;
  return ((target.tracks ??= [])[pick + 1] ??= splitTrack(target, pick));
}

/** The wounds lost by each listed line, casualties from before the attack included. */
export function woundsLostByLine(target: Target, state: number): number[] {
  const lost = target.woundsLost.slice();
  for (const line of target.lines)
    lost[line.listed] += line.wounds - woundsLeftIn(target, state, line);
  return lost;
}

/** The mean wounds lost since `from`. `chances` are by state, counted from there. */
export function meanWoundsLost(target: Target, chances: number[], from: number): number {
  if (!target.split) return meanOf(chances, target.pool - from);
  const before = woundsLostAt(target, from);
  return chances.reduce(
    (sum, chance, step) =>
      chance ? sum + chance * (woundsLostAt(target, from + step) - before) : sum,
    0,
  );
}
