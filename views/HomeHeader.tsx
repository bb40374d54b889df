import type { ReactNode } from "react";
import { Chip } from "../components/Chip";
import { Header } from "../components/Header";
import { layout } from "../components/theme";
import { settingsChanged } from "../state/events";
import { useAppDispatch, useAppSelector } from "../state/store";

/** The header of the tabs and of Tournament Mode, with the toggle between them. */
export function HomeHeader({
  title,
  small,
  children,
}: {
  title?: string;
  small?: boolean;
  children?: ReactNode;
}): ReactNode {
  const dispatch = useAppDispatch();
  const on = useAppSelector((state) => state.settings.tournamentMode);
  return (
    <Header title={title}>
      {children}
      <Chip
        label="Tournament"
        spokenLabel="Tournament Mode"
        on={on}
        onPress={() => dispatch(settingsChanged({ tournamentMode: !on }))}
        small={small}
        style={title !== undefined && layout.shrink}
      />
    </Header>
  );
}
