import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Text } from "./Text";
import { SPACE, layout, useTheme } from "./theme";

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  /** Controls at the end. */
  children?: ReactNode;
}

export function Header({ title, onBack, children }: HeaderProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = useTheme().page;
  return (
    <View style={{ paddingTop, backgroundColor }}>
      <View style={[layout.gutter, layout.row, styles.bar]}>
        {onBack && (
          <View style={styles.back}>
            <IconButton icon="ChevronLeft" label="Back" onPress={onBack} />
          </View>
        )}
        {title && (
          <Text role="heading" size="title" bold maxFontSizeMultiplier={1.3} style={layout.fill}>
            {title}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, justifyContent: "space-between", paddingVertical: SPACE.xs },
  back: { marginLeft: -SPACE.md, marginRight: -SPACE.sm },
});
