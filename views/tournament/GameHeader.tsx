import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { nextTurn } from "../../analysis/game/moves/turns";
import { IconButton } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { SPACE } from "../../components/theme";
import { play } from "../../state/game";
import { useAppDispatch } from "../../state/store";
import { HomeHeader } from "../HomeHeader";

const WIDTH_FOR_THREE_LABELS = 480;

export function GameHeader({
  onNewGame,
  onPlan,
}: Record<"onNewGame" | "onPlan", () => void>): ReactNode {
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  return (
    <HomeHeader>
      <View style={styles.buttons}>
        {width / fontScale < WIDTH_FOR_THREE_LABELS ? (
          <IconButton kind="plain" icon="RotateCcw" label="New game" onPress={onNewGame} />
        ) : (
          <Chip icon="RotateCcw" label="New game" onPress={onNewGame} style={styles.chip} />
        )}
        <Chip
          icon="SkipForward"
          label="Next turn"
          onPress={() => dispatch(play(nextTurn, "Next turn: modifiers cleared"))}
          style={styles.chip}
        />
        <Chip icon="Crosshair" label="Plan" onPress={onPlan} style={styles.chip} />
      </View>
    </HomeHeader>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexShrink: 1, gap: SPACE.xs },
  chip: { flexShrink: 1, paddingHorizontal: 10 },
});
