import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from "react";
import {
  AccessibilityInfo,
  type GestureResponderEvent,
  Keyboard,
  StyleSheet,
  View,
  type ViewStyle,
  useWindowDimensions,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/Icon";
import { BAR_TEXT_SCALE, MaxTextScale, Text } from "../components/Text";
import { Touch } from "../components/Touch";
import { RADIUS, SPACE, TOUCH_SIZE, layout, useTheme } from "../components/theme";
import { type Notice, acceptOffer, noticeDismissed, undoLast } from "../state/notice";
import { useAppDispatch, useAppSelector } from "../state/store";

const SHOWN_MS = { success: 2_500, undo: 8_000, offer: null, error: null };
const HEADER_ROOM = 56;
/** For a pinned button and the tab bar. */
const FOOTER_ROOM = 128;

/** An error or an offer stays until it is tapped or put right; the others go by themselves. */
function Banner({ notice }: { notice: Notice }): ReactNode {
  const dispatch = useAppDispatch();
  const { successFill, accentFill, dangerFill } = useTheme();
  const { tone, text } = notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.text);
    const delay = SHOWN_MS[notice.tone];
    if (delay === null) return undefined;
    const timer = setTimeout(() => dispatch(noticeDismissed()), delay);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  const backgroundColor = {
    success: successFill,
    undo: accentFill,
    offer: accentFill,
    error: dangerFill,
  }[tone];
  const style = [
    layout.row,
    styles.banner,
    tone !== "success" && styles.clearOfClose,
    { backgroundColor },
  ];
  const label = (
    <Text bold tone="onFill" numberOfLines={SHOWN_MS[tone] === null ? 6 : 3} style={styles.text}>
      {text}
    </Text>
  );
  const dismiss = (): unknown => dispatch(noticeDismissed());
  if (notice.tone === "offer") {
    return (
      <View style={style}>
        {label}
        <Touch onPress={() => dispatch(acceptOffer())} style={layout.centred}>
          <Text size="large" bold tone="onFill">
            {notice.label}
          </Text>
        </Touch>
        <Touch aria-label="Dismiss" onPress={dismiss} style={[layout.centred, styles.atEdge]}>
          <Icon name="X" tone="onFill" />
        </Touch>
      </View>
    );
  }
  if (tone === "error") {
    return (
      <Touch onPress={dismiss} accessibilityHint="Dismisses the message" style={style}>
        {label}
        <Icon name="X" tone="onFill" />
      </Touch>
    );
  }
  return (
    <View style={[style, tone === "undo" ? styles.frame : styles.passive]}>
      {label}
      {tone === "undo" ? (
        <Touch onPress={() => dispatch(undoLast())} style={layout.row}>
          <Icon name="RotateCcw" size={16} tone="onFill" />
          <Text size="large" bold tone="onFill">
            Undo
          </Text>
        </Touch>
      ) : (
        <Icon name="Check" tone="onFill" />
      )}
    </View>
  );
}

/** Floats the banner over its children: under the header or above the footer, away from the finger. */
export function NoticeHost({ children }: { children: ReactNode }): ReactNode {
  const notice = useAppSelector((state) => state.notice);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const lastTouch = useRef(0);
  const [place, setPlace] = useState<ViewStyle>();

  useLayoutEffect(() => {
    if (!notice) return;
    const keyboard = Keyboard.isVisible() ? Keyboard.metrics() : undefined;
    const seen = keyboard?.screenY ?? height;
    const bottom = keyboard ? height - seen + SPACE.sm : insets.bottom + FOOTER_ROOM;
    // A success is brief and takes no taps, so it can lie over the header.
    const top = insets.top + (notice.tone === "success" ? SPACE.xs : HEADER_ROOM);
    setPlace(notice.tone !== "success" && lastTouch.current < seen / 2 ? { bottom } : { top });
  }, [notice, insets.top, insets.bottom, height]);

  const noteTouch = ({ nativeEvent }: GestureResponderEvent): boolean => {
    lastTouch.current = nativeEvent.pageY;
    return false;
  };

  return (
    <>
      <View onStartShouldSetResponderCapture={noteTouch} style={layout.fill}>
        {children}
      </View>
      {notice && (
        <View role="alert" style={[layout.gutter, styles.floating, styles.frame, place]}>
          <MaxTextScale value={BAR_TEXT_SCALE}>
            <Banner notice={notice} />
          </MaxTextScale>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute" },
  frame: { pointerEvents: "box-none" },
  // A sheet can have any height, so a banner that stays leaves the column of its Close free.
  clearOfClose: { marginRight: TOUCH_SIZE + SPACE.xs - SPACE.lg },
  atEdge: { marginRight: -SPACE.md },
  passive: { pointerEvents: "none" },
  banner: { minHeight: TOUCH_SIZE, borderRadius: RADIUS.md, paddingHorizontal: SPACE.md },
  text: { flex: 1, marginVertical: SPACE.sm, pointerEvents: "none" },
});
