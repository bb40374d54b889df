import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "./Icon";
import { layout, useTheme } from "./theme";

const REVEAL = 88;
const TRIGGER = 64;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** In a browser the end of a swipe also counts as a press, so the row is told to ignore it. */
  children: (swiping: boolean) => ReactNode;
}

/**
 * The row springs back as it asks, so a recycled row is never left open. It is lighter to mount than
 * the library's Swipeable, a cost that a search pays for each row that it brings back.
 */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const theme = useTheme();
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.max(-REVEAL, Math.min(0, translationX))))
    .onEnd((_, completed) => {
      if (completed && offset.get() <= -TRIGGER) scheduleOnRN(onDelete);
      offset.set(withTiming(0, { duration: 150 }, () => scheduleOnRN(setSwiping, false)));
    });

  return (
    <>
      {swiping && (
        <View style={[layout.centred, styles.action, { backgroundColor: theme.dangerFill }]}>
          <Icon name="Trash" tone="onFill" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: theme.surface }, slide]}>
          {children(swiping)}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  action: { position: "absolute", top: 0, bottom: 0, right: 0, width: REVEAL },
});
