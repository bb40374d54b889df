// The exact chances of each number of wounds that one attacker removes, one attack at a time.
import { type Board, type Layout, addBoard, copyBoard, roomsFor, strike } from "./board";
import { addCapped, diceChances, zeros } from "./chances";
import type { Matchup, Volley } from "./matchup";
import { blastGroups, fixedAttacks } from "./rules/attacks";
import type { Chances } from "./types";

// The solver can't pause, so this keeps one call to a few frames on a phone's interpreter.
const WORK_LIMIT = 2_000_000;

function layoutFor(matchup: Matchup, woundsLost: number): Layout {
  const { defersMortals } = matchup;
  const perModel = matchup.defender.woundsPerModel;
  const offsets = defersMortals ? perModel : 1;
  return {
    lanes: matchup.hasReroll ? 2 * offsets : offsets,
    offsets,
    defersMortals,
    perModel,
    rooms: [],
    limit: Math.min(matchup.reach, matchup.pool - woundsLost),
  };
}

export function isSolvable(matchup: Matchup): boolean {
  const { volleys } = matchup;
  const { lanes, limit } = layoutFor(matchup, matchup.woundsLost);
  let work = 0;
  for (let index = 0; index < volleys.length; index++) {
    const { attacks, hit, damage, mostAttacks } = volleys[index];
    const strikes = mostAttacks * (hit.extraHits ? hit.extraHits.length + 1 : 1);
    const amounts = Math.min(damage.highest - damage.lowest, limit);
    work += strikes * (limit + 1) * lanes * (amounts + 3) + 3 * (attacks.d3s + attacks.d6s) ** 2;
  }
  return work <= WORK_LIMIT;
}

function resolveAttack(board: Board, layout: Layout, volley: Volley): void {
  const { hit, wound, save } = volley;
  const { plain, critical, extraHits } = hit;
  const failed = wound.saveable * save.fails;
  const { devastating } = wound;
  const criticalFailed = critical * (hit.lethal ? save.fails : failed);
  const criticalDevastating = hit.lethal ? 0 : critical * devastating;

  if (!extraHits) {
    const allFailed = plain * failed + criticalFailed;
    const allDevastating = plain * devastating + criticalDevastating;
    strike(board, layout, volley, allFailed, allDevastating, 1 - allFailed - allDevastating);
    return;
  }

  // Sustained Hits: follow the critical hit and its extra hits on a board of their own.
  const afterCritical = copyBoard(board);
  const plainHarmless = 1 - critical - plain * (failed + devastating);
  const criticalHarmless = critical - criticalFailed - criticalDevastating;
  strike(board, layout, volley, plain * failed, plain * devastating, plainHarmless);
  strike(afterCritical, layout, volley, criticalFailed, criticalDevastating, criticalHarmless);
  for (let extra = 1; extra < extraHits.length; extra++) {
    strike(afterCritical, layout, volley, failed, devastating, 1 - failed - devastating);
    if (extraHits[extra] > 0) addBoard(board, afterCritical, extraHits[extra]);
  }
}

function resolveVolley(board: Board, layout: Layout, volley: Volley, groups: number): Board {
  const { d3s, d6s } = volley.attacks;
  for (let left = fixedAttacks(volley.attacks, groups); left > 0; left--) {
    resolveAttack(board, layout, volley);
  }
  if (d3s + d6s === 0) return board;

  const sixes = diceChances(d6s, 6);
  const rolled = d3s > 0 ? addCapped(diceChances(d3s, 3), sixes, Infinity) : sixes;
  const result: Board = { chances: zeros(board.chances.length), top: 0 };
  for (let attacks = 1; attacks < rolled.length; attacks++) {
    resolveAttack(board, layout, volley);
    if (rolled[attacks] > 0) addBoard(result, board, rolled[attacks]);
  }
  return result;
}

export function solveDamage(matchup: Matchup, woundsLost: number): Chances {
  const { volleys, stratagems } = matchup;
  const layout = layoutFor(matchup, woundsLost);
  const { lanes, limit } = layout;
  layout.rooms = roomsFor(layout, woundsLost % layout.perModel);
  const groups = blastGroups(matchup.defender, woundsLost);
  let board: Board = { chances: zeros((limit + 1) * lanes), top: 0 };
  board.chances[0] = 1;
  for (let index = 0; index < volleys.length; index++) {
    board = resolveVolley(board, layout, volleys[index], groups);
  }

  let dealt = board.chances;
  if (lanes > 1) {
    dealt = zeros(limit + 1);
    for (let at = board.top; at >= 0; at--) dealt[Math.floor(at / lanes)] += board.chances[at];
  }
  return stratagems ? addCapped(dealt, stratagems, limit) : dealt;
}

/** Starting states with equal keys have the same chances, up to the wounds that are left. */
export function startKey(matchup: Matchup, woundsLost: number): number {
  const { defender } = matchup;
  const groups = matchup.hasBlast ? blastGroups(defender, woundsLost) : 0;
  const hurt = matchup.overflows ? woundsLost % defender.woundsPerModel : 0;
  return groups * defender.woundsPerModel + hurt;
}
