import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { Labelled } from "../../components/TextField";
import { layout } from "../../components/theme";
import { nameKey } from "../../models/names";
import { type WeaponLink, isRemoved, linkedName } from "./formValues";

/** The attacker's weapons that an ability is limited to. */
export function OwnWeapons({ name }: { name: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  const weapons = useWatch({ name: "weapons" }) as WeaponLink[];
  const links = (field.value ?? []) as WeaponLink[];
  const keyOf = (link: WeaponLink): string => nameKey(linkedName(link, weapons));
  const left = links.filter((link) => !isRemoved(link, weapons));
  const isOrphan = links.length > 0 && left.length === 0;
  // A name that no weapon has is offered too, so that it can be taken off.
  const offered = new Map(
    [...weapons, ...(isOrphan ? links : left)].map((link) => [keyOf(link), link]),
  );
  return (
    <Labelled label="Only with these weapons" error={fieldState.error?.message}>
      <View style={layout.wrap}>
        {[...offered].map(([key, link]) => {
          const label = linkedName(link, weapons);
          const others = links.filter((each) => keyOf(each) !== key);
          const on = others.length < links.length;
          const toggle = (): void =>
            field.onChange(on ? others : [...links, { id: link.id, name: label }]);
          return <Chip key={key} label={label} on={on} onPress={toggle} />;
        })}
      </View>
      {isOrphan && (
        <Text size="caption" tone="accentText">
          Its weapon was removed, so it is saved switched off unless you choose another.
        </Text>
      )}
    </Labelled>
  );
}
