// The picked units and the candidates in words.
import { type Solution, measureFor } from "../../engine";
import { mainProfile, whatIsLeft, withCasualties } from "../../models/army";
import { linesStanding } from "../../models/attack";
import { type Fielded, type Ranking, isDestroyed, sideOf } from "../../models/game";
import type { Kind } from "../../models/profile";
import { counted, formatMean } from "../../utils/format";
import { defenderLine } from "../../utils/statLines";
import { attackerOf, targetOf } from "../attack";
import { weaponLabel } from "../result/adviceWording";
import { describeCasualties, figureText, strengthOf } from "./cardWording";
import type { Battery } from "./firing";
import { WHOSE, roleTitle } from "./sides";
import { type Table, pickedAs } from "./table";

/** As an attacker, its models. As a target, the stats of the models that take the next wound. */
export function describeLeft(fielded: Fielded, kind: Kind): string | undefined {
  if (kind === "attacker") {
    const attacker = attackerOf(fielded);
    return attacker ? counted(attacker.models, "model") : undefined;
  }
  const against = targetOf(fielded);
  if (!against) return undefined;
  const lines = linesStanding(against);
  const front = [lines[against.defender.hitFirst ?? 0], ...lines].find(({ models }) => models > 0);
  return defenderLine({ ...against.defender, ...front?.line });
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
  const done = fight?.inHand.hasAttacked ? " · has attacked" : "";
  const asAttacker = fight && fight.fighters.length > 1 ? `${role} ${place}` : role;
  const subtitle = kind === "attacker" ? asAttacker + done : (describeLeft(fielded, kind) ?? role);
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

/** Its name, and where the rest of it is: "of 5 · 2 have attacked". */
export function describeBattery(battery: Battery, all: readonly Battery[]): [string, string] {
  const { weapons, count, used, reserved } = battery;
  const among = all.flatMap((each) => each.weapons);
  const about = [
    `of ${count}`,
    used > 0 && `${used} attacked`,
    reserved > 0 && `${reserved} at other targets`,
  ];
  return [
    weapons.map((weapon) => weaponLabel(weapon, among)).join(" or "),
    about.filter(Boolean).join(" · "),
  ];
}

/** For the banner that offers Undo. */
export function describeResult(
  { unit, overlay }: Fielded,
  woundsLost: number[],
  attacker?: Fielded,
): string {
  const left = whatIsLeft(unit, withCasualties(unit, overlay, woundsLost));
  const state = (describeCasualties(left) ?? "full strength").toLowerCase();
  return attacker
    ? `${attacker.unit.parts[0].name} has attacked: ${state}`
    : `${unit.parts[0].name}: ${state}`;
}
