import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from "react";
import { Animated, Dimensions, type ScrollView, StyleSheet, View } from "react-native";
import { Page } from "../../components/Page";
import { SPACE } from "../../components/theme";
import { useAppSelector } from "../../state/store";
import { METRICS } from "../../utils/metrics";
import { GridBody, GridHeader, rowsOf } from "./Grid";
import { GridLegend } from "./GridLegend";
import { useGridWindow } from "./useGridWindow";

const GRID_HEADER_INDEX = 2;
// Long enough for a new grid to be laid out, so that there is somewhere to scroll to.
const LAYOUT_MS = 50;

/** One scrolling page: its children, then the last run's grid under a sticky row of names. */
export function ResultsPage({ children }: { children: ReactNode }): ReactNode {
  // Deferred, so that React draws a new grid in pieces.
  const run = useDeferredValue(useAppSelector((state) => state.run.last));
  const [metric, setMetric] = useState(METRICS[0]);
  const [across] = useState(() => new Animated.Value(0));
  const window = useGridWindow(run ? rowsOf(run) : 0, run?.defenders.length ?? 0);
  const page = useRef<ScrollView>(null);
  const heights = useRef({ setup: 0, legend: 0 });

  useEffect(() => {
    if (!run) return undefined;
    const timer = setTimeout(() => {
      const { setup, legend } = heights.current;
      // On a small screen the legend gives way to the cells.
      const legendRoom = Dimensions.get("window").height * 0.25;
      page.current?.scrollTo({ y: setup + Math.max(0, legend - legendRoom) });
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [run]);

  return (
    <Page
      ref={page}
      contentContainerStyle={styles.content}
      stickyHeaderIndices={run ? [GRID_HEADER_INDEX] : undefined}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        const { setup, legend } = heights.current;
        window.onScrollDown(nativeEvent.contentOffset.y - setup - legend);
      }}
    >
      <View
        style={styles.setup}
        onLayout={({ nativeEvent }) => (heights.current.setup = nativeEvent.layout.height)}
      >
        {children}
      </View>
      {run && (
        <View onLayout={({ nativeEvent }) => (heights.current.legend = nativeEvent.layout.height)}>
          <GridLegend run={run} metric={metric} onChange={setMetric} />
        </View>
      )}
      {run && <GridHeader run={run} window={window} across={across} />}
      {run && <GridBody run={run} window={window} across={across} metric={metric} />}
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: 0 }, setup: { paddingBottom: SPACE.lg } });
