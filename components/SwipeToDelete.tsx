import { type ReactNode, createContext, useContext, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "./Icon";
import { layout, useTheme } from "./theme";

const REVEAL = 88;
const TRIGGER = 64;

// A row reaches its slider by context, so that recycling it leaves the gesture as it is.
const Content = createContext<ReactNode>(null);

function Row(): ReactNode {
  return useContext(Content);
}

interface SliderProps {
  onSwiping: (swiping: boolean) => void;
  onSwiped: () => void;
}

function Slider({ onSwiping, onSwiped }: SliderProps): ReactNode {
  const backgroundColor = useTheme().surface;
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(onSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.max(-REVEAL, Math.min(0, translationX))))
    .onEnd((_, completed) => {
      if (completed && offset.get() <= -TRIGGER) scheduleOnRN(onSwiped);
      offset.set(withTiming(0, { duration: 150 }, () => scheduleOnRN(onSwiping, false)));
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[{ backgroundColor }, slide]}>
        <Row />
      </Animated.View>
    </GestureDetector>
  );
}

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
  const backgroundColor = useTheme().dangerFill;
  const [swiping, setSwiping] = useState(false);
  const latest = useRef(onDelete);
  useEffect(() => {
    latest.current = onDelete;
  });
  return (
    <Content value={children(swiping)}>
      {swiping && (
        <View style={[layout.centred, styles.action, { backgroundColor }]}>
          <Icon name="Trash" tone="onFill" />
        </View>
      )}
      <Slider onSwiping={setSwiping} onSwiped={() => latest.current()} />
    </Content>
  );
}

const styles = StyleSheet.create({
  action: { position: "absolute", top: 0, bottom: 0, right: 0, width: REVEAL },
});
