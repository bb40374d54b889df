import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { BAR_TEXT_SCALE, Text } from "./Text";
import { Touch } from "./Touch";
import { ROW_HEIGHT, SPACE, layout } from "./theme";

interface StatRowProps {
  label: string;
  value: string;
  /** Quieter text after the value, such as a margin. */
  aside?: string;
}

export function StatRow({ label, value, aside }: StatRowProps): ReactNode {
  return (
    <View accessible style={[layout.row, styles.stat]}>
      <Text bold style={styles.statLabel}>
        {label}
      </Text>
      <Text style={styles.statValue}>
        {value}
        {aside && <Text tone="muted"> {aside}</Text>}
      </Text>
    </View>
  );
}

interface ListRowProps {
  title: string;
  /** Without it the title wraps whole, since names differ at their ends: "(2)", "+ Leader". */
  titleLines?: number;
  subtitle?: ReactNode;
  subtitleLines?: number;
  /** A third line, in the accent colour. */
  note?: string;
  spokenLabel?: string;
  onPress: () => void;
  leading?: IconName;
  trailing?: IconName;
  /** Makes the row a checkbox. */
  checked?: boolean;
  expanded?: boolean;
  /** Screen readers get a Delete action in place of the swipe. */
  onDelete?: () => void;
  /** Text at the row's end. */
  children?: ReactNode;
  /** Controls beside the row, outside its tap area. */
  actions?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, onPress, trailing, checked, expanded, onDelete, actions } = props;
  const leading = checked === undefined ? props.leading : checked ? "CircleCheck" : "Circle";
  // Large text needs all the lines that it takes.
  const lines = (most?: number) => (PixelRatio.getFontScale() > BAR_TEXT_SCALE ? undefined : most);
  const row = (
    <Touch
      role={checked === undefined ? "button" : "checkbox"}
      aria-label={props.spokenLabel}
      aria-checked={checked}
      aria-expanded={expanded}
      accessibilityActions={onDelete && [{ name: "delete", label: "Delete" }]}
      onAccessibilityAction={onDelete}
      repeats={(checked ?? expanded) === undefined ? undefined : title}
      onPress={onPress}
      style={[actions !== undefined && layout.fill, layout.row, styles.row]}
    >
      {leading && <Icon name={leading} tone={checked ? "accentText" : "muted"} />}
      <View style={[layout.fill, styles.text]}>
        <Text size="large" bold numberOfLines={lines(props.titleLines)}>
          {title}
        </Text>
        {subtitle && (
          <Text tone="muted" numberOfLines={lines(props.subtitleLines ?? 2)}>
            {subtitle}
          </Text>
        )}
        {props.note && <Text tone="accentText">{props.note}</Text>}
      </View>
      {props.children}
      {trailing && <Icon name={trailing} tone="muted" />}
    </Touch>
  );
  if (actions === undefined) return row;
  return (
    <View style={styles.line}>
      {row}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { minHeight: 36, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  statLabel: { flexGrow: 1, flexShrink: 1, minWidth: "30%" },
  statValue: { flexShrink: 1, textAlign: "right" },
  line: { flexDirection: "row", alignItems: "center" },
  row: { minHeight: ROW_HEIGHT, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  text: { gap: 2 },
});
