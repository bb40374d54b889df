// Devastating Wounds that wait for the attacker's other damage, and then carry over.
import type { Harm } from "../rules/damage";
import { trackOf, woundsLostAt } from "../states";
import { NO_PICK, type Target } from "../target";
import { type Board, addChance, emptyBoard, reach } from "./board";
import { NEGLIGIBLE } from "./counts";
import { mortalHarms, strike } from "./strike";
import { spend } from "./work";

/** Puts one wound's damage by. With `certain`, no Feel No Pain is left to roll against it. */
export function defer(board: Board, target: Target, harm: Harm, certain: boolean): void {
  const { chances: from, size, low, high } = board;
  if (low > high) return;
  const { chances: each, lowest, highest } = harm;
  const { pool, lines } = target;
  // With one stat line, whole models' worth can be dealt at once: the next model to die is as hurt.
  const carry = lines.length === 1 ? lines[0].perModel : Infinity;
  const result = emptyBoard(size);
  const rows = Math.min(
    carry,
    certain ? pool + 1 : Infinity,
    Math.floor(high / size) + highest + 1,
  );
  spend(rows * size);
  reach(result, rows * size - 1);
  const into = result.chances;
  let struck = 0;
  let work = 0;

  for (let at = low; at <= high; at++) {
    const chance = from[at];
    if (chance < NEGLIGIBLE) continue;
    struck += chance;
    work += highest - lowest + 2;
    const state = at % size;
    const waiting = (at - state) / size;
    const enough = certain ? pool - woundsLostAt(target, state) : Infinity;
    for (let amount = lowest; amount <= highest; amount++) {
      const total = waiting + amount;
      if (total < enough) {
        const rest = total % carry;
        into[rest * size + state + total - rest] += chance * each[amount];
        continue;
      }
      into[lines.length === 1 ? pool : enough * size + state] += chance * harm.atLeast[amount];
      break;
    }
  }
  spend(2 * work);
  board.chances = into;
  for (board.low = 0; into[board.low] === 0;) board.low++;
  for (board.high = into.length - 1; into[board.high] === 0;) board.high--;
  board.unsaved += struck * harm.unsaved;
  board.damage += struck * harm.mean;
}

/** Deals what was put by. The result's `unsaved` counts its points, and `damage` those past `past`. */
export function release(board: Board, target: Target, past: number[]): Board {
  const { chances, size, high } = board;
  const result = emptyBoard(size);
  const harms = mortalHarms(past);
  const track = trackOf(target, NO_PICK);
  for (let row = high - (high % size); row >= 0 && high >= 0; row -= size) {
    strike(result, track, harms);
    spend(size);
    for (let state = 0; state < size; state++) {
      if (chances[row + state] > 0) addChance(result, state, chances[row + state]);
    }
  }
  return result;
}
