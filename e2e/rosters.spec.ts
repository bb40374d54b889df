import { expect } from "@playwright/test";
import JSZip from "jszip";
import { readFileSync } from "node:fs";
import { DISPLAYS, audit } from "../testing/audit";
import { test } from "../testing/browser";
import { rosterFile } from "../testing/rosterFile";
import { ability } from "../testing/rosters";

const LONG = "The Most Honourable Night Watch of the Far Northern Marches";
const UNITS = ["Wardens", { name: "Marshal", leads: "Wardens" }, "Scouts", "Walker"];

async function zipOf(files) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  const buffer = await zip.generateAsync({ type: "nodebuffer" });
  return { name: "lists.zip", mimeType: "application/zip", buffer };
}

test("a fresh install reaches a card from two rosters in at most 16 taps", async ({
  app,
  page,
}) => {
  await page.evaluate(() =>
    addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await app.previewRoster(rosterFile("New Roster", UNITS, 11));
  await expect(app.role("checkbox", /^Use 11th-edition rules/)).toBeChecked();
  await app.tap("Confirm import");
  await expect(app.text("Added New Roster: 4 units")).toBeVisible();
  await app.pickFile(rosterFile("New Roster", ["Brutes", "Hounds"], 11));
  await expect(app.field("Army name")).toHaveValue("New Roster (2)");
  await app.tap("Confirm import");
  await app.tap("Done");
  await app.toggleTournament();
  await app.newGame("New Roster", "New Roster (2)");
  for (const [kind, name] of [
    ["attacker", /^Scouts/],
    ["defender", /^Brutes/],
  ]) {
    await app.openPicker(kind);
    await page.getByRole("dialog").getByRole("button", { name }).first().click();
    await app.sheetClosed();
  }
  // Two shots, which hit on 3+, wound on 4+ and meet a 3+ save: 2/9.
  await expect(app.card).toContainText("0.2");
  const tapsInThePicker = 2;
  expect((await page.evaluate(() => window.taps)) + tapsInThePicker).toBeLessThanOrEqual(16);
});

test("an updated list says what changes, and one tap keeps both instead", async ({ app }) => {
  await app.importRoster(rosterFile("Patrol", UNITS));
  await app.previewRoster(
    rosterFile("Patrol", [{ name: "Wardens", points: 120 }, UNITS[1], "Scouts", "Riders"]),
  );
  const update = app.role("checkbox", /^Update Patrol/);
  await expect(update).toBeChecked();
  await expect(app.text("Changed: 100 → 120 pts")).toBeVisible();
  await expect(app.text(/will be deleted: Walker$/)).toBeVisible();
  await app.role("checkbox", /^Add as a new army/).click();
  await expect(app.field("Army name")).toHaveValue("Patrol (2)");
  await expect(app.text(/will be deleted/)).toHaveCount(0);
  await update.click();
  await app.tap("Confirm import");
  await expect(app.text("Updated Patrol: 1 new, 1 changed, 1 gone")).toBeVisible();
  await app.tap("Done");
  await expect(app.button(/^Riders/)).toBeVisible();
  await expect(app.button(/^Walker/)).toHaveCount(0);
});

test("a renamed unit is deleted only by a tick, and Undo brings it back", async ({ app }) => {
  await app.importRoster(rosterFile("Patrol", UNITS));
  await app.button(/^Walker/).click();
  await app.tap("Edit");
  await app.fill({ Name: "Old Stomper" });
  await app.tap("Save");
  await expect(app.role("heading", "Old Stomper")).toBeVisible();
  await app.tap("Back");
  await app.previewRoster(rosterFile("Patrol", UNITS.slice(0, 3)));
  await expect(app.text(/will be deleted/)).toHaveCount(0);
  await app.role("checkbox", /^Delete Old Stomper/).click();
  await expect(app.text(/will be deleted: Old Stomper$/)).toBeVisible();
  await app.tap("Confirm import");
  await expect(app.text("Updated Patrol: 1 gone")).toBeVisible();
  await app.tap("Undo");
  await expect(app.text("The update was undone")).toBeVisible();
  await app.tap("Done");
  await expect(app.button(/^Old Stomper/)).toBeVisible();
});

test("guesses come first, and a folded roster says that it has some", async ({ app }) => {
  const patrol = rosterFile("Patrol", [...UNITS, { name: "Tinkers", keywords: "Wobbly" }]);
  await app.previewRoster(
    await zipOf({
      "a.json": patrol.buffer,
      "b.json": rosterFile("Rival", ["Brutes"]).buffer,
      "c.ros": "<roster ",
    }),
  );
  await expect(app.button("Show 1 unit")).toBeVisible();
  await app.tap("Show 5 units, 1 with notes");
  await expect(app.text(/^(Wardens|Tinkers)$/)).toHaveText(["Tinkers", "Wardens"]);
  await expect(app.text("Carbine: Wobbly is not counted.")).toBeVisible();
  await app.tap("Confirm import");
  await expect(app.text(/Added Rival: 1 unit\s+1 could not be read$/)).toBeVisible();
});

for (const [title, display] of Object.entries(DISPLAYS)) {
  test.describe(title, () => {
    test.use(display);

    test("a mixed ZIP's preview is accessible and fits", async ({ app, page }) => {
      await app.importRoster(rosterFile(LONG, UNITS));
      const updated = [...UNITS.slice(0, 3), LONG, { name: "Spectre", faulty: true }];
      await app.previewRoster(
        await zipOf({
          "mine.json": rosterFile(LONG, updated, 11).buffer,
          "theirs.rosz": (await zipOf({ "a.ros": rosterFile("Rival", ["Brutes"]).buffer })).buffer,
          "profiles.json": readFileSync("fixtures/import/clean.json"),
          "broken.ros": "<roster ",
        }),
      );
      await app.tap("Show 4 units");
      await expect(app.text(/^Spectre/).first()).toBeVisible();
      await app.fill({ "Name of army 2": "" });
      await expect(app.text("Enter a name")).toBeVisible();
      await expect(app.button("Confirm import")).toBeDisabled();
      await audit(page, "preview");
      const cutOff = await page
        .locator("[dir=auto], input")
        .filter({ visible: true })
        .evaluateAll((all) =>
          all
            .filter((el) => el.getBoundingClientRect().right > innerWidth)
            .map((el) => el.textContent),
        );
      expect(cutOff).toEqual([]);
      await app.fill({ "Name of army 2": "Rival" });
      await app.tap("Confirm import");
      await expect(app.text(/Added Rival: 1 unit\s+2 added, 1 invalid$/)).toBeVisible();
      await audit(page, "report");
      await app.pickFile(await zipOf({ "a.ros": '<roster gameSystemName="Sea Battles"/>' }));
      await expect(app.text(/^This roster is for another game/)).toBeVisible();
      await audit(page, "refusal");
    });
  });
}

test("five leaders are placed in five taps, and an update does not ask again", async ({ app }) => {
  const squads = ["Wardens", "Scouts", "Brutes"];
  const leaders = ["Marshal", "Herald", "Seer", "Medic", "Bannerman"];
  const text = `This model can be attached to the following units: ${squads.join(", ")}`;
  const json = JSON.parse(rosterFile("Patrol", [...squads, ...leaders]).buffer);
  for (const { profiles } of json.roster.forces[0].selections.slice(squads.length)) {
    profiles.push(ability("Leader", text));
  }
  const file = { ...rosterFile("Patrol", []), buffer: Buffer.from(JSON.stringify(json)) };
  await app.previewRoster(file);
  for (const [at, leader] of leaders.entries()) {
    await app.role("switch", `${leader} leads ${squads[at % 3]}`).click();
  }
  await expect(app.text(/Leads Wardens/)).toHaveCount(2);
  await app.tap("Confirm import");
  await app.pickFile(file);
  await expect(app.text(/Units: nothing changed/)).toBeVisible();
  await expect(app.text(/· Leads /)).toHaveCount(5);
  await expect(app.text(/Who leads whom/)).toHaveCount(0);
});
