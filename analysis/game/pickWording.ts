// The picked units and the candidates in words.
import { mainProfile, whatIsLeft, withCasualties } from "../../models/army";
import { linesStanding } from "../../models/attack";
import { type Fielded, isDestroyed } from "../../models/game";
import type { Kind } from "../../models/profile";
import { counted } from "../../utils/format";
import { defenderLine } from "../../utils/statLines";
import { attackerOf, targetOf } from "../attack";
import { weaponLabel } from "../result/adviceWording";
import { describeCasualties, strengthOf } from "./cardWording";
import type { Battery } from "./firing";
import { ROLE_NAMES, roleTitle, sideShown } from "./sides";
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

/** As plain text, so that a row is redrawn only when it changes. The side's word leads `subtitle`. */
export function wordsFor(table: Table, kind: Kind) {
  const { game, fight } = table;
  const fielded = pickedAs(table, kind);
  const side = sideShown(game, kind);
  if (!fielded) return game.twoSided ? { side, subtitle: "army" } : { side: null };
  const role = side ? ROLE_NAMES[kind] : roleTitle(game, kind);
  const [figure, what] = strengthOf(whatIsLeft(fielded.unit, fielded.overlay));
  const place = fight && `${fight.fighters.indexOf(fight.inHand) + 1} of ${fight.fighters.length}`;
  const isTeam = fight && fight.fighters.length > 1;
  const done = fight?.inHand.hasAttacked ? " has attacked" : "";
  // "Your attacker has attacked" does not fit a small phone.
  const asAttacker = isTeam ? `${role} ${place}` : side && done ? "unit" : role;
  const subtitle = kind === "attacker" ? asAttacker + done : (describeLeft(fielded, kind) ?? role);
  return { name: fielded.unit.name, side, subtitle, figure, what };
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
  if (!attacker) return `${unit.parts[0].name}: ${state}`;
  const isUnhurt = whatIsLeft(unit, overlay).lines.every(
    (line, at) => line.woundsLost === woundsLost[at],
  );
  const result = isUnhurt ? "no damage" : left.destroyed ? `target ${state}` : state;
  return `${attacker.unit.parts[0].name} has attacked: ${result}`;
}
