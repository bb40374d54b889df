import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { toThresholds } from "../utils/distribution";
import { formatChance } from "../utils/format";
import { Text } from "./Text";
import { ACCENT, RADIUS, SPACE, layout } from "./theme";

const MOST_TABLE_ROWS = 50;
const BAR_SLOT = 34;

export function AtLeastTable({ chances }: { chances: number[] }): ReactNode {
  const thresholds = toThresholds(chances, MOST_TABLE_ROWS);
  const { fontScale } = useWindowDimensions();
  if (thresholds.length === 0) return null;
  return (
    <View style={layout.padded}>
      <Text bold>Chance of at least</Text>
      <View style={styles.table}>
        {thresholds.map(({ amount, chance }) => (
          <View
            key={amount}
            accessible
            style={[styles.cell, { width: fontScale > 1.3 ? "33%" : "20%" }]}
          >
            <Text size="caption" tone="muted">{`≥ ${amount}`}</Text>
            <Text>{formatChance(chance)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface AtLeastBarsProps {
  chances: number[];
  /** What is counted, in the plural. */
  unit: string;
}

/** A small chart that takes whatever height is left. */
export function AtLeastBars({ chances, unit }: AtLeastBarsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const most = Math.min(10, Math.floor((width - 48) / (BAR_SLOT * Math.min(2, fontScale))));
  const thresholds = toThresholds(chances, most, 0.01);
  if (thresholds.length === 0) return null;
  return (
    <View style={styles.chart}>
      <View style={styles.bars}>
        {thresholds.map(({ amount, chance }) => (
          <View key={amount} style={styles.slot}>
            {/* A flexGrow under 1 takes that share of the free height. */}
            <Text size="caption">{formatChance(chance)}</Text>
            <View style={[styles.bar, { flexGrow: chance }]} />
            <Text size="caption" bold>{`${amount}`}</Text>
          </View>
        ))}
      </View>
      <Text size="caption" tone="muted" centred>{`Chance of at least this many ${unit}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: "row", flexWrap: "wrap" },
  cell: { paddingVertical: SPACE.xs },
  chart: { flexGrow: 1, gap: 2 },
  bars: { flexGrow: 1, flexDirection: "row", justifyContent: "center", minHeight: 60 },
  slot: { flex: 1, maxWidth: 72, alignItems: "center", justifyContent: "flex-end", gap: 2 },
  bar: { width: "70%", minHeight: 2, backgroundColor: ACCENT, borderRadius: RADIUS.sm },
});
