import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { type RefObject, useRef } from "react";
import {
  Platform,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from "react-native";
import { SPACE } from "./theme";

/** Under a field, for its error. */
const ROOM_BELOW = 2 * SPACE.lg;

function useIsInSheet(): boolean {
  return useBottomSheetInternal(true) !== null;
}

/** For any scrolling list that holds text fields. */
export function useKeyboardAware() {
  return {
    // A sheet rises by itself, and an inset as well would scroll its field out of sight.
    automaticallyAdjustKeyboardInsets: !useIsInSheet(),
    keyboardShouldPersistTaps: "handled",
    // A browser would drop the focus on any scroll, also one that reveals the focused field.
    keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
  } as const satisfies ScrollViewProps;
}

/** A tall sheet shrinks to clear the keyboard. These props keep its focused field in sight. */
export function useRevealing(page: RefObject<ScrollView | null>): ScrollViewProps {
  const content = useRef<View>(null);
  const offset = useRef(0);
  if (!useIsInSheet() || Platform.OS === "web") return {};
  return {
    innerViewRef: content as RefObject<View>,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent: { layout } }) => {
      if (!content.current) return;
      // This gives no answer for a field outside the page.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, top, _width, height) => {
          const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
          if (y > offset.current) page.current?.scrollTo({ y, animated: false });
        },
      );
    },
  };
}
