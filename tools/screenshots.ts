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
  await app.tap("Quick calculation");
  await app.fill({ Attack: "20 shots 3+ S4 AP-1 D1 lethal hits", Target: "10x T4 3+ 5++ W2" });
  await shoot("quick");
  await app.closeSheet();

  await app.addSamples();
  await app.tab("Simulate");
  await app.chooseArmies("Frontier Company", "Ashen Host");
  await app.run();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await shoot("simulate");

  await app.toggleTournament();
  await app.newGame("Frontier Company", "Ashen Host");
  await app.tap("Plan");
  await app.tap("All");
  await shoot("plan");
  await app.closeSheet();

  await page.emulateMedia({ colorScheme: "dark" });
  await app.pick("attacker", "Battle tank");
  await app.pick("defender", "Armoured infantry");
  await app.correct(/models left: 1$/);
  await app.focusFire(["Flame team", "Tank hunters"]);
  await shoot("tournament");
});
