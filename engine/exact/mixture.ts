// Weighs the board after each number of failed saves, then strikes the Devastating wounds.
import type { Task } from "../types";
import type { Allocation } from "./allocation";
import { type Board, addBoard, emptyBoard } from "./board";
import type { Counts } from "./counts";
import { isPauseDue, pause } from "./work";

/** What counts for less than this of the result is dropped. The rest is scaled up to match. */
export const FAINT = 1e-13;

export interface Mixture {
  counts: Counts;
  /** By the number of Devastating wounds that are still to come. */
  boards: Board[];
}

export function mixtureOf(counts: Counts, size: number): Mixture {
  return { counts, boards: counts.map(() => emptyBoard(size)) };
}

export function mixIn({ counts, boards }: Mixture, failed: number, board: Board): void {
  for (let devastating = 0; devastating < counts.length; devastating++) {
    const chances = counts[devastating];
    const chance = failed < chances.length ? chances[failed] : 0;
    if (chance >= FAINT) addBoard(boards[devastating], board, chance);
  }
}

/** It uses up the boards. */
export function* settle(boards: Board[], devastate: Allocation | null): Task<Board> {
  const result = boards[boards.length - 1];
  for (let devastating = boards.length - 2; devastating >= 0; devastating--) {
    if (isPauseDue()) yield* pause();
    result.floor = FAINT;
    devastate?.(result);
    addBoard(result, boards[devastating], 1);
  }
  const { holding } = result;
  result.holding = null;
  if (holding) addBoard(result, holding, 1);
  return result;
}
