import { useCallback, useMemo } from "react";
import { cardOf, detailOfCard, type Card } from "../../analysis/game/card";
import type { Detail } from "../../analysis/result/detail";
import type { Task } from "../../engine";
import type { Attack } from "../../models/attack";
import { selectLiveTable } from "../../state/game/selectors";
import { useAppSelector } from "../../state/store";
import { useTask } from "../../state/useTask";

function* cardIfAny(attack?: Attack): Task<Card | undefined> {
  return attack && (yield* cardOf(attack));
}

/** With an attack, undefined only while a very large one is being worked out. */
export function useCard(attack?: Attack): Card | undefined {
  return useTask(useCallback(() => cardIfAny(attack), [attack]));
}

/** Null when no pair is picked, and undefined while it is worked out. */
export function useGameDetail(): Detail | null | undefined {
  const table = useAppSelector(selectLiveTable);
  const card = useCard(table?.fight.attack);
  return useMemo(() => table && card && detailOfCard(table, card), [table, card]);
}
