import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { after } from "../../../analysis/game/moves";
import { allocate, restore } from "../../../analysis/game/moves/units";
import { pickedAs, quickUnitOf } from "../../../analysis/game/table";
import { Button } from "../../../components/Button";
import { Group } from "../../../components/Group";
import { Page } from "../../../components/Page";
import { ListRow } from "../../../components/Rows";
import { layout } from "../../../components/theme";
import { whatIsLeft } from "../../../models/army";
import { sum } from "../../../models/army/unit";
import type { Kind } from "../../../models/profile";
import { play } from "../../../state/game";
import { enterResult } from "../../../state/game/results";
import { selectTable } from "../../../state/game/selectors";
import { useAppDispatch, useAppSelector } from "../../../state/store";
import { AllocationChips } from "../../result/AllocationChips";
import { LiveFigures } from "../LiveFigures";
import { Casualties } from "./Casualties";
import { UnitWeapons } from "./UnitWeapons";

interface UnitSheetProps {
  kind: Kind;
  onDone: () => void;
  onLeaders: () => void;
  onEdit: () => void;
}

/** A sheet's content: what is left of the picked attacker or target. */
export function UnitSheet({ kind, onDone, onLeaders, onEdit }: UnitSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const table = useAppSelector(selectTable);
  const fielded = pickedAs(table, kind);
  // As on opening, so that a second entry for one attack does not mark the next attacker.
  const [attacker] = useState(
    kind === "defender" && !table.fight?.inHand.hasAttacked ? table.fight?.inHand : undefined,
  );
  const [hasRolled, setHasRolled] = useState(true);
  if (!fielded) return null;
  const { game } = table;
  const { unit, overlay } = fielded;
  const { lines, destroyed } = whatIsLeft(unit, overlay);
  const everyWound = lines.map(({ models, woundsPerModel }) => models * woundsPerModel);
  const asItIs = lines.map(({ woundsLost }) => woundsLost);
  // Wounds that come back are a correction, and no attack's result.
  const enter = (lost: number[]): void =>
    dispatch(
      enterResult(
        fielded,
        lost,
        hasRolled && sum(lost) >= sum(asItIs) ? (attacker?.id ?? null) : null,
      ),
    );
  const finish = (lost: number[]): void => {
    enter(lost);
    onDone();
  };
  const heal = (): void => {
    dispatch(play(restore(fielded), `${unit.name} is at full strength`));
    onDone();
  };
  return (
    <>
      <LiveFigures table={table} />
      <Page>
        {attacker && (
          <Group>
            <ListRow
              title={`${attacker.unit.name} has attacked`}
              checked={hasRolled}
              onPress={() => setHasRolled(!hasRolled)}
            />
          </Group>
        )}
        <Casualties fielded={fielded} onChange={enter} onDone={onDone} />
        <View style={layout.wrap}>
          {attacker && (
            <Button grow label="No damage" disabled={!hasRolled} onPress={() => finish(asItIs)} />
          )}
          <Button
            grow
            kind="danger"
            label="Destroyed"
            disabled={destroyed}
            onPress={() => finish(everyWound)}
          />
          <Button
            grow
            label="Full strength"
            disabled={after(game, restore(fielded)) === game}
            onPress={heal}
          />
        </View>
        {kind === "defender" && (
          <AllocationChips
            target={fielded}
            onChange={(chosen) => dispatch(play(allocate(fielded, chosen)))}
          />
        )}
        {quickUnitOf(table, fielded) ? (
          <Button icon="Pencil" label="Change or save its stats" onPress={onEdit} />
        ) : (
          (unit.army !== null || unit.parts.length > 1 || game.twoSided) && (
            <Button icon="Link" label="Leaders for this game" onPress={onLeaders} />
          )
        )}
        {kind === "attacker" && <UnitWeapons fielded={fielded} />}
      </Page>
    </>
  );
}
