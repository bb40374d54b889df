import type { ReactNode } from "react";
import { View } from "react-native";
import { Group, Section } from "../../components/Group";
import { StatRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { NO_SAVE } from "../../models/limits";
import {
  type Attacker,
  type Defender,
  type Group as Line,
  type Profile,
  isAttacker,
} from "../../models/profile";
import { MISSING } from "../../utils/format";
import { DEFENCES, formatPoints, ruleTitles } from "../../utils/statLines";
import { type Stat, StatStrip } from "./StatStrip";

const roll = (value: number | null, suffix = "+"): string =>
  value === null || value >= NO_SAVE ? MISSING : `${value}${suffix}`;

function attackStats({ models, toughness, damagedAt }: Attacker): Stat[] {
  const damaged: Stat[] = damagedAt === null ? [] : [["Damaged at", `${damagedAt} W`]];
  return [["Models", models], ["Toughness", toughness], ...damaged];
}

function defenceStats(line: Defender | Line): Stat[] {
  return [
    ["Models", line.models],
    ["T", line.toughness],
    ["Sv", roll(line.save)],
    ["Inv", roll(line.invuln, "++")],
    ["W", line.woundsPerModel],
    ["FNP", roll(line.fnp)],
  ];
}

function StatLine({ title, stats }: { title?: string; stats: Stat[] }): ReactNode {
  return (
    <View accessible style={layout.padded}>
      {title && <Text bold>{title}</Text>}
      <StatStrip stats={stats} />
    </View>
  );
}

export function StatLines({ profile }: { profile: Profile }): ReactNode {
  if (isAttacker(profile)) {
    return (
      <Group>
        <StatLine stats={attackStats(profile)} />
      </Group>
    );
  }
  const { name, groups, keywords } = profile;
  const rules = ruleTitles(Object.fromEntries(DEFENCES.map((key) => [key, profile[key]])));
  return (
    <Group>
      <StatLine title={groups.length > 0 ? name : undefined} stats={defenceStats(profile)} />
      {groups.map((line, at) => (
        <StatLine
          key={at}
          title={line.character ? `${line.name} · Character` : line.name}
          stats={defenceStats(line)}
        />
      ))}
      {rules.length > 0 && <StatRow label="Rules" value={rules.join(", ")} />}
      <StatRow label="Keywords" value={keywords.join(", ") || MISSING} />
    </Group>
  );
}

export function ProfileDetails({ profile }: { profile: Profile }): ReactNode {
  return (
    <>
      <Group>
        {profile.army !== null && <StatRow label="Army" value={profile.army} />}
        <StatRow label="Points" value={formatPoints(profile.points) || MISSING} />
        <StatRow label="Tags" value={profile.tags.join(", ") || MISSING} />
      </Group>
      {isAttacker(profile) && profile.notes !== "" && (
        <Section title="Notes">
          <Text selectable>{profile.notes}</Text>
        </Section>
      )}
    </>
  );
}
