import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/Button";
import { Text } from "../../components/Text";
import { SPACE, TOUCH_SIZE, layout } from "../../components/theme";
import type { Army } from "../../models/army";
import { formatPoints } from "../../utils/statLines";

interface ArmyRowProps {
  /** Null heads the profiles that have no army. */
  army: Army | null;
  onOptions: (army: Army) => void;
}

export function ArmyRow({ army, onOptions }: ArmyRowProps): ReactNode {
  return (
    <View style={[layout.row, styles.row]}>
      <Text role="heading" aria-level={2} size="large" bold numberOfLines={2} style={layout.fill}>
        {army?.name ?? "No army"}
      </Text>
      {army && (
        <>
          <Text tone="muted">{formatPoints(army.points)}</Text>
          <IconButton
            icon="Ellipsis"
            label={`Options for ${army.name}`}
            onPress={() => onOptions(army)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_SIZE, marginTop: SPACE.xs } });
