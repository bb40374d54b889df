// A turn's plan as the sheet shows it. Each figure comes from the card that its line would give.
import { type Task, PLAN_LIMITS } from "../../engine";
import type { Fielded } from "../../models/game";
import { type Card, cardOf } from "../game/card";
import { after } from "../game/moves";
import { type Fighter, type Table, tableOf } from "../game/table";
import { putOnCard } from "./moves";
import { marksIn, readyAttackers, unitsFor } from "./roster";
import { type Shot, shotsFor } from "./shots";

export interface PlannedTarget {
  target: Fielded;
  /** In the order of `card.running`. */
  fighters: Fighter[];
  card: Card;
}

export interface TurnPlan {
  shots: Shot[];
  /** In the order to play. */
  targets: PlannedTarget[];
  /** Attackers that it has no use for. */
  idle: Fielded[];
  /** Why there is nothing to plan, if there is not. */
  obstacle: string | null;
}

function obstacleTo({ game }: Table, attackers: number, targets: number): string | null {
  if (attackers === 0) return `No unit is left to ${game.phase === "melee" ? "fight" : "shoot"}.`;
  if (targets === 0) return "Tick the targets in sight.";
  return attackers > PLAN_LIMITS.attackers || targets > PLAN_LIMITS.targets
    ? `A plan takes up to ${PLAN_LIMITS.attackers} attackers and ${PLAN_LIMITS.targets} targets. Leave some out.`
    : null;
}

export function* planOf(table: Table): Task<TurnPlan> {
  const { inSight, leftOut } = marksIn(table.game);
  const attackers = readyAttackers(table).filter(({ id }) => !leftOut.includes(id));
  const seen = unitsFor(table, "defender").filter(({ id }) => inSight.includes(id));
  const obstacle = obstacleTo(table, attackers.length, seen.length);
  if (obstacle) return { shots: [], targets: [], idle: [], obstacle };

  const { shots, order } = yield* shotsFor(table, attackers, seen);
  const inOrder = order.flatMap((attacker) => shots.filter((shot) => shot.attacker === attacker));
  const targets: PlannedTarget[] = [];
  for (const target of new Set(inOrder.map((shot) => shot.target))) {
    const { fight } = tableOf({ ...table, game: after(table.game, putOnCard(shots, target)) });
    if (fight)
      targets.push({ target, fighters: fight.fighters, card: yield* cardOf(fight.attack) });
  }
  const idle = attackers.filter((attacker) => !shots.some((shot) => shot.attacker === attacker));
  return {
    shots,
    targets,
    idle,
    obstacle: targets.length > 0 ? null : "Nothing in sight can be hurt.",
  };
}
