// The one exact step: from the chances of the target's states, through one attacker, to the next.
import { ROUNDING, atLeast } from "../chances";
import type { Matchup } from "../matchup";
import { blastGroups } from "../rules/attacks";
import { type Mortals, mortalsPast } from "../rules/mortals";
import { lineAt, modelsAliveAt, pickAt, trackOf } from "../states";
import { type Tally, addRolls, noTally } from "../tally";
import { NO_PICK } from "../target";
import type { StageMeans } from "../types";
import { type Volley, deferredOf, openingOf } from "../volley";
import { type Board, MOST_STATES, addBoard, emptyBoard } from "./board";
import { release } from "./deferred";
import { type Lanes, collect, inEachLane, playByKey } from "./lanes";
import { countMortals } from "./rolls";
import { mortalHarms, strikeRun } from "./strike";
import { playWeapon } from "./weapon";
import { giveUp, withinLimit } from "./work";

export interface Step {
  board: Board;
  tally: Tally;
}

/** A weapon's Devastating damage that waits, as its mean. */
interface Waiting {
  stages: StageMeans;
  past: number[];
  mean: number;
}

function playMortals(lanes: Lanes, matchup: Matchup, mortals: Mortals, tally: Tally): Lanes {
  const { scene } = matchup;
  const harms = mortalHarms(mortalsPast(scene));
  const length = atLeast(countMortals(mortals));
  const lengths = harms.map(() => length);
  const after = inEachLane(lanes, (board) =>
    strikeRun(board, trackOf(scene.target, NO_PICK), harms, lengths),
  );
  const totals = { unsaved: 0, damage: 0 };
  collect(after, totals);
  tally.mortals[matchup.mortals.indexOf(mortals)] += totals.damage;
  return after;
}

function releaseAll(lanes: Lanes, { scene }: Matchup, waiting: Waiting[]): Lanes {
  const { past } = waiting[0];
  // Points that wait together must all meet the same Feel No Pain.
  if (
    waiting.some((other) =>
      other.past.some((chance, line) => Math.abs(chance - past[line]) > ROUNDING),
    )
  )
    giveUp();
  const after = inEachLane(lanes, (board) => release(board, scene.target, past));
  const totals = { unsaved: 0, damage: 0 };
  collect(after, totals);
  const whole = waiting.reduce((sum, { mean }) => sum + mean, 0);
  if (whole === 0) return after;
  for (const { stages, mean } of waiting)
    stages.damage -= ((totals.unsaved - totals.damage) * mean) / whole;
  return after;
}

/** `metAt` stands for the states on the boards. */
function playVolleys(
  start: Lanes,
  matchup: Matchup,
  volleys: Volley[],
  metAt: number,
  tally: Tally,
): Lanes {
  const { target } = matchup.scene;
  const groups = blastGroups(modelsAliveAt(target, metAt));
  const waiting: Waiting[] = [];
  let lanes = start;
  for (let at = 0; at < volleys.length; at++) {
    const volley = volleys[at];
    const stages = tally.weapons[matchup.volleys.indexOf(volley)];
    const play = (part: Lanes, state: number): Lanes => {
      const opening = openingOf(volley, state, metAt, groups);
      const criticals = addRolls(stages, matchup, volley, opening, part.chance);
      if (matchup.defersMortals && volley.rules.devastatingWounds) {
        const { damage, past } = deferredOf(volley);
        waiting.push({ stages, past, mean: criticals * damage.mean });
      }
      return playWeapon(part, matchup, volley, opening, state);
    };
    lanes =
      target.lines.length === 1
        ? play(lanes, metAt)
        : playByKey(
            lanes,
            (state) =>
              (target.split ? pickAt(target, state) * target.lines.length : 0) +
              lineAt(target, state, NO_PICK),
            play,
          );
    collect(lanes, stages);
  }
  return waiting.length > 0 ? releaseAll(lanes, matchup, waiting) : lanes;
}

function step(matchup: Matchup, start: Board): Step {
  const {
    scene: { target, ruleset },
    waves,
    hasBlast,
  } = matchup;
  const tally = noTally(matchup);
  const setsToughness = target.lines.length > 1 && !ruleset.toughnessPerWeapon;
  let lanes: Lanes = matchup.saveReroll
    ? { spent: emptyBoard(target.size), ready: start, chance: 1 }
    : { spent: start, ready: null, chance: 1 };

  for (let wave = 0; wave < waves.length; wave++) {
    const { mortals, volleys } = waves[wave];
    for (let at = 0; at < mortals.length; at++)
      lanes = playMortals(lanes, matchup, mortals[at], tally);
    if (volleys.length === 0) continue;
    lanes =
      hasBlast || setsToughness
        ? playByKey(
            lanes,
            (state) =>
              (hasBlast ? blastGroups(modelsAliveAt(target, state)) * target.lines.length : 0) +
              (setsToughness ? lineAt(target, state, NO_PICK) : 0),
            (part, state) => playVolleys(part, matchup, volleys, state, tally),
          )
        : playVolleys(lanes, matchup, volleys, 0, tally);
  }
  if (lanes.ready) addBoard(lanes.spent, lanes.ready, 1);
  return { board: lanes.spent, tally };
}

/** It uses up `start`. Null when it is too large to solve. */
export function stepExactly(matchup: Matchup, start: Board): Step | null {
  return start.size > MOST_STATES ? null : withinLimit(step, matchup, start);
}

/** From starting states with equal keys, the attacker removes as much, up to the wounds left. */
export function startKey(
  { scene: { target, ruleset }, hasBlast, overflows }: Matchup,
  state: number,
): number {
  const recounts = hasBlast && ruleset.ordersByPhase;
  if (target.lines.length > 1 || recounts) return state;
  const groups = hasBlast ? blastGroups(target.aliveAt[state]) : 0;
  return groups * (target.lines[0].perModel + 1) + (overflows ? target.order.roomAt[state] : 0);
}
