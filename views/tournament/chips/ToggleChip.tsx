import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { GameChip } from "../../../analysis/game/chips/toggles";
import { Chip } from "../../../components/Chip";
import { tapOn } from "../../../state/game/taps";
import { useAppDispatch } from "../../../state/store";

interface ToggleChipProps {
  chip: GameChip;
  label: string;
  on: boolean;
  worth?: string;
  fitted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ToggleChip(props: ToggleChipProps): ReactNode {
  const { chip, label, on, worth = "…", fitted, style } = props;
  const dispatch = useAppDispatch();
  return (
    <Chip
      label={label}
      detail={worth}
      on={on}
      fitted={fitted}
      onPress={() => dispatch(tapOn(chip))}
      style={style}
    />
  );
}
