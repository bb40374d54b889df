// One random play-through of an attacker, for matchups too large to solve.
import { NO_SAVE } from "../models/limits";
import { type Matchup, mayRerollSave, rerolledRoll } from "./matchup";
import { drawAmount, drawBinomial, drawCounts, drawTotal } from "./random";
import type { DamageOdds } from "./rules/damage";
import { amountOf } from "./rules/dice";
import type { Mortals } from "./rules/mortals";
import { chanceToFail } from "./rules/save";
import { drawWounds } from "./sampleRolls";
import { lineAt, positionAt, strideOf } from "./states";
import type { Tally } from "./tally";
import { NO_PICK, type Target } from "./target";
import type { Rng, StageMeans } from "./types";
import { type Volley, deferredOf, openingOf } from "./volley";

const FACES = [0, 1 / 6, 1 / 6, 1 / 6, 1 / 6, 1 / 6, 1 / 6];

interface Play {
  target: Target;
  rng: Rng;
  state: number;
  pick: number;
  saveReroll: boolean;
  damageReroll: boolean;
}

function isDead({ state, target }: Play): boolean {
  return state === target.size - 1;
}

/** One damage roll while the command point is still held for it. */
function drawHeld(play: Play, damage: DamageOdds): number {
  if (play.rng() >= damage.lowRoll)
    return drawAmount(damage.kept.chances, play.rng, 1 - damage.lowRoll);
  play.damageReroll = false;
  return drawAmount(damage.chances, play.rng);
}

/** Deals `count` wounds to the line at `position`, and gives the position after them. */
function hurtModels(
  { target, rng }: Play,
  position: number,
  count: number,
  damage: DamageOdds,
  stages: StageMeans,
): number {
  const { atLeast, highest } = damage;
  const { roomAt } = target.order;
  const harmful = drawBinomial(count, atLeast[1], rng);
  if (highest === 1) {
    stages.damage += harmful;
    return position + harmful;
  }
  let at = position;
  let total = 0;
  for (let left = harmful; left > 0; left--) {
    const drawn = rng() * atLeast[1];
    let amount = damage.lowest;
    while (amount < highest && drawn < atLeast[amount + 1]) amount++;
    total += amount;
    at += amount < roomAt[at] ? amount : roomAt[at];
  }
  stages.damage += total;
  return at;
}

/** Deals up to `count` unsaved wounds while one line stays current. Gives how many it dealt. */
function hurtLine(
  play: Play,
  count: number,
  line: number,
  damage: DamageOdds,
  stages: StageMeans,
): number {
  const { target, pick } = play;
  const { lineAt: lines, roomAt } = target.order;
  const { end, perModel } = target.lines[line];
  const stride = strideOf(target, line);
  let left = count;
  while (left > 0) {
    const position = positionAt(target, play.state, pick);
    if (lines[position] !== line) break;
    if (play.damageReroll) {
      const amount = drawHeld(play, damage);
      stages.damage += amount;
      play.state += Math.min(amount, roomAt[position]) * stride;
      left--;
    } else if (position === target.pool) {
      stages.damage += left * damage.mean;
      left = 0;
    } else {
      // The line can't die before the last of this many.
      const batch = Math.min(
        left,
        Math.ceil((end - position) / Math.min(damage.highest, perModel)),
      );
      play.state += (hurtModels(play, position, batch, damage, stages) - position) * stride;
      left -= batch;
    }
  }
  stages.unsaved += count - left;
  return count - left;
}

/** Mortal wounds carry over. Gives how many got past Feel No Pain. */
function dealMortals(play: Play, count: number, past: number[]): number {
  const { target, rng } = play;
  let dealt = 0;
  for (let left = count; left > 0;) {
    const position = positionAt(target, play.state, NO_PICK);
    const line = target.order.lineAt[position];
    const dead = isDead(play);
    // This many can't get beyond the line.
    const batch = dead ? left : Math.min(left, target.lines[line].end - position);
    const through = drawBinomial(batch, past[line], rng);
    if (!dead) play.state += through * strideOf(target, line);
    dealt += through;
    left -= batch;
  }
  return dealt;
}

function rollLowestFirst(
  play: Play,
  dice: number,
  { defences }: Volley,
  rerolls: boolean,
  stages: StageMeans,
): void {
  const { target, pick, rng } = play;
  const showing = drawCounts(FACES, dice, Infinity, rng);
  const lowest = showing.findIndex((count) => count > 0);
  const needs = defences[lineAt(target, play.state, pick)].saveOn;
  if (rerolls && lowest > 0 && lowest < needs && needs < NO_SAVE) {
    const face = drawAmount(FACES, rng);
    showing[lowest]--;
    showing[face] = (showing[face] ?? 0) + 1;
    play.saveReroll = false;
  }
  for (let face = 1; face < showing.length; face++) {
    for (let left = showing[face] ?? 0; left > 0;) {
      const line = lineAt(target, play.state, pick);
      if (face >= defences[line].saveOn) return;
      left -= hurtLine(play, left, line, defences[line].damage, stages);
    }
  }
}

function rollOneAtATime(
  play: Play,
  dice: number,
  { defences }: Volley,
  rerolls: boolean,
  stages: StageMeans,
): void {
  const { target, pick, rng } = play;
  for (let left = dice; left > 0;) {
    const position = positionAt(target, play.state, pick);
    const line = target.order.lineAt[position];
    const { saveOn, damage } = defences[line];
    const fails = chanceToFail(saveOn);
    const mayReroll = rerolls && play.saveReroll && saveOn < NO_SAVE;
    // These dice all meet this line, even if each fails.
    const toKill = Math.ceil((target.lines[line].end - position) / damage.highest) || left;
    const batch = mayReroll ? 1 : Math.min(left, toKill);
    let failed = drawBinomial(batch, fails, rng);
    if (mayReroll && failed > 0) {
      play.saveReroll = false;
      failed = drawBinomial(1, fails, rng);
    }
    hurtLine(play, failed, line, damage, stages);
    left -= batch;
  }
}

function drawMortals({ dice, on, each, most }: Mortals, rng: Rng): number {
  const { least, chances } = amountOf(each);
  const successes = drawBinomial(dice, (7 - on) / 6, rng);
  return Math.min(most, successes * least + drawTotal(chances, successes, rng));
}

/** Gives what deals the weapon's Devastating damage, if that must wait. */
function playVolley(
  play: Play,
  matchup: Matchup,
  volley: Volley,
  metAt: number,
  stages: StageMeans,
): (() => void) | null {
  const { target, rng } = play;
  const opening = openingOf(volley, play.state, metAt);
  const roll = rerolledRoll(matchup, volley);
  const { saveable, devastating } = drawWounds(volley, opening, roll, stages, rng);
  play.pick = opening.pick;
  play.damageReroll = roll === "damage" && volley.defences[0].damage.lowRoll > 0;
  const rollSaves = volley.scene.ruleset.sortsSaves ? rollLowestFirst : rollOneAtATime;
  rollSaves(play, saveable, volley, play.saveReroll && mayRerollSave(matchup, volley), stages);

  if (!matchup.defersMortals || devastating === 0) {
    for (let left = devastating; left > 0;) {
      const line = lineAt(target, play.state, play.pick);
      left -= hurtLine(play, left, line, volley.defences[line].devastating, stages);
    }
    return null;
  }
  const { damage, past } = deferredOf(volley);
  let left = devastating;
  let waiting = 0;
  for (; left > 0 && play.damageReroll; left--) waiting += drawHeld(play, damage);
  stages.unsaved += devastating;
  return () => {
    waiting += isDead(play)
      ? Math.floor(left * damage.mean + rng())
      : drawTotal(damage.chances, left, rng);
    stages.damage += dealMortals(play, waiting, past);
  };
}

/** Gives the state that the attack leaves, and adds its dice to `tally`. */
export function sampleAttack(matchup: Matchup, state: number, tally: Tally, rng: Rng): number {
  const { scene, waves, saveReroll } = matchup;
  const play: Play = {
    target: scene.target,
    rng,
    state,
    pick: NO_PICK,
    saveReroll,
    damageReroll: false,
  };
  const past = matchup.mortalsPast;
  for (const { mortals, volleys } of waves) {
    for (const each of mortals) {
      tally.mortals[matchup.mortals.indexOf(each)] += dealMortals(
        play,
        drawMortals(each, rng),
        past,
      );
    }
    const metAt = play.state;
    const waiting = volleys.map((volley) =>
      playVolley(play, matchup, volley, metAt, tally.weapons[matchup.volleys.indexOf(volley)]),
    );
    for (const deal of waiting) deal?.();
  }
  return play.state;
}
