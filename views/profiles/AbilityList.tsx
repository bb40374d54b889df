import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { Group, Section } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { SPACE, layout, useTheme } from "../../components/theme";
import { isCounted } from "../../models/ability";
import { type Profile, kindOf } from "../../models/profile";
import { switchAbility } from "../../state/armies";
import { useAppDispatch } from "../../state/store";
import { describeInList } from "../../utils/abilityWording";
import { EDITOR_OF, useAppNavigation } from "../routes";

function AbilityRow({ profile, index }: { profile: Profile; index: number }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const { id } = profile;
  const kind = kindOf(profile);
  const ability = profile.abilities[index];
  const { name, enabled, text } = ability;
  const counts = isCounted(ability);
  // A chip that is off has the colour of the group that it lies on.
  const outline = { borderColor: useTheme().line };
  const edit = (): void => navigation.navigate(EDITOR_OF[kind], { id, ability: index });

  const control = counts ? (
    <Chip
      label={enabled ? "On" : "Off"}
      spokenLabel={ability.fact ? `${name}, ${ability.fact}` : name}
      on={enabled}
      onPress={() => void dispatch(switchAbility(id, index))}
      style={[styles.control, styles.switch, !enabled && outline]}
    />
  ) : (
    <Chip
      icon="Plus"
      label="Count"
      spokenLabel={`Count ${name}`}
      onPress={edit}
      style={[styles.control, outline]}
    />
  );
  return (
    <View>
      <ListRow
        title={name}
        subtitle={describeInList(ability, kind)}
        subtitleLines={8}
        leading={open ? "ChevronUp" : "ChevronDown"}
        expanded={open}
        onPress={() => setOpen(!open)}
        actions={control}
      />
      {open && (
        <View style={[layout.padded, styles.unfolded]}>
          <View style={layout.wrap}>
            <Chip icon="Pencil" label="Edit effects" style={outline} onPress={edit} />
          </View>
          {/* Last, as it can be longer than the screen. */}
          {text !== "" && <Text selectable>{text}</Text>}
        </View>
      )}
    </View>
  );
}

export function AbilityList({ profile }: { profile: Profile }): ReactNode {
  if (profile.abilities.length === 0) return null;
  return (
    <Section title="Abilities">
      <Group>
        {profile.abilities.map(({ name }, index) => (
          <AbilityRow key={`${index} ${name}`} profile={profile} index={index} />
        ))}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  control: { marginRight: SPACE.sm },
  // The same width on and off, so that the text beside it stays in place.
  switch: { minWidth: 66 },
  unfolded: { paddingTop: 0 },
});
