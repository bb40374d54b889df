import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { type GameChip, shortLabel } from "../../../analysis/game/chips/toggles";
import { Chip } from "../../../components/Chip";
import { tapOn } from "../../../state/game/taps";
import { useAppDispatch } from "../../../state/store";

interface ToggleChipProps {
  chip: GameChip;
  label: string;
  on: boolean;
  worth?: string;
  note?: string;
  fitted?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LONGEST_AT_FULL_SIZE = 12;

export function ToggleChip(props: ToggleChipProps): ReactNode {
  const { chip, label, on, worth = "…", note, fitted, style } = props;
  const dispatch = useAppDispatch();
  const shown = fitted ? shortLabel(label) : label;
  return (
    <Chip
      label={shown}
      spokenLabel={shown === label ? undefined : `${label}, ${worth}`}
      note={note}
      small={fitted && shown.length > LONGEST_AT_FULL_SIZE}
      detail={worth}
      on={on}
      fitted={fitted}
      onPress={() => dispatch(tapOn(chip))}
      style={style}
    />
  );
}
