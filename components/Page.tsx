import type { ReactNode, Ref } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, layout, useTheme } from "./theme";

interface ScreenProps {
  header?: ReactNode;
  /** The main action, pinned under the content. */
  footer?: ReactNode;
  /** The tab bar already keeps a tab clear of the home bar. */
  inTab?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, inTab, children }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const backgroundColor = useTheme().page;
  return (
    // iOS scroll views make room for the keyboard themselves; edge-to-edge Android does not.
    <KeyboardAvoidingView
      behavior={Platform.OS === "android" ? "padding" : undefined}
      style={[layout.fill, { backgroundColor }]}
    >
      {header}
      <View style={[layout.fill, { paddingBottom: inTab ? 0 : bottom }]}>
        {children}
        {footer && <View style={[layout.gutter, layout.stack, layout.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** For any scrolling list that holds text fields. */
export const KEYBOARD_AWARE = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: "handled",
  // A browser would drop the focus on any scroll, also one that reveals the focused field.
  keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
} as const satisfies ScrollViewProps;

export function Page(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { contentContainerStyle, ...rest } = props;
  return (
    <ScrollView
      {...KEYBOARD_AWARE}
      // Lets a browser's keyboard scroll a page that holds no control.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      contentContainerStyle={[layout.gutter, styles.content, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
});
