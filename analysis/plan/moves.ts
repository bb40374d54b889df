// Moves that tell the plan about the table, and put its lines on the card.
import { type Fielded, ledgerOf } from "../../models/game";
import type { Move } from "../game/moves";
import { splitFire } from "../game/moves/attacks";
import { focusFire, picksIn } from "../game/moves/picks";
import type { Table } from "../game/table";
import type { TurnPlan } from "./plan";
import { marksIn } from "./roster";
import type { Shot } from "./shots";

function withOrWithout(ids: readonly string[], id: string, wanted: boolean): string[] {
  return [...ids.filter((other) => other !== id), ...(wanted ? [id] : [])];
}

/** What must die is in sight, and what is out of sight has no star. */
export function mark(list: "inSight" | "starred" | "leftOut", id: string, wanted: boolean): Move {
  return (game) => {
    const marks = marksIn(game);
    marks[list] = withOrWithout(marks[list], id, wanted);
    if (list === "starred" && wanted && !marks.inSight.includes(id)) marks.inSight.push(id);
    if (list === "inSight" && !wanted) marks.starred = withOrWithout(marks.starred, id, false);
  };
}

export function seeAll(targets: readonly Fielded[]): Move {
  return (game) => (marksIn(game).inSight = targets.map(({ id }) => id));
}

export function setReach(attackerId: string, targetId: string, reaches: boolean): Move {
  return (game) => {
    const { outOfReach } = marksIn(game);
    outOfReach[attackerId] = withOrWithout(outOfReach[attackerId] ?? [], targetId, !reaches);
  };
}

/** Puts all the attacks on one target on the card, as focus fire. `shots` are the whole plan's. */
export function putOnCard(shots: readonly Shot[], target: Fielded, inHand?: string): Move {
  const team = shots.filter((shot) => shot.target.id === target.id).map(({ attacker }) => attacker);
  return (game) => {
    for (const attacker of team) {
      const { pairs } = ledgerOf(game, attacker.side).turn;
      for (const id of Object.keys(pairs[attacker.id] ?? {})) splitFire(attacker, id, null)(game);
      for (const shot of shots.filter((each) => each.attacker === attacker && each.firing)) {
        splitFire(attacker, shot.target.id, shot.firing)(game);
      }
    }
    const ids = team.map(({ id }) => id);
    Object.assign(picksIn(game), { target: target.id, phases: {}, planned: true });
    focusFire(ids, inHand ?? ids[0])(game);
  };
}

/** The next attack: on the card's target while the plan has one for it, and else the plan's first. */
export function nextLine({ shots, targets }: TurnPlan, table: Table): Move | undefined {
  const next = targets.find(({ target }) => target.id === table.target?.id) ?? targets.at(0);
  return next && putOnCard(shots, next.target);
}
