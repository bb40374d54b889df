import { useCallback } from "react";
import { type Copies, type Task, copiesToWipe, solveRunning } from "../../engine";
import type { Attack } from "../../models/attack";
import { useLater } from "../../state/useLater";
import type { Detail } from "./detail";
import { type FightBack, useFightBack } from "./useFightBack";

/** Answers that come after the first draw: undefined until then, and null where there is none. */
export interface FollowUps {
  copies?: Copies | null;
  fightBack?: FightBack | null;
  shares?: readonly number[] | null;
}

function* copiesOf({ situation, attackers, defender }: Attack): Task<Copies | null> {
  return attackers.length > 1 ? null : yield* copiesToWipe(situation, attackers[0], defender);
}

function* sharesOf(attack: Attack, known?: readonly number[]): Task<readonly number[] | null> {
  const { situation, attackers, defender } = attack;
  if (known || attackers.length === 1) return known ?? null;
  const running = yield* solveRunning(situation, attackers, defender);
  return running.map(({ meanDamage }, at) =>
    Math.max(0, meanDamage - (running[at - 1]?.meanDamage ?? 0)),
  );
}

export function useFollowUps(detail: Detail): FollowUps {
  const { situation, attackers, defender, shares: known } = detail;
  const shares = useLater(
    useCallback(
      () => sharesOf({ situation, attackers, defender }, known),
      [situation, attackers, defender, known],
    ),
  );
  const copies = useLater(
    useCallback(
      () => copiesOf({ situation, attackers, defender }),
      [situation, attackers, defender],
    ),
  );
  return { shares: known ?? shares, copies, fightBack: useFightBack(detail, detail.reply) };
}
