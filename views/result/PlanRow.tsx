import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { SPACE, layout } from "../../components/theme";
import type { Solution } from "../../engine";
import { formatMean, formatWipe } from "../../utils/format";

interface PlanRowProps {
  title: string;
  outcome: Solution;
  inUse: boolean;
  best?: boolean;
  /** Without it the row can only be read. It keeps its size, so that nothing jumps. */
  onPress?: () => void;
}

export function PlanRow({ title, outcome, inUse, best, onPress }: PlanRowProps): ReactNode {
  const content = (
    <>
      <View style={!onPress && !inUse && styles.unseen}>
        <Icon name={inUse ? "CircleCheck" : "Circle"} tone={inUse ? "accentText" : "muted"} />
      </View>
      <View style={layout.fill}>
        <Text bold>{title}</Text>
        <Text size="caption" tone="muted">
          {`${formatMean(outcome.meanDamage, 2)} wounds · ${formatMean(outcome.meanSlain, 2)} slain · ${formatWipe(outcome)} wipe`}
        </Text>
      </View>
      {best && (
        <Text bold tone="accentText">
          Best
        </Text>
      )}
    </>
  );
  const style = [layout.row, styles.row];
  return onPress ? (
    <Touch role="checkbox" aria-checked={inUse} onPress={onPress} style={style}>
      {content}
    </Touch>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  unseen: { opacity: 0 },
});
