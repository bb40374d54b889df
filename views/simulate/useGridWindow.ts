// The grid's measurements, and which of its rows and columns are near enough the screen to draw.
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { MAX_WIDTH, SPACE } from "../../components/theme";

export const GAP = 2;
// A grid this small is drawn whole, so that a screen reader finds every cell.
const SMALL_GRID = 36;

export interface GridWindow {
  nameWidth: number;
  cellWidth: number;
  cellHeight: number;
  rows: number[];
  columns: number[];
  /** These take the distance scrolled past the first cell. */
  onScrollDown: (offset: number) => void;
  onScrollAcross: (offset: number) => void;
}

function indexesAround(first: number, shown: number, count: number): number[] {
  const start = Math.max(0, Math.min(first, count - shown) - 1);
  return Array.from({ length: Math.min(count - start, shown + 3) }, (_, index) => start + index);
}

export function useGridWindow(rowCount: number, columnCount: number): GridWindow {
  const { width, height, fontScale } = useWindowDimensions();
  const [firstRow, setFirstRow] = useState(0);
  const [firstColumn, setFirstColumn] = useState(0);
  const scale = Math.max(1, Math.min(2, fontScale));
  const gridWidth = Math.min(width, MAX_WIDTH) - 2 * SPACE.lg;
  const nameWidth = Math.round(Math.min(0.42, 0.3 * scale) * gridWidth);
  const room = gridWidth - nameWidth;
  // Where there are more columns than fit, one is cut off, to show that the grid scrolls.
  const fitting = Math.max(1, Math.floor(room / (90 * scale)));
  const cellWidth = columnCount <= fitting ? room / columnCount : 92 * scale;
  const cellHeight = 80 * scale;
  const whole = rowCount * columnCount <= SMALL_GRID;
  return {
    nameWidth,
    cellWidth,
    cellHeight,
    rows: indexesAround(firstRow, whole ? rowCount : Math.floor(height / cellHeight) - 2, rowCount),
    columns: indexesAround(firstColumn, whole ? columnCount : fitting, columnCount),
    onScrollDown: (offset) => setFirstRow(Math.max(0, Math.floor(offset / cellHeight))),
    onScrollAcross: (offset) => setFirstColumn(Math.max(0, Math.floor(offset / cellWidth))),
  };
}
