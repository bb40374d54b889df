import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GroupItem } from "./Group";
import { KEYBOARD_AWARE } from "./Page";
import { Text } from "./Text";
import { MAX_WIDTH, SPACE } from "./theme";

interface GroupedListProps<T> {
  items: readonly T[];
  renderRow: (item: T, index: number) => ReactNode;
  emptyText?: string;
  header?: ReactElement;
  /** The list returns to its top when this changes. */
  scrollKey?: string;
}

// With it on, rows that a search brings back would appear above the visible part.
const NO_ANCHORING = { disabled: true };

/** A group of any length; only the rows in view are drawn. */
export function GroupedList<T>(props: GroupedListProps<T>): ReactNode {
  const { items, renderRow, emptyText, header, scrollKey } = props;
  const list = useRef<FlashListRef<T>>(null);
  const count = items.length;
  const renderItem = useCallback<ListRenderItem<T>>(
    ({ item, index }) => (
      <GroupItem index={index} count={count}>
        {renderRow(item, index)}
      </GroupItem>
    ),
    [renderRow, count],
  );
  const scrolledFor = useRef(scrollKey);
  useEffect(() => {
    if (scrolledFor.current === scrollKey) return;
    scrolledFor.current = scrollKey;
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [scrollKey]);

  return (
    <View style={styles.frame}>
      <FlashList
        {...KEYBOARD_AWARE}
        ref={list}
        data={items}
        renderItem={renderItem}
        maintainVisibleContentPosition={NO_ANCHORING}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text tone="muted" centred style={styles.empty}>
            {emptyText}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: "100%", maxWidth: MAX_WIDTH, alignSelf: "center", marginTop: SPACE.sm },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  empty: { paddingVertical: SPACE.lg },
});
