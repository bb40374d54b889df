import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { BAR_TEXT_SCALE, MaxTextScale, Text } from "./Text";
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
      <MaxTextScale value={BAR_TEXT_SCALE}>
        <View style={[layout.gutter, layout.row, styles.bar]}>
          {onBack && (
            <View style={styles.back}>
              <IconButton icon="ChevronLeft" label="Back" onPress={onBack} />
            </View>
          )}
          {title && (
            <Text role="heading" size="title" bold style={layout.fill}>
              {title}
            </Text>
          )}
          {children}
        </View>
      </MaxTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, justifyContent: "space-between", paddingVertical: SPACE.xs },
  back: { marginLeft: -SPACE.md, marginRight: -SPACE.sm },
});
