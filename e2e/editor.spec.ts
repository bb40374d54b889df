import { expect } from "@playwright/test";
import { jsonFile, test } from "../testing/browser";

const STATS = { attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };
const squad = (fields = {}) => ({
  name: "Squad",
  models: 5,
  toughness: 4,
  weapons: [{ name: "Rifle", ...STATS }],
  ...fields,
});

async function edit(app, attacker) {
  await app.import(jsonFile({ attackers: [attacker] }));
  await app.tap(/^Squad/);
  await app.tap("Edit");
}

/** Types into the focused field and presses Next, for each value. */
async function typeAlong(page, values) {
  for (const value of values) {
    const field = await page.evaluateHandle(() => document.activeElement);
    await page.keyboard.type(value);
    await page.keyboard.press("Enter");
    await page.waitForFunction((left) => document.activeElement !== left, field);
    // A browser selects the text of a field just after it is focused.
    await page.waitForTimeout(30);
  }
}

async function typeRules(app, text) {
  await app.tap("Add rule");
  await app.field("Type or paste rules").click();
  await app.page.keyboard.type(text);
  await app.page.keyboard.press("Enter");
  await app.sheetClosed();
}

test("a four-weapon unit takes at most 25 taps in both roles", async ({ app, page }, info) => {
  await page.evaluate(() => {
    window.counts = { taps: 0, returns: 0 };
    addEventListener("pointerdown", () => counts.taps++, true);
    addEventListener("keydown", ({ key }) => key === "Enter" && counts.returns++, true);
  });
  const addWeapon = async (values) => {
    await app.tap("Add weapon");
    await expect(app.field("Weapon name")).toBeFocused();
    await page.waitForTimeout(30);
    await typeAlong(page, values);
  };
  await app.tap("Create");
  await app.field("Name").click();
  await typeAlong(page, ["Wardens", "10", "5", "180", "Rifle", "8", "2", "3", "4", "1", "1"]);
  await typeRules(app, "Rapid Fire 1, Heavy");
  await addWeapon(["Launcher", "1", "D6", "4", "9", "2", "D3"]);
  await typeRules(app, "Blast, Anti-Vehicle 4+");
  await addWeapon(["Burner", "1", "D6", "", "5", "0", "1"]);
  await typeRules(app, "Torrent, Ignores Cover");
  await addWeapon(["Blade", "", "3", "3", "4", "1", "1"]);
  await app.chip("Melee").click();
  await expect(app.role("group", "Weapon 2")).toHaveText(
    /^Launcher · ×1A D6 · 4\+ · S 9 · AP -2 · D D3\sBlast, Anti-Vehicle 4\+$/,
  );
  await app.tap("Save and add its defence");
  await expect(app.role("heading", "New defender")).toBeVisible();
  await expect(app.field("Points")).toHaveValue("180");
  await app.field("Armour save").click();
  await page.waitForTimeout(30);
  await typeAlong(page, ["2", "4", "3", ""]);
  await app.field("Keywords").click();
  await page.keyboard.type("INFANTRY");
  await app.tap("Save");
  await expect(app.button(/^Wardens.*10 models · 4 weapons/)).toBeVisible();

  const counts = await page.evaluate(() => window.counts);
  info.annotations.push({ type: "counts", description: JSON.stringify(counts) });
  expect(counts.taps).toBeLessThanOrEqual(25);
  await app.tab("Defenders");
  await expect(app.button(/^Wardens/)).toContainText("10 models · T5 · 2+/4++ · W3");
});

test("typed rules say what was left out, and a chip that is off comes back", async ({ app }) => {
  await edit(app, squad());
  await typeRules(app, "[BLAST], Pistol, Sparkly 3, Lethal Hits: FLY");
  await expect(app.text(/^Not understood/)).toHaveText(
    "Not understood: Sparkly 3. Changes no roll: Pistol. Needs an ability with “Only against”: Lethal Hits.",
  );
  await app.tap("Add rule");
  await app.tap("Blast 2…");
  await app.tap("Blast 3");
  await app.sheetClosed();
  await expect(app.chip("Blast")).toHaveCount(0);
  await app.chip("Blast 3").click();
  await expect(app.chip("Blast 3")).not.toBeChecked();
  await app.chip("Blast 3").click();
  await app.tap("Add rule");
  await app.fill({ "Type or paste rules": "Melta 2" });
  await app.closeSheet();
  await app.tap("Save");
  await expect(app.button("Load as attacker")).toBeVisible();
  await expect(app.text(/Blast 3/)).toBeVisible();
  await expect(app.text(/Melta 2/)).toBeVisible();
});

test("a folded card reads as it will be saved, and Auto Hits ends a skill error", async ({
  app,
}) => {
  await edit(app, squad());
  await app.fill({ Skill: "3+", AP: "-2", "How many": "2" });
  await app.chip("Melee").click();
  await app.tap("More");
  await app.chip("In use").click();
  await app.tap(/^Rifle/);
  await expect(app.role("group", "Weapon 1")).toHaveText(
    "Rifle · ×2 · melee · offA 1 · 3+ · S 4 · AP -2 · D 1",
  );
  await app.tap(/^Rifle/);
  await app.fill({ Skill: "" });
  await app.tap("Save");
  await expect(app.text(/^Skill: Enter 2\+/)).toBeVisible();
  await app.tap("Add rule");
  await app.tap("Auto Hits");
  await app.sheetClosed();
  await expect(app.text(/^Skill: /)).toHaveCount(0);
  await expect(app.field("Skill")).toHaveValue("Auto");
});

test("retyping the old values leaves without a question", async ({ app }) => {
  await edit(app, squad());
  await app.fill({ Models: "7", Skill: "4" });
  await app.fill({ Models: "5", Skill: "3+" });
  await app.tap("Back");
  await expect(app.button("Load as attacker")).toBeVisible();
});
