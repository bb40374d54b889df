import { useCallback, useMemo } from "react";
import { type Task, solveInSteps } from "../../engine";
import { type Duel, duelOf } from "../../models/game";
import type { Attacker, Defender, Kind, Profile } from "../../models/profile";
import { selectGame, selectPickedAttacker, selectPickedDefender } from "../../state/gameSelectors";
import { useAppSelector } from "../../state/store";
import { useTask } from "../../state/useTask";

export type DuelWith = (candidate: Profile) => Duel;

/** Pairs a candidate with the other side's pick; null until there is one. */
export function useDuelWith(kind: Kind): DuelWith | null {
  const game = useAppSelector(selectGame);
  const attacker = useAppSelector(selectPickedAttacker);
  const defender = useAppSelector(selectPickedDefender);
  return useMemo(() => {
    if (kind === "attacker") {
      return defender ? (candidate) => duelOf(game, candidate as Attacker, defender) : null;
    }
    return attacker ? (candidate) => duelOf(game, attacker, candidate as Defender) : null;
  }, [kind, game, attacker, defender]);
}

function* byWounds(
  profiles: readonly Profile[],
  duelWith: DuelWith | null,
): Task<readonly Profile[]> {
  if (!duelWith) return profiles;
  const scored = [];
  for (const profile of profiles) {
    const { situation, attacker, defender } = duelWith(profile);
    const { meanDamage } = yield* solveInSteps(situation, attacker, defender);
    scored.push({ profile, meanDamage });
  }
  return scored.sort((a, b) => b.meanDamage - a.meanDamage).map(({ profile }) => profile);
}

/** The profiles by the wounds dealt, most first, or as they are without `duelWith`. */
export function useRanking(profiles: readonly Profile[], duelWith: DuelWith | null) {
  return useTask(useCallback(() => byWounds(profiles, duelWith), [profiles, duelWith]));
}
