import { expect } from "@playwright/test";
import { jsonFile, test } from "../testing/browser";

async function startGame(app, attacker, defender) {
  await app.toggleTournament();
  await app.addSamples();
  await app.pick("attacker", attacker);
  await app.pick("defender", defender);
}

const settled = async (locator) => {
  await expect(locator).not.toContainText("…");
  return locator.innerText();
};

test("a turn: pick, toggle, add a keyword, take casualties, reload, same card", async ({
  app,
  page,
}) => {
  await startGame(app, "Tank hunters", "Elite guard");
  const seen = new Set([await settled(app.card)]);
  const expectNewCard = async () => {
    const text = await settled(app.card);
    expect(seen).not.toContain(text);
    seen.add(text);
    return text;
  };

  await app.chip("Half range").click();
  await expectNewCard();
  await app.field("Target keyword").fill("veh");
  await app.tap("Add VEHICLE");
  expect(await expectNewCard()).toContain("Sets off Anti-Vehicle 4+");
  await app.tap(/^Target casualties/);
  await app.tap("Decrease Models left");
  await app.tap("Decrease Wounds left on the hurt model");
  await app.closeSheet();
  expect(await expectNewCard()).toContain("of 11 wounds");
  await app.tap(/^Attacker casualties/);
  await app.tap("Decrease Arc rifle");
  await app.role("checkbox", "Heat gun Ranged").click();
  await app.closeSheet();
  const card = await expectNewCard();
  expect(card).toContain("All weapons: 1× Arc rifle");

  await page.reload();
  expect(await settled(app.card)).toBe(card);
  await app.pick("defender", "Horde");
  await app.openPicker("defender");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /models/ })
    .nth(1)
    .click();
  await app.sheetClosed();
  expect(await settled(app.card)).toBe(card);

  await app.tap("New game");
  await app.tap("Clear and start");
  await expect(app.chip("Half range")).not.toBeChecked();
  await app.pick("attacker", "Tank hunters");
  await app.pick("defender", "Elite guard");
  expect(await settled(app.card)).toBe([...seen][0]);
});

test("each toggle's promised change is the change after tapping it", async ({ app, page }) => {
  await startGame(app, "Veteran gunners", "Great beast");
  await app.tap("More modifiers");
  const chips = page.getByRole("dialog").getByRole("switch");
  await expect(chips).toHaveCount(33);
  const wounds = async () => parseFloat(/([\d.]+) of 12 wounds/.exec(await settled(app.card))[1]);

  for (const chip of await chips.all()) {
    const promise = (await settled(chip)).split("\n")[1];
    const before = await wounds();
    await chip.click();
    const promised = parseFloat(promise.replace("−", "-")) || 0;
    // Three figures, each rounded to one decimal.
    expect(Math.abs((await wounds()) - before - promised), promise).toBeLessThanOrEqual(
      promised ? 0.15 : 0.1001,
    );
  }
});

test("it fits 390 × 844 without scrolling, and a mixed unit starts on Shooting", async ({
  app,
  page,
}) => {
  await startGame(app, "Rifle squad", "Horde");
  await expect(app.card).toContainText("Shooting: 9× Rifle, 1× Frag launcher");
  await app.tap("More modifiers");
  for (const label of ["Charged", "Lethal Hits", "Sustained 1", "Better AP", "Ignores Cover"])
    await app.chip(label).click();
  await app.closeSheet();
  await expect(app.card).toContainText(
    "Charged · Lethal Hits · Sustained 1 · Better AP · Ignores Cover",
  );
  expect(
    await page.getByTestId("tournament").evaluate((view) => view.scrollHeight - view.clientHeight),
  ).toBe(0);
  await app.chip("Melee").click();
  await expect(app.card).toContainText("Melee: 10× Bayonet");
});

test("the advice names the best use of the re-roll and applies it in one tap", async ({ app }) => {
  const gun = { skill: null, strength: 8, rules: { autoHits: true } };
  const weapons = [
    { ...gun, name: "Small guns", attacks: 6, ap: 0, damage: 1 },
    { ...gun, name: "Big gun", attacks: 1, ap: 1, damage: 6 },
  ];
  await app.import(
    jsonFile({
      attackers: [{ name: "Gunship", models: 1, toughness: 4, weapons }],
      defenders: [{ name: "Walker", models: 1, toughness: 4, save: 3, woundsPerModel: 8 }],
    }),
  );
  await app.toggleTournament();
  await app.pick("attacker", "Gunship");
  await app.pick("defender", "Walker");
  await app.tap("Held for Big gun, the re-roll cuts the wipe chance from 22% to 11%");
  await expect(app.role("checkbox", /^First failed save 3.36 wounds/)).toBeVisible();
  await app.role("checkbox", /^Hold for Big gun 2.86 wounds.*Best$/).click();
  await app.closeSheet();
  await expect(app.card).toContainText(/2\.9 of 8 wounds.*Re-roll held for Big gun/s);
  await app.card.click();
  await expect(app.stat("Wounds dealt")).toHaveText("2.86");
});

test("the picker sorts an army by the wounds dealt, and keeps the army tag", async ({
  app,
  page,
}) => {
  await startGame(app, "Flame team", "Heavy tank");
  await app.openPicker("defender");
  await app.chip("Sample").click();
  await app.chip("Most wounds first").click();
  const rows = page.getByRole("dialog").getByRole("button", { name: /wounds/ });
  await expect(async () => {
    // FlashList recycles rows, so their order on screen is not that of the document.
    const placed = await rows.evaluateAll((all) =>
      all.map((row) => [row.getBoundingClientRect().top, row.innerText]),
    );
    const wounds = placed
      .sort((a, b) => a[0] - b[0])
      .map(([, text]) => parseFloat(/([\d.]+) wounds/.exec(text)[1]));
    // The list draws only the first of its 17 rows.
    expect(wounds.slice(0, 8)).toEqual([5.8, 5.8, 4.7, 4.4, 3.5, 3.5, 3.5, 3.5]);
    expect(wounds).toEqual([...wounds].sort((a, b) => b - a));
  }).toPass();
  await app.closeSheet();
  await app.openPicker("defender");
  await expect(app.chip("Sample")).toBeChecked();
});

test("a quick target is used at once and can be saved as a profile", async ({ app }) => {
  await startGame(app, "Lancers", "Horde");
  await app.openPicker("defender");
  await app.tap("Set up a quick target");
  await app.tap("Increase Toughness");
  await app.tap("Decrease Invulnerable save");
  await app.fill({ "Profile name": "horde" });
  await app.tap("Save");
  await expect(app.text("Another defender has this name")).toBeVisible();
  await app.fill({ "Profile name": "Their guard" });
  await app.tap("Save");
  await expect(app.button("Target: Their guard")).toContainText("T5 · 3+/6++ · W2");
  await app.sheetClosed();
  await app.toggleTournament();
  await app.tab("Defenders");
  await app.field("Search defenders").fill("their");
  await expect(app.button(/^Their guard/)).toBeVisible();
});
