import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { nextTurn } from "../../analysis/game/moves/turns";
import { IconButton } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { SPACE, TOUCH_SIZE } from "../../components/theme";
import { play } from "../../state/game";
import { useAppDispatch } from "../../state/store";
import { HomeHeader } from "../HomeHeader";

const WIDTH_FOR_THREE_LABELS = 410;
const WIDTH_FOR_FULL_SIZE = 360;

export function GameHeader({
  onNewGame,
  onPlan,
}: Record<"onNewGame" | "onPlan", () => void>): ReactNode {
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  const small = width / fontScale < WIDTH_FOR_FULL_SIZE;
  return (
    <HomeHeader small={small}>
      <View style={styles.buttons}>
        {width / fontScale < WIDTH_FOR_THREE_LABELS ? (
          <View style={styles.round}>
            <IconButton kind="plain" icon="RotateCcw" label="New game" onPress={onNewGame} />
          </View>
        ) : (
          <Chip label="New game" onPress={onNewGame} style={styles.chip} />
        )}
        <Chip
          small={small}
          label="Next turn"
          onPress={() => dispatch(play(nextTurn, "Next turn: modifiers cleared"))}
          style={styles.chip}
        />
        <Chip small={small} label="Plan" onPress={onPlan} style={styles.chip} />
      </View>
    </HomeHeader>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexShrink: 1, gap: SPACE.xs },
  round: { borderRadius: TOUCH_SIZE / 2, overflow: "hidden" },
  chip: { flexShrink: 1, justifyContent: "center" },
});
