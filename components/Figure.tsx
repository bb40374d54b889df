import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { SPACE, layout } from "./theme";

/** Values side by side, each over its label, as on a datasheet. */
export function FigureRow({ figures }: { figures: [label: string, value: string][] }): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(([label, value]) => (
        <View key={label} accessible style={[layout.centred, styles.figure]}>
          <Text size="large" bold>
            {value}
          </Text>
          <Text size="caption" tone="muted" centred>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm, paddingVertical: SPACE.xs },
  figure: { flexGrow: 1 },
});
