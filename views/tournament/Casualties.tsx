import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Group, Section } from "../../components/Group";
import { Page } from "../../components/Page";
import { ListRow } from "../../components/Rows";
import { StepperRow } from "../../components/Stepper";
import { layout } from "../../components/theme";
import { fieldedAttacker, survivors, woundsLostBy } from "../../models/game";
import { RANGES } from "../../models/limits";
import type { Attacker, Defender } from "../../models/profile";
import { targetChanged, unitChanged, weaponChanged } from "../../state/game";
import { useAppDispatch, useAppSelector } from "../../state/store";

export function DefenderCasualties({ defender }: { defender: Defender }): ReactNode {
  const dispatch = useAppDispatch();
  const lost = useAppSelector((state) => woundsLostBy(defender, state.game));
  const { id, models, woundsPerModel } = defender;
  const left = survivors(defender, lost);
  const leave = (modelsLeft: number, woundsLeft: number): void => {
    const woundsLost = (models - modelsLeft + 1) * woundsPerModel - woundsLeft;
    dispatch(targetChanged({ id, woundsLost }));
  };
  return (
    <Page>
      <Group>
        {(models > 1 || woundsPerModel === 1) && (
          <StepperRow
            label="Models left"
            value={left.models}
            range={{ min: 1, max: models }}
            // The hurt model is the one that dies next.
            onChange={(count) =>
              leave(count, count < left.models ? woundsPerModel : left.hurtModelWounds)
            }
          />
        )}
        {woundsPerModel > 1 && (
          <StepperRow
            label={models > 1 ? "Wounds left on the hurt model" : "Wounds left"}
            value={left.hurtModelWounds}
            range={{ min: 1, max: woundsPerModel }}
            onChange={(wounds) => leave(left.models, wounds)}
          />
        )}
      </Group>
      <Button
        label="Back to full strength"
        disabled={lost === 0}
        onPress={() => leave(models, woundsPerModel)}
      />
    </Page>
  );
}

export function AttackerCasualties({ attacker }: { attacker: Attacker }): ReactNode {
  const dispatch = useAppDispatch();
  const { id } = attacker;
  const changes = useAppSelector((state) => state.game.units[id]);
  const { models, weapons } = fieldedAttacker(attacker, changes);
  return (
    <Page>
      {attacker.models > 1 && (
        <Group>
          <StepperRow
            label="Models left"
            value={models}
            range={{ min: 1, max: attacker.models }}
            onChange={(count) => dispatch(unitChanged({ id, models: count }))}
          />
        </Group>
      )}
      <Section title="Weapons and how many attack">
        <Group>
          {weapons.map(({ id: weaponId, name, kind, enabled, count }) => (
            <StepperRow
              key={weaponId}
              label={name}
              value={count}
              range={RANGES.weaponCount}
              onChange={(copies) =>
                dispatch(weaponChanged({ id, weaponId, carried: { count: copies, models } }))
              }
            >
              <View style={layout.fill}>
                <ListRow
                  title={name}
                  subtitle={kind === "melee" ? "Melee" : "Ranged"}
                  checked={enabled}
                  onPress={() => dispatch(weaponChanged({ id, weaponId, enabled: !enabled }))}
                />
              </View>
            </StepperRow>
          ))}
        </Group>
      </Section>
      <Button
        label="Back to full strength"
        disabled={!changes?.models && !changes?.weapons}
        onPress={() => dispatch(unitChanged({ id, models: undefined, weapons: undefined }))}
      />
    </Page>
  );
}
