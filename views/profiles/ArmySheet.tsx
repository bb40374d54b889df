import { type ReactNode, useState } from "react";
import { Button } from "../../components/Button";
import { Page } from "../../components/Page";
import { type SheetControl, Sheet } from "../../components/Sheet";
import { TextField } from "../../components/TextField";
import { type Army, armyKey, unitsOf } from "../../models/army";
import { Refusal, readName } from "../../models/fields";
import { deleteArmy, renameArmy } from "../../state/armies";
import { exportArmy } from "../../state/data";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { counted } from "../../utils/format";
import { ConfirmedButton } from "../data/ConfirmedButton";
import { useAppNavigation } from "../routes";

interface ArmyOptionsProps {
  army: Army;
  onRules: (army: string) => void;
  onDone: () => void;
}

function ArmyOptions({ army, onRules, onDone }: ArmyOptionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const armies = useAppSelector((state) => unitsOf(state.library).armies);
  const [typed, setTyped] = useState(army.name);
  const [error, setError] = useState<string>();

  const rename = async (): Promise<void> => {
    const name = readName(typed);
    if (name instanceof Refusal) return setError(name.message);
    const key = armyKey(name);
    if (key !== armyKey(army.name) && armies.some((other) => armyKey(other.name) === key)) {
      return setError("Another army has this name");
    }
    if (await dispatch(renameArmy(army.name, name))) onDone();
  };
  const showRules = (): void => {
    onDone();
    onRules(army.name);
  };
  const remove = (): void => {
    onDone();
    void dispatch(deleteArmy(army.name));
  };

  return (
    <Page>
      <Button icon="Sparkles" label="Army rules" onPress={showRules} />
      <TextField
        label="Army name"
        value={typed}
        error={error}
        enterKeyHint="done"
        onSubmitEditing={() => void rename()}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
      />
      <Button kind="primary" label="Rename" disabled={typed === army.name} onPress={rename} />
      <Button icon="Share" label="Export army" onPress={() => dispatch(exportArmy(army))} />
      <ConfirmedButton
        kind="danger"
        icon="Trash"
        label="Delete army"
        message={`${army.name} and its ${counted(army.parts.length, "unit")} will leave Attackers, Defenders, the simulation and the game. This can’t be undone.`}
        confirmLabel={`Delete ${counted(army.parts.length, "unit")}`}
        onConfirm={remove}
      />
    </Page>
  );
}

export function ArmySheet({ army, ...control }: SheetControl & { army?: Army }): ReactNode {
  // A sheet's content is drawn outside its screen, where there is no navigation.
  const navigation = useAppNavigation();
  const showRules = (name: string): void => navigation.navigate("ArmyRules", { army: name });
  return (
    <Sheet title={army?.name ?? ""} height={400} {...control}>
      {army && (
        <ArmyOptions key={army.name} army={army} onRules={showRules} onDone={control.onClose} />
      )}
    </Sheet>
  );
}
