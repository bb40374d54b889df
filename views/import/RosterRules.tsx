import type { ReactNode } from "react";
import { View } from "react-native";
import { Group } from "../../components/Group";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import type { RulesUpdate } from "../../transfer/armies/ruleMerge";
import { describeRules } from "../../transfer/armies/update";

export function RosterRules({
  rules,
  updates,
}: {
  rules: RulesUpdate;
  updates: boolean;
}): ReactNode {
  const line = describeRules(rules, updates);
  if (line === "") return null;
  return (
    <Group>
      <View accessible style={layout.padded}>
        <Text bold>Army rules</Text>
        <Text tone={updates ? "accentText" : "muted"}>{line}</Text>
        {[...new Set(rules.remarks)].map((text) => (
          <Text key={text} size="caption">
            {text}
          </Text>
        ))}
      </View>
    </Group>
  );
}
