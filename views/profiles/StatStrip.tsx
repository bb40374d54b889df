import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, type Tone } from "../../components/Text";
import { SPACE } from "../../components/theme";

export type Stat = readonly [label: string, value: string | number];

/** Stats side by side under their letters, as a datasheet prints them. */
export function StatStrip({ stats, tone }: { stats: readonly Stat[]; tone?: Tone }): ReactNode {
  return (
    <View style={styles.strip}>
      {stats.map(([label, value]) => (
        <View key={label} style={styles.stat}>
          <Text size="caption" tone="muted">
            {label}
          </Text>
          <Text size="large" bold tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap" },
  stat: { minWidth: "15%", flexGrow: 1, paddingRight: SPACE.sm },
});
