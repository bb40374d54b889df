import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touch } from "./Touch";
import { useIsCovered } from "./covered";
import { SPACE, layout, useTheme } from "./theme";

/** Keeps a covered sheet mounted and laid out, with what was typed in it. */
export function Container({ children }: { children?: ReactNode }): ReactNode {
  const isCovered = useIsCovered();
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[StyleSheet.absoluteFill, isCovered ? styles.covered : styles.shown]}
    >
      {children}
    </View>
  );
}

// The library's own press would let a double tap close the sheet that it has just opened.
export function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const sheet = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Touch aria-label="Close sheet" onPress={() => sheet.close()} style={layout.fill} />
    </BottomSheetBackdrop>
  );
}

// The library's own background and handle announce themselves as sliders.
export function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { page, line } = useTheme();
  return <View style={[style, styles.panel, { backgroundColor: page, borderColor: line }]} />;
}

export function Handle(): ReactNode {
  return (
    <View style={[layout.centred, styles.handle]}>
      <View style={[styles.grip, { backgroundColor: useTheme().line }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { pointerEvents: "box-none" },
  covered: { pointerEvents: "none", opacity: 0 },
  panel: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderRadius: 0,
    borderTopLeftRadius: SPACE.lg,
    borderTopRightRadius: SPACE.lg,
  },
  handle: { height: 20 },
  grip: { width: 36, height: 4, borderRadius: 2 },
});
