import type { ReactNode } from "react";
import {
  describeEffects,
  describeUnits,
  describeSwitches,
  unitsIn,
} from "../../analysis/armyRules";
import { Button, IconButton } from "../../components/Button";
import { Group, Section } from "../../components/Group";
import { Header } from "../../components/Header";
import { Message } from "../../components/Message";
import { Page, Screen } from "../../components/Page";
import { ListRow } from "../../components/Rows";
import type { ArmyRule } from "../../models/army/armyRule";
import { rulesOf } from "../../models/army/rulePlans";
import { LIMITS } from "../../models/limits";
import { deleteRule } from "../../state/armies";
import { useAppDispatch, useAppSelector } from "../../state/store";
import type { ViewProps } from "../routes";

export function ArmyRulesView({ route, navigation }: ViewProps<"ArmyRules">): ReactNode {
  const { army } = route.params;
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const rules = rulesOf(library, army);
  const units = unitsIn(library, army);

  const section = (title: string, some: ArmyRule[]): ReactNode =>
    some.length > 0 && (
      <Section title={title}>
        <Group>
          {some.map((rule, at) => (
            <ListRow
              key={`${at} ${rule.name}`}
              title={rule.name}
              subtitle={`${describeUnits(rule, units)}\n${describeEffects(rule)}`}
              subtitleLines={20}
              note={describeSwitches(rule)}
              onPress={() => navigation.navigate("RuleEditor", { army, rule })}
              actions={
                <IconButton
                  icon="Trash"
                  label={`Delete ${rule.name}`}
                  onPress={() => void dispatch(deleteRule(army, rule))}
                />
              }
            />
          ))}
        </Group>
      </Section>
    );

  return (
    <Screen
      header={<Header title="Army rules" onBack={navigation.goBack} />}
      footer={
        <Button
          kind="primary"
          icon="Plus"
          label="Add a rule or stratagem"
          disabled={rules.length >= LIMITS.armyRules}
          onPress={() => navigation.navigate("RuleEditor", { army })}
        />
      }
    >
      <Page>
        {rules.length === 0 && (
          <Message
            icon="Sparkles"
            title="No army rules yet"
            text={`Enter a stratagem, an aura or a rule of ${army} once. It is then a chip on each unit that can use it.`}
          />
        )}
        {section(
          army,
          rules.filter(({ bearer }) => bearer === null),
        )}
        {section(
          "Given by units",
          rules.filter(({ bearer }) => bearer !== null),
        )}
      </Page>
    </Screen>
  );
}
