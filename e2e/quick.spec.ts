import { expect } from "@playwright/test";
import { test } from "../testing/browser";

test("a fresh install answers two typed lines, and opens their full result", async ({
  app,
  page,
}) => {
  const card = page.getByTestId("quick-card");
  await app.tap("Quick calculation");
  await app.fill({ Attack: "20 shots 3+ S4 AP-1 D1 lethal hits", Target: "10x T4 3+ 5++ W2" });
  await expect(card).toContainText("4.2 of 20 wounds");

  await app.fill({ Strength: "8" });
  await expect(app.field("Attack")).toHaveValue("20 shots 3+ S8 AP-1 D1 lethal hits");
  await expect(card).toContainText("5.8 of 20 wounds");
  await card.click();
  await expect(app.text("Weapon by weapon")).toBeVisible();
  await app.tap("Back");
  await expect(card).toContainText("5.8 of 20 wounds");
});

test("an ambiguous line asks, and shows no figure until it is settled", async ({ app, page }) => {
  const card = page.getByTestId("quick-card");
  await app.tap("Quick calculation");
  await app.chip("Main battle tank").click();
  await app.fill({ Attack: "6 shots torrent S22 AP-5 D3" });
  await expect(app.text("“D3” can be a number or a die. Which is it?")).toBeVisible();
  await expect(card).not.toContainText("wounds");
  await app.tap("3 damage");
  await expect(card).toContainText("74% to wipe");

  await app.fill({ Toughness: "40" });
  await expect(app.text("Toughness: Enter a whole number from 1 to 14")).toBeVisible();
  await app.closeSheet();
  await app.tap("Quick calculation");
  await expect(card).toContainText("to wipe");
});
