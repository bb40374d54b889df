import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  createContext,
  useContext,
  useEffect,
  useRef,
} from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { GroupItem } from "./Group";
import { Text } from "./Text";
import { useKeyboardAware } from "./keyboard";
import { MAX_WIDTH, ROW_HEIGHT, SPACE } from "./theme";

interface GroupedListProps<T> {
  items: readonly T[];
  renderRow: (item: T, index: number) => ReactNode;
  /** A heading stands between groups, and is recycled only as another heading. */
  isHeading?: (item: T) => boolean;
  emptyText?: string;
  header?: ReactElement;
  /** The list returns to its top when this changes. */
  scrollKey?: string;
}

// With it on, rows that a search brings back would appear above the visible part.
const NO_ANCHORING = { disabled: true };

const ListRef = createContext<RefObject<{ getLayout: (index: number) => unknown } | null>>({
  current: null,
});

// A row's layout event can arrive after a search has removed the row, and FlashList then throws.
function Cell({ index, onLayout, ...rest }: ViewProps & { index: number }): ReactNode {
  const list = useContext(ListRef);
  return (
    <View {...rest} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />
  );
}

// By context, since FlashList draws every row again for a `renderItem` that reads the items.
const IsRow = createContext<(index: number) => boolean>(() => false);

function Row({ index, children }: { index: number; children: ReactNode }): ReactNode {
  const isRow = useContext(IsRow);
  const [before, after] = [Number(isRow(index - 1)), Number(isRow(index + 1))];
  return (
    <GroupItem index={before} count={before + 1 + after}>
      {children}
    </GroupItem>
  );
}

/** A group of any length; only the rows in view are drawn. */
export function GroupedList<T>(props: GroupedListProps<T>): ReactNode {
  const { items, renderRow, isHeading, emptyText, header, scrollKey } = props;
  const keyboardAware = useKeyboardAware();
  const list = useRef<FlashListRef<T>>(null);
  // FlashList also asks about rows that have just left the list, and then has no item to give.
  const typeOf = (item?: T): string =>
    item !== undefined && isHeading?.(item) ? "heading" : "row";
  const renderItem: ListRenderItem<T> = ({ item, index }) =>
    isHeading?.(item) ? (
      <>{renderRow(item, index)}</>
    ) : (
      <Row index={index}>{renderRow(item, index)}</Row>
    );
  const isRow = (at: number): boolean => at >= 0 && at < items.length && !isHeading?.(items[at]);
  // A browser reports an offset of 0 while the list is hidden. This runs again when it shows.
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const scroller = list.current?.getScrollableNode() as Element | undefined;
    scroller?.dispatchEvent(new Event("scroll"));
  }, []);
  const scrolledFor = useRef(scrollKey);
  useEffect(() => {
    if (scrolledFor.current === scrollKey) return;
    scrolledFor.current = scrollKey;
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [scrollKey]);

  return (
    <View style={styles.frame}>
      <ListRef value={list}>
        <IsRow value={isRow}>
          <FlashList
            CellRendererComponent={Cell}
            {...keyboardAware}
            ref={list}
            data={items}
            drawDistance={2 * ROW_HEIGHT}
            renderItem={renderItem}
            getItemType={typeOf}
            maintainVisibleContentPosition={NO_ANCHORING}
            contentContainerStyle={styles.content}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <Text tone="muted" centred style={styles.empty}>
                {emptyText}
              </Text>
            }
          />
        </IsRow>
      </ListRef>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: "100%", maxWidth: MAX_WIDTH, alignSelf: "center", marginTop: SPACE.sm },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  empty: { paddingVertical: SPACE.lg },
});
