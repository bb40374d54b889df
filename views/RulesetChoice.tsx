import type { ReactNode } from "react";
import { Section } from "../components/Group";
import { Segmented, optionsOf } from "../components/Segmented";
import type { Ruleset } from "../models/simulation";
import { RULESET_NAMES } from "../utils/toggles";

const MEANINGS = [
  "Classic: cover improves the save, and Devastating Wounds carry over.",
  "11th edition: cover worsens the attacker’s skill, and Devastating Wounds harm one model.",
].join("\n");

interface RulesetChoiceProps {
  title?: string;
  value?: Ruleset;
  onChange: (ruleset: Ruleset) => void;
}

export function RulesetChoice(props: RulesetChoiceProps): ReactNode {
  const { title = "Rule set", value = "classic", onChange } = props;
  return (
    <Section title={title} note={MEANINGS}>
      <Segmented
        label={title}
        options={optionsOf(RULESET_NAMES)}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
