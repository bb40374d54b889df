import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { LiveText } from "./LiveText";
import { Text } from "./Text";
import { RADIUS, SPACE, layout, useTheme } from "./theme";

interface MessageProps {
  icon: IconName;
  title: string;
  text: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** An empty, finished or failed state that fills its page. */
export function Message({ icon, title, text, children }: MessageProps): ReactNode {
  return (
    <View style={[layout.centred, styles.message]}>
      <Icon name={icon} size={48} tone="muted" />
      <Text role="heading" aria-level={2} size="title" bold centred>
        {title}
      </Text>
      <LiveText tone="muted" centred style={styles.wide}>
        {text}
      </LiveText>
      <View style={[layout.stack, styles.wide]}>{children}</View>
    </View>
  );
}

export function Warning({ text }: { text: string }): ReactNode {
  const backgroundColor = useTheme().warningWash;
  return (
    <View role="alert" style={[layout.row, styles.warning, { backgroundColor }]}>
      <Icon name="TriangleAlert" size={16} />
      <Text style={layout.fill}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, gap: SPACE.md, paddingVertical: SPACE.lg },
  wide: { width: "100%", maxWidth: 320 },
  warning: { borderRadius: RADIUS.md, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
