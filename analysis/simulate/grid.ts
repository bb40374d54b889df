// A run as the grid shows it: what each cell says, its shade, and the order of the rows.
import { hasMeleeWeapon } from "../../models/profile";
import type { GridView } from "../../models/setup";
import type { Phase } from "../../models/simulation";
import { MISSING } from "../../utils/format";
import { averageOf, bestPlaces, figureText, fourFigures, leadingFigure } from "./metrics";
import type { Run } from "./run";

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

/** A place is an attacker's index in the run. The combined row's comes after the last. */
export interface Grid {
  run: Run;
  view: GridView;
  rowCount: number;
  /** Whether the cells are shares of one pool, which rank nobody. */
  inOrder: boolean;
  ranked: boolean;
  showsPhases: boolean;
  rowName: (place: number) => string;
  average: (place: number) => { value: number | null; text: string };
  cell: (place: number, column: number) => CellFacts;
}

export function poolName(shared: boolean): string {
  return shared ? "Together, in order" : "Each alone";
}

export function gridOf(run: Run, view: GridView): Grid {
  const { rows, columns, inputs } = run;
  const [metric, metrics] = [leadingFigure(view), fourFigures(view)];
  const several = rows.length > 1;
  const inOrder = several && inputs.config.sharedPool;
  const ranked = several && !inOrder;
  const best = columns.map(({ alone }) => new Set(ranked ? bestPlaces(metric, alone) : []));
  const hasMelee = rows.some(({ profile }) => hasMeleeWeapon(profile));
  const chooses = rows.map(
    ({ orders }) => hasMelee && (orders.phase ?? inputs.config.phase) === "stronger",
  );
  // Combined cells take no part: they would outshine all others.
  let highest = 0;
  for (const { results } of columns) {
    rows.forEach((_, place) => (highest = Math.max(highest, metric.value(results[place]) ?? 0)));
  }

  return {
    run,
    view,
    rowCount: rows.length + Number(several),
    inOrder,
    ranked,
    showsPhases: chooses.includes(true),
    rowName: (place) =>
      place < rows.length ? (inOrder ? `${place + 1}. ` : "") + rows[place].name : COMBINED,
    average(place) {
      const results = columns.map((column) => column.results[place]);
      const value = averageOf(metric, results);
      const canWipe = results.some((result) => result.canWipe);
      return { value, text: value === null ? MISSING : metric.format(value, canWipe) };
    },
    cell(place, column) {
      const result = columns[column].results[place];
      const figures = metrics.map((each) => figureText(each, result));
      const value = place < rows.length ? (metric.value(result) ?? 0) : 0;
      const phase = chooses[place] ? result.phase : null;
      const isBest = best[column].has(place);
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
  const { rows, columns } = grid.run;
  const places = Array.from({ length: grid.rowCount }, (_, place) => place);
  const column = columns.find(({ id }) => id === sort?.by);
  if (!sort || (!column && sort.by !== AVERAGE)) return places;
  const { value } = leadingFigure(grid.view);
  const keys = rows.map((_, place) => {
    const figure = column ? value(column.results[place]) : grid.average(place).value;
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
