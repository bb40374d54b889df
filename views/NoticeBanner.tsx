import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { type ReactNode, useContext, useEffect, useMemo } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Icon } from "../components/Icon";
import { BAR_TEXT_SCALE, MaxTextScale, Text } from "../components/Text";
import { Touch } from "../components/Touch";
import { NoticeBar } from "../components/noticeBar";
import { RADIUS, SPACE, TOUCH_SIZE, layout, useTheme } from "../components/theme";
import { type Notice, acceptOffer, noticeDismissed, undoLast } from "../state/notice";
import { useAppDispatch, useAppSelector } from "../state/store";

/** An error or an offer stays until it is tapped or put right; the others go by themselves. */
const SHOWN_MS = { success: 2_500, undo: 8_000, offer: null, error: null };

interface BannerProps {
  notice: Notice;
  lines: number;
}

function Banner({ notice, lines }: BannerProps): ReactNode {
  const dispatch = useAppDispatch();
  const { successFill, accentFill, dangerFill } = useTheme();
  const { tone, text } = notice;
  const backgroundColor = {
    success: successFill,
    undo: accentFill,
    offer: accentFill,
    error: dangerFill,
  }[tone];
  const style = [layout.row, styles.banner, { backgroundColor }];
  const stays = SHOWN_MS[tone] === null;
  const label = (
    <Text
      bold
      tone="onFill"
      numberOfLines={stays ? 6 : lines}
      style={[layout.fill, stays && styles.long]}
    >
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
    <View style={style}>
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

function IfFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}

/** Screens that are out of sight stay mounted, and must not draw it too. */
function Bar(props: BannerProps): ReactNode {
  const bar = (
    <View role="alert">
      <MaxTextScale value={BAR_TEXT_SCALE}>
        <Banner {...props} />
      </MaxTextScale>
    </View>
  );
  return useContext(NavigationContext) ? <IfFocused>{bar}</IfFocused> : bar;
}

/** Announces and times the notice, and hands its bar to the screens and sheets, which make room. */
export function NoticeHost({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notice);

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const delay = SHOWN_MS[notice.tone];
    if (delay === null) return undefined;
    const timer = setTimeout(() => dispatch(noticeDismissed()), delay);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  const draw = useMemo(() => {
    if (!notice) return null;
    return function drawBar(lines: number): ReactNode {
      return <Bar notice={notice} lines={lines} />;
    };
  }, [notice]);
  return <NoticeBar value={draw}>{children}</NoticeBar>;
}

const styles = StyleSheet.create({
  atEdge: { marginRight: -SPACE.md },
  banner: { minHeight: TOUCH_SIZE, borderRadius: RADIUS.md, paddingHorizontal: SPACE.md },
  long: { marginVertical: SPACE.sm },
});
