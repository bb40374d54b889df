import { expect } from "@playwright/test";
import { test } from "../../testing/browser";

const linesOf = (page) => page.getByTestId("plan").getByRole("button", { name: / at .*: / });

async function openPlan(app) {
  await app.tap("Plan");
  await app.tap("All");
  await expect(app.page.getByTestId("plan-sentence")).toContainText("should");
  await expect(app.page.locator("[aria-busy=true]")).toHaveCount(0);
}

async function startGame(app) {
  await app.toggleTournament();
  await app.addSamples();
  await app.newGame("Frontier Company", "Ashen Host");
}

test("three taps put a line on the card, and a result moves on to the next", async ({
  app,
  page,
}) => {
  await startGame(app);
  await openPlan(app);
  const before = await linesOf(page).count();
  const [, attacker, target, wounds] = /^(.*) at (.*): ([\d.]+) wounds/.exec(
    await linesOf(page).first().getAttribute("aria-label"),
  );
  await linesOf(page).first().click();
  await app.sheetClosed();
  await expect(app.button(`Attacker: ${attacker}`)).toBeVisible();
  await expect(app.button(`Target: ${target}`)).toBeVisible();
  expect(await app.settled()).toMatch(new RegExp(`${wounds}|to wipe`));

  await app.tap(/^Target casualties/);
  await app.tap("No damage");
  await app.sheetClosed();
  await expect(app.button(`Attacker: ${attacker}`)).toHaveCount(0);
  await app.tap("Undo");
  await expect(app.button(`Attacker: ${attacker}`)).toBeVisible();

  await page.reload();
  await app.tap("Plan");
  await expect(linesOf(page)).toHaveCount(before);
});

test("a struck line stays out until it is taken back, and Swap gives their plan", async ({
  app,
  page,
}) => {
  await startGame(app);
  await openPlan(app);
  const first = await linesOf(page).first().getAttribute("aria-label");
  const pair = new RegExp(`^${first.split(":")[0].replace(/\+/g, "\\+")}:`);
  await app
    .button(/can’t reach/)
    .first()
    .click();
  await expect(app.button(pair)).toHaveCount(0);
  await app.tap(/after all$/);
  await expect(app.button(first)).toBeVisible();
  await linesOf(page).first().click();

  await app.tap("Swap");
  await openPlan(app);
  await expect(page.getByTestId("plan-sentence")).toContainText(/^Their shooting should/);
});

test("weapons left out of one attack can fire at another, until the next turn", async ({ app }) => {
  await app.startGame("Rifle squad", "Horde");
  await app.weaponLine.click();
  await app.tap(/^Decrease Frag launcher/);
  await app.tap("Done");
  await expect(app.weaponLine).toContainText(/^Shooting, split: 9× Rifle(?!,)/);
  await app.tap(/^Target casualties/);
  await app.tap("No damage");
  await app.sheetClosed();
  await app.pick("defender", "Elite guard");
  await expect(app.weaponLine).toContainText(/^Shooting[^:]*: 1× Frag launcher(?!,)/);
  await app.tap("Next turn");
  await expect(app.weaponLine).toContainText(/9× Rifle, 1× Frag launcher/);
});
