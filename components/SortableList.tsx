import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { type FlatList, Platform, StyleSheet, type ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import ReorderableList, { useReorderableDrag } from "react-native-reorderable-list";
import { Icon } from "./Icon";
import { Touch } from "./Touch";
import { useKeyboardAware } from "./keyboard";
import { layout } from "./theme";

const IS_WEB = Platform.OS === "web";

interface SortableListProps<T> {
  ref?: Ref<FlatList<T>>;
  items: T[];
  /** The rows that a drag passes are mounted anew, so state that must last belongs above the list. */
  renderRow: (item: T, index: number) => ReactElement;
  onMove: (from: number, to: number) => void;
  header?: ReactElement;
  footer?: ReactElement;
}

function verticalPan(): PanGesture {
  // Sideways swipes are left to the system's back gesture.
  const pan = Gesture.Pan().activeOffsetY([-10, 10]);
  // Otherwise a finger could not scroll the list in a browser.
  if (IS_WEB) pan.config.touchAction = "pan-y";
  return pan;
}

/**
 * A browser reports a row's place only when its size changes, so rows pushed along by another would
 * be dropped by their old places. A hair's change of width has them all measured again.
 */
function useRemeasuring(arrangement: string): ViewStyle | undefined {
  const [measured, setMeasured] = useState({ arrangement, narrow: false });
  if (measured.arrangement !== arrangement) setMeasured({ arrangement, narrow: !measured.narrow });
  return IS_WEB && measured.narrow ? styles.narrow : undefined;
}

/** A page of rows of any height, all mounted, each moved by a `DragHandle` inside it. */
export function SortableList<T extends { id: string }>(props: SortableListProps<T>): ReactNode {
  const { ref, items, renderRow, onMove, header, footer } = props;
  const keyboardAware = useKeyboardAware();
  const [pan] = useState(verticalPan);
  const [height, setHeight] = useState(0);
  const remeasuring = useRemeasuring(`${height} ${items.map(({ id }) => id).join()}`);
  return (
    <ReorderableList
      {...keyboardAware}
      ref={ref}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, index)}
      initialNumToRender={items.length}
      panGesture={pan}
      onReorder={({ from, to }) => onMove(from, to)}
      onContentSizeChange={IS_WEB ? (_, contentHeight) => setHeight(contentHeight) : undefined}
      style={layout.fill}
      contentContainerStyle={remeasuring}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

export function DragHandle({ label }: { label: string }): ReactNode {
  const drag = useReorderableDrag();
  return (
    <Touch
      aria-label={label}
      // A drag that began on touch could be cancelled by a flick, and stay stuck.
      onLongPress={drag}
      delayLongPress={150}
      style={[layout.centred, styles.handle]}
    >
      <Icon name="GripVertical" tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  narrow: { paddingRight: 0.1 },
  handle: { alignSelf: "stretch", ...(IS_WEB && { touchAction: "none" }) },
});
