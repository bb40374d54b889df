import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import { Touch } from "../components/Touch";
import { SPACE, layout, useTheme } from "../components/theme";
import { noticeDismissed } from "../state/notice";
import { useAppDispatch, useAppSelector } from "../state/store";

const SUCCESS_MS = 2_500;

/** A success fades and lets taps through; an error stays until it is tapped. */
export function NoticeBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notice);
  const theme = useTheme();
  const paddingTop = useSafeAreaInsets().top;

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
    if (notice?.tone !== "success") return undefined;
    const timer = setTimeout(() => dispatch(noticeDismissed()), SUCCESS_MS);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  if (!notice) return null;
  const isError = notice.tone === "error";
  const backgroundColor = isError ? theme.dangerFill : theme.successFill;
  const Content = isError ? Touch : View;
  return (
    <View
      role="alert"
      style={[styles.banner, !isError && styles.passive, { paddingTop, backgroundColor }]}
    >
      <Content
        {...(isError && {
          onPress: () => dispatch(noticeDismissed()),
          accessibilityHint: "Dismisses the message",
        })}
        style={[layout.gutter, layout.row, styles.content]}
      >
        <Text bold tone="onFill" style={layout.fill}>
          {notice.text}
        </Text>
        <Icon name={isError ? "X" : "Check"} tone="onFill" />
      </Content>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: "absolute", top: 0, left: 0, right: 0 },
  passive: { pointerEvents: "none" },
  content: { minHeight: 56, paddingVertical: SPACE.sm },
});
