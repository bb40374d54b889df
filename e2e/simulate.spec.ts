import { expect } from "@playwright/test";
import { jsonFile, test } from "../testing/browser";

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index + 10));
const weapon = { name: "Gun", attacks: "2", skill: 3, strength: 5, ap: 1, damage: "D3" };

async function chooseArmies(app, attackers, defenders) {
  const tagged = (profile) => ({ toughness: 4, points: 100, tags: ["Army"], ...profile });
  await app.import(
    jsonFile({ attackers: attackers.map(tagged), defenders: defenders.map(tagged) }),
  );
  await app.tab("Simulate");
  await app.chooseTag("attacker", "Army");
  await app.chooseTag("defender", "Army");
}

const chooseSquare = (app, size) =>
  chooseArmies(
    app,
    many(size, (n) => ({ name: `Squad ${n}`, models: n - 9, weapons: [weapon] })),
    many(size, (n) => ({ name: `Target ${n}`, models: n, save: 4, woundsPerModel: 2 })),
  );

test("an imported 5 × 5 runs, and a cell opens its detail", async ({ app, page }) => {
  await chooseSquare(app, 5);
  await app.tap("Each alone");
  await app.run();
  await expect(app.cells).toHaveCount(30);
  await expect(app.text(/^Each alone: every attacker/)).toBeVisible();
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

test("reordering the attackers marks the results out of date", async ({ app }) => {
  await chooseSquare(app, 2);
  await app.run();
  await app.openChooser("attacker");
  await app.tap("Order (2)");
  await app.tap("Move Squad 11 up");
  await app.closeSheet();
  await expect(app.text(/^Out of date/)).toBeVisible();
  await app.run();
  await expect(app.cells.first()).toHaveAccessibleName(/^Squad 11/);
});

test("a long run shows progress, and Cancel keeps the previous results", async ({ app }) => {
  const giant = new Array(30).fill({
    ...weapon,
    attacks: "20D6+200",
    skill: 6,
    strength: 1,
    damage: "1",
  });
  await chooseArmies(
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
