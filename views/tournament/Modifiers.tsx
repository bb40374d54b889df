import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Section } from "../../components/Group";
import { Page } from "../../components/Page";
import { layout } from "../../components/theme";
import { selectDuel } from "../../state/gameSelectors";
import { useAppSelector } from "../../state/store";
import { FURTHER_GROUPS, GLOBAL_TOGGLES, PHASES } from "../../utils/toggles";
import { RulesetChoice } from "../RulesetChoice";
import { WorthChip } from "./WorthChip";

/** A sheet's content: every modifier with what it is worth. */
export function Modifiers(): ReactNode {
  const hasDuel = useAppSelector((state) => selectDuel(state) !== null);
  const { width, fontScale } = useWindowDimensions();
  const groups = [
    ...FURTHER_GROUPS,
    { title: "Cover and command points", toggles: GLOBAL_TOGGLES },
    ...(hasDuel ? [{ title: "Phase", toggles: PHASES }] : []),
  ];
  return (
    <Page>
      {groups.map(({ title, toggles }) => (
        <Section key={title} title={title}>
          <View style={layout.wrap}>
            {toggles.map((toggle) => (
              <WorthChip
                key={toggle.label}
                toggle={toggle}
                style={width / fontScale < 300 ? styles.whole : styles.half}
              />
            ))}
          </View>
        </Section>
      ))}
      <RulesetChoice />
    </Page>
  );
}

// A fixed width, so that chips stay in place as their figures change.
const styles = StyleSheet.create({ half: { width: "48%" }, whole: { width: "100%" } });
