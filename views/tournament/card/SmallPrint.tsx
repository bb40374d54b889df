import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { smallPrintOf } from "../../../analysis/game/smallPrint";
import type { LiveTable } from "../../../analysis/game/table";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { SPACE, layout } from "../../../components/theme";
import type { Solution } from "../../../engine";

interface SmallPrintProps {
  table: LiveTable;
  solution?: Solution;
  brief: boolean;
  onWeapons: () => void;
}

/** What the card rests on. A tap on it chooses which weapons attack. */
export function SmallPrint({ table, solution, brief, onWeapons }: SmallPrintProps): ReactNode {
  const { inHand, target } = table.fight;
  const { lead, weapons, anti, settings } = smallPrintOf(table, solution);
  return (
    <Touch
      testID="small-print"
      accessibilityHint="Chooses which weapons attack"
      onPress={onWeapons}
      style={[layout.row, styles.print]}
    >
      <View style={styles.lines}>
        <Text size="caption" numberOfLines={brief ? 1 : 2}>
          <Text
            size="caption"
            bold
            tone={inHand.hasAttacked ? "accentText" : "text"}
          >{`${lead}: `}</Text>
          {weapons}
        </Text>
        {anti !== "" && <Text size="caption" bold tone="accentText">{`Sets off ${anti}`}</Text>}
        {!table.game.twoSided && inHand.id === target.id && (
          <Text size="caption" bold>
            One unit on both sides. New game offers a mirror match.
          </Text>
        )}
        <Text size="caption" tone="muted" numberOfLines={brief ? 2 : 3}>
          {settings}
        </Text>
      </View>
      <Icon name="ChevronRight" tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  print: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  lines: { flex: 1, gap: 2 },
});
