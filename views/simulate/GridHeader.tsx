import { type ReactNode, memo } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { type Alike, countedName } from "../../analysis/simulate/alike";
import { AVERAGE, type Grid, type Sort } from "../../analysis/simulate/grid";
import type { Column } from "../../analysis/simulate/run";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { SPACE, layout, useTheme } from "../../components/theme";
import { GridKey } from "./GridKey";
import { GridName } from "./GridName";
import { GAP, type GridSizes } from "./gridSizes";

interface Sorting {
  sort: Sort | null;
  onSort: (by: string) => void;
}

function sortMarks(sort: Sort | null, by: string): [arrow: string, spoken: string] {
  if (sort?.by !== by) return ["", ""];
  return sort.lowestFirst ? ["↑", ", now lowest first"] : ["↓", ", now highest first"];
}

interface HeadingProps extends Sorting {
  column: Alike<Column>;
  index: number;
  sizes: GridSizes;
}

const Heading = memo(function Heading(props: HeadingProps): ReactNode {
  const { column, index, sizes, sort, onSort } = props;
  const { id, notes } = column.first;
  const name = countedName(column);
  const { cellWidth, headerHeight, narrow } = sizes;
  const [arrow, spoken] = sortMarks(sort, id);
  return (
    <Touch
      aria-label={`Sort by ${[name, ...notes].join(", ")}${spoken}`}
      repeats="sort"
      onPress={() => onSort(id)}
      style={[
        styles.heading,
        narrow && layout.centred,
        { left: index * cellWidth, width: cellWidth - GAP },
      ]}
    >
      <View style={narrow && [styles.turned, { width: headerHeight - 2 * SPACE.xs }]}>
        <GridName
          name={arrow + name}
          notes={notes}
          lines={narrow ? 3 : 4}
          accented={arrow !== ""}
          centred={!narrow}
        />
      </View>
    </Touch>
  );
});

interface GridHeaderProps extends Sorting {
  grid: Grid;
  sizes: GridSizes;
  /** The indexes of those to draw. */
  columns: number[];
  /** How far the cells are scrolled sideways; the defenders' names follow it. */
  across: Animated.Value;
}

export function GridHeader(props: GridHeaderProps): ReactNode {
  const { grid, sizes, columns, across, sort, onSort } = props;
  const backgroundColor = useTheme().page;
  const translateX = Animated.multiply(across, -1);
  const [arrow, spoken] = sortMarks(sort, AVERAGE);
  return (
    <View style={[styles.header, { height: sizes.headerHeight, backgroundColor }]}>
      <View style={[styles.corner, { width: sizes.pinnedWidth }]}>
        <GridKey grid={grid} narrow={sizes.narrow} />
        {sizes.averageWidth > 0 && (
          <Touch
            aria-label={`Sort by average${spoken}`}
            repeats="sort"
            onPress={() => onSort(AVERAGE)}
            style={styles.average}
          >
            <Text size="caption" bold tone={arrow ? "accentText" : "text"}>{`${arrow}Avg`}</Text>
          </Touch>
        )}
      </View>
      <View style={[layout.fill, styles.clip]}>
        <Animated.View
          style={[
            layout.fill,
            { width: grid.columns.length * sizes.cellWidth, transform: [{ translateX }] },
          ]}
        >
          {columns.map((index) => (
            <Heading
              key={index}
              column={grid.columns[index]}
              index={index}
              sizes={sizes}
              sort={sort}
              onSort={onSort}
            />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", paddingLeft: SPACE.lg },
  corner: {
    flexDirection: "row",
    justifyContent: "space-between",
    alignItems: "flex-end",
    paddingBottom: SPACE.xs,
  },
  average: { alignItems: "flex-end", justifyContent: "flex-end", paddingRight: SPACE.xs },
  clip: { overflow: "hidden" },
  heading: { position: "absolute", top: 0, bottom: SPACE.xs, justifyContent: "flex-end" },
  turned: { transform: [{ rotate: "-90deg" }] },
});
