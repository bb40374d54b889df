import { useCallback } from "react";
import { type Reply, type Solution, type Task, explain, fightBack } from "../../engine";
import type { Attack } from "../../models/attack";
import { useLater } from "../../state/useLater";
import { describeFightBack } from "../../analysis/result/resultWording";
import type { Detail } from "../../analysis/result/detail";

export interface FightBack {
  solution: Solution;
  /** One line, such as "Survivors fight back: 2.1 wounds, 0.9 slain, 3% to lose the attacker". */
  sentence: string;
}

type Fight = Attack & Pick<Detail, "before">;

function* fightsInMelee({ situation, attackers, defender }: Attack): Task<boolean> {
  for (const attacker of attackers) {
    const { weapons } = explain(situation, attacker, defender);
    if (weapons.some(({ weapon }) => weapon.kind === "melee")) return true;
    yield 0;
  }
  return false;
}

export function* fightBackOf(fight: Fight, reply?: Reply | null): Task<FightBack | null> {
  if (!reply || !(yield* fightsInMelee(fight))) return null;
  const { situation, attackers, defender, before = [] } = fight;
  const solution = yield* fightBack(situation, [...before, ...attackers], defender, reply);
  return { solution, sentence: describeFightBack(solution) };
}

/** Null without a reply or a melee attack, and undefined while it is worked out. */
export function useFightBack(
  { situation, attackers, defender, before }: Fight,
  reply?: Reply | null,
): FightBack | null | undefined {
  return useLater(
    useCallback(
      () => fightBackOf({ situation, attackers, defender, before }, reply),
      [situation, attackers, defender, before, reply],
    ),
  );
}
