import { expect } from "@playwright/test";
import { App, jsonFile, test } from "../testing/browser";

async function drag(page, from, [dx, dy]) {
  const { x, y, width, height } = await from.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  // A hand holds before it moves, and settles before it lets go.
  await page.waitForTimeout(300);
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}

async function edit(app, name) {
  await app.addSamples();
  await app.field("Search attackers").fill(name);
  await app.tap(new RegExp(`^${name}`));
  await app.tap("Edit");
}

test("a swipe asks, then deletes", async ({ app, page }) => {
  await app.addSamples();
  await app.field("Search attackers").fill("Frontier");
  await drag(page, app.button(/^Champion/), [-150, 0]);
  await app.tap("Cancel");
  await expect.poll(async () => (await app.button(/^Champion/).boundingBox()).x).toBe(16);
  await drag(page, app.button(/^Champion/), [-150, 0]);
  await app.tap("Delete attacker");
  await expect(app.button(/^Champion/)).toHaveCount(0);
  await app.tap(/^Flame team/);
  await expect(app.button("Load as attacker")).toBeVisible();
});

test("weapons reorder by dragging and by buttons, and keep their stats", async ({ app, page }) => {
  await edit(app, "Veteran gunners");
  await drag(page, app.button("Drag Carbine to reorder"), [0, 80]);
  await expect(app.role("group", "Weapon 1")).toContainText("Autocannon");
  await app.tap(/^Knife/);
  await app.tap("Move Knife up");
  await expect(app.role("group", "Weapon 2")).toContainText("Knife");
  await app.fill({ Attacks: "d3 + 1" });
  await app.tap("Save");
  await expect(page.getByTestId("weapon")).toContainText([
    "AutocannonA3BS4+S7AP-1D2",
    "CarbineA2BS3+S4AP-1D1",
    "KnifeAD3+1WS3+S4AP0D1",
  ]);
});

test("Save unfolds the first error and scrolls to it", async ({ app }) => {
  await edit(app, "Rifle squad");
  await app.tap(/^Bayonet/);
  await app.fill({ AP: "9" });
  await app.tap(/^Bayonet/);
  await app.tap("Save");
  await expect(app.text("AP: Enter 0 to -6")).toBeInViewport();
  await app.fill({ Name: "lancers" });
  await app.field("Notes").fill("At the far end");
  await app.tap("Save");
  await expect(app.text("Another attacker has this name")).toBeInViewport();
});

test("an attacker needs a weapon, and leaving with changes asks first", async ({ app }) => {
  await app.tap("Create");
  await app.tap("Back");
  await app.tap("Create");
  await app.fill({ Name: "Unarmed" });
  await app.tap("Remove");
  await app.tap("Save");
  await expect(app.text("Add at least 1 weapon")).toBeVisible();
  await app.tap("Back");
  await app.tap("Keep editing");
  await expect(app.field("Name")).toHaveValue("Unarmed");
  await app.tap("Back");
  await app.tap("Discard");
  await expect(app.text("No attackers yet")).toBeVisible();
});

test("a defender is created, duplicated and deleted", async ({ app }) => {
  await app.tab("Defenders");
  await app.tap("Create");
  await app.fill({
    Name: "Guard",
    "Invulnerable save": "4++",
    Keywords: "INFANTRY, FLY",
    Tags: "Mine",
  });
  await app.tap("Add defence");
  await app.tap("Half Damage");
  await app.sheetClosed();
  await app.tap("Save");
  await app.chip("Mine").click();
  await app.tap(/^Guard/);
  await expect(app.stat("Keywords")).toHaveText("INFANTRY, FLY");
  await expect(app.stat("Rules")).toHaveText("Half Damage");
  await app.tap("Duplicate");
  await expect(app.role("heading", "Guard (2)")).toBeVisible();
  await app.tap("Delete");
  await app.page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(app.button(/^Guard/)).toHaveText([/T4 · 3\+\/4\+\+ · W1/]);
});

test("a long list draws only what is in view, and keeps its place behind a profile", async ({
  app,
  page,
}) => {
  const stats = { models: 1, toughness: 4, save: 3, woundsPerModel: 1 };
  await app.tab("Defenders");
  await app.import(
    jsonFile({
      defenders: Array.from({ length: 900 }, (_, n) => ({ name: `Unit ${n + 100}`, ...stats })),
    }),
  );
  await app.button(/^Unit 100/).hover();
  await page.mouse.wheel(0, 6_400);
  await app.tap(/^Unit 203/);
  await app.tap("Back");
  await expect(app.button(/^Unit 203/)).toBeInViewport();
  expect(await app.button(/^Unit /).count()).toBeLessThan(60);
  await app.field("Search defenders").fill("unit 95");
  await expect(app.button(/^Unit 950/)).toBeInViewport();
});

test("an export imports whole after Delete all data", async ({ app, page }) => {
  await app.addSamples();
  await app.tab("Settings");
  const download = page.waitForEvent("download");
  await app.tap("Export all profiles");
  const zip = await (await download).path();
  await app.tap("Delete all data");
  await app.tap("Delete everything");
  await expect(app.text("All data deleted")).toBeVisible();
  await page.reload();
  await app.tap("Import");
  await app.pickFile("fixtures/import/cut-short.json");
  await expect(app.text(/^File could not be read/)).toBeVisible();
  await app.pickFile(zip);
  await app.tap("Confirm import");
  await expect(app.text("34 added")).toBeVisible();
});

test("the defaults reach Simulate and survive a restart", async ({ app, page }) => {
  await app.addSamples();
  await app.tab("Settings");
  await app.fill({ "Default iterations": "60000" });
  await expect(app.text(/from 1000 to 50000/)).toBeVisible();
  await app.fill({ "Default iterations": "2000" });
  await app.tap("11th");
  await app.tab("Simulate");
  await page.reload();
  await app.tab("Simulate");
  await expect(app.button(/^More options 11th edition rules · 2,000 iterations/)).toBeVisible();
});

test("a second browser tab says why it can't start", async ({ app, context }) => {
  await app.addSamples();
  const second = new App(await context.newPage());
  await second.page.goto("/");
  await expect(second.text(/open in another tab/)).toBeVisible();
  await expect(second.button("Reload")).toBeVisible();
});
