// The card's two lines that are worked out after its figures are drawn.
import { type ReactNode, useCallback } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { SPACE, layout, useTheme } from "../../../components/theme";
import type { Task } from "../../../engine";
import type { LiveTable } from "../../../analysis/game/table";
import { useSteady } from "../../../state/useLater";
import { describeAdvice } from "../../../analysis/result/adviceWording";
import { adviseOnEach, bestOf } from "../../result/useAdvice";
import { fightBackOf } from "../../result/useFightBack";
import { rerollNames } from "../../../analysis/game/sides";
import { replyOn } from "../useGameDetail";

interface LineProps {
  table: LiveTable;
  size: "caption" | "body";
}

function* fightBackLine(table: LiveTable): Task<string | null> {
  return (yield* fightBackOf(table.fight.attack, replyOn(table)))?.sentence ?? null;
}

export function FightBackLine({ table, size }: LineProps): ReactNode {
  const { value, fresh } = useSteady(useCallback(() => fightBackLine(table), [table]));
  return value ? (
    <Text size={size} aria-busy={!fresh}>
      {value}
    </Text>
  ) : null;
}

function* adviceLine({ game, fight: { attack } }: LiveTable): Task<string> {
  const forDefender = yield* adviseOnEach(attack, "defender");
  const best = bestOf([...forDefender, ...(yield* adviseOnEach(attack, "attacker"))]);
  return describeAdvice(best, rerollNames(game.attacking)[best.side]);
}

export function AdviceLine({
  table,
  size,
  onPress,
}: LineProps & { onPress: () => void }): ReactNode {
  const borderColor = useTheme().line;
  const { value, fresh } = useSteady(useCallback(() => adviceLine(table), [table]));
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
