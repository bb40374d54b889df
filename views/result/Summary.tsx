import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeOrder } from "../../analysis/result/allocation";
import {
  assumedForAll,
  attackersName,
  describeShare,
  targetLines,
} from "../../analysis/result/breakdown";
import type { Detail } from "../../analysis/result/detail";
import { summarize } from "../../analysis/result/resultWording";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { targetLeft } from "../../models/attack";

/** Who attacks whom, the answer in a sentence, and what it rests on. */
export function Summary({ detail }: { detail: Detail }): ReactNode {
  const share = describeShare(detail);
  return (
    <View style={layout.stack}>
      <Text size="large">
        <Text size="large" bold>
          {attackersName(detail)}
        </Text>
        {" against "}
        <Text size="large" bold>
          {detail.defender.name}
        </Text>
      </Text>
      <Text size="title" bold tone="accentText">
        {summarize(detail.outcome, targetLeft(detail))}
      </Text>
      {share && <Text tone="muted">{share}</Text>}
      <View style={styles.smallPrint}>
        <Text size="caption">{assumedForAll(detail).join(" · ")}</Text>
        <Text size="caption" tone="muted">
          {[...targetLines(detail), describeOrder(detail)].filter(Boolean).join("\n")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ smallPrint: { gap: 2 } });
