import { type ReactNode, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "../../../components/Chip";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { FieldError } from "../../../components/TextField";
import { layout } from "../../../components/theme";
import {
  type ActiveRule,
  activeRules,
  rulesFrom,
  titleOf,
  titleOn,
} from "../../../models/activeRules";
import type { Kind } from "../../../models/profile";
import type { Anti } from "../../../models/ruleValues";
import type { RuleSite, Rules } from "../../../models/rules";
import { ErrorAnchor, firstMessage } from "../ErrorAnchor";
import { KeywordNote } from "../KeywordNote";
import { RuleChooser } from "./RuleChooser";
import { ALWAYS, type Terms } from "./readSentence";
import { readTyped } from "./readTyped";
import { slotOf, withRules, without } from "./ruleEdits";

const ADD: Record<RuleSite, string> = {
  weapon: "Add rule",
  effect: "Add effect",
  defender: "Add defence",
};

interface FormRulesProps {
  /** The path of an object of rules. */
  name: string;
  site: RuleSite;
  /** Shown in the chooser. */
  text?: string;
  startsChoosing?: boolean;
  /** The role that holds an effect, if it may be another than the one in which it helps. */
  holderOf?: (rule: ActiveRule) => Kind | undefined;
  /** With the conditions of the text that it was read from. */
  onFirstRule?: (terms: Terms) => void;
  /** Chips that come first. */
  children?: ReactNode;
}

/** The active rules as chips. One that is switched off stays in place, so a tap brings it back. */
export function FormRules(props: FormRulesProps): ReactNode {
  const { name, site, text, holderOf, startsChoosing = false, onFirstRule, children } = props;
  const { field, fieldState } = useController({ name });
  const [choosing, setChoosing] = useState(startsChoosing);
  const [seen, setSeen] = useState<ActiveRule[]>([]);
  const [report, setReport] = useState("");
  const typed = useRef("");
  const active = activeRules((field.value ?? {}) as Partial<Rules>);
  const shown = withRules(seen, active);
  const antis = active.flatMap(({ key, value }) => (key === "anti" ? (value as Anti[]) : []));
  const error = firstMessage(fieldState.error);

  const add = (rules: ActiveRule[], terms = ALWAYS): void => {
    if (rules.length === 0) return;
    field.onChange(rulesFrom(withRules(active, rules)));
    if (shown.length === 0) onFirstRule?.(terms);
  };
  const switchOff = (rule: ActiveRule): void => {
    setSeen(shown);
    field.onChange(rulesFrom(without(active, [rule])));
  };
  // However the sheet closes, what was typed in it is kept.
  const finish = (picked?: ActiveRule): void => {
    const read = readTyped(typed.current, site, !!onFirstRule && shown.length === 0);
    typed.current = "";
    add(picked ? [...read.rules, picked] : read.rules, read.terms);
    setReport(read.report);
    setChoosing(false);
  };

  return (
    <ErrorAnchor error={error} style={layout.stack}>
      <View style={layout.wrap}>
        {children}
        {shown.map((rule) => {
          const on = active.some((each) => slotOf(each) === slotOf(rule));
          const toggle = (): void => (on ? switchOff(rule) : add([rule]));
          const label = site === "effect" ? titleOn(rule, holderOf?.(rule)) : titleOf(rule);
          return <Chip key={slotOf(rule)} label={label} on={on} onPress={toggle} />;
        })}
        <Chip icon="Plus" label={ADD[site]} onPress={() => setChoosing(true)} />
      </View>
      {report !== "" && <Text role="alert">{report}</Text>}
      {antis.length > 0 && <KeywordNote tests={antis.map(({ keyword }) => keyword)} />}
      <FieldError message={error} />
      <Sheet
        open={choosing}
        onClose={() => finish()}
        title={ADD[site]}
        height={site === "defender" ? 420 : undefined}
      >
        <RuleChooser
          site={site}
          active={active}
          text={text}
          onType={(next) => void (typed.current = next)}
          onDone={finish}
        />
      </Sheet>
    </ErrorAnchor>
  );
}
