import { startTransition, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import type { Grid } from "../../analysis/simulate/grid";
import { type GridSizes, type Offset, sizesOf, windowOf } from "./gridSizes";

const ROWS_PER_PIECE = 2;

/**
 * How many of `count` pieces to draw: none at first, then one more with each frame, so that no one
 * layout blocks the screen. It starts again when `shape` changes, and once whole it stays whole.
 */
function usePieces(count: number, shape: string): number {
  const [drawn, setDrawn] = useState({ shape, pieces: 0 });
  const pieces = drawn.shape === shape ? drawn.pieces : 0;
  useEffect(() => {
    if (pieces === Infinity) return undefined;
    const next = { shape, pieces: pieces + 1 < count ? pieces + 1 : Infinity };
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(next)));
    return () => cancelAnimationFrame(frame);
  }, [pieces, count, shape]);
  return pieces;
}

interface DrawnGrid {
  grid: Grid;
  sizes: GridSizes;
  /** The indexes of those to draw. */
  lines: number[];
  columns: number[];
}

function useSizes(grid: Grid | null): GridSizes | null {
  const screen = useWindowDimensions();
  return grid && sizesOf(grid, screen);
}

/** The part of the grid that is near the screen, a few rows at a time when its layout is new. */
export function useDrawnGrid(grid: Grid | null, offset: Offset): DrawnGrid | null {
  const screen = useWindowDimensions();
  const sizes = useSizes(grid);
  const { lines = [], columns = [] } = grid && sizes ? windowOf(grid, sizes, screen, offset) : {};
  const shape = !grid ? "none" : grid.view.figure === "all" ? "four figures" : "one figure";
  const pieces = usePieces(Math.ceil(lines.length / ROWS_PER_PIECE), shape);
  const drawn = { lines: lines.slice(0, pieces * ROWS_PER_PIECE), columns: pieces ? columns : [] };
  return grid && sizes && { grid, sizes, ...drawn };
}
