// One attacker, solved: from the chances of the target's states before it to those after.
import { atLeast } from "../maths/chances";
import { type Tally, addRolls, noTally } from "../results/tally";
import { blastGroups } from "../rules/attacks";
import { damageOf } from "../rules/damage";
import type { Mortals } from "../rules/mortals";
import type { Matchup } from "../setup/matchup";
import { type Volley, openingOf } from "../setup/volley";
import { modelsAliveAt, toughestAt, trackOf } from "../target/states";
import { NO_PICK } from "../target/target";
import type { Task } from "../types";
import { type Board, MOST_STATES, addBoard, boardAt, emptyBoard, takeTotals } from "./board";
import { type Lanes, type Subset, collect, joined, splitByKey } from "./lanes";
import { countMortals, runLength } from "./rolls";
import { strikeRun } from "./strike";
import { playVolleys } from "./volleys";
import { PAUSE_AFTER, WORK_LIMIT, beginWork, isPauseDue, nullIfTooLarge, pause } from "./work";

export interface Activation {
  board: Board;
  tally: Tally;
}

function playMortals(lanes: Lanes, matchup: Matchup, mortals: Mortals, tally: Tally): void {
  const track = trackOf(matchup.scene.target, NO_PICK);
  const damages = matchup.mortalsPast.map((past) => damageOf([1 - past, past], 1));
  const length = atLeast(countMortals(mortals));
  const lengths = damages.map(() => length);
  strikeRun(lanes.spent, track, damages, lengths);
  if (lanes.ready) strikeRun(lanes.ready, track, damages, lengths);
  const totals = { unsaved: 0, damage: 0 };
  collect(lanes, totals);
  tally.mortals[matchup.mortals.indexOf(mortals)] += totals.damage;
}

function waveSetsToughness({ scene: { target, ruleset } }: Matchup): boolean {
  return target.lines.length > 1 && !ruleset.toughnessPerWeapon && !ruleset.ordersByPhase;
}

/** States that set another Blast count or toughness for the whole wave are played apart. */
function splitByStart(lanes: Lanes, matchup: Matchup, volleys: Volley[]): Subset[] {
  const { target } = matchup.scene;
  const hasBlast = volleys.some(({ attacks }) => attacks.perBlastGroup > 0);
  const setsToughness = waveSetsToughness(matchup);
  return splitByKey(lanes, (state) => {
    const groups = hasBlast ? blastGroups(modelsAliveAt(target, state)) : 0;
    const toughness = setsToughness ? target.lines[toughestAt(target, state)].toughness : 0;
    return groups + toughness * target.size;
  });
}

/** It uses up `start`, whose states must all suit this variant of the matchup. Null when it is too large to solve. */
export function* activate(
  matchup: Matchup,
  start: Board,
  limit = WORK_LIMIT,
): Task<Activation | null> {
  const { scene, waves } = matchup;
  // Weapons that were chosen by a guess would give no exact answer.
  if (start.size > MOST_STATES || scene.trialWork < 0) return null;
  const tally = noTally(matchup);
  let lanes: Lanes = matchup.saveReroll
    ? { spent: emptyBoard(start.size), ready: start, chance: 1 }
    : { spent: start, ready: null, chance: 1 };

  beginWork(limit);
  try {
    for (let wave = 0; wave < waves.length; wave++) {
      const { mortals, volleys } = waves[wave];
      for (let at = 0; at < mortals.length; at++) {
        playMortals(lanes, matchup, mortals[at], tally);
        if (isPauseDue()) yield* pause();
      }
      if (volleys.length === 0) continue;
      if (!matchup.hasBlast && !waveSetsToughness(matchup)) {
        lanes = yield* playVolleys(lanes, matchup, volleys, 0, tally);
        continue;
      }
      const played: Lanes[] = [];
      for (const subset of splitByStart(lanes, matchup, volleys))
        played.push(yield* playVolleys(subset, matchup, volleys, subset.state, tally));
      lanes = played.reduce(joined);
    }
    if (lanes.ready) addBoard(lanes.spent, lanes.ready, 1);
  } catch (error) {
    return nullIfTooLarge(error);
  }
  return { board: lanes.spent, tally };
}

/**
 * `activate` from one state, for a few plain weapons against one stat line; null for anything
 * else. Most pairs are such, and they are a tenth quicker without lanes, waves and pauses.
 */
export function activateAtOnce(matchup: Matchup, state: number): Activation | null {
  const { scene, volleys, mortals, saveReroll, attackReroll, defersMortals } = matchup;
  const { target } = scene;
  if (saveReroll || attackReroll || defersMortals || mortals.length > 0) return null;
  if (target.lines.length > 1 || recountsBlast(matchup) || scene.trialWork < 0) return null;
  const board = boardAt(state, target);
  const tally = noTally(matchup);
  beginWork(PAUSE_AFTER);
  try {
    for (let at = 0; at < volleys.length; at++) {
      const volley = volleys[at];
      const { damage, devastating, saveOn } = volley.defences[0];
      if (devastating !== damage) return null;
      const opening = openingOf(volley, state, state);
      const stages = tally.weapons[at];
      addRolls(stages, matchup, volley, opening, 1);
      strikeRun(board, target.order, [damage], [runLength(volley, opening, saveOn, null)]);
      takeTotals(board, stages);
    }
  } catch (error) {
    return nullIfTooLarge(error);
  }
  return { board, tally };
}

function recountsBlast({ hasBlast, waves, scene }: Matchup): boolean {
  return hasBlast && waves.length > 1 && scene.ruleset.ordersByPhase;
}

/** From starting states with equal keys, the attacker removes as much, up to the wounds left. */
export function startKey(matchup: Matchup, state: number): number {
  const { scene, hasBlast, overflows } = matchup;
  const { target } = scene;
  if (target.lines.length > 1 || (hasBlast && recountsBlast(matchup))) return state;
  const groups = hasBlast ? blastGroups(target.aliveAt[state]) : 0;
  // A dead unit loses nothing more, so it can share the key of an unhurt model.
  const { perModel } = target.lines[0];
  return groups * perModel + (overflows ? target.order.roomAt[state] % perModel : 0);
}
