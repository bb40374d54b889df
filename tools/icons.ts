// Draws the app's icons into assets/: npm run icons
import { chromium } from "@playwright/test";
import { chromiumOptions } from "./chromium";

const ACCENT = "#4559d0";

// A die whose pips stack up as a bell curve.
const PIPS = [1, 2, 3, 2, 1].flatMap((height, column) =>
  Array.from({ length: height }, (_, row) => [column - 2, 1 - row]),
);

function drawing(side: number, die: string, pips: string, background = "none"): string {
  const step = side * 0.165;
  const dots = PIPS.map(
    ([x, y]) => `<circle cx="${x * step}" cy="${y * step}" r="${step * 0.4}"/>`,
  );
  return `<svg viewBox="-512 -512 1024 1024" width="1024" height="1024" style="display:block">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <rect x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}" rx="${side * 0.2}" fill="${die}"/>
    <g fill="${pips}">${dots.join("")}</g>
  </svg>`;
}

// Android crops the adaptive icon and the splash to a circle, so their die is smaller.
const ICONS = {
  icon: drawing(700, "white", ACCENT, ACCENT),
  "adaptive-icon": drawing(470, "white", ACCENT),
  splash: drawing(720, "#6b84f5", "white"),
};

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, svg] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin:0">${svg}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== "icon" });
  }
  await browser.close();
}

void main();
