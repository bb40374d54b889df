import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Grid } from "../../analysis/simulate/grid";
import { leadingFigure } from "../../analysis/simulate/metrics";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { SPACE, useTheme } from "../../components/theme";
import { configChanged } from "../../state/simulation";
import { useAppDispatch } from "../../state/store";
import { FourFigures, cellStyles } from "./GridCell";

const LABELS = ["wounds", "slain", "wipe", "ROI"];

/** Says once what every cell holds. Under ROI, a tap changes how that is counted. */
export function GridKey({ grid, narrow }: { grid: Grid; narrow: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const borderColor = useTheme().line;
  const { figure, roiByWounds } = grid.view;
  if (figure === "all") {
    return (
      <View aria-hidden style={[cellStyles.cell, styles.key, styles.outlined, { borderColor }]}>
        <FourFigures texts={LABELS} />
      </View>
    );
  }
  const { title } = leadingFigure(grid.view);
  const words = (
    <Text size="caption" tone="muted">
      <Text size="caption" bold>
        {title}
      </Text>
      {narrow && grid.showsPhases && "\nS: shooting\nM: melee"}
    </Text>
  );
  if (figure !== "roi") return <View style={styles.key}>{words}</View>;
  const offer = `Use ${roiByWounds ? "models" : "wounds"}`;
  return (
    <Touch
      aria-label={`${title}. ${offer}`}
      onPress={() => dispatch(configChanged({ roiByWounds: !roiByWounds }))}
      style={styles.key}
    >
      {words}
      <Text size="caption" bold tone="accentText">
        {offer}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, maxWidth: "75%" },
  outlined: { borderWidth: StyleSheet.hairlineWidth, paddingVertical: SPACE.xs },
});
