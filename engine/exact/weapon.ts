// One weapon's attack on states that share its opening.
import { NO_SAVE } from "../../models/limits";
import { atLeast } from "../chances";
import { type Matchup, mayRerollSave, rerolledRoll } from "../matchup";
import { chanceToFail } from "../rules/save";
import { linesAhead, trackOf } from "../states";
import type { Chances } from "../types";
import { type Opening, type Volley, deferredOf, mostHits } from "../volley";
import { type Blow, type Outcome, blowOf } from "./blow";
import { type Board, addBoard, emptyBoard } from "./board";
import { type Counts, NEGLIGIBLE } from "./counts";
import { defer } from "./deferred";
import { type Lanes, inEachLane } from "./lanes";
import { countUnsaved } from "./rolls";
import { type Saves, lowestFirst, oneAtATime } from "./saves";
import { chancy, strike, strikeRun } from "./strike";

const ONE_LINE = [0];

/** The lines that the weapon can get to, in order. */
function linesInPlay(lanes: Lanes, volley: Volley, opening: Opening, state: number): number[] {
  const { target } = volley.scene;
  if (target.lines.length === 1) return ONE_LINE;
  const ahead = linesAhead(target, state, opening.pick);
  const top = Math.max(lanes.spent.high, lanes.ready?.high ?? 0);
  if (target.split || top >= target.size) return ahead;
  const most = top + mostHits(volley, opening.blastGroups) * volley.defences[0].damage.highest;
  return ahead.filter((line) => target.lines[line].end - target.lines[line].wounds <= most);
}

function devastatingBlow({ defersMortals }: Matchup, volley: Volley, saves: Saves): Blow {
  if (!defersMortals) {
    const outcomes = volley.defences.map(({ devastating }): Outcome => [devastating, 1, 0]);
    return blowOf(outcomes, (board, harms) => strike(board, saves.track, harms));
  }
  const { damage, past } = deferredOf(volley);
  const certain = past.every((chance) => chance === 1);
  return blowOf([[damage, 1, 0]], (board, [harm]) =>
    defer(board, volley.scene.target, harm, certain),
  );
}

/** Weighs the boards by their number of failed saves, and strikes the Devastating wounds. */
function finish(afterSaves: Board[], counts: Counts, devastate: Blow | null): Board {
  const result = emptyBoard(afterSaves[0].size);
  for (let devastating = counts.length - 1; devastating >= 0; devastating--) {
    devastate?.(result);
    const chances = counts[devastating];
    for (let failed = Math.min(chances.length, afterSaves.length) - 1; failed >= 0; failed--) {
      if (chances[failed] >= NEGLIGIBLE) addBoard(result, afterSaves[failed], chances[failed]);
    }
  }
  const { holding } = result;
  result.holding = null;
  if (holding) addBoard(result, holding, 1);
  return result;
}

/** `state` stands for those on the boards, which are used up. */
export function playWeapon(
  lanes: Lanes,
  matchup: Matchup,
  volley: Volley,
  opening: Opening,
  state: number,
): Lanes {
  const { defences, rules, scene } = volley;
  const track = trackOf(scene.target, opening.pick);
  const lines = linesInPlay(lanes, volley, opening, state);
  const current = defences[opening.line].saveOn;
  let best = current;
  let worst = current;
  let worsens = false;
  let differs = matchup.defersMortals;
  for (let at = 0; at < lines.length; at++) {
    const { saveOn, damage, devastating } = defences[lines[at]];
    if (saveOn > best) worsens = true;
    if (saveOn < best) best = saveOn;
    if (saveOn > worst) worst = saveOn;
    if (devastating !== damage) differs = true;
  }

  const sorts = scene.ruleset.sortsSaves && best < worst;
  const rerolls =
    lanes.ready !== null && mayRerollSave(matchup, volley) && (sorts ? current : best) < NO_SAVE;
  const roll = rerolledRoll(matchup, volley);
  const holds = roll === "damage" && defences[0].damage.lowRoll > 0;
  const apart = rules.devastatingWounds && (differs || rerolls || best < worst);
  const counts = countUnsaved(volley, opening, chanceToFail(worst), apart, roll);

  if (!apart && !rerolls && !holds && !(sorts && worsens)) {
    // Every die that gets through is alike, so they are one run. Sorted dice stop at the first pass.
    const longest = atLeast(counts[0]);
    const lengths: Chances[] = [];
    const harms = defences.map(({ damage, saveOn }, line) => {
      const better = saveOn < worst && best < worst && lines.includes(line);
      lengths[line] =
        better && sorts
          ? atLeast(countUnsaved(volley, opening, chanceToFail(saveOn), false, roll)[0])
          : longest;
      const fails = better && !sorts ? (saveOn - 1) / (worst - 1) : 1;
      return chancy(damage, fails, 1 - fails);
    });
    return inEachLane(lanes, (board) => strikeRun(board, track, harms, lengths));
  }

  const needs = [...new Set(lines.map((line) => defences[line].saveOn))].sort();
  const most = counts.reduce((length, row) => Math.max(length, row.length), 0) - 1;
  const saves: Saves = { track, defences, needs, current, most };
  const resolve = sorts ? lowestFirst : oneAtATime;
  const devastate = apart ? devastatingBlow(matchup, volley, saves) : null;
  const start = holds
    ? inEachLane(lanes, (board) => ({ ...emptyBoard(board.size), holding: board }))
    : lanes;
  if (!rerolls)
    return inEachLane(start, (board) =>
      finish(resolve(saves, board, null).spent, counts, devastate),
    );
  const { spent, ready } = resolve(saves, start.spent, start.ready);
  return {
    spent: finish(spent, counts, devastate),
    ready: ready.length > 0 ? finish(ready, counts, devastate) : null,
    chance: lanes.chance,
  };
}
