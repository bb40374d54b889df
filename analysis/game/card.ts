// The result of the attack on the table, worked out once for the card, the chips and the sheets.
import { type Reply, type Solution, type Task, measureFor, solveRunning } from "../../engine";
import { type Attack, targetLeft } from "../../models/attack";
import type { GamePhase } from "../../models/game";
import { MISSING } from "../../utils/format";
import { replyOf } from "../attack";
import { describeAdvice } from "../result/adviceWording";
import { type Detail, detailOf, leftOutIn } from "../result/detail";
import { fightBackOf } from "../result/followUps";
import { hazardsOf } from "../result/hazard";
import { adviseOnEach, bestOf } from "../result/rerolls";
import { describeFightBack } from "../result/resultWording";
import { type Left, type Scale, bareFigure, scaleOf } from "./cardWording";
import { isArmedFor } from "./firing";
import { kept } from "./keptTask";
import { after } from "./moves";
import { setPhase } from "./moves/turns";
import { rerollNames } from "./sides";
import { type LiveTable, tableOf } from "./table";

export interface Card {
  /** After each attacker in turn. */
  running: Solution[];
  solution: Solution;
  left: Left;
  scale: Scale;
}

export const cardOf = kept(function* (attack: Attack): Task<Card> {
  const running = yield* solveRunning(attack.situation, attack.attackers, attack.defender);
  const solution = running[running.length - 1];
  const left = targetLeft(attack);
  return { running, solution, left, scale: scaleOf(measureFor(solution), solution, left) };
});

/** The survivors strike the attacker in hand, or failing that the last one in melee. */
function replyOn({ ruleset, fight: { inHand, fighters, target } }: LiveTable): Reply | null {
  const victim = inHand.phase === "shooting" ? fighters[fighters.length - 1] : inHand;
  return victim.phase === "shooting" ? null : replyOf(victim, target, ruleset);
}

export function detailOfCard(table: LiveTable, { running, solution }: Card): Detail {
  const { attack, fighters, target } = table.fight;
  return {
    ...detailOf(attack, running),
    hazards: hazardsOf(fighters, attack.attackers, solution),
    leftOut: leftOutIn(fighters, target),
    reply: replyOn(table),
  };
}

export function* fightBackLine(table: LiveTable): Task<string | null> {
  const detail = detailOfCard(table, yield* cardOf(table.fight.attack));
  const struck = yield* fightBackOf(detail);
  return (
    struck &&
    describeFightBack(struck, detail.attackers.length > 1 ? detail.reply?.victim.name : undefined)
  );
}

const bestAdviceOn = kept(function* (attack: Attack) {
  const forDefender = yield* adviseOnEach(attack, "defender");
  return bestOf([...forDefender, ...(yield* adviseOnEach(attack, "attacker"))]);
});

export function* adviceLine({ game, fight: { attack } }: LiveTable): Task<string> {
  const best = yield* bestAdviceOn(attack);
  return describeAdvice(best, rerollNames(game.attacking)[best.side]);
}

/** For each half of the phase switch: what the card would show, or a dash if it can't be played. */
export function* phaseFigures(table: LiveTable): Task<Record<GamePhase, string>> {
  const { scale } = yield* cardOf(table.fight.attack);
  const figures = { shooting: MISSING, melee: MISSING };
  for (const phase of ["shooting", "melee"] as const) {
    const { fight } =
      phase === table.game.phase
        ? table
        : tableOf({ ...table, game: after(table.game, setPhase(phase)) });
    if (fight && isArmedFor(fight.inHand, phase))
      figures[phase] = bareFigure(scale, (yield* cardOf(fight.attack)).solution);
  }
  return figures;
}
