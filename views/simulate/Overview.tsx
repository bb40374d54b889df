import type { ReactNode } from "react";
import { View } from "react-native";
import type { Grid } from "../../analysis/simulate/grid";
import { assumedIn, gridText, ownSettingsIn } from "../../analysis/simulate/gridText";
import { IconButton } from "../../components/Button";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { shareText } from "../../state/share";
import { selectIsOutOfDate } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { firstLines } from "../../utils/format";
import { Findings } from "./Findings";
import { GridControls } from "./GridControls";

const MOST_NOTED = 4;

/** What stands over the grid: its assumptions, the verdicts and its switches. */
export function Overview({ grid }: { grid: Grid }): ReactNode {
  const dispatch = useAppDispatch();
  const isOutOfDate = useAppSelector(selectIsOutOfDate);
  const lines = [assumedIn(grid).join(" · "), ...firstLines(ownSettingsIn(grid.run), MOST_NOTED)];
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text role="heading" aria-level={2} size="large" bold>
            Results
          </Text>
          <Text size="caption" tone="muted" testID="grid-legend">
            {lines.join("\n")}
          </Text>
        </View>
        <IconButton
          icon="Share"
          label="Share results"
          onPress={() => void dispatch(shareText(gridText(grid, isOutOfDate)))}
        />
      </View>
      <Findings run={grid.run} />
      <GridControls grid={grid} />
    </View>
  );
}
