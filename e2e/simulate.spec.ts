import { expect } from "@playwright/test";
import { jsonFile, test } from "../testing/browser";

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index + 10));
const weapon = { name: "Gun", attacks: "2", skill: 3, strength: 5, ap: 1, damage: "D3" };

async function chooseUnits(app, attackers, defenders) {
  const tagged = (profile) => ({ toughness: 4, points: 100, tags: ["Army"], ...profile });
  await app.import(
    jsonFile({ attackers: attackers.map(tagged), defenders: defenders.map(tagged) }),
  );
  await app.tab("Simulate");
  await app.chooseTag("attacker", "Army");
  await app.chooseTag("defender", "Army");
}

const chooseSquare = (app, size) =>
  chooseUnits(
    app,
    many(size, (n) => ({ name: `Squad ${n}`, models: n - 9, weapons: [weapon] })),
    many(size, (n) => ({ name: `Target ${n}`, models: n, save: 4, woundsPerModel: 2 })),
  );

test("an imported 5 × 5 runs, and a cell opens its detail", async ({ app, page }) => {
  await chooseSquare(app, 5);
  await expect(app.role("group", /^Phase/)).toHaveCount(0);
  await expect(page.getByRole("switch")).toHaveText([
    "Tournament",
    "Standard targets",
    "Cover",
    "Save re-roll",
    "Grenade",
    "Tank Shock",
  ]);
  await app.run();
  await expect(app.cells).toHaveCount(30);
  await expect(app.text("5. Squad 14")).toBeVisible();
  await expect(app.button(/★/)).toHaveCount(0);
  await app.tap("Each alone");
  await expect(app.text(/^★ Best buy/)).toBeVisible();
  await expect(app.button(/^Squad 14 against .*best against this target$/)).toHaveCount(5);

  await app.tap(/^Squad 14 against Target 10/);
  await expect(app.text(/^Usually slays \d to \d of 10 models; <1% to wipe$/)).toBeVisible();
  await expect(app.stat("Wounds dealt")).toHaveText(/^\d\.\d\d ±0\.\d\d$/);
  await expect(app.stat("Attacks")).toHaveText("10.00");
  await page
    .getByRole("img", { name: /^Wounds dealt: usually/ })
    .click({ position: { x: 42, y: 100 } });
  await expect(app.text(/^Exactly 0: \d%$/)).toBeVisible();
});

test("names stay in view at the far corner of a 20 × 20 grid", async ({ app, page }) => {
  await chooseSquare(app, 20);
  await app.run();
  const corner = app.button(/^Combined against Target 29/);
  await expect(async () => {
    await page.mouse.move(250, 600);
    await page.mouse.wheel(0, 1_000);
    await page.mouse.wheel(1_000, 0);
    await expect(corner).toBeInViewport({ timeout: 300 });
  }).toPass();
  await expect(app.text("Target 29")).toBeInViewport();
  await expect(app.text("Combined")).toBeInViewport();
  await corner.click();
  await expect(app.text("Wounds by attacker")).toBeVisible();
});

test("one figure shows 40 cells or more, and any column sorts them", async ({ app, page }) => {
  await chooseSquare(app, 8);
  await app.run();
  for (const name of ["Each alone", "Wounds", "Sort by Target 11"]) await app.tap(name);
  await expect(app.cells.first()).toHaveAccessibleName(/^Squad 17/);
  await page.mouse.move(60, 500);
  await page.mouse.wheel(0, 2_000);
  const wholeInView = () =>
    app.cells.evaluateAll(
      (cells) =>
        cells.filter((cell) => {
          const { left, top, right, bottom } = cell.getBoundingClientRect();
          const isAt = (x, y) => cell.contains(document.elementFromPoint(x, y));
          return isAt(left + 3, top + 3) && isAt(right - 3, bottom - 3);
        }).length,
    );
  await expect.poll(wholeInView).toBe(45);
  await app.tap(/^Sort by Target 11/);
  await expect(app.cells.first()).toHaveAccessibleName(/^Squad 10/);
});

test("a quick change refreshes the results, and leaves the page in place", async ({ app }) => {
  await chooseSquare(app, 2);
  await app.run();
  await expect(app.cells.last()).toBeInViewport({ ratio: 1 });
  await app.openChooser("attacker");
  await app.tap("Order (2)");
  await app.tap("Move Squad 11 up");
  await app.closeSheet();
  await expect(app.cells.first()).toHaveAccessibleName(/^Squad 11/);
  await expect(app.text(/^Out of date/)).toHaveCount(0);
  await expect(app.button(/^2 attackers/)).toBeInViewport();
});

test("two armies, a copy with its own modifier, and the grid as text", async ({
  app,
  page,
  context,
}) => {
  await app.addSamples();
  await app.tab("Simulate");
  await app.chooseArmies("Frontier Company", "Ashen Host");
  await expect(app.button(/^\d attackers .*Veteran gunners \+ Champion/)).toBeVisible();
  await app.run();
  await app.tap("Adjust Battle tank");
  await app.tap("Add a copy");
  await app.chip("+1 to hit").click();
  await app.tap("Done");
  const verdict = /^Loadouts: Battle tank \(copy\) with \+1 to hit returns \d+% more per point/;
  await expect(app.button(verdict)).toBeVisible();

  await page.reload();
  await app.tab("Simulate");
  await app.run();
  await expect(app.button(verdict)).toBeInViewport();
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.tap("Share results");
  await expect(app.text("Copied to the clipboard")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    "Basic rules · Best phase · ROI by wounds · 10,000 iterations\nBattle tank (copy): +1 to hit",
  );
});

test("a plan applies to its attacker, but not from an out-of-date result", async ({ app }) => {
  await app.addSamples();
  await app.tab("Simulate");
  await app.choose("attacker", ["Battle tank"]);
  await app.choose("defender", ["Heavy tank"]);
  await app.run();
  await app.cells.click();
  const hold = app
    .role("group", "The defender’s re-roll")
    .getByRole("checkbox", { name: /Cannon/ });
  await hold.click();
  await expect(hold).toBeChecked();
  await app.tap("Back");
  await expect(app.assumptions).toContainText("Battle tank: Save re-roll held for Cannon");
  await app.tap("Melee");
  await expect(app.assumptions).toHaveText(/Melee\sBattle tank: Save re-roll$/);
  await app.tap("Shooting");
  await expect(app.assumptions).toContainText("Shooting");

  await app.openChooser("defender");
  await app.tap("Remove all");
  await app.closeSheet();
  await app.cells.click();
  await expect(app.text("A plan can be applied once the results are up to date.")).toBeVisible();
  await expect(hold).toHaveCount(0);
  await expect(app.button("Run")).toBeDisabled();
});

test("a long run shows progress, and Cancel keeps the previous results", async ({ app }) => {
  const giant = new Array(30).fill({
    ...weapon,
    attacks: "20D6+200",
    skill: 6,
    strength: 1,
    damage: "1",
  });
  await chooseUnits(
    app,
    [{ name: "Giant", models: 100, weapons: giant }],
    [{ name: "Wall", models: 100, save: 2, fnp: 2, woundsPerModel: 30 }],
  );
  const runWith = async (iterations) => {
    await app.tap(/^More options/);
    await app.fill({ Iterations: iterations });
    await app.closeSheet();
    await app.tap("Run");
  };
  await runWith("1000");
  const before = await app.cells.innerText();
  await runWith("50000");
  await expect(app.role("progressbar", "Simulating")).toBeVisible();
  await app.tap("Cancel");
  await expect(app.button("Run")).toBeEnabled();
  expect(await app.cells.innerText()).toBe(before);
  await expect(app.text(/^Out of date/)).toBeVisible();

  await app.toggleTournament();
  await app.pick("attacker", "Giant");
  await app.pick("defender", "Wall");
  await expect(app.card).toContainText("estimated", { timeout: 30_000 });
});

test("on a small phone the grid starts on the first screen", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.addSamples();
  await app.tab("Simulate");
  await app.chooseArmies("Frontier Company", "Ashen Host");
  await app.run();
  await expect(app.cells.first()).toBeInViewport({ ratio: 1 });
  await app.tap(/^\d verdicts/);
  await expect(app.button(/^Best buys/)).toBeVisible();
});
