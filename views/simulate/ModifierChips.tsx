import type { ReactNode } from "react";
import { View } from "react-native";
import { inGroups, labelOf } from "../../analysis/modifierWording";
import { Chip } from "../../components/Chip";
import { Section } from "../../components/Group";
import { layout } from "../../components/theme";
import type { Modifier } from "../../models/modifiers";
import { selectRuleset } from "../../state/selectors";
import { useAppSelector } from "../../state/store";

interface ModifierChipsProps {
  modifiers: readonly Modifier[];
  /** Ids. */
  on: readonly string[];
  onTap: (modifier: Modifier) => void;
}

export function ModifierChips(props: ModifierChipsProps & { children?: ReactNode }): ReactNode {
  const { modifiers, on, onTap, children } = props;
  const ruleset = useAppSelector(selectRuleset);
  return (
    <View style={layout.wrap}>
      {modifiers.map((modifier) => (
        <Chip
          key={modifier.id}
          label={labelOf(modifier, ruleset)}
          on={on.includes(modifier.id)}
          onPress={() => onTap(modifier)}
        />
      ))}
      {children}
    </View>
  );
}

/** A section for each step of the attack. */
export function ModifierSections({ modifiers, on, onTap }: ModifierChipsProps): ReactNode {
  return inGroups(modifiers).map(({ title, toggles }) => (
    <Section key={title} title={title}>
      <ModifierChips modifiers={toggles} on={on} onTap={onTap} />
    </Section>
  ));
}
