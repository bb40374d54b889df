import { type ReactNode, memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { RADIUS, SPACE, useTheme } from "../../components/theme";
import type { SimResult } from "../../engine";
import { METRICS, type Metric, type Standing } from "../../utils/metrics";
import type { Cell } from "../routes";
import { GAP } from "./useGridWindow";

interface GridCellProps extends Standing {
  result: SimResult;
  /** Who attacks whom, for screen readers. */
  pairing: string;
  metric: Metric;
  left: number;
  top: number;
  width: number;
  height: number;
  onOpen: (cell: Cell) => void;
}

export const GridCell = memo(function GridCell(props: GridCellProps): ReactNode {
  const { result, pairing, metric, strength, best, left, top, width, height, onOpen } = props;
  const { shades } = useTheme();
  const { attackerId, defenderId } = result;
  const lines = METRICS.map(({ text, unit }) => `${text(result)} ${unit}`);
  const chosen = METRICS.indexOf(metric);
  const backgroundColor = shades[Math.round(strength * (shades.length - 1))];
  return (
    <Touch
      aria-label={`${pairing}: ${lines.join(", ")}${best ? ", best against this target" : ""}`}
      onPress={() => onOpen({ attackerId, defenderId })}
      style={[
        styles.cell,
        { left, top, width: width - GAP, height: height - GAP, backgroundColor },
      ]}
    >
      <Text size="caption" style={styles.figures}>
        {lines.slice(0, chosen).map((line) => `${line}\n`)}
        <Text size="caption" bold>
          {lines[chosen]}
        </Text>
        {lines.slice(chosen + 1).map((line) => `\n${line}`)}
      </Text>
      {best && (
        <View style={styles.star}>
          <Icon name="Star" size={14} filled />
        </View>
      )}
    </Touch>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: "absolute",
    justifyContent: "center",
    paddingLeft: 6,
    borderRadius: RADIUS.sm,
  },
  figures: { lineHeight: 16 },
  star: { position: "absolute", right: SPACE.xs, top: "42%" },
});
