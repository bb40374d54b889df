import { expect } from "@playwright/test";
import { jsonFile, test } from "../testing/browser";

const BATCH = "fixtures/import/200-valid-2-invalid.json";
const RIFLE = { name: "Rifle", attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };
const riflemen = (weapon = {}, unit = {}) => ({
  name: "Riflemen",
  models: 10,
  toughness: 4,
  weapons: [{ ...RIFLE, ...weapon }],
  ...unit,
});
const horde = (name, unit = {}) => ({
  name,
  models: 100,
  toughness: 4,
  save: 7,
  woundsPerModel: 1,
  ...unit,
});

async function simulate(app, attacker, defenders) {
  await app.import(jsonFile({ attackers: [attacker], defenders }));
  await app.tab("Simulate");
  await app.choose("attacker", [attacker.name]);
  await app.choose(
    "defender",
    defenders.map(({ name }) => name),
  );
  await app.tap(/^More options/);
  await app.fill({ Iterations: "50000", "Dice sequence": "1" });
  await app.closeSheet();
  await app.run();
}

/** Opens a cell and reads figures from Result Detail. */
async function read(app, defender, ...labels) {
  await app.tap(new RegExp(`against ${defender}:`));
  const figures = [];
  for (const label of labels) figures.push(parseFloat(await app.stat(label).innerText()));
  await app.tap("Back");
  return figures;
}

async function expectMeans(app, means) {
  for (const [defender, mean] of Object.entries(means)) {
    const [dealt] = await read(app, defender, "Wounds dealt");
    expect(Math.abs(dealt - mean)).toBeLessThanOrEqual(0.05);
  }
}

async function expectPreview(app, counts) {
  for (const [label, count] of Object.entries(counts))
    await expect(app.stat(label)).toHaveText(count);
}

test("check 1: a fresh install shows the empty state with Create and Import", async ({ app }) => {
  await expect(app.text("No attackers yet")).toBeVisible();
  await expect(app.button("Create")).toBeVisible();
  await expect(app.button("Import")).toBeVisible();
});

test("check 2: a created attacker is listed with 1 weapon", async ({ app, page }) => {
  await app.tap("Create");
  await app.fill({
    Name: "Riflemen",
    Models: "10",
    Attacks: "1",
    Skill: "3",
    Strength: "4",
    AP: "0",
    Damage: "1",
  });
  await app.tap("Save");
  await expect(app.button("Riflemen 10 models · 1 weapon")).toBeVisible();
  await page.reload();
  await expect(app.button("Riflemen 10 models · 1 weapon")).toBeVisible();
});

test("check 3: ten rifles deal 3.33 against T4 and 4.44 against T3", async ({ app }) => {
  await simulate(app, riflemen(), [horde("Tough"), horde("Soft", { toughness: 3 })]);
  await expectMeans(app, { Tough: 3.33, Soft: 4.44 });
});

test("check 4: with Lethal Hits they deal 4.17 and 5.00", async ({ app }) => {
  await simulate(app, riflemen({ rules: { lethalHits: true } }), [
    horde("Tough"),
    horde("Soft", { toughness: 3 }),
  ]);
  await expectMeans(app, { Tough: 4.17, Soft: 5 });
});

test("check 5: cover leaves a 3+ save alone against AP 0, and improves a 4+", async ({ app }) => {
  await simulate(app, riflemen(), [horde("Plate", { save: 3 }), horde("Mail", { save: 4 })]);
  const unsaved = async () => [
    ...(await read(app, "Plate", "Failed saves")),
    ...(await read(app, "Mail", "Failed saves")),
  ];
  expect(await unsaved()).toEqual([1.11, 1.67]);
  await app.chip("Cover").click();
  await expect(app.assumptions).toContainText("Cover");
  expect(await unsaved()).toEqual([1.11, 1.11]);
  await app.tap(/against Plate:/);
  await expect(app.text("Cover: no effect on 3+ against AP 0")).toBeVisible();
  await app.tap("Back");
  await app.tap(/^More options/);
  await app.chip("Ignores Cover").click();
  await app.closeSheet();
  await expect(app.assumptions).toContainText("Ignores Cover");
  expect(await unsaved()).toEqual([1.11, 1.67]);
});

test("check 6: Half Damage turns 3 damage into 2", async ({ app }) => {
  await simulate(app, riflemen({ damage: "3" }, { models: 9 }), [
    horde("Beast", { woundsPerModel: 30, halfDamage: true }),
  ]);
  expect(await read(app, "Beast", "Failed saves", "Damage")).toEqual([3, 6]);
});

test("check 7: 200 valid and 2 invalid profiles preview as such, and 200 are added", async ({
  app,
}) => {
  await app.tap("Import");
  await app.pickFile(BATCH);
  await expectPreview(app, { New: "200", Duplicates: "0", Invalid: "2" });
  await expect(app.text(/^weapon "Weapon", attacks: /)).toBeVisible();
  await app.tap("Confirm import");
  await expect(app.text("200 added, 2 invalid")).toBeVisible();
});

test("check 8: the same import with Skip adds 0 and finds 200 duplicates", async ({
  app,
  page,
}) => {
  await app.import(BATCH);
  await page.reload();
  await app.tap("Import");
  await app.pickFile(BATCH);
  await expectPreview(app, { New: "0", Duplicates: "200" });
  await app.tap("Skip");
  await app.tap("Confirm import");
  await expect(app.text("0 added, 200 duplicates skipped, 2 invalid")).toBeVisible();
});

test("check 9: a name opens its View, and Load as attacker opens Simulate with it", async ({
  app,
}) => {
  await app.addSamples();
  await app.field("Search attackers").fill("Flame team");
  await app.tap(/^Flame team/);
  await expect(app.text("Auto Hits, Ignores Cover")).toBeVisible();
  await app.tap("Load as attacker");
  await expect(app.role("heading", "Simulate")).toBeVisible();
  await expect(app.button("1 attacker Flame team")).toBeInViewport();

  await app.chooseArmies("Ashen Host", "Frontier Company");
  await app.run();
  await expect(app.button(/^\d+ attackers/)).not.toBeInViewport();
  await app.tab("Attackers");
  await app.field("Search attackers").fill("Lancers");
  await app.tap(/^Lancers/);
  await app.tap("Load as attacker");
  await expect(app.button(/^\d+ attackers .*Lancers$/)).toBeInViewport();
});

test("check 10: 2 attackers and 2 defenders give 4 cells plus combined cells", async ({ app }) => {
  await app.addSamples();
  await app.tab("Simulate");
  await app.choose("attacker", ["Lancers", "Champion"]);
  await app.choose("defender", ["Horde", "Heavy tank"]);
  await app.run();
  await expect(app.cells).toHaveCount(6);
  await expect(app.button(/^Combined against/)).toHaveCount(2);
});

test("check 11: VEH suggests keywords, and the screen stays awake in Tournament Mode", async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      window.locks++;
      return { release: () => window.locks-- };
    };
  });
  const locks = () => page.evaluate(() => window.locks);
  await app.toggleTournament();
  await app.field("Target keyword").pressSequentially("VEH");
  await expect(app.button("Add VEHICLE")).toBeVisible();
  await expect.poll(locks).toBe(1);
  await app.toggleTournament();
  await expect.poll(locks).toBe(0);
});

test("check 12: without attacker points the ROI cell shows a dash", async ({ app }) => {
  await simulate(app, riflemen(), [horde("Horde", { points: 500 })]);
  await expect(app.cells).toHaveText(/—$/);
  await expect(app.cells).toHaveAccessibleName(/— ROI$/);
});
