// One weapon's attack on states that share its opening.
import { NO_SAVE } from "../../models/limits";
import type { AttackReroll } from "../../models/simulation";
import { atLeast } from "../chances";
import { type Matchup, mayRerollSave, rerolledRoll } from "../matchup";
import type { DamageOdds, Harm } from "../rules/damage";
import { chanceToFail } from "../rules/save";
import { trackOf } from "../states";
import type { Track } from "../target";
import type { Chances, Task } from "../types";
import { type Opening, type Volley, deferredOf } from "../volley";
import { type Blow, type Outcome, blowOf, landingOn } from "./blow";
import { type Board, emptyBoard } from "./board";
import { addCounts } from "./counts";
import type { Deferral } from "./deferred";
import { type Lanes, type Part, inEachLane, madeWhole } from "./lanes";
import { FAINT, mixtureOf, settle } from "./mixture";
import { runLength } from "./rolls";
import { type Saves, oneAtATime } from "./saves";
import { lowestFirst } from "./sortedSaves";
import { type Spread, spreadOf } from "./spread";
import { chancy, strikeRun } from "./strike";
import { isWaiting, strikeRunWaiting, strikeWaiting } from "./strikeWaiting";
import { countThrough } from "./throughput";

type Roll = AttackReroll["roll"] | null;

function devastatingBlow({ track, defences, deferred }: Saves): Blow {
  if (!deferred || !isWaiting(track)) {
    const outcomes = defences.map(({ devastating }): Outcome => [devastating, 1, 0]);
    return blowOf(outcomes, landingOn(track, null));
  }
  const nothing = defences.map(() => chancy(deferred, 0, 0));
  return blowOf([[deferred, 1, 0]], (board, [harm], into) =>
    strikeWaiting(board, track, nothing, harm, into),
  );
}

/** One weapon from one opening. */
interface Attack {
  volley: Volley;
  opening: Opening;
  track: Track;
  spread: Spread;
  roll: Roll;
}

function strikeLane(board: Board, track: Track, harms: Harm[], lengths: Chances[]): void {
  if (isWaiting(track)) strikeRunWaiting(board, track, harms, lengths);
  else strikeRun(board, track, harms, lengths);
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
  strikeLane(lanes.spent, track, harms, lengths);
  if (lanes.ready) strikeLane(lanes.ready, track, harms, lengths);
  return lanes;
}

interface Complications {
  sorts: boolean;
  rerolls: boolean;
  /** Whether a command point is held for a damage roll. */
  holds: boolean;
  /** The damage of a Devastating wound, if it must wait. */
  deferred: DamageOdds | null;
  /** For the first weapon whose damage waits: what joins the boards by their Devastating wounds. */
  begin: ((boards: Board[]) => Board) | null;
}

function* playInFull(
  lanes: Lanes,
  { volley, opening, track, spread, roll }: Attack,
  { sorts, rerolls, holds, deferred, begin }: Complications,
): Task<Lanes> {
  const { defences } = volley;
  const { lines, best, worst, differs } = spread;
  const orderMatters = deferred ? holds || begin !== null : differs || best < worst;
  const { counts, dice } = countThrough(volley, opening, chanceToFail(worst), orderMatters, roll);
  const saves: Saves = {
    track,
    defences,
    needs: [...new Set(lines.map((line) => defences[line].saveOn))].sort(),
    current: defences[opening.line].saveOn,
    reached: atLeast(counts.reduce((total, row) => addCounts(total, [row], 1), [[0]])[0]).filter(
      (chance) => chance >= FAINT,
    ),
    dice,
    deferred,
  };
  const resolve = sorts ? lowestFirst : oneAtATime;
  const devastate = counts.length > 1 && !begin ? devastatingBlow(saves) : null;
  const start = holds
    ? inEachLane(lanes, (board) => ({ ...emptyBoard(board.size), holding: board }))
    : lanes;
  const { spent, ready, chance } = start;
  const after = {
    spent: mixtureOf(counts, spent.size),
    ready: mixtureOf(ready ? counts : [], spent.size),
  };
  yield* resolve(saves, rerolls ? start : { spent, ready: null, chance }, after);
  // A re-roll that this weapon can't draw out stays ready.
  if (ready && !rerolls)
    yield* resolve(saves, { spent: ready, ready: null, chance }, { ...after, spent: after.ready });
  return {
    spent: begin ? begin(after.spent.boards) : yield* settle(after.spent.boards, devastate),
    ready:
      ready && (begin ? begin(after.ready.boards) : yield* settle(after.ready.boards, devastate)),
    chance,
  };
}

/** It uses up `lanes`. */
export function* playWeapon(
  lanes: Part,
  matchup: Matchup,
  volley: Volley,
  opening: Opening,
  deferral: Deferral | null,
): Task<Lanes> {
  const { defences, rules, scene } = volley;
  const spread = spreadOf(lanes, volley, opening);
  const { best, worst } = spread;
  const sorts = best < worst && scene.ruleset.sortsSaves;
  const rerolls =
    lanes.ready !== null &&
    mayRerollSave(matchup, volley) &&
    (sorts ? defences[opening.line].saveOn : best) < NO_SAVE;
  const roll = matchup.attackReroll && rerolledRoll(matchup, volley);
  const holds = roll === "damage" && defences[0].damage.lowRoll > 0;
  const deferred = deferral && rules.devastatingWounds ? deferredOf(volley).damage : null;
  const layOut =
    deferral && deferred && !lanes.spent.dealt && !lanes.ready?.dealt
      ? (boards: Board[]): Board => deferral.begin(boards, deferred)
      : null;
  // Against several lines, the first damage to wait is quicker added after the weapon's saves,
  // unless the command point could go to one of its wounds.
  const begin = defences.length > 1 && !holds ? layOut : null;
  const start = layOut && !begin ? inEachLane(lanes, (board) => layOut([board])) : lanes;
  const track =
    deferral && !begin ? deferral.trackOf(opening.pick) : trackOf(scene.target, opening.pick);

  const attack = { volley, opening, track, spread, roll };
  const distinct = deferred || (rules.devastatingWounds && (spread.differs || best < worst));
  if (!distinct && !rerolls && !holds && !(sorts && spread.worsens)) return playRun(start, attack);
  const after = yield* playInFull(start, attack, { sorts, rerolls, holds, deferred, begin });
  return deferral ? after : madeWhole(after);
}
