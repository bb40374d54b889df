import { expect } from "@playwright/test";
import { audit } from "../testing/audit";
import { jsonFile, test } from "../testing/browser";

async function open(app, name) {
  await app.field("Search attackers").fill(name);
  await app.tap(new RegExp(`^${name}`));
}

test("a leader is attached in two taps, and both lists say so", async ({ app, page }) => {
  await app.addSamples();
  await open(app, "Champion");
  await app.tap(/^Leads Veteran gunners/);
  await app.tap(/^Rifle squad/);
  await expect(app.button(/^Leads Rifle squad/)).toBeVisible();
  await page.reload();
  await app.tab("Defenders");
  await app.field("Search defenders").fill("frontier rifle");
  await expect(app.button(/^Rifle squad.*Led by Champion/)).toBeVisible();
});

const STRATAGEMS = {
  Volley: "Lethal Hits",
  "Take aim": "Each time a model in this unit makes a ranged attack, add 1 to the Hit roll.",
  "Dig in": "4+ invulnerable save",
};

test("three stratagems take at most 15 taps, and are chips in a game", async ({ app, page }) => {
  await app.addSamples();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  await app.tap("Options for Ashen Host");
  await app.tap("Army rules");
  for (const [name, text] of Object.entries(STRATAGEMS)) {
    await app.tap("Add a rule or stratagem");
    await expect(app.field("Rule name")).toBeFocused();
    await page.keyboard.type(name);
    await app.field("What it does").click();
    await page.keyboard.type(text);
    await app.tap("Save");
    await expect(app.button(new RegExp(`^${name}.*Switched on per unit`))).toBeVisible();
  }
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(15);
  await expect(app.button(/^Dig in Every unit Defending: /)).toBeVisible();

  await page.reload();
  await app.toggleTournament();
  await app.newGame("Ashen Host", "Frontier Company");
  await app.pick("attacker", "Heavy tank");
  await app.pick("defender", "Rifle squad");
  const before = await app.settled();
  await expect(app.chip("Take aim")).not.toBeChecked();
  await app.chip("Take aim").click();
  await expect(app.chip("Take aim")).toBeChecked();
  await expect.poll(() => app.settled()).not.toBe(before);
});

test("an army is exported alone, deleted whole and imported again", async ({ app, page }) => {
  await app.addSamples();
  await app.tap("Options for Ashen Host");
  const download = page.waitForEvent("download");
  await app.tap("Export army");
  const file = await (await download).path();
  await app.tap("Delete army");
  await app.tap(/^Delete \d+ units/);
  await expect(app.button("Options for Ashen Host")).toHaveCount(0);
  await app.tap("Import");
  await app.pickFile(file);
  await expect(app.stat("Duplicates")).toHaveText("0");
  await app.tap("Confirm import");
  await app.tap("Done");
  await expect(app.button("Options for Ashen Host")).toBeVisible();
});

test("deleting both roles frees their leader", async ({ app }) => {
  await app.addSamples();
  await open(app, "Veteran gunners");
  await app.tap(/^Its defence/);
  await expect(app.button("Load as defender")).toBeVisible();
  await app.tap("Delete");
  await app.tap("Delete both");
  await expect(app.text(/^Nothing matches/)).toBeVisible();
  await open(app, "Champion");
  await expect(app.button(/^Leads…/)).toBeVisible();
});

test("without armies a list has no headings", async ({ app, page }) => {
  const wall = { name: "Wall", models: 1, toughness: 9, save: 2, woundsPerModel: 9 };
  await app.import(jsonFile({ defenders: [wall] }));
  await app.tab("Defenders");
  await expect(app.button(/^Wall/)).toBeVisible();
  await expect(page.getByText("No army")).toHaveCount(0);
  await app.tap(/^Wall/);
  await expect(app.button("Add its weapons")).toBeVisible();
});

test.describe("320 wide", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("army screens pass the audit, and Undo leaves a sheet's Close free", async ({
    app,
    page,
  }) => {
    await app.addSamples();
    await app.tap("Options for Ashen Host");
    await audit(page, "army options");
    await app.closeSheet();
    await open(app, "Champion");
    await app.tap(/^Fire discipline/);
    await audit(page, "view page");
    await app.tap(/^Leads Veteran gunners/);
    await audit(page, "leads");
    await app.tap("Detach from Veteran gunners");
    await app.sheetClosed();
    await app.tap(/^Leads…/);
    const banner = await app.button("Undo").locator("..").boundingBox();
    expect(banner.x + banner.width).toBeLessThanOrEqual(
      (await app.button("Close").boundingBox()).x,
    );
  });
});

test("a fold survives a restart, and holds in the lists and the pickers", async ({ app, page }) => {
  const heading = app.button(/^Ashen Host \d+ units/);
  const inSheet = app.sheet.getByRole("button", { name: /^Ashen Host \d+ units/ });
  await app.addSamples();
  await heading.click();
  await expect(app.button(/^Heavy tank/)).toHaveCount(0);
  await app.tab("Defenders");
  await expect(heading).toHaveAttribute("aria-expanded", "false");
  await page.reload();
  await app.tab("Simulate");
  await app.openChooser("attacker");
  await expect(inSheet).toHaveAttribute("aria-expanded", "false");
  await audit(page, "chooser");
  await app.closeSheet();
  await app.toggleTournament();
  await app.openPicker("attacker");
  await expect(inSheet).toHaveAttribute("aria-expanded", "false");
  await inSheet.click();
  await expect(app.sheet.getByRole("button", { name: /^Heavy tank/ })).toBeVisible();
});

test("a long name shows its end on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const name = "Wandering Wardenkind Mammothguard Homeworld Watchmen (2)";
  const wall = { name, models: 1, toughness: 9, save: 2, woundsPerModel: 9, points: 1000 };
  await app.import(jsonFile({ defenders: [wall] }));
  await app.tab("Defenders");
  const title = app.button(/^Wandering/).getByText(name);
  expect(await title.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
});
