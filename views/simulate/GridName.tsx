import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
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
  return (
    <>
      <Text
        size="caption"
        bold
        centred={centred}
        tone={accented ? "accentText" : "text"}
        numberOfLines={lines - Number(noted)}
        style={styles.line}
      >
        {name}
      </Text>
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

const styles = StyleSheet.create({ line: { lineHeight: 14 } });
