import { type ReactNode, memo } from "react";
import { StyleSheet } from "react-native";
import { countedName } from "../../analysis/simulate/alike";
import { COMBINED, type Grid } from "../../analysis/simulate/grid";
import type { Cell } from "../../analysis/simulate/run";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { RADIUS, useTheme } from "../../components/theme";
import { GAP, type GridSizes } from "./gridSizes";

/** Two lines of two. The grid's key has the same shape, with labels for figures. */
export function FourFigures({ texts: [wounds, slain, wipe, roi] }: { texts: string[] }): ReactNode {
  return (
    <>
      <Text size="caption" centred style={cellStyles.half}>
        <Text size="caption" bold>
          {wounds}
        </Text>
        {`\n${wipe}`}
      </Text>
      <Text size="caption" centred style={cellStyles.half}>{`${slain}\n${roi}`}</Text>
    </>
  );
}

interface GridCellProps {
  grid: Grid;
  sizes: GridSizes;
  place: number;
  column: number;
  /** Where sorting has put its row. */
  line: number;
  onOpen: (cell: Cell) => void;
}

export const GridCell = memo(function GridCell(props: GridCellProps): ReactNode {
  const { grid, sizes, place, column, line, onOpen } = props;
  const { cellWidth, cellHeight, narrow } = sizes;
  const { shades } = useTheme();
  const { figures, leading, sentence, phase, strength, best } = grid.cell(place, column);
  const attacker = grid.rows.at(place);
  const defender = grid.columns[column];
  const marks = [best && "★", narrow ? phase?.[0].toUpperCase() : phase].filter(Boolean).join(" ");
  const frame = {
    left: column * cellWidth,
    top: line * cellHeight,
    width: cellWidth - GAP,
    height: cellHeight - GAP,
    backgroundColor: shades[Math.round(strength * (shades.length - 1))],
  };
  return (
    <Touch
      aria-label={`${attacker ? countedName(attacker) : COMBINED} against ${countedName(defender)}: ${sentence}`}
      onPress={() =>
        onOpen({ attackerId: attacker?.first.id ?? null, defenderId: defender.first.id })
      }
      style={[cellStyles.cell, cellStyles.placed, frame]}
    >
      {grid.view.figure === "all" ? <FourFigures texts={figures} /> : <Text bold>{leading}</Text>}
      {marks !== "" && (
        <Text size="caption" centred style={cellStyles.marks}>
          {marks}
        </Text>
      )}
    </Touch>
  );
});

export const cellStyles = StyleSheet.create({
  cell: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
    borderRadius: RADIUS.sm,
  },
  placed: { position: "absolute" },
  half: { flexGrow: 1, minWidth: "40%", lineHeight: 16 },
  marks: { width: "100%", lineHeight: 16 },
});
