import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "../../components/Chip";
import { Section } from "../../components/Group";
import { Page } from "../../components/Page";
import { layout } from "../../components/theme";
import { RANGES } from "../../models/limits";
import type { SimConfig } from "../../models/simulation";
import { configChanged } from "../../state/simulation";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { FURTHER_GROUPS, PHASES, type Toggle } from "../../utils/toggles";
import { RulesetChoice } from "../RulesetChoice";
import { WholeNumberField } from "../WholeNumberField";

export function ConfigChip({ toggle }: { toggle: Toggle }): ReactNode {
  const dispatch = useAppDispatch();
  const config = useAppSelector((state) => state.simulation);
  return (
    <Chip
      label={toggle.label}
      on={toggle.isOn(config)}
      onPress={() => dispatch(configChanged(toggle.tap(config)))}
    />
  );
}

/** A sheet's content: everything besides the four global modifiers. */
export function Options(): ReactNode {
  const dispatch = useAppDispatch();
  const config = useAppSelector((state) => state.simulation);
  const change = (changes: Partial<SimConfig>): void => void dispatch(configChanged(changes));
  return (
    <Page>
      <View style={layout.columns}>
        <View style={layout.fill}>
          <WholeNumberField
            label="Iterations"
            value={config.iterations}
            range={RANGES.iterations}
            onChange={(iterations) => change({ iterations })}
          />
        </View>
        <View style={layout.fill}>
          <WholeNumberField
            label="Seed"
            value={config.seed}
            range={RANGES.seed}
            onChange={(seed) => change({ seed })}
          />
        </View>
      </View>
      <RulesetChoice />
      {[{ title: "Phase", toggles: PHASES }, ...FURTHER_GROUPS].map(({ title, toggles }) => (
        <Section key={title} title={title}>
          <View style={layout.wrap}>
            {toggles.map((toggle) => (
              <ConfigChip key={toggle.label} toggle={toggle} />
            ))}
          </View>
        </Section>
      ))}
    </Page>
  );
}
