import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { describeReach, unitsIn } from "../../../analysis/armyRules";
import { Chip } from "../../../components/Chip";
import { LiveText } from "../../../components/LiveText";
import { Text } from "../../../components/Text";
import { layout } from "../../../components/theme";
import { useAppSelector } from "../../../state/store";
import { Fold } from "../Fold";
import { KeywordNote } from "../KeywordNote";
import { FormLabels } from "../fields";
import { useUnfolded } from "../useUnfolded";

/** Who gets the rule, and who gives it. */
export function RuleUnits({ army }: { army: string }): ReactNode {
  const units = unitsIn(
    useAppSelector((state) => state.library),
    army,
  );
  const tests = (useWatch({ name: "units" }) as string[]).filter((test) => test.trim() !== "");
  const { field } = useController({ name: "bearer" });
  const bearer = field.value as string | null;
  return (
    <>
      <View style={layout.stack}>
        <FormLabels
          name="units"
          label="Which units"
          placeholder="All, or INFANTRY, non-FLY…"
          autoCapitalize="characters"
        />
        <LiveText size="caption" tone="muted">
          {describeReach(tests, units)}
        </LiveText>
        <KeywordNote tests={tests} />
      </View>
      <Fold name="bearer" title="Given by" summary={bearer ?? "The army"} {...useUnfolded()}>
        <Text size="caption" tone="muted">
          A rule that a unit gives, such as an aura, ends when that unit is destroyed.
        </Text>
        <View style={layout.wrap}>
          <Chip label="The army" on={bearer === null} onPress={() => field.onChange(null)} />
          {units
            .flatMap(({ parts }) => parts)
            .map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                on={name === bearer}
                onPress={() => field.onChange(name)}
              />
            ))}
        </View>
      </Fold>
    </>
  );
}
