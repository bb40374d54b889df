import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Chip } from "../../../components/Chip";
import { play } from "../../../state/game";
import { selectLiveTable } from "../../../state/game/selectors";
import { type Thunk, useAppDispatch } from "../../../state/store";
import { type Subject, toggleOf } from "../../../analysis/game/chips/toggles";

/** Reads the table as it is at the tap, so that a chip that looks the same need not be redrawn. */
function tapOn(subject: Subject): Thunk {
  return (dispatch, getState) => {
    const table = selectLiveTable(getState());
    const toggle = table && toggleOf(table, subject);
    if (toggle) dispatch(play(toggle.tap));
  };
}

interface ToggleChipProps {
  subject: Subject;
  label: string;
  on: boolean;
  worth?: string;
  fitted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ToggleChip(props: ToggleChipProps): ReactNode {
  const { subject, label, on, worth = "…", fitted, style } = props;
  const dispatch = useAppDispatch();
  return (
    <Chip
      label={label}
      detail={worth}
      on={on}
      fitted={fitted}
      onPress={() => dispatch(tapOn(subject))}
      style={style}
    />
  );
}
