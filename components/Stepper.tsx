import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Range } from "../models/limits";
import { IconButton } from "./Button";
import { LiveText } from "./LiveText";
import { Text } from "./Text";
import { SPACE, layout } from "./theme";

interface StepperProps {
  label: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
  /** Steps past one end come round to the other. */
  wraps?: boolean;
  format?: (value: number) => string;
  /** Takes the place of the label's text. */
  children?: ReactNode;
}

export function StepperRow(props: StepperProps): ReactNode {
  const { label, value, range, onChange, wraps, format = String, children } = props;
  return (
    <View style={styles.row}>
      {children ?? (
        <Text bold style={[layout.fill, styles.label]}>
          {label}
        </Text>
      )}
      <IconButton
        repeats
        icon="Minus"
        label={`Decrease ${label}`}
        disabled={!wraps && value <= range.min}
        onPress={() => onChange(value > range.min ? value - 1 : range.max)}
      />
      <LiveText
        size="large"
        bold
        centred
        spoken={`${label}: ${format(value)}`}
        style={styles.value}
      >
        {format(value)}
      </LiveText>
      <IconButton
        repeats
        icon="Plus"
        label={`Increase ${label}`}
        disabled={!wraps && value >= range.max}
        onPress={() => onChange(value < range.max ? value + 1 : range.min)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: 52 },
  label: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  value: { minWidth: 44, flexShrink: 0 },
});
