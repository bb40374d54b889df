import { expect } from "@playwright/test";
import { readFileSync } from "node:fs";
import { jsonFile, test } from "../testing/browser";

const NAMESAKES = "fixtures/import/same-name-twice.json";
const defenders = (count) =>
  Array.from({ length: count }, (_, n) => ({
    name: `Unit ${n + 1}`,
    models: 5,
    toughness: 4,
    save: 3,
    woundsPerModel: 2,
  }));

test("a numbered namesake that was edited is not imported again", async ({ app }) => {
  await app.tab("Defenders");
  await app.import(NAMESAKES);
  await app.tap(/^veterans \(2\)/);
  await app.tap("Edit");
  await app.fill({ Tags: "Mine", Points: "90" });
  await app.tap("Save");
  await expect(app.button("Edit")).toBeVisible();
  await app.tap("Back");
  await app.tap("Import");
  await app.pickFile(NAMESAKES);
  await app.tap("Confirm import");
  await expect(app.text("0 added, 2 duplicates skipped")).toBeVisible();
});

test("the preview names every profile that Replace would overwrite", async ({ app }) => {
  await app.tab("Defenders");
  await app.import(jsonFile({ defenders: defenders(10) }));
  await app.tap("Import");
  await app.pickFile(jsonFile({ defenders: defenders(11) }));
  await expect(app.text("Replace would overwrite:")).toBeVisible();
  const named = app.text(/^Unit \d+ \(defender\)$/);
  await expect(named).toHaveCount(5);
  await app.tap("Show 5 more");
  await expect(named).toHaveText(defenders(10).map(({ name }) => `${name} (defender)`));
});

test("a file with nothing valid names the weapon, and offers no Confirm", async ({ app }) => {
  await app.tap("Import");
  await app.pickFile("fixtures/import/zero-damage.json");
  await expect(app.text(/^weapon ".+", damage: Can't be 0$/)).toBeVisible();
  await expect(app.text(/^Nothing here can be imported/)).toBeVisible();
  await expect(app.button("Confirm import")).toHaveCount(0);

  const text = readFileSync("fixtures/import/clean.json", "utf8");
  const buffer = Buffer.from(`\ufeff${text}`, "utf16le");
  await app.pickFile({ name: "powershell.json", mimeType: "application/json", buffer });
  await app.tap("Confirm import");
  await expect(app.text("2 added")).toBeVisible();
});

test("an import that finishes after Back reports in the banner", async ({ app }) => {
  await app.tap("Import");
  await app.pickFile(jsonFile({ defenders: defenders(30_000) }));
  await app.tap("Confirm import");
  await app.tap("Back");
  await expect(app.text("Imported 30,000 profiles")).toBeVisible({ timeout: 60_000 });
});
