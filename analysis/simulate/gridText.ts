// What a grid rests on, in words, and the whole of it as text.
import { leftOutOf } from "../../models/army/leftOut";
import { situationFor } from "../../models/attack";
import { counted, firstLines, formatCount } from "../../utils/format";
import { abilitiesOn } from "../result/assumptions";
import { MOST_LISTED } from "../result/breakdown";
import { rerollsOnce } from "../result/rerolls";
import { bullets, listed, notCounted, paragraphs, priced, targetText } from "../result/textParts";
import { type Grid, poolName } from "./grid";
import type { Run } from "./run";
import { describeOdds, findingsOf } from "./verdicts";

export function assumedIn({ run, view }: Grid): string[] {
  return view.roiByWounds ? [...run.assumed, "ROI by wounds"] : run.assumed;
}

/** A line for each unit that differs from the others. */
export function ownSettingsIn({ rows, columns }: Run): string[] {
  return [...rows, ...columns]
    .filter(({ notes }) => notes.length > 0)
    .map(({ name, notes }) => `${name}: ${notes.join(", ")}`);
}

function sharesStratagems({ columns: [{ attack }] }: Run): boolean {
  const situations = attack.attackers.map((each) => situationFor(attack.situation, each));
  return (["grenade", "tankShock", "cpSaveReroll", "cpAttackReroll"] as const).some(
    (key) => situations.filter((situation) => situation[key]).length > 1,
  );
}

export function describePool({ run, inOrder }: Grid): string {
  if (!inOrder) {
    return `Every attacker meets a fresh unit. ★ is the best against a target${run.exact ? ", by exact odds" : ""}. Combined is all of them in order.`;
  }
  const once = rerollsOnce(run.inputs.config) && sharesStratagems(run);
  return `Each attacks what the earlier ones left, so later ones look worse. Compare them under ${poolName(false)}.${once ? " Each stratagem is used once in all." : ""}`;
}

function figuresAgainst(grid: Grid, column: number): string[] {
  const { rows, columns } = grid.run;
  const line = (place: number): string =>
    `${grid.rowName(place)}: ${grid.cell(place, column).sentence}`;
  const lines = rows.slice(0, MOST_LISTED).map((_, place) => line(place));
  return [
    ...targetText(columns[column].attack),
    ...firstLines(lines, MOST_LISTED, rows.length),
    ...(rows.length > 1 ? [line(rows.length)] : []),
  ];
}

export function gridText(grid: Grid): string {
  const { run } = grid;
  const { rows, columns, inputs } = run;
  const { iterations, seed } = inputs.config;
  const [attackers, targets] = [rows.slice(0, MOST_LISTED), columns.slice(0, MOST_LISTED)];
  const unlisted = columns.length - targets.length;
  const roster = attackers.map(({ profile }) =>
    [priced(profile), ...listed("switched on", abilitiesOn(profile))].join(" · "),
  );
  return paragraphs([
    [
      `${counted(rows.length, "attacker")} against ${counted(columns.length, "defender")}`,
      ...bullets(findingsOf(run).map(({ headline }) => `${headline}.`)),
      describeOdds(run),
    ],
    [
      [...assumedIn(grid), `${formatCount(iterations)} iterations`, `seed ${seed}`].join(" · "),
      ...ownSettingsIn(run),
      ...(rows.length > 1 ? [`${poolName(grid.inOrder)}. ${describePool(grid)}`] : []),
    ],
    ...targets.map((_, column) => figuresAgainst(grid, column)),
    unlisted > 0 ? [`and ${counted(unlisted, "more target")}`] : [],
    ["Attackers", ...bullets(firstLines(roster, MOST_LISTED, rows.length))],
    notCounted(
      [...attackers, ...targets].flatMap(({ name, unit, kind, overlay }) =>
        // A copy's parts have the names of the original's.
        leftOutOf(unit, kind, overlay).map((each) => ({ ...each, bearer: name })),
      ),
    ),
  ]);
}
