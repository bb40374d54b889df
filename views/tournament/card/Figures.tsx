import { type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import type { Card } from "../../../analysis/game/card";
import { fatesOf } from "../../../analysis/game/fates";
import type { Fight } from "../../../analysis/game/table";
import { countsModels } from "../../../analysis/result/resultWording";
import { AtLeastBars } from "../../../components/AtLeast";
import { Text } from "../../../components/Text";
import { SPACE } from "../../../components/theme";
import { Headline } from "../../result/Headline";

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
  // The bars cost more to draw than all the words, so they come a frame later.
  const charted = useDeferredValue(outcome);
  const fates = outcome ? fatesOf(fight, outcome.solution) : [];
  return (
    <>
      <Headline card={outcome} size={size} />
      {fates.length > 0 && <Text size={size}>{fates.join("\n")}</Text>}
      <Chart outcome={charted} />
    </>
  );
}

const styles = StyleSheet.create({ room: { flexGrow: 1 }, chart: { paddingVertical: SPACE.xs } });
