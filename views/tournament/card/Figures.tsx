import { type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import type { Card } from "../../../analysis/game/card";
import { headline, otherFigures } from "../../../analysis/game/cardWording";
import { fatesOf } from "../../../analysis/game/fates";
import type { Fight } from "../../../analysis/game/table";
import { countsModels } from "../../../analysis/result/resultWording";
import { AtLeastBars } from "../../../components/AtLeast";
import { Text } from "../../../components/Text";
import { SPACE } from "../../../components/theme";

const LEAST_CHART_HEIGHT = 84;

/** Takes the height that the card has to spare, and gives way to the words when there is none. */
function Chart({ outcome }: { outcome?: Card }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [fits, setFits] = useState(false);
  const byModels = outcome && countsModels(outcome.solution, outcome.left);
  return (
    <View
      aria-hidden
      style={styles.room}
      onLayout={({ nativeEvent }) =>
        setFits(nativeEvent.layout.height >= LEAST_CHART_HEIGHT * fontScale)
      }
    >
      {fits && outcome && (
        <View style={[StyleSheet.absoluteFill, styles.chart]}>
          <AtLeastBars
            chances={outcome.solution[byModels ? "slainChances" : "damageChances"]}
            unit={byModels ? "slain" : "wounds"}
          />
        </View>
      )}
    </View>
  );
}

interface FiguresProps {
  fight: Fight;
  outcome?: Card;
  size: "caption" | "body";
}

export function Figures({ fight, outcome, size }: FiguresProps): ReactNode {
  const [before, figure, after] = outcome
    ? headline(outcome.scale, outcome.solution, outcome.left)
    : ["", "…", ""];
  // The bars cost more to draw than all the words, so they come a frame later.
  const charted = useDeferredValue(outcome);
  const fates = outcome ? fatesOf(fight, outcome.solution) : [];
  return (
    <>
      <View>
        <Text size="title" bold testID="big-figure">
          {before}
          <Text size="figure" bold tone="accentText">
            {figure}
          </Text>
          {after}
        </Text>
        <Text size={size} tone="muted">
          {outcome ? otherFigures(outcome.scale, outcome.solution, outcome.left) : " "}
        </Text>
      </View>
      {fates.length > 0 && <Text size={size}>{fates.join("\n")}</Text>}
      <Chart outcome={charted} />
    </>
  );
}

const styles = StyleSheet.create({ room: { flexGrow: 1 }, chart: { paddingVertical: SPACE.xs } });
