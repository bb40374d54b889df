// The board after each number of dice that would fail the worst save in play.
import { NO_SAVE } from "../../models/limits";
import type { Harm } from "../rules/damage";
import { chanceToFail } from "../rules/save";
import type { Track } from "../target";
import type { Chances } from "../types";
import type { Defence } from "../volley";
import { type Blow, type Outcome, blowOf } from "./blow";
import {
  type Board,
  addBoard,
  branchOf,
  copyBoard,
  emptyBoard,
  scaleBoard,
  scaledBoard,
} from "./board";
import { chancy, strike } from "./strike";

// A state is dropped once its share of the result is below this. The rest is scaled up to match.
const FAINT = 1e-13;

export interface Saves {
  track: Track;
  defences: Defence[];
  /** The different rolls needed by the lines in play, lowest first. */
  needs: number[];
  /** The roll needed by the line that is current as the weapon starts. */
  current: number;
  /** The chance of at least each number of dice. */
  dice: Chances;
  /** The share of the dice that are Devastating wounds, where their order changes nothing. */
  devastating: number;
  /** Their damage, if it must wait. */
  deferred: Harm | null;
}

/** By number of dice. A list that ends early is empty from there on. */
export interface AfterSaves {
  spent: Board[];
  /** The part that still has the save re-roll. */
  ready: Board[];
}

/** `odds` are those of a die that is saved against; `devastates` adds the dice that are not. */
function blowAgainst(
  { track, defences, devastating, deferred }: Saves,
  odds: (saveOn: number) => [lands: number, misses: number],
  devastates = true,
): Blow {
  const unsaveable = devastates ? devastating : 0;
  const waiting = deferred && unsaveable > 0 ? chancy(deferred, unsaveable, 0) : null;
  const outcomes = defences.map(({ damage, saveOn }): Outcome => {
    const [lands, misses] = odds(saveOn);
    return [
      damage,
      lands * (1 - devastating) + (waiting ? 0 : unsaveable),
      misses * (1 - devastating),
    ];
  });
  return blowOf(outcomes, (board, harms) => strike(board, track, harms, waiting));
}

function isBlank(board: Board | null): boolean {
  return !board || (board.low > board.high && board.unsaved === 0 && isBlank(board.holding));
}

/** Each die is rolled against the line then current. `ready` can re-roll its first failed save. */
export function oneAtATime(saves: Saves, spent: Board, ready: Board | null): AfterSaves {
  const worst = chanceToFail(saves.needs[saves.needs.length - 1]);
  const failing = (saveOn: number): number => Math.min(1, chanceToFail(saveOn) / worst);
  const plain = blowAgainst(saves, (saveOn) => [failing(saveOn), 1 - failing(saveOn)]);
  const after: AfterSaves = { spent: [], ready: [] };
  const rerolling = ready && {
    spend: blowAgainst(
      saves,
      (saveOn) => {
        const rerolled = saveOn < NO_SAVE ? failing(saveOn) : 0;
        return [rerolled * chanceToFail(saveOn), rerolled * (1 - chanceToFail(saveOn))];
      },
      false,
    ),
    keep: blowAgainst(saves, (saveOn) => [saveOn < NO_SAVE ? 0 : 1, 1 - failing(saveOn)]),
  };

  for (let dice = 0; ; dice++) {
    const holds = ready && rerolling && !isBlank(ready);
    after.spent.push(copyBoard(spent));
    if (holds) after.ready.push(copyBoard(ready));
    if (dice === saves.dice.length - 1) return after;
    spent.floor = FAINT / saves.dice[dice + 1];
    if (holds) ready.floor = spent.floor;
    plain(spent);
    if (!holds) continue;
    const spending = branchOf(ready);
    rerolling.spend(spending);
    addBoard(spent, spending, 1);
    rerolling.keep(ready);
  }
}

/**
 * The dice are resolved lowest first, for up to `most` of them. Die number `rerolled` does no harm,
 * and only the rolls in which it fails against the current line are kept.
 */
function inOrder(saves: Saves, board: Board, most: number, rerolled: number): Board[] {
  const { needs, current } = saves;
  let after: Board[] = [];
  needs.forEach((need, band) => {
    // A band is the faces that fail against the same lines.
    const blow = blowAgainst(saves, (saveOn) => (saveOn >= need ? [1, 0] : [0, 1]));
    const resolve = (state: Board, die: number): void => {
      if (die !== rerolled) blow(state);
      else if (need > current) scaleBoard(state, 0);
    };
    if (band === 0) {
      after = [copyBoard(board)];
      for (let die = 1; die <= most; die++) resolve((after[die] = copyBoard(after[die - 1])), die);
      return;
    }
    // After `added` rounds, `mixed[lower]` has that many dice from the lower bands and `added` more
    // that may be from this band too. Those from this band are resolved last.
    const share = (need - needs[band - 1]) / (need - 1);
    const mixed = after;
    after = [copyBoard(mixed[0])];
    for (let added = 1; added <= most; added++) {
      for (let lower = 0; lower + added <= most; lower++) {
        resolve(mixed[lower], lower + added);
        scaleBoard(mixed[lower], share);
        addBoard(mixed[lower], mixed[lower + 1], 1 - share);
      }
      after.push(copyBoard(mixed[0]));
    }
  });
  return after;
}

/** All dice are rolled together. `ready` can re-roll the lowest before they are sorted. */
export function lowestFirst(saves: Saves, spent: Board, ready: Board | null): AfterSaves {
  const { needs, current } = saves;
  const most = saves.dice.length - 1;
  const after: AfterSaves = {
    spent: isBlank(spent)
      ? Array.from({ length: most + 1 }, () => emptyBoard(spent.size))
      : inOrder(saves, spent, most, 0),
    ready: [],
  };
  if (!ready) return after;

  // The new die is one more among the others, and as likely as any of them to be the lowest.
  const worst = chanceToFail(needs[needs.length - 1]);
  const lowestGone = inOrder(saves, ready, most + 1, 1);
  const secondGone = inOrder(saves, ready, most + 1, 2);
  for (let dice = 0; dice <= most; dice++) {
    // Where the lowest die passes, so do all the others.
    after.ready.push(scaledBoard(ready, (1 - chanceToFail(current) / worst) ** dice));
    if (dice === 0) continue;
    addBoard(after.spent[dice], lowestGone[dice], 1 - worst);
    addBoard(after.spent[dice], lowestGone[dice + 1], (worst * dice) / (dice + 1));
    addBoard(after.spent[dice], secondGone[dice + 1], worst / (dice + 1));
  }
  return after;
}
