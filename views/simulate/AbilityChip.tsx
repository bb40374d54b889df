import type { ReactNode } from "react";
import type { SharedAbility } from "../../analysis/simulate/switches";
import { Chip } from "../../components/Chip";
import { abilityTapped } from "../../state/simulation";
import { useAppDispatch } from "../../state/store";
import { counted, formatCount } from "../../utils/format";

/** Switches an ability for every chosen unit that has it. */
export function AbilityChip({ ability }: { ability: SharedAbility }): ReactNode {
  const dispatch = useAppDispatch();
  const { name, kind, holders, usuallyOn, forAll } = ability;
  const mixed = forAll === undefined && usuallyOn > 0 && usuallyOn < holders;
  return (
    <Chip
      label={name}
      detail={(mixed ? `On for ${formatCount(usuallyOn)} of ` : "") + counted(holders, kind)}
      on={forAll ?? usuallyOn === holders}
      onPress={() => dispatch(abilityTapped(ability))}
    />
  );
}
