import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Group } from "../../components/Group";
import { Page } from "../../components/Page";
import { StepperRow } from "../../components/Stepper";
import { FieldError, Input } from "../../components/TextField";
import { layout } from "../../components/theme";
import { QUICK_TARGET_ID, type QuickStats } from "../../models/game";
import { NO_SAVE, RANGES } from "../../models/limits";
import { schemaWithFreeName } from "../../models/profile";
import { quickStatsChanged, quickTargetSaved } from "../../state/game";
import { succeeded } from "../../state/notice";
import { saveProfile } from "../../state/profiles";
import { takenNames } from "../../state/selectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { formatRoll } from "../../utils/statLines";

/** A sheet's content: a defender that was never entered. */
export function QuickTarget({ onDone }: { onDone: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const { quickStats: stats, targets, armyTag } = useAppSelector((state) => state.game);
  const [name, setName] = useState("");
  const [error, setError] = useState<string>();
  const change = (changes: Partial<QuickStats>): void => void dispatch(quickStatsChanged(changes));

  const save = async (): Promise<void> => {
    const keywords = targets[QUICK_TARGET_ID]?.keywords;
    const tags = armyTag.defender ? [armyTag.defender] : [];
    const schema = schemaWithFreeName("defender", takenNames(library, "defender"));
    const parsed = schema.safeParse({ ...stats, name, keywords, tags });
    setError(parsed.error?.issues[0].message);
    const id = parsed.success && (await dispatch(saveProfile(parsed.data)));
    if (!id) return;
    dispatch(quickTargetSaved(id));
    dispatch(succeeded(`Saved ${name.trim()}`));
    onDone();
  };

  const optionalRoll = (key: "invuln" | "fnp", label: string, suffix: string): ReactNode => (
    <StepperRow
      label={label}
      value={stats[key] ?? NO_SAVE}
      wraps
      range={RANGES.save}
      format={(roll) => formatRoll(roll, suffix)}
      onChange={(roll) => change({ [key]: roll < NO_SAVE ? roll : null })}
    />
  );

  return (
    <Page>
      <View style={layout.stack}>
        <View style={layout.columns}>
          <View style={layout.fill}>
            <Input
              label="Profile name"
              placeholder="Name, to keep it"
              value={name}
              onChangeText={setName}
              invalid={!!error}
            />
          </View>
          <Button label="Save" onPress={save} />
        </View>
        <FieldError message={error} />
      </View>
      <Group>
        <StepperRow
          label="Toughness"
          value={stats.toughness}
          range={RANGES.toughness}
          onChange={(toughness) => change({ toughness })}
        />
        <StepperRow
          label="Save"
          value={stats.save}
          range={RANGES.save}
          format={(roll) => formatRoll(roll)}
          onChange={(roll) => change({ save: roll })}
        />
        {optionalRoll("invuln", "Invulnerable save", "++")}
        <StepperRow
          label="Wounds"
          value={stats.woundsPerModel}
          range={RANGES.wounds}
          onChange={(woundsPerModel) => change({ woundsPerModel })}
        />
        <StepperRow
          label="Models"
          value={stats.models}
          range={RANGES.models}
          onChange={(models) => change({ models })}
        />
        {optionalRoll("fnp", "Feel No Pain", "+")}
      </Group>
      <Button kind="primary" label="Done" onPress={onDone} />
    </Page>
  );
}
