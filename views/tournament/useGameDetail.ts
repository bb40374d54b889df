import type { Reply } from "../../engine";
import { leftOutOf } from "../../models/army/leftOut";
import { modifiersOf } from "../../models/game";
import { situationFrom } from "../../models/modifiers";
import { play } from "../../state/game";
import { followPlan } from "../../analysis/game/moves/modifiers";
import { selectLiveTable } from "../../state/game/selectors";
import type { LiveTable } from "../../analysis/game/table";
import { keepingPhases } from "../../analysis/game/moves/units";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { type Detail, outcomeOfSolution, replyOf } from "../../analysis/result/detail";
import { useOutcome } from "../../analysis/game/outcome";

/** The survivors strike the attacker in hand, or failing that the last one in melee. */
export function replyOn({ game, ruleset, fight }: LiveTable): Reply | null {
  const { inHand, fighters, target } = fight;
  const victim = inHand.phase === "shooting" ? fighters[fighters.length - 1] : inHand;
  const reply = victim.phase === "shooting" ? null : replyOf(victim, target, ruleset);
  if (!reply) return null;
  const { charged } = situationFrom(modifiersOf(game, { ...target, owner: "attacker" }));
  return { ...reply, situation: { ...reply.situation, charged } };
}

/** Null when no pair is picked, and undefined while it is worked out. */
export function useGameDetail(): Detail | null | undefined {
  const dispatch = useAppDispatch();
  const table = useAppSelector(selectLiveTable);
  const outcome = useOutcome(table?.fight.attack);
  if (!table) return null;
  if (!outcome) return undefined;
  const { attack, fighters, target } = table.fight;
  const { solution, running } = outcome;
  const shares = running.map((each, at) => each.meanDamage - (running[at - 1]?.meanDamage ?? 0));
  return {
    ...attack,
    outcome: outcomeOfSolution(solution),
    shares: fighters.length > 1 ? shares : undefined,
    leftOut: [
      ...fighters.flatMap(({ unit, overlay }) => leftOutOf(unit, "attacker", overlay)),
      ...leftOutOf(target.unit, "defender", target.overlay),
    ],
    reply: replyOn(table),
    applyPlan: (change, { id }) => {
      const fighter = fighters.find(({ attacker }) => attacker.id === id);
      if (fighter) dispatch(play(keepingPhases(table, followPlan(table, fighter, change))));
    },
  };
}
