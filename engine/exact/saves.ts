// The board after each number of dice that would fail the worst save in play.
import { NO_SAVE } from "../../models/limits";
import type { DamageOdds } from "../rules/damage";
import { chanceToFail } from "../rules/save";
import type { Defence } from "../setup/volley";
import type { Track } from "../target/target";
import type { Chances, Task } from "../types";
import { type Allocation, type LineOdds, allocationOf, landingOn } from "./allocation";
import { type Board, addBoard, emptyBoard, isBlank } from "./board";
import type { Lanes } from "./lanes";
import { type Mixture, FAINT, mixIn } from "./mixture";
import { chancy } from "./strike";
import type { Die } from "./throughput";
import { isPauseDue, pause } from "./work";

export interface Saves {
  track: Track;
  defences: Defence[];
  /** The different rolls needed by the lines in play, lowest first. */
  needs: number[];
  /** The roll needed by the line that is current as the weapon starts. */
  current: number;
  /** The chance of at least each count, and the dice that one count stands for. */
  reached: Chances;
  dice: Die[];
  /** The damage of a Devastating wound, if it must wait. */
  deferred: DamageOdds | null;
}

/** Where the boards go. */
export interface AfterSaves {
  spent: Mixture;
  /** The part that still has the save re-roll. */
  ready: Mixture;
}

/** `odds` are those of a die that is saved against. With `whole`, it covers the rest of the die. */
export function allocationAgainst(
  { track, defences, deferred }: Saves,
  { saveable, devastating }: Die,
  odds: (saveOn: number) => [lands: number, misses: number],
  whole = true,
): Allocation {
  const unsaveable = whole ? devastating : 0;
  const stopped = whole && saveable + devastating < 1 - FAINT ? 1 - saveable - devastating : 0;
  const waiting = deferred && unsaveable > 0 ? chancy(deferred, unsaveable, 0) : null;
  const byLine = defences.map(({ damage, saveOn }): LineOdds => {
    const [lands, misses] = odds(saveOn);
    return [damage, lands * saveable + (waiting ? 0 : unsaveable), misses * saveable + stopped];
  });
  return allocationOf(byLine, landingOn(track, waiting));
}

/**
 * Against one save, a re-roll that fails too is as good as none. That share of the board that holds
 * it is struck along with the board that does not, and taken off afterwards, which spares a strike.
 */
function shareStruckAlong({ needs }: Saves): number {
  return needs.length === 1 ? chanceToFail(needs[0]) : 0;
}

/** One die on both parts of a board. */
function rollFor(saves: Saves, die: Die, rerolls: boolean): (spent: Board, ready: Board) => void {
  const worst = chanceToFail(saves.needs[saves.needs.length - 1]);
  const failing = (saveOn: number): number => Math.min(1, chanceToFail(saveOn) / worst);
  const plain = allocationAgainst(saves, die, (saveOn) => [failing(saveOn), 1 - failing(saveOn)]);
  if (!rerolls) return (spent) => plain(spent);

  const rerolled = (saveOn: number): [number, number] => {
    const chance = saveOn < NO_SAVE ? failing(saveOn) : 0;
    const fails = chanceToFail(saveOn);
    return [chance * (fails - shareStruckAlong(saves)), chance * (1 - fails)];
  };
  const spend = allocationAgainst(saves, die, rerolled, false);
  const keep = allocationAgainst(saves, die, (saveOn) => [
    saveOn < NO_SAVE ? 0 : 1,
    1 - failing(saveOn),
  ]);
  return (spent, ready) => {
    plain(spent);
    if (isBlank(ready)) return;
    spend(ready, spent);
    keep(ready);
  };
}

/** Each die is rolled against the line then current. `ready` can re-roll its first failed save. */
export function* oneAtATime(saves: Saves, start: Lanes, after: AfterSaves): Task<void> {
  const { reached, dice } = saves;
  const { size } = start.spent;
  const rolls = dice.map((die) => rollFor(saves, die, start.ready !== null));
  let boards = [start.spent, start.ready ?? emptyBoard(size)];
  const along = shareStruckAlong(saves);
  if (start.ready && along > 0) addBoard(start.spent, start.ready, along);
  for (let count = 0; ; count++) {
    const spent = boards[0];
    const ready = boards[1];
    mixIn(after.spent, count, spent);
    if (start.ready) mixIn(after.ready, count, ready);
    if (count === reached.length - 1) break;
    spent.floor = ready.floor = FAINT / reached[count + 1];
    if (dice[0].last !== undefined) boards = [emptyBoard(size), emptyBoard(size)];
    for (let at = 0; at < rolls.length; at++) {
      if (isPauseDue()) yield* pause();
      rolls[at](spent, ready);
      const { last } = dice[at];
      if (!last) continue;
      addBoard(boards[0], spent, last);
      addBoard(boards[1], ready, last);
    }
  }
  if (start.ready && along > 0)
    after.ready.boards.forEach((board, at) => addBoard(after.spent.boards[at], board, -along));
}
