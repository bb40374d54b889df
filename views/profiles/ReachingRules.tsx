import type { ReactNode } from "react";
import { describeEffects, describeSwitches, reaches } from "../../analysis/armyRules";
import { Group, Section } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { unitsOf } from "../../models/army";
import { rulesOf } from "../../models/army/rulePlans";
import { type Profile, kindOf } from "../../models/profile";
import { useAppSelector } from "../../state/store";
import { useAppNavigation } from "../routes";

/** The rules of its army that a profile's unit gets in this role. */
export function ReachingRules({ profile }: { profile: Profile }): ReactNode {
  const navigation = useAppNavigation();
  const library = useAppSelector((state) => state.library);
  const { id, army } = profile;
  if (army === null) return null;
  const kind = kindOf(profile);
  const unit = unitsOf(library).unitOf(id);
  const rules = rulesOf(library, army).filter((rule) => unit && reaches(rule, unit, kind));
  if (rules.length === 0) return null;
  return (
    <Section title="Army rules">
      <Group>
        {rules.map((rule, at) => (
          <ListRow
            key={`${at} ${rule.name}`}
            title={rule.name}
            subtitle={describeEffects(rule, kind) + (rule.bearer ? `\nFrom ${rule.bearer}` : "")}
            subtitleLines={8}
            note={describeSwitches(rule)}
            trailing="ChevronRight"
            onPress={() => navigation.navigate("RuleEditor", { army, rule })}
          />
        ))}
      </Group>
    </Section>
  );
}
