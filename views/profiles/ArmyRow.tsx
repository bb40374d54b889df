import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ArmyHeading } from "../../analysis/armyLists";
import { IconButton } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { SPACE, TOUCH_SIZE, layout } from "../../components/theme";
import type { Army } from "../../models/army";
import { foldToggled } from "../../state/settings";
import { useAppDispatch } from "../../state/store";
import { counted } from "../../utils/format";
import { formatPoints } from "../../utils/statLines";

interface ArmyRowProps extends ArmyHeading {
  /** Gives the army its points and its menu. */
  onOptions?: (army: Army) => void;
}

/** An army's heading in a list or a picker. A tap folds it in all of them. */
export function ArmyRow({ heads: army, count, folded, onOptions }: ArmyRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const name = army?.name ?? "No army";
  const points = onOptions && army?.points ? ` · ${formatPoints(army.points)}` : "";
  const words = (
    <View style={[layout.fill, styles.words]}>
      <Text size="large" bold style={styles.name}>
        {name}
      </Text>
      <Text tone="muted">{counted(count, "unit") + points}</Text>
    </View>
  );
  return (
    <View style={[layout.row, styles.row]}>
      <View role="heading" aria-level={2} accessible={folded === undefined} style={layout.fill}>
        {folded === undefined ? (
          <View style={layout.row}>{words}</View>
        ) : (
          <Touch
            aria-expanded={!folded}
            repeats={name}
            onPress={() => dispatch(foldToggled(army?.name ?? null))}
            style={layout.row}
          >
            <Icon name={folded ? "ChevronRight" : "ChevronDown"} tone="muted" />
            {words}
          </Touch>
        )}
      </View>
      {army && onOptions && (
        <IconButton icon="Ellipsis" label={`Options for ${name}`} onPress={() => onOptions(army)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, marginTop: SPACE.xs },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
