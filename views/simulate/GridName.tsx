import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { nameParts } from "../../analysis/simulate/nameParts";
import { Text } from "../../components/Text";

interface GridNameProps {
  name: string;
  /** The unit's own settings, which take the last of the `lines`. */
  notes?: readonly string[];
  lines: number;
  accented?: boolean;
  centred?: boolean;
}

export function GridName({ name, notes = [], lines, accented, centred }: GridNameProps): ReactNode {
  const noted = notes.length > 0;
  const { stem, joined, marks } = nameParts(name);
  const hasEnd = joined + marks !== "";
  const look = { size: "caption", bold: true, tone: accented ? "accentText" : "text" } as const;
  return (
    <>
      <Text
        {...look}
        centred={centred}
        numberOfLines={lines - Number(noted) - Number(hasEnd)}
        style={styles.line}
      >
        {stem}
      </Text>
      {hasEnd && (
        <View style={[styles.end, centred && styles.centred]}>
          {joined !== "" && (
            <Text {...look} numberOfLines={1} style={[styles.line, styles.joined]}>
              {joined}
            </Text>
          )}
          {marks !== "" && (
            <Text {...look} style={styles.line}>
              {marks}
            </Text>
          )}
        </View>
      )}
      {noted && (
        <Text
          size="caption"
          centred={centred}
          tone="accentText"
          numberOfLines={1}
          style={styles.line}
        >
          {notes.join(", ")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { lineHeight: 14 },
  end: { flexDirection: "row", gap: 3 },
  centred: { justifyContent: "center" },
  joined: { flexShrink: 1 },
});
