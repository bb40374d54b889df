import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Card } from "../../../analysis/game/card";
import { bareFigure } from "../../../analysis/game/cardWording";
import type { LiveTable } from "../../../analysis/game/table";
import { Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { RADIUS, SPACE, layout, themed } from "../../../components/theme";
import { findBestOrder } from "../../../state/game/bestOrder";
import { takeInHand } from "../../../state/game/taps";
import { useAppDispatch } from "../../../state/store";

function BestOrder(): ReactNode {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const find = (): void => {
    setBusy(true);
    void dispatch(findBestOrder()).then(() => setBusy(false));
  };
  return (
    <Touch
      aria-label="Best order"
      aria-busy={busy}
      disabled={busy}
      onPress={find}
      style={layout.centred}
    >
      <Text size="caption" bold centred tone="accentText">
        {"Best\norder"}
      </Text>
    </Touch>
  );
}

interface StepProps {
  id: string;
  name: string;
  place: number;
  figure: string;
  inHand: boolean;
}

function Step({ id, name, place, figure, inHand }: StepProps): ReactNode {
  const dispatch = useAppDispatch();
  const colours = useColours();
  return (
    <Touch
      role="radio"
      aria-checked={inHand}
      aria-label={`${place + 1}. ${name}: ${figure} so far`}
      onPress={() => dispatch(takeInHand(id))}
      style={[styles.step, inHand && colours.inHand]}
    >
      <Text size="large" bold centred numberOfLines={1}>
        {`${place > 0 ? "→ " : ""}${figure}`}
      </Text>
      <Text size="caption" tone="muted" centred numberOfLines={1}>
        {name}
      </Text>
    </Touch>
  );
}

interface FocusStepsProps {
  table: LiveTable;
  outcome?: Card;
}

/** The running figure after each attacker. A tap takes one in hand. */
export function FocusSteps({ table, outcome }: FocusStepsProps): ReactNode {
  const { fighters, inHand } = table.fight;
  return (
    <View testID="focus-steps" style={styles.line}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.steps}
      >
        {fighters.map(({ id, unit }, place) => (
          <Step
            key={id}
            id={id}
            name={unit.name}
            place={place}
            figure={outcome ? bareFigure(outcome.scale, outcome.running[place]) : "…"}
            inHand={id === inHand.id}
          />
        ))}
      </ScrollView>
      <BestOrder />
    </View>
  );
}

const useColours = themed((theme) => ({
  inHand: { backgroundColor: theme.accentWash, borderColor: theme.accent },
}));

const styles = StyleSheet.create({
  line: { flexDirection: "row", paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  steps: { flexGrow: 1 },
  step: {
    flexGrow: 1,
    width: 72,
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
