import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View, useWindowDimensions } from "react-native";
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

/** On a shorter screen, all the verdicts would push the grid out of view. */
const TALL = 760;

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
  const findings = findingsOf(run);
  const [unfolded, setUnfolded] = useState(false);
  const isShort = useWindowDimensions().height < TALL;
  const title = `${findings.length} verdicts`;
  return (
    <View testID="verdicts">
      <Group>
        {isShort && !unfolded && findings.length > 1 ? (
          <Touch
            aria-label={`${title}: ${findings[0].headline}`}
            aria-expanded={false}
            onPress={() => setUnfolded(true)}
            style={[layout.row, styles.finding]}
          >
            <Text numberOfLines={2} style={layout.fill}>
              <Text bold tone="accentText">{`${title} · `}</Text>
              {`${findings[0].headline}.`}
            </Text>
            <Icon name="ChevronDown" tone="muted" />
          </Touch>
        ) : (
          findings.map((finding) => <FindingRow key={finding.topic} run={run} finding={finding} />)
        )}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  finding: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  method: { paddingBottom: SPACE.md },
});
