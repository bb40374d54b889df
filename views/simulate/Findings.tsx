import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import type { Run } from "../../analysis/simulate/run";
import {
  type Finding,
  type Topic,
  describeOdds,
  findingsOf,
} from "../../analysis/simulate/verdicts";
import { Group } from "../../components/Group";
import { GroupedList } from "../../components/GroupedList";
import { Icon, type IconName } from "../../components/Icon";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { SPACE, layout } from "../../components/theme";
import { VerdictRow } from "../result/Verdicts";

const ICONS: Record<Topic, IconName> = {
  Loadouts: "Scale",
  "Best buys": "Coins",
  "Hard targets": "Crosshair",
  Toughness: "Shield",
};

interface FindingProps {
  run: Run;
  finding: Finding;
}

function VerdictList({ run, finding }: FindingProps): ReactNode {
  return (
    <GroupedList
      items={finding.verdicts()}
      renderRow={(verdict) => <VerdictRow {...verdict} />}
      header={
        // Lets a browser's keyboard scroll a list that holds no control.
        <View tabIndex={Platform.OS === "web" ? 0 : undefined} style={styles.method}>
          <Text tone="muted">{`${finding.method} ${describeOdds(run)}`}</Text>
        </View>
      }
    />
  );
}

function FindingRow({ run, finding }: FindingProps): ReactNode {
  const { topic, headline } = finding;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch
        aria-label={`${topic}: ${headline}`}
        onPress={() => setOpen(true)}
        style={[layout.row, styles.finding]}
      >
        <Icon name={ICONS[topic]} tone="accentText" />
        <Text style={layout.fill}>{`${headline}.`}</Text>
        <Icon name="ChevronRight" tone="muted" />
      </Touch>
      <Sheet title={topic} open={open} onClose={() => setOpen(false)}>
        <VerdictList run={run} finding={finding} />
      </Sheet>
    </>
  );
}

/** One sentence on each topic. A tap opens its verdict on every target. */
export function Findings({ run }: { run: Run }): ReactNode {
  return (
    <View testID="verdicts">
      <Group>
        {findingsOf(run).map((finding) => (
          <FindingRow key={finding.topic} run={run} finding={finding} />
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  finding: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  method: { paddingBottom: SPACE.md },
});
