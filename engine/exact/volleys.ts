// The weapons of one wave in turn, from states that agree on what the wave's start settles.
import { ROUNDING } from "../maths/chances";
import { type Tally, addRolls } from "../results/tally";
import type { Matchup } from "../setup/matchup";
import { type Volley, deferredOf, openingOf } from "../setup/volley";
import { pickAt, toughestAt, trackOf } from "../target/states";
import { NO_PICK } from "../target/target";
import type { StageMeans, Task } from "../types";
import { type Deferral, deferralFor } from "./deferred";
import {
  type Lanes,
  type Subset,
  collect,
  inEachLane,
  joined,
  madeWhole,
  splitByKey,
} from "./lanes";
import { playWeapon } from "./weapon";
import { giveUp, isPauseDue, pause } from "./work";

interface Waiting extends Deferral {
  /** The mean Devastating damage that waits, with the stages of the weapon that did it. */
  shares: { stages: StageMeans; mean: number }[];
}

/** States in which different lines are current can open differently. */
function splitByOpening(lanes: Lanes, volley: Volley, metAt: number): Subset[] {
  if (volley.defences.length === 1) return [{ ...lanes, key: 0, state: metAt }];
  const { target, ruleset } = volley.scene;
  const { lineAt } = trackOf(target, NO_PICK);
  const firstSaveMatters = ruleset.sortsSaves && lanes.ready !== null;
  const keyAt = (state: number): number => {
    const { pick, line, wound, lethal } = openingOf(volley, state, metAt);
    const save = firstSaveMatters ? volley.defences[line].saveOn : 0;
    return ((pick * 8 + save) * 8 + wound.needs) * 2 + +lethal;
  };
  const { lines } = target;
  const keys: number[] = [];
  return splitByKey(lanes, (state) => {
    const pick = volley.precision ? pickAt(target, state) : NO_PICK;
    const line = lineAt[state];
    // Behind a retinue, Precision can slay the character whose toughness the unit has.
    const tougher = lines[line].retinueOnly ? toughestAt(target, state) - line : 0;
    return (keys[(tougher * (lines.length + 1) + pick + 1) * lines.length + line] ??= keyAt(state));
  });
}

/** The places of the first and last weapon between which it matters that Devastating damage waits. */
function waitingSpan({ scene: { target } }: Matchup, volleys: Volley[]): [number, number] | null {
  const first = volleys.findIndex(({ rules }) => rules.devastatingWounds);
  let last = volleys.length - 1;
  // On one stat line, single points of damage remove as much in any order.
  while (target.lines.length === 1 && last >= 0 && volleys[last].defences[0].damage.highest === 1)
    last--;
  return first >= 0 && first <= last && target.pool > 0 ? [first, last] : null;
}

function beginWaiting({ scene }: Matchup, volleys: Volley[]): Waiting {
  const [past, ...others] = volleys
    .filter(({ rules }) => rules.devastatingWounds)
    .map((volley) => deferredOf(volley).past);
  // Points that wait together must all meet the same Feel No Pain.
  if (
    others.some((other) => other.some((chance, line) => Math.abs(chance - past[line]) > ROUNDING))
  )
    giveUp();
  return { ...deferralFor(scene.target, past), shares: [] };
}

function endWaiting(lanes: Lanes, { release, shares }: Waiting): Lanes {
  const after = madeWhole(inEachLane(lanes, release));
  const totals = { unsaved: 0, damage: 0 };
  collect(after, totals);
  const whole = shares.reduce((sum, { mean }) => sum + mean, 0);
  for (const { stages, mean } of shares) {
    if (mean > 0) stages.damage -= ((totals.unsaved - totals.damage) * mean) / whole;
  }
  return after;
}

/** It uses up `start`. `metAt` is a state that stands for those on it. */
export function* playVolleys(
  start: Lanes,
  matchup: Matchup,
  volleys: Volley[],
  metAt: number,
  tally: Tally,
): Task<Lanes> {
  const span = matchup.defersMortals ? waitingSpan(matchup, volleys) : null;
  let waiting: Waiting | null = null;
  let lanes = start;
  for (let at = 0; at < volleys.length; at++) {
    const volley = volleys[at];
    const stages = tally.weapons[matchup.volleys.indexOf(volley)];
    if (at === span?.[0]) waiting = beginWaiting(matchup, volleys);
    const subsets = splitByOpening(lanes, volley, metAt);
    for (let next = 0; next < subsets.length; next++) {
      const subset = subsets[next];
      const opening = openingOf(volley, subset.state, metAt);
      const criticals = addRolls(stages, matchup, volley, opening, subset.chance);
      if (waiting && volley.rules.devastatingWounds)
        waiting.shares.push({ stages, mean: criticals * deferredOf(volley).damage.mean });
      const played = yield* playWeapon(subset, matchup, volley, opening, waiting);
      lanes = next === 0 ? played : joined(lanes, played);
      if (isPauseDue()) yield* pause();
    }
    collect(lanes, stages);
    if (waiting && at === span?.[1]) {
      lanes = endWaiting(lanes, waiting);
      waiting = null;
    }
  }
  return lanes;
}
