import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Group } from "../../components/Group";
import { GroupedList } from "../../components/GroupedList";
import { Icon, type IconName } from "../../components/Icon";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { SPACE, layout } from "../../components/theme";
import type { Run } from "../../utils/results";
import { type Finding, type Topic, describeBasis, findingsOf } from "../../utils/verdictWording";
import { VerdictRow } from "../result/Verdicts";

const ICONS: Record<Topic, IconName> = {
  Loadouts: "Scale",
  "Best buys": "Coins",
  "Hard targets": "Crosshair",
  Toughness: "Shield",
};

function VerdictList({ run, finding }: { run: Run; finding: Finding }): ReactNode {
  return (
    <GroupedList
      items={finding.verdicts()}
      renderRow={(verdict) => <VerdictRow {...verdict} />}
      header={
        // Lets a browser's keyboard scroll a list that holds no control.
        <View tabIndex={Platform.OS === "web" ? 0 : undefined} style={styles.method}>
          <Text tone="muted">{`${finding.method} ${describeBasis(run)}`}</Text>
        </View>
      }
    />
  );
}

/** One sentence on each topic. A tap opens its verdict on every target. */
export function Findings({ run }: { run: Run }): ReactNode {
  const [sheet, setSheet] = useState<{ topic?: Topic; open: boolean }>({ open: false });
  const findings = findingsOf(run);
  const opened = findings.find(({ topic }) => topic === sheet.topic);
  return (
    <View testID="verdicts">
      <Group>
        {findings.map(({ topic, headline }) => (
          <Touch
            key={topic}
            aria-label={`${topic}: ${headline}`}
            onPress={() => setSheet({ topic, open: true })}
            style={[layout.row, styles.finding]}
          >
            <Icon name={ICONS[topic]} tone="accentText" />
            <Text style={layout.fill}>{`${headline}.`}</Text>
            <Icon name="ChevronRight" tone="muted" />
          </Touch>
        ))}
      </Group>
      {opened && (
        <Sheet
          title={opened.topic}
          open={sheet.open}
          onClose={() => setSheet({ ...sheet, open: false })}
        >
          <VerdictList key={opened.topic} run={run} finding={opened} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  finding: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  method: { paddingBottom: SPACE.md },
});
