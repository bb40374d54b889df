import type { ReactNode } from "react";
import { View } from "react-native";
import { type Grid, poolName } from "../../analysis/simulate/grid";
import { legendOf } from "../../analysis/simulate/gridText";
import { Segmented, optionsOf } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import type { GridView } from "../../models/setup";
import { selectShownPool, startRun } from "../../state/run";
import { configChanged } from "../../state/simulation";
import { useAppDispatch, useAppSelector } from "../../state/store";

const POOLS = [true, false].map((shared) => [shared, poolName(shared)] as const);
const FIGURES = optionsOf<GridView["figure"]>({
  all: "All",
  wounds: "Wounds",
  slain: "Slain",
  wipe: "Wipe",
  roi: "ROI",
});

export function GridControls({ grid }: { grid: Grid }): ReactNode {
  const dispatch = useAppDispatch();
  const figure = useAppSelector((state) => state.simulation.figure);
  const sharedPool = useAppSelector(selectShownPool);
  const changePool = (shared: boolean): void => {
    dispatch(configChanged({ sharedPool: shared }));
    // However long it takes: the switch would otherwise stand over the other mode's figures.
    dispatch(startRun("refresh"));
  };
  return (
    <View style={layout.stack}>
      {grid.rowCount > grid.rows.length && (
        <Segmented label="Attack" options={POOLS} value={sharedPool} onChange={changePool} />
      )}
      <Segmented
        label="Figures"
        options={FIGURES}
        value={figure}
        onChange={(value) => dispatch(configChanged({ figure: value }))}
      />
      {grid.run.rows.length > 1 && (
        <Text size="caption" tone="muted">
          {legendOf(grid)}
        </Text>
      )}
    </View>
  );
}
