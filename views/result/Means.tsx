import type { ReactNode } from "react";
import { View } from "react-native";
import { roiByModels, type Outcome, describeSource } from "../../analysis/result/resultWording";
import { Group } from "../../components/Group";
import { StatRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { samplingMargin } from "../../utils/distribution";
import { formatMean, formatRoi, formatWipe } from "../../utils/format";

export function Means({ outcome }: { outcome: Outcome }): ReactNode {
  const { iterations, wipeChance, woundRoi } = outcome;
  const roi = roiByModels(outcome);
  // Rounded up, so that a margin never claims more precision than there is.
  const margin = (chances: number[], scale: number, digits: number, unit = "") => {
    if (iterations === null) return undefined;
    const size = Math.ceil(samplingMargin(chances, iterations) * scale * 10 ** digits);
    return size > 0 ? `±${(size / 10 ** digits).toFixed(digits)}${unit}` : undefined;
  };
  const source = `${describeSource(outcome)}${iterations === null ? "" : "; ± is the 95% sampling margin"}.`;
  const roisDiffer = formatRoi(roi) !== formatRoi(woundRoi);

  return (
    <View style={layout.stack}>
      <Group>
        <StatRow
          label="Wounds dealt"
          value={formatMean(outcome.meanDamage, 2)}
          aside={margin(outcome.damageChances, 1, 2)}
        />
        <StatRow
          label="Models slain"
          value={formatMean(outcome.meanSlain, 2)}
          aside={margin(outcome.slainChances, 1, 2)}
        />
        <StatRow
          label="Wipe chance"
          value={formatWipe(outcome)}
          aside={margin([1 - wipeChance, wipeChance], 100, 1, "%")}
        />
        <StatRow label={roisDiffer ? "ROI by models slain" : "ROI"} value={formatRoi(roi)} />
        {roisDiffer && <StatRow label="ROI by wounds dealt" value={formatRoi(woundRoi)} />}
      </Group>
      <Text size="caption" tone="muted">
        {roi === null ? `${source} ROI needs points for both sides.` : source}
      </Text>
    </View>
  );
}
