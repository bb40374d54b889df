import { useWindowDimensions } from "react-native";

/** Whether the screen, at the system's text size, has room for only one line of chips. */
export function useIsCramped(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return height / fontScale < 720 || width / fontScale < 360;
}
