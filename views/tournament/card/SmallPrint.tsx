import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { smallPrintOf } from "../../../analysis/game/smallPrint";
import type { LiveTable } from "../../../analysis/game/table";
import { PHASE_NAMES } from "../../../analysis/modifierWording";
import { Text } from "../../../components/Text";
import type { Solution } from "../../../engine";

interface SmallPrintProps {
  table: LiveTable;
  solution?: Solution;
  brief: boolean;
}

export function SmallPrint({ table, solution, brief }: SmallPrintProps): ReactNode {
  const { fighters, inHand, target } = table.fight;
  const { weapons, anti, settings } = smallPrintOf(table, solution);
  return (
    <View style={styles.lines}>
      {!(brief && fighters.length > 1) && (
        <Text size="caption" numberOfLines={brief ? 1 : 2}>
          <Text size="caption" bold>{`${PHASE_NAMES[inHand.phase]}: `}</Text>
          {weapons || "no weapon attacks"}
        </Text>
      )}
      {anti !== "" && (
        <Text size="caption" bold tone="accentText">
          {`Sets off ${anti}`}
        </Text>
      )}
      {!table.game.twoSided && inHand.id === target.id && (
        <Text size="caption" bold>
          One unit on both sides. New game offers a mirror match.
        </Text>
      )}
      <Text size="caption" tone="muted">
        {settings}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: 2 } });
