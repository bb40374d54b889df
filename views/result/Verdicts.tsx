import type { ReactNode } from "react";
import { View } from "react-native";
import { Group } from "../../components/Group";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { useLatest } from "../../state/useLatest";
import { describeCopies, describeCopyChances, describeTrade } from "../../analysis/result/resultWording";
import type { Verdict } from "../../analysis/simulate/verdictWording";
import type { Detail } from "../../analysis/result/detail";
import type { FollowUps } from "./useFollowUps";

/** Of those that are worked out. */
export function verdictsOf(detail: Detail, { copies, fightBack }: FollowUps): Verdict[] {
  const { attackers, before = [], outcome, reply } = detail;
  const verdicts: Verdict[] = [];
  if (copies) {
    const chances = describeCopyChances(copies, attackers[0].points);
    verdicts.push({
      sentence: describeCopies(copies),
      small: before.length > 0 ? `${chances}, without the earlier attackers` : chances,
    });
  }
  if (fightBack && reply) {
    const trade = attackers.length === 1 && describeTrade(outcome, fightBack.solution);
    verdicts.push({
      sentence: fightBack.sentence,
      small: `In melee, against ${reply.victim.name}${trade ? ` · ${trade}` : ""}`,
    });
  }
  return verdicts;
}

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
