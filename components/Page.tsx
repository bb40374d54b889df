import {
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardAware, useRevealing } from "./keyboard";
import { NoticeBar, NoticeEdge } from "./noticeBar";
import { SPACE, layout, useTheme } from "./theme";

function NoticeSlot({ edge }: { edge: "top" | "bottom" }): ReactNode {
  const bar = useContext(NoticeBar);
  const isHere = useContext(NoticeEdge) === edge && bar !== null;
  useEffect(() => {
    // The keyboard of iOS lies over the foot of the screen.
    if (isHere && edge === "bottom" && Platform.OS === "ios") Keyboard.dismiss();
  }, [isHere, edge, bar]);
  return isHere && <View style={[layout.gutter, styles.notice]}>{bar(3)}</View>;
}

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
        <NoticeSlot edge="top" />
        {children}
        <NoticeSlot edge="bottom" />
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
  notice: { paddingVertical: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
});
