// What a grid rests on, in words, and the whole of it as text.
import { leftOutOf } from "../../models/army/leftOut";
import { situationFor } from "../../models/attack";
import { counted, firstLines, formatCount } from "../../utils/format";
import { abilitiesOn } from "../result/assumptions";
import { MOST_LISTED } from "../result/breakdown";
import { rerollsOnce } from "../result/rerolls";
import { bullets, listed, notCounted, paragraphs, priced, targetText } from "../result/textParts";
import { countedName } from "./alike";
import { type Grid, poolName } from "./grid";
import { METRICS } from "./metrics";
import type { Inputs, Run } from "./run";
import { measureOf } from "./verdicts/buys";
import { verdictsText } from "./verdictsText";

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

const FIRST_SEQUENCE = 1;

/** The dice sequence is named only where the player has changed it. */
export function describeRolls({ iterations, seed }: Inputs["config"]): string {
  const sequence = seed === FIRST_SEQUENCE ? "" : ` · dice sequence ${seed}`;
  return `${formatCount(iterations)} iterations${sequence}`;
}

/** How to read the cells. */
export function legendOf({ run, inOrder, ranked }: Grid): string {
  if (inOrder) {
    const once = rerollsOnce(run.inputs.config) && sharesStratagems(run);
    return `Each attacks what the earlier ones left.${once ? " Each stratagem is used once in all." : ""}`;
  }
  if (!ranked) return "Each attacks a fresh target.";
  return measureOf(run) === METRICS.woundRoi
    ? "★ Best buy: the highest ROI by wounds."
    : "★ The most wounds dealt.";
}

function figuresAgainst(grid: Grid, column: number): string[] {
  const { rows, columns, rowCount } = grid;
  const { attack } = columns[column].first;
  const defender = { ...attack.defender, name: countedName(columns[column]) };
  const line = (place: number): string =>
    `${grid.rowName(place)}: ${grid.cell(place, column).sentence}`;
  const lines = rows.slice(0, MOST_LISTED).map((_, place) => line(place));
  return [
    ...targetText({ ...attack, defender }),
    ...firstLines(lines, MOST_LISTED, rows.length),
    ...(rowCount > rows.length ? [line(rows.length)] : []),
  ];
}

export function gridText(grid: Grid, isOutOfDate: boolean): string {
  const { run, rows, columns } = grid;
  const [attackers, targets] = [rows.slice(0, MOST_LISTED), columns.slice(0, MOST_LISTED)];
  const unlisted = columns.length - targets.length;
  const roster = attackers.map((row) =>
    [
      priced({ ...row.first.profile, name: countedName(row) }),
      ...listed("switched on", abilitiesOn(row.first.profile)),
    ].join(" · "),
  );
  return paragraphs([
    [
      `${counted(run.rows.length, "attacker")} against ${counted(run.columns.length, "defender")}`,
      ...(isOutOfDate ? ["Out of date: the units or options have changed since this run."] : []),
    ],
    ...verdictsText(run),
    [
      [...assumedIn(grid), describeRolls(run.inputs.config)].join(" · "),
      ...ownSettingsIn(run),
      ...(run.rows.length > 1 ? [`${poolName(grid.inOrder)}. ${legendOf(grid)}`] : []),
    ],
    ...targets.map((_, column) => figuresAgainst(grid, column)),
    unlisted > 0 ? [`and ${counted(unlisted, "more target")}`] : [],
    ["Attackers", ...bullets(firstLines(roster, MOST_LISTED, rows.length))],
    notCounted(
      [...attackers, ...targets].flatMap(({ first: { name, unit, kind, overlay } }) =>
        // A copy's parts have the names of the original's.
        leftOutOf(unit, kind, overlay).map((each) => ({ ...each, bearer: name })),
      ),
    ),
  ]);
}
