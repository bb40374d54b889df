// The picked units and the candidates in words.
import { type Solution, measureFor } from "../../engine";
import { mainProfile, whatIsLeft } from "../../models/army";
import { linesStanding } from "../../models/attack";
import { sideOf, type Ranking } from "../../models/game";
import type { Kind } from "../../models/profile";
import { formatMean } from "../../utils/format";
import { defenderLine } from "../../utils/statLines";
import { strengthOf, figureText } from "./cardWording";
import { roleTitle, WHOSE } from "./sides";
import { type Table, pickedAs, isDestroyed } from "./table";

/** The stats of the models that take the next wound. */
function targetStats({ target, fight }: Table): string | undefined {
  const main = target && mainProfile(target.unit, "defender");
  const lines = fight ? linesStanding(fight.attack) : [];
  const front = [lines[fight?.attack.defender.hitFirst ?? 0], ...lines].find(
    (line) => line?.models,
  );
  return main && defenderLine({ ...main, ...front?.line });
}

/** As plain text, so that a row is redrawn only when it changes. */
export function wordsFor(table: Table, kind: Kind) {
  const { game, fight } = table;
  const fielded = pickedAs(table, kind);
  const role = roleTitle(game, kind);
  if (!fielded)
    return { subtitle: game.twoSided ? `${WHOSE[sideOf(game, kind)]} army` : undefined };
  const [figure, what] = strengthOf(whatIsLeft(fielded.unit, fielded.overlay));
  const place = fight && `${fight.fighters.indexOf(fight.inHand) + 1} of ${fight.fighters.length}`;
  const asAttacker = fight && fight.fighters.length > 1 ? `${role} ${place}` : role;
  const subtitle = kind === "attacker" ? asAttacker : (targetStats(table) ?? role);
  return { name: fielded.unit.name, subtitle, figure, what };
}

/** Why a unit that is picked gives no card. */
export function obstacleOn({ attacker, target }: Table): [title: string, text: string] | null {
  if (target && isDestroyed(target)) return ["The target is destroyed", "Pick the next one below."];
  if (attacker && isDestroyed(attacker))
    return ["The attacker is destroyed", "Pick another below."];
  if (attacker && !mainProfile(attacker.unit, "attacker")) {
    return ["It has no weapons", `${attacker.unit.name} is only a defender. Pick an attacker.`];
  }
  if (target && !mainProfile(target.unit, "defender")) {
    return ["It has no defence", `${target.unit.name} is only an attacker. Pick a target.`];
  }
  return null;
}

/** Two figures: the one that says most, and the one that the rows are ranked by, which leads. */
export function figuresOf(solution: Solution, ranking: Ranking | null, running: boolean): string[] {
  const byWipe = ranking === "wipe" || measureFor(solution) === "wipe";
  const scales = byWipe ? (["wipe", "wounds"] as const) : (["wounds", "wipe"] as const);
  const [telling, other] = scales.map((scale) => figureText(scale, solution));
  const { woundPoints, exact } = solution;
  if (ranking !== "points" || woundPoints === null) return [telling, other];
  const points = `${exact ? "" : "~"}${formatMean(woundPoints, 0)} pts`;
  return running ? [telling, points] : [points, telling];
}
