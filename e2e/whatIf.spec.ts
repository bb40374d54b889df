import { expect } from "@playwright/test";
import { audit } from "../testing/audit";
import { jsonFile, test } from "../testing/browser";

const weapons = [{ name: "Gun", attacks: "2", skill: 3, strength: 5, ap: 1, damage: "1" }];
const unit = { army: "Red", toughness: 4, weapons };
const attackers = [
  { ...unit, name: "Squad", models: 5, points: 100 },
  { ...unit, name: "Captain of the Seventh Night Watch", models: 1, points: 80, leads: "Squad" },
  { ...unit, name: "Gunners", models: 3, points: 90 },
];

test("an army meets the standard targets, and a copy tries another size", async ({ app, page }) => {
  await app.import(jsonFile({ attackers }));
  await app.tab("Simulate");
  await expect(app.button("Create")).toBeVisible();
  await app.chip("Red as attackers").click();
  await app.chip("Standard targets").click();
  await app.tap(/^2 attackers/);
  await app.tap(/^Adjust Squad/);
  await app.tap("Add a copy");
  await app.tap("Increase Models");
  await audit(page, "What if");
  await app.chip("No leader").click();
  await app.fill({ Points: "110" });
  await app.closeSheet();
  await page.reload();
  await app.tab("Simulate");
  await expect(app.text(/Squad \(copy\): 6 models, 110 pts, no leader/)).toBeVisible();
  await app.run();
  await expect(app.role("group", /: Each alone$/)).toBeVisible();
  await expect(app.button(/^Squad \(copy\).* against Light infantry/)).toBeVisible();
});
