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
  await app.chooseArmies("Frontier Company", "Ashen Host");
  await app.run();
  await app.tap("Each alone");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await shoot("simulate");
  await app.tap(/^Battle tank against Armoured infantry/);
  await shoot("result");
  await app.tap("Back");

  await page.emulateMedia({ colorScheme: "dark" });
  await app.toggleTournament();
  await app.newGame("Frontier Company", "Ashen Host");
  await app.pick("attacker", "Battle tank");
  await app.pick("defender", "Armoured infantry");
  await app.casualties("Target", /models left: 1$/);
  await app.focusFire(["Flame team", "Tank hunters"]);
  await app.chip("Half range").click();
  await shoot("tournament");
});
