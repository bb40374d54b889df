import { type ReactNode, createContext, useContext } from "react";
import { Text as NativeText, type TextProps as NativeProps, StyleSheet } from "react-native";
import { themed } from "./theme";

export type Tone = keyof ReturnType<typeof useTones>;

/** How far the system's text size may enlarge text. Bars, which can't scroll, allow less. */
export const MAX_TEXT_SCALE = 2;
export const BAR_TEXT_SCALE = 1.2;
export const MaxTextScale = createContext(MAX_TEXT_SCALE);

interface TextProps extends NativeProps {
  size?: keyof typeof sizes;
  tone?: Tone;
  bold?: boolean;
  centred?: boolean;
}

export function Text(props: TextProps): ReactNode {
  const { size = "body", tone = "text", bold, centred, style, ...rest } = props;
  const tones = useTones();
  const maxScale = useContext(MaxTextScale);
  return (
    <NativeText
      maxFontSizeMultiplier={size === "figure" ? BAR_TEXT_SCALE : maxScale}
      style={[
        styles.base,
        sizes[size],
        bold && styles.bold,
        centred && styles.centred,
        tones[tone],
        style,
      ]}
      {...rest}
    />
  );
}

const useTones = themed((theme) => ({
  text: { color: theme.text },
  muted: { color: theme.muted },
  accentText: { color: theme.accentText },
  dangerText: { color: theme.dangerText },
  mine: { color: theme.mine },
  theirs: { color: theme.theirs },
  onFill: { color: theme.onFill },
}));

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
