import { THEMES } from "./theme";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([first, second]) {
  const [dark, light] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.entries(THEMES))("all text has AA contrast in the %s theme", (_, theme) => {
  const on = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
  const pairs = [
    ...on(
      [theme.text, theme.muted, theme.accentText, theme.dangerText, theme.mine, theme.theirs],
      [theme.page, theme.surface],
    ),
    ...on([theme.text, theme.muted], [theme.accentWash]),
    ...on([theme.text], [theme.raised, theme.warningWash, ...theme.shades]),
    ...on([theme.onFill], [theme.accentFill, theme.dangerFill, theme.successFill]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
