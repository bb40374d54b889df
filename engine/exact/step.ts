// The one exact step: from the chances of the target's states, through one attacker, to the next.
import { ROUNDING, atLeast } from "../chances";
import type { Matchup } from "../matchup";
import { blastGroups } from "../rules/attacks";
import type { Mortals } from "../rules/mortals";
import { lineAt, modelsAliveAt, pickAt, trackOf } from "../states";
import { type Tally, addRolls, noTally } from "../tally";
import { NO_PICK } from "../target";
import type { StageMeans } from "../types";
import { type Volley, deferredOf, openingOf } from "../volley";
import { type Board, MOST_STATES, addBoard, emptyBoard } from "./board";
import { type Deferral, deferralFor } from "./deferred";
import { type Lanes, collect, inEachLane, playByKey } from "./lanes";
import { countMortals } from "./rolls";
import { mortalHarms, strikeRun } from "./strike";
import { playWeapon } from "./weapon";
import { WORK_LIMIT, giveUp, withinLimit } from "./work";

export interface Step {
  board: Board;
  tally: Tally;
}

function playMortals(lanes: Lanes, matchup: Matchup, mortals: Mortals, tally: Tally): Lanes {
  const { scene } = matchup;
  const harms = mortalHarms(matchup.mortalsPast);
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

/** What holds for all of a wave's weapons. */
interface Engagement {
  matchup: Matchup;
  tally: Tally;
  /** A state that stands for those in which the wave's weapons started. */
  metAt: number;
  deferral: Deferral | null;
  /** The mean Devastating damage that waits, with the stages of the weapon that did it. */
  waiting: { stages: StageMeans; mean: number }[];
}

function playFrom(
  lanes: Lanes,
  state: number,
  volley: Volley,
  stages: StageMeans,
  { matchup, metAt, deferral, waiting }: Engagement,
): Lanes {
  const opening = openingOf(volley, state, metAt);
  const criticals = addRolls(stages, matchup, volley, opening, lanes.chance);
  if (deferral && volley.rules.devastatingWounds)
    waiting.push({ stages, mean: criticals * deferredOf(volley).damage.mean });
  const track = deferral
    ? deferral.trackOf(opening.pick)
    : trackOf(volley.scene.target, opening.pick);
  return playWeapon(lanes, matchup, volley, opening, state, track);
}

/** States in which different lines are current open differently. */
function playByLine(
  lanes: Lanes,
  volley: Volley,
  stages: StageMeans,
  engagement: Engagement,
): Lanes {
  const { target } = volley.scene;
  const { lineAt: lines } = trackOf(target, NO_PICK);
  return playByKey(
    lanes,
    (state) => (target.split ? pickAt(target, state) * target.lines.length : 0) + lines[state],
    (part, state) => playFrom(part, state, volley, stages, engagement),
  );
}

function playInTurn(start: Lanes, volleys: Volley[], engagement: Engagement): Lanes {
  const { matchup, tally, metAt } = engagement;
  let lanes = start;
  for (let at = 0; at < volleys.length; at++) {
    const volley = volleys[at];
    const stages =
      tally.weapons[volleys === matchup.volleys ? at : matchup.volleys.indexOf(volley)];
    lanes =
      volley.defences.length === 1
        ? playFrom(lanes, metAt, volley, stages, engagement)
        : playByLine(lanes, volley, stages, engagement);
    collect(lanes, stages);
  }
  return lanes;
}

function playDeferring(start: Lanes, volleys: Volley[], engagement: Engagement): Lanes {
  const [past, ...others] = volleys
    .filter(({ rules }) => rules.devastatingWounds)
    .map((volley) => deferredOf(volley).past);
  // Points that wait together must all meet the same Feel No Pain.
  if (
    others.some((other) => other.some((chance, line) => Math.abs(chance - past[line]) > ROUNDING))
  )
    giveUp();
  const deferral = (engagement.deferral = deferralFor(engagement.matchup.scene.target, past));
  const after = inEachLane(
    playInTurn(inEachLane(start, deferral.begin), volleys, engagement),
    deferral.release,
  );

  const totals = { unsaved: 0, damage: 0 };
  collect(after, totals);
  const whole = engagement.waiting.reduce((sum, { mean }) => sum + mean, 0);
  for (const { stages, mean } of engagement.waiting) {
    if (mean > 0) stages.damage -= ((totals.unsaved - totals.damage) * mean) / whole;
  }
  return after;
}

function playVolleys(
  lanes: Lanes,
  matchup: Matchup,
  volleys: Volley[],
  metAt: number,
  tally: Tally,
): Lanes {
  const engagement: Engagement = { matchup, tally, metAt, deferral: null, waiting: [] };
  return (matchup.defersMortals ? playDeferring : playInTurn)(lanes, volleys, engagement);
}

/** States that set another Blast count or toughness for the whole wave are played apart. */
function playByStart(lanes: Lanes, matchup: Matchup, volleys: Volley[], tally: Tally): Lanes {
  const { target, ruleset } = matchup.scene;
  const keyOf = (state: number): number => {
    const groups = matchup.hasBlast ? blastGroups(modelsAliveAt(target, state)) : 0;
    const toughness = ruleset.toughnessPerWeapon
      ? 0
      : target.lines[lineAt(target, state, NO_PICK)].toughness;
    return groups + toughness * target.size;
  };
  return playByKey(lanes, keyOf, (part, state) =>
    playVolleys(part, matchup, volleys, state, tally),
  );
}

function step(matchup: Matchup, start: Board): Step {
  const { scene, waves } = matchup;
  const tally = noTally(matchup);
  const startMatters =
    matchup.hasBlast || (scene.target.lines.length > 1 && !scene.ruleset.toughnessPerWeapon);
  let lanes: Lanes = matchup.saveReroll
    ? { spent: emptyBoard(start.size), ready: start, chance: 1 }
    : { spent: start, ready: null, chance: 1 };

  for (let wave = 0; wave < waves.length; wave++) {
    const { mortals, volleys } = waves[wave];
    for (let at = 0; at < mortals.length; at++)
      lanes = playMortals(lanes, matchup, mortals[at], tally);
    if (volleys.length === 0) continue;
    lanes = startMatters
      ? playByStart(lanes, matchup, volleys, tally)
      : playVolleys(lanes, matchup, volleys, 0, tally);
  }
  if (lanes.ready) addBoard(lanes.spent, lanes.ready, 1);
  return { board: lanes.spent, tally };
}

/** It uses up `start`. Null when it is too large to solve. */
export function stepExactly(matchup: Matchup, start: Board, limit = WORK_LIMIT): Step | null {
  // Weapons that were chosen by a guess would give no exact answer.
  const hopeless = start.size > MOST_STATES || matchup.scene.trialWork < 0;
  return hopeless ? null : withinLimit(limit, step, matchup, start);
}

/** From starting states with equal keys, the attacker removes as much, up to the wounds left. */
export function startKey(
  { scene: { target, ruleset }, hasBlast, overflows }: Matchup,
  state: number,
): number {
  const recounts = hasBlast && ruleset.ordersByPhase;
  if (target.lines.length > 1 || recounts) return state;
  const groups = hasBlast ? blastGroups(target.aliveAt[state]) : 0;
  // A dead unit loses nothing more, so it can share the key of an unhurt model.
  const { perModel } = target.lines[0];
  return groups * perModel + (overflows ? target.order.roomAt[state] % perModel : 0);
}
