import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardAware, useRevealing } from "./keyboard";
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

export function Page(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { ref, contentContainerStyle, ...rest } = props;
  const page = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => page.current as ScrollView);
  const keyboardAware = useKeyboardAware();
  const revealing = useRevealing(page);
  return (
    <ScrollView
      ref={page}
      {...keyboardAware}
      {...revealing}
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
