import type { ReactNode } from "react";
import { View } from "react-native";
import { Group } from "../../components/Group";
import { StatRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { survivors } from "../../models/game";
import { samplingMargin } from "../../utils/distribution";
import { counted, formatCount, formatMean, formatRoi, formatWipe } from "../../utils/format";
import { summarize } from "../../utils/resultWording";
import { defenderLine } from "../../utils/statLines";
import { describeSituation } from "../../utils/toggles";
import type { Detail } from "./detail";

export function Summary({ detail }: { detail: Detail }): ReactNode {
  const { situation, attackers, defender, outcome, before = [] } = detail;
  const { iterations, wipeChance } = outcome;
  const left = survivors(defender, Number(situation.woundsLost?.[defender.id] ?? 0));
  // Rounded up, so that a margin never claims more precision than there is.
  const margin = (
    chances: number[],
    scale: number,
    digits: number,
    unit = "",
  ): string | undefined => {
    if (iterations === null) return undefined;
    const size = Math.ceil(samplingMargin(chances, iterations) * scale * 10 ** digits);
    return size > 0 ? `±${(size / 10 ** digits).toFixed(digits)}${unit}` : undefined;
  };
  const source =
    iterations === null
      ? "Exact odds."
      : `Estimated from ${formatCount(iterations)} iterations; ± is the 95% sampling margin.`;
  const needsPoints = outcome.roi === null ? " ROI needs points for both sides." : "";

  return (
    <View style={layout.stack}>
      <Text size="large">
        <Text size="large" bold>
          {attackers.length === 1
            ? attackers[0].name
            : `All ${counted(attackers.length, "attacker")}`}
        </Text>
        {" against "}
        <Text size="large" bold>
          {defender.name}
        </Text>
      </Text>
      <Text
        size="caption"
        tone="muted"
      >{`${defenderLine(defender)} · ${describeSituation(situation)}`}</Text>
      <Text size="title" bold tone="accentText">
        {summarize(outcome, left)}
      </Text>
      {before.length > 0 && (
        <Text tone="muted">
          {`This is its share after ${counted(before.length, "earlier attacker")}. A wipe means that it lands the last wound.`}
        </Text>
      )}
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
        <StatRow label="ROI by models slain" value={formatRoi(outcome.roi)} />
        <StatRow label="ROI by wounds dealt" value={formatRoi(outcome.woundRoi)} />
      </Group>
      <Text size="caption" tone="muted">
        {source + needsPoints}
      </Text>
    </View>
  );
}
