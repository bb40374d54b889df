// One weapon's attack on states that share its opening.
import { NO_SAVE } from "../../models/limits";
import type { AttackReroll } from "../../models/simulation";
import { atLeast } from "../chances";
import { type Matchup, mayRerollSave, rerolledRoll } from "../matchup";
import type { DamageOdds, Harm } from "../rules/damage";
import { chanceToFail } from "../rules/save";
import { linesAhead } from "../states";
import type { Track } from "../target";
import { type Opening, type Volley, deferredOf, mostHits } from "../volley";
import { type Blow, type Outcome, blowOf } from "./blow";
import { type Board, addBoard, emptyBoard } from "./board";
import { type Counts, NEGLIGIBLE, addCounts } from "./counts";
import { type Lanes, inEachLane, madeWhole } from "./lanes";
import { countUnsaved, devastatingShare, runLength } from "./rolls";
import { type Saves, lowestFirst, oneAtATime } from "./saves";
import { chancy, strike, strikeRun } from "./strike";

type Roll = AttackReroll["roll"] | null;

const ONE_LINE = [0];

/** The lines that the weapon can get to, in order. */
function linesInPlay(lanes: Lanes, volley: Volley, opening: Opening, state: number): number[] {
  const { target } = volley.scene;
  const ahead = linesAhead(target, state, opening.pick);
  const top = Math.max(lanes.spent.high, lanes.ready?.high ?? 0);
  if (target.split || top >= target.size) return ahead;
  const most = top + mostHits(volley, opening.blastGroups) * volley.defences[0].damage.highest;
  return ahead.filter((line) => target.lines[line].end - target.lines[line].wounds <= most);
}

function devastatingBlow({ track, defences }: Saves, deferred: DamageOdds | null): Blow {
  if (!deferred) {
    const outcomes = defences.map(({ devastating }): Outcome => [devastating, 1, 0]);
    return blowOf(outcomes, (board, harms) => strike(board, track, harms));
  }
  const nothing = defences.map(() => chancy(deferred, 0, 0));
  return blowOf([[deferred, 1, 0]], (board, [harm]) => strike(board, track, nothing, harm));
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

/** How the lines in play differ against the weapon. */
interface Spread {
  lines: number[];
  best: number;
  worst: number;
  /** Whether a line has a worse save than one before it. */
  worsens: boolean;
  /** Whether a Devastating wound does other damage than a failed save. */
  differs: boolean;
}

function spreadOf(lines: number[], { defences }: Volley): Spread {
  const first = defences[lines[0]].saveOn;
  const spread = { lines, best: first, worst: first, worsens: false, differs: false };
  for (let at = 0; at < lines.length; at++) {
    const { saveOn, damage, devastating } = defences[lines[at]];
    if (saveOn > spread.best) spread.worsens = true;
    if (saveOn < spread.best) spread.best = saveOn;
    if (saveOn > spread.worst) spread.worst = saveOn;
    if (devastating !== damage) spread.differs = true;
  }
  return spread;
}

/** One weapon from one opening. */
interface Attack {
  volley: Volley;
  opening: Opening;
  track: Track;
  spread: Spread;
  roll: Roll;
}

/** Dice that all do the same when they get through are one run. Sorted ones stop at a pass. */
function playRun(
  lanes: Lanes,
  { volley, opening, track, spread: { lines, worst }, roll }: Attack,
): Lanes {
  const { defences, scene } = volley;

  const longest = runLength(volley, opening, worst, roll);
  const lengths = [longest];
  const harms: Harm[] = [defences[0].damage];
  for (let line = 0; defences.length > 1 && line < defences.length; line++) {
    const { damage, saveOn } = defences[line];
    lengths[line] = longest;
    harms[line] = damage;
    if (saveOn >= worst || !lines.includes(line)) continue;
    const fails = (saveOn - 1) / (worst - 1);
    if (!scene.ruleset.sortsSaves) harms[line] = chancy(damage, fails, 1 - fails);
    else lengths[line] = runLength(volley, opening, saveOn, roll);
  }
  const { spent, ready, chance } = lanes;
  return {
    spent: strikeRun(spent, track, harms, lengths),
    ready: ready && strikeRun(ready, track, harms, lengths),
    chance,
  };
}

interface Complications {
  sorts: boolean;
  rerolls: boolean;
  /** Whether a command point is held for a damage roll. */
  holds: boolean;
  /** The damage of a Devastating wound, if it must wait. */
  deferred: DamageOdds | null;
}

function playInFull(
  lanes: Lanes,
  { volley, opening, track, spread, roll }: Attack,
  { sorts, rerolls, holds, deferred }: Complications,
): Lanes {
  const { defences, rules } = volley;
  const { lines, best, worst, differs } = spread;
  const orderMatters = deferred ? holds : differs || best < worst;
  // Lethal Hits are never Devastating, so with them the dice are not all alike.
  const apart =
    rules.devastatingWounds && (orderMatters || (opening.lethal && (rerolls || deferred !== null)));
  const counts = countUnsaved(volley, opening, chanceToFail(worst), apart, roll);
  const saves: Saves = {
    track,
    defences,
    needs: [...new Set(lines.map((line) => defences[line].saveOn))].sort(),
    current: defences[opening.line].saveOn,
    dice: atLeast(counts.reduce((total, row) => addCounts(total, [row], 1), [[0]])[0]),
    devastating: apart ? 0 : devastatingShare(volley, opening, chanceToFail(worst)),
    deferred,
  };
  const resolve = sorts ? lowestFirst : oneAtATime;
  const devastate = apart ? devastatingBlow(saves, deferred) : null;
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

/** `state` stands for those on the boards, which are used up. */
export function playWeapon(
  lanes: Lanes,
  matchup: Matchup,
  volley: Volley,
  opening: Opening,
  state: number,
  track: Track,
): Lanes {
  const { defences } = volley;
  const spread = spreadOf(
    defences.length === 1 ? ONE_LINE : linesInPlay(lanes, volley, opening, state),
    volley,
  );
  const { best, worst } = spread;
  const sorts = best < worst && volley.scene.ruleset.sortsSaves;
  const rerolls =
    lanes.ready !== null &&
    mayRerollSave(matchup, volley) &&
    (sorts ? defences[opening.line].saveOn : best) < NO_SAVE;
  const roll = matchup.attackReroll && rerolledRoll(matchup, volley);
  const holds = roll === "damage" && defences[0].damage.lowRoll > 0;
  const attack = { volley, opening, track, spread, roll };
  const { devastatingWounds } = volley.rules;
  const deferred = devastatingWounds && matchup.defersMortals ? deferredOf(volley).damage : null;
  const distinct = devastatingWounds && (deferred !== null || spread.differs || best < worst);
  return distinct || rerolls || holds || (sorts && spread.worsens)
    ? madeWhole(playInFull(lanes, attack, { sorts, rerolls, holds, deferred }))
    : playRun(lanes, attack);
}
