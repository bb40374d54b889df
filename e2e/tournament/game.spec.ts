import { expect } from "@playwright/test";
import { jsonFile, test } from "../../testing/browser";

/** FlashList recycles rows, so their order on screen is not that of the document. */
async function rowsOf(app) {
  const placed = await app.sheet
    .getByRole("button", { name: / · / })
    .evaluateAll((all) => all.map((row) => [row.getBoundingClientRect().top, row.innerText]));
  return placed.sort((a, b) => a[0] - b[0]).map(([, text]) => text);
}

test("a turn: pick, toggle, add a keyword, take casualties, swap, reload, same card", async ({
  app,
  page,
}) => {
  await app.startGame("Tank hunters", "Elite guard");
  const seen = [await app.settled()];
  const expectNewCard = async () => {
    const text = await app.settled();
    expect(seen).not.toContain(text);
    seen.push(text);
    return text;
  };

  await app.chip("Half range").click();
  await expectNewCard();
  await app.field("Target keyword").fill("veh");
  await app.tap("Add VEHICLE");
  expect(await expectNewCard()).toContain("Sets off Anti-Vehicle 4+");
  await app.correct("Models left: 4");
  await app.correct("Wounds left on the hurt model: 2");
  expect(await expectNewCard()).toContain("of 11 wounds");
  await app.casualties("Attacker", "Models left: 2");
  expect(await expectNewCard()).toContain("Shooting: 1× Heat gun, 1× Arc rifle");
  await app.tap(/^Attacker casualties/);
  await app.tap("Increase Arc rifle");
  await app.role("checkbox", "Heat gun Ranged").click();
  await app.closeSheet();
  const card = await expectNewCard();
  expect(card).toContain("Shooting: 2× Arc rifle");

  await app.tap("Swap");
  expect(await expectNewCard()).toMatch(/of 4 wounds.*Melee: 4× Halberd/s);
  await page.reload();
  await app.tap("Swap");
  await expect.poll(() => app.settled()).toBe(card);

  await app.field("Target keyword").fill("fl");
  await app.newGame("Frontier Company", "Ashen Host");
  await expect(app.field("Target keyword")).toHaveValue("");
  await app.pick("attacker", "Tank hunters");
  await app.pick("defender", "Elite guard");
  expect(await app.settled()).toBe(seen[0]);
});

test("switching a gun off leaves the unit shooting", async ({ app }) => {
  await app.startGame("Rifle squad", "Armoured infantry");
  await app.tap(/^Attacker casualties/);
  await app.role("checkbox", /^Frag launcher/).click();
  await app.closeSheet();
  await expect(app.weaponLine).toContainText(/^Shooting: 9× Rifle(?!,)/);
});

test("a player with only namesake profiles can play a mirror match", async ({ app }) => {
  const body = { name: "Marines", models: 10, toughness: 4 };
  const weapons = [{ name: "Gun", attacks: 1, skill: 3, strength: 4, ap: 0, damage: 1 }];
  await app.import(
    jsonFile({
      attackers: [{ ...body, weapons }],
      defenders: [{ ...body, save: 3, woundsPerModel: 1 }],
    }),
  );
  await app.toggleTournament();
  await app.tap("New game");
  await app.tap("Start a mirror match");
  for (const kind of ["attacker", "defender"]) await app.pick(kind, "Marines");
  await app.correct("Models left: 4");
  expect(await app.settled()).toMatch(/of 4 slain.*10× Gun/s);
});

test("losing models never heals a hurt one unasked", async ({ app }) => {
  await app.startGame("Lancers", "Elite guard");
  await app.casualties("Target", "Wounds left on the hurt model: 1");
  await app.tap(/^Target casualties/);
  await app.role("radio", "Models left: 3").click();
  await expect(app.text("Is a model still hurt? If none is, tap 3.")).toBeVisible();
  await app.closeSheet();
  await expect(app.card).toContainText("of 7 wounds");
});

test("the picker ranks their army, remembers how, and puts the destroyed last", async ({ app }) => {
  await app.startGame("Tank hunters", "Heavy tank");
  await app.tap(/^Target casualties/);
  await app.tap("Destroyed");
  await expect(app.text("The target is destroyed")).toBeVisible();
  await app.openPicker("defender");
  await app.chip("Most points").click();
  await app.closeSheet();
  await app.openPicker("defender");
  await expect(async () => {
    const rows = await rowsOf(app);
    expect([rows.length, rows.pop()]).toEqual([
      8,
      expect.stringMatching(/^Heavy tank.*Destroyed/s),
    ]);
    const points = rows.map((row) => +/\n(\d+) pts/s.exec(row)[1]);
    expect(points).toEqual([...points].sort((a, b) => b - a));
  }).toPass({ timeout: 10_000 });
});

test("a unit joins the card in the game's phase, even where the other does more", async ({
  app,
}) => {
  await app.startGame("Veteran gunners", "Elite guard");
  await expect(app.weaponLine).toContainText("Shooting: 4× Carbine");
  await app.role("radio", /^Melee/).click();
  await expect(app.weaponLine).toContainText("Melee: 5× Knife, 1× Relic blade");
  await app.pick("attacker", "Rifle squad");
  await expect(app.weaponLine).toContainText("Melee:");
});

test("a leader joins another squad for this game", async ({ app }) => {
  await app.startGame("Lancers", "Elite guard");
  await app.tap(/^Target casualties/);
  await app.tap("Leaders for this game");
  await app.role("checkbox", /^Warlord/).click();
  await expect(app.button("Target: Elite guard + Warlord")).toBeVisible();
  await app.newGame(null, null);
  await app.pick("defender", "Warlord");
  await expect(app.button("Target: Armoured infantry + Warlord")).toBeVisible();
});

test("closing a quick target's sheet changes nothing, and one can be saved", async ({ app }) => {
  await app.startGame("Lancers", "Horde");
  const card = await app.settled();
  const setUp = async () => {
    await app.openPicker("defender");
    await app.tap("Set up a quick target");
    await app.fill({ Target: "5x T5 3+ 6++ W2" });
    // The picker slides away meanwhile.
    await expect(app.sheet).toHaveCount(1);
  };
  await setUp();
  await app.closeSheet();
  expect(await app.settled()).toBe(card);

  await setUp();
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
