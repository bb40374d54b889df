import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { after } from "../../../analysis/game/moves";
import { fieldQuickUnit } from "../../../analysis/game/moves/units";
import { openingOn } from "../../../analysis/game/quickUnit";
import { tableOf } from "../../../analysis/game/table";
import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { FieldError, Input } from "../../../components/TextField";
import { layout } from "../../../components/theme";
import { type QuickUnit, refusalOfQuick } from "../../../models/game";
import { LIMITS } from "../../../models/limits";
import type { Kind } from "../../../models/profile";
import { play } from "../../../state/game";
import { saveQuickUnit } from "../../../state/game/quickUnits";
import { selectTable } from "../../../state/game/selectors";
import { useAppDispatch, useAppSelector } from "../../../state/store";
import { QuickFields } from "../../editor/QuickFields";
import { useTypedUnit } from "../../quick/useTypedUnit";
import { LiveFigures } from "../LiveFigures";

const TANK_SHOCK = [{ key: "toughness", label: "Toughness, if it uses Tank Shock" }];

interface QuickUnitFormProps {
  role: Kind;
  /** Changes the picked quick unit, in place of making a new one. */
  editing: boolean;
  onDone: () => void;
}

/** A sheet's content: a unit that was never entered. The game has it only after Use or Save. */
export function QuickUnitForm({ role, editing, onDone }: QuickUnitFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const table = useAppSelector(selectTable);
  const [{ side, ...opening }] = useState(() => openingOn(table, role, editing));
  const [id] = useState(() => opening.id ?? randomUUID());
  const { unit: typed, isClear, onChange } = useTypedUnit(() => opening.unit);
  const [name, setName] = useState("");
  const [error, setError] = useState<string>();
  const unnamed = opening.unit.name;
  const unitNamed = (text: string): QuickUnit => ({ id, record: { ...typed, name: text } });
  const tried = after(table.game, fieldQuickUnit(side, unitNamed(unnamed)));

  const use = (): void => {
    const unit = unitNamed(name.trim() || unnamed);
    const refusal = refusalOfQuick(unit);
    if (refusal) return setError(refusal);
    dispatch(play(fieldQuickUnit(side, unit)));
    onDone();
  };
  const save = async (): Promise<void> => {
    const saved = await dispatch(
      saveQuickUnit(side, unitNamed(name.trim() || (editing ? unnamed : ""))),
    );
    setError(typeof saved === "string" ? saved : undefined);
    if (saved === true) onDone();
  };

  return (
    <>
      <LiveFigures
        table={isClear ? tableOf({ ...table, game: tried }) : { ...table, fight: null }}
      />
      <Page>
        <QuickFields
          unit={typed}
          onChange={onChange}
          more={"weapons" in typed ? TANK_SHOCK : undefined}
        />
        <View style={layout.stack}>
          <View style={layout.columns}>
            <View style={layout.fill}>
              <Input
                label="Profile name"
                placeholder={editing ? unnamed : "Name, to keep it"}
                value={name}
                maxLength={LIMITS.nameLength}
                onChangeText={setName}
                invalid={!!error}
              />
            </View>
            <Button label="Save" disabled={!isClear} onPress={save} />
          </View>
          <FieldError message={error} />
        </View>
      </Page>
      <View style={[layout.gutter, layout.footer]}>
        <Button kind="primary" label="Use in this game" disabled={!isClear} onPress={use} />
      </View>
    </>
  );
}
