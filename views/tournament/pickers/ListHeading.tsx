import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BAR_TEXT_SCALE, MaxTextScale, Text } from "../../../components/Text";
import { SPACE, layout } from "../../../components/theme";
import type { Side } from "../../../models/game";
import { SideWord } from "./SideWord";

/** Whose units the rows are, and what their bold figure means. */
export function ListHeading({
  side,
  figure,
}: {
  side: Side | null;
  figure: string | false;
}): ReactNode {
  if (!side && !figure) return null;
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <View style={[layout.row, styles.heading]}>
        <Text tone="muted">
          <SideWord side={side} />
          {side && "units"}
        </Text>
        <Text tone="muted" style={styles.figure}>
          {figure}
        </Text>
      </View>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.md, marginBottom: -SPACE.xs },
  figure: { flex: 1, textAlign: "right" },
});
