import type { ReactNode } from "react";
import { View } from "react-native";
import { MOST_LISTED } from "../../analysis/result/breakdown";
import { groupLeftOut } from "../../analysis/result/leftOutWording";
import { Group, Section } from "../../components/Group";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import type { LeftOut } from "../../models/army/leftOut";
import { firstLines } from "../../utils/format";

export function NotCounted({ leftOut = [] }: { leftOut?: readonly LeftOut[] }): ReactNode {
  if (leftOut.length === 0) return null;
  return (
    <Section title="Not counted">
      <Group>
        {groupLeftOut(leftOut).map(({ reason, lines }) => (
          <View key={reason} accessible style={layout.padded}>
            <Text bold>{reason}</Text>
            <Text tone="muted">{firstLines(lines, MOST_LISTED).join("\n")}</Text>
          </View>
        ))}
      </Group>
    </Section>
  );
}
