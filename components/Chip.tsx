import type { ReactNode } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";
import { SPACE, TOUCH_SIZE, layout, themed } from "./theme";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a switch. Without it, it is a button that shows `icon`. */
  on?: boolean;
  icon?: IconName;
  /** A second, smaller line. */
  detail?: string;
  spokenLabel?: string;
  /** For a chip of a fixed size: a long label is set smaller, on two lines at most. */
  fitted?: boolean;
  style?: StyleProp<ViewStyle>;
}

const SHORT_LABEL = 12;

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, on, icon, detail, spokenLabel, fitted, style } = props;
  const colours = useColours();
  return (
    <Touch
      role={on === undefined ? "button" : "switch"}
      aria-checked={on}
      aria-label={spokenLabel ?? (detail ? `${label}, ${detail}` : label)}
      repeats={on === undefined ? undefined : label}
      onPress={onPress}
      style={[styles.chip, on ? colours.on : colours.off, style]}
    >
      {icon ? (
        <Icon name={icon} size={14} />
      ) : (
        <View style={[styles.dot, on ? colours.dotOn : colours.dotOff]} />
      )}
      <View style={layout.shrink}>
        <Text
          size={fitted && label.length > SHORT_LABEL ? "caption" : "body"}
          numberOfLines={fitted ? 2 : undefined}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text size="caption" tone="muted" numberOfLines={fitted ? 1 : undefined}>
            {detail}
          </Text>
        )}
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
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 1.5 },
  strip: { flexGrow: 0, flexShrink: 0 },
});
