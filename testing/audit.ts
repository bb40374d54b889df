import { AxeBuilder } from "@axe-core/playwright";
import { type Page, expect } from "@playwright/test";

export const DISPLAYS = {
  "light, 320 wide": { colorScheme: "light", viewport: { width: 320, height: 568 } },
  "dark, 390 wide": { colorScheme: "dark", viewport: { width: 390, height: 844 } },
} as const;

/** Fails on an axe violation, a control too small for a thumb, or a page wider than the screen. */
export async function audit(page: Page, screen: string): Promise<void> {
  // Sheets slide and banners fade.
  await page.waitForTimeout(400);
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
  );
  const tooSmall = await page.evaluate(() =>
    [
      ...document.querySelectorAll(
        "button, input, textarea, [role=button], [role=switch], [role=checkbox], [role=tab]",
      ),
    ]
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return width > 0 && Math.min(width, height) < 43.5;
      })
      .map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`),
  );
  expect.soft([...found, ...tooSmall], screen).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(true);
}
