import type { ReactNode } from "react";
import { View } from "react-native";
import { allocationChoices, withChoice } from "../../analysis/result/allocation";
import { Chip } from "../../components/Chip";
import { Section } from "../../components/Group";
import { layout } from "../../components/theme";
import type { Allocation, Combatant } from "../../models/army";

interface AllocationChipsProps {
  target: Combatant;
  onChange: (allocation: Allocation) => void;
}

/** Who is hit first, and whom Precision aims at. Nothing for a target that leaves no choice. */
export function AllocationChips({ target, onChange }: AllocationChipsProps): ReactNode {
  const { allocation } = target.overlay;
  return allocationChoices(target).map((choice) => {
    const { key, title, lines } = choice;
    const chosen = lines.find((line) => line.key === allocation?.[key]) ?? lines[0];
    const note = key === "hitFirst" ? "A hurt model is always finished first." : undefined;
    return (
      <Section key={key} title={title} note={note}>
        <View style={layout.wrap}>
          {lines.map((line) => (
            <Chip
              key={line.key}
              label={line.name}
              spokenLabel={`${title}: ${line.name}`}
              on={line === chosen}
              onPress={() => onChange(withChoice(allocation, choice, line))}
            />
          ))}
        </View>
      </Section>
    );
  });
}
