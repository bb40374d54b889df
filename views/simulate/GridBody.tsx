import { type ReactNode, memo, useEffect, useRef } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
  StyleSheet,
  View,
} from "react-native";
import type { Grid } from "../../analysis/simulate/grid";
import type { Cell } from "../../analysis/simulate/run";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { SPACE, layout } from "../../components/theme";
import { useAppNavigation } from "../routes";
import { GridCell } from "./GridCell";
import { GridName } from "./GridName";
import { GAP, type GridSizes } from "./gridSizes";

interface RowProps {
  grid: Grid;
  sizes: GridSizes;
  onAdjust: (attackerId: string) => void;
}

const RowHead = memo(function RowHead(
  props: RowProps & { place: number; line: number },
): ReactNode {
  const { grid, sizes, place, line, onAdjust } = props;
  const { cellHeight, averageWidth } = sizes;
  const row = grid.rows.at(place)?.first;
  const name = <GridName name={grid.rowName(place)} notes={row?.notes} lines={3} accented={!row} />;
  const average = grid.average(place).text;
  return (
    <View style={[styles.rowHead, { top: line * cellHeight, height: cellHeight - GAP }]}>
      {row ? (
        <Touch
          aria-label={`Adjust ${[row.name, ...row.notes].join(", ")}`}
          onPress={() => onAdjust(row.id)}
          style={styles.name}
        >
          {name}
        </Touch>
      ) : (
        <View style={layout.fill}>{name}</View>
      )}
      {averageWidth > 0 && (
        <Text
          role="note"
          aria-label={`Average ${average}`}
          size="caption"
          style={[styles.average, { minWidth: averageWidth }]}
        >
          {average}
        </Text>
      )}
    </View>
  );
});

interface GridBodyProps extends RowProps {
  /** The attackers' places, from top to bottom. */
  order: number[];
  /** The indexes of those to draw. */
  lines: number[];
  columns: number[];
  across: Animated.Value;
  onScrollAcross: (offset: number) => void;
}

export function GridBody(props: GridBodyProps): ReactNode {
  const { grid, sizes, order, lines, columns, across, onScrollAcross, onAdjust } = props;
  const navigation = useAppNavigation();
  const scroller = useRef<ScrollView>(null);
  const open = (cell: Cell): void => navigation.navigate("Result", { cell });
  const height = grid.rowCount * sizes.cellHeight;
  const width = grid.columns.length * sizes.cellWidth;
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: across } } }], {
    useNativeDriver: Platform.OS !== "web",
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      onScrollAcross(nativeEvent.contentOffset.x),
  });

  // In a narrower grid than before, the old offset could lie past the end.
  const widthBefore = useRef(width);
  useEffect(() => {
    if (width < widthBefore.current) scroller.current?.scrollTo({ x: 0, animated: false });
    widthBefore.current = width;
  }, [width]);

  return (
    <View style={[styles.body, { height }]}>
      <View style={{ width: sizes.pinnedWidth }}>
        {lines.map((line) => (
          <RowHead
            key={line}
            grid={grid}
            sizes={sizes}
            place={order[line]}
            line={line}
            onAdjust={onAdjust}
          />
        ))}
      </View>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        onScroll={onScroll}
        scrollEventThrottle={16}
        testID="results-grid"
      >
        <View style={{ width, height }}>
          {lines.flatMap((line) =>
            columns.map((column) => (
              <GridCell
                key={`${line} ${column}`}
                grid={grid}
                sizes={sizes}
                place={order[line]}
                column={column}
                line={line}
                onOpen={open}
              />
            )),
          )}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", paddingLeft: SPACE.lg },
  rowHead: { position: "absolute", left: 0, right: 0, flexDirection: "row", alignItems: "center" },
  name: { flex: 1, justifyContent: "center" },
  average: { textAlign: "right", paddingRight: SPACE.xs },
});
