import { type ComponentProps, type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { Text } from "./Text";

interface LiveTextProps extends ComponentProps<typeof Text> {
  children: string;
  /** What a phone says in place of the text, where that needs its label. */
  spoken?: string;
}

/** Text that a screen reader says when it changes. `aria-live` does that only in a browser. */
export function LiveText({ children, spoken = children, ...rest }: LiveTextProps): ReactNode {
  const said = useRef(spoken);
  useEffect(() => {
    if (spoken !== said.current) AccessibilityInfo.announceForAccessibility(spoken);
    said.current = spoken;
  }, [spoken]);
  return (
    <Text aria-live="polite" {...rest}>
      {children}
    </Text>
  );
}
