import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Group } from "../../../components/Group";
import { Page } from "../../../components/Page";
import { StepperRow } from "../../../components/Stepper";
import { FieldError, Input } from "../../../components/TextField";
import { layout } from "../../../components/theme";
import {
  type QuickUnit,
  kindOfQuick,
  ledgerOf,
  refusalOfQuick,
  sideOf,
} from "../../../models/game";
import { LIMITS } from "../../../models/limits";
import { freeName, nameKey } from "../../../models/names";
import type { Kind } from "../../../models/profile";
import { after, play } from "../../../state/game";
import { saveQuickUnit } from "../../../state/game/quickUnits";
import { selectTable } from "../../../state/game/selectors";
import { type Table, pickedAs, quickUnitOf, tableOf } from "../../../analysis/game/table";
import { fieldQuickUnit } from "../../../analysis/game/moves/units";
import { useAppDispatch, useAppSelector } from "../../../state/store";
import { LiveFigures } from "../LiveFigures";
import { ROLE_NAMES } from "../../../analysis/game/sides";
import { QUICK_STATS, recordFrom, statsFrom } from "../../../analysis/game/quickStats";

interface QuickUnitFormProps {
  role: Kind;
  /** Changes the picked quick unit, in place of making a new one. */
  editing: boolean;
  onDone: () => void;
}

function openingOn(table: Table, role: Kind, editing: boolean) {
  const side = sideOf(table.game, role);
  const picked = editing ? pickedAs(table, role) : undefined;
  const known = picked && quickUnitOf(table, picked);
  const kind = known ? kindOfQuick(known) : role;
  const taken = new Set(ledgerOf(table.game, side).quick.map(({ record }) => nameKey(record.name)));
  const unnamed = known?.record.name ?? freeName(`Quick ${ROLE_NAMES[kind]}`, taken);
  return {
    side,
    kind,
    unnamed,
    id: known?.id ?? randomUUID(),
    stats: statsFrom(kind, known?.record),
  };
}

/** A sheet's content: a unit that was never entered. The game has it only after Use or Save. */
export function QuickUnitForm({ role, editing, onDone }: QuickUnitFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const table = useAppSelector(selectTable);
  const [{ side, kind, id, unnamed, ...opening }] = useState(() => openingOn(table, role, editing));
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
