// The card's two lines that are worked out after its figures are drawn.
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { adviceLine, fightBackLine } from "../../../analysis/game/card";
import type { LiveTable } from "../../../analysis/game/table";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { SPACE, layout, useTheme } from "../../../components/theme";
import { useAfterChips } from "../chips/useAfterChips";

interface LineProps {
  table: LiveTable;
  size: "caption" | "body";
}

export function FightBackLine({ table, size }: LineProps): ReactNode {
  const { value, fresh } = useAfterChips(fightBackLine, table);
  return value ? (
    <Text size={size} aria-busy={!fresh}>
      {value}
    </Text>
  ) : null;
}

export function AdviceLine({
  table,
  size,
  onPress,
}: LineProps & { onPress: () => void }): ReactNode {
  const borderColor = useTheme().line;
  const { value, fresh } = useAfterChips(adviceLine, table);
  return (
    <Touch
      testID="advice"
      aria-busy={!fresh}
      accessibilityHint="Opens both sides’ plans"
      onPress={onPress}
      style={[layout.row, styles.advice, { borderColor }]}
    >
      <Text size={size} style={layout.fill}>
        {value ?? "Weighing the re-rolls…"}
      </Text>
      <Icon name="ChevronRight" tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  advice: {
    marginHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
