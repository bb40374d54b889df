import { type ReactNode, useDeferredValue, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { type Sort, nextSort, rowOrder } from "../../analysis/simulate/grid";
import { Page } from "../../components/Page";
import { Text } from "../../components/Text";
import { SPACE, layout } from "../../components/theme";
import { selectGrid } from "../../state/simulationSelectors";
import { useAppSelector } from "../../state/store";
import { GridBody } from "./GridBody";
import { GridHeader } from "./GridHeader";
import { Overview } from "./Overview";
import { useDrawnGrid } from "./useDrawnGrid";
import { usePageScroll } from "./usePageScroll";

const STICKY = [2];

interface ResultsPageProps {
  onAdjust: (attackerId: string) => void;
  children: ReactNode;
}

/** One scrolling page: its children, then the last run's grid under a sticky row of names. */
export function ResultsPage({ onAdjust, children }: ResultsPageProps): ReactNode {
  // Deferred, so that React draws a new grid in pieces.
  const grid = useDeferredValue(useAppSelector(selectGrid));
  const [sort, setSort] = useState<Sort | null>(null);
  const [across] = useState(() => new Animated.Value(0));
  const { page, offset, onScrollAcross, onSetupLayout, onOverviewLayout } = usePageScroll();
  const drawn = useDrawnGrid(grid, offset);
  const order = grid && rowOrder(grid, sort);
  const shown = drawn && order && { ...drawn, order, across };

  return (
    <Page
      {...page}
      contentContainerStyle={styles.content}
      stickyHeaderIndices={grid ? STICKY : undefined}
    >
      <View style={[layout.gutter, styles.setup]} onLayout={onSetupLayout}>
        {children}
      </View>
      {grid && (
        <View style={layout.gutter} onLayout={onOverviewLayout}>
          <Overview grid={grid} />
        </View>
      )}
      {shown && (
        <GridHeader {...shown} sort={sort} onSort={(by) => setSort((was) => nextSort(was, by))} />
      )}
      {shown && <GridBody {...shown} onScrollAcross={onScrollAcross} onAdjust={onAdjust} />}
      {grid && (
        <Text size="caption" tone="muted" style={[layout.gutter, styles.hint]}>
          Tap a cell for its details, a heading to sort by it, or an attacker to adjust or copy it.
        </Text>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // The grid runs to the screen's edge, so each part keeps its own gutter.
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  setup: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  hint: { paddingTop: SPACE.sm },
});
