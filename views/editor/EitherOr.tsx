import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "../../components/Chip";
import { Labelled } from "../../components/TextField";
import { layout } from "../../components/theme";
import { freeName, nameKey } from "../../models/names";
import type { Weapon } from "../../models/weapon";
import { sharedChoice } from "./formValues";

/** Puts other weapons in one `choice` with the weapon at `index`, or takes them out. */
export function EitherOr({ index }: { index: number }): ReactNode {
  const { setValue } = useFormContext();
  const weapons = useWatch({ name: "weapons" }) as Weapon[];
  if (weapons.length < 2 || !weapons[index]) return null;
  const keys = weapons.map(({ choice }) => nameKey(choice ?? ""));
  const isWith = (other: number): boolean => keys[index] !== "" && keys[other] === keys[index];

  const toggle = (other: number): void => {
    const choices = weapons.map(({ choice }) => choice);
    if (isWith(other)) choices[other] = null;
    else {
      const shared = choices[index] ?? choices[other] ?? freeName("Either/or", new Set(keys));
      choices[index] = choices[other] = shared;
    }
    choices.forEach((choice, at) =>
      setValue(`weapons.${at}.choice`, sharedChoice(choice, choices)),
    );
  };

  return (
    <Labelled label="Either/or: the best of this weapon and these attacks">
      <View style={layout.wrap}>
        {weapons.map(
          ({ id, name }, other) =>
            other !== index && (
              <Chip
                key={id}
                label={`or ${name}`}
                on={isWith(other)}
                onPress={() => toggle(other)}
              />
            ),
        )}
      </View>
    </Labelled>
  );
}
