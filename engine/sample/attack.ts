// One random play-through of an attacker, for matchups too large to solve.
import { NO_SAVE } from "../../models/limits";
import { drawAmount, drawBinomial, drawCounts, drawTotal, drawTrialsUntil } from "../maths/random";
import type { Tally } from "../results/tally";
import { chanceToFail } from "../rules/save";
import { type Matchup, mayRerollSave, rerolledRoll } from "../setup/matchup";
import { type Volley, deferredOf, openingOf } from "../setup/volley";
import { isDead, lineAt } from "../target/states";
import { NO_PICK } from "../target/target";
import type { Rng, StageMeans } from "../types";
import { type Play, dealMortals, drawHeld, hurtLine } from "./damage";
import { drawMortals, drawWounds } from "./rolls";

const FACES = [0, 1 / 6, 1 / 6, 1 / 6, 1 / 6, 1 / 6, 1 / 6];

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
    const line = lineAt(target, play.state, pick);
    const { saveOn, damage } = defences[line];
    const fails = chanceToFail(saveOn);
    const failed = drawBinomial(left, fails, rng);
    if (failed === 0) return;
    if (rerolls && play.saveReroll && saveOn < NO_SAVE) {
      play.saveReroll = false;
      hurtLine(play, drawBinomial(1, fails, rng), line, damage, stages);
      left -= drawTrialsUntil(1, failed, left, rng);
      continue;
    }
    const dealt = hurtLine(play, failed, line, damage, stages);
    if (lineAt(target, play.state, pick) === line) return;
    // The dice after the one that slew this line are rolled anew, against the next.
    left -= drawTrialsUntil(dealt, failed, left, rng);
  }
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
    waiting += isDead(target, play.state)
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
