import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Touch } from "../../components/Touch";
import { RADIUS, SPACE, layout, useTheme } from "../../components/theme";
import type { Attack } from "../../models/attack";
import { MISSING } from "../../utils/format";
import { Headline } from "../result/Headline";
import { useAppNavigation } from "../routes";
import { useCard } from "../tournament/useCard";

/** Without an attack it shows no figure, since the last one is no longer what is typed. */
export function QuickCard({ attack }: { attack: Attack | null }): ReactNode {
  const navigation = useAppNavigation();
  const card = useCard(attack ?? undefined);
  return (
    <View style={[layout.gutter, styles.place]}>
      <Touch
        testID="quick-card"
        accessibilityHint="Opens the full result"
        disabled={!attack}
        onPress={() => attack && navigation.navigate("Result", { attack })}
        style={[layout.row, styles.card, { backgroundColor: useTheme().surface }]}
      >
        <View style={layout.fill}>
          <Headline card={card} size="caption" pending={attack ? "…" : MISSING} />
        </View>
        <Icon name="ChevronRight" tone="muted" />
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingBottom: SPACE.xs },
  card: { borderRadius: RADIUS.md, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
