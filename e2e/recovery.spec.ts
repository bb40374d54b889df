import { expect } from "@playwright/test";
import { audit } from "../testing/audit";
import { test } from "../testing/browser";

test.use({ viewport: { width: 320, height: 568 } });

/** Overwrites text in the database's file, while the app is closed, and starts the app again. */
async function damage(page, found, written) {
  await page.goto("/metadata.json");
  const overwrite = async ([found, written]) => {
    let places = 0;
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    for await (const handle of folder.values()) {
      const text = new TextDecoder("latin1").decode(await (await handle.getFile()).arrayBuffer());
      const file = await handle.createWritable({ keepExistingData: true });
      for (const { index } of text.matchAll(found)) {
        await file.write({ type: "write", position: index, data: written });
        places++;
      }
      await file.close();
    }
    return places;
  };
  // The app's worker takes a moment to let go of the file.
  await expect(async () =>
    expect(await page.evaluate(overwrite, [found, written])).toBeGreaterThan(0),
  ).toPass();
  await page.goto("/");
}

test("a damaged profile is set aside, and the rest opens", async ({ app, page }) => {
  await app.addSamples();
  await damage(page, '"halfDamage":true', '"halfDamage":tr"e');
  await app.tap(/^Set aside as damaged: Great beast/);
  await expect(app.button(/^Armoured infantry/)).toBeVisible();
  await app.tab("Settings");
  await audit(page, "set aside");
  await app.tap("Discard 1 damaged profile");
  await app.tap("Discard");
  await expect(app.text("Set aside")).toHaveCount(0);
});

test("a file that is no database can be deleted, and the app works again", async ({
  app,
  page,
}) => {
  await app.addSamples();
  await damage(page, "SQLite format 3", "Something else");
  await expect(app.text("Your data could not be opened")).toBeVisible();
  await audit(page, "failure screen");
  await app.tap("Delete all data");
  await app.tap("Delete everything");
  await app.addSamples();
  await page.reload();
  await expect(app.button(/^Armoured infantry/)).toBeVisible();
});
