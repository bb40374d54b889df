import { useCallback } from "react";
import { type Copies, type Task, copiesToWipe } from "../../engine";
import type { Attack } from "../../models/attack";
import { useLater } from "../../state/useLater";
import type { Detail } from "../../analysis/result/detail";
import { type FightBack, useFightBack } from "./useFightBack";

/** Answers that come after the first draw: undefined until then, and null where there is none. */
export interface FollowUps {
  copies?: Copies | null;
  fightBack?: FightBack | null;
}

function* copiesOf({ situation, attackers, defender }: Attack): Task<Copies | null> {
  return attackers.length > 1 ? null : yield* copiesToWipe(situation, attackers[0], defender);
}

export function useFollowUps(detail: Detail): FollowUps {
  const { situation, attackers, defender } = detail;
  const copies = useLater(
    useCallback(
      () => copiesOf({ situation, attackers, defender }),
      [situation, attackers, defender],
    ),
  );
  return { copies, fightBack: useFightBack(detail, detail.reply) };
}
