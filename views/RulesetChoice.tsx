import type { ReactNode } from "react";
import { Section } from "../components/Group";
import { Segmented, optionsOf } from "../components/Segmented";
import { settingsChanged } from "../state/events";
import { selectRuleset } from "../state/selectors";
import { useAppDispatch, useAppSelector } from "../state/store";
import { RULESET_NAMES } from "../analysis/modifierWording";

const TITLE = "Rule set";
const MEANINGS = [
  "One setting for the whole app.",
  "Classic: cover improves the save, and Devastating Wounds carry over.",
  "11th edition: cover worsens the attacker’s skill, and Devastating Wounds harm one model.",
].join("\n");

export function RulesetChoice(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Section title={TITLE} note={MEANINGS}>
      <Segmented
        label={TITLE}
        options={optionsOf(RULESET_NAMES)}
        value={useAppSelector(selectRuleset)}
        onChange={(ruleset) => dispatch(settingsChanged({ ruleset }))}
      />
    </Section>
  );
}
