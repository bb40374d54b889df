// A run as the grid shows it: what each cell says, its shade, and the order of the rows.
import { hasMeleeWeapon } from "../../models/profile";
import type { GridView } from "../../models/setup";
import type { Phase } from "../../models/simulation";
import { MISSING } from "../../utils/format";
import { type Alike, alikeAmong, countedName } from "./alike";
import { averageOf, figureText, fourFigures, leadingFigure } from "./metrics";
import { listAmong } from "./picks";
import type { Column, Row, Run, Score } from "./run";
import { bestAgainst, measureOf } from "./verdicts/buys";
import { isListed } from "./verdicts/finding";

export const COMBINED = "Combined";
/** In a `Sort`, in place of a defender's id. */
export const AVERAGE = "average";

export interface Sort {
  by: string;
  lowestFirst: boolean;
}

export interface CellFacts {
  /** The four figures, and the leading one. */
  figures: string[];
  leading: string;
  /** All that the cell says, with units. */
  sentence: string;
  /** Set where the app chose it. */
  phase: Phase | null;
  /** The leading figure as a share of the highest in the grid. */
  strength: number;
  best: boolean;
}

/** A place is an index in `rows`. The combined row's comes after the last. */
export interface Grid {
  run: Run;
  view: GridView;
  /** Identical units share one, except attackers in order, whose shares differ by their turn. */
  rows: Alike<Row>[];
  columns: Alike<Column>[];
  rowCount: number;
  /** Whether the cells are shares of one pool, which rank nobody. */
  inOrder: boolean;
  ranked: boolean;
  showsPhases: boolean;
  rowName: (place: number) => string;
  score: (place: number, column: number) => Score;
  average: (place: number) => { value: number | null; text: string };
  cell: (place: number, column: number) => CellFacts;
}

export function poolName(shared: boolean): string {
  return shared ? "Together, in order" : "Each alone";
}

export function gridOf(run: Run, view: GridView): Grid {
  const { config } = run.inputs;
  const [metric, metrics] = [leadingFigure(view), fourFigures(view)];
  const list = listAmong(run.rows);
  const inOrder = list.length > 1 && config.sharedPool;
  const rows = inOrder
    ? run.rows.map((first, at) => ({ first, places: [at], name: first.name }))
    : alikeAmong(run.rows);
  const columns = alikeAmong(run.columns);
  const ranked = !inOrder && rows.filter(({ first }) => isListed(first)).length > 1;
  const measure = measureOf(run);
  const best = columns.map(({ first }) => new Set(ranked ? bestAgainst(run, first, measure) : []));
  const hasMelee = rows.some(({ first }) => hasMeleeWeapon(first.profile));
  const chooses = rows.map(
    ({ first }) => hasMelee && (first.orders.phase ?? config.phase) === "stronger",
  );
  const inRun = (place: number): number => rows.at(place)?.places[0] ?? run.rows.length;
  const score = (place: number, column: number): Column["results"][number] =>
    columns[column].first.results[inRun(place)];
  // Combined cells take no part: they would outshine all others.
  let highest = 0;
  columns.forEach((_, column) => {
    rows.forEach((__, at) => (highest = Math.max(highest, metric.value(score(at, column)) ?? 0)));
  });

  return {
    run,
    view,
    rows,
    columns,
    rowCount: rows.length + Number(list.length > 1),
    inOrder,
    ranked,
    showsPhases: chooses.includes(true),
    rowName(place) {
      const row = rows.at(place);
      const turn = row && inOrder ? list.indexOf(row.first) + 1 : 0;
      return row ? (turn > 0 ? `${turn}. ` : "") + countedName(row) : COMBINED;
    },
    score,
    average(place) {
      const results = columns.map((_, column) => score(place, column));
      const value = averageOf(metric, results);
      const canWipe = results.some((result) => result.canWipe);
      return { value, text: value === null ? MISSING : metric.format(value, canWipe) };
    },
    cell(place, column) {
      const result = score(place, column);
      const figures = metrics.map((each) => figureText(each, result));
      const value = place < rows.length ? (metric.value(result) ?? 0) : 0;
      const phase = chooses[place] ? result.phase : null;
      const isBest = best[column].has(inRun(place));
      const said = metrics.map(({ unit }, at) => `${figures[at]} ${unit}`);
      return {
        figures,
        leading: figures[metrics.indexOf(metric)],
        sentence: [...said, phase, isBest && "★ best against this target"]
          .filter(Boolean)
          .join(", "),
        phase,
        strength: value < metric.least ? 0 : value / highest,
        best: isBest,
      };
    },
  };
}

/** The places from top to bottom, by the figures shown. Rows without one, then Combined, are last. */
export function rowOrder(grid: Grid, sort: Sort | null): number[] {
  const { rows, columns } = grid;
  const places = Array.from({ length: grid.rowCount }, (_, place) => place);
  const column = columns.findIndex(({ first }) => first.id === sort?.by);
  if (!sort || (column < 0 && sort.by !== AVERAGE)) return places;
  const { value } = leadingFigure(grid.view);
  const keys = rows.map((_, place) => {
    const figure = column < 0 ? grid.average(place).value : value(grid.score(place, column));
    return figure === null ? Number.MAX_VALUE : sort.lowestFirst ? figure : -figure;
  });
  const combined = places.splice(rows.length);
  return [...places.sort((a, b) => keys[a] - keys[b] || a - b), ...combined];
}

/** Taps on one heading go from highest first to lowest first, and back to the list's order. */
export function nextSort(sort: Sort | null, by: string): Sort | null {
  if (sort?.by !== by) return { by, lowestFirst: false };
  return sort.lowestFirst ? null : { by, lowestFirst: true };
}
