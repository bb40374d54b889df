// The grid's measurements, and which of its rows and columns are near enough the screen to draw.
import type { ScaledSize } from "react-native";
import type { Grid } from "../../analysis/simulate/grid";
import { MAX_WIDTH, SPACE, TOUCH_SIZE } from "../../components/theme";

export const GAP = 2;
const SMALLEST = TOUCH_SIZE + GAP;
/** The narrowest column that takes two figures side by side, or a name across. */
const WIDE = 78;
const WIDEST = 160;
// A grid this small is drawn whole, so that a screen reader finds every cell.
const SMALL_GRID = 36;

export interface GridSizes {
  /** The names, with the averages if there are any. */
  pinnedWidth: number;
  /** 0 where there is only one defender. */
  averageWidth: number;
  cellWidth: number;
  cellHeight: number;
  headerHeight: number;
  /** Whether defenders' names are turned on their side, and phases shortened to a letter. */
  narrow: boolean;
}

export function sizesOf(grid: Grid, { width, fontScale }: ScaledSize): GridSizes {
  const { columns, view, ranked, showsPhases } = grid;
  const scale = Math.max(1, Math.min(2, fontScale));
  const count = columns.length;
  const all = view.figure === "all";
  const gridWidth = Math.min(width, MAX_WIDTH) - 2 * SPACE.lg;
  const pinnedWidth = Math.round(
    Math.min(0.55 * gridWidth, Math.max(130 * scale, 0.3 * gridWidth)),
  );
  const share = (gridWidth - pinnedWidth + GAP) / count;
  const cellWidth = Math.max((all ? WIDE : SMALLEST) * scale, Math.min(WIDEST * scale, share));
  const narrow = cellWidth < WIDE * scale;
  return {
    pinnedWidth: Math.max(pinnedWidth, gridWidth + GAP - count * cellWidth),
    averageWidth: count > 1 ? 36 * scale : 0,
    cellWidth,
    cellHeight: (all && (ranked || showsPhases) ? 58 : SMALLEST) * scale,
    headerHeight: (narrow ? 100 : 62) * scale,
    narrow,
  };
}

/** How far the screen's corner is past the grid's, in multiples of `SCROLL_STEP`. */
export interface Offset {
  down: number;
  across: number;
}

export const SCROLL_STEP = SMALLEST;

/** Those of `count` rows or columns that lie within `room` of `offset`, with a step to spare. */
function indexesInView(offset: number, room: number, size: number, count: number): number[] {
  const start = Math.min(offset, count * size - room);
  const from = Math.max(0, Math.floor((start - SCROLL_STEP) / size));
  const to = Math.min(count, Math.max(2, Math.ceil((start + room + SCROLL_STEP) / size)));
  return Array.from({ length: to - from }, (_, index) => from + index);
}

export function windowOf(
  { rowCount, columns }: Grid,
  { pinnedWidth, cellWidth, cellHeight, headerHeight }: GridSizes,
  screen: ScaledSize,
  { down, across }: Offset,
): { lines: number[]; columns: number[] } {
  const columnCount = columns.length;
  if (rowCount * columnCount <= SMALL_GRID) {
    return { lines: [...Array(rowCount).keys()], columns: [...Array(columnCount).keys()] };
  }
  const width = Math.min(screen.width, MAX_WIDTH) - SPACE.lg - pinnedWidth;
  return {
    lines: indexesInView(down, screen.height - headerHeight, cellHeight, rowCount),
    columns: indexesInView(across, width, cellWidth, columnCount),
  };
}
