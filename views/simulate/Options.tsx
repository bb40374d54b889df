import type { ReactNode } from "react";
import { View } from "react-native";
import { sharedAbilities } from "../../analysis/simulate/switches";
import { Section } from "../../components/Group";
import { Page } from "../../components/Page";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { RANGES } from "../../models/limits";
import { FURTHER_MODIFIERS } from "../../models/modifiers";
import { configChanged, modifierTapped } from "../../state/simulation";
import { selectInputs } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { RulesetChoice } from "../RulesetChoice";
import { WholeNumberField } from "../WholeNumberField";
import { AbilityChip } from "./AbilityChip";
import { ModifierSections } from "./ModifierChips";

const MOST_ABILITIES = 30;

function SharedAbilities(): ReactNode {
  const { attackers, defenders, abilities } = useAppSelector(selectInputs);
  const shared = sharedAbilities([...attackers, ...defenders], abilities);
  if (shared.length === 0) return null;
  return (
    <Section title="Abilities">
      <View style={layout.wrap}>
        {shared.slice(0, MOST_ABILITIES).map((ability) => (
          <AbilityChip key={ability.key} ability={ability} />
        ))}
      </View>
    </Section>
  );
}

/** A sheet's content: everything besides the phase and the four main modifiers. */
export function Options(): ReactNode {
  const dispatch = useAppDispatch();
  const { modifiers, iterations, seed } = useAppSelector((state) => state.simulation);
  return (
    <Page>
      <Text tone="muted">
        These apply to all units. To adjust just one, open the list of attackers or defenders.
      </Text>
      <SharedAbilities />
      <ModifierSections
        modifiers={FURTHER_MODIFIERS}
        on={modifiers}
        onTap={(modifier) => dispatch(modifierTapped(modifier))}
      />
      <RulesetChoice />
      <View style={layout.columns}>
        <View style={layout.fill}>
          <WholeNumberField
            label="Iterations"
            value={iterations}
            range={RANGES.iterations}
            onChange={(value) => dispatch(configChanged({ iterations: value }))}
          />
        </View>
        <View style={layout.fill}>
          <WholeNumberField
            label="Dice sequence"
            value={seed}
            range={RANGES.seed}
            onChange={(value) => dispatch(configChanged({ seed: value }))}
          />
        </View>
      </View>
      <Text size="caption" tone="muted">
        The same dice sequence always gives the same figures.
      </Text>
    </Page>
  );
}
