import { expect } from "@playwright/test";
import { jsonFile, test } from "../../testing/browser";

const advice = (page) => page.getByTestId("advice");
const rowChips = (page) => page.getByTestId("toggle-row").getByRole("switch");

test("chips keep their promises in the big figure's measure, and their places", async ({
  app,
  page,
}) => {
  await app.startGame("Tank hunters", "Heavy tank");
  const places = () =>
    rowChips(page).evaluateAll((all) =>
      all.map((chip) => [
        chip.ariaLabel.split(",")[0],
        chip.offsetLeft,
        chip.getBoundingClientRect().y,
      ]),
    );
  const FIGURES = { wipe: /(\d+)% to wipe/, wounds: /\n([\d.]+) of \d+ wounds/ };
  await app.settled();
  const before = await places();
  const measures = new Set();
  const chips = await rowChips(page).all();
  for (const [at, chip] of [...chips, ...chips].entries()) {
    if (at === chips.length) {
      await app.casualties("Target", "Wounds left: 6");
      await app.tap("Next turn");
    }
    const card = await app.settled();
    const measure = card.startsWith("Usually") ? "wounds" : "wipe";
    const promise = (await chip.innerText()).split("\n")[1];
    expect(promise).toMatch(new RegExp(`^[+−][\\d.]+%? ${measure}$`));
    await chip.click();
    const [from, to] = [card, await app.settled()].map((text) => +FIGURES[measure].exec(text)[1]);
    // Three figures, each rounded to one decimal.
    expect(Math.abs(to - from - parseFloat(promise.replace("−", "-")))).toBeLessThan(0.151);
    expect(await places()).toEqual(before);
    measures.add(measure);
  }
  expect([before.length, measures.size]).toEqual([5, 2]);
});

test("a modifier from the sheet joins the row, and can be set for a whole army", async ({
  app,
}) => {
  await app.startGame("Battle tank", "Elite guard");
  await app.tap("More modifiers");
  await app.fill({ "Search modifiers": "-1 dam" });
  await app.chip("-1 Damage").click();
  await app.chip("Whole army").click();
  await app.fill({ "Search modifiers": "pain 5" });
  await app.chip("Feel No Pain 5+").click();
  await app.closeSheet();
  await expect(app.chip("-1 Damage")).toBeChecked();
  const card = await app.settled();

  await app.tap("Next turn");
  await expect(app.card).toContainText(/Basic rules · Feel No Pain 5\+ \(army\)$/);
  await app.tap("Undo");
  expect(await app.settled()).toBe(card);
  await app.pick("defender", "Heavy tank");
  await expect(app.card).toContainText(/Basic rules · Feel No Pain 5\+ \(army\)$/);
});

test("the fullest card fits 390 × 844 without scrolling", async ({ app, page }) => {
  await app.startGame("Veteran gunners", "Armoured infantry");
  await app.focusFire(["Flame team", "Lancers"]);
  await app.tap("More modifiers");
  for (const label of [
    "Charged",
    "Lethal Hits",
    "Sustained Hits 1",
    "Better AP by 2",
    "Half Damage",
  ]) {
    await app.fill({ "Search modifiers": label });
    await app.chip(label).click();
  }
  await app.closeSheet();
  expect(await app.settled()).toMatch(/Warlord: \d+% to be slain.*to wipe it.*Half Damage/s);
  for (const id of ["tournament", "card-scroller"]) {
    expect(await page.getByTestId(id).evaluate((v) => v.scrollHeight - v.clientHeight)).toBe(0);
  }
});

test("focus fire reaches what its picker promised, and one tap finds a better order", async ({
  app,
  page,
}) => {
  await app.startGame("Rifle squad", "Elite guard");
  await app.casualties("Target", "Models left: 2");
  await app.pick("attacker", "Flame team");
  await app.tap("Add attackers");
  const hunters = app.role("checkbox", /^Tank hunters/);
  const [, promised] = /(\d+%) wipe/.exec(await hunters.innerText());
  await hunters.click();
  await app.tap("Done");
  await expect(page.getByTestId("big-figure")).toHaveText(`${promised} to wipe`);
  const wounds = async () => +/([\d.]+) of 6 wounds/.exec(await app.settled())[1];
  const before = await wounds();
  await app.tap("Best order");
  await expect(app.role("radio", /^1\. Tank hunters/)).toBeVisible();
  expect(await wounds()).toBeGreaterThan(before);
  await app.card.click();
  await expect(app.text("Wounds by attacker")).toBeVisible();
  await app.tap("Back");
  await app.pick("defender", "Horde");
  await expect(page.getByTestId("focus-steps")).toHaveCount(0);
});

test("the advice gives the more useful re-roll, and its sheet applies either in one tap", async ({
  app,
  page,
}) => {
  const gun = { name: "Gun", skill: null, strength: 8, rules: { autoHits: true } };
  const weapons = [
    { ...gun, attacks: 6, ap: 0, damage: 1 },
    { ...gun, attacks: 1, ap: 1, damage: 6 },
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
  await expect(app.button("Swap")).toHaveCount(0);
  await expect(advice(page)).toHaveText(
    "Their save re-roll, held for Gun (A 1), cuts the wipe chance from 22% to 11%",
  );
  await advice(page).click();
  await expect(app.role("checkbox", /^First failed save 3.36 wounds/)).toBeVisible();
  await app.role("checkbox", /^Hold for Gun \(A 1\) 2.86 wounds.*Best$/).click();
  await app.closeSheet();
  await expect(app.card).toContainText(/2\.9 of 8 wounds.*Save re-roll held for Gun \(A 1\)/s);
  await app.card.click();
  await expect(app.stat("Wounds dealt")).toHaveText("2.86");
  await app.role("checkbox", /^Gun \(A 1\): a wound roll/).click();
  await app.tap("Back");
  await expect(app.card).toContainText("Re-roll on a wound roll of Gun (A 1)");
});

test("a Hazardous profile says its risk, and one tap takes the safe one or brings it back", async ({
  app,
}) => {
  await app.startGame("Battle tank", "Armoured infantry");
  await app.tap("Swap");
  await expect(app.text("Hazardous: 17% to hurt itself, 0.3 wounds")).toBeVisible();
  await app.chip("Safe profile").click();
  await expect(app.text("Hazardous: no risk")).toBeVisible();
  await app.card.click();
  await app.chip("Safe profile").last().click();
  await expect(app.text("1× Ember gun (beam)")).toBeVisible();
});

test("in More a stepper sets a run of modifiers, and a rule says what it does", async ({ app }) => {
  await app.startGame("Tank hunters", "Armoured infantry");
  await app.tap("More modifiers");
  await app.fill({ "Search modifiers": "grim" });
  await expect(app.sheet.getByRole("switch", { name: "Grim resolve" })).toContainText(
    "Feel No Pain",
  );
  await app.fill({ "Search modifiers": "sustained" });
  for (let step = 0; step < 2; step++) await app.tap("Increase Sustained Hits");
  await app.closeSheet();
  await expect(app.chip("Sustained Hits 2")).toBeChecked();
});

test("each half of the phase switch shows the card's figure", async ({ app, page }) => {
  await app.startGame("Rifle squad", "Horde");
  await app.settled();
  for (const phase of ["Melee", "Shooting"]) {
    const half = app.role("radio", new RegExp(`^${phase}, `));
    const [, figure] = (await half.innerText()).split("\n");
    await half.click();
    await expect(page.getByTestId("small-print")).toContainText(`${phase}: `);
    expect(await app.settled()).toContain(figure.replace(" ", " of 20 "));
  }
});

test("without a melee weapon there is no phase switch", async ({ app }) => {
  const weapons = [{ name: "Gun", attacks: 1, skill: 3, strength: 4, ap: 0, damage: 1 }];
  await app.import(jsonFile({ attackers: [{ name: "Gunner", models: 1, toughness: 4, weapons }] }));
  await app.toggleTournament();
  await expect(app.field("Target keyword")).toBeVisible();
  await expect(app.role("radiogroup", "Phase")).toHaveCount(0);
});

test("small screens keep the header, four chips, the figure and the re-roll in view", async ({
  app,
  page,
}) => {
  const whole = (locator) => expect(locator).toBeInViewport({ ratio: 0.99 });
  await app.startGame("Veteran gunners", "Armoured infantry");
  await app.focusFire(["Flame team", "Lancers"]);
  await page.setViewportSize({ width: 360, height: 740 });
  await expect(advice(page)).toContainText("re-roll");
  for (const id of ["advice", "big-figure", "focus-steps"]) await whole(page.getByTestId(id));

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(rowChips(page)).toHaveCount(4);
  await app.settled();
  for (const chip of await rowChips(page).all()) await whole(chip);
  await whole(page.getByTestId("big-figure"));
  await whole(page.getByTestId("small-print").getByText(/\d× /));
  for (const name of ["New game", "Next turn", "Plan", /^Target:/]) await whole(app.button(name));
  await whole(app.role("switch", "Tournament Mode"));
  await expect(app.button("Plan")).toHaveText("Plan");
  const [phase, field] = await Promise.all(
    [app.role("radiogroup", "Phase"), app.field("Target keyword")].map((each) =>
      each.boundingBox(),
    ),
  );
  expect(Math.abs(phase.y - field.y)).toBeLessThan(4);
});

test("the small print stays short for a unit with many rules", async ({ app, page }) => {
  const weapons = [{ name: "Gun", attacks: 6, skill: 3, strength: 4, ap: 0, damage: 1 }];
  const abilities = [..."ABCDEFGH"].map((letter) => ({
    name: `Doctrine of the watch ${letter}`,
    effects: { rerollHits: "ones" },
  }));
  await app.import(
    jsonFile({
      attackers: [{ name: "Gunner", models: 1, toughness: 4, weapons, abilities }],
      defenders: [{ name: "Walker", models: 1, toughness: 4, save: 3, woundsPerModel: 8 }],
    }),
  );
  await app.toggleTournament();
  await app.pick("attacker", "Gunner");
  await app.pick("defender", "Walker");
  await expect(page.getByTestId("small-print")).toContainText(/Basic rules · 8 abilities hold$/);
  await expect(rowChips(page).filter({ hasText: "Doctrine" })).toHaveCount(0);
});
