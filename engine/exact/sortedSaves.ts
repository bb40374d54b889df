// Saves that are rolled together and resolved lowest first, against lines with different saves.
//
// A band is the faces that fail against the same lines. Once a die passes, so do all that follow,
// so a state whose line passes a band's faces has met its last failed save.
import { meanPower, thin } from "../maths/chances";
import { chanceToFail } from "../rules/save";
import type { Task } from "../types";
import type { Allocation } from "./allocation";
import {
  type Board,
  addBoard,
  addChance,
  copyBoard,
  emptyBoard,
  isBlank,
  scaleBoard,
} from "./board";
import type { Counts } from "./counts";
import type { Lanes } from "./lanes";
import { type Mixture, FAINT, mixIn } from "./mixture";
import { type AfterSaves, type Saves, allocationAgainst } from "./saves";
import { isPauseDue, pause, spend } from "./work";

/** Takes off the board the states whose line needs `need` or more. The totals stay behind. */
function takeExposed(board: Board, saves: Saves, need: number): Board {
  const { chances, size, low, high, holding } = board;
  const { defences, track } = saves;
  const exposed = emptyBoard(size);
  if (low <= high) spend(3 * (high - low));
  for (let state = low; state <= high; state++) {
    const chance = chances[state];
    if (chance !== 0 && defences[track.lineAt[state]].saveOn < need) continue;
    if (chance !== 0) addChance(exposed, state, chance);
    chances[state] = 0;
    if (board.low === state) board.low++;
  }
  exposed.holding = holding && takeExposed(holding, saves, need);
  return exposed;
}

type Resolve = (board: Board, die: number) => void;

/** The board after each number of dice from the lowest band. */
function* throughFirstBand(board: Board, most: number, resolve: Resolve): Task<Board[]> {
  const after = [copyBoard(board)];
  for (let die = 1; die <= most; die++) {
    if (isPauseDue()) yield* pause();
    resolve((after[die] = copyBoard(after[die - 1])), die);
  }
  return after;
}

/**
 * From boards by the number of dice in the lower bands, which it uses up, to boards by the number
 * with this band's. `share` is the chance that one of those is from this band.
 */
function* throughNextBand(
  boards: Board[],
  most: number,
  share: number,
  resolve: Resolve,
): Task<Board[]> {
  // After `added` rounds, `boards[lower]` has that many dice from the lower bands and `added` more
  // that may be from this band too. Those from this band are resolved last.
  const after = [copyBoard(boards[0])];
  for (let added = 1; added <= most; added++) {
    if (isPauseDue()) yield* pause();
    for (let lower = 0; lower < boards.length && lower + added <= most; lower++) {
      resolve(boards[lower], lower + added);
      scaleBoard(boards[lower], share);
      if (lower + 1 < boards.length) addBoard(boards[lower], boards[lower + 1], 1 - share);
    }
    after.push(copyBoard(boards[0]));
  }
  return after;
}

/**
 * Die number `rerolled` does no harm, and only the rolls in which it fails against the current line
 * are kept. `allocations` are by band.
 */
function* inOrder(
  saves: Saves,
  allocations: Allocation[],
  board: Board,
  into: Mixture,
  rerolled: number,
): Task<void> {
  const { needs, current, reached } = saves;
  const most = rerolled > 0 ? reached.length : reached.length - 1;
  const worst = needs[needs.length - 1];
  let exposed = [board];
  for (let band = 0; exposed.length > 0; band++) {
    const need = needs[band];
    const resolve: Resolve = (part, die) => {
      part.floor = FAINT / reached[rerolled > 0 ? die - 1 : die];
      if (die !== rerolled) allocations[band](part);
      else if (need > current) scaleBoard(part, 0);
    };
    const after =
      band === 0
        ? yield* throughFirstBand(board, most, resolve)
        : yield* throughNextBand(exposed, most, (need - needs[band - 1]) / (need - 1), resolve);
    // The re-rolled die may be in a later band, so a board that has not met it goes on whole.
    exposed =
      need === worst
        ? []
        : after.map((part, failed) =>
            failed < rerolled ? part : takeExposed(part, saves, needs[band + 1]),
          );
    while (exposed.length > 0 && isBlank(exposed[exposed.length - 1])) exposed.pop();
    const mixture = { ...into, counts: thinned(into.counts, (need - 1) / (worst - 1)) };
    for (let failed = rerolled; failed <= most; failed++) {
      if (isPauseDue()) yield* pause();
      mixIn(mixture, failed, after[failed]);
    }
  }
}

function thinned(counts: Counts, keep: number): Counts {
  if (keep === 1) return counts;
  return counts.map((row) => {
    spend(row.length ** 2);
    return thin(row, keep);
  });
}

/** `ready` can re-roll the lowest die before they are sorted. */
export function* lowestFirst(saves: Saves, { spent, ready }: Lanes, after: AfterSaves): Task<void> {
  const { needs, current } = saves;
  const { counts, boards } = after.spent;
  const allocations = needs.map((need) =>
    allocationAgainst(saves, saves.dice[0], (saveOn) => (saveOn >= need ? [1, 0] : [0, 1])),
  );
  if (!isBlank(spent)) yield* inOrder(saves, allocations, spent, after.spent, 0);
  if (!ready) return;

  // Where the lowest die passes, so do all the others.
  const worst = chanceToFail(needs[needs.length - 1]);
  const passes = 1 - chanceToFail(current) / worst;
  mixIn({ ...after.ready, counts: counts.map((row) => [meanPower(row, passes)]) }, 0, ready);

  // A new die that fails is one more among the others, and as likely as any to be the lowest.
  const secondGone = counts.map((row) =>
    [0, ...row].map((fewer, dice) => (dice > 1 ? (fewer * worst) / dice : 0)),
  );
  const lowestGone = secondGone.map((row, at) =>
    row.map((chance, dice) =>
      dice > 0 ? (counts[at][dice] ?? 0) * (1 - worst) + chance * (dice - 1) : 0,
    ),
  );
  yield* inOrder(saves, allocations, ready, { counts: lowestGone, boards }, 1);
  yield* inOrder(saves, allocations, ready, { counts: secondGone, boards }, 2);
}
