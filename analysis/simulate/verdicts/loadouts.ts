// Whether a change to a unit pays, and what the change is.
import { sum } from "../../../models/army/unit";
import { counted, formatMean, formatRoi } from "../../../utils/format";
import { formatPoints, ruleTitles, weaponLine } from "../../../utils/statLines";
import type { Verdict } from "../../result/followUps";
import { METRICS } from "../metrics";
import type { Column, Row, Run } from "../run";
import { type Finding, isListed, named, targetsOf } from "./finding";
import { type Rival, type Rivalry, squadSize } from "./rivals";

const LEAST_LEAD = 1.01;

/** By name and stats, how many of each weapon it has. */
function armoury({ profile }: Row): Map<string, { name: string; stats: string; count: number }> {
  const found = new Map<string, { name: string; stats: string; count: number }>();
  for (const weapon of profile.weapons.filter(({ enabled }) => enabled)) {
    const stats = [weaponLine(weapon), ...ruleTitles(weapon.rules)].join(" · ");
    const known = found.get(weapon.name + stats)?.count ?? 0;
    found.set(weapon.name + stats, {
      name: weapon.name,
      stats,
      count: known + (weapon.count ?? profile.models),
    });
  }
  return found;
}

/** What the row has and its rival lacks: "2× Plasma gun", "Lethal Hits". */
function extrasOf(row: Row, rival: Row): string[] {
  const notes = row.notes.filter((note) => !rival.notes.includes(note));
  // A copy's notes already say all that was changed.
  if (!isListed(row) || !isListed(rival)) return notes;
  const [own, theirs] = [armoury(row), armoury(rival)];
  const weapons = [...own].flatMap(([key, { name, stats, count }]) => {
    const more = count - (theirs.get(key)?.count ?? 0);
    const isNamesake = !theirs.has(key) && [...theirs.values()].some((each) => each.name === name);
    return more > 0 ? `${more}× ${name}${isNamesake ? ` (${stats})` : ""}` : [];
  });
  return [...weapons, ...notes];
}

/** By target. Between sizes it is the pace, since overkill would always favour the smaller unit. */
function figuresOf(
  { row, place }: Rival,
  columns: readonly Column[],
  byPace: boolean,
  byPoints: boolean,
): number[] {
  return columns.map(({ alone, squads, paces, profile }) => {
    const score = squads.get(row) ?? alone[place];
    if (byPace && byPoints)
      return (100 * sum(paces[place]) * (profile.points ?? 0)) / (row.profile.points ?? 1);
    return byPoints ? (score.woundRoi ?? 0) : score.meanDamage;
  });
}

function compare(pair: Rivalry, targets: readonly Column[]): Verdict & { differs: boolean } {
  const [first, second] = pair.map(({ row }) => row);
  const priced = targets.filter(({ profile }) => profile.points);
  const byPoints = priced.length > 0 && !!first.profile.points && !!second.profile.points;
  const columns = byPoints ? priced : targets;
  const byPace = squadSize(first) !== squadSize(second);
  const figures = pair.map((rival) => figuresOf(rival, columns, byPace, byPoints));
  const [own, other] = figures.map((each) => sum(each) / columns.length);
  const { least, unit } = byPoints ? METRICS.woundRoi : METRICS.wounds;
  const extras = [extrasOf(first, second), extrasOf(second, first)];
  const [subject, object] = [first, second].map(({ name }, at) =>
    extras[at].length > 0
      ? `${name} with ${named(
          extras[at].map((each) => ({ name: each })),
          3,
        )}`
      : name,
  );
  const margin = other < least ? "far" : formatRoi(100 * Math.abs(own / other - 1));
  const more = byPoints
    ? `returns ${margin} ${own > other ? "more" : "less"} per point`
    : `deals ${margin} ${own > other ? "more" : "fewer"} wounds`;
  const sentence =
    Math.max(own, other) < least
      ? `${subject} and ${object} both do next to nothing here`
      : Math.max(own, other) < LEAST_LEAD * Math.min(own, other)
        ? `${subject} comes out level with ${object}`
        : `${subject} ${more} than ${object}`;
  const lines = [first, second].map(({ name, profile }, at) => {
    const average = [own, other][at];
    const wins = figures[at].filter(
      (figure, target) => figure > LEAST_LEAD * figures[1 - at][target],
    ).length;
    const who = [name, formatPoints(profile.points), ...extras[at]].filter(Boolean).join(" · ");
    const figure = byPoints ? `${formatMean(average)}%` : formatMean(average, 2);
    const ahead = columns.length > 1 ? `, ahead against ${wins} of ${columns.length}` : "";
    return `${who}: ${figure} ${unit}${byPace && byPoints ? " before overkill" : ""}${ahead}`;
  });
  // Lists charge more for a third squad, which is no loadout.
  const differs = !isListed(first) || extras.flat().length > 0;
  return { sentence, small: lines.join("\n"), differs };
}

export function loadouts(run: Run): Finding[] {
  const targets = targetsOf(run);
  const verdicts = run.rivalries
    .map((pair) => compare(pair, targets))
    .filter(({ differs }) => differs);
  if (verdicts.length === 0) return [];
  const more = verdicts.length > 1 ? `. ${counted(verdicts.length - 1, "more comparison")}` : "";
  return [
    {
      topic: "Loadouts",
      headline: verdicts[0].sentence + more,
      method:
        "A copy against its original, or squads of one name and size without their leaders. It is the average ROI by wounds over these targets, or the wounds where points are missing.",
      verdicts: () => verdicts.map(({ sentence, small }) => ({ sentence, small })),
    },
  ];
}
