// A turn's plan in words.
import { sum, totalPoints } from "../../models/army/unit";
import { usualRange } from "../../utils/distribution";
import { counted, formatMean, formatWipe } from "../../utils/format";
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
      : `${Math.round(points)} points`;
  const who = `${WHOSE[game.attacking]} ${game.phase}`;
  return wipes > 0
    ? `${who} should wipe about ${counted(wipes, "unit")} and remove ${removed} in all.`
    : `${who} should remove about ${removed}, but is unlikely to wipe a unit.`;
}

/** "62% to wipe · usually 3–5 slain". */
export function describeLosses({ card: { solution, left } }: PlannedTarget): string {
  const [chances, most, what] = countsModels(solution, left)
    ? [solution.slainChances, left.models, `${left.models} slain`]
    : [solution.damageChances, left.wounds, counted(left.wounds, "wound")];
  const range = usualRange(chances, "–");
  const usually = range === `${most}` ? `all ${what}` : `${range} of ${what}`;
  return `${formatWipe(solution)} to wipe · usually ${usually}${solution.exact ? "" : " · estimated"}`;
}

/** The weapons of an attacker that splits its fire, and the target's losses once it has attacked. */
export function describeLine(
  { fighters, card }: PlannedTarget,
  place: number,
): [weapons: string | undefined, figure: string] {
  const { batteries } = fighters[place];
  const firing = batteries.filter((battery) => battery.firing > 0);
  const names = firing.map(({ weapons }) => weapons[0].choice ?? weapons[0].name);
  const weapons =
    firing.length < batteries.length ? `Only ${[...new Set(names)].join(", ")}` : undefined;
  const soFar = card.running[place];
  const scales = soFar.wipeChance >= 0.01 ? (["wounds", "wipe"] as const) : (["wounds"] as const);
  const figures = scales.map((scale) => figureText(scale, soFar)).join(" · ");
  return [weapons, place > 0 ? `→ ${figures}` : figures];
}
