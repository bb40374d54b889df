import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Range } from "../models/limits";
import { Text } from "./Text";
import { Touch } from "./Touch";
import { RADIUS, SPACE, layout, themed } from "./theme";

interface NumberStripProps {
  label: string;
  range: Range;
  value: number;
  onChange: (value: number) => void;
}

/** Every number of a range, counting down, each one tap away. */
export function NumberStrip({ label, range, value, onChange }: NumberStripProps): ReactNode {
  const colours = useColours();
  const numbers = Array.from({ length: range.max - range.min + 1 }, (_, at) => range.max - at);
  return (
    <View role="radiogroup" aria-label={label} style={layout.stack}>
      <Text bold>{label}</Text>
      <View style={styles.strip}>
        {numbers.map((number) => (
          <Touch
            key={number}
            role="radio"
            aria-checked={number === value}
            aria-label={`${label}: ${number}`}
            onPress={() => onChange(number)}
            style={[layout.centred, styles.cell, number === value ? colours.on : colours.off]}
          >
            <Text size="large" bold tone={number === value ? "onFill" : "text"}>
              {number}
            </Text>
          </Touch>
        ))}
      </View>
    </View>
  );
}

const useColours = themed((theme) => ({
  on: { backgroundColor: theme.accentFill },
  off: { backgroundColor: theme.surface },
}));

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  cell: { borderRadius: RADIUS.md, paddingHorizontal: SPACE.xs },
});
