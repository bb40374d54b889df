// What is asked once a rule with a value is chosen: one form for each kind of `input`.
import { type ComponentType, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { FieldError, TextField } from "../../../components/TextField";
import { layout } from "../../../components/theme";
import { type ActiveRule, isOn } from "../../../models/activeRules";
import type { RuleRow } from "../../../models/ruleRows";
import { type RuleKey, rowOf } from "../../../models/rules";
import { offeredValues } from "./ruleEdits";

interface ValueProps {
  rule: RuleKey;
  titleOf: (rule: ActiveRule) => string;
  onPick: (rule: ActiveRule) => void;
}

function Values({ rule, titleOf, onPick }: ValueProps): ReactNode {
  return (
    <View style={layout.wrap}>
      {offeredValues(rule).map((each) => (
        <Chip key={titleOf(each)} icon="Plus" label={titleOf(each)} onPress={() => onPick(each)} />
      ))}
    </View>
  );
}

type Texts = Record<string, string>;

/** A form whose `labels` are keyed as the value's own fields are, so that errors find theirs. */
function typedForm(labels: Texts, start: Texts, toValue: (texts: Texts) => unknown) {
  return function TypedValue({ rule, titleOf, onPick }: ValueProps): ReactNode {
    const [texts, setTexts] = useState(start);
    const [problem, setProblem] = useState<{ at?: PropertyKey; message: string }>();
    const add = (): void => {
      const { data: value, error } = rowOf(rule).schema.safeParse(toValue(texts));
      if (error) setProblem({ at: error.issues[0].path.at(-1), message: error.issues[0].message });
      else if (isOn(rule, value)) onPick({ key: rule, value });
      else setProblem({ message: "Enter a value that changes something" });
    };
    return (
      <>
        {rowOf(rule).values.length > 0 && <Values rule={rule} titleOf={titleOf} onPick={onPick} />}
        {Object.entries(labels).map(([part, label]) => (
          <TextField
            key={part}
            label={label}
            value={texts[part] ?? ""}
            error={problem?.at === part ? problem.message : undefined}
            autoCapitalize="characters"
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={add}
            onChangeText={(text) => {
              setTexts({ ...texts, [part]: text });
              setProblem(undefined);
            }}
          />
        ))}
        <FieldError message={problem?.at === undefined ? problem?.message : undefined} />
        <Button kind="primary" label="Add" onPress={add} />
      </>
    );
  };
}

const OtherValue = typedForm({ value: "Another value" }, {}, ({ value }) => value);

/** Null where the rule's name says it all. */
export const VALUE_INPUTS: Record<RuleRow<unknown>["input"], ComponentType<ValueProps> | null> = {
  flag: null,
  choice: Values,
  number: OtherValue,
  dice: OtherValue,
  anti: typedForm(
    { keyword: "Target keyword", threshold: "Critical wounds on" },
    { threshold: "4+" },
    (texts) => [{ ...texts, keyword: texts.keyword?.toUpperCase() }],
  ),
  mortalWounds: typedForm(
    { dice: "Dice rolled", on: "Each succeeds on", each: "Mortal wounds for each" },
    { dice: "1", on: "4+", each: "1" },
    (texts) => texts,
  ),
};
