import type { ReactNode } from "react";
import { Section } from "../components/Group";
import { Segmented } from "../components/Segmented";
import { RULESETS, RULESET_KEYS } from "../models/rulesets";
import { settingsChanged } from "../state/events";
import { selectRuleset } from "../state/selectors";
import { useAppDispatch, useAppSelector } from "../state/store";

const TITLE = "Rule set";
const MEANINGS = Object.values(RULESETS)
  .map(({ name, purpose }) => `${name}: ${purpose}.`)
  .join("\n");
// Three full names don't fit a small phone.
const OPTIONS = RULESET_KEYS.map((key) => [key, RULESETS[key].name.split(" ")[0]] as const);

export function RulesetChoice(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Section title={TITLE} note={MEANINGS}>
      <Segmented
        label={TITLE}
        options={OPTIONS}
        value={useAppSelector(selectRuleset)}
        onChange={(ruleset) => dispatch(settingsChanged({ ruleset, rulesetChosen: true }))}
      />
    </Section>
  );
}
