import type { ReactNode } from "react";
import { View } from "react-native";
import { after } from "../../../analysis/game/moves";
import {
  allocate,
  keepingPhases,
  restore,
  takeCasualties,
} from "../../../analysis/game/moves/units";
import { pickedAs, quickUnitOf } from "../../../analysis/game/table";
import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { layout } from "../../../components/theme";
import { whatIsLeft } from "../../../models/army";
import type { Kind } from "../../../models/profile";
import { play } from "../../../state/game";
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
  if (!fielded) return null;
  const { game } = table;
  const { unit, overlay } = fielded;
  const { lines, destroyed } = whatIsLeft(unit, overlay);
  const everyWound = lines.map(({ models, woundsPerModel }) => models * woundsPerModel);
  const finish = (...args: Parameters<typeof play>): void => {
    dispatch(play(...args));
    onDone();
  };
  return (
    <>
      <LiveFigures table={table} />
      <Page>
        <Casualties fielded={fielded} onDone={onDone} />
        <View style={layout.wrap}>
          <Button
            grow
            kind="danger"
            label="Destroyed"
            disabled={destroyed}
            onPress={() => finish(takeCasualties(fielded, everyWound), `${unit.name} is destroyed`)}
          />
          <Button
            grow
            label="Full strength"
            disabled={after(game, restore(fielded)) === game}
            onPress={() => finish(restore(fielded), `${unit.name} is at full strength`)}
          />
        </View>
        {kind === "defender" && (
          <AllocationChips
            target={fielded}
            onChange={(chosen) => dispatch(play(keepingPhases(table, allocate(fielded, chosen))))}
          />
        )}
        {quickUnitOf(table, fielded) ? (
          <Button icon="Pencil" label="Change or save its stats" onPress={onEdit} />
        ) : (
          (unit.army !== null || unit.parts.length > 1 || game.twoSided) && (
            <Button icon="Link" label="Leaders for this game" onPress={onLeaders} />
          )
        )}
        {kind === "attacker" && <UnitWeapons table={table} fielded={fielded} />}
      </Page>
    </>
  );
}
