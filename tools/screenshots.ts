// Takes the README's pictures from the web export: npm run screenshots
import { expect } from "@playwright/test";
import { test } from "../testing/browser";

test.use({ deviceScaleFactor: 2 });

test("README screenshots", async ({ app, page }) => {
  const shoot = async (name: string): Promise<void> => {
    // Lets scrolling and sliding come to rest.
    await page.waitForTimeout(800);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };
  await app.addSamples();
  await app.tab("Simulate");
  await app.chooseTag("attacker", "Sample");
  await app.choose("defender", ["Light infantry", "Elite guard", "Heavy tank"]);
  await app.tap("Each alone");
  await app.run();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await shoot("simulate");
  await app.tap(/^Battle tank against Elite guard/);
  await shoot("result");
  await app.tap("Back");

  await page.emulateMedia({ colorScheme: "dark" });
  await app.toggleTournament();
  await app.pick("attacker", "Battle tank");
  await app.pick("defender", "Armoured infantry");
  await app.tap(/^Target casualties/);
  await app.tap("Decrease Models left");
  await app.tap("Decrease Models left");
  await app.closeSheet();
  await app.chip("+1 to hit").click();
  await shoot("tournament");
});
