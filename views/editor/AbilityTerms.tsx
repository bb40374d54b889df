// When an ability holds, in a profile's editor and in an army rule's.
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { Labelled } from "../../components/TextField";
import { layout } from "../../components/theme";
import type { Ability } from "../../models/ability";
import type { WeaponKind } from "../../models/weapon";
import { CONDITION_NAMES, HOLDINGS, type Holding, holdingOf } from "../../utils/abilityWording";
import { FormOption } from "./fields";

const KINDS: Record<WeaponKind, string> = { ranged: "ranged attacks", melee: "melee attacks" };
const FOR_ANY_UNIT = ["charged", "stationary", "halfRange", "leading"];

/** What choosing a holding changes. "Always" leaves the owner, for when it is switched off again. */
export type HoldingFields = Pick<Ability, "enabled"> & Partial<Pick<Ability, "switch">>;

function SwitchChoice({ ability, onChoose }: { ability: Ability; onChoose: Chooser }): ReactNode {
  const chosen = holdingOf(ability);
  const chip = ability.enabled || !ability.fact ? "" : ` Its chip says “${ability.fact}”.`;
  return (
    <Labelled label="Switched on">
      <View style={layout.wrap}>
        {(Object.keys(HOLDINGS) as Holding[]).map((holding) => (
          <Chip
            key={holding}
            label={HOLDINGS[holding].choice}
            on={holding === chosen}
            onPress={() =>
              onChoose(
                holding === "always" ? { enabled: true } : { enabled: false, switch: holding },
              )
            }
          />
        ))}
      </View>
      <Text size="caption" tone="muted">
        {HOLDINGS[chosen].help + chip}
      </Text>
    </Labelled>
  );
}

type Chooser = (fields: HoldingFields) => void;

interface AbilityTermsProps {
  /** The path of the ability. */
  name: string;
  /** Left out for a unit without an army, which has no use for the choice. */
  onChoose?: Chooser;
}

export function AbilityTerms({ name, onChoose }: AbilityTermsProps): ReactNode {
  const ability = useWatch({ name }) as Ability | undefined;
  if (!ability) return null;
  const conditions = Object.entries(CONDITION_NAMES).filter(
    ([condition]) => onChoose || FOR_ANY_UNIT.includes(condition) || condition === ability.when,
  );
  return (
    <>
      {onChoose && <SwitchChoice ability={ability} onChoose={onChoose} />}
      <FormOption name={`${name}.kind`} label="Only for" options={KINDS} />
      <FormOption name={`${name}.when`} label="Only" options={Object.fromEntries(conditions)} />
    </>
  );
}
