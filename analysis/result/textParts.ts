// The parts that a shared result and a shared grid have in common.
import type { LeftOut } from "../../models/army/leftOut";
import type { Against } from "../../models/attack";
import type { Profile } from "../../models/profile";
import { RULES } from "../../models/rules";
import { firstLines } from "../../utils/format";
import { DEFENCES, formatPoints } from "../../utils/statLines";
import { abilitiesOn } from "./assumptions";
import { MOST_LISTED, targetLines } from "./breakdown";
import { groupLeftOut } from "./leftOutWording";

export function listed(label: string, items: readonly string[]): string[] {
  return items.length > 0 ? [`${label}: ${items.join(", ")}`] : [];
}

export function bullets(lines: readonly string[]): string[] {
  return lines.map((line) => `• ${line}`);
}

export function priced({ name, points }: Profile): string {
  return points === null ? name : `${name} (${formatPoints(points)})`;
}

export function targetText(attack: Against): string[] {
  const { defender } = attack;
  const defences = DEFENCES.filter((key) => defender[key]).map((key) => RULES[key].name);
  return [
    `Target: ${priced(defender)}`,
    ...bullets([
      ...targetLines(attack),
      ...listed("Keywords", defender.keywords),
      ...listed("Switched on", [...defences, ...abilitiesOn(defender)]),
    ]),
  ];
}

export function notCounted(leftOut: readonly LeftOut[] = []): string[] {
  const reasons = groupLeftOut(leftOut).map(
    ({ reason, lines }) => `${reason}. ${firstLines(lines, MOST_LISTED).join("; ")}`,
  );
  return reasons.length > 0 ? ["Not counted", ...bullets(reasons)] : [];
}

export function paragraphs(blocks: readonly string[][]): string {
  return blocks
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}
