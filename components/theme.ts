import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

/** For bars and dots, in both themes. */
export const ACCENT = "#6b84f5";

const LIGHT = {
  page: "#fafafa",
  surface: "#ededf0",
  raised: "#ffffff",
  line: "#d4d4d8",
  text: "#18181b",
  muted: "#62626b",
  accent: ACCENT,
  accentText: "#4559d0",
  accentFill: "#4559d0",
  accentWash: "#e6eaff",
  /** The two sides of a game, always beside their word. Teal and orange differ to colour-blind eyes. */
  mine: "#0f6b66",
  theirs: "#a8420a",
  onFill: "#ffffff",
  dangerText: "#b91c1c",
  dangerFill: "#c62828",
  successFill: "#15803d",
  warningWash: "#fdf0c8",
  scrim: "rgba(0, 0, 0, 0.5)",
  /** Grid cells from the lowest figure to the highest; text keeps AA contrast on each. */
  shades: ["#ededf0", "#e1e5f7", "#d0d8f9", "#bcc8fa", "#a5b4fc"],
};

type Theme = typeof LIGHT;

const DARK: Theme = {
  ...LIGHT,
  page: "#18181b",
  surface: "#2e2e34",
  raised: "#52525b",
  line: "#4a4a52",
  text: "#fafafa",
  muted: "#b8b8c0",
  accentText: "#a5b4fc",
  accentWash: "#2c3260",
  mine: "#5eead4",
  theirs: "#fdba74",
  dangerText: "#fca5a5",
  warningWash: "#463811",
  shades: ["#2e2e34", "#31354f", "#353e72", "#3a4796", "#4152ba"],
};

export const THEMES = { light: LIGHT, dark: DARK };

/** One subscription to the system's scheme, at the root, in place of one for every line of text. */
export const ThemeContext = createContext(LIGHT);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16 } as const;
export const RADIUS = { sm: 4, md: 8 } as const;
export const TOUCH_SIZE = 44;
export const ROW_HEIGHT = 64;
/** Content stops growing at this width, and sheets detach beyond it. */
export const MAX_WIDTH = 640;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  columns: { flexDirection: "row", gap: SPACE.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  stack: { gap: SPACE.sm },
  sections: { gap: SPACE.lg },
  footer: { paddingVertical: SPACE.sm },
  centred: { alignItems: "center", justifyContent: "center" },
  padded: { padding: SPACE.md, gap: SPACE.xs },
  gutter: { width: "100%", maxWidth: MAX_WIDTH, alignSelf: "center", paddingHorizontal: SPACE.lg },
});

/** Makes a hook for styles with colours. Registered once, they are cheaper than objects made in a render. */
export function themed<T extends StyleSheet.NamedStyles<T>>(make: (theme: Theme) => T): () => T {
  const [light, dark] = [LIGHT, DARK].map((theme) => StyleSheet.create(make(theme)));
  return function useThemedStyles() {
    return useTheme() === DARK ? dark : light;
  };
}
