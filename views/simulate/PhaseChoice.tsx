import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PHASE_NAMES } from "../../analysis/modifierWording";
import { Segmented } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { SPACE } from "../../components/theme";
import { PHASES } from "../../models/setup";
import type { Phase } from "../../models/simulation";

// Four full names don't fit a small phone.
const LABELS = { ...PHASE_NAMES, stronger: "Best", all: "Both" };
const OPTIONS = PHASES.map((phase) => [phase, LABELS[phase]] as const);

const MEANINGS: Record<Phase, string> = {
  stronger: "shooting or melee, whichever hurts more",
  shooting: "only ranged weapons attack",
  melee: "only melee weapons attack",
  all: "shooting and melee, added up",
};

interface PhaseChoiceProps {
  value: Phase;
  onChange: (phase: Phase) => void;
}

export function PhaseChoice({ value, onChange }: PhaseChoiceProps): ReactNode {
  return (
    <View style={styles.choice}>
      <Segmented label="Phase" options={OPTIONS} value={value} onChange={onChange} />
      <Text size="caption" tone="muted">{`${PHASE_NAMES[value]}: ${MEANINGS[value]}.`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACE.xs } });
