import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { RADIUS, SPACE, layout, themed } from "./theme";

interface GroupItemProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row of a group, for lists that draw their rows one by one. */
export function GroupItem({ index, count, children }: GroupItemProps): ReactNode {
  const colours = useColours();
  const corners = [index === 0 && styles.first, index === count - 1 && styles.last];
  return (
    <View style={[styles.item, corners, colours.item]}>
      {children}
      {index > 0 && <View style={[styles.hairline, colours.hairline]} />}
    </View>
  );
}

export function Group({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupItem index={index} count={rows.length}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A line under the content. */
  note?: string;
  children?: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <View style={layout.stack}>
      <Text role="heading" aria-level={2} size="large" bold>
        {title}
      </Text>
      {children}
      {note && (
        <Text size="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

const useColours = themed((theme) => ({
  item: { backgroundColor: theme.surface },
  hairline: { backgroundColor: theme.line },
}));

const styles = StyleSheet.create({
  item: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  hairline: {
    position: "absolute",
    top: 0,
    left: SPACE.md,
    right: SPACE.md,
    height: StyleSheet.hairlineWidth,
  },
});
