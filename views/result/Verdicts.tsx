import type { ReactNode } from "react";
import { View } from "react-native";
import type { Detail } from "../../analysis/result/detail";
import { type Verdict, type FollowUps, verdictsOf } from "../../analysis/result/followUps";
import { Group } from "../../components/Group";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { useLatest } from "../../state/useLatest";

export function VerdictRow({ sentence, small }: Verdict): ReactNode {
  return (
    <View accessible style={layout.padded}>
      <Text bold>{sentence}</Text>
      <Text size="caption" tone="muted">
        {small}
      </Text>
    </View>
  );
}

const PENDING: Verdict = { sentence: "Working it out…", small: " " };

export function Verdicts(props: { detail: Detail; followUps: FollowUps }): ReactNode {
  const { detail, followUps } = props;
  const copies = useLatest(followUps.copies);
  const fightBack = useLatest(followUps.fightBack);
  const verdicts = verdictsOf(detail, { copies, fightBack });
  if (copies === undefined && detail.attackers.length === 1) verdicts.unshift(PENDING);
  if (verdicts.length === 0) return null;
  return (
    <Group>
      {verdicts.map((verdict, at) => (
        <VerdictRow key={at} {...verdict} />
      ))}
    </Group>
  );
}
