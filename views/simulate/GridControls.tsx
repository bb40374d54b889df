import type { ReactNode } from "react";
import { View } from "react-native";
import { Segmented, optionsOf } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import type { GridView } from "../../models/setup";
import { startRun } from "../../state/run";
import { configChanged } from "../../state/simulation";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { type Grid, poolName } from "../../analysis/simulate/grid";
import { describePool } from "../../analysis/simulate/gridText";

const POOLS = [true, false].map((shared) => [shared, poolName(shared)] as const);
const FIGURES = optionsOf<GridView["figure"]>({
  all: "All",
  wounds: "Wounds",
  slain: "Slain",
  wipe: "Wipe",
  roi: "ROI",
});
const RETURNS = [
  [false, "By models slain"],
  [true, "By wounds dealt"],
] as const;

export function GridControls({ grid }: { grid: Grid }): ReactNode {
  const dispatch = useAppDispatch();
  const { sharedPool, figure, roiByWounds } = useAppSelector((state) => state.simulation);
  const changePool = (shared: boolean): void => {
    dispatch(configChanged({ sharedPool: shared }));
    // However long it takes: the switch would otherwise stand over the other mode's figures.
    dispatch(startRun("refresh"));
  };
  return (
    <View style={layout.stack}>
      {grid.run.rows.length > 1 && (
        <>
          <Segmented label="Attack" options={POOLS} value={sharedPool} onChange={changePool} />
          <Text size="caption" tone="muted">
            {describePool(grid)}
          </Text>
        </>
      )}
      <Segmented
        label="Figures"
        options={FIGURES}
        value={figure}
        onChange={(value) => dispatch(configChanged({ figure: value }))}
      />
      {figure === "roi" && (
        <Segmented
          label="ROI"
          options={RETURNS}
          value={roiByWounds}
          onChange={(value) => dispatch(configChanged({ roiByWounds: value }))}
        />
      )}
    </View>
  );
}
