// The target's stat lines as they stand, in allocation order.
import { zeros } from "../maths/chances";
import type { DefenderInput, GroupInput } from "../types";

/** The living models of one stat line. */
export interface Line {
  /** Its place in the defender's list, where the defender's own is 0. */
  listed: number;
  name: string;
  character: boolean;
  /** The unit's toughness while this line is the first alive, and the listed line that has it. */
  toughness: number;
  toughnessOf: number;
  /** Whether only leaders' retinues are left by then, so that the characters' toughness counts too. */
  retinueOnly: boolean;
  save: number;
  invuln: number | null;
  fnp: number | null;
  perModel: number;
  pointsEach: number | null;
  wounds: number;
  /** The position at which it is dead. */
  end: number;
}

function woundsOf({ models, woundsPerModel }: GroupInput): number {
  return models * woundsPerModel;
}

export function woundsLostBy(listed: GroupInput[], lost: number | number[]): number[] {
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
  const character = listed > 0 && group.character === true;
  return {
    listed,
    name: group.name,
    character,
    toughness: group.toughness,
    toughnessOf: listed,
    retinueOnly: listed > 0 && !character && group.leader === true,
    save: group.save,
    invuln: group.invuln ?? null,
    fnp: group.fnp ?? null,
    perModel: group.woundsPerModel,
    pointsEach: typeof ownPoints === "number" ? ownPoints / group.models : spread,
    wounds: woundsOf(group) - lost,
    end: 0,
  };
}

function rankOf({ listed, character, wounds, perModel }: Line, defender: DefenderInput): number {
  const unhurt = +(wounds % perModel === 0);
  if (character) return listed === defender.precisionAt ? 4 : 5 + unhurt;
  return 2 * unhurt + +(listed !== defender.hitFirst);
}

/** The living lines in allocation order, each with the toughness that the unit has at it. */
function allocated(all: Line[], defender: DefenderInput): Line[] {
  all.sort((a, b) => rankOf(a, defender) - rankOf(b, defender) || a.listed - b.listed);
  const lines = all.filter((line) => line.wounds > 0);
  for (let at = lines.length - 2; at >= 0; at--) {
    const line = lines[at];
    const { character, toughness, toughnessOf, retinueOnly } = lines[at + 1];
    const givesWay =
      line.retinueOnly === retinueOnly ? toughness > line.toughness : line.retinueOnly;
    if (line.character === character && givesWay)
      Object.assign(line, { toughness, toughnessOf, retinueOnly });
  }
  return lines.length > 0 ? lines : all.slice(-1);
}

export function linesOf(
  defender: DefenderInput,
  listed: GroupInput[],
  woundsLost: number[],
): Line[] {
  const spread = spreadPoints(defender);
  if (listed.length === 1) return [lineOf(defender, 0, woundsLost[0], spread)];
  const all = listed.map((group, at) => lineOf(group, at, woundsLost[at], spread));
  return allocated(all, defender);
}
