// A turn's plan in words.
import { sum, totalPoints } from "../../models/army/unit";
import { usualRange } from "../../utils/distribution";
import { counted, formatMean, formatWipe } from "../../utils/format";
import { formatPoints } from "../../utils/statLines";
import { figureText } from "../game/cardWording";
import { WHOSE } from "../game/sides";
import type { Table } from "../game/table";
import { countsModels } from "../result/resultWording";
import type { PlannedTarget, TurnPlan } from "./plan";

/** What the turn should bring, in one sentence. */
export function describePlan({ game }: Table, { targets, obstacle }: TurnPlan): string {
  if (obstacle) return obstacle;
  const results = targets.map(({ card }) => card.solution);
  const wipes = Math.round(sum(results.map(({ wipeChance }) => wipeChance)));
  const points = totalPoints(results.map(({ woundPoints }) => woundPoints));
  const wounds = sum(results.map(({ meanDamage }) => meanDamage));
  const removed =
    points === null
      ? `${formatMean(wounds, wounds < 10 ? 1 : 0)} wounds`
      : formatPoints(Math.round(points));
  const who = `${WHOSE[game.attacking]} ${game.phase}`;
  return wipes > 0
    ? `${who} should wipe about ${counted(wipes, "unit")} and remove ${removed} in all.`
    : `${who} should remove about ${removed}, but is unlikely to wipe a unit.`;
}

/** "62% to wipe · usually 3–5 slain". */
export function describeLosses({ card: { solution, left } }: PlannedTarget): string {
  const usually = countsModels(solution, left)
    ? `${usualRange(solution.slainChances, "–")} of ${left.models} slain`
    : `${usualRange(solution.damageChances, "–")} of ${counted(left.wounds, "wound")}`;
  return `${formatWipe(solution)} to wipe · usually ${usually}${solution.exact ? "" : " · estimated"}`;
}

/** The weapons of an attacker that splits its fire, and the figure once it has attacked. */
export function describeLine(
  { fighters, card }: PlannedTarget,
  place: number,
): [weapons: string | undefined, figure: string] {
  const { batteries } = fighters[place];
  const firing = batteries.filter((battery) => battery.firing > 0);
  const names = firing.map(({ weapons }) => weapons[0].choice ?? weapons[0].name);
  const weapons =
    firing.length < batteries.length ? `Only ${[...new Set(names)].join(", ")}` : undefined;
  return [weapons, `${place > 0 ? "→ " : ""}${figureText(card.scale, card.running[place])}`];
}
