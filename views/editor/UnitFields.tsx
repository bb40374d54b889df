import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { armyKey, unitsOf } from "../../models/army";
import { useAppSelector } from "../../state/store";
import { Fold } from "./Fold";
import { StatFields } from "./StatFields";
import { FormText } from "./fields";
import { BODY_STATS } from "./unitStats";
import { useUnfolded } from "./useUnfolded";

/** `next` is the field that follows the points. */
export function UnitFields({ next }: { next: string }): ReactNode {
  return (
    <>
      <FormText name="name" label="Name" next="models" />
      <StatFields stats={BODY_STATS} next={next} />
    </>
  );
}

export function ArmyFold(): ReactNode {
  const { field } = useController({ name: "army" });
  const { armies } = unitsOf(useAppSelector((state) => state.library));
  const army = `${field.value ?? ""}`.trim();
  return (
    <Fold name="army" title="Army" summary={army || "None"} {...useUnfolded()}>
      <FormText name="army" label="Army name" placeholder="None" />
      <View style={layout.wrap}>
        {armies.map(({ name }) => {
          const on = armyKey(name) === armyKey(army);
          return (
            name && (
              <Chip
                key={name}
                label={name}
                on={on}
                onPress={() => field.onChange(on ? null : name)}
              />
            )
          );
        })}
      </View>
      <Text size="caption" tone="muted">
        A unit’s weapons and defence move together. Moving it ends its attachments, and deletes the
        army rules that it gives.
      </Text>
    </Fold>
  );
}

export function DamagedFold(): ReactNode {
  const wounds = `${useWatch({ name: "damagedAt" }) ?? ""}`.trim();
  const summary = wounds ? `-1 to hit with ${wounds} or fewer wounds left` : "Never";
  return (
    <Fold name="damagedAt" title="Damaged" summary={summary} {...useUnfolded()}>
      <FormText
        name="damagedAt"
        label="-1 to hit at this many wounds or fewer"
        keyboard="number"
        placeholder="Never"
      />
    </Fold>
  );
}
