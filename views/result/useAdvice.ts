import { useCallback } from "react";
import { type RerollAdvice, type Task, adviseAttackReroll, adviseReroll } from "../../engine";
import type { Attack, Attacking } from "../../models/attack";
import { useLater } from "../../state/useLater";

export type Side = RerollAdvice["side"];

/** The advice on one attacker's dice. Its outcomes are those of all the attackers together. */
export interface Advice extends RerollAdvice {
  attacker: Attacking;
}

export function* adviseOnEach(
  { situation, attackers, defender }: Attack,
  side: Side,
): Task<Advice[]> {
  const advise = side === "attacker" ? adviseAttackReroll : adviseReroll;
  const all: Advice[] = [];
  for (const attacker of attackers) {
    all.push({ ...(yield* advise(situation, attacker, defender, attackers)), attacker });
  }
  return all;
}

/** A gain in the wipe chance counts before any gain in wounds, as it does within one attacker. */
export function bestOf(all: readonly Advice[]): Advice {
  const rank = ({ best, negligible, measure }: Advice): number =>
    !best ? 0 : negligible ? 1 : measure === "wounds" ? 2 : 3;
  return all.reduce((top, each) =>
    (rank(each) - rank(top) || each.gain - top.gain - 1e-9) > 0 ? each : top,
  );
}

export function useAdviceOnEach(
  { situation, attackers, defender }: Attack,
  side: Side,
): Advice[] | undefined {
  return useLater(
    useCallback(
      () => adviseOnEach({ situation, attackers, defender }, side),
      [situation, attackers, defender, side],
    ),
  );
}
