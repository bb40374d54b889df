import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { after } from "../../../analysis/game/moves";
import { fieldQuickUnit } from "../../../analysis/game/moves/units";
import { QUICK_STATS, recordFrom, openingOn } from "../../../analysis/game/quickStats";
import { tableOf } from "../../../analysis/game/table";
import { Button } from "../../../components/Button";
import { Group } from "../../../components/Group";
import { Page } from "../../../components/Page";
import { StepperRow } from "../../../components/Stepper";
import { FieldError, Input } from "../../../components/TextField";
import { layout } from "../../../components/theme";
import { type QuickUnit, refusalOfQuick } from "../../../models/game";
import { LIMITS } from "../../../models/limits";
import type { Kind } from "../../../models/profile";
import { play } from "../../../state/game";
import { saveQuickUnit } from "../../../state/game/quickUnits";
import { selectTable } from "../../../state/game/selectors";
import { useAppDispatch, useAppSelector } from "../../../state/store";
import { LiveFigures } from "../LiveFigures";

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
  const [{ side, kind, unnamed, ...opening }] = useState(() => openingOn(table, role, editing));
  const [id] = useState(() => opening.id ?? randomUUID());
  const [stats, setStats] = useState(opening.stats);
  const [name, setName] = useState("");
  const [error, setError] = useState<string>();
  const unitNamed = (text: string): QuickUnit => ({ id, record: recordFrom(kind, text, stats) });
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
      <LiveFigures table={tableOf({ ...table, game: tried })} />
      <Page>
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
            <Button label="Save" onPress={save} />
          </View>
          <FieldError message={error} />
        </View>
        <Group>
          {QUICK_STATS[kind].map(({ key, label, values, format = String }) => (
            <StepperRow
              key={key}
              label={label}
              value={values.indexOf(stats[key])}
              range={{ min: 0, max: values.length - 1 }}
              wraps={values.length <= 2 || values.at(-1) === null}
              format={(place) => format(values[place])}
              onChange={(place) => setStats({ ...stats, [key]: values[place] })}
            />
          ))}
        </Group>
      </Page>
      <View style={[layout.gutter, layout.footer]}>
        <Button kind="primary" label="Use in this game" onPress={use} />
      </View>
    </>
  );
}
