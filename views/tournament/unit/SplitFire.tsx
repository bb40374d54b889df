import type { ReactNode } from "react";
import { View } from "react-native";
import { freeIn, isArmedFor } from "../../../analysis/game/firing";
import { clearAttacked, fire } from "../../../analysis/game/moves/attacks";
import { picksIn } from "../../../analysis/game/moves/picks";
import { setOwnPhase } from "../../../analysis/game/moves/turns";
import { describeBattery } from "../../../analysis/game/pickWording";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { Group } from "../../../components/Group";
import { Page } from "../../../components/Page";
import { StepperRow } from "../../../components/Stepper";
import { Text } from "../../../components/Text";
import { layout } from "../../../components/theme";
import { play } from "../../../state/game";
import { selectLiveTable } from "../../../state/game/selectors";
import { useAppDispatch, useAppSelector } from "../../../state/store";
import { LiveFigures } from "../LiveFigures";

/** A sheet's content: which of the attacker's weapons, and how many, attack this target. */
export function SplitFire({ onDone }: { onDone: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const table = useAppSelector(selectLiveTable);
  if (!table) return null;
  const { fight } = table;
  const { inHand, target } = fight;
  const { batteries, hasAttacked } = inHand;
  const hasFired = batteries.some(({ used }) => used > 0);
  const hasOwnPhase = inHand.id in picksIn(table.game).phases;
  const isBoth = inHand.phase === "all";
  return (
    <>
      <LiveFigures table={table} />
      <Page>
        {!hasAttacked && (
          <Text tone="muted">What you leave out can attack another target this turn.</Text>
        )}
        <Group>
          {batteries.map((battery) => {
            const [name, about] = describeBattery(battery, batteries);
            return (
              <StepperRow
                key={battery.weapons[0].id}
                label={name}
                value={battery.firing}
                range={{ min: 0, max: freeIn(battery) }}
                wraps={freeIn(battery) > 0}
                onChange={(count) => dispatch(play(fire(inHand, target.id, battery, count)))}
              >
                <View style={[layout.fill, layout.padded]}>
                  <Text bold>{name}</Text>
                  <Text size="caption" tone="muted">
                    {about}
                  </Text>
                </View>
              </StepperRow>
            );
          })}
        </Group>
        <View style={layout.wrap}>
          {hasFired && (
            <Button
              grow
              label="It has not attacked"
              onPress={() =>
                dispatch(play(clearAttacked(inHand), `${inHand.unit.name} can attack again`))
              }
            />
          )}
          {(hasOwnPhase || (isArmedFor(inHand, "shooting") && isArmedFor(inHand, "melee"))) && (
            <Chip
              label="Shoots and fights"
              on={isBoth}
              onPress={() => dispatch(play(setOwnPhase(inHand.id, isBoth ? null : "all")))}
            />
          )}
        </View>
      </Page>
      <View style={[layout.gutter, layout.footer]}>
        <Button kind="primary" label="Done" onPress={onDone} />
      </View>
    </>
  );
}
