import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeProps, StyleSheet } from "react-native";
import { type Theme, useTheme } from "./theme";

export type Tone = keyof Pick<Theme, "text" | "muted" | "accentText" | "dangerText" | "onFill">;

interface TextProps extends NativeProps {
  size?: keyof typeof sizes;
  tone?: Tone;
  bold?: boolean;
  centred?: boolean;
}

export function Text(props: TextProps): ReactNode {
  const { size = "body", tone = "text", bold, centred, style, ...rest } = props;
  const color = useTheme()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={size === "figure" ? 1.2 : 2}
      style={[
        styles.base,
        sizes[size],
        bold && styles.bold,
        centred && styles.centred,
        { color },
        style,
      ]}
      {...rest}
    />
  );
}

const sizes = StyleSheet.create({
  caption: { fontSize: 12 },
  body: { fontSize: 14 },
  large: { fontSize: 16 },
  title: { fontSize: 18 },
  figure: { fontSize: 40 },
});

const styles = StyleSheet.create({
  base: { fontVariant: ["tabular-nums"] },
  bold: { fontWeight: "600" },
  centred: { textAlign: "center" },
});
