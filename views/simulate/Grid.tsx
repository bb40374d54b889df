import { type ReactNode, useCallback, useEffect, useMemo, useRef } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Text } from "../../components/Text";
import { SPACE, layout, useTheme } from "../../components/theme";
import type { Run } from "../../state/run";
import { type Metric, rankBy } from "../../utils/metrics";
import { poolName } from "../../utils/toggles";
import { type Cell, useAppNavigation } from "../routes";
import { GridCell } from "./GridCell";
import type { GridWindow } from "./useGridWindow";

interface GridProps {
  run: Run;
  window: GridWindow;
  /** How far the cells are scrolled sideways; the defenders' names follow it. */
  across: Animated.Value;
}

export function rowsOf({ attackers }: Run): number {
  return attackers.length > 1 ? attackers.length + 1 : attackers.length;
}

export function GridHeader({ run, window, across }: GridProps): ReactNode {
  const { nameWidth, cellWidth, cellHeight, columns } = window;
  const backgroundColor = useTheme().page;
  const translateX = useMemo(() => Animated.multiply(across, -1), [across]);
  return (
    <View style={{ backgroundColor }}>
      <View style={[styles.line, { height: 0.7 * cellHeight }]}>
        <View style={[styles.columnName, { width: nameWidth, paddingLeft: 0 }]}>
          <Text size="caption" tone="muted">
            {run.attackers.length > 1 ? poolName(run.config.sharedPool !== false) : ""}
          </Text>
        </View>
        <View style={[layout.fill, styles.clip]}>
          <Animated.View style={[layout.fill, { transform: [{ translateX }] }]}>
            {columns.map((column) => (
              <View
                key={column}
                style={[
                  styles.columnName,
                  styles.placed,
                  { left: column * cellWidth, width: cellWidth },
                ]}
              >
                <Text size="caption" bold numberOfLines={3}>
                  {run.defenders[column].name}
                </Text>
              </View>
            ))}
          </Animated.View>
        </View>
      </View>
    </View>
  );
}

export function GridBody({
  run,
  window,
  across,
  metric,
}: GridProps & { metric: Metric }): ReactNode {
  const { nameWidth, cellWidth, cellHeight, rows, columns, onScrollAcross } = window;
  const { attackers, defenders, results } = run;
  const navigation = useAppNavigation();
  const scroller = useRef<ScrollView>(null);
  const standing = useMemo(() => rankBy(results, metric), [results, metric]);
  const open = useCallback((cell: Cell) => navigation.navigate("Result", { cell }), [navigation]);
  const height = rowsOf(run) * cellHeight;
  const rowName = (row: number): string => attackers[row]?.name ?? "Combined";
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: across } } }], {
    useNativeDriver: Platform.OS !== "web",
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      onScrollAcross(nativeEvent.contentOffset.x),
  });

  // With fewer columns than before, the old offset could lie past the end.
  useEffect(() => scroller.current?.scrollTo({ x: 0, animated: false }), [defenders.length]);

  return (
    <View style={[styles.line, { height }]}>
      <View style={{ width: nameWidth }}>
        {rows.map((row) => (
          <View key={row} style={[styles.rowName, { top: row * cellHeight, height: cellHeight }]}>
            <Text
              size="caption"
              bold
              numberOfLines={5}
              tone={row < attackers.length ? "text" : "accentText"}
            >
              {rowName(row)}
            </Text>
          </View>
        ))}
      </View>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        onScroll={onScroll}
        scrollEventThrottle={16}
        testID="results-grid"
      >
        <View style={{ width: defenders.length * cellWidth, height }}>
          {rows.flatMap((row) =>
            columns.map((column) => {
              const result = results[column * rowsOf(run) + row];
              return (
                <GridCell
                  key={`${row} ${column}`}
                  {...standing(result)}
                  result={result}
                  pairing={`${rowName(row)} against ${defenders[column].name}`}
                  metric={metric}
                  left={column * cellWidth}
                  top={row * cellHeight}
                  width={cellWidth}
                  height={cellHeight}
                  onOpen={open}
                />
              );
            }),
          )}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  clip: { overflow: "hidden" },
  placed: { position: "absolute", top: 0, bottom: 0 },
  columnName: { justifyContent: "flex-end", paddingLeft: 6, paddingBottom: SPACE.xs },
  rowName: { position: "absolute", left: 0, right: SPACE.xs, justifyContent: "center" },
});
