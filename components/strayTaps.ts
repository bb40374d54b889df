// Keeps a stray second tap from the libraries' controls too.
import { useEffect } from "react";
import { Platform, type ViewProps } from "react-native";
import { isStray } from "./secondTap";

/**
 * For the view right around such a control. Never put it around a list: neither system lets a list
 * scroll while a view above it holds the touch.
 */
export const STRAY_TAP_SHIELD = {
  onStartShouldSetResponderCapture: ({ nativeEvent }) => isStray(nativeEvent),
} as const satisfies ViewProps;

function swallowStray(click: MouseEvent): void {
  if (!isStray({ pageX: click.pageX, pageY: click.pageY, timestamp: click.timeStamp })) return;
  click.stopPropagation();
  click.preventDefault();
}

/** In a browser a press is a click, whoever holds the touch. */
export function useStrayClickShield(): void {
  useEffect(() => {
    if (Platform.OS !== "web") return undefined;
    document.addEventListener("click", swallowStray, true);
    return () => document.removeEventListener("click", swallowStray, true);
  }, []);
}
