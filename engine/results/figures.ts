// Every result is built here, from the target's changes of state and the attackers' dice.
import { ROUNDING, meanOf, zeros } from "../maths/chances";
import { modelsAliveAt, woundsLostAt } from "../target/states";
import type { Target } from "../target/target";
import type { AttackerInput, Chances, Figures } from "../types";
import { type Moves, addMove, lossesByLine, noMoves } from "./lineLosses";
import type { Rolled } from "./rolled";

/** Chances, or counts of iterations. */
export interface Losses {
  target: Target;
  damage: Chances;
  slain: Chances;
  wipes: number;
  /** Where there are several stat lines. */
  moves: Moves | null;
}

/** `most` is the wounds that the lists start with room for. */
export function noLosses(target: Target, most: number): Losses {
  const { aliveAt } = target;
  return {
    target,
    damage: zeros(most + 1),
    slain: zeros(aliveAt[0] - aliveAt[most] + 1),
    wipes: 0,
    moves: target.woundsLost.length > 1 ? noMoves(target) : null,
  };
}

export function addLoss(losses: Losses, from: number, to: number, weight: number): void {
  const { target, damage, slain, moves } = losses;
  const { split, aliveAt } = target;
  const wounds = split ? woundsLostAt(target, to) - woundsLostAt(target, from) : to - from;
  const models = split
    ? modelsAliveAt(target, from) - modelsAliveAt(target, to)
    : aliveAt[from] - aliveAt[to];
  while (damage.length <= wounds) damage.push(0);
  while (slain.length <= models) slain.push(0);
  damage[wounds] += weight;
  slain[models] += weight;
  if (to === target.size - 1 && to > from) losses.wipes += weight;
  if (moves) addMove(moves, target, from, to, weight);
}

/** Adds the moves from one state, with `weights` by how far each moves it. */
export function addLosses(losses: Losses, from: number, weights: Chances, count: number): void {
  const { target, damage, slain } = losses;
  if (losses.moves) {
    for (let step = 0; step < count; step++)
      if (weights[step] > 0) addLoss(losses, from, from + step, weights[step]);
    return;
  }
  const { aliveAt, pool } = target;
  const alive = aliveAt[from];
  while (damage.length < count) damage.push(0);
  while (slain.length <= alive - aliveAt[from + count - 1]) slain.push(0);
  for (let step = 0; step < count; step++) {
    const weight = weights[step];
    if (weight === 0) continue;
    damage[step] += weight;
    slain[alive - aliveAt[from + step]] += weight;
  }
  if (count > 1 && from + count > pool) losses.wipes += weights[count - 1];
}

function addAll(total: number[], part: number[]): void {
  part.forEach((weight, at) => (total[at] = (total[at] ?? 0) + weight));
}

export function joinLosses(total: Losses, { damage, slain, wipes, moves }: Losses): void {
  addAll(total.damage, damage);
  addAll(total.slain, slain);
  total.wipes += wipes;
  if (!total.moves || !moves) return;
  addAll(total.moves.squad, moves.squad);
  addAll(total.moves.characters, moves.characters);
}

/** From the first state to each up to `high`, with `weights` by state. */
export function lossesFromFresh(target: Target, weights: Chances, high: number): Losses {
  const { aliveAt, pool, woundsLost } = target;
  if (woundsLost.length === 1 && aliveAt[0] === 1) {
    // Most real units are one model, which is slain only with its last wound.
    const wipes = high === pool ? weights[high] : 0;
    const slain = high === pool ? [Math.max(0, 1 - wipes), wipes] : [1];
    return { target, damage: weights.slice(0, high + 1), slain, wipes, moves: null };
  }
  const losses = noLosses(target, woundsLostAt(target, high));
  addLosses(losses, 0, weights, high + 1);
  return losses;
}

/** Null if any attacker has no points. */
export function pointsOf(attackers: readonly AttackerInput[]): number | null {
  let sum = 0;
  for (let at = 0; at < attackers.length; at++) {
    const { points } = attackers[at];
    if (typeof points !== "number") return null;
    sum += points;
  }
  return sum;
}

/** What a result is built from, besides the losses. */
export interface Context {
  /** What the losses add up to: 1, or the iterations. */
  whole: number;
  rolled: Rolled;
  points: number | null;
  /** Whether some roll of the dice could leave the unit dead. */
  reachesEnd: boolean;
  /** The mean wounds removed with as little noise as the dice have, to tell overkill. */
  removed?: number;
}

export function figuresOf(
  losses: Losses,
  { whole, rolled, points, reachesEnd, removed }: Context,
): Figures {
  const { target, wipes, moves } = losses;
  const wounds = meanOf(losses.damage) / whole;
  const slain = meanOf(losses.slain) / whole;
  const { pointsEach, perModel } = target.lines[0];
  const priced = pointsEach !== null;
  const byLine = moves && lossesByLine(moves, target, whole);
  const slainPoints = byLine ? byLine.slainPoints : (pointsEach ?? 0) * slain;
  const woundPoints = byLine ? byLine.woundPoints : ((pointsEach ?? 0) * wounds) / perModel;
  const wasted = rolled.stageMeans.damage - (removed ?? wounds);
  const figures: Figures = {
    meanDamage: wounds,
    meanSlain: slain,
    wipeChance: wipes < whole ? wipes / whole : 1,
    canWipe: wipes > 0 || (reachesEnd && target.pool > 0),
    roi: priced && points ? (100 * slainPoints) / points : null,
    woundRoi: priced && points ? (100 * woundPoints) / points : null,
    woundPoints: priced ? woundPoints : null,
    phase: rolled.phase,
    played: rolled.played,
    stageMeans: rolled.stageMeans,
    weaponStages: rolled.weaponStages,
    mortalDamage: rolled.mortalDamage,
    wastedDamage: wasted > ROUNDING ? wasted : 0,
  };
  if (byLine) figures.groups = byLine.groups;
  return figures;
}
