import type { ReactNode } from "react";
import { View } from "react-native";
import type { Move } from "../../../analysis/game/moves";
import { correctCount, switchWeapon } from "../../../analysis/game/moves/units";
import { weaponLabel } from "../../../analysis/result/adviceWording";
import { Group, Section } from "../../../components/Group";
import { ListRow } from "../../../components/Rows";
import { StepperRow } from "../../../components/Stepper";
import { layout } from "../../../components/theme";
import { weaponsLeft } from "../../../models/army";
import type { Fielded } from "../../../models/game";
import { RANGES } from "../../../models/limits";
import { play } from "../../../state/game";
import { useAppDispatch } from "../../../state/store";

const COUNTS = { min: 0, max: RANGES.weaponCount.max };

/** The living parts' weapons, to switch off or to correct how many the survivors carry. */
export function UnitWeapons({ fielded }: { fielded: Fielded }): ReactNode {
  const dispatch = useAppDispatch();
  const { side, unit, overlay } = fielded;
  const make = (move: Move): void => dispatch(play(move));
  const carried = weaponsLeft(unit, overlay).filter(({ models }) => models > 0);
  const weapons = carried.map(({ weapon }) => weapon);
  if (carried.length === 0) return null;
  return (
    <Section title="Weapons that it still carries">
      <Group>
        {carried.map(({ weapon, models }) => (
          <StepperRow
            key={weapon.id}
            label={weaponLabel(weapon, weapons)}
            value={weapon.count}
            range={COUNTS}
            onChange={(count) => make(correctCount(side, weapon.id, { count, models }))}
          >
            <View style={layout.fill}>
              <ListRow
                title={weaponLabel(weapon, weapons)}
                subtitle={weapon.kind === "melee" ? "Melee" : "Ranged"}
                checked={weapon.enabled}
                onPress={() => make(switchWeapon(side, weapon.id, !weapon.enabled))}
              />
            </View>
          </StepperRow>
        ))}
      </Group>
    </Section>
  );
}
