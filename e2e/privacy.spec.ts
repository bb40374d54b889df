// Every browser test also fails on a request to another host; see testing/browser.ts.
import { expect } from "@playwright/test";
import { existsSync } from "node:fs";
import { test } from "../testing/browser";

test("the app asks for nothing but its own files, and then works offline", async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on("request", (request) => requests.push(request.url()));
  page.on("websocket", (socket) => requests.push(socket.url()));
  await page.reload();
  await expect(app.text("No attackers yet")).toBeVisible();
  await context.setOffline(true);

  await app.tap("Quick calculation");
  await app.fill({ Target: "T9 3+ W10" });
  await app.closeSheet();
  await app.addSamples();
  await app.tap("Options for Ashen Host");
  await app.tap("Army rules");
  await app.tap("Add a rule or stratagem");
  await app.fill({ "Rule name": "Volley", "What it does": "Lethal Hits" });
  await app.tap("Save");
  await expect(app.button("Delete Volley")).toBeVisible();
  await app.tap("Back");
  await app.import("fixtures/import/clean.json");
  await app.tab("Simulate");
  await app.chooseTag("attacker", "Sample");
  await app.chooseTag("defender", "Sample");
  await app.run();
  await app.tap(/^Best buys:/);
  await app.closeSheet();
  await app
    .button(/^Adjust /)
    .first()
    .click();
  await app.closeSheet();
  await context.grantPermissions(["clipboard-write"]);
  await app.tap("Share results");
  await expect(app.text("Copied to the clipboard")).toBeVisible();
  await app.tab("Settings");
  await Promise.all([page.waitForEvent("download"), app.tap("Export all profiles")]);
  await app.toggleTournament();
  await app.pick("attacker", "Lancers");
  await app.pick("defender", "Horde");
  await app.weaponLine.click();
  await app.closeSheet();
  await app.tap("Plan");
  await app.tap("All");
  await expect(page.getByTestId("plan-sentence")).toContainText("should");
  await app.closeSheet();
  await app.card.click();
  await expect(app.text("Weapon by weapon")).toBeVisible();

  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter((url) => !existsSync(url.replace(baseURL, "dist")))).toEqual([]);
});
