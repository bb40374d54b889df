import type { ReactNode } from "react";
import { View } from "react-native";
import { type Hazard, describeHazard } from "../../analysis/result/hazard";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";

interface HazardLineProps {
  hazard: Hazard;
  named: boolean;
  size?: "caption" | "body";
  /** Without it the risk can only be read. */
  onSafe?: (hazard: Hazard) => void;
}

export function HazardLine({ hazard, named, size, onSafe }: HazardLineProps): ReactNode {
  return (
    <View style={layout.row}>
      <Text size={size} style={layout.fill}>
        {describeHazard(hazard, named)}
      </Text>
      {onSafe && hazard.avoidable.length > 0 && (
        <Chip label="Safe profile" on={hazard.isAvoided} onPress={() => onSafe(hazard)} />
      )}
    </View>
  );
}
