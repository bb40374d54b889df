import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import type { Invalid } from "../../transfer/read";

export function InvalidRow({ name, place, reason }: Invalid): ReactNode {
  return (
    <View accessible style={layout.padded}>
      <Text bold>
        {name} <Text tone="muted">({place})</Text>
      </Text>
      <Text tone="dangerText">{reason}</Text>
    </View>
  );
}
