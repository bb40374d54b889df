import { useWindowDimensions } from "react-native";

/** Whether the screen, at the system's text size, leaves the card little room. */
export function useIsCramped(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return height / fontScale < 720 || width / fontScale < 360;
}
