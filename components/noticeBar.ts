// The notice bar never floats. It takes its room from what stretches or is only read, so it covers
// no control and moves none: a page's foot, the top of a game's card, or a sheet's title.
import { type ReactNode, createContext } from "react";

/** Draws the bar, with a brief notice in at most so many lines. Null while there is none. */
export const NoticeBar = createContext<((lines: number) => ReactNode) | null>(null);

/** Where a screen's content gives way: opposite the edge that its controls keep to. */
export const NoticeEdge = createContext<"top" | "bottom">("bottom");
