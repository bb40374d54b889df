import { type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "./Button";
import { Text } from "./Text";
import { NoticeBar } from "./noticeBar";
import { SPACE, layout } from "./theme";

interface SheetTitleProps {
  title: string;
  showsNotice: boolean;
  onClose: () => void;
}

/** A notice stands in for the title, which screen readers still find. */
export function SheetTitle({ title, showsNotice, onClose }: SheetTitleProps): ReactNode {
  const bar = useContext(NoticeBar);
  const notice = showsNotice && bar?.(2);
  return (
    <View style={[layout.gutter, layout.row, styles.row]}>
      <Text
        role="heading"
        size="title"
        bold
        numberOfLines={2}
        style={notice ? styles.unseen : layout.fill}
      >
        {title}
      </Text>
      {notice && <View style={layout.fill}>{notice}</View>}
      <IconButton icon="X" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACE.xs, paddingBottom: SPACE.xs },
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
