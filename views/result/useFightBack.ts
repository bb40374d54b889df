import { useCallback } from "react";
import { type Reply, type Solution, type Task, explain, fightBack } from "../../engine";
import type { Attack } from "../../models/attack";
import { useLater } from "../../state/useLater";
import { describeFightBack } from "../../utils/resultWording";

export interface FightBack {
  solution: Solution;
  /** One line, such as "Survivors fight back: 2.1 wounds, 0.9 slain, 3% to wipe". */
  sentence: string;
}

function fightsInMelee({ situation, attackers, defender }: Attack): boolean {
  return attackers.some((attacker) =>
    explain(situation, attacker, defender).weapons.some(({ weapon }) => weapon.kind === "melee"),
  );
}

function* answer(attack: Attack, reply?: Reply | null): Task<FightBack | null> {
  if (!reply || !fightsInMelee(attack)) return null;
  const solution = yield* fightBack(attack.situation, attack.attackers, attack.defender, reply);
  return { solution, sentence: describeFightBack(solution) };
}

/** Null without a reply or a melee attack, and undefined while it is worked out. */
export function useFightBack(
  { situation, attackers, defender }: Attack,
  reply?: Reply | null,
): FightBack | null | undefined {
  return useLater(
    useCallback(
      () => answer({ situation, attackers, defender }, reply),
      [situation, attackers, defender, reply],
    ),
  );
}
