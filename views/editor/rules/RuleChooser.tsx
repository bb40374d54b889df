import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { Section } from "../../../components/Group";
import { Page } from "../../../components/Page";
import { Text } from "../../../components/Text";
import { Labelled, TextField } from "../../../components/TextField";
import { layout } from "../../../components/theme";
import { type ActiveRule, titleOf, titleOn } from "../../../models/activeRules";
import type { Step } from "../../../models/ruleRows";
import { type RuleSite, type RuleKey, keysOn, rowOf } from "../../../models/rules";
import { VALUE_INPUTS } from "./ValueInputs";
import { readTyped } from "./readTyped";
import { offeredValues } from "./ruleEdits";

const STEPS: Record<Step, string> = {
  attacks: "Attacks",
  hit: "Hit roll",
  critical: "Critical hits",
  wound: "Wound roll",
  save: "Save",
  damage: "Damage",
};

const EXAMPLES: Record<RuleSite, string> = {
  weapon: "Blast, Anti-Vehicle 4+, Torrent",
  effect: "Re-roll wound rolls of 1",
  defender: "Half Damage, -1 to hit",
};

/** "Melta…", or "Blast 2…" where a switch has the plain name. */
function labelOf(key: RuleKey, keys: RuleKey[]): string {
  const { name, input } = rowOf(key);
  if (!VALUE_INPUTS[input]) return name;
  const shared = keys.some((other) => other !== key && rowOf(other).name === name);
  return `${shared ? titleOf(offeredValues(key)[0]) : name}…`;
}

interface RuleChooserProps {
  site: RuleSite;
  active: ActiveRule[];
  /** The words that the rules are to match. */
  text?: string;
  onType: (text: string) => void;
  /** Adds what is typed, and the rule if one is given. */
  onDone: (picked?: ActiveRule) => void;
}

/** A sheet's content: the rules that a site can take, and a field for printed keywords. */
export function RuleChooser({ site, active, text, onType, onDone }: RuleChooserProps): ReactNode {
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  const [asked, setAsked] = useState<RuleKey>();
  const keys: RuleKey[] = keysOn(site);
  const rest = keys.filter(
    (key) => VALUE_INPUTS[rowOf(key).input] || !active.some((rule) => rule.key === key),
  );
  const choose = (key: RuleKey): void =>
    VALUE_INPUTS[rowOf(key).input] ? setAsked(key) : onDone(offeredValues(key)[0]);
  const submit = (): void => {
    const { rules, report, unknown } = readTyped(typed, site);
    if (rules.length === 0 && unknown.length > 0) setError(report);
    else onDone();
  };

  const ValueInput = asked && VALUE_INPUTS[rowOf(asked).input];
  if (ValueInput) {
    return (
      <Page key={asked}>
        <Section title={rowOf(asked).name}>
          <ValueInput
            rule={asked}
            titleOf={site === "effect" ? titleOn : titleOf}
            onPick={onDone}
          />
        </Section>
        <Button icon="ChevronLeft" label="Choose another" onPress={() => setAsked(undefined)} />
      </Page>
    );
  }
  return (
    <Page>
      {!!text && <Text tone="muted">{text}</Text>}
      <TextField
        label="Type or paste rules"
        placeholder={EXAMPLES[site]}
        value={typed}
        error={error}
        enterKeyHint="done"
        onSubmitEditing={submit}
        onChangeText={(next) => {
          setTyped(next);
          setError(undefined);
          onType(next);
        }}
        after={
          typed.trim() !== "" && <IconButton icon="Check" label="Add these" onPress={submit} />
        }
      />
      {Object.entries(STEPS).map(([step, title]) => {
        const inStep = rest.filter((key) => rowOf(key).step === step);
        return (
          inStep.length > 0 && (
            <Labelled key={step} label={title}>
              <View style={layout.wrap}>
                {inStep.map((key) => (
                  <Chip
                    key={key}
                    icon="Plus"
                    label={labelOf(key, keys)}
                    onPress={() => choose(key)}
                  />
                ))}
              </View>
            </Labelled>
          )
        );
      })}
    </Page>
  );
}
