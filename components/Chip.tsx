import type { ReactNode } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";
import { SPACE, TOUCH_SIZE, layout, themed } from "./theme";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a switch. Without it, it is a button. */
  on?: boolean;
  icon?: IconName;
  /** A second, smaller line. */
  detail?: string;
  /** What it does, under both. */
  note?: string;
  spokenLabel?: string;
  /** For a chip of a fixed size: two lines at most, with the dot on the second to give the label room. */
  fitted?: boolean;
  small?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, on, icon, detail, note, spokenLabel, fitted, small, style } = props;
  const colours = useColours();
  const lines = fitted ? 1 : undefined;
  const dot = on !== undefined && (
    <View style={[styles.dot, on ? colours.dotOn : colours.dotOff]} />
  );
  const isDotBelow = fitted && detail !== undefined;
  return (
    <Touch
      role={on === undefined ? "button" : "switch"}
      aria-checked={on}
      aria-label={spokenLabel ?? [label, detail, note].filter(Boolean).join(", ")}
      repeats={on === undefined ? undefined : label}
      onPress={onPress}
      style={[styles.chip, small && styles.small, on ? colours.on : colours.off, style]}
    >
      {icon ? <Icon name={icon} size={14} /> : !isDotBelow && dot}
      <View style={layout.shrink}>
        <Text size={small ? "caption" : "body"} numberOfLines={lines}>
          {label}
        </Text>
        {detail !== undefined && (
          <View style={styles.detail}>
            {isDotBelow && dot}
            <Text size="caption" tone="muted" numberOfLines={lines} style={layout.shrink}>
              {detail}
            </Text>
          </View>
        )}
        {note !== undefined && <Text size="caption">{note}</Text>}
      </View>
    </Touch>
  );
}

/** Chips in one line that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={layout.columns}
    >
      {children}
    </ScrollView>
  );
}

const useColours = themed((theme) => ({
  on: { backgroundColor: theme.accentWash, borderColor: theme.accent },
  off: { backgroundColor: theme.surface, borderColor: theme.surface },
  dotOn: { backgroundColor: theme.accent, borderColor: theme.accent },
  dotOff: { borderColor: theme.muted },
}));

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    borderWidth: 1,
    borderRadius: TOUCH_SIZE / 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  small: { paddingHorizontal: SPACE.sm },
  detail: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 1.5 },
  strip: { flexGrow: 0, flexShrink: 0 },
});
