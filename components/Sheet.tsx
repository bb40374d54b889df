import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { type ReactNode, createContext, useContext, useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Text } from "./Text";
import { Touch } from "./Touch";
import { MAX_WIDTH, SPACE, layout, useTheme } from "./theme";
import { useBackButton } from "./useBackButton";

const CountSheets = createContext<(change: number) => void>(() => undefined);

/** Draws sheets over its children, and hides those from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(0);
  const [count] = useState(() => (change: number) => setOpen((sheets) => sheets + change));
  return (
    <CountSheets value={count}>
      <BottomSheetModalProvider>
        {/* A view that flattens on and off would make the screens under it mount again. */}
        <View collapsable={false} aria-hidden={open > 0} style={layout.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </CountSheets>
  );
}

// The library's own press would let a double tap close the sheet that it has just opened.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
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
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { page, line } = useTheme();
  return <View style={[style, styles.panel, { backgroundColor: page, borderColor: line }]} />;
}

function Handle(): ReactNode {
  return (
    <View style={[layout.centred, styles.handle]}>
      <View style={[styles.grip, { backgroundColor: useTheme().line }]} />
    </View>
  );
}

export interface SheetControl {
  open: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControl {
  title: string;
  /** The height wanted, in points; the sheet never covers the status bar. */
  height?: number;
  /** Mounted only while the sheet shows. It rises and shrinks to clear the keyboard. */
  children: ReactNode;
}

function Panel({ open, onClose, title, height = 720, children }: SheetProps): ReactNode {
  const modal = useRef<BottomSheetModal>(null);
  const countSheets = useContext(CountSheets);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const detached = window.width > MAX_WIDTH;
  const bottomInset = detached ? Math.max(insets.bottom, SPACE.lg) : 0;
  const room = window.height - insets.top - bottomInset - SPACE.lg;
  const fitted = Math.min(height * window.fontScale + insets.bottom, room);
  const shown = useRef(false);

  useBackButton(open, onClose);
  useEffect(() => {
    if (!open) return undefined;
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    shown.current = true;
    countSheets(1);
    return () => {
      Keyboard.dismiss();
      // Dismissing a sheet that a swipe has closed already would keep it from opening again.
      if (shown.current) sheet?.dismiss();
      shown.current = false;
      countSheets(-1);
    };
  }, [open, countSheets]);

  const onDismiss = (): void => {
    if (!shown.current) return;
    shown.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      snapPoints={[fitted]}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      animationConfigs={ANIMATION}
      detached={detached}
      topInset={insets.top}
      bottomInset={bottomInset}
      keyboardBlurBehavior="restore"
      style={detached && { marginHorizontal: (window.width - MAX_WIDTH) / 2 }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onDismiss={onDismiss}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[layout.fill, { paddingBottom: detached ? SPACE.sm : insets.bottom }]}
      >
        <View style={[layout.gutter, layout.row, styles.title]}>
          <Text role="heading" size="title" bold numberOfLines={2} style={layout.fill}>
            {title}
          </Text>
          <IconButton icon="X" label="Close" onPress={onClose} />
        </View>
        {children}
      </View>
    </BottomSheetModal>
  );
}

/** Costs nothing until it first opens, since a screen has many that it seldom shows. */
export function Sheet(props: SheetProps): ReactNode {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.open && !hasOpened) setHasOpened(true);
  return hasOpened && <Panel {...props} />;
}

const ANIMATION = { duration: 200 };

const styles = StyleSheet.create({
  panel: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderRadius: 0,
    borderTopLeftRadius: SPACE.lg,
    borderTopRightRadius: SPACE.lg,
  },
  handle: { height: 20 },
  grip: { width: 36, height: 4, borderRadius: 2 },
  title: { paddingRight: SPACE.xs, paddingBottom: SPACE.xs },
});
