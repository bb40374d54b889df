import { BottomSheetModal, BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { type ReactNode, createContext, useContext, useEffect, useRef, useState } from "react";
import { Keyboard, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Backdrop, Background, Container, Handle } from "./SheetParts";
import { SheetTitle } from "./SheetTitle";
import { useIsCovered } from "./covered";
import { NoticeBar } from "./noticeBar";
import { MAX_WIDTH, SPACE, layout } from "./theme";
import { useBackButton } from "./useBackButton";

const CountSheets = createContext<(change: number) => void>(() => undefined);

/** Draws sheets over its children, which meanwhile lose the notice bar and screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(0);
  const bar = useContext(NoticeBar);
  const [count] = useState(() => (change: number) => setOpen((sheets) => sheets + change));
  return (
    <CountSheets value={count}>
      <BottomSheetModalProvider>
        {/* A view that flattens on and off would make the screens under it mount again. */}
        <View collapsable={false} aria-hidden={open > 0} style={layout.fill}>
          <NoticeBar value={open > 0 ? null : bar}>{children}</NoticeBar>
        </View>
      </BottomSheetModalProvider>
    </CountSheets>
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
  const isCovered = useIsCovered();
  const isInSight = open && !isCovered;

  useBackButton(isInSight, onClose);
  useEffect(() => {
    if (!isInSight) return undefined;
    countSheets(1);
    return () => countSheets(-1);
  }, [isInSight, countSheets]);
  useEffect(() => {
    if (!open) return undefined;
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    shown.current = true;
    return () => {
      Keyboard.dismiss();
      // Dismissing a sheet that a swipe has closed already would keep it from opening again.
      if (shown.current) sheet?.dismiss();
      shown.current = false;
    };
  }, [open]);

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
      containerComponent={Container}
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
        <SheetTitle title={title} showsNotice={isInSight} onClose={onClose} />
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
