import { type RefObject, useEffect, useRef, useState } from "react";
import { Keyboard, type View } from "react-native";
import { offsetOfFirst } from "./ErrorAnchor";

// Long enough for folds that hold an error to open and be laid out.
const UNFOLD_MS = 120;

/** `anchors` are for `ErrorAnchors`. `showFirst` scrolls to the topmost of them, or of `views`. */
export function useErrorScroll(
  contentTop: RefObject<View | null>,
  scrollTo: (offset: number) => void,
): { anchors: Set<View>; showFirst: (views?: Set<View>) => void } {
  const [anchors] = useState(() => new Set<View>());
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const showFirst = (views = anchors): void => {
    Keyboard.dismiss();
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      if (contentTop.current) void offsetOfFirst(views, contentTop.current).then(scrollTo);
    }, UNFOLD_MS);
  };
  return { anchors, showFirst };
}
