// One weapon's attack on states that share its opening. It takes the cheapest method that is right:
//
// 1. `playRun`, if all that matters is how many dice get through. Most weapons come here.
// 2. `playInFull`, die by die, if a command point can re-roll a save or a damage roll, Devastating
//    wounds wait or act unlike failed saves, or sorted saves come to a line with a worse save.
//    Saves are `lowestFirst` if the rule set sorts them and the lines' differ, else `oneAtATime`.
import { NO_SAVE } from "../../models/limits";
import type { AttackReroll } from "../../models/simulation";
import { atLeast } from "../maths/chances";
import type { Damage, DamageOdds } from "../rules/damage";
import { chanceToFail } from "../rules/save";
import { type Matchup, mayRerollSave, rerolledRoll } from "../setup/matchup";
import { type Opening, type Volley, deferredOf } from "../setup/volley";
import { trackOf } from "../target/states";
import type { Track } from "../target/target";
import type { Chances, Task } from "../types";
import { type Allocation, type LineOdds, allocationOf, landingOn } from "./allocation";
import { type Board, emptyBoard } from "./board";
import { addCounts } from "./counts";
import type { Deferral } from "./deferred";
import { type Lanes, type Subset, inEachLane, madeWhole } from "./lanes";
import { FAINT, mixtureOf, settle } from "./mixture";
import { runLength } from "./rolls";
import { type Saves, oneAtATime } from "./saves";
import { lowestFirst } from "./sortedSaves";
import { type Spread, spreadOf } from "./spread";
import { chancy, strikeRun } from "./strike";
import { isWaiting, strikeRunWaiting, strikeWaiting } from "./strikeWaiting";
import { countThrough } from "./throughput";

/** It uses up `lanes`. */
export function* playWeapon(
  lanes: Subset,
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

  const firing = { volley, opening, track, spread, roll };
  const distinct = deferred || (rules.devastatingWounds && (spread.differs || best < worst));
  if (!distinct && !rerolls && !holds && !(sorts && spread.worsens)) return playRun(start, firing);
  const after = yield* playInFull(start, firing, { sorts, rerolls, holds, deferred, begin });
  return deferral ? after : madeWhole(after);
}

function devastatingAllocation({ track, defences, deferred }: Saves): Allocation {
  if (!deferred || !isWaiting(track)) {
    const byLine = defences.map(({ devastating }): LineOdds => [devastating, 1, 0]);
    return allocationOf(byLine, landingOn(track, null));
  }
  const nothing = defences.map(() => chancy(deferred, 0, 0));
  return allocationOf([[deferred, 1, 0]], (board, [damage], into) =>
    strikeWaiting(board, track, nothing, damage, into),
  );
}

/** One weapon from one opening. */
interface Firing {
  volley: Volley;
  opening: Opening;
  track: Track;
  spread: Spread;
  roll: AttackReroll["roll"] | null;
}

function strikeLane(board: Board, track: Track, damages: Damage[], lengths: Chances[]): void {
  if (isWaiting(track)) strikeRunWaiting(board, track, damages, lengths);
  else strikeRun(board, track, damages, lengths);
}

/** Dice that all do the same when they get through are one run. Sorted ones stop at a pass. */
function playRun(
  lanes: Lanes,
  { volley, opening, track, spread: { lines, worst }, roll }: Firing,
): Lanes {
  const { defences, scene } = volley;

  const longest = runLength(volley, opening, worst, roll);
  const lengths = [longest];
  const damages: Damage[] = [defences[0].damage];
  for (let line = 0; defences.length > 1 && line < defences.length; line++) {
    const { damage, saveOn } = defences[line];
    lengths[line] = longest;
    damages[line] = damage;
    if (saveOn >= worst || !lines.includes(line)) continue;
    const fails = (saveOn - 1) / (worst - 1);
    if (!scene.ruleset.sortsSaves) damages[line] = chancy(damage, fails, 1 - fails);
    else lengths[line] = runLength(volley, opening, saveOn, roll);
  }
  strikeLane(lanes.spent, track, damages, lengths);
  if (lanes.ready) strikeLane(lanes.ready, track, damages, lengths);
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
  { volley, opening, track, spread, roll }: Firing,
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
  const devastate = counts.length > 1 && !begin ? devastatingAllocation(saves) : null;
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
