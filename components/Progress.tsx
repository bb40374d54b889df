import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { RADIUS, SPACE, useTheme } from "./theme";

export function Progress({ label, share }: { label: string; share: number }): ReactNode {
  const theme = useTheme();
  const percent = Math.min(100, Math.floor(share * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text tone="muted">{`${label} ${percent}%`}</Text>
      <View style={[styles.bar, { backgroundColor: theme.surface }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.xs },
  bar: { height: SPACE.sm, borderRadius: RADIUS.sm },
});
