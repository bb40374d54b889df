import { type ReactNode, useEffect } from "react";
import { Platform, View } from "react-native";
import { isStray } from "./secondTap";
import { layout } from "./theme";

function swallowStray(click: MouseEvent): void {
  if (!isStray({ pageX: click.pageX, pageY: click.pageY, timestamp: click.timeStamp })) return;
  click.stopPropagation();
  click.preventDefault();
}

/** Keeps a stray second tap from the libraries' controls too, such as the tab bar. */
export function StrayTapShield({ children }: { children: ReactNode }): ReactNode {
  // In a browser a press is a click, whoever has the responder.
  useEffect(() => {
    if (Platform.OS !== "web") return undefined;
    document.addEventListener("click", swallowStray, true);
    return () => document.removeEventListener("click", swallowStray, true);
  }, []);
  return (
    <View
      onStartShouldSetResponderCapture={({ nativeEvent }) => isStray(nativeEvent)}
      style={layout.fill}
    >
      {children}
    </View>
  );
}
