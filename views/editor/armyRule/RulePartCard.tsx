import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import { describeEffects } from "../../../analysis/armyRules";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { isCounted } from "../../../models/ability";
import type { ActiveRule } from "../../../models/activeRules";
import { type RulePart, byRole } from "../../../models/army/ruleParts";
import type { Kind } from "../../../models/profile";
import { describeSwitch, holdingOf } from "../../../utils/abilityWording";
import { AbilityTerms, type HoldingFields } from "../AbilityTerms";
import { Fold } from "../Fold";
import { FormAgainst, FormLabels } from "../fields";
import { typable } from "../formValues";
import { FormRules } from "../rules/FormRules";
import type { Terms } from "../rules/readSentence";
import type { Card } from "../useCards";

/** One set of a rule's effects, and when they hold. */
export function RulePartCard({ name, index, open, onOpen, focus, onRemove }: Card): ReactNode {
  const part = useWatch({ name }) as RulePart | undefined;
  const { getValues, setValue } = useFormContext();
  if (!part) return null;
  const sorted = byRole([{ ...part, weapons: part.weapons.filter(Boolean) }], "");
  const [attacks, defends] = [sorted.attacker.some(isCounted), sorted.defender.some(isCounted)];
  const counts = attacks || defends;
  const title = counts || part.uncounted !== undefined ? describeEffects(sorted) : "No effects yet";
  const hasLimits = !!part.against || part.weapons.some(Boolean);
  const holderOf = ({ key }: ActiveRule): Kind | undefined =>
    key in part.effects && !(attacks && defends) ? (attacks ? "attacker" : "defender") : undefined;

  const set = (path: string, fields: Partial<RulePart>): void =>
    Object.entries(fields).forEach(
      ([key, value]) => value !== null && setValue(`${path}.${key}`, value),
    );
  // Parts that share a switch go on sharing it.
  const choose = (fields: HoldingFields): void => {
    const holding = holdingOf(part);
    (getValues("parts") as RulePart[]).forEach((each, at) => {
      if (each.fact === part.fact && holdingOf(each) === holding) set(`parts.${at}`, fields);
    });
  };
  const start = ({ weapons, kind, when, against }: Terms): void =>
    set(name, { kind, when, against, ...(weapons.length > 0 && { weapons: typable(weapons) }) });

  return (
    <View role="group" aria-label={`Effects ${index + 1}`}>
      <Fold
        {...{ name, title, open, onOpen }}
        summary={counts ? describeSwitch(part) : "Give it effects to count it"}
      >
        <FormRules
          name={`${name}.effects`}
          site="effect"
          text={getValues("text") as string}
          holderOf={holderOf}
          startsChoosing={focus.autoFocus && !counts}
          onFirstRule={start}
        />
        <AbilityTerms name={name} onChoose={choose} />
        <FormLabels
          name={`${name}.weapons`}
          label={defends && !attacks ? "Only against weapons named" : "Only with weapons named"}
        />
        <FormAgainst
          name={`${name}.against`}
          {...(defends && !attacks && { label: "Only if this unit is" })}
        />
        {attacks && defends && hasLimits && (
          <Text size="caption" tone="accentText">
            These weapons and keywords limit only one role, as the heading shows.
          </Text>
        )}
        <Button
          kind="danger"
          label="Remove these effects"
          onPress={() => onRemove("the effects")}
        />
      </Fold>
    </View>
  );
}
