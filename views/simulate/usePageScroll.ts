import { type Ref, startTransition, useDeferredValue, useEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from "react-native";
import { useAppSelector } from "../../state/store";
import { type Offset, SCROLL_STEP } from "./gridSizes";

// Long enough for a new grid to be laid out, so that there is somewhere to scroll to.
const LAYOUT_MS = 50;

type Region = "setup" | "overview" | "scrolled";

interface PageScroll {
  page: ScrollViewProps & { ref: Ref<ScrollView> };
  offset: Offset;
  onScrollAcross: (distance: number) => void;
  onSetupLayout: (event: LayoutChangeEvent) => void;
  onOverviewLayout: (event: LayoutChangeEvent) => void;
}

/** Brings the set-up or the results into view when asked, and follows how far the grid is scrolled. */
export function usePageScroll(): PageScroll {
  // Deferred like the grid, so that both arrive in one draw.
  const reveal = useDeferredValue(useAppSelector((state) => state.run.reveal));
  const ref = useRef<ScrollView>(null);
  const measures = useRef({ setup: 0, overview: 0, scrolled: 0 });
  const revealed = useRef(reveal);
  const [down, setDown] = useState(0);
  const [across, setAcross] = useState(0);

  useEffect(() => {
    // Effects run again when a hidden screen shows, and the page must then stay where it was.
    if (revealed.current === reveal) return undefined;
    const timer = setTimeout(() => {
      revealed.current = reveal;
      ref.current?.scrollTo(
        reveal?.part === "results" ? { y: measures.current.setup } : { y: 0, animated: false },
      );
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [reveal]);

  const inSteps = (distance: number): number => Math.floor(distance / SCROLL_STEP) * SCROLL_STEP;
  const measure = (part: Region, size: number): void => {
    measures.current[part] = size;
    const { setup, overview, scrolled } = measures.current;
    // Rows are drawn ahead for the results' first screen, however far above it the page stands.
    startTransition(() => setDown(inSteps(Math.max(0, scrolled - setup) - overview)));
  };
  const laidOut = (part: Region, { nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser reports no height for a hidden screen.
    if (layout.height > 0) measure(part, layout.height);
  };

  return {
    page: {
      ref,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => measure("scrolled", nativeEvent.contentOffset.y),
    },
    offset: { down, across },
    onScrollAcross: (distance) => startTransition(() => setAcross(inSteps(distance))),
    onSetupLayout: (event) => laidOut("setup", event),
    onOverviewLayout: (event) => laidOut("overview", event),
  };
}
