// The result of the attack on the table, worked out once for the card, the chips and the sheets.
import { useCallback } from "react";
import { type Solution, type Task, measureFor, solveRunning } from "../../engine";
import { type Attack, targetLeft } from "../../models/attack";
import { useTask } from "../../state/useTask";
import { type Left, type Scale, scaleOf } from "./cardWording";

export interface TableOutcome {
  /** After each attacker in turn. */
  running: Solution[];
  solution: Solution;
  left: Left;
  scale: Scale;
}

const known = new WeakMap<Attack, TableOutcome>();

export function* outcomeOf(attack: Attack): Task<TableOutcome> {
  let outcome = known.get(attack);
  if (outcome) return outcome;
  const running = yield* solveRunning(attack.situation, attack.attackers, attack.defender);
  const solution = running[running.length - 1];
  const left = targetLeft(attack);
  outcome = { running, solution, left, scale: scaleOf(measureFor(solution), solution, left) };
  known.set(attack, outcome);
  return outcome;
}

function* outcomeIfAny(attack?: Attack): Task<TableOutcome | undefined> {
  return attack && (yield* outcomeOf(attack));
}

/** With an attack, undefined only while a very large one is being worked out. */
export function useOutcome(attack?: Attack): TableOutcome | undefined {
  return useTask(useCallback(() => outcomeIfAny(attack), [attack]));
}
