// Lets Save scroll to the topmost error, whichever list or fold it is in.
import { type ReactNode, createContext, useContext, useEffect, useRef } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { SPACE } from "../../components/theme";

export const ErrorAnchors = createContext(new Set<View>());

interface ErrorAnchorProps {
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ErrorAnchor({ error, style, children }: ErrorAnchorProps): ReactNode {
  const anchors = useContext(ErrorAnchors);
  const view = useRef<View>(null);
  useEffect(() => {
    const anchor = view.current;
    if (!error || !anchor) return undefined;
    anchors.add(anchor);
    return () => void anchors.delete(anchor);
  }, [error, anchors]);
  return (
    <View ref={view} collapsable={false} style={style}>
      {children}
    </View>
  );
}

function topOf(view: View): Promise<number> {
  return new Promise((resolve) => view.measureInWindow((_, y) => resolve(y)));
}

/** How far the first error lies below `contentTop`, a view at the top of the scrolling content. */
export async function offsetOfFirst(anchors: Set<View>, contentTop: View): Promise<number> {
  const [origin, ...tops] = await Promise.all([contentTop, ...anchors].map(topOf));
  return tops.length === 0 ? 0 : Math.max(0, Math.min(...tops) - origin - SPACE.sm);
}

/** The first message in a field's errors, which nest as its value does. */
export function firstMessage(errors: unknown): string | undefined {
  if (typeof errors !== "object" || errors === null) return undefined;
  if ("message" in errors && typeof errors.message === "string") return errors.message;
  return Object.values(errors).map(firstMessage).find(Boolean);
}

/** Scrolls the form to a view inside it. */
export const Reveal = createContext<(view: View) => void>(() => undefined);
